import { formatCount } from '@fba/core/format-count';
import type { ReactElement } from 'react';
import { useOutbox } from '../../data/lineups';
import { useRuntime, useSession } from '../../data/runtime-context';
import { useSubscription } from '../../data/subscription';
import { useNavigator } from '../../navigation/routes';
import { Button, MenuItem } from '../../ui/button';
import { Download, LogOut, Trash } from '../../ui/icons';
import { Card, Column } from '../../ui/layout';
import { confirm } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { tell, tellFailure } from '../../ui/toasts';

const STORES = { 'app-store': 'The App Store', 'google-play': 'Google Play' };

export function AccountCard(): ReactElement {
  const { session, services } = useRuntime();
  const navigator = useNavigator();
  const user = useSession((state) => state.user);
  const unsent = useOutbox(({ queue, refused }) => queue.length + refused.length);
  const billedBy = useSubscription().data?.billedBy;
  if (!user) {
    return (
      <Card title="Account">
        <Text kind="note">
          You are browsing without an account. Sign in to save teams and drafts.
        </Text>
        <Button kind="primary" label="Sign in" onPress={() => navigator.navigate('Welcome')} />
      </Card>
    );
  }

  const toWelcome = (): void => navigator.reset({ routes: [{ name: 'Welcome' }] });
  const exportData = (): Promise<void> =>
    session
      .call('exportAccount')
      .then((data) => services.sharing.file('my-data.json', JSON.stringify(data, null, 2)))
      .catch(tellFailure);

  const signOut = {
    label: 'Sign out',
    onPress: () => session.signOut().then(toWelcome, tellFailure),
  };
  const warnOfUnsent = (): void =>
    confirm(
      'Sign out?',
      `${formatCount(unsent, 'change')} did not reach the server yet. This phone keeps them for your next sign-in.`,
      signOut,
    );

  const askToDelete = (): void => {
    const billing = billedBy
      ? ` ${STORES[billedBy]} keeps billing you until you cancel the subscription there.`
      : '';
    const deleted = (): void => {
      tell('Your account is deleted');
      toWelcome();
    };
    confirm('Delete your account?', `Your teams, drafts and plan are removed for good.${billing}`, {
      label: 'Delete for good',
      danger: true,
      onPress: () => session.deleteAccount().then(deleted, tellFailure),
    });
  };

  return (
    <Card title="Account">
      <Text kind="note">{user.email ?? 'Signed in with Apple'}</Text>
      <Column>
        <MenuItem icon={Download} label="Export my data" onPress={exportData} />
        <MenuItem
          icon={LogOut}
          label="Sign out"
          onPress={unsent > 0 ? warnOfUnsent : signOut.onPress}
        />
        <MenuItem icon={Trash} tone="bad" label="Delete account" onPress={askToDelete} />
      </Column>
    </Card>
  );
}
