import { clamp, memoize, range } from 'es-toolkit';
import { probit } from 'simple-statistics';

/** Below this the skewed score would no longer rise with the z-score. */
const MIN_Z_SCORE = -2.5;

/** The score of a player who plays. */
export interface PlayedScoreDistribution {
  mean: number;
  stdDev: number;
}

/**
 * The score at the quantile of `zScore`, by a Cornish-Fisher expansion. Scores are right-skewed, and
 * more so for a low scorer, who has little room below his mean.
 */
function getSkewedScore({ mean, stdDev }: PlayedScoreDistribution, zScore: number): number {
  const skew = clamp(0.24 - 0.013 * mean, 0.02, 0.2);
  const z = Math.max(zScore, MIN_Z_SCORE);
  return mean + stdDev * (z + skew * (z * z - 1));
}

const listZScores = memoize((count: number): number[] =>
  range(count).map((index) => probit((index + 0.5) / count)),
);

export const getPlayedQuantile = (
  distribution: PlayedScoreDistribution,
  probability: number,
): number => getSkewedScore(distribution, probit(probability));

/** `count` equally likely scores, in ascending order. */
export const listPlayedScores = (distribution: PlayedScoreDistribution, count: number): number[] =>
  listZScores(count).map((zScore) => getSkewedScore(distribution, zScore));
