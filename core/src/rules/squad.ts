import type { Position } from '../api/fields';
import type { SeasonRules } from '../api/league';
import type { Selection, Squad } from '../api/lineups';

export const POSITIONS = ['guard', 'forward', 'center'] as const satisfies Position[];

export type Slot = Position | 'coach';
export const SLOTS = [...POSITIONS, 'coach'] as const satisfies Slot[];

export const EMPTY_SELECTION: Selection = {
  playerIds: [],
  coachId: null,
  captainId: null,
  benchIds: [],
  sixthManId: null,
};

/** The players, then the coach. */
export const membersOf = ({ playerIds, coachId }: Squad): string[] =>
  coachId === null ? playerIds : [...playerIds, coachId];

export const squadSize = ({ slots }: SeasonRules): number =>
  SLOTS.reduce((size, slot) => size + slots[slot], 0);

export function selectionOf(lineup: Selection): Selection {
  const { playerIds, coachId, captainId, benchIds, sixthManId } = lineup;
  return { playerIds, coachId, captainId, benchIds, sixthManId };
}

const sameIds = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every((id) => b.includes(id)) && b.every((id) => a.includes(id));

export const sameSelection = (a: Selection, b: Selection): boolean =>
  sameIds(a.playerIds, b.playerIds) &&
  sameIds(a.benchIds, b.benchIds) &&
  a.coachId === b.coachId &&
  a.captainId === b.captainId &&
  a.sixthManId === b.sixthManId;
