import { inSeat, type Case, type Item } from './model';

/** Picking nobody scores this many times worse than any lineup, so a blend sheds it if it can. */
const NOBODY = -1e4;
const TINY = 1e-9;

/**
 * Finds the prices that make a case's bound tightest, by column generation. It keeps the best blend
 * of the lineups shown to it that is within the caps on average, which is a small linear program;
 * that program's dual values are the prices. Poor prices cost time, never exactness.
 */
export class PriceFinder {
  /** What the blend scores. No prices give a lower bound than this. */
  score: number;
  /** One for each resource; none is negative. */
  prices: number[];
  private readonly subject: Case;
  /** The simplex basis. Its rows are the resources, and last the shares, which add up to 1. */
  private readonly basis: { score: number; level: number; inverse: number[] }[];

  constructor(subject: Case, reach: number) {
    const levels = [...subject.caps, 1];
    this.subject = subject;
    this.score = NOBODY * reach;
    this.prices = subject.caps.map(() => 0);
    this.basis = levels.map((level, row) => ({
      score: row < subject.caps.length ? 0 : this.score,
      level,
      inverse: levels.map((_, column) => (column === row ? 1 : 0)),
    }));
  }

  /** Takes a lineup into the blend, and updates the prices. */
  blend(lineup: Item[]): void {
    const { seats, caps, penalty } = this.subject;
    const column = [...caps.map(() => 0), 1];
    let score = -penalty;
    lineup.forEach(({ merit, outlay, uses }, seat) => {
      score += inSeat(merit, seats[seat]!) - outlay;
      for (const use of uses) column[use.resource]! += inSeat(use, seats[seat]!);
    });

    let duals = this.pivot(column, score);
    // A negative price means that the blend gains by leaving some of that resource unused.
    for (let tries = 0; tries < caps.length; tries++) {
      const loose = caps.findIndex((_, resource) => duals[resource]! < -TINY);
      if (loose < 0) break;
      const unused = column.map((_, row) => (row === loose ? 1 : 0));
      duals = this.pivot(unused, 0);
    }
    this.prices = caps.map((_, resource) => Math.max(0, duals[resource]!));
    this.score = this.basis.reduce((sum, { score, level }) => sum + score * level, 0);
  }

  /** One step of the revised simplex method. Returns the dual values after it. */
  private pivot(column: number[], score: number): number[] {
    const { basis } = this;
    const rates = basis.map(({ inverse }) => dot(inverse, column));
    let leaving = -1;
    let step = Infinity;
    rates.forEach((rate, row) => {
      const room = rate > TINY ? basis[row]!.level / rate : Infinity;
      if (room < step) [leaving, step] = [row, room];
    });

    if (leaving >= 0) {
      const inverse = basis[leaving]!.inverse.map((value) => value / rates[leaving]!);
      basis.forEach((entry, row) => {
        entry.level -= rates[row]! * step;
        addTo(entry.inverse, -rates[row]!, inverse);
      });
      basis[leaving] = { score, level: step, inverse };
    }
    const duals = column.map(() => 0);
    for (const entry of basis) addTo(duals, entry.score, entry.inverse);
    return duals;
  }
}

function dot(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

function addTo(target: number[], factor: number, source: number[]): void {
  if (factor === 0) return;
  for (let index = 0; index < target.length; index++) target[index]! += factor * source[index]!;
}
