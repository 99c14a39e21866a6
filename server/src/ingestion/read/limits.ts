/** Each is far above real use: a whole season's box scores are 0.5 MB, 9,000 rows and 23 columns. */
export const LIMITS = {
  files: 2000,
  fileMegabytes: 20,
  batchMegabytes: 100,
  unpackedMegabytes: 100,
  rows: 200_000,
  columns: 200,
  cells: 5_000_000,
  jsonDepth: 8,
  cellLength: 500,
  rounds: 200,
  seasonClubs: 500,
  seasonMembers: 10_000,
  seasonGames: 10_000,
  seasonAliases: 10_000,
  nameWords: 10,
};

export const MEGABYTE = 1_000_000;

/** A file that can't be read at all. The message is for the operator. */
export class Unreadable extends Error {}

/** Unreadable in a way that a file which is still being written would be. */
export class CutShort extends Unreadable {}

export function checkSize(what: 'rows' | 'columns' | 'cells', count: number): void {
  if (count > LIMITS[what])
    throw new Unreadable(`It has more than ${LIMITS[what].toLocaleString('en')} ${what}.`);
}
