import type { Position } from '../api/fields';
import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import { POSITIONS } from './squad';

export type Role = 'starter' | 'sixthMan' | 'bench' | 'coach';
export type Formation = Record<Position, number>;
export type Roles = Pick<Selection, 'captainId' | 'benchIds' | 'sixthManId'>;

export function parseFormation(name: string): Formation {
  const [guard = 0, forward = 0, center = 0] = name.split('-').map(Number);
  return { guard, forward, center };
}

export const formationName = (positions: readonly (string | undefined)[]): string =>
  POSITIONS.map((position) => positions.filter((held) => held === position).length).join('-');

/** Without a bench, every player is a starter. */
export function roleOf(rules: SeasonRules, selection: Selection, id: string): Role {
  if (id === selection.coachId) return 'coach';
  if (!rules.bench) return 'starter';
  if (id === selection.sixthManId) return 'sixthMan';
  return selection.benchIds.includes(id) ? 'bench' : 'starter';
}

export const startersOf = (rules: SeasonRules, selection: Selection): string[] =>
  selection.playerIds.filter((id) => roleOf(rules, selection, id) === 'starter');

/** What a member's points are multiplied by. A captain whose game was moved gets no bonus. */
export function weightOf(
  rules: SeasonRules,
  selection: Selection,
  id: string,
  moved: boolean,
): number {
  if (rules.bench && roleOf(rules, selection, id) === 'bench') return rules.bench.multiplier;
  return id === selection.captainId && !moved ? rules.captainMultiplier : 1;
}

export interface RatedPlayer {
  id: string;
  position: Position;
  value: number;
  /** His game was moved, so he gets the armband only if no other starter can. */
  moved?: boolean;
}

/** The starters, sixth man and captain that make the most of a complete set of players. */
export function bestRoles(rules: SeasonRules, players: readonly RatedPlayer[]): Roles {
  const ranked = [...players].sort((a, b) => b.value - a.value || (a.id < b.id ? -1 : 1));
  const eligible = ranked.filter((player) => !player.moved);
  const unbenched = { captainId: (eligible[0] ?? ranked[0])?.id ?? null, benchIds: [] };
  const { bench } = rules;
  if (!bench) return { ...unbenched, sixthManId: null };

  const formations = bench.formations.map(parseFormation);
  const bestLedBy = (captains: RatedPlayer[]): Roles | undefined => {
    let best: { roles: Roles; value: number } | undefined;
    for (const captain of captains) {
      for (const formation of formations) {
        const open = { ...formation };
        if (open[captain.position]-- < 1) continue;
        const [sixthMan, ...benched] = ranked.filter(
          (player) => player !== captain && open[player.position]-- < 1,
        );
        const value =
          (rules.captainMultiplier - 1) * (captain.moved ? 0 : captain.value) -
          (1 - bench.multiplier) * benched.reduce((sum, player) => sum + player.value, 0);
        if (best && value <= best.value + 1e-9) continue;
        const benchIds = benched.map((player) => player.id);
        best = {
          value,
          roles: { captainId: captain.id, sixthManId: sixthMan?.id ?? null, benchIds },
        };
      }
    }
    return best?.roles;
  };
  return bestLedBy(eligible) ?? bestLedBy(ranked) ?? { ...unbenched, sixthManId: null };
}
