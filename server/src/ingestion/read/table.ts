import { sumBy } from 'es-toolkit';
import { findHeader } from './columns';
import { checkSize } from './limits';

/** What every format is read into: a header and rows, all text. */
export interface Table {
  /** A worksheet's name, or the key of a list in JSON. */
  part?: string;
  header: string[];
  rows: { row: number; cells: string[] }[];
}

/** Drops a grid's empty rows and whatever stands above its header. Undefined if nothing is left. */
export function parseGrid(grid: string[][]): Table | undefined {
  checkSize(
    'cells',
    sumBy(grid, (cells) => cells.length),
  );
  const filled = grid.flatMap((cells, index) => {
    const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    checkSize('columns', width);
    return width > 0 ? [{ row: index + 1, cells }] : [];
  });
  const { index } = findHeader(filled.map((row) => row.cells));
  const header = filled[index]?.cells;
  checkSize('rows', filled.length - index - 1);
  return header && { header, rows: filled.slice(index + 1) };
}
