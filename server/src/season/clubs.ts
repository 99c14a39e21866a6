import type { MemberHistory } from '@fba/core/api/league';
import { coachPoints } from '@fba/core/rules/scoring';
import type { CoachRow, GameRow, SeasonData } from './data';

/** A player's or coach's clubs of one season, in order. Never empty. */
export type Career = MemberHistory['clubs'];

export interface Sighting {
  round: number;
  teamId: string;
}

/** A Map, since an id may be any text, "constructor" too. */
export function rowsById<Id, Row>(rows: Iterable<Row>, idOf: (row: Row) => Id): Map<Id, Row[]> {
  const groups = new Map<Id, Row[]>();
  for (const row of rows) {
    const group = groups.get(idOf(row));
    if (group) group.push(row);
    else groups.set(idOf(row), [row]);
  }
  return groups;
}

/** Later sightings of a round win. From the round after his last sighting the roster's club holds. */
export function careerOf({ teamId, clubSince }: CoachRow, sightings: Sighting[]): Career {
  const byRound = new Map(clubSince ? [[clubSince, teamId]] : []);
  for (const sighting of sightings) byRound.set(sighting.round, sighting.teamId);
  byRound.set(Math.max(0, ...byRound.keys()) + 1, teamId);
  const career: Career = [];
  for (const [fromRound, club] of [...byRound].sort(([a], [b]) => a - b)) {
    if (club !== career.at(-1)?.teamId) career.push({ fromRound, teamId: club });
  }
  return career;
}

/** Everyone's clubs, from his prices and stat lines. */
export function careersOf(season: SeasonData): Map<string, Career> {
  // A moved game is played at another time, so it says nothing of his club in its round.
  const moved = new Set(season.games.filter((game) => game.status === 'moved').map(({ id }) => id));
  const onTime = season.statLines.filter(({ gameId }) => !moved.has(gameId ?? ''));
  const sightings = rowsById([...season.prices, ...onTime], (row) =>
    'playerId' in row ? row.playerId : row.entityId,
  );
  return new Map(
    [...season.players, ...season.coaches].map((member) => [
      member.id,
      careerOf(member, sightings.get(member.id) ?? []),
    ]),
  );
}

/** Before he was first seen, he counts as being at his first club. */
export const clubAt = (career: Career | undefined, round: number): string | undefined =>
  (career?.findLast((club) => club.fromRound <= round) ?? career?.[0])?.teamId;

/** Each club's coach in a round: of those who haven't left yet, the next to leave. */
export function coachesInCharge(
  { coaches }: SeasonData,
  careers: Map<string, Career>,
  round: number,
): Map<string, string> {
  const lastRound = (coach: CoachRow): number => coach.leftAfterRound ?? Number.MAX_SAFE_INTEGER;
  return new Map(
    coaches
      .filter((coach) => round <= lastRound(coach))
      .sort((a, b) => lastRound(b) - lastRound(a))
      .map(({ id, teamId }) => [clubAt(careers.get(id), round) ?? teamId, id]),
  );
}

export interface CoachedGame {
  coachId: string;
  teamId: string;
  game: GameRow;
  points: number;
}

/** What each result gave the two coaches in charge. */
export function coachedGames(season: SeasonData, careers: Map<string, Career>): CoachedGame[] {
  return [...rowsById(season.games, (game) => game.round)].flatMap(([round, games]) => {
    const inCharge = coachesInCharge(season, careers, round);
    return games.flatMap((game) => {
      if (game.homeScore === null || game.awayScore === null || game.status === 'cancelled')
        return [];
      const margin = game.homeScore - game.awayScore;
      const during = season.rounds.findLast(({ deadline }) => deadline <= game.tipOff)?.number ?? 1;
      const coaches = game.status === 'moved' ? coachesInCharge(season, careers, during) : inCharge;
      return [game.homeTeamId, game.awayTeamId].flatMap((teamId, side) => {
        const coachId = coaches.get(teamId);
        const points = coachPoints(season.rules, side === 0 ? margin : -margin, game.overtimes > 0);
        return coachId === undefined ? [] : [{ coachId, teamId, game, points }];
      });
    });
  });
}
