import { mean, sortBy } from 'es-toolkit';
import { careersOf, coachedGames, rowsById, type CoachedGame } from '../season/clubs';
import type { GameRow, SeasonData, StatLine } from '../season/data';
import { listPlayedGames } from './played-games';

interface ClubGame {
  /** The club's score less its opponent's; null without a result. */
  margin: number | null;
  lines: StatLine[];
}

/** The rows of `id` whose games tipped off before `deadline`, oldest first. */
type Lookup<Value> = (id: string, deadline: Date) => Value[];

/** One season's games, as they stood at any deadline. */
export interface SeasonLog {
  /** By round and club, without cancelled games. A round without fixtures has no entry. */
  fixtures: Map<number, Map<string, GameRow>>;
  /** A player's or coach's fantasy points in the games that he took part in. */
  listScores: Lookup<number>;
  listCoachedGames: Lookup<CoachedGame>;
  listClubGames: Lookup<ClubGame>;
}

/** 0 for no scores. */
export const getAverage = (scores: number[]): number => (scores.length > 0 ? mean(scores) : 0);

function createLookup<Value>(rows: { id: string; tipOff: number; value: Value }[]): Lookup<Value> {
  const index = rowsById(sortBy(rows, ['tipOff']), (row) => row.id);
  return (id, deadline) =>
    (index.get(id) ?? []).filter((row) => row.tipOff < deadline.getTime()).map((row) => row.value);
}

function indexFixtures(games: GameRow[]): SeasonLog['fixtures'] {
  const fixtures: SeasonLog['fixtures'] = new Map();
  for (const game of games) {
    const byClub = fixtures.get(game.round) ?? new Map<string, GameRow>();
    if (game.status !== 'cancelled') byClub.set(game.homeTeamId, game).set(game.awayTeamId, game);
    fixtures.set(game.round, byClub);
  }
  return fixtures;
}

export function createSeasonLog(season: SeasonData): SeasonLog {
  const clubRows = listPlayedGames(season).flatMap(({ tipOff, sides, margin }) =>
    sides.map(({ teamId, venue, lines }) => ({
      id: teamId,
      tipOff,
      value: { margin: margin === null ? null : margin * venue, lines },
    })),
  );
  const coachCareers = careersOf({ ...season, players: [], statLines: [] });
  const coachRows = coachedGames(season, coachCareers).map((value) => ({
    id: value.coachId,
    tipOff: value.game.tipOff.getTime(),
    value,
  }));
  const playerScores = clubRows.flatMap(({ tipOff, value: { lines } }) =>
    lines
      .filter((line) => line.played)
      .map((line) => ({ id: line.playerId, tipOff, value: line.fantasyPoints })),
  );
  const coachScores = coachRows.map((row) => ({ ...row, value: row.value.points }));
  return {
    fixtures: indexFixtures(season.games),
    listScores: createLookup([...playerScores, ...coachScores]),
    listCoachedGames: createLookup(coachRows),
    listClubGames: createLookup(clubRows),
  };
}
