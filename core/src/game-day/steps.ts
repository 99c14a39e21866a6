import { maxBy, round } from 'es-toolkit';
import { benchOf, exchange, isLegal, onCourt, type Court } from './court';
import type { Member, Roster } from './roster';
import type { Worth } from './worth';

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
function canReplace(roster: Roster, court: Court, leaver: Member, reserve: Member): boolean {
  const direct = exchange(court, leaver, reserve);
  return onCourt(direct).some((via) =>
    isLegal(roster, court, exchange(direct, reserve, via), reserve.day),
  );
}

/**
 * The plan in rules of thumb, for a manager who opens with `court`. Each break brings on only those
 * who play next, since a later player loses nothing by waiting. Breaks with no rule are left out.
 */
export function describeSteps(roster: Roster, worths: readonly Worth[], court: Court): Step[] {
  const steps: Step[] = [];
  /** Everyone who may be on court by now, each with a court that has him. */
  const holders = new Map(onCourt(court).map((member) => [member, court]));

  for (const worth of worths.slice(1)) {
    const { day, armbands } = worth;
    const playsNext = (member: Member): boolean => member.day === day && !member.absent;
    const played = [...holders].filter(([member]) => member.day < day);

    const swaps: SwapRule[] = [];
    for (const reserve of benchOf(roster, court).filter(playsNext)) {
      const leavers = played.filter(([member, his]) => canReplace(roster, his, member, reserve));
      const likeliest = maxBy(leavers, ([member]) => -member.expected);
      if (!likeliest) continue;
      holders.set(reserve, exchange(likeliest[1], likeliest[0], reserve));
      const under = round(worth.breakEven(reserve), 1);
      if (roster.placeWeight === 0 || !Number.isFinite(under)) continue;
      const outIds = leavers.map(([member]) => member.id);
      swaps.push({ outIds, anyone: leavers.length === played.length, under, inId: reserve.id });
    }
    swaps.sort((a, b) => b.under - a.under);

    const { captain } = court;
    const heir = maxBy(
      roster.members.filter(
        (member) => playsNext(member) && roster.formations.some((one) => one[member.position]),
      ),
      ({ index }) => armbands[index]!,
    );
    const armband =
      heir && captain && captain.day < day && roster.armbandWeight > 0
        ? {
            captainId: steps.some((step) => step.armband) ? null : captain.id,
            under: round(armbands[heir.index]!, 1),
            toId: heir.id,
          }
        : null;
    if (armband || swaps.length > 0)
      steps.push({ afterDay: roster.days[day - 1]!, armband, swaps });
  }
  return steps;
}
