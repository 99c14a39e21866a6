import type { AbsenceGain, Projection } from '@fba/core/api/forecasts';
import { surnameOf } from '@fba/core/names';
import { roundTo } from '@fba/core/rounding';
import { orderBy } from 'es-toolkit';
import {
  AVERAGE_CLUB,
  getMarginInput,
  getMatchups,
  type ClubState,
  type PlayerState,
} from './club-states';
import { getQuantile, getStdDev, listWeightedScores, RANGE } from './distribution';
import type { Matchup } from './equations';
import type { Model } from './model';
import { createBaseProjection, estimatePrice, getVenueLabel, toReasons } from './projection';
import { rateDifficulty, rateRisk } from './ratings';
import { Rotation } from './rotation';
import { findFixture, type Fixture, type RoundContext } from './round-context';

/** An absentee is named while under this `missedCount`, given at least these `usualMinutes`. */
const NOTABLE_ABSENCE = { missedCount: 5, usualMinutes: 10 };
/** The least that a team-mate must gain, and his least chance of playing, to be listed for it. */
const NOTABLE_GAIN = { extraMinutes: 1, playProbability: 0.5 };

/** Rounding must not present anyone as certain to play. */
const MAX_PLAY_PROBABILITY = 0.99;

const NEUTRAL_MATCHUP = getMatchups(AVERAGE_CLUB, AVERAGE_CLUB, 0).guard;

interface MinutesForecast {
  minutes: number;
  /** His minutes had none of `absentees` been on the injury list. */
  fullSquadMinutes: number;
  /** Those of his own position first, then by minutes. */
  absentees: PlayerState[];
}

/** His points if he plays. Each figure counts one more cause than the one before. */
interface PointsForecast {
  usual: number;
  withAbsences: number;
  withVenue: number;
  withDefense: number;
  total: number;
}

interface PlayerForecast extends MinutesForecast {
  player: PlayerState;
  points: PointsForecast;
}

/** Excludes a signing who has not played yet: his team-mates' usual minutes are those without him. */
function listNotableAbsentees(players: PlayerState[]): PlayerState[] {
  const hasClubPlayed = players.some(({ form }) => form.gameCount > 0);
  return players.filter(
    ({ injuryStatus, form }) =>
      (injuryStatus === 'out' || injuryStatus === 'doubtful') &&
      (form.gameCount > 0 || !hasClubPlayed) &&
      form.missedCount < NOTABLE_ABSENCE.missedCount &&
      form.usualMinutes >= NOTABLE_ABSENCE.usualMinutes,
  );
}

/** The club's rotation as expected, and as it would be with `absentees` fit. */
interface Rotations {
  absentees: PlayerState[];
  expected: Rotation<PlayerState>;
  fullSquad: Rotation<PlayerState>;
}

function createRotations(model: Model, { form, players }: ClubState): Rotations {
  const absentees = listNotableAbsentees(players);
  return {
    absentees,
    expected: new Rotation(form, players, (player) => player.playProbability),
    fullSquad: new Rotation(form, players, (player) =>
      absentees.includes(player)
        ? model.availability.predictProbability({ ...player, injuryStatus: 'fit' })
        : player.playProbability,
    ),
  };
}

function forecastMinutes(
  model: Model,
  club: ClubState,
  rotations: Rotations,
  player: PlayerState,
  expectedMargin: number,
): MinutesForecast {
  const { form, position } = player;
  const { lastMarginResidual } = club;
  const absentees = orderBy(
    rotations.absentees.filter((teamMate) => teamMate !== player),
    [(absentee) => absentee.position === position, (absentee) => absentee.form.usualMinutes],
    ['desc', 'desc'],
  );
  const predictMinutes = (rotation: Rotation<PlayerState>): number => {
    const freeMinutes = rotation.getFreeMinutes(player);
    return model.predictMinutes({ form, expectedMargin, lastMarginResidual, freeMinutes });
  };
  return {
    absentees,
    minutes: predictMinutes(rotations.expected),
    fullSquadMinutes: predictMinutes(rotations.fullSquad),
  };
}

function forecastPoints(
  model: Model,
  { leagueRateGap }: ClubState,
  { form, priceGap }: PlayerState,
  forecast: MinutesForecast,
  fullMatchup: Matchup,
): PointsForecast {
  const predictPoints = (minutes: number, matchup: Matchup): number =>
    model.predictPoints({ form, priceGap, leagueRateGap, minutes, matchup });
  const { venue, allowedRate, opponentPace } = fullMatchup;
  return {
    usual: predictPoints(forecast.fullSquadMinutes, NEUTRAL_MATCHUP),
    withAbsences: predictPoints(forecast.minutes, NEUTRAL_MATCHUP),
    withVenue: predictPoints(forecast.minutes, { ...NEUTRAL_MATCHUP, venue }),
    withDefense: predictPoints(forecast.minutes, {
      ...NEUTRAL_MATCHUP,
      venue,
      allowedRate,
      opponentPace,
    }),
    total: predictPoints(forecast.minutes, fullMatchup),
  };
}

function getAbsenceLabel(absentees: PlayerState[]): string {
  const names = absentees.map(({ entry }) => surnameOf(entry.member.name));
  const subject =
    names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(' and ');
  const statuses = ['out', 'doubtful'].filter((status) =>
    absentees.some(({ injuryStatus }) => injuryStatus === status),
  );
  return `More minutes with ${subject} ${statuses.join(' or ')}`;
}

function getAvailabilityLabel({ injuryStatus }: PlayerState, playProbability: number): string {
  if (injuryStatus === 'out') return 'Ruled out';
  const chance = `${Math.round(100 * (1 - playProbability))}% chance that he doesn’t play`;
  return injuryStatus === 'doubtful' ? `Doubtful: ${chance}` : chance;
}

function listReasons(
  { player, points, absentees, fullSquadMinutes }: PlayerForecast,
  fixture: Fixture,
  playProbability: number,
): Projection['reasons'] {
  const opponentName = fixture.opponent?.name ?? 'The opponent';
  const side = points.total > points.withDefense ? 'stronger' : 'weaker';
  return toReasons([
    { label: `${Math.round(fullSquadMinutes)} minutes at his usual rate`, total: points.usual },
    { label: getAbsenceLabel(absentees), total: points.withAbsences },
    { label: getVenueLabel(fixture), total: points.withVenue },
    { label: `${opponentName} against ${player.position}s`, total: points.withDefense },
    { label: `On the ${side} side`, total: points.total },
    { label: getAvailabilityLabel(player, playProbability), total: playProbability * points.total },
  ]);
}

function toProjection(
  context: RoundContext,
  fixture: Fixture,
  forecast: PlayerForecast,
): Projection {
  const { player, minutes, points } = forecast;
  const playProbability = Math.min(roundTo(player.playProbability, 2), MAX_PLAY_PROBABILITY);
  const stdDevIfPlays = context.model.predictStdDev({
    form: player.form,
    minutes,
    points: points.total,
  });
  const distribution = { playProbability, mean: points.total, stdDev: stdDevIfPlays };
  const expectedPoints = roundTo(playProbability * points.total, 1);
  const stdDev = roundTo(getStdDev(distribution), 1);
  return {
    ...createBaseProjection(context, player.entry, 'player', fixture),
    expectedPoints,
    stdDev,
    matchupDifficulty: rateDifficulty((points.total - points.withAbsences) / minutes, 'rate'),
    riskRating: rateRisk(expectedPoints, stdDev),
    playProbability,
    minutes: roundTo(minutes, 1),
    pointsIfPlays: roundTo(points.total, 1),
    stdDevIfPlays: roundTo(stdDevIfPlays, 1),
    low: roundTo(getQuantile(distribution, RANGE.low), 1),
    high: roundTo(getQuantile(distribution, RANGE.high), 1),
    priceEstimate: estimatePrice(
      context.season.rules,
      'player',
      player.entry.priceTenths,
      listWeightedScores(distribution),
    ),
    reasons: listReasons(forecast, fixture, playProbability),
  };
}

const hasNotableGain = ({ player, minutes, fullSquadMinutes }: PlayerForecast): boolean =>
  minutes - fullSquadMinutes >= NOTABLE_GAIN.extraMinutes &&
  player.playProbability >= NOTABLE_GAIN.playProbability;

const toAbsenceGain = ({
  player,
  absentees,
  minutes,
  fullSquadMinutes,
  points,
}: PlayerForecast): AbsenceGain => ({
  playerId: player.id,
  absentIds: absentees.map(({ id }) => id),
  extraMinutes: roundTo(minutes - fullSquadMinutes, 1),
  extraPoints: roundTo(roundTo(points.withAbsences, 1) - roundTo(points.usual, 1), 1),
});

/** The projections of a club's players, and what they gain from team-mates on the injury list. */
export function forecastClubPlayers(
  context: RoundContext,
  club: ClubState,
): { projections: Projection[]; absences: AbsenceGain[] } {
  const { model, round } = context;
  const fixture = findFixture(context, club.teamId, round.number);
  const players = club.players.filter(({ entry }) => entry.member.position !== null);
  if (fixture.status !== 'scheduled') {
    const projections = players.map(({ entry }) =>
      createBaseProjection(context, entry, 'player', fixture),
    );
    return { projections, absences: [] };
  }

  const opponent = fixture.opponent ?? AVERAGE_CLUB;
  const expectedMargin = model.margin.predictMean(getMarginInput(club, opponent, fixture.venue));
  const matchups = getMatchups(club, opponent, fixture.venue);
  const rotations = createRotations(model, club);
  const forecasts = players.map((player): PlayerForecast => {
    const minutes = forecastMinutes(model, club, rotations, player, expectedMargin);
    return {
      ...minutes,
      player,
      points: forecastPoints(model, club, player, minutes, matchups[player.position]),
    };
  });
  return {
    projections: forecasts.map((forecast) => toProjection(context, fixture, forecast)),
    absences: forecasts.filter(hasNotableGain).map(toAbsenceGain),
  };
}
