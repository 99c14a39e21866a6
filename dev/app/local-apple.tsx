import type { AppleSignIn } from '@fba/app/src/platform/services';
import { Button } from '@fba/app/src/ui/button';

/** Asks the stand-in for Apple, whose tokens the server checks as it would real ones. */
export const localApple = (standInsUrl: string): AppleSignIn => ({
  Button: ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} />,
  async signIn(nonce) {
    const response = await fetch(`${standInsUrl}/apple/authorize`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ nonce }),
    });
    if (!response.ok) throw new Error('Apple can’t be reached.');
    return response.json();
  },
});
