import type { SeasonRules } from '@fba/core/api/league';
import { parseFormation } from '@fba/core/rules/roles';
import { POSITIONS, SLOTS, type Slot } from '@fba/core/rules/squad';

/** A place in a lineup. A slot's seats are filled in order, from its best member down. */
export interface Seat {
  slot: Slot;
  /** In parts of which `fullWeight` make one. */
  weight: number;
  captain: boolean;
}

const FINEST_WEIGHT = 1000;

/** The weight of someone who counts in full: the least that makes every role's weight whole. */
export function fullWeight({ captainMultiplier, bench }: SeasonRules): number {
  const isWhole = (value: number): boolean => Math.abs(value - Math.round(value)) < 1e-9;
  const fits = (parts: number): boolean =>
    isWhole(parts * captainMultiplier) && isWhole(parts * (bench?.multiplier ?? 1));
  let parts = 1;
  while (parts < FINEST_WEIGHT && !fits(parts)) parts++;
  return parts;
}

interface Shape {
  /** How many of each slot count in full. */
  full: Record<Slot, number>;
  captain: Slot;
}

/** Formations that differ only in who is the sixth man score alike, so they are one shape. */
function shapesOf({ slots, bench }: SeasonRules): Shape[] {
  const shapes = new Map<string, Shape>();
  for (const starters of bench ? bench.formations.map(parseFormation) : [slots]) {
    if (POSITIONS.some((position) => starters[position] > slots[position])) continue;
    const spare = POSITIONS.filter((position) => starters[position] < slots[position]);
    for (const sixthMan of spare.length > 0 ? spare : [null]) {
      const full = { ...slots, ...starters };
      if (sixthMan) full[sixthMan]++;
      for (const captain of POSITIONS) {
        if (starters[captain] === 0) continue;
        shapes.set(`${full.guard} ${full.forward} ${full.center} ${captain}`, { full, captain });
      }
    }
  }
  return [...shapes.values()];
}

/**
 * Every way to weight a squad that can be the best for some squad. Within a position the better
 * players take the larger weights, except that those whose game was moved may rank above the
 * captain; `moved` says how many of them a slot has.
 */
export function seatingsOf(rules: SeasonRules, moved: (slot: Slot) => number): Seat[][] {
  const one = fullWeight(rules);
  const armband = Math.round(one * rules.captainMultiplier);
  const benched = Math.round(one * (rules.bench?.multiplier ?? 1));
  const seatings: Seat[][] = [];
  for (const { full, captain } of shapesOf(rules)) {
    const mostAbove = Math.min(moved(captain), rules.slots[captain] - 1);
    for (let above = 0; above <= mostAbove; above++) {
      const seats: Seat[] = [];
      for (const slot of SLOTS) {
        const first = seats.length;
        for (let rank = slot === captain ? 1 : 0; rank < rules.slots[slot]; rank++) {
          seats.push({ slot, weight: rank < full[slot] ? one : benched, captain: false });
        }
        if (slot === captain)
          seats.splice(first + above, 0, { slot, weight: armband, captain: true });
      }
      seatings.push(seats);
    }
  }
  return seatings;
}
