import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface Term<Input> {
  /** The mean and standard deviation of the coefficient before any data. */
  prior: [mean: number, stdDev: number];
  /**
   * The standard deviation of the coefficient's change between batches. By default it is
   * constant.
   */
  drift?: number;
  getValue(input: Input): number;
}

/** A generalized linear model's family, with its canonical link. */
interface Family {
  dispersion: number;
  getMean(linearPredictor: number): number;
  getCurvature(mean: number, target: number): number;
}

export const LOGISTIC_FAMILY: Family = {
  dispersion: 1,
  getMean: (logOdds) => 1 / (1 + Math.exp(-logOdds)),
  // The true curvature, p(1 - p), vanishes for a confident miss, and the Newton step then
  // overshoots.
  getCurvature: (probability, target) =>
    Math.max(probability * (1 - probability), (target - probability) ** 2),
};

export const createLinearFamily = (noiseStdDev: number): Family => ({
  dispersion: noiseStdDev ** 2,
  getMean: (linearPredictor) => linearPredictor,
  getCurvature: () => 1,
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

  /** Returns the prediction for `input`. Predictions change only at `updateCoefficients`. */
  addObservation(input: Input, target: number): number {
    const { values, gradient, precision, family } = this;
    const mean = this.predictMean(input);
    const curvature = family.getCurvature(mean, target) / family.dispersion;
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
    return mean;
  }

  updateCoefficients(): void {
    if (this.gradient.some((slope) => slope !== 0)) this.takeNewtonStep();
    for (const [index, { drift }] of this.terms.entries()) {
      if (drift) this.addVariance(index, drift ** 2);
    }
  }

  private takeNewtonStep(): void {
    const { precision, gradient, coefficients } = this;
    const matrix = precision.map((_, column) => this.getPrecisionColumn(column));
    const step = new CholeskyDecomposition(matrix).solve(Matrix.columnVector([...gradient]));
    step.to1DArray().forEach((change, index) => (coefficients[index]! += change));
    gradient.fill(0);
  }

  private getPrecisionColumn(column: number): number[] {
    return this.precision.map((values, row) => values[column] ?? this.precision[column]![row]!);
  }

  /**
   * Adds `variance` to one coefficient's, by the Sherman-Morrison formula on the precision
   * matrix.
   */
  private addVariance(index: number, variance: number): void {
    const vector = this.getPrecisionColumn(index);
    const denominator = 1 / variance + vector[index]!;
    for (const [row, values] of this.precision.entries()) {
      for (let column = 0; column <= row; column++) {
        values[column]! -= (vector[row]! * vector[column]!) / denominator;
      }
    }
  }
}
