import fc from 'fast-check';
import { bestRoles } from '../../rules/roles';
import { BENCH, team } from './teams';

/** Guards, forwards and centers, with formations that they can fill. */
export const FULL_SIZE = [
  [[4, 4, 2], BENCH.bench.formations],
  [
    [4, 4, 2],
    ['3-1-1', '1-3-1', '3-0-2'],
  ],
  [
    [3, 3, 3],
    ['2-2-1', '1-1-3', '3-2-0'],
  ],
];
export const SMALL = [
  [
    [2, 2, 2],
    ['1-1-1', '2-1-0', '1-2-0'],
  ],
  [
    [3, 2, 1],
    ['2-0-1', '1-2-0'],
  ],
  [
    [3, 3, 1],
    ['2-1-1', '1-2-1'],
  ],
  [[2, 1, 1], ['1-1-1']],
  [[2, 2, 1], ['2-2-1']],
];

export const points = fc.integer({ min: -40, max: 400 }).map((tenths) => tenths / 10);

export const gameDay = (days) =>
  fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: days }) },
    { weight: 1, arbitrary: fc.constantFrom('moved', 'none') },
  );

/** Teams of these shapes under various rules, in any valid roles. */
export const teams = (shapes, player) =>
  fc.noBias(
    fc
      .record({
        shape: fc.constantFrom(...shapes),
        multiplier: fc.constantFrom(0.5, 0.5, 0.5, 0, 1, null),
        captainMultiplier: fc.constantFrom(2, 2, 2, 1.5, 1),
        players: fc.array(fc.tuple(player, fc.nat(99)), { minLength: 10, maxLength: 10 }),
      })
      .map(({ shape: [counts, formations], multiplier, captainMultiplier, players }) => {
        const bench = multiplier === null ? null : { multiplier, formations };
        const rules = { ...BENCH, bench, captainMultiplier };
        const ids = counts.flatMap((count, at) =>
          Array.from({ length: count }, (_, n) => `${'gfc'[at]}${n + 1}`),
        );
        const made = team(rules, Object.fromEntries(ids.map((id, at) => [id, players[at][0]])));
        const shuffled = ids.map((id, at) => ({
          id,
          position: made.market.get(id).slot,
          value: players[at][1],
        }));
        return { ...made, selection: { ...made.selection, ...bestRoles(rules, shuffled) } };
      }),
  );
