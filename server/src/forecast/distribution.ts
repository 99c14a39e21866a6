import { clamp, range } from 'es-toolkit';
import { probit } from 'simple-statistics';

/** The cumulative probabilities that bound the 80% range. */
export const RANGE = { low: 0.1, high: 0.9 };

/** A player's score: 0 if he doesn't play, and otherwise right-skewed around `mean`. */
export interface ScoreDistribution {
  playProbability: number;
  mean: number;
  stdDev: number;
}

/** `points` is null for not playing. */
export interface WeightedScore {
  points: number | null;
  chance: number;
}

const SAMPLE_COUNT = 40;
const Z_SCORES = range(SAMPLE_COUNT).map((index) => probit((index + 0.5) / SAMPLE_COUNT));
/** Below this the skewed score would no longer rise with the z-score. */
const MIN_Z_SCORE = -2.5;

/**
 * A Cornish-Fisher expansion. A low scorer has little room below his mean, so his skew is
 * larger.
 */
function getScoreIfPlays({ mean, stdDev }: ScoreDistribution, zScore: number): number {
  const skew = clamp(0.24 - 0.013 * mean, 0.02, 0.2);
  const z = Math.max(zScore, MIN_Z_SCORE);
  return mean + stdDev * (z + skew * (z * z - 1));
}

export function getStdDev({ playProbability, mean, stdDev }: ScoreDistribution): number {
  return Math.sqrt(playProbability * (stdDev ** 2 + (1 - playProbability) * mean ** 2));
}

/** The score that he stays at or under with `probability`, the zeros of missed games included. */
export function getQuantile(distribution: ScoreDistribution, probability: number): number {
  const { playProbability } = distribution;
  const shareBelow = probability / playProbability;
  const shareAbove = (1 - probability) / playProbability;
  const negative = shareBelow < 1 ? getScoreIfPlays(distribution, probit(shareBelow)) : 0;
  const positive = shareAbove < 1 ? getScoreIfPlays(distribution, probit(1 - shareAbove)) : 0;
  return negative < 0 ? negative : Math.max(positive, 0);
}

/** Evenly spaced quantiles and the missed game. Their chances add up to 1. */
export function listWeightedScores(distribution: ScoreDistribution): WeightedScore[] {
  const { playProbability } = distribution;
  const chance = playProbability / SAMPLE_COUNT;
  const scores = Z_SCORES.map((zScore) => ({
    points: getScoreIfPlays(distribution, zScore),
    chance,
  }));
  return [...scores, { points: null, chance: 1 - playProbability }];
}
