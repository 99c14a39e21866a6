import { sumBy } from 'es-toolkit';
import { buildGraph, type GraphNode } from './assignment-graph';
import type { CapacitySet } from './constraints';
import type { Incumbents } from './incumbents';
import { evaluateTerm, type Item } from './model';
import type { Candidate } from './problem';
import type { Relaxation } from './relaxation';
import type { Score } from './scoring';
import { TranspositionTable } from './transposition-table';
import { TUNING } from './tuning';
import type { WeightPattern } from './weight-patterns';

/** The subproblem with one weight pattern and one capacity set. */
export interface Branch {
  pattern: WeightPattern;
  capacitySet: CapacitySet;
  multipliers: number[];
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
  enumerateLineups(relaxation: Relaxation): boolean {
    const { pattern, capacitySet, multipliers, upperBound } = this.branch;
    if (upperBound < this.getCutoff()) return true;
    relaxation.setMultipliers(multipliers);
    const assignments = relaxation.listAssignments(pattern, upperBound - this.getCutoff());
    const root = buildGraph(assignments, pattern, multipliers.length);
    const score = { value: -capacitySet.penalty, tieBreakCost: 0 };
    this.visitNodes(0, root, Infinity, relaxation.getCapacityBound(capacitySet), score);
    return this.nodeCount <= this.branch.maxNodeCount;
  }

  private getCutoff(): number {
    return Math.max(this.threshold, this.incumbents.cutoff);
  }

  /** `prefixBound` is the capacity bound plus the reduced scores of the members before `depth`. */
  private visitNodes(
    depth: number,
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
      if (gap < 0 || !this.hasCapacity(item, weight)) continue;
      this.adjustCapacities(item, weight, -1);
      if (this.getSlackLoss(node.firstChild) <= gap) {
        this.members[depth] = item.candidate;
        const score = {
          value: prefixScore.value + evaluateTerm(item.value, weight),
          tieBreakCost: prefixScore.tieBreakCost + item.tieBreakCost,
        };
        if (node.firstChild) {
          const maxChildIndex = this.getMaxChildIndex(depth, node, score);
          this.visitNodes(
            depth + 1,
            node.firstChild,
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

  private hasCapacity({ usages }: Item, weight: number): boolean {
    return usages.every(
      (usage) => evaluateTerm(usage, weight) <= this.remainingCapacities[usage.resourceIndex]!,
    );
  }

  private adjustCapacities({ usages }: Item, weight: number, sign: 1 | -1): void {
    for (const usage of usages)
      this.remainingCapacities[usage.resourceIndex]! += sign * evaluateTerm(usage, weight);
  }

  /**
   * The bound assumes that every capacity is fully used. Returns its minimum overestimate for
   * the completions that start at `next`, or Infinity if all of them exceed a capacity.
   */
  private getSlackLoss(next: GraphNode | null): number {
    let loss = 0;
    for (let index = 0; index < this.remainingCapacities.length; index++) {
      const remaining = this.remainingCapacities[index]!;
      if (next && remaining < next.minUsages[index]!) return Infinity;
      const minSlack = Math.max(0, remaining - (next ? next.maxUsages[index]! : 0));
      loss += this.branch.multipliers[index]! * minSlack;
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
