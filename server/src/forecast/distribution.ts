import {
  getPlayedQuantile,
  listPlayedScores,
  type PlayedScoreDistribution,
} from '@fba/core/score-distribution';

/** The cumulative probabilities that bound the 80% range. */
export const RANGE = { low: 0.1, high: 0.9 };

/** A player's score: 0 if he doesn't play, and otherwise right-skewed around `mean`. */
export interface ScoreDistribution extends PlayedScoreDistribution {
  playProbability: number;
}

/** `points` is null for not playing. */
export interface WeightedScore {
  points: number | null;
  chance: number;
}

const SAMPLE_COUNT = 40;

export function getStdDev({ playProbability, mean, stdDev }: ScoreDistribution): number {
  return Math.sqrt(playProbability * (stdDev ** 2 + (1 - playProbability) * mean ** 2));
}

/** The score that he stays at or under with `probability`, the zeros of missed games included. */
export function getQuantile(distribution: ScoreDistribution, probability: number): number {
  const { playProbability } = distribution;
  const shareBelow = probability / playProbability;
  const shareAbove = (1 - probability) / playProbability;
  const negative = shareBelow < 1 ? getPlayedQuantile(distribution, shareBelow) : 0;
  const positive = shareAbove < 1 ? getPlayedQuantile(distribution, 1 - shareAbove) : 0;
  return negative < 0 ? negative : Math.max(positive, 0);
}

/** Evenly spaced quantiles and the missed game. Their chances add up to 1. */
export function listWeightedScores(distribution: ScoreDistribution): WeightedScore[] {
  const { playProbability } = distribution;
  const chance = playProbability / SAMPLE_COUNT;
  const scores = listPlayedScores(distribution, SAMPLE_COUNT).map((points) => ({ points, chance }));
  return [...scores, { points: null, chance: 1 - playProbability }];
}
