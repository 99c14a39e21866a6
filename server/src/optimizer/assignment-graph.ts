import { evaluateTerm } from './model';
import type { Assignment, Relaxation } from './relaxation';
import type { WeightedSlot, WeightPattern } from './weight-patterns';

/** A node of a directed acyclic graph whose root-to-leaf paths fill one group of a pattern. */
export interface GraphNode {
  assignment: Assignment;
  /** The first assignment that may follow at the next depth; null at the group's last depth. */
  firstChild: GraphNode | null;
  nextSibling: GraphNode | null;
  /** Per resource: the usage range of the paths from this node and its later siblings. */
  minUsages: number[];
  maxUsages: number[];
}

/** A linked list of a pattern's graphs. The usage ranges sum over this group and the later ones. */
export interface GroupList extends Pick<GraphNode, 'minUsages' | 'maxUsages'> {
  root: GraphNode;
  next: GroupList | null;
}

function setUsageRanges(node: GraphNode, resourceCount: number): void {
  const { assignment, firstChild, nextSibling } = node;
  for (let index = 0; index < resourceCount; index++) {
    const usage = assignment.item.usages.find(({ resourceIndex }) => resourceIndex === index);
    const ownUsage = usage ? evaluateTerm(usage, assignment.weight) : 0;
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
function buildGraph(assignments: Assignment[][], resourceCount: number): GraphNode | null {
  let children: GraphNode[] = [];
  for (let depth = assignments.length - 1; depth >= 0; depth--) {
    const isLeaf = depth === assignments.length - 1;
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
      setUsageRanges(node, resourceCount);
      nodes.push(node);
    }
    children = nodes;
  }
  return children.at(-1) ?? null;
}

const prependGroup = (root: GraphNode, next: GroupList | null): GroupList => ({
  root,
  next,
  minUsages: root.minUsages.map((usage, index) => usage + (next?.minUsages[index] ?? 0)),
  maxUsages: root.maxUsages.map((usage, index) => usage + (next?.maxUsages[index] ?? 0)),
});

/** Covers every lineup within `maxGap` of the bound of `pattern`. Returns null if there is none. */
export type GraphLoader = (pattern: WeightPattern, maxGap: number) => GroupList | null;

/** Caches each group's graph, which serves every pattern with that group and every smaller gap. */
export function createGraphLoader(relaxation: Relaxation, multipliers: number[]): GraphLoader {
  const cache = new Map<WeightedSlot, { root: GraphNode | null; maxGap: number }>();
  return (pattern, maxGap) => {
    let groups: GroupList | null = null;
    for (let depth = pattern.length - 1; depth >= 0; depth--) {
      if (depth > 0 && pattern[depth - 1]!.successorCount > 0) continue;
      let graph = cache.get(pattern[depth]!);
      if (!graph || graph.maxGap < maxGap) {
        relaxation.setMultipliers(multipliers);
        const assignments = relaxation.listAssignments(pattern, depth, maxGap);
        graph = { root: buildGraph(assignments, multipliers.length), maxGap };
        cache.set(pattern[depth]!, graph);
      }
      if (!graph.root) return null;
      groups = prependGroup(graph.root, groups);
    }
    return groups;
  };
}
