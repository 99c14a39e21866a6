import { clamp, mapValues } from 'es-toolkit';
import type { PlayerForm } from './player-form';
import { LOGISTIC_FAMILY, Regression, type Term } from './regression';
import type { RosterEntry } from './rosters';

const DOUBTFUL_PLAY_PROBABILITY = 0.42;
const TYPICAL_RIVAL_COUNT = 10;
const TYPICAL_OPEN_MINUTES = 8;
const TYPICAL_USED_PLAYER_COUNT = 10.8;
const TYPICAL_REST_DAYS = 5;
const MAX_REST_DAYS = 10;

export interface AvailabilityInput {
  form: PlayerForm;
  injuryStatus: RosterEntry['injuryStatus'];
  /** The sum of `estimatePresence` over his team-mates. */
  rivalCount: number;
  /** His position's minutes that team-mates' roles leave; null before the club's first game. */
  openMinutes: number | null;
  /** The number of players that his club has used in a recent game, on average. */
  usedPlayerCount: number;
  /** The days since the previous round's deadline. */
  restDays: number;
  /** The fantasy points by which his price rates him above his form; it fades as he plays. */
  priceGap: number;
}

const FEATURES = {
  intercept: () => 1,
  minutes: ({ form }) => form.minutes.mean,
  lastMinutes: ({ form }) => Math.sqrt(form.lastMinutes),
  playedLastGame: ({ form }) => (form.missedCount === 0 ? Math.sqrt(form.lastMinutes) : 0),
  playShare: ({ form }) => form.playShare.mean,
  omittedGames: ({ form }) => Math.log1p(form.omittedCount),
  omittedRegular: ({ form }) => (form.omittedCount > 0 ? form.minutes.mean : 0),
  recoveryDays: ({ form, restDays }) =>
    form.omittedCount > 0 ? Math.min(restDays, MAX_REST_DAYS) - TYPICAL_REST_DAYS : 0,
  justCleared: ({ form }) => Number(form.lastAbsence === 'injured'),
  rivals: ({ rivalCount }) => clamp(rivalCount - TYPICAL_RIVAL_COUNT, -3, 3),
  openMinutes: ({ openMinutes }) =>
    openMinutes === null ? 0 : clamp(openMinutes, -10, 40) - TYPICAL_OPEN_MINUTES,
  usedPlayers: ({ usedPlayerCount }) =>
    clamp(usedPlayerCount - TYPICAL_USED_PLAYER_COUNT, -1.5, 1.5),
  priceGap: ({ priceGap }) => priceGap,
} satisfies Record<string, Term<AvailabilityInput>['getValue']>;

type Priors = Record<keyof typeof FEATURES, Term<AvailabilityInput>['prior']>;

const PRIORS_WITHOUT_LIST: Priors = {
  intercept: [-1.8, 0.3],
  minutes: [0.05, 0.02],
  lastMinutes: [0.22, 0.08],
  playedLastGame: [0.25, 0.08],
  playShare: [1.7, 0.4],
  omittedGames: [-0.53, 0.2],
  omittedRegular: [-0.05, 0.02],
  recoveryDays: [0.15, 0.03],
  justCleared: [0, 0.5],
  rivals: [-0.3, 0.1],
  openMinutes: [0.015, 0.01],
  usedPlayers: [0.3, 0.15],
  priceGap: [0, 0.1],
};

const PRIORS_WITH_LIST: Priors = {
  intercept: [-2, 0.3],
  minutes: [0.09, 0.02],
  lastMinutes: [0.2, 0.08],
  playedLastGame: [0.21, 0.08],
  playShare: [2.1, 0.4],
  omittedGames: [-0.45, 0.2],
  omittedRegular: [-0.06, 0.02],
  recoveryDays: [0.1, 0.03],
  justCleared: [0, 0.5],
  rivals: [-0.5, 0.1],
  openMinutes: [0.03, 0.01],
  usedPlayers: [0.45, 0.15],
  priceGap: [0, 0.1],
};

const createRegression = (priors: Priors): Regression<AvailabilityInput> =>
  new Regression<AvailabilityInput>(
    mapValues(FEATURES, (getValue, name) => ({ getValue, prior: priors[name] })),
    LOGISTIC_FAMILY,
  );

function applyInjuryStatus(probability: number, injuryStatus: RosterEntry['injuryStatus']): number {
  if (injuryStatus === 'out') return 0;
  if (injuryStatus === 'doubtful') return Math.min(probability, DOUBTFUL_PLAY_PROBABILITY);
  return probability;
}

/** A first estimate of his probability of playing, which does not depend on his team-mates. */
export const estimatePresence = (
  form: PlayerForm,
  injuryStatus: RosterEntry['injuryStatus'],
): number => applyInjuryStatus(form.playShare.mean, injuryStatus);

/**
 * The probability of playing. A missed game means something else in a season with an injury list
 * than in one without, so each has a regression of its own.
 */
export class AvailabilityModel {
  private readonly withList = createRegression(PRIORS_WITH_LIST);
  private readonly withoutList = createRegression(PRIORS_WITHOUT_LIST);

  predictProbability(input: AvailabilityInput): number {
    if (input.injuryStatus === null) return this.withoutList.predictMean(input);
    return applyInjuryStatus(this.withList.predictMean(input), input.injuryStatus);
  }

  addObservation(input: AvailabilityInput, hasPlayed: boolean): void {
    if (input.injuryStatus === null) this.withoutList.addObservation(input, Number(hasPlayed));
    if (input.injuryStatus === 'fit') this.withList.addObservation(input, Number(hasPlayed));
  }

  updateCoefficients(): void {
    this.withList.updateCoefficients();
    this.withoutList.updateCoefficients();
  }
}
