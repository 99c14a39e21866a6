import type { SeasonRules } from '@fba/core/api/league';
import { parseFormation } from '@fba/core/rules/roles';
import { POSITIONS, SLOTS, type Slot } from '@fba/core/rules/squad';
import { countBy, range } from 'es-toolkit';
import type { Candidate } from './problem';

/** One member's entry in a lineup. Entries with equal `slot` form a group, in sort key order. */
export interface WeightedSlot {
  slot: Slot;
  /** The role multiplier times `getWeightScale`: an integer. */
  weight: number;
  isCaptain: boolean;
  /** The number of later entries in the same group. */
  successorCount: number;
}

/** The role weights of a whole lineup, grouped in `SLOTS` order. */
export type WeightPattern = WeightedSlot[];

interface RoleCounts {
  /** Per slot, the members that are not on the bench, captain included. */
  activeCounts: Record<Slot, number>;
  captainSlot: Slot;
}

const MAX_WEIGHT_SCALE = 1000;

const isNearInteger = (value: number): boolean => Math.abs(value - Math.round(value)) < 1e-9;

/** The smallest factor that makes the captain and bench multipliers integers. */
export function getWeightScale({ captainMultiplier, bench }: SeasonRules): number {
  const benchMultiplier = bench?.multiplier ?? 1;
  for (let scale = 1; scale < MAX_WEIGHT_SCALE; scale++) {
    if (isNearInteger(scale * captainMultiplier) && isNearInteger(scale * benchMultiplier))
      return scale;
  }
  return MAX_WEIGHT_SCALE;
}

/** Deduplicated: a starter and the sixth man have equal weights, so formations can coincide. */
function listRoleCounts({ slots, bench }: SeasonRules): RoleCounts[] {
  const roleCounts = new Map<string, RoleCounts>();
  for (const starters of bench ? bench.formations.map(parseFormation) : [slots]) {
    const reservePositions = POSITIONS.filter((position) => starters[position] < slots[position]);
    for (const sixthManPosition of reservePositions.length > 0 ? reservePositions : [null]) {
      const activeCounts = { ...slots, ...starters };
      if (sixthManPosition) activeCounts[sixthManPosition]++;
      const key = `${activeCounts.guard} ${activeCounts.forward} ${activeCounts.center} `;
      for (const captainSlot of POSITIONS) {
        if (starters[captainSlot] > 0)
          roleCounts.set(key + captainSlot, { activeCounts, captainSlot });
      }
    }
  }
  return [...roleCounts.values()];
}

/** `captainIndex` is -1 for a group without the captain. */
function createGroup(
  rules: SeasonRules,
  slot: Slot,
  activeCount: number,
  captainIndex: number,
): WeightedSlot[] {
  const scale = getWeightScale(rules);
  const benchMultiplier = rules.bench?.multiplier ?? 1;
  const multipliers = range(rules.slots[slot]).map((index) =>
    index < activeCount ? 1 : benchMultiplier,
  );
  if (captainIndex >= 0) {
    multipliers.shift();
    multipliers.splice(captainIndex, 0, rules.captainMultiplier);
  }
  return multipliers.map((multiplier, index) => ({
    slot,
    weight: Math.round(scale * multiplier),
    isCaptain: index === captainIndex,
    successorCount: multipliers.length - 1 - index,
  }));
}

/**
 * Lists every pattern that can be optimal for some squad. Weights descend within a group, except
 * that `moved` candidates cannot be captain and so may precede him. Patterns share equal groups by
 * reference, which lets the relaxation cache a group's bound.
 */
export function listWeightPatterns(rules: SeasonRules, candidates: Candidate[]): WeightPattern[] {
  const movedCounts = countBy(
    candidates.filter(({ moved }) => moved),
    ({ slot }) => slot,
  );
  const groups = new Map<string, WeightedSlot[]>();
  const patterns: WeightPattern[] = [];
  for (const { activeCounts, captainSlot } of listRoleCounts(rules)) {
    const maxIndex = Math.min(movedCounts[captainSlot] ?? 0, rules.slots[captainSlot] - 1);
    for (let index = 0; index <= maxIndex; index++) {
      const pattern: WeightPattern = [];
      for (const slot of SLOTS) {
        const captainIndex = slot === captainSlot ? index : -1;
        const key = `${slot} ${activeCounts[slot]} ${captainIndex}`;
        if (!groups.has(key))
          groups.set(key, createGroup(rules, slot, activeCounts[slot], captainIndex));
        pattern.push(...groups.get(key)!);
      }
      patterns.push(pattern);
    }
  }
  return patterns;
}
