import { sortBy } from 'es-toolkit';
import { rowsById } from '../season/clubs';
import type { GameRow, SeasonData, StatLine } from '../season/data';
import type { Venue } from './equations';

interface GameSide {
  teamId: string;
  opponentId: string | null;
  venue: Venue;
  /** Empty where only the result has been imported. */
  lines: StatLine[];
}

export interface PlayedGame {
  tipOff: number;
  /** A game without a fixture has one side, whose opponent is unknown. */
  sides: GameSide[];
  /** The home score less the away score; null without a result. */
  margin: number | null;
  isOvertime: boolean;
}

function toPlayedGame(game: GameRow, lines: StatLine[]): PlayedGame {
  const { homeTeamId, awayTeamId, homeScore, awayScore } = game;
  const linesByClub = rowsById(lines, (line) => line.teamId);
  return {
    tipOff: game.tipOff.getTime(),
    sides: [
      {
        teamId: homeTeamId,
        opponentId: awayTeamId,
        venue: 1,
        lines: linesByClub.get(homeTeamId) ?? [],
      },
      {
        teamId: awayTeamId,
        opponentId: homeTeamId,
        venue: -1,
        lines: linesByClub.get(awayTeamId) ?? [],
      },
    ],
    margin: homeScore === null || awayScore === null ? null : homeScore - awayScore,
    isOvertime: game.overtimes > 0,
  };
}

/**
 * The games with a result or stat lines, by tip-off. Without a fixture, that is the round's
 * deadline.
 */
export function listPlayedGames(season: SeasonData): PlayedGame[] {
  const linesByGame = rowsById(season.statLines, (line) => line.gameId);
  const withFixture = season.games
    .filter((game) => game.status !== 'cancelled')
    .filter((game) => game.homeScore !== null || linesByGame.has(game.id))
    .map((game) => toPlayedGame(game, linesByGame.get(game.id) ?? []));

  const roundsWithFixtures = new Set(season.games.map((game) => game.round));
  const linesByRound = rowsById(linesByGame.get(null) ?? [], (line) => line.round);
  const withoutFixture = season.rounds
    .filter((round) => !roundsWithFixtures.has(round.number))
    .flatMap(({ number, deadline }) => {
      const linesByClub = rowsById(linesByRound.get(number) ?? [], (line) => line.teamId);
      return [...linesByClub].map(([teamId, lines]): PlayedGame => ({
        tipOff: deadline.getTime(),
        sides: [{ teamId, opponentId: null, venue: 0, lines }],
        margin: null,
        isOvertime: false,
      }));
    });
  return sortBy([...withFixture, ...withoutFixture], ['tipOff']);
}
