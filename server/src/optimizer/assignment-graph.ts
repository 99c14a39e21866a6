import { evaluateTerm } from './model';
import type { Assignment } from './relaxation';
import type { WeightPattern } from './weight-patterns';

/** A node of a directed acyclic graph whose root-to-leaf paths are lineups. */
export interface GraphNode {
  assignment: Assignment;
  /** The first assignment that may follow at the next depth; null at the last depth. */
  firstChild: GraphNode | null;
  nextSibling: GraphNode | null;
  /** Per resource: the usage range of the paths from this node and its later siblings. */
  minUsages: number[];
  maxUsages: number[];
}

function setUsageRanges(node: GraphNode, weight: number, resourceCount: number): void {
  const { assignment, firstChild, nextSibling } = node;
  for (let index = 0; index < resourceCount; index++) {
    const usage = assignment.item.usages.find(({ resourceIndex }) => resourceIndex === index);
    const ownUsage = usage ? evaluateTerm(usage, weight) : 0;
    const min = ownUsage + (firstChild?.minUsages[index] ?? 0);
    const max = ownUsage + (firstChild?.maxUsages[index] ?? 0);
    node.minUsages.push(Math.min(min, nextSibling?.minUsages[index] ?? min));
    node.maxUsages.push(Math.max(max, nextSibling?.maxUsages[index] ?? max));
  }
}

/**
 * Links `assignments` so that item indexes ascend along a path and no forced item is skipped.
 * Returns the first node at depth 0, or null with no path.
 */
export function buildGraph(
  assignments: Assignment[][],
  pattern: WeightPattern,
  resourceCount: number,
): GraphNode | null {
  let children: GraphNode[] = [];
  for (let depth = pattern.length - 1; depth >= 0; depth--) {
    const isLeaf = depth === pattern.length - 1;
    /** In descending item index order. */
    const nodes: GraphNode[] = [];
    for (const assignment of assignments[depth]!.toReversed()) {
      const { item, itemIndex, nextForcedIndex } = assignment;
      const firstChild =
        children.findLast((child) => child.assignment.itemIndex > itemIndex) ?? null;
      if (!isLeaf && (!firstChild || firstChild.assignment.itemIndex > nextForcedIndex)) continue;
      const sibling = nodes.at(-1);
      const canSkip =
        sibling && !item.candidate.forced && sibling.assignment.itemIndex <= nextForcedIndex;
      const nextSibling = canSkip ? sibling : null;
      const node: GraphNode = { assignment, firstChild, nextSibling, minUsages: [], maxUsages: [] };
      setUsageRanges(node, pattern[depth]!.weight, resourceCount);
      nodes.push(node);
    }
    children = nodes;
  }
  return children.at(-1) ?? null;
}
