import type { Position } from '@fba/core/api/fields';
import { toTenths } from '@fba/core/rules/money';
import { POSITIONS } from '@fba/core/rules/squad';
import { clamp, mapValues, range } from 'es-toolkit';
import type { Chance } from './chance';
import { AWKWARD_NAMES, CLUBS, freshNames } from './names';

/** How often a typical player does each thing in 40 minutes. */
const HABITS = {
  guard: { shoot: 13.8, rebound: 4.3, assist: 5.2, steal: 1.4, block: 0.2, lose: 2.8, foul: 3.9 },
  forward: { shoot: 11.8, rebound: 7, assist: 2.2, steal: 1.2, block: 0.5, lose: 1.8, foul: 4.1 },
  center: { shoot: 11.6, rebound: 9.3, assist: 1.8, steal: 1.1, block: 1.3, lose: 2.4, foul: 5.4 },
};
export type Habit = keyof typeof HABITS.guard;

const SHARE_OF_THREES: Record<Position, number> = { guard: 0.49, forward: 0.43, center: 0.1 };

/** The minutes that each place in a club's pecking order expects. */
const DEPTH_CHART: Record<Position, number[]> = {
  guard: [27, 23, 19, 15, 10, 5, 1],
  forward: [26, 22, 18, 14, 7, 2],
  center: [22, 15, 6],
};

export interface Member {
  id: string;
  name: string;
  teamId: string;
  /** His price, which moves as the season is played. */
  tenths: number;
}

export interface Player extends Member {
  position: Position;
  /** The minutes that he expects, which drift as the season is played. */
  role: number;
  habits: Record<Habit, number>;
  shareOfThrees: number;
  /** Added to his chance of making a shot. */
  touch: number;
}

export interface Club {
  id: string;
  name: string;
  color: string;
  /** Added to its chance of making a shot, and taken from its opponent's. */
  attack: number;
  defense: number;
  /** Its part of a game's possessions. */
  pace: number;
  coach: Member;
  players: Player[];
}

type Abilities = Omit<Player, 'id' | 'name' | 'teamId'>;

function drawAbilities(chance: Chance, position: Position, minutes: number): Abilities {
  const role = clamp(minutes + chance.normal(1.8), 1, 30);
  const talent = clamp((role - 19) / 13 + chance.normal(0.75), -2, 2);
  const habits = mapValues(HABITS[position], (rate, habit) => {
    const gift = habit === 'foul' ? -0.12 * talent : 0.24 * talent;
    return rate * Math.exp(gift + chance.normal(habit === 'shoot' ? 0.13 : 0.22));
  });
  const price = 4 + 0.3 * role * Math.exp(0.2 * talent) + chance.normal(0.8);
  return {
    position,
    role,
    habits,
    shareOfThrees: clamp(SHARE_OF_THREES[position] + chance.normal(0.13), 0, 0.8),
    touch: 0.012 * talent + chance.normal(0.02) + (position === 'center' ? 0.05 : 0),
    tenths: toTenths(clamp(price, 4, 16)),
  };
}

/** Twenty clubs for each step of `size`; those after the first twenty are numbered. */
export function drawClubs(chance: Chance, size: number): Club[] {
  const names = freshNames(chance);
  let playerNumber = 1000;
  const clubs = range(size).flatMap((copy) =>
    CLUBS.map(([code, name, color]): Club => {
      const id = copy === 0 ? code : `${code}${copy + 1}`;
      const attack = chance.normal(0.02);
      const defense = chance.normal(0.026);
      const coachPrice = clamp(6.8 + 60 * (attack + defense), 4, 10);
      return {
        id,
        name: copy === 0 ? name : `${name} ${copy + 1}`,
        color,
        attack,
        defense,
        pace: 36.3 + chance.normal(1.2),
        coach: {
          id: `c_${id}`,
          name: names.next().value,
          teamId: id,
          tenths: toTenths(coachPrice),
        },
        players: POSITIONS.flatMap((position) =>
          DEPTH_CHART[position].map((minutes) => ({
            id: `p_${++playerNumber}`,
            name: names.next().value,
            teamId: id,
            ...drawAbilities(chance, position, minutes),
          })),
        ),
      };
    }),
  );
  AWKWARD_NAMES.forEach((name, index) => {
    const position = POSITIONS[index % POSITIONS.length];
    clubs[index]!.players.find((player) => player.position === position)!.name = name;
  });
  return clubs;
}
