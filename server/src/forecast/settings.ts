/**
 * The model's fixed settings. A half-life is in games. A prior weight is the amount of evidence
 * that a starting value counts for. A carry-over is the share of the evidence that is kept at a
 * new season or club.
 */
export const SETTINGS = {
  /** Weights are in games. */
  minutes: {
    halfLife: 35,
    recentHalfLife: 2,
    newcomerMean: 12.5,
    priorWeight: 0.2,
    priceWeight: 0.3,
    seasonCarryOver: 0.15,
    transferCarryOver: 0.06,
  },
  /** Fantasy points a minute. Weights are in minutes. */
  rate: {
    halfLife: 35,
    recentHalfLife: 3,
    newcomerMean: { guard: 0.32, forward: 0.32, center: 0.42 },
    priorWeight: 60,
    priceWeight: 50,
    seasonCarryOver: 0.375,
    transferCarryOver: 0.08,
  },
  /** Rebounds a minute, which stand in for a player's size. Weights are in minutes. */
  reboundRate: {
    halfLife: 25,
    clubHalfLife: 6,
    newcomerMean: { guard: 0.1, forward: 0.16, center: 0.24 },
    priorWeight: 80,
  },
  /** Weights are in games. */
  playShare: { halfLife: 2.5, priorMean: 0.75, priorWeight: 1, carryOver: 0.15 },
  /** Points of margin. Weights are in games. */
  strength: { halfLife: 40, priorWeight: 7.5, seasonCarryOver: 0.7 },
  /** Weights are in opponents' minutes. */
  defense: { halfLife: 40, priorWeight: 4000, positionPriorWeight: 1200, seasonCarryOver: 0.4 },
  /** Weights are in games. */
  pace: { halfLife: 40, priorWeight: 3, seasonCarryOver: 0.2 },
  /** Players used a game. Weights are in games. */
  usedPlayerCount: { halfLife: 6, priorMean: 11, priorWeight: 3, seasonCarryOver: 0.5 },
  positionMinutesHalfLife: 5,
  /**
   * What is taken out of a past game for its venue: points of margin, and fantasy points a
   * minute.
   */
  homeAdvantage: { margin: 3.5, rate: 0.024 },
};
