import type { User } from '@fba/core/api/accounts';
import type { Squad } from '@fba/core/api/lineups';
import type {
  OptimizerExtras,
  OptimizerRequest,
  OptimizerResult,
  optimizerRoutes,
} from '@fba/core/api/optimizer';
import { Refused } from '@fba/core/api/refusals';
import { byEntity } from '@fba/core/rules/outlook';
import { openRound, projectionsPending } from '@fba/core/rules/rounds';
import { membersOf } from '@fba/core/rules/squad';
import { getStanding } from '@fba/core/rules/timeline';
import { range, xor } from 'es-toolkit';
import { loadSavedLineups } from '../db/saved-lineups';
import type { Handlers } from '../http/handlers';
import type { Context } from '../services';
import { createPool } from './pool';
import { getLineups, pose } from './pose';
import { resultOf, type Run } from './result';
import { createRunQueue } from './run-queue';

const ALTERNATIVES = 3;

interface Optimizer {
  handlers: Handlers<keyof typeof optimizerRoutes>;
  /** Starts the worker threads ahead of the first run. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

const sameMembers = (a: Squad, b: Squad): boolean => xor(membersOf(a), membersOf(b)).length === 0;

async function prepare(
  { db, now, snapshot }: Context,
  user: User,
  request: OptimizerRequest,
): Promise<Run & { baseLineupId: string | null }> {
  const { almanac, league, forecast, once } = await snapshot();
  if (league.sample) {
    throw new Refused('sample-league', 'The Optimizer runs once the real season has loaded.');
  }
  const at = now();
  const round = openRound(league.rounds, at);
  if (!round) throw new Refused('round-not-open', 'The season’s last deadline has passed.');
  const [forecasted, saved] = await Promise.all([
    forecast(round.number),
    loadSavedLineups(db, user.id, league.season.id),
  ]);
  if (!forecasted) throw new Refused('projections-pending', projectionsPending(round.number));

  const situation = {
    standing: getStanding(almanac, saved, at, round.number),
    projections: await once(`by entity ${round.number}`, () => byEntity(forecasted.projections)),
    gameDays: round.gameDays,
  };
  const posed = pose(situation, user.tier, request);
  const baseLineup =
    saved.find((lineup) => lineup === posed.base) ??
    saved.findLast((lineup) => sameMembers(lineup, posed.base));
  return { ...situation, ...posed, request, almanac, baseLineupId: baseLineup?.id ?? null };
}

export function startOptimizer(context: Context): Optimizer {
  const pool = createPool();
  const enqueueRun = createRunQueue();

  async function findResult(
    user: User,
    request: OptimizerRequest,
    signal: AbortSignal,
  ): Promise<OptimizerResult> {
    const run = await prepare(context, user, request);
    const { problem, baseLineupId } = run;
    const { maxChanges } = problem;
    const [solution] = await pool.run({ problem, variants: [{ maxChanges, count: 1 }] }, signal);
    const result = resultOf(run, getLineups(solution!)[0], maxChanges);
    await context.db
      .insertInto('optimizerRuns')
      .values({
        userId: user.id,
        baseLineupId,
        objective: request.objective,
        forceIn: request.forceIn,
        forceOut: request.forceOut,
        maxChanges,
        resultLineup: JSON.stringify(result.resultLineup),
        createdAt: new Date(context.now()),
      })
      .execute();
    return result;
  }

  async function findExtras(
    user: User,
    request: OptimizerRequest,
    signal: AbortSignal,
  ): Promise<OptimizerExtras> {
    const run = await prepare(context, user, request);
    const { problem, planLimit, base } = run;
    const { maxChanges } = problem;
    // Filling an empty slot is no change, so a limit of 0 can already make a trade.
    const minLimit = problem.vacancies > 0 ? 0 : 1;
    const limits = range(minLimit, Math.min(planLimit, membersOf(base).length) + 1);
    // Among lineups that tie in every respect, a longer ranking may put another first.
    const variants = [
      { maxChanges, count: 1 },
      { maxChanges, count: ALTERNATIVES + 1 },
      ...limits.map((limit) => ({ maxChanges: limit, count: 1 })),
    ];
    const [own, ranking, ...stepped] = await pool.run({ problem, variants }, signal);
    const [best] = getLineups(own!);
    return {
      byTrades: stepped.flatMap((solution, index) =>
        'lineups' in solution ? resultOf(run, solution.lineups[0], limits[index]!) : [],
      ),
      alternatives: getLineups(ranking!)
        .filter((lineup) => !sameMembers(lineup, best))
        .slice(0, ALTERNATIVES)
        .map((lineup) => resultOf(run, lineup, maxChanges)),
    };
  }

  return {
    handlers: {
      runOptimizer: ({ session, input }) =>
        enqueueRun((signal) => findResult(session.user, input, signal)),
      optimizerExtras: ({ session, input }) =>
        enqueueRun((signal) => findExtras(session.user, input, signal)),
    },
    warmUp: async () => void pool.start(),
    close: pool.close,
  };
}
