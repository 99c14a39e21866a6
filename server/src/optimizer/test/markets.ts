import type { Projection } from '@fba/core/api/forecasts';
import type { SeasonRules } from '@fba/core/api/league';
import type { Listing } from '@fba/core/rules/almanac';
import { formationName } from '@fba/core/rules/roles';
import { POSITIONS, type Slot } from '@fba/core/rules/squad';
import { OFFICIAL_BENCH, SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { range, round, uniq } from 'es-toolkit';
import type { Chance } from '../../../../dev/src/demo/chance';
import type { Situation } from '../pose';

export const BENCH_RULES: SeasonRules = {
  ...SAMPLE_RULES,
  tradesPerRound: 4,
  bench: OFFICIAL_BENCH,
};

type MarketEntry = Pick<Listing, 'id' | 'slot' | 'tenths'> & Partial<Listing & Projection>;

/** Round 2 with no previous fielded team. By default each entry is fit and in a club of its own. */
export function createSituation(
  rules: SeasonRules,
  entries: MarketEntry[],
  gameDays = ['day 1', 'day 2'],
): Situation {
  const members = new Map(
    entries.map((entry) => {
      const defaults = {
        name: `A. ${entry.id}`,
        teamId: entry.id,
        buyable: true,
        transferred: false,
        expectedPoints: 0,
        stdDev: 0,
        priceEstimate: entry.tenths / 10,
        reasons: [],
        gameDay: gameDays[0] ?? null,
        fixture: 'scheduled',
        playProbability: 1,
      };
      return [entry.id, { ...defaults, ...entry } as Listing & Projection];
    }),
  );
  const budget = rules.budgetCap * 10;
  const standing = { rules, round: 2, market: members, budget, previous: null };
  return { standing, projections: members, gameDays };
}

interface Attributes {
  tenths: number;
  expectedPoints: number;
  stdDev: number;
  rise: number;
}

function generateRealistic(random: Chance, pointsOffset = 0): Attributes {
  const tenths = 40 + Math.floor(140 * random.uniform() ** 2);
  const expectedPoints = round(pointsOffset + tenths / 9 + random.normal(2.5), 2);
  const stdDev = round(4 + tenths / 35 + random.normal(0.8), 2);
  return { tenths, expectedPoints, stdDev, rise: round((expectedPoints - 0.11 * tenths) / 25, 2) };
}

/** All but `realistic` are adversarial: they produce negative values or many ties. */
const GENERATORS = {
  realistic: (random) => generateRealistic(random),
  negative: (random) => generateRealistic(random, -14),
  discrete: (random) => ({
    tenths: random.pick([40, 80, 120]),
    expectedPoints: random.pick([0, 5, 10]),
    stdDev: random.pick([0, 5]),
    rise: random.pick([0, 0, 0.1]),
  }),
  proportional(random) {
    const tenths = 5 * random.pick(range(8, 36));
    return { tenths, expectedPoints: round(0.11 * tenths, 2), stdDev: 6, rise: 0 };
  },
  constant: () => ({ tenths: 80, expectedPoints: 10, stdDev: 6, rise: 0 }),
} satisfies Record<string, (random: Chance) => Attributes>;

type Distribution = keyof typeof GENERATORS;
export const DISTRIBUTIONS = Object.keys(GENERATORS) as Distribution[];

interface MarketOptions {
  rules: SeasonRules;
  distribution: Distribution;
  clubCount: number;
  playersPerPosition: number;
  dayCount: number;
}

/** A synthetic market that includes injured and unbuyable players, and moved and missing games. */
export function generateMarket(random: Chance, options: MarketOptions): Situation {
  const gameDays = range(options.dayCount).map((day) => `day ${day + 1}`);
  const clubs = range(options.clubCount).map((index) => {
    const fixture = random.happens(0.9)
      ? 'scheduled'
      : random.pick(['moved', 'moved', 'none'] as const);
    const gameDay = fixture === 'scheduled' ? (random.pick(gameDays) ?? null) : null;
    return { teamId: `club ${index}`, fixture, gameDay } as const;
  });
  const generateEntry = (slot: Slot, index: number, club = random.pick(clubs)): MarketEntry => {
    const { rise, ...attributes } = GENERATORS[options.distribution](random);
    const isAbsent = club.fixture === 'none' || (slot !== 'coach' && random.happens(0.08));
    return {
      id: `${slot} ${index}`,
      slot,
      ...club,
      ...attributes,
      buyable: random.happens(0.97),
      priceEstimate: round(attributes.tenths / 10 + rise, 2),
      ...(isAbsent && { expectedPoints: 0, stdDev: 0, playProbability: 0 }),
    };
  };
  const players = POSITIONS.flatMap((slot) =>
    range(options.playersPerPosition).map((index) => generateEntry(slot, index)),
  );
  const coaches = clubs.map((club, index) => generateEntry('coach', index, club));
  return createSituation(options.rules, [...players, ...coaches], gameDays);
}

/** Random slots, formations, multipliers and limits, with up to `maxSlotCount` per position. */
export function generateRules(random: Chance, maxSlotCount: number): SeasonRules {
  const pickInteger = (min: number, max: number): number => random.pick(range(min, max + 1));
  const slots = {
    guard: pickInteger(1, maxSlotCount),
    forward: pickInteger(1, maxSlotCount),
    center: pickInteger(0, 2),
    coach: pickInteger(0, 1),
  };
  const positions = POSITIONS.flatMap((position) => range(slots[position]).map(() => position));
  const starterCount = pickInteger(1, Math.min(5, positions.length));
  const formations = range(pickInteger(1, 3)).map(() =>
    formationName(random.shuffled(positions).slice(0, starterCount)),
  );
  const bench = { multiplier: random.pick([0, 0.25, 0.33, 0.5, 1]), formations: uniq(formations) };
  return {
    ...SAMPLE_RULES,
    slots,
    budgetCap: 9 * (positions.length + slots.coach),
    tradesPerRound: pickInteger(0, 5),
    maxPerClub: pickInteger(1, 4),
    captainMultiplier: random.pick([1, 1.5, 2, 3]),
    bench: random.happens(0.75) ? bench : null,
  };
}
