import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { radius, useTheme } from '../ui/theme';
import type { AppleSignIn } from './services';

function Button({ onPress }: { onPress: () => void }): ReactElement {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useTheme().scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radius.md}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}

const signIn: AppleSignIn['signIn'] = async (nonce) => {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      nonce,
      requestedScopes,
    });
    if (!identityToken) throw new Error('Apple did not confirm who you are. Try again.');
    return { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

export const appleSignIn: AppleSignIn | null = Platform.OS === 'ios' ? { Button, signIn } : null;
