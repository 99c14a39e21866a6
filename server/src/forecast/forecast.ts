import { millisecondsInDay } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';
import type { RoundForecast, RoundRow, SeasonData } from '../season/data';
import { createClubStates, type ClubState } from './club-states';
import { analyzeCoach } from './coach-analytics';
import { projectCoach } from './coaches';
import { rateDefenses } from './defense';
import { Model } from './model';
import { getClubOutlook } from './outlook';
import { listPlayedGames } from './played-games';
import { forecastClubPlayers } from './players';
import { createBaseProjection } from './projection';
import { rateValues } from './ratings';
import { createRosters, type Rosters } from './rosters';
import { NO_FIXTURE, type RoundContext } from './round-context';
import { createSeasonLog } from './season-log';
import { trainOnGame } from './training';

/** Older seasons would add to every import's time, and almost nothing to its forecasts. */
const MAX_EARLIER_SEASONS = 2;

function forecastRound(context: RoundContext, rosters: Rosters): RoundForecast {
  const clubs = [...context.clubs.values()];
  const players = rosters.listPlayers(context.round.number);
  const coaches = rosters.listCoaches(context.round.number);
  const clubForecasts = clubs.map((club) => forecastClubPlayers(context, club));
  const departed = players
    .filter(({ isActive, member }) => !isActive && member.position !== null)
    .map((entry) => createBaseProjection(context, entry, 'player', NO_FIXTURE));
  const playerProjections = [...clubForecasts.flatMap((club) => club.projections), ...departed];
  const coachProjections = coaches.map((entry) => projectCoach(context, entry));
  const projectionsByPlayer = new Map(playerProjections.map((row) => [row.entityId, row]));
  return {
    projections: [
      ...rateValues(playerProjections, players),
      ...rateValues(coachProjections, coaches),
    ],
    defense: rateDefenses(context),
    outlooks: clubs.map((club) => getClubOutlook(context, club.teamId)),
    absences: orderBy(
      clubForecasts.flatMap((club) => club.absences),
      ['extraPoints'],
      ['desc'],
    ),
    coaches: coaches.map((entry) => analyzeCoach(context, entry, projectionsByPlayer)),
  };
}

/**
 * Trains `model` on a season's games in tip-off order, whichever round they belong to. It calls
 * `onDeadline` for each round before any game that tipped off at or after that round's deadline,
 * and stops as soon as `isDone` returns true.
 */
function trainOnSeason(
  model: Model,
  season: SeasonData,
  rosters: Rosters,
  onDeadline?: (round: RoundRow, clubs: Map<string, ClubState>) => void,
  isDone?: () => boolean,
): void {
  const games = listPlayedGames(season);
  const rounds = orderBy(season.rounds, ['deadline'], ['asc']);
  model.startSeason(season.teams.map((team) => team.id));
  let windowStart = -Infinity;
  for (const [roundIndex, round] of rounds.entries()) {
    model.updateCoefficients();
    const previousDeadline = rounds[roundIndex - 1]?.deadline.getTime() ?? -Infinity;
    const restDays = (round.deadline.getTime() - previousDeadline) / millisecondsInDay;
    const clubs = createClubStates(model, season, rosters.listPlayers(round.number), restDays);
    onDeadline?.(round, clubs);
    if (isDone?.()) return;

    const windowEnd = rounds[roundIndex + 1]?.deadline.getTime() ?? Infinity;
    const inWindow = games.filter(({ tipOff }) => windowStart <= tipOff && tipOff < windowEnd);
    for (const game of inWindow) trainOnGame(model, season, clubs, game);
    windowStart = windowEnd;
  }
}

/** Forecasts `roundNumbers` of the last of `seasons`, each from what was known at its deadline. */
export function forecastRounds(
  seasons: SeasonData[],
  roundNumbers: number[],
): Map<number, RoundForecast> {
  const forecasts = new Map<number, RoundForecast>();
  const season = seasons.at(-1);
  if (!season) return forecasts;

  const model = new Model();
  for (const earlier of seasons.slice(0, -1).slice(-MAX_EARLIER_SEASONS))
    trainOnSeason(model, earlier, createRosters(earlier));
  const rosters = createRosters(season);
  const log = createSeasonLog(season);
  const addForecast = (round: RoundRow, clubs: Map<string, ClubState>): void => {
    if (!roundNumbers.includes(round.number)) return;
    forecasts.set(round.number, forecastRound({ model, season, round, clubs, log }, rosters));
  };
  trainOnSeason(model, season, rosters, addForecast, () => forecasts.size === roundNumbers.length);
  return forecasts;
}
