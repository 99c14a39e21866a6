import type { Assignment } from './relaxation';
import { compareScores, type Score } from './scoring';

interface Prefix {
  /** The remaining capacities, then the depth and the next forced item index. */
  state: number[];
  score: Score;
  lastItemIndex: number;
}

/** Bounds memory use. A full table still prunes, but stores no more prefixes. */
const MAX_PREFIX_COUNT = 200_000;

/** FNV-1a, truncated to a small integer. */
function hashState(state: number[]): number {
  let hash = 0x811c9dc5;
  for (const value of state) hash = Math.imul(hash ^ value, 0x01000193);
  return hash >> 2;
}

/**
 * The lineup prefixes that a depth-first search has expanded, by search state. Without it, a
 * market with many equal prices and projections has exponentially many equivalent prefixes.
 */
export class TranspositionTable {
  /** By state hash, in ascending `lastItemIndex` order. */
  private readonly buckets = new Map<number, Prefix[]>();
  private readonly resultCount: number;
  private prefixCount = 0;

  constructor(resultCount: number) {
    this.resultCount = resultCount;
  }

  /**
   * Stores the prefix that ends with `last`, and returns the maximum item index to try after it.
   * Later items have already been tried after `resultCount` prefixes that score at least as much.
   */
  addPrefix(depth: number, last: Assignment, remainingCapacities: number[], score: Score): number {
    const state = [...remainingCapacities, depth, last.nextForcedIndex];
    const hash = hashState(state);
    const bucket = this.buckets.get(hash) ?? [];
    const maxItemIndex = this.findDominatingPrefix(bucket, state, score)?.lastItemIndex ?? Infinity;
    if (last.itemIndex < maxItemIndex && this.prefixCount++ < MAX_PREFIX_COUNT) {
      const insertIndex =
        bucket.findLastIndex(({ lastItemIndex }) => lastItemIndex < last.itemIndex) + 1;
      bucket.splice(insertIndex, 0, { state, score, lastItemIndex: last.itemIndex });
      this.buckets.set(hash, bucket);
    }
    return maxItemIndex;
  }

  /** The `resultCount`-th prefix of `bucket` that has `state` and at least `score`. */
  private findDominatingPrefix(
    bucket: Prefix[],
    state: number[],
    score: Score,
  ): Prefix | undefined {
    let matchCount = 0;
    for (const prefix of bucket) {
      if (compareScores(prefix.score, score) > 0) continue;
      if (prefix.state.every((value, index) => value === state[index])) matchCount++;
      if (matchCount === this.resultCount) return prefix;
    }
    return undefined;
  }
}
