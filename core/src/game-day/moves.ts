import { difference, remove } from 'es-toolkit';
import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import type { Market } from '../rules/almanac';
import type { Projections } from '../rules/outlook';
import { lineupPoints, roundPoints } from '../rules/scoring';
import { selectionOf } from '../rules/squad';
import { isLegal, readCourt, writeCourt, type Court } from './court';
import { readRoster, type TypedScores } from './roster';
import { createSearch } from './search';

/** `inId` takes a role from `outId`, who goes to the bench if he loses a place and gets no other. */
export interface Move {
  role: 'starter' | 'sixthMan' | 'captain';
  inId: string;
  /** Null only if the role stood empty. */
  outId: string | null;
}

export interface Advice {
  selection: Selection;
  /** Starters, then the sixth man, then the armband. Empty means "No change". */
  moves: Move[];
  /** The round's expected total: the scores so far, these moves and the best moves of later days. */
  expectedPoints: number;
  /** What would be lost by changing nothing now. */
  gain: number;
}

/** With later breaks to come, a smaller gain than this is within the scenarios' error. */
const NOISE = 0.1;

/** A new starter is paired with a leaver of his own position where there is one. */
function movesBetween(from: Court, to: Court): Move[] {
  const leavers = difference(from.starters, to.starters);
  const pairs = difference(to.starters, from.starters).map((starter) => {
    const peer = leavers.find(({ position }) => position === starter.position);
    remove(leavers, (leaver) => leaver === peer);
    return { starter, peer };
  });
  const moves = pairs.map(({ starter, peer = leavers.shift() }): Move => ({
    role: 'starter',
    inId: starter.id,
    outId: peer?.id ?? null,
  }));
  for (const role of ['sixthMan', 'captain'] as const) {
    const holder = to[role];
    if (holder && holder !== from[role]) {
      moves.push({ role, inId: holder.id, outId: from[role]?.id ?? null });
    }
  }
  return moves;
}

/**
 * The best legal moves between two game days, for the team as it stands now. `scores` may hold the
 * coach's too. Whoever has played without a typed score counts at his projection.
 */
export function bestMoves(
  rules: SeasonRules,
  market: Market,
  projections: Projections,
  selection: Selection,
  scores: TypedScores,
): Advice {
  const pointsOf = (lineup: Selection): number =>
    lineupPoints(rules, lineup, (id) => {
      const projection = projections.get(id);
      const points = scores.get(id) ?? projection?.expectedPoints ?? 0;
      return { points, moved: projection?.fixture === 'moved' };
    });
  const noChange = (expectedPoints: number): Advice => ({
    selection: selectionOf(selection),
    moves: [],
    expectedPoints,
    gain: 0,
  });

  const roster = readRoster(rules, market, projections, selection, scores);
  if (!roster) return noChange(pointsOf(selection));
  const search = createSearch(roster);
  const current = readCourt(rules, roster, selection);
  const court = search.bestCourt(current);
  if (!court) return noChange(pointsOf(selection));

  const best = writeCourt(selection, court);
  const expectedPoints = roundPoints(pointsOf(best) + search.laterGain(court));
  const mayStay = isLegal(roster, current, current, 0);
  const staying = roundPoints(pointsOf(selection) + (mayStay ? search.laterGain(current) : 0));
  const gain = roundPoints(expectedPoints - staying);
  if (mayStay && gain <= (roster.days.length > 1 ? NOISE : 0)) return noChange(staying);
  return { selection: best, moves: movesBetween(current, court), expectedPoints, gain };
}
