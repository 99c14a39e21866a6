import { maxBy } from 'es-toolkit';
import { MasterProblem } from './master-problem';
import { evaluateTerm, type Model } from './model';
import type { Relaxation } from './relaxation';
import { TUNING } from './tuning';

// Both are relative to the magnitude of the scores.
const ARTIFICIAL_SCORE = -1e4;
const CONVERGENCE_TOLERANCE = 1e-13;

/**
 * Minimizes the model's largest bound over the Lagrange multipliers, by column generation: the
 * relaxation's maximizer enters the master problem, whose dual values are the next multipliers.
 * Suboptimal multipliers make the search slower, never inexact.
 */
export function optimizeMultipliers(
  relaxation: Relaxation,
  { patterns, capacitySets, maxMagnitude }: Model,
): number[] {
  const { capacities } = capacitySets[0]!;
  const master = new MasterProblem(capacities, ARTIFICIAL_SCORE * maxMagnitude);
  const infeasibleBound = -2 * maxMagnitude;
  let pattern = patterns[0]!;
  let multipliers = master.getMultipliers();
  for (let iteration = 0; iteration < TUNING.maxMultiplierIterations; iteration++) {
    relaxation.setMultipliers(multipliers);
    const capacitySet = maxBy(capacitySets, (set) => relaxation.getCapacityBound(set))!;
    const capacityBound = relaxation.getCapacityBound(capacitySet);
    const tolerance = CONVERGENCE_TOLERANCE * (maxMagnitude + Math.abs(capacityBound));
    const target =
      Math.max(master.getObjectiveValue() + tolerance, infeasibleBound) - capacityBound;
    // Partial pricing: the other patterns are evaluated only when this one has no improving column.
    if (relaxation.solvePattern(pattern) <= target) {
      pattern = maxBy(patterns, (other) => relaxation.getPatternBound(other))!;
      if (relaxation.solvePattern(pattern) <= target) break;
    }

    // The master's right-hand side is fixed, so a column carries its capacity set's difference.
    const column = capacities.map((capacity, index) => capacity - capacitySet.capacities[index]!);
    let score = -capacitySet.penalty;
    relaxation.getBestItems().forEach(({ value, tieBreakCost, usages }, depth) => {
      const { weight } = pattern[depth]!;
      score += evaluateTerm(value, weight) - tieBreakCost;
      for (const usage of usages) column[usage.resourceIndex]! += evaluateTerm(usage, weight);
    });
    master.addColumn(column, score);
    multipliers = master.getMultipliers();
  }
  return multipliers;
}
