import type { CoachAnalytics, Projection } from '@fba/core/api/forecasts';
import { roundTo } from '@fba/core/rounding';
import { mean, meanBy, orderBy, partition } from 'es-toolkit';
import type { CoachedGame } from '../season/clubs';
import type { StatLine } from '../season/data';
import type { PlayerState } from './club-states';
import { findCoachFixture, listBands, predictMargin } from './coaches';
import type { RosterEntry } from './rosters';
import type { RoundContext } from './round-context';

const RECENT_GAME_COUNT = 5;
const ROTATION_MINUTES = 10;
const LISTED_PLAYER_COUNT = 10;

function isWin({ teamId, game: { homeTeamId, homeScore, awayScore } }: CoachedGame): boolean {
  const isHomeWin = (homeScore ?? 0) > (awayScore ?? 0);
  return teamId === homeTeamId ? isHomeWin : !isHomeWin;
}

const summarizeGames = (games: CoachedGame[]): CoachAnalytics['home'] => ({
  games: games.length,
  wins: games.filter(isWin).length,
  average:
    games.length > 0
      ? roundTo(
          meanBy(games, ({ points }) => points),
          1,
        )
      : null,
});

/** Null where none of `boxScores` gives minutes. */
function getRotationDepth(boxScores: StatLine[][]): number | null {
  const depths = boxScores
    .filter((lines) => lines.some((line) => line.minutes))
    .slice(-RECENT_GAME_COUNT)
    .map((lines) => lines.filter((line) => (line.minutes ?? 0) >= ROTATION_MINUTES).length);
  return depths.length > 0 ? roundTo(mean(depths), 1) : null;
}

/**
 * The minutes, if they play, of those likelier to play than not; with no game, their usual
 * ones.
 */
function listMinutes(
  players: PlayerState[],
  projections: Map<string, Projection>,
): CoachAnalytics['minutes'] {
  const rows = players
    .filter(({ id, playProbability }) => playProbability >= 0.5 && projections.has(id))
    .map(({ id, form }) => ({
      playerId: id,
      minutes: projections.get(id)?.minutes ?? roundTo(form.usualMinutes, 1),
    }));
  return orderBy(rows, ['minutes'], ['desc']).slice(0, LISTED_PLAYER_COUNT);
}

/** `projections` holds the round's players by id. */
export function analyzeCoach(
  context: RoundContext,
  entry: RosterEntry,
  projections: Map<string, Projection>,
): CoachAnalytics {
  const { season, round, clubs, log } = context;
  const { member, teamId } = entry;
  const { status, opponent, venue } = findCoachFixture(context, entry);
  const expectedMargin =
    status === 'scheduled' ? predictMargin(context, teamId, opponent, venue) : null;
  const bands = expectedMargin === null ? [] : listBands(season.rules, expectedMargin);
  const [homeGames, awayGames] = partition(
    log.listCoachedGames(member.id, round.deadline),
    (coached) => coached.teamId === coached.game.homeTeamId,
  );
  const clubGames = log.listClubGames(teamId, round.deadline);
  return {
    coachId: member.id,
    expectedMargin: expectedMargin === null ? null : roundTo(expectedMargin, 1),
    bands: bands.map((band) => ({ ...band, chance: roundTo(band.chance, 4) })),
    home: summarizeGames(homeGames),
    away: summarizeGames(awayGames),
    form: clubGames.flatMap(({ margin }) => margin ?? []).slice(-RECENT_GAME_COUNT),
    rotationDepth: getRotationDepth(clubGames.map(({ lines }) => lines)),
    minutes: listMinutes(clubs.get(teamId)?.players ?? [], projections),
  };
}
