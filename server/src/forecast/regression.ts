import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface Term<Input> {
  /** The mean and standard deviation of the coefficient before any data. */
  prior: [mean: number, stdDev: number];
  getValue(input: Input): number;
}

/** A generalized linear model's family, with its canonical link. */
interface Family {
  dispersion: number;
  getMean(linearPredictor: number): number;
  getUnitVariance(mean: number): number;
}

export const LOGISTIC_FAMILY: Family = {
  dispersion: 1,
  getMean: (logOdds) => 1 / (1 + Math.exp(-logOdds)),
  getUnitVariance: (probability) => probability * (1 - probability),
};

export const createLinearFamily = (noiseStdDev: number): Family => ({
  dispersion: noiseStdDev ** 2,
  getMean: (linearPredictor) => linearPredictor,
  getUnitVariance: () => 1,
});

/**
 * A Bayesian regression fitted batch by batch, with one Newton step a batch. For a linear family
 * the result equals a ridge regression on all observations, shrunk towards the priors.
 */
export class Regression<Input> {
  private readonly terms: Term<Input>[];
  private readonly family: Family;
  private readonly coefficients: Float64Array;
  /** Only the lower triangle is filled. */
  private readonly precision: Float64Array[];
  private readonly gradient: Float64Array;
  /** The terms' values for the latest input, reused so that an observation allocates nothing. */
  private readonly values: Float64Array;

  constructor(terms: Record<string, Term<Input>>, family: Family) {
    this.terms = Object.values(terms);
    this.family = family;
    this.coefficients = Float64Array.from(this.terms, ({ prior: [mean] }) => mean);
    this.precision = this.terms.map(({ prior: [, stdDev] }, index) =>
      new Float64Array(index + 1).fill(1 / stdDev ** 2, index),
    );
    this.gradient = new Float64Array(this.terms.length);
    this.values = new Float64Array(this.terms.length);
  }

  predictMean(input: Input): number {
    const { terms, values, coefficients } = this;
    let linearPredictor = 0;
    for (let index = 0; index < terms.length; index++) {
      const value = terms[index]!.getValue(input);
      values[index] = value;
      linearPredictor += value * coefficients[index]!;
    }
    return this.family.getMean(linearPredictor);
  }

  /** Predictions change only at `updateCoefficients`. */
  addObservation(input: Input, target: number): void {
    const { values, gradient, precision, family } = this;
    const mean = this.predictMean(input);
    const curvature = family.getUnitVariance(mean) / family.dispersion;
    const slope = (target - mean) / family.dispersion;
    for (let row = 0; row < values.length; row++) {
      const value = values[row]!;
      if (value === 0) continue;
      gradient[row]! += value * slope;
      const precisionRow = precision[row]!;
      for (let column = 0; column <= row; column++) {
        precisionRow[column]! += curvature * value * values[column]!;
      }
    }
  }

  updateCoefficients(): void {
    const { precision, gradient, coefficients } = this;
    const matrix = precision.map((values, row) =>
      precision.map((mirrored, column) => values[column] ?? mirrored[row]!),
    );
    const step = new CholeskyDecomposition(matrix).solve(Matrix.columnVector([...gradient]));
    step.to1DArray().forEach((change, index) => (coefficients[index]! += change));
    gradient.fill(0);
  }
}
