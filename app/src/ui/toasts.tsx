import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { Button, type Action } from './button';
import { CircleAlert, CircleCheck } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, TARGET, themedStyles, useTheme } from './theme';

const useStyles = themedStyles((theme) => ({
  toast: {
    marginRight: space.lg,
    paddingLeft: space.md,
    minHeight: 48,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.raised,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { paddingVertical: space.sm, paddingRight: space.sm },
}));

interface Props {
  message: string;
  failed?: boolean;
  action?: Action;
}

function Toast({ message, failed, action }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const act = (): void => {
    toast.dismiss();
    action?.onPress();
  };
  return (
    <Row role="alert" style={styles.toast}>
      {failed ? (
        <CircleAlert size={18} color={theme.bad} />
      ) : (
        <CircleCheck size={18} color={theme.good} />
      )}
      <Text kind="label" grow style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="plain" label={action.label} onPress={act} />}
    </Row>
  );
}

export function tell(message: string, action?: Action): void {
  toast.custom(<Toast message={message} action={action} />, { duration: action ? 5000 : 2500 });
}

export function tellFailure({ message }: { message: string }): void {
  toast.custom(<Toast message={message} failed />, { duration: 6000 });
}

/** Toasts cover the header, except for its Back button. */
const POSITIONER_STYLE = { left: TARGET + space.xs, right: 0, width: 'auto' } as const;

/** sonner-native's own overlay on iOS is modal, and hides the app from VoiceOver during a toast. */
const NonModalOverlay = ({ children }: { children: ReactNode }): ReactElement => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
    {children}
  </FullWindowOverlay>
);

export const ToastHost = (): ReactElement => (
  <Toaster
    visibleToasts={1}
    positionerStyle={POSITIONER_STYLE}
    ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
  />
);
