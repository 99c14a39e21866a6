import type { SeasonRules } from '../api/league';
import { toCredits, toTenths } from './money';

/**
 * The price in tenths after a round, by the season's rule; `points` is null for missing a game that
 * one's club played. It serves forecasts: imported prices always win.
 */
export function nextPrice(
  { pricing }: SeasonRules,
  kind: 'player' | 'coach',
  tenths: number,
  points: number | null,
): number {
  const { breakEven, divisor } = pricing[kind];
  const change =
    points === null ? -pricing.absenceDrop : (points - breakEven * toCredits(tenths)) / divisor;
  return Math.max(toTenths(pricing.floor), tenths + toTenths(change));
}
