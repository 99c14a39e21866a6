import { formatCount } from '@fba/core/format-count';
import { playerPoints, type BoxScore } from '@fba/core/rules/scoring';
import { rowsById } from '../../season/clubs';
import type { GameRow, StatLine } from '../../season/data';
import { SCORED_STATISTICS } from '../read/kinds';
import { placeOf } from '../read/sheet';
import { fail, warn } from '../report';
import type { Origins } from './box-scores';
import { scheduleOf } from './calendar';
import type { Draft } from './draft';
import { gameName, type GameUpdate } from './fixtures';

const isComplete = (line: StatLine): line is StatLine & BoxScore =>
  SCORED_STATISTICS.every((name) => line[name] !== null);

const sideKey = ({ round, teamId }: Pick<StatLine, 'round' | 'teamId'>): string =>
  `${round} ${teamId}`;

/** The lines of those who played, by round and club. */
export function sidesOf(draft: Draft): (round: number, teamId: string) => StatLine[] {
  const played = [...draft.lines.values()].flat().filter((line) => line.played);
  const sides = rowsById(played, sideKey);
  return (round, teamId) => sides.get(sideKey({ round, teamId })) ?? [];
}

const pointsOf = (lines: StatLine[]): number | undefined =>
  lines.length > 0 && lines.every((line) => line.points !== null)
    ? lines.reduce((sum, line) => sum + (line.points ?? 0), 0)
    : undefined;

/** Warns where this batch's lines or results contradict each other, stored ones, or the statistics. */
export function checkPoints(draft: Draft, origins: Origins, gameUpdates: GameUpdate[]): void {
  const side = sidesOf(draft);
  const resultLocations = new Map(
    gameUpdates
      .filter(({ hasNewResult }) => hasNewResult)
      .map(({ gameId, sheet, entry }) => [gameId, placeOf(sheet, entry)]),
  );
  for (const game of draft.games.values()) {
    const { homeScore, awayScore } = game;
    if (homeScore === null || awayScore === null) continue;
    for (const [teamId, score] of [
      [game.homeTeamId, homeScore],
      [game.awayTeamId, awayScore],
    ] as const) {
      const lines = side(game.round, teamId);
      const sheet = lines
        .map((line) => origins.get(line)?.sheet)
        .find((one) => one?.headers.points);
      const total = pointsOf(lines) ?? score;
      const location = sheet ? placeOf(sheet, undefined, 'points') : resultLocations.get(game.id);
      if (location && total !== score)
        warn(
          draft.report,
          location,
          `In round ${game.round}'s ${gameName(game)}, the points of ${teamId}'s players add up to ${total}, not ${score}.`,
        );

      for (const line of lines) {
        const origin = origins.get(line);
        if (!origin || !line.pointsStated || !isComplete(line)) continue;
        const points = playerPoints(draft.rules, line, score === Math.max(homeScore, awayScore));
        if (Math.abs(points - line.fantasyPoints) > 0.05)
          warn(
            draft.report,
            placeOf(origin.sheet, origin.entry),
            `${draft.members.get(line.playerId)?.name} keeps his imported ${line.fantasyPoints} fantasy points, though his statistics give ${points}.`,
          );
      }
    }
  }
}

/**
 * Ties every line to its club's game, and works out the points that no file gave. It covers stored
 * lines too, since a late fixture or result changes them.
 */
export function settlePoints(draft: Draft, origins: Origins): void {
  const schedule = scheduleOf(draft.games.values());
  const side = sidesOf(draft);
  const winnerOf = ({
    round,
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
  }: GameRow): string | undefined => {
    const home = homeScore ?? pointsOf(side(round, homeTeamId));
    const away = awayScore ?? pointsOf(side(round, awayTeamId));
    if (home === undefined || away === undefined || home === away) return undefined;
    return home > away ? homeTeamId : awayTeamId;
  };
  let undecided = 0;

  function settled(line: StatLine): StatLine {
    const game = schedule.gameOf(line.round, line.teamId);
    const gameId = game?.id ?? null;
    if (!line.played || line.pointsStated)
      return gameId === line.gameId ? line : { ...line, gameId };
    const origin = origins.get(line);
    if (isComplete(line)) {
      const winner = game && winnerOf(game);
      if (origin && !winner) undecided += 1;
      return {
        ...line,
        gameId,
        fantasyPoints: playerPoints(draft.rules, line, winner === line.teamId),
      };
    }
    const unknown = SCORED_STATISTICS.filter((name) => line[name] === null);
    if (origin && !origin.entry.faulty)
      fail(
        draft.report,
        placeOf(origin.sheet, origin.entry, 'fantasyPoints'),
        `It gives no fantasy points, and they can't be worked out without ${unknown.join(', ')}.`,
      );
    return line;
  }

  for (const [id, lines] of draft.lines) draft.lines.set(id, lines.map(settled));
  if (undecided > 0)
    warn(
      draft.report,
      {},
      `The win bonus is left out of ${formatCount(undecided, 'stat line')} until the results are imported.`,
    );
}
