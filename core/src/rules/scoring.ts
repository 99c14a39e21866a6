import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import { roundTo } from '../rounding';
import { weightOf } from './roles';
import { membersOf } from './squad';

/** The game's totals carry two decimals. */
export const roundPoints = (points: number): number => roundTo(points, 2);

export interface BoxScore {
  points: number;
  rebounds: number;
  assists: number;
  steals: number;
  blocks: number;
  foulsDrawn: number;
  turnovers: number;
  blocksAgainst: number;
  foulsCommitted: number;
  fieldGoalsMade: number;
  fieldGoalsAttempted: number;
  freeThrowsMade: number;
  freeThrowsAttempted: number;
}

export function playerPoints(rules: SeasonRules, line: BoxScore, won: boolean): number {
  const good =
    line.points + line.rebounds + line.assists + line.steals + line.blocks + line.foulsDrawn;
  const missed =
    line.fieldGoalsAttempted - line.fieldGoalsMade + line.freeThrowsAttempted - line.freeThrowsMade;
  const rating = good - line.turnovers - line.blocksAgainst - line.foulsCommitted - missed;
  return roundPoints(rating + (won ? rules.winBonus * Math.abs(rating) : 0));
}

/** `margin` is his club's score less the opponent's. An overtime game takes the first band. */
export function coachPoints(rules: SeasonRules, margin: number, overtime: boolean): number {
  const band = rules.coachPoints.find(
    ({ upToMargin = Infinity }) => overtime || Math.abs(margin) <= upToMargin,
  );
  return (margin > 0 ? band?.win : band?.loss) ?? 0;
}

export interface Score {
  points: number;
  moved: boolean;
}

/**
 * A lineup's total under the season's weights, for real and for projected scores alike.
 * A member without a score adds nothing.
 */
export function lineupPoints(
  rules: SeasonRules,
  selection: Selection,
  scoreOf: (id: string) => Score | undefined,
): number {
  let total = 0;
  for (const id of membersOf(selection)) {
    const score = scoreOf(id);
    if (score) total += score.points * weightOf(rules, selection, id, score.moved);
  }
  return roundPoints(total);
}
