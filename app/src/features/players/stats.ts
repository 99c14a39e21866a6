import type { LogRow } from '@fba/core/api/league';

/** Where each statistic stands in a row of the game log. */
const COLUMNS = { FP: 10, MIN: 3, PTS: 4, REB: 5, AST: 6, STL: 7, BLK: 8, TO: 9 } as const;

export type Statistic = keyof typeof COLUMNS;
export const STATISTICS = Object.keys(COLUMNS) as Statistic[];

export const statOf = (row: LogRow, statistic: Statistic): number | null => row[COLUMNS[statistic]];

/** A game in which either figure is unknown counts in neither sum. */
function ratio(
  log: LogRow[],
  statistic: Statistic,
  divisorOf: (row: LogRow) => number | null,
): number | null {
  let total = 0;
  let divisor = 0;
  for (const row of log) {
    const [value, share] = [statOf(row, statistic), divisorOf(row)];
    if (value === null || share === null) continue;
    total += value;
    divisor += share;
  }
  return divisor > 0 ? total / divisor : null;
}

export const perGame = (log: LogRow[], statistic: Statistic): number | null =>
  ratio(log, statistic, () => 1);

export function per40(log: LogRow[], statistic: Statistic): number | null {
  const perMinute = ratio(log, statistic, (row) => statOf(row, 'MIN'));
  return perMinute && perMinute * 40;
}
