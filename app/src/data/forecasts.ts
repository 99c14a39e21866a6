import type { Tier } from '@fba/core/api/fields';
import type { CoachAnalytics, Insights, RoundRecord } from '@fba/core/api/forecasts';
import { routes, type OutputOf } from '@fba/core/api/routes';
import { byEntity, type Projections } from '@fba/core/rules/outlook';
import { includesTier } from '@fba/core/rules/plans';
import { projectionsPending } from '@fba/core/rules/rounds';
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isRefusal } from './client';
import { KEPT_OFFLINE } from './query-cache';
import { useRuntime, useSession, useTier } from './runtime-context';
import { useSeason } from './season';
import type { Session } from './session';

/** Paid data, in each of the states that a screen must show. */
export type Premium<Data> =
  | { status: 'ready'; data: Data }
  | ({ data?: undefined } & (
      | { status: 'locked'; needs: Tier }
      | { status: 'loading' }
      | { status: 'pending'; message: string }
      | { status: 'failed'; message: string; retry: () => void }
    ));

type PremiumRoute = 'projections' | 'insights' | 'coachAnalytics';
interface PremiumScope<Name extends PremiumRoute = PremiumRoute> {
  userId?: string;
  name: Name;
  seasonId: string;
  round?: number;
}
type PremiumKey = ['premium', PremiumScope];

export function createPremiumQuery<Name extends PremiumRoute>(
  session: Session,
  scope: PremiumScope<Name>,
): UseQueryOptions<OutputOf<Name>> {
  const params = { round: String(scope.round) };
  return {
    queryKey: ['premium', scope] satisfies PremiumKey,
    queryFn: () => session.call<PremiumRoute>(scope.name, { params }) as Promise<OutputOf<Name>>,
    ...KEPT_OFFLINE,
  };
}

function usePremium<Name extends PremiumRoute, Data>(
  name: Name,
  round: number | undefined,
  select: (output: OutputOf<Name>) => Data,
): Premium<Data> {
  const { session } = useRuntime();
  const { league } = useSeason();
  const userId = useSession(({ user }) => user?.id);
  const needs = routes[name].access;
  const allowed = includesTier(useTier(), needs);
  const before = league.rounds.find(({ number }) => number + 1 === round);
  const due = !before || before.state === 'processed';
  const { data, error, refetch } = useQuery({
    ...createPremiumQuery(session, { userId, name, seasonId: league.season.id, round }),
    // The server would answer with the real season's forecasts, which must not join the sample.
    enabled: allowed && due && round !== undefined && !league.sample,
    select,
  });
  if (!allowed) return { status: 'locked', needs };
  if (league.sample)
    return { status: 'pending', message: 'Forecasts arrive once the real season has loaded' };
  if (round === undefined)
    return { status: 'pending', message: 'No round is open, so there is nothing to forecast' };
  if (data) return { status: 'ready', data };
  if (!due || isRefusal(error, 'projections-pending'))
    return { status: 'pending', message: projectionsPending(round) };
  return error
    ? { status: 'failed', message: error.message, retry: () => void refetch() }
    : { status: 'loading' };
}

/** Drops paid data that is another account's, above the plan, or of a round that is long over. */
export function prunePremium(
  queries: QueryClient,
  held: { userId: string | undefined; tier: Tier; seasonId: string; fromRound: number },
): void {
  queries.removeQueries({
    queryKey: ['premium'],
    predicate({ queryKey, state }) {
      const [, { userId, name, seasonId, round = 0 }] = queryKey as PremiumKey;
      const wanted =
        userId === held.userId &&
        includesTier(held.tier, routes[name].access) &&
        seasonId === held.seasonId &&
        round >= held.fromRound;
      return !wanted && (state.data !== undefined || state.fetchStatus !== 'idle');
    },
  });
}

const indexProjections = ({ projections }: OutputOf<'projections'>): Projections =>
  byEntity(projections);
const wholeInsights = (insights: Insights): Insights => insights;
const coachList = ({ coaches }: OutputOf<'coachAnalytics'>): CoachAnalytics[] => coaches;

export const useProjections = (round: number | undefined): Premium<Projections> =>
  usePremium('projections', round, indexProjections);

export const useInsights = (): Premium<Insights> =>
  usePremium('insights', useSeason().open?.number, wholeInsights);

export const useCoachAnalytics = (): Premium<CoachAnalytics[]> =>
  usePremium('coachAnalytics', useSeason().open?.number, coachList);

export function useTrackRecord(): UseQueryResult<RoundRecord[]> {
  const { session } = useRuntime();
  return useQuery({
    queryKey: ['track-record'],
    queryFn: async () => (await session.call('trackRecord')).rounds,
    ...KEPT_OFFLINE,
  });
}
