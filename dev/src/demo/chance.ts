import { randomLcg, randomNormal } from 'd3-random';
import { sumBy } from 'es-toolkit';

/** One seeded stream of luck. */
export interface Chance {
  uniform(): number;
  normal(spread: number): number;
  happens(probability: number): boolean;
  /** One of a list that is not empty, in proportion to its weight. */
  pick<Item>(items: readonly Item[], weightOf?: (item: Item) => number): Item;
  shuffled<Item>(items: readonly Item[]): Item[];
}

export function createChance(seed: number): Chance {
  const uniform = randomLcg(seed);
  const standard = randomNormal.source(uniform)();
  return {
    uniform,
    normal: (spread) => spread * standard(),
    happens: (probability) => uniform() < probability,
    pick(items, weightOf = () => 1) {
      let left = uniform() * sumBy(items, (item) => weightOf(item));
      return items.find((item) => (left -= weightOf(item)) < 0) ?? items[0]!;
    },
    shuffled: (items) =>
      items
        .map((item) => ({ item, place: uniform() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
