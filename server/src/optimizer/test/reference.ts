// The semantics of a request, defined on core's rules and independent of the search's own model.
import type { Tier } from '@fba/core/api/fields';
import type { Selection, Squad } from '@fba/core/api/lineups';
import type { Objective, OptimizerRequest } from '@fba/core/api/optimizer';
import { brokenRules, brokenTradeLimit } from '@fba/core/rules/lineup';
import { optimizerLimits } from '@fba/core/rules/plans';
import { weightOf } from '@fba/core/rules/roles';
import { EMPTY_SELECTION, membersOf } from '@fba/core/rules/squad';
import { tradesAllowed, tradesBetween } from '@fba/core/rules/trades';
import { sumBy } from 'es-toolkit';
import type { Situation } from '../pose';

export interface TestCase extends Situation {
  tier: Tier;
  request: OptimizerRequest;
}

export const TURN_PENALTY_POINTS = 2;

/** Smaller than one hundredth of a point times the smallest generated weight step, 0.01. */
const OBJECTIVE_TOLERANCE = 5e-5;

export const getPointsFloor = (maxPoints: number): number => maxPoints - Math.abs(maxPoints) / 10;

export const getBase = ({ request, standing }: TestCase): Squad =>
  request.base ?? standing.previous ?? EMPTY_SELECTION;

export function getMaxChanges({ tier, request, standing }: TestCase): number {
  const { maxChanges } = optimizerLimits(tier, tradesAllowed(standing.rules, standing.round));
  return Math.min(maxChanges, request.maxChanges ?? Infinity);
}

export function isSelectable(testCase: TestCase, id: string): boolean {
  const { standing, projections, request, tier } = testCase;
  const listing = standing.market.get(id);
  if (!listing || request.forceOut.includes(id)) return false;
  if (tier === 'pro' && listing.slot === 'coach' && id !== getBase(testCase).coachId) return false;
  if (standing.previous && membersOf(standing.previous).includes(id)) return true;
  if (!listing.buyable) return false;
  if (request.forceIn.includes(id) || membersOf(getBase(testCase)).includes(id)) return true;
  const projection = projections.get(id);
  return projection?.fixture === 'scheduled' && projection.playProbability > 0;
}

/** A member adds `constant + perWeight × role multiplier` to the objective. */
export function getCoefficients(
  { standing, projections }: TestCase,
  objective: Objective,
  id: string,
): { constant: number; perWeight: number } {
  const projection = projections.get(id);
  if (!projection) return { constant: 0, perWeight: 0 };
  if (objective === 'budgetGain') {
    const price = standing.market.get(id)!.tenths / 10;
    return { constant: projection.priceEstimate - price, perWeight: 0 };
  }
  const risk = objective === 'consistency' ? projection.stdDev : 0;
  return { constant: 0, perWeight: projection.expectedPoints - risk };
}

export function evaluateLineup(
  testCase: TestCase,
  lineup: Selection,
  objective = testCase.request.objective,
): number {
  const { standing, projections, gameDays } = testCase;
  const total = sumBy(membersOf(lineup), (id) => {
    const { constant, perWeight } = getCoefficients(testCase, objective, id);
    return constant + perWeight * weightOf(standing.rules, lineup, id, false);
  });
  if (objective !== 'turnBalance' || gameDays.length === 0) return total;
  const counts = gameDays.map(
    (day) => lineup.playerIds.filter((id) => projections.get(id)?.gameDay === day).length,
  );
  return total - TURN_PENALTY_POINTS * (Math.max(...counts) - Math.min(...counts));
}

/** The codes of the core rules and request constraints that `lineup` violates. */
export function listViolations(testCase: TestCase, lineup: Selection): string[] {
  const { standing, projections, request } = testCase;
  const members = membersOf(lineup);
  const checks = {
    trades: brokenTradeLimit(standing, lineup) !== undefined,
    maxChanges: tradesBetween(getBase(testCase), lineup).outs.length > getMaxChanges(testCase),
    forceIn: request.forceIn.some((id) => !members.includes(id)),
    unselectable: members.some((id) => !isSelectable(testCase, id)),
    movedCaptain: projections.get(lineup.captainId ?? '')?.fixture === 'moved',
  };
  return [
    ...brokenRules(standing, lineup).map(({ code }) => code),
    ...Object.entries(checks).flatMap(([code, isViolated]) => (isViolated ? code : [])),
  ];
}

/** Describes how `lineup` fails to be a valid lineup of value `optimum`. Null means infeasible. */
export function findMismatch(
  testCase: TestCase,
  lineup: Selection | null,
  optimum: number | null,
): string | undefined {
  const violations = lineup ? listViolations(testCase, lineup) : [];
  if (violations.length > 0) return `the lineup violates: ${violations.join(', ')}`;
  const actual = lineup && evaluateLineup(testCase, lineup);
  const matches =
    actual === null || optimum === null
      ? actual === optimum
      : Math.abs(actual - optimum) < OBJECTIVE_TOLERANCE;
  return matches ? undefined : `expected objective value ${optimum}, got ${actual}`;
}
