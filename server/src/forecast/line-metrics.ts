import { clamp } from 'es-toolkit';
import type { StatLine } from '../season/data';

/** Possessions that a player uses in a minute, on average. */
export const LEAGUE_USAGE = 0.41;

const POSSESSIONS_PER_FREE_THROW = 0.44;

/**
 * A stat line's weights in a forecast of later fantasy points a minute. Volume counts for more than
 * it does in the score, and made threes for less, because shooting streaks don't last.
 */
const REPEATABLE_WEIGHTS = [
  ['fantasyPoints', 0.58],
  ['minutes', 0.053],
  ['fieldGoalsAttempted', 0.27],
  ['threesMade', -0.6],
  ['rebounds', 0.26],
  ['blocks', 0.65],
  ['turnovers', 0.6],
  ['foulsDrawn', 0.6],
  ['foulsCommitted', -0.55],
] as const;

/** The minutes of a typical player who averages `points`. */
export const estimateMinutes = (points: number): number =>
  clamp(6.5 * Math.sqrt(Math.max(points, 0)), 6, 32);

/** The minutes of a line in which he played, estimated where the file gave none. */
export const getLineMinutes = (line: StatLine): number =>
  line.minutes || estimateMinutes(line.fantasyPoints);

/** Scales the minutes of an overtime game to those of a 40-minute one. */
export const toRegulationMinutes = (minutes: number, isOvertime: boolean): number =>
  isOvertime ? (minutes * 40) / 45 : minutes;

/** Null where `line` lacks one of the statistics in `REPEATABLE_WEIGHTS`. */
export function getRepeatablePoints(line: StatLine): number | null {
  let points = 0;
  for (const [statistic, weight] of REPEATABLE_WEIGHTS) {
    const value = line[statistic];
    if (value === null) return null;
    points += weight * value;
  }
  return points;
}

/** The possessions that ended with his shot, free throws or turnover; null where one is unknown. */
export function countPossessions(line: StatLine): number | null {
  const { fieldGoalsAttempted, freeThrowsAttempted, turnovers } = line;
  if (fieldGoalsAttempted === null || freeThrowsAttempted === null || turnovers === null) {
    return null;
  }
  return fieldGoalsAttempted + POSSESSIONS_PER_FREE_THROW * freeThrowsAttempted + turnovers;
}
