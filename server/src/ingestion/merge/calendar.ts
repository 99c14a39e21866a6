import { median } from 'es-toolkit';
import { rowsById } from '../../season/clubs';
import type { GameRow, RoundRow } from '../../season/data';
import { dayOf, instantOf, type Clock } from '../read/dates';
import { noteRound, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, warn } from '../report';
import type { Draft } from './draft';
import { missing } from './matching';
import { repeatGuard } from './repeats';

const MINUTE = 60_000;
const DAY_SECONDS = 86_400;
const MOVED_BEYOND = 4 * DAY_SECONDS * 1000;

/** Whether `game` tips off within four days of `time`. */
export const isTipOffNear = (game: GameRow, time: number): boolean =>
  Math.abs(game.tipOff.getTime() - time) <= MOVED_BEYOND;

export function warnOfLocalTimes(
  draft: Draft,
  sheet: Sheet,
  clockOf: (entry: Entry) => Clock | undefined,
): void {
  const local = sheet.entries.find(
    (entry) => clockOf(entry) && clockOf(entry)?.offset === undefined,
  );
  if (local)
    warn(
      draft.report,
      placeOf(sheet, local, 'deadline', 'tipOff', 'time', 'date'),
      `Times without a zone, as here, were read as ${draft.rules.timeZone} time.`,
    );
}

function setRound(
  draft: Draft,
  round: Pick<RoundRow, 'number' | 'deadline' | 'deadlineStated' | 'gameDays'>,
): void {
  const { timeZone } = draft.rules;
  const gameDays = [...new Set(round.gameDays)].sort();
  const day = gameDays.reduce((a, b) => (a > b ? a : b), dayOf(round.deadline, timeZone));
  const stored = draft.rounds.get(round.number);
  draft.rounds.set(round.number, {
    ...round,
    scoresAttempted: Boolean(stored?.scoresAttempted) && round.deadline.getTime() <= draft.now,
    processed: stored?.processed ?? false,
    gameDays,
    endsAt: instantOf({ day, clock: { seconds: DAY_SECONDS } }, timeZone),
  });
}

export function mergeDeadlines(draft: Draft, sheet: Sheet): void {
  const { timeZone } = draft.rules;
  const isRepeat = repeatGuard(draft, sheet);
  warnOfLocalTimes(draft, sheet, (entry) => entry.deadline?.clock);
  for (const entry of sheet.entries) {
    const number = entry.round?.number ?? sheet.round ?? missing(draft, sheet, entry, 'round');
    const written = entry.deadline ?? missing(draft, sheet, entry, 'deadline');
    if (!number || !written || isRepeat(entry, `round ${number}`, 'round')) continue;
    if (!written.clock)
      fail(draft.report, placeOf(sheet, entry, 'deadline'), `${written.day} needs a time of day.`);
    const deadline = instantOf(written, timeZone);
    const day = dayOf(deadline, timeZone);
    const stored = draft.rounds.get(number)?.gameDays;
    const gameDays =
      entry.gameDays?.map((one) => one.day) ?? (stored?.[0] === day ? stored : [day]);
    setRound(draft, { number, deadline, deadlineStated: true, gameDays });
    noteRound(sheet, number);
  }
}

/** Those within four days of the round's median tip-off. Two far-apart halves keep the earlier. */
function onTimeGames(games: GameRow[]): GameRow[] {
  const tipOffs = games.map((game) => game.tipOff.getTime());
  const near = (time: number): GameRow[] => games.filter((game) => isTipOffNear(game, time));
  const central = near(median(tipOffs));
  return central.length > 0 ? central : near(tipOffs.reduce((a, b) => Math.min(a, b), Infinity));
}

/** Works out moved games, game days and deadlines from the fixtures. */
export function settleCalendar(draft: Draft): void {
  const fixtures = rowsById(draft.games.values(), (game) => game.round);
  // A round that only a mistyped fixture made goes when that is corrected.
  for (const { number, deadlineStated } of draft.rounds.values()) {
    if (!deadlineStated && !fixtures.has(number)) draft.rounds.delete(number);
  }
  for (const [number, all] of fixtures) {
    all.sort((a, b) => a.tipOff.getTime() - b.tipOff.getTime());
    const games = all.filter((game) => game.status !== 'cancelled');
    const onTime = new Set(onTimeGames(games));
    const gameDays: string[] = [];
    const playing = new Map<string, string>();
    for (const game of games) {
      const gameDay = onTime.has(game) ? dayOf(game.tipOff, draft.rules.timeZone) : null;
      draft.games.set(game.id, { ...game, gameDay, status: gameDay ? 'scheduled' : 'moved' });
      if (gameDay) gameDays.push(gameDay);
      for (const club of new Set([game.homeTeamId, game.awayTeamId])) {
        if (playing.has(club))
          fail(
            draft.report,
            {},
            `${club} has two games in round ${number}, ${playing.get(club)} and ${game.id}. Cancel one, or give it another round.`,
          );
        playing.set(club, game.id);
      }
    }
    const stored = draft.rounds.get(number);
    const [first = all[0]] = onTime;
    const isFixed = stored && (stored.deadlineStated || stored.deadline.getTime() <= draft.now);
    const deadline = isFixed ? stored.deadline : new Date(Number(first?.tipOff) - MINUTE);
    setRound(draft, {
      number,
      deadline,
      deadlineStated: stored?.deadlineStated ?? false,
      gameDays,
    });
  }
}

export interface Schedule {
  /** A club's game in a round, unless it is cancelled. */
  gameOf(round: number, teamId: string | undefined): GameRow | undefined;
  /** Without fixtures a round's opponents are unknown, not absent. */
  hasFixtures(round: number): boolean;
}

export function scheduleOf(games: Iterable<GameRow>): Schedule {
  const rounds = new Map<number, Map<string | undefined, GameRow>>();
  for (const game of games) {
    const clubs = rounds.get(game.round) ?? new Map<string | undefined, GameRow>();
    if (game.status !== 'cancelled') clubs.set(game.homeTeamId, game).set(game.awayTeamId, game);
    rounds.set(game.round, clubs);
  }
  return {
    gameOf: (round, teamId) => rounds.get(round)?.get(teamId),
    hasFixtures: (round) => rounds.has(round),
  };
}
