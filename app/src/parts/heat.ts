/** Rank 1, the strongest defense, is the worst to face. */
export const defenseHeat = (rank: number, clubs: number): number =>
  (2 * (rank - 1)) / Math.max(1, clubs - 1) - 1;

export const difficultyHeat = (difficulty: number): number => (3 - difficulty) / 2;
