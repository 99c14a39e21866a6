import type { OptimizerExtras, OptimizerRequest, OptimizerResult } from '@fba/core/api/optimizer';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime, useSession } from '../../data/runtime-context';

/** A run also depends on the fielded team and the round's data, so none outlives the screen. */
const LIVE = { gcTime: 0, placeholderData: keepPreviousData } as const;

/** The result follows the request as it changes; its extras come after it. */
export function useOptimizerRun(input: OptimizerRequest): {
  run: UseQueryResult<OptimizerResult>;
  extras: UseQueryResult<OptimizerExtras>;
} {
  const { session } = useRuntime();
  const userId = useSession(({ user }) => user?.id);
  const run = useQuery({
    queryKey: ['account', userId, 'optimizer-run', input],
    queryFn: () => session.call('runOptimizer', { input }),
    ...LIVE,
  });
  const extras = useQuery({
    queryKey: ['account', userId, 'optimizer-extras', input],
    queryFn: () => session.call('optimizerExtras', { input }),
    enabled: run.isSuccess && !run.isPlaceholderData,
    ...LIVE,
  });
  return { run, extras };
}
