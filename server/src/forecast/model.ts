import { clamp } from 'es-toolkit';
import { AvailabilityModel } from './availability';
import { ClubForm } from './club-form';
import {
  createMarginRegression,
  createMinutesRegression,
  createPointsRegression,
  createVarianceRegression,
  type MinutesInput,
  type PointsInput,
  type VarianceInput,
} from './equations';
import { PlayerForm } from './player-form';
import { mapPositions } from './positions';
import { RunningAverage } from './running-average';

const PRIOR_POSITION_RATES = { guard: 0.445, forward: 0.44, center: 0.55 };
const PRIOR_LEAGUE_RATE = 0.465;
/** What the league's rates count for at the start of a season, in minutes. */
const PRIOR_POSITION_MINUTES = 4000;
const PRIOR_LEAGUE_MINUTES = 12_000;
const MIN_MINUTES = 2;
const MAX_MINUTES = 38;
const MIN_VARIANCE = 4;

const clampMinutes = (minutes: number): number => clamp(minutes, MIN_MINUTES, MAX_MINUTES);
const clampPoints = (points: number): number => Math.max(points, 0);

/** All that has been learned from the games so far. */
export class Model {
  readonly availability = new AvailabilityModel();
  readonly margin = createMarginRegression();
  readonly minutes = createMinutesRegression();
  readonly points = createPointsRegression();
  readonly variance = createVarianceRegression();
  /** The league's fantasy points a minute in this season. */
  readonly leagueRate = new RunningAverage(PRIOR_LEAGUE_RATE, PRIOR_LEAGUE_MINUTES);
  readonly positionRates = mapPositions(
    (position) => new RunningAverage(PRIOR_POSITION_RATES[position], PRIOR_POSITION_MINUTES),
  );
  private readonly playerForms = new Map<string, PlayerForm>();
  private readonly clubForms = new Map<string, ClubForm>();

  getPlayerForm(playerId: string): PlayerForm {
    let form = this.playerForms.get(playerId);
    if (!form) {
      form = new PlayerForm();
      this.playerForms.set(playerId, form);
    }
    return form;
  }

  getClubForm(teamId: string): ClubForm {
    let form = this.clubForms.get(teamId);
    if (!form) {
      form = new ClubForm();
      this.clubForms.set(teamId, form);
    }
    return form;
  }

  startSeason(teamIds: string[]): void {
    for (const teamId of teamIds) this.getClubForm(teamId).startSeason();
    this.leagueRate.weight = PRIOR_LEAGUE_MINUTES;
    for (const rate of Object.values(this.positionRates)) rate.weight = PRIOR_POSITION_MINUTES;
  }

  updateCoefficients(): void {
    const { availability, margin, minutes, points, variance } = this;
    for (const part of [availability, margin, minutes, points, variance]) part.updateCoefficients();
  }

  predictMinutes(input: MinutesInput): number {
    return clampMinutes(this.minutes.predictMean(input));
  }

  /** Trains on `minutes` and returns `predictMinutes(input)`, evaluating the terms once. */
  observeMinutes(input: MinutesInput, minutes: number): number {
    return clampMinutes(this.minutes.addObservation(input, minutes));
  }

  predictPoints(input: PointsInput): number {
    return clampPoints(this.points.predictMean(input));
  }

  /** Trains on `points` and returns `predictPoints(input)`, evaluating the terms once. */
  observePoints(input: PointsInput, points: number): number {
    return clampPoints(this.points.addObservation(input, points));
  }

  predictStdDev(input: VarianceInput): number {
    return Math.sqrt(Math.max(this.variance.predictMean(input), MIN_VARIANCE));
  }
}
