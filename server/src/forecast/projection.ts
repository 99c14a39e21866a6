import type { Projection } from '@fba/core/api/forecasts';
import type { SeasonRules } from '@fba/core/api/league';
import { roundTo } from '@fba/core/rounding';
import { toCredits } from '@fba/core/rules/money';
import { nextPrice } from '@fba/core/rules/pricing';
import { roundId } from '@fba/core/rules/rounds';
import { roundPoints } from '@fba/core/rules/scoring';
import { sumBy } from 'es-toolkit';
import type { WeightedScore } from './distribution';
import { AVERAGE_DIFFICULTY } from './ratings';
import type { RosterEntry } from './rosters';
import type { Fixture, RoundContext } from './round-context';
import { getAverage } from './season-log';

type EntityType = Projection['entityType'];

/** The forecast after one more of its causes has been counted. */
export interface Subtotal {
  label: string;
  total: number;
}

/**
 * The steps between `subtotals`. Each subtotal is rounded first, so the steps add up exactly to the
 * rounded last one. A step of 0 is left out, unless it is the first.
 */
export function toReasons(subtotals: Subtotal[]): Projection['reasons'] {
  return subtotals
    .map(({ label, total }, index) => ({
      label,
      points: roundTo(roundTo(total, 1) - roundTo(subtotals[index - 1]?.total ?? 0, 1), 1),
    }))
    .filter(({ points }, index) => index === 0 || points !== 0);
}

export const getVenueLabel = ({ venue }: Fixture): string =>
  venue === 1 ? 'Home court' : 'Away game';

/** The mean of the prices that `scores` lead to, in credits; 0 with no price. */
export function estimatePrice(
  rules: SeasonRules,
  entityType: EntityType,
  priceTenths: number | null,
  scores: WeightedScore[],
): number {
  if (priceTenths === null) return 0;
  const tenths = sumBy(
    scores,
    ({ points, chance }) => chance * nextPrice(rules, entityType, priceTenths, points),
  );
  return roundTo(toCredits(tenths), 2);
}

/** The lowest score, to a tenth of a point, at which the price rule gives a higher price. */
function getScoreToRise(rules: SeasonRules, entityType: EntityType, priceTenths: number): number {
  const { breakEven, divisor } = rules.pricing[entityType];
  // A change of half a tenth is the least that rounds up.
  const score = roundTo(breakEven * toCredits(priceTenths) + divisor * toCredits(0.5), 1);
  return nextPrice(rules, entityType, priceTenths, score) > priceTenths
    ? score
    : roundTo(score + 0.1, 1);
}

function getFixedScoreLabel(
  { isActive }: RosterEntry,
  entityType: EntityType,
  { status }: Fixture,
): string {
  if (!isActive) return entityType === 'coach' ? 'Not in charge of a club' : 'Has left the league';
  return status === 'moved' ? 'Game moved: his season average counts' : 'No game this round';
}

/**
 * The projection that the rules alone give: his season average for a moved game and otherwise 0,
 * with no spread and no price change. A scheduled game's forecast is laid over it.
 */
export function createBaseProjection(
  { season: { rules }, round, log }: RoundContext,
  entry: RosterEntry,
  entityType: EntityType,
  fixture: Fixture,
): Projection {
  const isMoved = fixture.status === 'moved';
  const points = isMoved
    ? roundPoints(getAverage(log.listScores(entry.member.id, round.deadline)))
    : 0;
  const priceTenths = entry.priceTenths ?? 0;
  return {
    entityId: entry.member.id,
    entityType,
    roundId: roundId(rules.id, round.number),
    expectedPoints: points,
    stdDev: 0,
    matchupDifficulty: AVERAGE_DIFFICULTY,
    valueRating: 0,
    riskRating: isMoved ? 0 : 100,
    gameDay: fixture.gameDay,
    fixture: fixture.status,
    playProbability: isMoved ? 1 : 0,
    minutes: null,
    pointsIfPlays: points,
    stdDevIfPlays: 0,
    low: points,
    high: points,
    priceEstimate: toCredits(priceTenths),
    scoreToRise: getScoreToRise(rules, entityType, priceTenths),
    reasons: [{ label: getFixedScoreLabel(entry, entityType, fixture), points }],
  };
}
