import type { History, LogRow, MemberHistory } from '@fba/core/api/league';
import { toCredits } from '@fba/core/rules/money';
import { range, sortBy } from 'es-toolkit';
import { careersOf, coachedGames, rowsById, type CoachedGame } from './clubs';
import type { SeasonData, StatLine } from './data';

const playerRow = (line: StatLine): LogRow => [
  line.round,
  line.gameId,
  line.teamId,
  line.minutes,
  line.points,
  line.rebounds,
  line.assists,
  line.steals,
  line.blocks,
  line.turnovers,
  line.fantasyPoints,
];

const coachRow = ({ game, teamId, points }: CoachedGame): LogRow => [
  game.round,
  game.id,
  teamId,
  null,
  null,
  null,
  null,
  null,
  null,
  null,
  points,
];

/**
 * The public record of every player and coach, up to the current round. A round's games join the
 * logs together, once it is processed; a moved game joins when it has been played.
 */
export function publishHistory(season: SeasonData, current: number): History {
  const prices = rowsById(season.prices, (row) => row.entityId);
  const scores = rowsById(season.scores, (row) => row.entityId);
  const lines = rowsById(season.statLines, (row) => row.playerId);
  const careers = careersOf(season);
  const coached = rowsById(coachedGames(season, careers), (row) => row.coachId);
  const games = new Map(season.games.map((game) => [game.id, game]));
  const calendar = new Map(season.rounds.map((round) => [round.number, round]));
  const isPublic = ([round, gameId]: LogRow): boolean =>
    calendar.get(round)?.processed || games.get(gameId ?? '')?.status === 'moved';
  const playedAt = ([round, gameId]: LogRow): number =>
    Number(games.get(gameId ?? '')?.tipOff ?? calendar.get(round)?.deadline);
  const rounds = range(1, current + 1);

  const members = [...season.players, ...season.coaches].map((member): MemberHistory => {
    const priced = prices.get(member.id) ?? [];
    const scored = scores.get(member.id) ?? [];
    const clubs = (careers.get(member.id) ?? []).filter((club) => club.fromRound < current);
    if (clubs.at(-1)?.teamId !== member.teamId)
      clubs.push({ fromRound: current, teamId: member.teamId });
    const log = [
      ...(lines.get(member.id) ?? []).filter((line) => line.played).map(playerRow),
      ...(coached.get(member.id) ?? []).map(coachRow),
    ];
    return {
      id: member.id,
      prices: rounds.map((round) => {
        const price = priced.findLast((row) => row.round <= round);
        return price ? toCredits(price.tenths) : null;
      }),
      clubs,
      points: rounds.map((round) => scored.find((row) => row.round === round)?.points ?? null),
      movedRounds: scored.filter((row) => row.moved).map((row) => row.round),
      log: sortBy(log.filter(isPublic), [playedAt]),
    };
  });
  return { seasonId: season.rules.id, members };
}
