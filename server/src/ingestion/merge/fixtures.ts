import { rowsById } from '../../season/clubs';
import type { GameRow } from '../../season/data';
import { roundState } from '../../season/round-state';
import { dayOf, instantOf } from '../read/dates';
import { noteRound, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, formatRounds, quote } from '../report';
import { isTipOffNear, warnOfLocalTimes } from './calendar';
import type { Draft } from './draft';
import { clubLookup, idLookup, missing, unknownClub } from './matching';
import { repeatGuard } from './repeats';

export const gameName = (game: Pick<GameRow, 'homeTeamId' | 'awayTeamId'>): string =>
  `${game.homeTeamId}-${game.awayTeamId}`;

type Sides = Pick<GameRow, 'homeTeamId' | 'awayTeamId'>;

/**
 * Whether a row is about a new meeting of `game`'s clubs, such as a playoff game: `game` has been
 * played, and the row's date is far from its tip-off.
 */
function isRematch({ rounds, rules }: Draft, entry: Entry, game: GameRow): boolean {
  const date = entry.tipOff ?? entry.date;
  const isScored = game.status === 'scheduled' && rounds.get(game.round)?.processed;
  if (!date || (game.homeScore === null && !isScored)) return false;
  return !isTipOffNear(game, instantOf(date, rules.timeZone).getTime());
}

/** The game that a row means, by its id or else its two clubs. Undefined after an error. */
export function gameFinder(
  draft: Draft,
  sheet: Sheet,
): (entry: Entry) => { game?: GameRow; sides?: Sides } | undefined {
  const findGame = idLookup(draft.games);
  const findClub = clubLookup(draft);
  const meetings = rowsById(draft.games.values(), gameName);
  return (entry) => {
    const id = entry.gameId ?? (sheet.kind === 'games' ? entry.id : undefined);
    const game = id === undefined ? undefined : findGame(id);
    if (entry.homeTeamId === undefined || entry.awayTeamId === undefined) return { game };
    const [homeTeamId, awayTeamId] = (['homeTeamId', 'awayTeamId'] as const).map((side) => {
      const text = entry[side] ?? '';
      return findClub(text) ?? fail(draft.report, placeOf(sheet, entry, side), unknownClub(text));
    });
    if (!homeTeamId || !awayTeamId) return undefined;
    const sides = { homeTeamId, awayTeamId };
    if (game) return { game, sides };
    const round = entry.round?.number ?? sheet.round;
    const isKeyedByRound = id === undefined && round !== undefined;
    const met = (meetings.get(gameName(sides)) ?? [])
      .filter((one) => one.round === (round ?? one.round))
      .filter((one) => id === undefined || draft.games.get(one.id)?.status !== 'cancelled')
      .filter((one) => isKeyedByRound || !isRematch(draft, entry, one));
    if (met.length < 2) return { game: draft.games.get(met[0]?.id ?? ''), sides };
    const rounds = formatRounds(met.map((one) => one.round));
    return fail(
      draft.report,
      placeOf(sheet, entry, 'round'),
      `${gameName(sides)} is played in ${rounds}. Say which with --round.`,
    );
  };
}

/** Why scores for this round or game can't be true yet, if so. */
export function tooEarly(
  { rounds, now }: Draft,
  number: number,
  game?: GameRow,
): string | undefined {
  if (game?.status === 'moved')
    return now < game.tipOff.getTime()
      ? `${gameName(game)} is not played until ${game.tipOff.toISOString()}.`
      : undefined;
  const round = rounds.get(number);
  return round && roundState(round, now) === 'upcoming'
    ? `Round ${number} takes no scores before its deadline, ${round.deadline.toISOString()}.`
    : undefined;
}

function tipOffOf(draft: Draft, sheet: Sheet, entry: Entry, stored?: GameRow): Date | undefined {
  const { timeZone } = draft.rules;
  const written = entry.tipOff ?? entry.date;
  if (!written) return stored?.tipOff ?? missing(draft, sheet, entry, 'tipOff', 'date');
  const clock = written.clock ?? entry.time;
  if (clock) return instantOf({ day: written.day, clock }, timeZone);
  if (stored && dayOf(stored.tipOff, timeZone) === written.day) return stored.tipOff;
  return fail(
    draft.report,
    placeOf(sheet, entry, 'tipOff', 'date'),
    `${written.day} needs a time of day, since it sets the deadline.`,
  );
}

function faultOf(
  game: GameRow,
  entry: Entry,
): [column: 'awayTeamId' | 'awayScore' | 'status', string] | undefined {
  if (game.homeTeamId === game.awayTeamId) return ['awayTeamId', "A club can't play itself."];
  if (entry.status && entry.status !== game.status)
    return ['status', 'A game is scheduled or cancelled.'];
  if (entry.faulty) return undefined;
  if ((game.homeScore === null) !== (game.awayScore === null))
    return ['awayScore', 'A result needs both scores.'];
  if (game.homeScore !== null && game.homeScore === game.awayScore)
    return ['awayScore', "A game can't end level."];
  return undefined;
}

function strandsLines({ lines }: Draft, stored: GameRow, game: GameRow): boolean {
  const clubs = [game.homeTeamId, game.awayTeamId];
  const stays =
    game.round === stored.round &&
    clubs.includes(stored.homeTeamId) &&
    clubs.includes(stored.awayTeamId);
  return !stays && [...lines.values()].some((own) => own.some(({ gameId }) => gameId === game.id));
}

/** The stored score of `teamId`, which follows the club when home and away are swapped. */
function getClubScore(game: GameRow | undefined, teamId: string): number | null {
  if (game?.homeTeamId === teamId) return game.homeScore;
  return game?.awayTeamId === teamId ? game.awayScore : null;
}

/** A row that wrote a game, with the game as it was before. */
export interface GameUpdate {
  gameId: string;
  previous: GameRow | undefined;
  /** The row adds or corrects the result. */
  hasNewResult: boolean;
  sheet: Sheet;
  entry: Entry;
}

/** Merges fixtures and results. */
export function mergeGames(draft: Draft, sheet: Sheet): GameUpdate[] {
  const find = gameFinder(draft, sheet);
  const isRepeat = repeatGuard(draft, sheet);
  const updates: GameUpdate[] = [];
  const { headers } = sheet;
  const canAddGames =
    (headers.tipOff ?? headers.date) && (headers.homeTeamId ?? headers.awayTeamId);
  warnOfLocalTimes(draft, sheet, (entry) => (entry.tipOff ?? entry.date)?.clock ?? entry.time);

  for (const entry of sheet.entries) {
    const found = find(entry);
    if (!found) continue;
    const { game: stored, sides = stored } = found;
    if (!stored && !canAddGames) {
      const game = sides ? gameName(sides) : quote(entry.gameId ?? entry.id ?? '');
      fail(
        draft.report,
        placeOf(sheet, entry, 'gameId', 'homeTeamId'),
        `Season ${draft.rules.id} has no game ${game}${sheet.round ? ` in round ${sheet.round}` : ''}. Add it to games.csv, or name the season with --season.`,
      );
      continue;
    }
    if (!sides) missing(draft, sheet, entry, entry.homeTeamId ? 'awayTeamId' : 'homeTeamId');
    const round =
      entry.round?.number ?? stored?.round ?? sheet.round ?? missing(draft, sheet, entry, 'round');
    const tipOff = tipOffOf(draft, sheet, entry, stored);
    if (!sides || !round || !tipOff) continue;

    // Some sources write 0-0 for a game that is still to be played.
    const isPlayed = entry.homeScore !== 0 || entry.awayScore !== 0;
    const isCancelled =
      (entry.status ?? (sheet.headers.status ? undefined : stored?.status)) === 'cancelled';
    const mergeScore = (score: number | undefined, teamId: string): number | null =>
      isCancelled ? null : ((isPlayed ? score : undefined) ?? getClubScore(stored, teamId));
    const game: GameRow = {
      id: stored?.id ?? entry.gameId ?? entry.id ?? `r${round}-${gameName(sides)}`,
      round,
      tipOff,
      gameDay: null,
      homeTeamId: sides.homeTeamId,
      awayTeamId: sides.awayTeamId,
      homeScore: mergeScore(entry.homeScore, sides.homeTeamId),
      awayScore: mergeScore(entry.awayScore, sides.awayTeamId),
      overtimes: entry.overtimes ?? stored?.overtimes ?? 0,
      status: isCancelled ? 'cancelled' : 'scheduled',
    };
    if (isRepeat(entry, game.id, 'gameId', 'homeTeamId')) continue;
    const fault = faultOf(game, entry);
    if (fault) fail(draft.report, placeOf(sheet, entry, fault[0]), fault[1]);
    if (stored && strandsLines(draft, stored, game))
      fail(
        draft.report,
        placeOf(sheet, entry, 'gameId'),
        `${game.id} has stat lines, so it stays ${gameName(stored)} in round ${stored.round}.`,
      );
    const isSameResult =
      game.homeScore === stored?.homeScore && game.awayScore === stored.awayScore;
    const hasNewResult = game.homeScore !== null && !isSameResult;
    updates.push({ gameId: game.id, previous: stored, hasNewResult, sheet, entry });
    draft.games.set(game.id, game);
    noteRound(sheet, round);
  }
  return updates;
}
