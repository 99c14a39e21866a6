import { sumBy } from 'es-toolkit';
import { getQuantile, getStdDev, listWeightedScores } from './distribution';

describe.each([
  { playProbability: 1, mean: 20, stdDev: 10 },
  { playProbability: 0.9, mean: 4, stdDev: 5.5 },
  { playProbability: 0.42, mean: 15, stdDev: 9 },
  { playProbability: 0.05, mean: 2, stdDev: 4 },
])('%j', (distribution) => {
  const scores = listWeightedScores(distribution).map(({ points, chance }) => ({
    points: points ?? 0,
    chance,
  }));
  const expectedPoints = distribution.playProbability * distribution.mean;
  const getChance = (isMatch) =>
    sumBy(scores, ({ points, chance }) => (isMatch(points) ? chance : 0));

  test('its weighted scores have its mean', () => {
    const mean = sumBy(scores, ({ points, chance }) => points * chance);
    expect(Math.abs(mean - expectedPoints)).toBeLessThan(0.05);
  });

  test('its weighted scores have its standard deviation', () => {
    const variance = sumBy(scores, ({ points, chance }) => chance * (points - expectedPoints) ** 2);
    expect(Math.sqrt(variance) / getStdDev(distribution)).toBeCloseTo(1, 1);
  });

  test.each([0.1, 0.9])('its %f quantile splits the weighted scores there', (probability) => {
    const quantile = getQuantile(distribution, probability);
    expect(getChance((points) => points < quantile)).toBeLessThan(probability + 0.02);
    expect(getChance((points) => points <= quantile)).toBeGreaterThan(probability - 0.02);
  });
});
