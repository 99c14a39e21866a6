import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import type { Market } from './almanac';
import { formationName, parseFormation, roleOf, type Role } from './roles';
import { membersOf, SLOTS, type Slot } from './squad';

export interface Place {
  slot: Slot;
  role: Role;
  id: string | null;
}

/** A lineup while it is being built: an empty place keeps its position and role. */
export interface Board {
  places: Place[];
  captainId: string | null;
}

export const formationOf = ({ places }: Board): string =>
  formationName(places.filter(({ role }) => role === 'starter').map(({ slot }) => slot));

/** The armband stays only on a starter. */
function settled(places: Place[], captainId: string | null): Board {
  const starts = places.some(({ id, role }) => id === captainId && role === 'starter');
  return { places, captainId: starts ? captainId : null };
}

const ROLES_BY_PRIORITY: Role[] = ['starter', 'sixthMan', 'bench'];

/** Applies `formation` with the fewest role changes. The captain is the last starter to be demoted. */
export function withFormation({ places, captainId }: Board, formation: string): Board {
  const vacancies = parseFormation(formation);
  const getPriority = ({ id, role }: Place): number =>
    id !== null && id === captainId ? -1 : ROLES_BY_PRIORITY.indexOf(role);
  const roles = new Map<Place, Role>();
  const reserves: Place[] = [];
  for (const place of [...places].sort((a, b) => getPriority(a) - getPriority(b))) {
    if (place.slot === 'coach') continue;
    if (vacancies[place.slot]-- > 0) roles.set(place, 'starter');
    else reserves.push(place);
  }
  const sixthMan = reserves.find(({ role }) => role === 'sixthMan') ?? reserves[0];
  for (const place of reserves) roles.set(place, place === sixthMan ? 'sixthMan' : 'bench');
  return settled(
    places.map((place) => ({ ...place, role: roles.get(place) ?? place.role })),
    captainId,
  );
}

export function boardOf(rules: SeasonRules, market: Market, selection: Selection): Board {
  const places = SLOTS.flatMap((slot) => {
    const ids = membersOf(selection).filter((id) => market.get(id)?.slot === slot);
    // A position that was corrected after the lineup was saved can leave one too many in a row.
    return Array.from({ length: Math.max(rules.slots[slot], ids.length) }, (_, index): Place => {
      const id = ids[index] ?? null;
      if (id !== null) return { slot, id, role: roleOf(rules, selection, id) };
      return { slot, id, role: slot === 'coach' ? slot : rules.bench ? 'bench' : 'starter' };
    });
  });
  const board = settled(places, selection.captainId);
  const formations = rules.bench?.formations;
  const formation = formations?.find((name) => name === formationOf(board)) ?? formations?.[0];
  return formation ? withFormation(board, formation) : board;
}

export function selectionOn({ places, captainId }: Board): Selection {
  const idsIn = (...roles: Role[]): string[] =>
    places.flatMap(({ id, role }) => (id !== null && roles.includes(role) ? id : []));
  return {
    playerIds: idsIn(...ROLES_BY_PRIORITY),
    coachId: idsIn('coach')[0] ?? null,
    captainId,
    benchIds: idsIn('bench'),
    sixthManId: idsIn('sixthMan')[0] ?? null,
  };
}

/** Puts someone in a place, or with null empties it. Whoever replaces the captain takes the armband. */
export function withMember({ places, captainId }: Board, index: number, id: string | null): Board {
  const wasCaptain = captainId !== null && places[index]?.id === captainId;
  return settled(
    places.map((place, at) => (at === index ? { ...place, id } : place)),
    wasCaptain ? id : captainId,
  );
}

/** Two places trade roles. Whoever comes on for the captain takes the armband. */
export function withSwap({ places, captainId }: Board, first: number, second: number): Board {
  const [a, b] = [places[first], places[second]];
  if (!a || !b) return { places, captainId };
  const swapped = places.map((place) =>
    place === a ? { ...a, role: b.role } : place === b ? { ...b, role: a.role } : place,
  );
  if (captainId === null) return { places: swapped, captainId };
  return settled(swapped, captainId === a.id ? b.id : captainId === b.id ? a.id : captainId);
}

/** The places with which this one can trade roles and leave a listed formation. */
export function swapsFor(rules: SeasonRules, board: Board, index: number): number[] {
  const own = board.places[index]?.role;
  return board.places.flatMap(({ role }, other) => {
    if (role === own || role === 'coach' || own === 'coach') return [];
    return rules.bench?.formations.includes(formationOf(withSwap(board, index, other)))
      ? other
      : [];
  });
}

/** The first empty place from this one on, going round. */
export function nextEmptyPlace({ places }: Board, from: number): number | undefined {
  return places
    .map((_, step) => (from + step) % places.length)
    .find((index) => places[index]?.id === null);
}
