import { formatCount } from '@fba/core/format-count';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOutbox } from '../data/lineups';
import { useDevice, useOnline, useRuntime, useSession } from '../data/runtime-context';
import { useSeason } from '../data/season';
import { useNavigator } from '../navigation/routes';
import { moment } from '../ui/format';
import { WifiOff } from '../ui/icons';
import { Notice } from '../ui/states';

function OfflineNotice(): ReactElement {
  const { refresh } = useRuntime();
  const lastUpdated = useDevice((device) => device.lastUpdated);
  const waiting = useOutbox(({ queue }) => queue.length);
  return (
    <Notice icon={WifiOff} action={{ label: 'Retry', onPress: refresh }}>
      Offline.
      {lastUpdated !== null && ` Last updated ${moment(lastUpdated)}.`}
      {waiting > 0 && ` ${formatCount(waiting, 'change')} will sync later.`}
    </Notice>
  );
}

/** What the manager must know on any screen: it is a sample, offline, signed out, or a change was refused. */
export function StatusNotices(): ReactElement {
  const navigator = useNavigator();
  const { name } = useRoute();
  const { league } = useSeason();
  const online = useOnline();
  const expired = useSession(({ user, token }) => user !== null && token === null);
  const refused = useOutbox(({ refused }) => refused.length);
  return (
    <>
      {league.sample && (
        <Notice tone="caution">
          Sample data: these clubs and players are made up. The real season has not loaded yet.
        </Notice>
      )}
      {!online && <OfflineNotice />}
      {expired && (
        <Notice
          tone="caution"
          action={{ label: 'Sign in', onPress: () => navigator.navigate('Welcome') }}
        >
          Your session has ended, so this is a read-only view. Unsent changes are kept.
        </Notice>
      )}
      {refused > 0 && name !== 'Unsent' && (
        <Notice
          tone="bad"
          action={{ label: 'Review', onPress: () => navigator.navigate('Unsent') }}
        >
          {`${formatCount(refused, 'change')} could not be saved.`}
        </Notice>
      )}
    </>
  );
}
