import type { SubscriptionStatus } from '@fba/core/api/subscriptions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { subscriptionKey } from './delivery';
import { useRuntime, useSession } from './runtime-context';

export function useSubscription(): UseQueryResult<SubscriptionStatus> {
  const { session } = useRuntime();
  const userId = useSession(({ user, token }) => (token ? user?.id : undefined));
  return useQuery({
    queryKey: subscriptionKey(userId),
    queryFn: () => session.call('subscription'),
    enabled: userId !== undefined,
  });
}
