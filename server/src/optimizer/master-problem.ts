const EPSILON = 1e-9;

/**
 * The restricted master problem of column generation: a linear program that finds the best convex
 * combination of the added lineups within the capacities. Solved by the revised simplex method,
 * with one row per resource and a final convexity row.
 */
export class MasterProblem {
  private readonly rowCount: number;
  /** The inverse of the basis matrix, as an array of columns. */
  private readonly basisInverse: number[][];
  private readonly basicValues: number[];
  private readonly basicScores: number[];
  private readonly duals: number[];

  /** The initial basis is the slacks and an artificial column that uses no resource. */
  constructor(capacities: number[], artificialScore: number) {
    this.rowCount = capacities.length + 1;
    this.basicValues = [...capacities, 1];
    this.basicScores = [...capacities.map(() => 0), artificialScore];
    this.duals = [...this.basicScores];
    this.basisInverse = this.duals.map((_, index) => this.createUnitVector(index));
  }

  getObjectiveValue(): number {
    return this.basicScores.reduce((sum, score, row) => sum + score * this.basicValues[row]!, 0);
  }

  /** The dual values of the resource rows, clamped to be non-negative. */
  getMultipliers(): number[] {
    return this.duals.slice(0, -1).map((dual) => Math.max(0, dual));
  }

  addColumn(usages: number[], score: number): void {
    this.pivotColumn([...usages, 1], score);
    // A negative dual value means that the row's slack variable improves the objective.
    for (let pivotCount = 0; pivotCount < this.rowCount; pivotCount++) {
      const slackRow = usages.findIndex((_, row) => this.duals[row]! < -EPSILON);
      if (slackRow < 0) break;
      this.pivotColumn(this.createUnitVector(slackRow), 0);
    }
  }

  private createUnitVector(index: number): number[] {
    return this.duals.map((_, row) => (row === index ? 1 : 0));
  }

  private multiplyByInverse(column: number[]): number[] {
    const product = column.map(() => 0);
    for (let index = 0; index < this.rowCount; index++) {
      if (column[index] === 0) continue;
      const inverseColumn = this.basisInverse[index]!;
      for (let row = 0; row < this.rowCount; row++)
        product[row]! += inverseColumn[row]! * column[index]!;
    }
    return product;
  }

  /** Moves `column` into the basis. The minimum ratio test selects the leaving row. */
  private pivotColumn(column: number[], score: number): void {
    const { rowCount, basisInverse, basicValues, basicScores, duals } = this;
    const direction = this.multiplyByInverse(column);
    let leavingRow = -1;
    let minRatio = Infinity;
    for (let row = 0; row < rowCount; row++) {
      const ratio = basicValues[row]! / direction[row]!;
      if (direction[row]! <= EPSILON || ratio >= minRatio) continue;
      minRatio = ratio;
      leavingRow = row;
    }
    if (leavingRow < 0) return;

    for (let row = 0; row < rowCount; row++) basicValues[row]! -= direction[row]! * minRatio;
    basicValues[leavingRow] = minRatio;
    basicScores[leavingRow] = score;
    for (let index = 0; index < rowCount; index++) {
      const inverseColumn = basisInverse[index]!;
      const factor = inverseColumn[leavingRow]! / direction[leavingRow]!;
      if (factor === 0) continue;
      let dual = 0;
      for (let row = 0; row < rowCount; row++) {
        inverseColumn[row] =
          row === leavingRow ? factor : inverseColumn[row]! - direction[row]! * factor;
        dual += basicScores[row]! * inverseColumn[row]!;
      }
      duals[index] = dual;
    }
  }
}
