/** Search parameters that affect its speed and never its optimum. */
export const TUNING = {
  /** From the largest bound to the first threshold, relative to the model's `maxMagnitude`. */
  initialGap: 2e-3,
  gapGrowthFactor: 2,
  /** Past this relative gap a threshold prunes little, so one last pass runs without it. */
  maxGap: 0.2,
  maxNodesWithSharedMultipliers: 300,
  /** In a smaller search the transposition table costs more time than it saves. */
  minNodesForTable: 500,
  maxMultiplierIterations: 400,
};
