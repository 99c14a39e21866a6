import type { SeasonRules } from '@fba/core/api/league';
import type { Selection } from '@fba/core/api/lineups';
import type { Objective } from '@fba/core/api/optimizer';
import { Refused } from '@fba/core/api/refusals';
import type { Listing } from '@fba/core/rules/almanac';
import { costOf } from '@fba/core/rules/lineup';
import { EMPTY_SELECTION, membersOf, POSITIONS, type Slot } from '@fba/core/rules/squad';
import type { Chance } from '../../../../dev/src/demo/chance';
import { getLineups, pose, type Situation } from '../pose';
import { solveProblem } from '../solve';
import type { TestCase } from './reference';

export const OBJECTIVES: Objective[] = ['points', 'consistency', 'turnBalance', 'budgetGain'];

/** The Optimizer's best `resultCount` lineups; empty if it reports `no-valid-lineup`. */
export function solveTestCase(testCase: TestCase, resultCount = 1): Selection[] {
  try {
    const { problem } = pose(testCase, testCase.tier, testCase.request);
    return getLineups(solveProblem(problem, resultCount));
  } catch (error) {
    if (error instanceof Refused && error.code === 'no-valid-lineup') return [];
    throw error;
  }
}

/** Fills each slot with the first distinct `listings` that match it. */
export function fillSlots(rules: SeasonRules, listings: Listing[]): Selection {
  const takeIds = (slot: Slot): string[] =>
    [...new Set(listings)]
      .flatMap((listing) => (listing.slot === slot ? listing.id : []))
      .slice(0, rules.slots[slot]);
  return {
    ...EMPTY_SELECTION,
    playerIds: POSITIONS.flatMap(takeIds),
    coachId: takeIds('coach')[0] ?? null,
  };
}

/** The optimal team after adding Gaussian noise with a deviation of 3 points to each projection. */
export function generateStrongTeam(random: Chance, situation: Situation): Selection | undefined {
  const projections = new Map(
    [...situation.projections].map(([id, projection]) => {
      const expectedPoints = projection.expectedPoints + random.normal(3);
      return [
        id,
        { ...projection, expectedPoints, fixture: 'scheduled', playProbability: 1 } as const,
      ];
    }),
  );
  const request: TestCase['request'] = { objective: 'points', forceIn: [], forceOut: [] };
  return solveTestCase({ ...situation, projections, tier: 'ultra', request })[0];
}

/**
 * A random request that combines a strong, random or single-club team, a tight budget, earlier
 * trades, empty slots and forced players. Some are infeasible.
 */
export function generateTestCase(random: Chance, situation: Situation): TestCase {
  const { market, rules, round } = situation.standing;
  const shuffleMarket = (): Listing[] => random.shuffled([...market.values()]);
  const sampleIds = (ids: string[]): string[] =>
    random.shuffled(ids).slice(0, random.pick([0, 0, 0, 0, 0, 1, 1, 2, 3]));
  const preferredTeamId = random.happens(0.3) ? shuffleMarket()[0]!.teamId : null;
  const preferred = shuffleMarket().filter(({ teamId }) => teamId === preferredTeamId);
  const team =
    (random.happens(0.5) && generateStrongTeam(random, situation)) ||
    fillSlots(rules, [...preferred, ...shuffleMarket()]);

  const soldIds = sampleIds(membersOf(team));
  const retained = membersOf(team).flatMap((id) => (soldIds.includes(id) ? [] : market.get(id)!));
  const refilled = [...retained, ...shuffleMarket()];
  const tier = random.pick(['pro', 'ultra', 'ultra'] as const);
  const base = fillSlots(
    rules,
    tier === 'pro' ? refilled : random.pick([refilled, refilled, retained, []]),
  );
  return {
    ...situation,
    standing: {
      market,
      round,
      rules: { ...rules, unlimitedTradeRounds: random.happens(0.35) ? [round] : [] },
      previous: random.happens(0.85) ? team : null,
      budget: Math.max(0, costOf(market, team) + random.pick([0, 0, 2, 13, 60, 400, -40, -200])),
    },
    tier,
    request: {
      objective: random.pick(OBJECTIVES),
      base,
      forceIn: sampleIds([...market.keys()]),
      forceOut: sampleIds(membersOf(base)),
      ...(random.happens(0.15) && { maxChanges: random.pick([0, 1, 2, 3, 20]) }),
    },
  };
}
