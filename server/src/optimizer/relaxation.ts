import type { CapacitySet } from './constraints';
import type { Item, Model } from './model';
import type { WeightPattern } from './weight-patterns';

/** An item assigned to one entry of a pattern. Scores are reduced by the current multipliers. */
export interface Assignment {
  item: Item;
  itemIndex: number;
  /** The first forced item after this one, which the next entry must not skip. */
  nextForcedIndex: number;
  weight: number;
  reducedScore: number;
  /** The maximum reduced score of this and the group's later entries, given this assignment. */
  suffixBound: number;
}

/** The items that one slot can take: `start` inclusive, `end` exclusive. */
interface ItemRange {
  start: number;
  end: number;
  lastForcedIndex: number;
}

/** Added to every bound to cover floating-point error, relative to the size of its terms. */
const RELATIVE_TOLERANCE = 2 ** -48;

/**
 * The Lagrangian relaxation of a model. Resource constraints move into the objective: an item's
 * reduced score is its score minus multipliers × usage. For any non-negative multipliers,
 * `getCapacityBound + getPatternBound` is an upper bound on the score of a feasible lineup.
 * Dynamic programming over (depth in the pattern, item index) maximizes the reduced score.
 */
export class Relaxation {
  private readonly model: Model;
  /** Indexed by depth. All patterns have the same slot at a given depth. */
  private readonly ranges: ItemRange[];
  private readonly forcedIndexes: number[] = [];
  /** `[depth][index]`: the maximum from `depth` to the end of its group, with item `index` first. */
  private readonly bestAt: number[][];
  /** `[depth][index]`: the same, with item `index` or a later one first. */
  private readonly bestFrom: number[][];
  private readonly reducedConstants: number[];
  private readonly reducedPerWeight: number[];
  /** Group bounds at the current multipliers, keyed by the group's first entry. */
  private readonly groupBounds = new Map<WeightPattern[number], number>();
  private multipliers: number[] = [];

  constructor(model: Model) {
    const { items, patterns } = model;
    const slots = items.map(({ candidate }) => candidate.slot);
    this.model = model;
    items.forEach(({ candidate }, index) => {
      if (candidate.forced) this.forcedIndexes.push(index);
    });
    this.ranges = patterns[0]!.map(({ slot }) => {
      const end = slots.lastIndexOf(slot) + 1;
      const lastForcedIndex = this.forcedIndexes.findLast((index) => index < end) ?? -1;
      return { start: Math.max(0, slots.indexOf(slot)), end, lastForcedIndex };
    });
    const emptyRow = new Array<number>(items.length + 1).fill(-Infinity);
    this.bestAt = this.ranges.map(() => emptyRow.slice());
    this.bestFrom = this.ranges.map(() => emptyRow.slice());
    this.reducedConstants = emptyRow.slice();
    this.reducedPerWeight = emptyRow.slice();
  }

  setMultipliers(multipliers: number[]): void {
    if (multipliers === this.multipliers) return;
    const { items } = this.model;
    this.multipliers = multipliers;
    this.groupBounds.clear();
    for (let index = 0; index < items.length; index++) {
      const { value, tieBreakCost, usages } = items[index]!;
      let constant = tieBreakCost;
      let perWeight = 0;
      for (const usage of usages) {
        constant += multipliers[usage.resourceIndex]! * usage.constant;
        perWeight += multipliers[usage.resourceIndex]! * usage.perWeight;
      }
      this.reducedConstants[index] = value.constant - constant;
      this.reducedPerWeight[index] = value.perWeight - perWeight;
    }
  }

  getCapacityBound({ capacities, penalty }: CapacitySet): number {
    let total = 0;
    for (let index = 0; index < capacities.length; index++)
      total += capacities[index]! * this.multipliers[index]!;
    return total - penalty + RELATIVE_TOLERANCE * (total + this.model.maxMagnitude);
  }

  /** The maximum reduced score of `pattern`; -Infinity if it cannot be filled. */
  getPatternBound(pattern: WeightPattern): number {
    let total = 0;
    for (let depth = 0; depth < pattern.length; depth += pattern[depth]!.successorCount + 1) {
      total += this.groupBounds.get(pattern[depth]!) ?? this.solveGroup(pattern, depth);
    }
    return total;
  }

  /** Like `getPatternBound`, but bypasses the cache, so that the tables describe `pattern`. */
  solvePattern(pattern: WeightPattern): number {
    let total = 0;
    for (let depth = 0; depth < pattern.length; depth += pattern[depth]!.successorCount + 1) {
      total += this.solveGroup(pattern, depth);
    }
    return total;
  }

  /** The maximizer of the last `solvePattern` call, by depth. It may exceed any capacity. */
  getBestItems(): Item[] {
    let index = 0;
    return this.ranges.map(({ start }, depth) => {
      index = Math.max(index, start);
      while (this.bestAt[depth]![index] !== this.bestFrom[depth]![index]) index++;
      return this.model.items[index++]!;
    });
  }

  /**
   * For each entry of the group that starts at `firstDepth`, the assignments within `maxGap` of the
   * group's bound. That bound is subtracted at the first entry, so the best path's scores sum to 0.
   */
  listAssignments(pattern: WeightPattern, firstDepth: number, maxGap: number): Assignment[][] {
    const { items } = this.model;
    const { start, end } = this.ranges[firstDepth]!;
    const groupBound = this.solveGroup(pattern, firstDepth);
    const group = pattern.slice(firstDepth, firstDepth + pattern[firstDepth]!.successorCount + 1);
    /** By item index: the best reduced score of a group prefix that ends with that item. */
    const prefixScores = new Array<number>(end).fill(-Infinity);

    return group.map(({ weight }, offset) => {
      const bestAt = this.bestAt[firstDepth + offset]!;
      const baseline = offset === 0 ? groupBound : 0;
      const assignments: Assignment[] = [];
      let bestPrefix = offset === 0 ? 0 : -Infinity;
      for (let itemIndex = start; itemIndex < end; itemIndex++) {
        const item = items[itemIndex]!;
        const reducedScore = this.getReducedScore(itemIndex, weight) - baseline;
        const suffixBound = bestAt[itemIndex]! - baseline;
        if (bestPrefix + suffixBound >= -maxGap) {
          const nextForcedIndex = this.getNextForcedIndex(itemIndex);
          assignments.push({ item, itemIndex, nextForcedIndex, weight, reducedScore, suffixBound });
        }
        const previousDepthScore = prefixScores[itemIndex]!;
        prefixScores[itemIndex] = bestPrefix + reducedScore;
        if (previousDepthScore > bestPrefix || item.candidate.forced)
          bestPrefix = previousDepthScore;
      }
      return assignments;
    });
  }

  private getReducedScore(itemIndex: number, weight: number): number {
    return this.reducedConstants[itemIndex]! + weight * this.reducedPerWeight[itemIndex]!;
  }

  private getNextForcedIndex(itemIndex: number): number {
    return this.forcedIndexes.find((index) => index > itemIndex) ?? this.model.items.length;
  }

  /** Fills the table rows of the group that starts at `firstDepth`, and returns its bound. */
  private solveGroup(pattern: WeightPattern, firstDepth: number): number {
    const { items } = this.model;
    const { start, end, lastForcedIndex } = this.ranges[firstDepth]!;
    const lastDepth = firstDepth + pattern[firstDepth]!.successorCount;
    for (let depth = lastDepth; depth >= firstDepth; depth--) {
      const { weight, isCaptain } = pattern[depth]!;
      const bestAt = this.bestAt[depth]!;
      const bestFrom = this.bestFrom[depth]!;
      const nextBestFrom = this.bestFrom[Math.min(depth + 1, lastDepth)]!;
      let best = -Infinity;
      for (let index = end - 1; index >= start; index--) {
        const { moved, forced } = items[index]!.candidate;
        let score = this.getReducedScore(index, weight);
        if (depth < lastDepth) score += nextBestFrom[index + 1]!;
        else if (index < lastForcedIndex) score = -Infinity;
        if (isCaptain && moved) score = -Infinity;
        // A forced item cannot be skipped in favor of a later one.
        if (score > best || forced) best = score;
        bestAt[index] = score;
        bestFrom[index] = best;
      }
    }
    const bound = this.bestFrom[firstDepth]![start]!;
    this.groupBounds.set(pattern[firstDepth]!, bound);
    return bound;
  }
}
