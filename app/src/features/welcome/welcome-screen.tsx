import type { SignedIn } from '@fba/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { isFinal } from '../../data/client';
import { shownLineups } from '../../data/outbox';
import { useRuntime } from '../../data/runtime-context';
import { goBack, type ScreenProps } from '../../navigation/routes';
import { ConsentToggle } from '../../parts/consent-toggle';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { confirm } from '../../ui/sheet';
import { Notice, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { tell, tellFailure } from '../../ui/toasts';
import { EmailSignIn } from './email-sign-in';
import { Page } from './page';

export function WelcomeScreen({ route, navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { session, device, services, refresh } = useRuntime();
  const { apple } = services;
  const token = route.params?.token;

  /** A newcomer goes on to Onboarding; anyone in the middle of something goes back to it. */
  const completeSignIn = async (signedIn: SignedIn): Promise<void> => {
    await session.signIn(signedIn);
    const { outbox, workbench } = session.state.getState();
    // Only the lineups are awaited: the refresh also calls the store, which has no timeout.
    void refresh();
    await outbox?.sync();
    const hasLineups = outbox && shownLineups(outbox.state.getState()).length > 0;
    const interrupted = workbench.getState().plan || navigation.getState().routes.length > 2;
    if (hasLineups || interrupted) goBack(navigation);
    else navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Onboarding' }] });
  };

  /** Anyone can send a manager a link, so it replaces a signed-in account only after confirmation. */
  const completeLinkSignIn = async (signedIn: SignedIn): Promise<void> => {
    const currentUser = session.state.getState().user;
    if (!currentUser || currentUser.id === signedIn.user.id) return completeSignIn(signedIn);
    goBack(navigation);
    confirm(
      'Switch account?',
      `This link is for ${signedIn.user.email}. Switching signs you out of your current account.`,
      {
        label: 'Switch',
        onPress: () => session.signIn(signedIn).then(refresh, tellFailure),
      },
    );
  };

  const { mutate: openLink, ...link } = useMutation({
    mutationFn: (token: string) =>
      session.call('verifyEmailSignIn', { input: { token } }).then(completeLinkSignIn),
    // A used link comes again on a second tap, and when Android restores the app from its recents.
    onError(error) {
      const current = session.state.getState();
      if (!isFinal(error) || current.token === null) return;
      tell(`You’re already signed in${current.user?.email ? ` as ${current.user.email}` : ''}`);
      goBack(navigation);
    },
  });
  useEffect(() => {
    if (token) openLink(token);
  }, [token, openLink]);

  const withApple = useMutation({
    async mutationFn() {
      const { nonce } = await session.call('appleNonce');
      const input = await apple?.signIn(nonce);
      if (input) await completeSignIn(await session.call('appleSignIn', { input }));
    },
  });

  const browse = (): void => {
    void device.update(() => ({ welcomed: true }));
    goBack(navigation);
  };

  return (
    <Page
      title="Who’s in, who’s out, who’s captain."
      message="Forecasts with their reasons, and the best trades for your budget, before every deadline."
    >
      {link.error && token && (
        <Notice
          tone="bad"
          action={
            isFinal(link.error) ? undefined : { label: 'Retry', onPress: () => openLink(token) }
          }
        >
          {link.error.message}
        </Notice>
      )}
      {link.isPending ? (
        <Skeleton rows={2} />
      ) : (
        <EmailSignIn onMailSent={link.reset} onSignedIn={completeSignIn} />
      )}
      {apple && <apple.Button onPress={() => withApple.isPending || withApple.mutate()} />}
      {withApple.error && (
        <Notice tone="bad" action={{ label: 'Retry', onPress: withApple.mutate }}>
          {withApple.error.message}
        </Notice>
      )}
      <Card>
        <ConsentToggle />
      </Card>
      <Button kind="plain" label="Browse without an account" onPress={browse} />
      <Text kind="note" center>
        An independent companion, with no tie to any league or its game.
      </Text>
    </Page>
  );
}
