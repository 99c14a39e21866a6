import type { PlayerForm } from './player-form';
import { createLinearFamily, Regression } from './regression';
import type { FreeMinutes } from './rotation';

/** 1 at home, -1 away, 0 where the fixture is unknown. */
export type Venue = 1 | 0 | -1;

/** The standard deviation of a game's margin around its forecast. */
export const MARGIN_STD_DEV = 11.7;

export interface MarginInput {
  venue: Venue;
  /** The club's rating less its opponent's. */
  strengthGap: number;
  rosterRateGap: number;
}

export const createMarginRegression = (): Regression<MarginInput> =>
  new Regression<MarginInput>(
    {
      venue: { prior: [3.8, 0.7], getValue: ({ venue }) => venue },
      strength: { prior: [0.84, 0.15], getValue: ({ strengthGap }) => strengthGap },
      rosterRate: { prior: [35, 15], getValue: ({ rosterRateGap }) => rosterRateGap },
    },
    createLinearFamily(MARGIN_STD_DEV),
  );

export interface MinutesInput {
  form: PlayerForm;
  freeMinutes: FreeMinutes;
  expectedMargin: number;
  lastMarginResidual: number;
}

const AVERAGE_MINUTES = 18;
const LEADING_MINUTES = 28;

/** 0 up to one missed game, then rising towards his usual minutes. */
const getLayoff = ({ missedCount, usualMinutes }: PlayerForm): number =>
  missedCount > 1 ? (usualMinutes * (missedCount - 1)) / missedCount : 0;

/** Often not playing signals a shrinking role for a reserve, and nothing for a leading player. */
const getFringeRole = ({ playShare, usualMinutes }: PlayerForm): number =>
  (1 - playShare.mean) * Math.max(LEADING_MINUTES - usualMinutes, 0);

/** Minutes if he plays. */
export const createMinutesRegression = (): Regression<MinutesInput> =>
  new Regression<MinutesInput>(
    {
      intercept: { prior: [2.7, 0.5], drift: 0.05, getValue: () => 1 },
      minutes: { prior: [0.55, 0.04], getValue: ({ form }) => form.minutes.mean },
      recentMinutes: { prior: [0.33, 0.04], getValue: ({ form }) => form.recentMinutes.mean },
      lastMinutes: { prior: [0.025, 0.02], getValue: ({ form }) => form.lastMinutes },
      lastStart: { prior: [0.55, 0.2], getValue: ({ form }) => form.lastStart },
      fringeRole: { prior: [-0.12, 0.04], getValue: ({ form }) => getFringeRole(form) },
      recentSurplus: { prior: [0.1, 0.04], getValue: ({ form }) => form.recentSurplus.mean },
      recentUsage: { prior: [2.6, 0.9], getValue: ({ form }) => form.recentUsage.mean },
      // A coach keeps the changes that worked in the last game, and undoes those that failed.
      repeatedChange: {
        prior: [0.005, 0.002],
        getValue: ({ form, lastMarginResidual }) =>
          form.missedCount === 0 ? lastMarginResidual * (form.lastMinutes - form.minutes.mean) : 0,
      },
      layoff: { prior: [-0.23, 0.05], getValue: ({ form }) => getLayoff(form) },
      freeInClub: { prior: [0.68, 0.07], getValue: ({ freeMinutes }) => freeMinutes.inClub },
      freeAtPosition: {
        prior: [0.16, 0.04],
        getValue: ({ freeMinutes }) => freeMinutes.atPosition,
      },
      freeBySize: { prior: [1, 0.25], getValue: ({ freeMinutes }) => freeMinutes.bySize },
      blowout: {
        prior: [-0.014, 0.004],
        getValue: ({ form, expectedMargin }) =>
          Math.abs(expectedMargin) * (form.usualMinutes - AVERAGE_MINUTES),
      },
    },
    createLinearFamily(5.8),
  );

/** A game's conditions for one player. All are 0 against an average club on a neutral court. */
export interface Matchup {
  venue: Venue;
  strengthGap: number;
  opponentRosterRate: number;
  opponentPace: number;
  /** What the opponent allows to his position. */
  allowedRate: number;
}

export interface PointsInput {
  form: PlayerForm;
  /** The forecast of his minutes, in training too. */
  minutes: number;
  matchup: Matchup;
  leagueRateGap: number;
  priceGap: number;
}

/** Fantasy points if he plays: his minutes times a rate that is linear in the matchup. */
export const createPointsRegression = (): Regression<PointsInput> =>
  new Regression<PointsInput>(
    {
      minutes: { prior: [0.155, 0.02], drift: 0.002, getValue: ({ minutes }) => minutes },
      shortStint: { prior: [-0.5, 0.08], getValue: ({ minutes }) => Math.sqrt(minutes) },
      rate: { prior: [0.95, 0.05], getValue: ({ minutes, form }) => minutes * form.rate.mean },
      leagueRateGap: {
        prior: [0.6, 0.2],
        getValue: ({ minutes, leagueRateGap }) => minutes * leagueRateGap,
      },
      venue: { prior: [0.027, 0.006], getValue: ({ minutes, matchup }) => minutes * matchup.venue },
      strengthGap: {
        prior: [0.0032, 0.0015],
        getValue: ({ minutes, matchup }) => minutes * matchup.strengthGap,
      },
      opponentRosterRate: {
        prior: [-0.46, 0.2],
        getValue: ({ minutes, matchup }) => minutes * matchup.opponentRosterRate,
      },
      opponentPace: {
        prior: [1.7, 0.6],
        getValue: ({ minutes, matchup }) => minutes * matchup.opponentPace,
      },
      allowedRate: {
        prior: [0.4, 0.2],
        getValue: ({ minutes, matchup }) => minutes * matchup.allowedRate,
      },
      priceGap: { prior: [0, 0.15], getValue: ({ priceGap }) => priceGap },
    },
    createLinearFamily(7.3),
  );

export interface VarianceInput {
  form: PlayerForm;
  minutes: number;
  points: number;
}

/**
 * The variance of his fantasy points if he plays, fitted on the squared errors of the
 * forecasts.
 */
export const createVarianceRegression = (): Regression<VarianceInput> =>
  new Regression<VarianceInput>(
    {
      intercept: { prior: [10, 4], getValue: () => 1 },
      points: { prior: [2.7, 0.5], getValue: ({ points }) => points },
      minutes: { prior: [1.1, 0.3], getValue: ({ minutes }) => minutes },
      usage: {
        prior: [2.5, 0.7],
        getValue: ({ minutes, form }) => minutes * form.recentUsage.mean,
      },
    },
    createLinearFamily(85),
  );
