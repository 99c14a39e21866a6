import type { History, LogRow, MemberHistory } from '@fba/core/api/league';
import { toCredits } from '@fba/core/rules/money';
import { coachPoints } from '@fba/core/rules/scoring';
import { groupBy, range, sortBy } from 'es-toolkit';
import type { CoachRow, SeasonData, StatLine } from './data';

type Clubs = MemberHistory['clubs'];

/** Later sightings of a round win. From the round after his last sighting the roster's club holds. */
function clubsOf(
  member: CoachRow,
  sightings: { round: number; teamId: string }[],
  current: number,
): Clubs {
  const byRound = new Map(sightings.map(({ round, teamId }) => [round, teamId]));
  byRound.set(Math.min(current, Math.max(0, ...byRound.keys()) + 1), member.teamId);
  const clubs: Clubs = [];
  for (const [fromRound, teamId] of [...byRound].sort(([a], [b]) => a - b)) {
    if (fromRound <= current && teamId !== clubs.at(-1)?.teamId) clubs.push({ fromRound, teamId });
  }
  return clubs;
}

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

function coachLog({ rules, games }: SeasonData, coach: CoachRow, clubs: Clubs): LogRow[] {
  return games.flatMap(
    ({ id, round, homeTeamId, awayTeamId, homeScore, awayScore, overtimes }): LogRow[] => {
      const teamId = clubs.findLast((club) => club.fromRound <= round)?.teamId;
      if (homeScore === null || awayScore === null || round > (coach.leftAfterRound ?? Infinity))
        return [];
      if (teamId !== homeTeamId && teamId !== awayTeamId) return [];
      const margin = teamId === homeTeamId ? homeScore - awayScore : awayScore - homeScore;
      const points = coachPoints(rules, margin, overtimes > 0);
      return [[round, id, teamId, null, null, null, null, null, null, null, points]];
    },
  );
}

/** The public record of every player and coach, up to the current round. */
export function publishHistory(season: SeasonData, current: number): History {
  const byId = <Row>(rows: Row[], idOf: (row: Row) => string): Map<string, Row[]> =>
    new Map(Object.entries(groupBy(rows, idOf)));
  const prices = byId(season.prices, (row) => row.entityId);
  const scores = byId(season.scores, (row) => row.entityId);
  const lines = byId(season.statLines, (row) => row.playerId);
  const games = new Map(season.games.map((game) => [game.id, game]));
  const deadlines = new Map(season.rounds.map((round) => [round.number, round.deadline]));
  const playedAt = ([round, gameId]: LogRow): number =>
    Number(games.get(gameId ?? '')?.tipOff ?? deadlines.get(round));
  const rounds = range(1, current + 1);

  const members = [...season.players, ...season.coaches].map((member): MemberHistory => {
    const priced = prices.get(member.id) ?? [];
    const scored = scores.get(member.id) ?? [];
    const squads = lines.get(member.id) ?? [];
    // A moved game is played at another time, so it says nothing of his club in its round.
    const onTime = squads.filter(({ gameId }) => games.get(gameId ?? '')?.status !== 'moved');
    const clubs = clubsOf(member, [...priced, ...onTime], current);
    const log =
      'position' in member
        ? squads.filter((line) => line.played).map(playerRow)
        : coachLog(season, member, clubs);
    return {
      id: member.id,
      prices: rounds.map((round) => {
        const price = priced.findLast((row) => row.round <= round);
        return price ? toCredits(price.tenths) : null;
      }),
      clubs,
      points: rounds.map((round) => scored.find((row) => row.round === round)?.points ?? null),
      movedRounds: scored.filter((row) => row.moved).map((row) => row.round),
      log: sortBy(log, [playedAt]),
    };
  });
  return { seasonId: season.rules.id, members };
}
