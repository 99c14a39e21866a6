import type { ReactElement } from 'react';
import { isFinal, Unreachable } from '../../data/client';
import { useRuntime } from '../../data/runtime-context';
import { WifiOff } from '../../ui/icons';
import { Empty, Notice } from '../../ui/states';

export function NeedsConnection(): ReactElement {
  const { refresh } = useRuntime();
  return (
    <Empty
      icon={WifiOff}
      title="The Optimizer needs a connection"
      message="You’re offline. You can still trade by hand and save drafts: they sync later."
      action={{ label: 'Try again', onPress: refresh }}
    />
  );
}

export function Failure({ error, retry }: { error: Error; retry: () => void }): ReactElement {
  if (error instanceof Unreachable) return <NeedsConnection />;
  const final = isFinal(error) && error.code !== 'projections-pending';
  return (
    <Notice
      tone={final ? 'bad' : 'caution'}
      action={final ? undefined : { label: 'Retry', onPress: retry }}
    >
      {error.message}
    </Notice>
  );
}
