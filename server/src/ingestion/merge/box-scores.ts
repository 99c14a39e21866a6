import type { StatLine } from '../../season/data';
import { noteRound, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, warn, type Place } from '../report';
import { scheduleOf, type Schedule } from './calendar';
import { isOnTime, isPlayer, replaceRow, type Draft } from './draft';
import { gameName, tooEarly } from './fixtures';
import { skip, type Match, type Miss } from './matching';
import { mergePriceMoves, type PriceMove } from './prices';
import { repeatGuard } from './repeats';
import { scoreEntries, sideIn, type ScoreEntry } from './score-rows';
import { mergedLine, showsPlay, type LineKey } from './stat-line';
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

/** The stat line that a player's row is about, or why he can't have one. */
function lineKeyOf(
  draft: Draft,
  schedule: Schedule,
  { round, game: named }: ScoreEntry,
  found: Match,
  place: () => Place,
): LineKey | Miss {
  const { id, name, teamId: latest } = found.member;
  const miss = (cause: string): Miss => ({ place: place(), cause });
  if (named?.status === 'cancelled') return miss(`${gameName(named)} is cancelled.`);
  // A row that names its game is a record of that game, so its club is as sure as with an id.
  const teamId =
    named?.status === 'moved'
      ? sideIn(draft, named, found)
      : clubOfRow(draft, { ...found, byId: found.byId || Boolean(named) }, round, place);
  const game = schedule.gameOf(round, teamId);
  if (teamId === undefined || (named && game !== named))
    return miss(`${name} of ${teamId ?? found.club ?? latest} is on neither side of ${named?.id}.`);
  if (!game && schedule.hasFixtures(round))
    return miss(`${name}'s club, ${teamId}, has no game in round ${round}.`);
  return { round, playerId: id, gameId: game?.id ?? null, teamId };
}

export function mergeBoxScores(draft: Draft, sheet: Sheet, origins: Origins): void {
  const { rules, report } = draft;
  const isRepeat = repeatGuard(draft, sheet);
  const schedule = scheduleOf(draft.games.values());
  const rounded =
    sheet.entries.length >= FEWEST_ROUNDED_ROWS &&
    sheet.entries.every(({ minutes }) => typeof minutes !== 'number' || Number.isInteger(minutes));
  const moves: PriceMove[] = [];
  const refusals = new Set<string>();

  function storeLine(entry: Entry, key: LineKey, name: string): void {
    const { round, playerId, teamId, gameId } = key;
    const onTime = isOnTime(draft, key);
    const subject = `${name} (${playerId}) in ${onTime ? `round ${round}` : gameId}`;
    if (isRepeat(entry, subject, 'playerId', 'name')) return;
    const isSame = (line: StatLine): boolean =>
      line.round === round && (line.teamId === teamId || (onTime && isOnTime(draft, line)));
    const stored = draft.lines.get(playerId)?.find(isSame);
    const line = mergedLine(rules, key, entry, stored, rounded);
    replaceRow(draft.lines, playerId, stored, line);
    origins.set(line, { sheet, entry });

    const rival =
      stored?.pointsStated && stored.fantasyPoints !== line.fantasyPoints && origins.get(stored);
    if (rival) {
      const cause = `${name}'s ${line.fantasyPoints} replaces ${stored.fantasyPoints} from ${rival.sheet.summary.file}.`;
      warn(report, placeOf(sheet, entry, 'fantasyPoints'), cause);
    }
    for (const [made, attempted] of SHOTS) {
      if ((line[made] ?? 0) <= (line[attempted] ?? Infinity)) continue;
      const cause = `${line[made]} shots can't be made from ${line[attempted]} attempts.`;
      fail(report, placeOf(sheet, entry, made, attempted), cause);
    }
  }

  function reject(entry: Entry, miss: Miss): void {
    if (showsPlay(rules, entry)) fail(report, miss.place, miss.cause);
    else skip(draft, miss);
  }

  for (const row of scoreEntries(draft, sheet)) {
    const { entry, round, game, found } = row;
    noteRound(sheet, round);
    const early = tooEarly(draft, round, game);
    if (early && !refusals.has(early))
      fail(report, placeOf(sheet, entry, 'round', 'gameId'), early);
    if (early) refusals.add(early);
    else if (game?.status !== 'moved') draft.attempted.add(round);
    if ('cause' in found) {
      reject(entry, found);
      continue;
    }

    const { member } = found;
    if ((entry.price ?? entry.newPrice ?? entry.oldPrice ?? entry.priceChange) !== undefined)
      moves.push({ entry, member, round });
    // A coach's points come from the result, so only his price is taken.
    if (!isPlayer(member)) continue;
    const place = (): Place => placeOf(sheet, entry, 'teamId', 'playerId', 'name');
    const key = lineKeyOf(draft, schedule, row, found, place);
    if ('cause' in key) {
      reject(entry, key);
      continue;
    }
    // In a table of the whole round, the figure for a moved game is his average, not a game of his.
    const moved = game || isOnTime(draft, key) ? undefined : schedule.gameOf(round, key.teamId);
    if (moved && (!entry.minutes || tooEarly(draft, round, moved)))
      skip(draft, {
        place: place(),
        cause: `${gameName(moved)} is moved, so ${member.name} counts his average.`,
      });
    else storeLine(entry, key, member.name);
  }
  mergePriceMoves(draft, sheet, moves);
}
