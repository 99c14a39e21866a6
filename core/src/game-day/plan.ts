import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import type { Market } from '../rules/almanac';
import { expectedPoints, type Projections } from '../rules/outlook';
import { roundPoints } from '../rules/scoring';
import { selectionOf } from '../rules/squad';
import { isLegal, readCourt, writeCourt } from './court';
import { readRoster } from './roster';
import { createSearch } from './search';
import { describeSteps, type Step } from './steps';

export interface GameDayPlan {
  /** The same squad, with whom to start and captain at the deadline. */
  arrangement: Selection;
  /** Expected points from the arrangement with the best moves, less the given selection's without. */
  gain: number;
  /** What to do after each game day, starting from the arrangement. */
  steps: Step[];
}

/**
 * The plan for a round that has not begun. Its expected total depends on the squad alone, not on the
 * roles that the selection comes with. A squad that fills no formation gets an empty plan.
 */
export function planGameDays(
  rules: SeasonRules,
  market: Market,
  projections: Projections,
  selection: Selection,
): GameDayPlan {
  const unchanged = { arrangement: selectionOf(selection), gain: 0, steps: [] };
  const roster = readRoster(rules, market, projections, selection);
  if (!roster) return unchanged;
  const search = createSearch(roster);
  const court = search.bestCourt({ starters: [], sixthMan: undefined, captain: undefined });
  if (!court) return unchanged;

  const arrangement = writeCourt(selection, court);
  const gain = roundPoints(
    expectedPoints(rules, projections, arrangement) +
      search.laterGain(court) -
      expectedPoints(rules, projections, selection),
  );
  const given = readCourt(rules, roster, selection);
  if (gain <= 0 && isLegal(roster, given, given, 0)) return unchanged;
  return { arrangement, gain, steps: describeSteps(roster, search, court) };
}
