import { SLOTS, type Slot } from '@fba/core/rules/squad';
import type { Case, Item } from './model';

/** A slot's items, from `first` to before `end`. */
interface Span {
  first: number;
  end: number;
  lastForced: number;
}

/** A generous share of a sum's terms that floating point may lose. */
const ROUNDING = 2 ** -47;

/**
 * Upper bounds from pricing the resources instead of capping them (a Lagrangian relaxation): a
 * lineup pays for what it uses and is paid for the caps. At any prices of 0 or more, no valid
 * lineup scores more than the best lineup does that way, which one pass over the items finds.
 */
export class Bounds {
  /** At `seat * stride + item`: the most from this seat on, with this item in it. */
  readonly taking: Float64Array;
  /** The same, with this item or a later one in it. */
  readonly from: Float64Array;
  readonly stride: number;
  private readonly items: Item[];
  private readonly spans: Record<Slot, Span>;
  private readonly flat: Float64Array;
  private readonly perWeight: Float64Array;

  constructor(items: Item[], seats: number) {
    this.items = items;
    this.stride = items.length + 1;
    this.taking = new Float64Array(seats * this.stride);
    this.from = new Float64Array(seats * this.stride);
    this.flat = new Float64Array(items.length);
    this.perWeight = new Float64Array(items.length);
    let end = 0;
    const spans = SLOTS.map((slot): [Slot, Span] => {
      const first = end;
      let lastForced = -1;
      for (; items[end]?.candidate.slot === slot; end++) {
        if (items[end]!.candidate.forced) lastForced = end;
      }
      return [slot, { first, end, lastForced }];
    });
    this.spans = Object.fromEntries(spans) as Record<Slot, Span>;
  }

  /** The first item that may take a seat of this slot. */
  firstOf(slot: Slot): number {
    return this.spans[slot].first;
  }

  /** Fills the tables, and returns a score that no valid lineup of the case exceeds. */
  price({ seats, caps, penalty }: Case, prices: readonly number[]): number {
    const { items, taking, from, stride, flat, perWeight } = this;
    for (let index = 0; index < items.length; index++) {
      const { merit, outlay, uses } = items[index]!;
      flat[index] = merit.flat - outlay;
      perWeight[index] = merit.perWeight;
      for (const use of uses) {
        flat[index]! -= prices[use.resource]! * use.flat;
        perWeight[index]! -= prices[use.resource]! * use.perWeight;
      }
    }

    let most = 0;
    for (let seat = seats.length - 1; seat >= 0; seat--) {
      const { slot, weight, captain } = seats[seat]!;
      const { first, end, lastForced } = this.spans[slot];
      const endsSlot = seats[seat + 1]?.slot !== slot;
      const laterSlots = most;
      const row = seat * stride;
      from[row + end] = most = -Infinity;
      for (let index = end - 1; index >= first; index--) {
        const { moved, forced } = items[index]!.candidate;
        const barred = (captain && moved) || (endsSlot && index < lastForced);
        const rest = endsSlot ? laterSlots : from[row + stride + index + 1]!;
        const total = barred ? -Infinity : flat[index]! + weight * perWeight[index]! + rest;
        if (forced || total > most) most = total;
        taking[row + index] = total;
        from[row + index] = most;
      }
    }
    if (most === -Infinity) return most;
    const paid = caps.reduce((sum, cap, resource) => sum + cap * prices[resource]!, 0);
    return most + paid - penalty + ROUNDING * (Math.abs(most) + Math.abs(paid) + penalty);
  }

  /** The best lineup at the last prices, seat by seat. It may break the caps. */
  best({ seats }: Case): Item[] {
    const { items, taking, from, stride } = this;
    let index = 0;
    return seats.map(({ slot }, seat) => {
      index = Math.max(index, this.firstOf(slot));
      while (taking[seat * stride + index] !== from[seat * stride + index]) index++;
      return items[index++]!;
    });
  }
}
