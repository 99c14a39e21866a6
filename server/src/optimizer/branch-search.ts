import { sumBy } from 'es-toolkit';
import type { GraphLoader, GraphNode, GroupList } from './assignment-graph';
import type { CapacitySet } from './constraints';
import type { Incumbents } from './incumbents';
import { evaluateTerm, type Item } from './model';
import type { Candidate } from './problem';
import type { Score } from './scoring';
import { TranspositionTable } from './transposition-table';
import { TUNING } from './tuning';
import type { WeightPattern } from './weight-patterns';

/** The subproblem with one weight pattern and one capacity set. */
export interface Branch {
  pattern: WeightPattern;
  capacitySet: CapacitySet;
  multipliers: number[];
  loadGraphs: GraphLoader;
  upperBound: number;
  /** The search of this branch aborts after this many nodes. */
  maxNodeCount: number;
}

/** Depth-first branch and bound over the lineups of one branch that score at least `threshold`. */
export class BranchSearch {
  private nodeCount = 0;
  private readonly branch: Branch;
  private readonly threshold: number;
  private readonly incumbents: Incumbents;
  private readonly table: TranspositionTable;
  private readonly remainingCapacities: number[];
  private readonly members: Candidate[] = [];

  constructor(branch: Branch, threshold: number, incumbents: Incumbents) {
    this.branch = branch;
    this.threshold = threshold;
    this.incumbents = incumbents;
    this.table = new TranspositionTable(incumbents.model.resultCount);
    this.remainingCapacities = [...branch.capacitySet.capacities];
  }

  /** Adds the feasible lineups to the incumbents. Returns false if aborted at `maxNodeCount`. */
  enumerateLineups(): boolean {
    const { pattern, capacitySet, loadGraphs, upperBound } = this.branch;
    if (upperBound < this.getCutoff()) return true;
    const groups = loadGraphs(pattern, upperBound - this.getCutoff());
    const score = { value: -capacitySet.penalty, tieBreakCost: 0 };
    if (groups) this.visitNodes(0, groups, groups.root, Infinity, upperBound, score);
    return this.nodeCount <= this.branch.maxNodeCount;
  }

  private getCutoff(): number {
    return Math.max(this.threshold, this.incumbents.cutoff);
  }

  /** `prefixBound` is the branch's bound plus the reduced scores of the members before `depth`. */
  private visitNodes(
    depth: number,
    groups: GroupList,
    first: GraphNode | null,
    maxItemIndex: number,
    prefixBound: number,
    prefixScore: Score,
  ): void {
    const { weight } = this.branch.pattern[depth]!;
    if (++this.nodeCount > this.branch.maxNodeCount) return;
    for (let node = first; node; node = node.nextSibling) {
      const { item, itemIndex, reducedScore, suffixBound } = node.assignment;
      if (itemIndex > maxItemIndex) break;
      const gap = prefixBound + suffixBound - this.getCutoff();
      if (gap < 0) continue;
      this.adjustCapacities(item, weight, -1);
      if (this.getSlackLoss(node.firstChild, groups.next) <= gap) {
        this.members[depth] = item.candidate;
        const score = {
          value: prefixScore.value + evaluateTerm(item.value, weight),
          tieBreakCost: prefixScore.tieBreakCost + item.tieBreakCost,
        };
        const childGroups = node.firstChild ? groups : groups.next;
        if (childGroups) {
          const maxChildIndex = this.getMaxChildIndex(depth, node, score);
          this.visitNodes(
            depth + 1,
            childGroups,
            node.firstChild ?? childGroups.root,
            maxChildIndex,
            prefixBound + reducedScore,
            score,
          );
        } else {
          this.addLineup(score);
        }
      }
      this.adjustCapacities(item, weight, 1);
    }
  }

  private adjustCapacities({ usages }: Item, weight: number, sign: 1 | -1): void {
    for (const usage of usages)
      this.remainingCapacities[usage.resourceIndex]! += sign * evaluateTerm(usage, weight);
  }

  /**
   * The bound assumes that every capacity is fully used. Returns its minimum overestimate for
   * the completions through `next` and `later`, or Infinity if all of them exceed a capacity.
   */
  private getSlackLoss(next: GraphNode | null, later: GroupList | null): number {
    let loss = 0;
    for (let index = 0; index < this.remainingCapacities.length; index++) {
      const remaining = this.remainingCapacities[index]!;
      const minUsage = (next ? next.minUsages[index]! : 0) + (later ? later.minUsages[index]! : 0);
      if (remaining < minUsage) return Infinity;
      const maxUsage = (next ? next.maxUsages[index]! : 0) + (later ? later.maxUsages[index]! : 0);
      loss += this.branch.multipliers[index]! * Math.max(0, remaining - maxUsage);
    }
    return loss;
  }

  private getMaxChildIndex(depth: number, { assignment }: GraphNode, score: Score): number {
    if (this.nodeCount < TUNING.minNodesForTable) return Infinity;
    return this.table.addPrefix(depth, assignment, this.remainingCapacities, score);
  }

  private addLineup({ value, tieBreakCost }: Score): void {
    const members = [...this.members];
    const weightedPoints = sumBy(
      members,
      ({ points }, depth) => points * this.branch.pattern[depth]!.weight,
    );
    this.incumbents.addSquad({ value, tieBreakCost, members, weightedPoints });
  }
}
