import type { Projection } from '@fba/core/api/forecasts';
import type { RosterEntry } from './rosters';

export const AVERAGE_DIFFICULTY = 3;

/** The advantages that part difficulties 1 to 5, so that each holds about a fifth of real games. */
const DIFFICULTY_THRESHOLDS = {
  margin: [5.5, 1.7, -1.7, -5.5],
  rate: [0.038, 0.012, -0.012, -0.038],
};

/** From 1, the easiest, to 5. `advantage` is in points of margin or fantasy points a minute. */
export const rateDifficulty = (
  advantage: number,
  unit: keyof typeof DIFFICULTY_THRESHOLDS,
): number => 1 + DIFFICULTY_THRESHOLDS[unit].filter((threshold) => advantage < threshold).length;

/** From 0 to 100: 50 where `stdDev` equals `expectedPoints`, and 100 where nothing is expected. */
export const rateRisk = (expectedPoints: number, stdDev: number): number =>
  expectedPoints > 0 ? Math.round((100 * stdDev) / (stdDev + expectedPoints)) : 100;

/**
 * Sets each `valueRating` to the percentile of its expected points a credit among `projections`.
 * It stays 0 with no price or no expected points.
 */
export function rateValues(projections: Projection[], entries: RosterEntry[]): Projection[] {
  const prices = new Map(entries.map((entry) => [entry.member.id, entry.priceTenths]));
  const getValue = ({ entityId, expectedPoints }: Projection): number => {
    const priceTenths = prices.get(entityId);
    return priceTenths ? expectedPoints / priceTenths : 0;
  };
  const values = projections
    .map(getValue)
    .filter((value) => value > 0)
    .sort((a, b) => a - b);
  const percentiles = new Map(
    values.map((value, index) => [value, Math.round((100 * (index + 1)) / values.length)]),
  );
  return projections.map((projection) => ({
    ...projection,
    valueRating: percentiles.get(getValue(projection)) ?? 0,
  }));
}
