import { groupBy, mean, sortBy } from 'es-toolkit';
import type { RoundRow, SeasonData, StatLine } from '../season/data';

export const averageOf = (scores: number[]): number => (scores.length > 0 ? mean(scores) : 0);

/** Each player's scores in this season's games that tipped off before a deadline, oldest first. */
export function scoresBefore(season: SeasonData, { deadline }: RoundRow): Map<string, number[]> {
  const tipOffs = new Map(season.games.map((game) => [game.id, game.tipOff]));
  const deadlines = new Map(season.rounds.map((round) => [round.number, round.deadline]));
  const playedAt = (line: StatLine): number =>
    Number(tipOffs.get(line.gameId ?? '') ?? deadlines.get(line.round));
  const known = season.statLines.filter((line) => line.played && playedAt(line) < Number(deadline));
  const byPlayer = groupBy(sortBy(known, [playedAt]), (line) => line.playerId);
  return new Map(
    Object.entries(byPlayer).map(([id, lines]) => [id, lines.map((line) => line.fantasyPoints)]),
  );
}
