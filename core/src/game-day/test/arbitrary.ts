import { range, zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { bestRoles } from '../../rules/roles';
import { BENCH_RULES, getPosition } from '../../rules/test/fixtures';
import { createTeam } from './teams';

/** `counts` is the number of guards, forwards and centers. */
export const FULL_SIZE_SHAPES = [
  { counts: [4, 4, 2], formations: BENCH_RULES.bench.formations },
  { counts: [4, 4, 2], formations: ['3-1-1', '1-3-1', '3-0-2'] },
  { counts: [3, 3, 3], formations: ['2-2-1', '1-1-3', '3-2-0'] },
];
export const SMALL_SHAPES = [
  { counts: [2, 2, 2], formations: ['1-1-1', '2-1-0', '1-2-0'] },
  { counts: [3, 2, 1], formations: ['2-0-1', '1-2-0'] },
  { counts: [3, 3, 1], formations: ['2-1-1', '1-2-1'] },
  { counts: [2, 1, 1], formations: ['1-1-1'] },
  { counts: [2, 2, 1], formations: ['2-2-1'] },
];

export const pointsArbitrary = fc.integer({ min: -40, max: 400 }).map((tenths) => tenths / 10);

export const createDayArbitrary = (dayCount) =>
  fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: dayCount }) },
    { weight: 1, arbitrary: fc.constantFrom('moved', 'none') },
  );

/** A player for `createTeam`, with any kind of fixture in a round of up to four game days. */
export const playerArbitrary = fc.tuple(
  fc.oneof({ weight: 12, arbitrary: createDayArbitrary(4) }, fc.constant('unknown')),
  pointsArbitrary,
  fc.nat(10),
  fc.constantFrom(1, 0.95, 0.42, 0),
);

/** Teams of the given shapes, under various multipliers, in random valid roles. */
export function createTeamArbitrary(shapes, player) {
  const parameters = fc.record({
    shape: fc.constantFrom(...shapes),
    multiplier: fc.constantFrom(0.5, 0.5, 0.5, 0, 1, null),
    captainMultiplier: fc.constantFrom(2, 2, 2, 1.5, 1),
    players: fc.array(player, { minLength: 10, maxLength: 10 }),
    roleValues: fc.array(fc.nat(99), { minLength: 10, maxLength: 10 }),
  });
  return fc
    .noBias(parameters)
    .map(({ shape, multiplier, captainMultiplier, players, roleValues }) => {
      const bench = multiplier === null ? null : { multiplier, formations: shape.formations };
      const rules = { ...BENCH_RULES, bench, captainMultiplier };
      const ids = ['g', 'f', 'c'].flatMap((prefix, index) =>
        range(1, shape.counts[index] + 1).map((number) => prefix + number),
      );
      const ratedPlayers = ids.map((id, index) => ({
        id,
        position: getPosition(id),
        value: roleValues[index],
      }));
      return createTeam(rules, zipObject(ids, players), bestRoles(rules, ratedPlayers));
    });
}
