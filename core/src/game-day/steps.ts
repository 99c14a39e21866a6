import { difference, round } from 'es-toolkit';
import { exchange, isLegal, onCourt, type Court } from './court';
import type { Member, Roster } from './roster';
import type { Search } from './search';

/** "Captain under 13: armband to Vidal." If the new captain is not a starter, he comes on first. */
export interface ArmbandRule {
  /** Null where an earlier step may already have moved the armband. */
  captainId: string | null;
  under: number;
  toId: string;
}

/** "Lowest of these under 12: bring on Brandt." */
export interface SwapRule {
  /** Those he can replace. The one to leave is the lowest scorer among them who is still on court. */
  outIds: string[];
  /** `outIds` is everyone on court who will have played, so the rule needs no names. */
  anyone: boolean;
  under: number;
  inId: string;
}

/** Thresholds are a player's own points, before any multiplier, to one decimal. */
export interface Step {
  /** The game day, as YYYY-MM-DD, after which the step applies. */
  afterDay: string;
  armband: ArmbandRule | null;
  /** To be taken in order: the best substitute first. */
  swaps: SwapRule[];
}

/** Directly, or by way of a player who has yet to play and changes between the five and sixth man. */
function replace(roster: Roster, court: Court, leaver: Member, reserve: Member): Court | undefined {
  const direct = exchange(court, leaver, reserve);
  return [reserve, ...onCourt(direct)]
    .map((via) => exchange(direct, reserve, via))
    .find((after) => isLegal(roster, court, after, reserve.day));
}

/**
 * The plan in rules of thumb, for a manager who opens with `court`. A break's rules name those who
 * would come on or be captain if everyone before had scored nothing, and of them only those who play
 * next, since a later player loses nothing by waiting. Breaks with no rule are left out.
 */
export function describeSteps(roster: Roster, { breaks }: Search, court: Court): Step[] {
  const steps: Step[] = [];
  const blanks = roster.members.map(({ moved, expected }) => (moved ? expected : 0));
  /** Everyone who may be on court by now, each with a court that has him. */
  const holders = new Map(onCourt(court).map((member) => [member, court]));

  for (const { worth, choiceFor } of breaks.slice(1)) {
    const { day, places, armbands } = worth;
    const rescue = choiceFor(court).bestCourt(blanks) ?? court;
    const played = [...holders].filter(([member]) => member.day < day);
    const reserves = difference(onCourt(rescue), onCourt(court))
      .filter((member) => member.day === day && !member.absent)
      .sort((a, b) => places[b.index]! - places[a.index]! || a.index - b.index);

    const swaps: SwapRule[] = [];
    for (const reserve of roster.placeWeight > 0 ? reserves : []) {
      const outIds: string[] = [];
      for (const [leaver, before] of played) {
        const after = replace(roster, before, leaver, reserve);
        if (!after) continue;
        outIds.push(leaver.id);
        holders.set(reserve, after);
      }
      const under = round(worth.breakEven(reserve), 1);
      if (outIds.length === 0 || !(under > 0)) continue;
      swaps.push({ outIds, anyone: outIds.length === played.length, under, inId: reserve.id });
    }

    const heir = rescue.captain;
    const armband =
      heir?.day === day && court.captain && court.captain.day < day && roster.armbandWeight > 0
        ? {
            captainId: steps.some((step) => step.armband) ? null : court.captain.id,
            under: round(armbands[heir.index]!, 1),
            toId: heir.id,
          }
        : null;
    if (armband || swaps.length > 0) {
      steps.push({ afterDay: roster.days[day - 1]!, armband, swaps });
    }
  }
  return steps;
}
