import type { Chance } from './chance';
import type { Player } from './clubs';

const INJURIES = ['Knee', 'Ankle', 'Thigh', 'Foot', 'Hamstring', 'Calf', 'Shoulder', 'Groin'];
const KNOCKS = ['Illness', 'Ankle', 'Back', 'Knee', 'Personal reasons'];
const INJURY_CHANCE = 0.03;
const KNOCK_CHANCE = 0.04;
const DOUBTFUL_IS_FIT = 0.55;

export interface Injury {
  note: string;
  /** The rounds that he is still sure to miss. At 0 he is doubtful. */
  roundsOut: number;
}

export type InjuryList = ReadonlyMap<Player, Injury>;

/** The list one round later: the injured mend, by way of a doubtful round, and others get hurt. */
export function nextInjuries(chance: Chance, players: Player[], before: InjuryList): InjuryList {
  const list = new Map<Player, Injury>();
  for (const player of players) {
    const injury = before.get(player);
    if (injury?.roundsOut) {
      list.set(player, { ...injury, roundsOut: injury.roundsOut - 1 });
    } else if (chance.happens(INJURY_CHANCE)) {
      const roundsOut = Math.ceil(2.2 * Math.exp(chance.normal(1)));
      list.set(player, { note: chance.pick(INJURIES), roundsOut });
    } else if (chance.happens(KNOCK_CHANCE)) {
      list.set(player, { note: chance.pick(KNOCKS), roundsOut: 0 });
    }
  }
  return list;
}

export const canPlay = (chance: Chance, injury: Injury | undefined): boolean =>
  !injury || (injury.roundsOut === 0 && chance.happens(DOUBTFUL_IS_FIT));
