const getGameCarryOver = (halfLife: number): number => Math.exp(-Math.LN2 / halfLife);

/** A weighted mean whose earlier observations can be discounted. */
export class RunningAverage {
  mean: number;
  weight: number;

  constructor(priorMean: number, priorWeight: number) {
    this.mean = priorMean;
    this.weight = priorWeight;
  }

  /** Adds `value` with a positive `weight`, after multiplying the earlier weight by `carryOver`. */
  blendValue(value: number, weight: number, carryOver = 1): void {
    this.weight = this.weight * carryOver + weight;
    this.mean += ((value - this.mean) * weight) / this.weight;
  }

  /** Adds one game's `value`. A game's weight halves with every `halfLife` later games. */
  addGame(value: number, halfLife: number, weight = 1): void {
    this.blendValue(value, weight, getGameCarryOver(halfLife));
  }

  /** Ages the earlier values by one game. The mean stays, and the next value moves it more. */
  skipGame(halfLife: number): void {
    this.weight *= getGameCarryOver(halfLife);
  }
}
