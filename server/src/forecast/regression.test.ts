import { range } from 'es-toolkit';
import { linearRegression } from 'simple-statistics';
import { createLinearFamily, LOGISTIC_FAMILY, Regression } from './regression';

const createIntercept = (prior, drift = 0) => ({ prior, drift, getValue: () => 1 });

function fitBatches(regression, batches) {
  for (const batch of batches) {
    for (const [input, target] of batch) regression.addObservation(input, target);
    regression.updateCoefficients();
  }
  return regression;
}

test('with flat priors, batches give the least-squares line of all points', () => {
  const points = range(30).map((x) => [x, 3 + 2 * x + 5 * Math.sin(x)]);
  const terms = {
    intercept: createIntercept([0, 1e4]),
    slope: { prior: [0, 1e4], getValue: (x) => x },
  };
  const regression = fitBatches(new Regression(terms, createLinearFamily(1)), [
    points.slice(0, 7),
    [],
    points.slice(7),
  ]);
  const { m: slope, b: intercept } = linearRegression(points);
  expect(regression.predictMean(50)).toBeCloseTo(intercept + 50 * slope, 5);
});

test('a prior as certain as one observation pulls it halfway', () => {
  const regression = new Regression({ intercept: createIntercept([10, 2]) }, createLinearFamily(2));
  expect(fitBatches(regression, [[[null, 20]]]).predictMean(null)).toBeCloseTo(15, 9);
});

test('drift gives a later batch the weight that a Kalman filter does', () => {
  const regression = new Regression(
    { intercept: createIntercept([0, 1], 1) },
    createLinearFamily(1),
  );
  // The variance is 0.5 after the first batch and 1.5 after the drift, so the gain is 0.6.
  expect(fitBatches(regression, [[[null, 0]], [[null, 10]]]).predictMean(null)).toBeCloseTo(6, 9);
});

test('a logistic regression converges on the observed frequency', () => {
  const batch = range(10).map((index) => [null, Number(index < 8)]);
  const regression = new Regression({ intercept: createIntercept([0, 1]) }, LOGISTIC_FAMILY);
  expect(fitBatches(regression, Array(400).fill(batch)).predictMean(null)).toBeCloseTo(0.8, 2);
});
