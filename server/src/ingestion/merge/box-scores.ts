import type { GameRow, StatLine } from '../../season/data';
import { noteRound, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, quote } from '../report';
import { scheduleOf } from './calendar';
import { careerIn, isOnTime, isPlayer, replaceRow, type Draft } from './draft';
import { gameFinder, gameName, tooEarly } from './fixtures';
import { createMatcher, skip, type Match, type Miss } from './matching';
import { mergePriceMoves, type PriceMove } from './prices';
import { repeatGuard } from './repeats';
import { playedRound } from './row-rounds';
import { mergedLine, showsPlay } from './stat-line';
import { clubOfRow } from './transfers';

/** The row that last wrote each stat line of a batch. */
export type Origins = Map<StatLine, { sheet: Sheet; entry: Entry }>;

/** Fewer rows than a club fields may all have whole minutes by chance. */
const FEWEST_ROUNDED_ROWS = 5;

const SHOTS = [
  ['fieldGoalsMade', 'fieldGoalsAttempted'],
  ['threesMade', 'threesAttempted'],
  ['freeThrowsMade', 'freeThrowsAttempted'],
] as const;

/** Each row's round, and its game if it names one. Undefined after an error. */
function occasionFinder(
  draft: Draft,
  sheet: Sheet,
): (entry: Entry) => { round: number; game?: GameRow } | undefined {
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
    if (!unknown.has(named))
      fail(
        draft.report,
        placeOf(sheet, entry, 'gameId', 'homeTeamId'),
        `Season ${draft.rules.id} has no game ${quote(named)}.`,
      );
    unknown.add(named);
    return undefined;
  };
}

/** In a row that names its game, he is on one of its two sides. */
function sideIn(draft: Draft, game: GameRow, { member, club }: Match): string | undefined {
  const clubs = club === undefined ? careerIn(draft, member).map(({ teamId }) => teamId) : [club];
  return clubs.findLast((one) => one === game.homeTeamId || one === game.awayTeamId);
}

export function mergeBoxScores(draft: Draft, sheet: Sheet, origins: Origins): void {
  const { rules, report } = draft;
  const occasionOf = occasionFinder(draft, sheet);
  const match = createMatcher(draft, sheet);
  const isRepeat = repeatGuard(draft, sheet);
  const schedule = scheduleOf(draft.games.values());
  const rounded =
    sheet.entries.length >= FEWEST_ROUNDED_ROWS &&
    sheet.entries.every(({ minutes }) => typeof minutes !== 'number' || Number.isInteger(minutes));
  const moves: PriceMove[] = [];
  const refusals = new Set<string>();

  function mergeLine(entry: Entry, found: Match, round: number, named?: GameRow): Miss | undefined {
    const { member } = found;
    const clubPlace = (): Miss['place'] => placeOf(sheet, entry, 'teamId', 'playerId', 'name');
    const sure = named ? { ...found, byId: true } : found;
    const teamId =
      named?.status === 'moved'
        ? sideIn(draft, named, found)
        : clubOfRow(draft, sure, round, clubPlace);
    const game = schedule.gameOf(round, teamId);
    if (named?.status === 'cancelled')
      return { place: clubPlace(), cause: `${gameName(named)} is cancelled.` };
    if (teamId === undefined || (named && game !== named))
      return {
        place: clubPlace(),
        cause: `${member.name} of ${teamId ?? found.club ?? member.teamId} is on neither side of game ${named?.id}.`,
      };
    if (!game && schedule.hasFixtures(round))
      return {
        place: clubPlace(),
        cause: `${member.name}'s club, ${teamId}, has no game in round ${round}.`,
      };

    const early = tooEarly(draft, round, game);
    // For a game that is still to be played, the official table lists each player's average.
    if (early && !named && game?.status === 'moved')
      return skip(draft, { place: clubPlace(), cause: early });
    if (early && !refusals.has(early))
      fail(report, placeOf(sheet, entry, 'round', 'gameId'), early);
    if (early) return void refusals.add(early);

    const key = { round, playerId: member.id, gameId: game?.id ?? null, teamId };
    const onTime = isOnTime(draft, key);
    if (
      isRepeat(
        entry,
        `${member.name} (${member.id}) in ${onTime ? `round ${round}` : key.gameId}`,
        'playerId',
        'name',
      )
    )
      return undefined;
    const stored = draft.lines
      .get(member.id)
      ?.find(
        (line) => line.round === round && (onTime ? isOnTime(draft, line) : line.teamId === teamId),
      );
    const line = mergedLine(rules, key, entry, stored, rounded);
    for (const [made, attempted] of SHOTS) {
      if ((line[made] ?? 0) > (line[attempted] ?? Infinity))
        fail(
          report,
          placeOf(sheet, entry, made, attempted),
          `${line[made]} shots can't be made from ${line[attempted]} attempts.`,
        );
    }
    replaceRow(draft.lines, member.id, stored, line);
    origins.set(line, { sheet, entry });
    return undefined;
  }

  for (const entry of sheet.entries) {
    const { round, game } = occasionOf(entry) ?? {};
    if (!round) continue;
    noteRound(sheet, round);
    if (game?.status !== 'moved' && !tooEarly(draft, round)) draft.attempted.add(round);
    const found = match(entry, round);
    // A coach's points come from the result, so only his price is taken.
    const miss =
      'cause' in found ? found : isPlayer(found.member) && mergeLine(entry, found, round, game);
    if (miss && showsPlay(rules, entry)) fail(report, miss.place, miss.cause);
    else if (miss) skip(draft, miss);
    const isPriced =
      (entry.price ?? entry.newPrice ?? entry.oldPrice ?? entry.priceChange) !== undefined;
    if (isPriced && 'member' in found) moves.push({ entry, member: found.member, round });
  }
  mergePriceMoves(draft, sheet, moves);
}
