import { rowsById } from '../../season/clubs';
import type { GameRow } from '../../season/data';
import { placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, quote } from '../report';
import { scheduleOf } from './calendar';
import { careerIn, clubIn, type Draft } from './draft';
import { gameFinder, gameName } from './fixtures';
import { createMatcher, type Match, type Miss } from './matching';
import { playedRound } from './row-rounds';

interface Occasion {
  round: number;
  /** Only if the row or its file tells. Otherwise it is his club's game of the round. */
  game?: GameRow;
}

export interface ScoreEntry extends Occasion {
  entry: Entry;
  found: Match | Miss;
}

/** Undefined after an error. */
function occasionFinder(draft: Draft, sheet: Sheet): (entry: Entry) => Occasion | undefined {
  const findGame = gameFinder(draft, sheet);
  const roundOf = playedRound(draft, sheet);
  const schedule = scheduleOf(draft.games.values());
  const unknown = new Set<string>();
  return (entry) => {
    const found = findGame(entry);
    if (!found) return undefined;
    const { game, sides } = found;
    if (game && entry.round && entry.round.number !== game.round)
      return fail(
        draft.report,
        placeOf(sheet, entry, 'round'),
        `Game ${game.id} is in round ${game.round}.`,
      );
    if (game) return { round: game.round, game };
    const named = sides ? gameName(sides) : entry.gameId;
    const stated = entry.round?.number ?? sheet.round;
    if (named === undefined || (stated && !schedule.hasFixtures(stated))) {
      const round = roundOf(entry);
      return round ? { round } : undefined;
    }
    const cause = `Season ${draft.rules.id} has no game ${quote(named)}${sides && stated ? ` in round ${stated}` : ''}.`;
    if (!unknown.has(named))
      fail(draft.report, placeOf(sheet, entry, 'gameId', 'homeTeamId'), cause);
    unknown.add(named);
    return undefined;
  };
}

/** His side in a moved game, which he may have joined after the game's round. */
export function sideIn(draft: Draft, game: GameRow, { member, club }: Match): string | undefined {
  const clubs = club === undefined ? careerIn(draft, member).map(({ teamId }) => teamId) : [club];
  return clubs.findLast((one) => one === game.homeTeamId || one === game.awayTeamId);
}

/** The moved game that all of a round's rows are about, although they don't name it. */
function movedGameOf(draft: Draft, round: number, rows: ScoreEntry[]): GameRow | undefined {
  const matches = rows.flatMap(({ found }) => ('member' in found ? found : []));
  return [...draft.games.values()].find(
    (game) =>
      game.round === round &&
      game.status === 'moved' &&
      matches.every((match) => sideIn(draft, game, match)) &&
      matches.some((match) => sideIn(draft, game, match) === clubIn(draft, match.member, round)),
  );
}

/** The rows of a box score sheet, each with its round and its player. */
export function scoreEntries(draft: Draft, sheet: Sheet): ScoreEntry[] {
  const occasionOf = occasionFinder(draft, sheet);
  const match = createMatcher(draft, sheet);
  const rows = sheet.entries.flatMap((entry): ScoreEntry[] => {
    const { round, game } = occasionOf(entry) ?? {};
    return round ? [{ round, game, entry, found: match(entry, round) }] : [];
  });
  for (const [round, unplaced] of rowsById(
    rows.filter((row) => !row.game),
    (row) => row.round,
  )) {
    const game = movedGameOf(draft, round, unplaced);
    for (const row of unplaced) row.game = game;
  }
  return rows;
}
