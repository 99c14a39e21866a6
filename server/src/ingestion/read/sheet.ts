import { formatCount } from '@fba/core/format-count';
import * as v from 'valibot';
import { fail, quote, warn, type FileSummary, type Place, type Report } from '../report';
import { CELLS, type Values } from './cells';
import { knownHeader, type Field } from './columns';
import { kindOf, KINDS, type Kind } from './kinds';
import { LIMITS } from './limits';
import type { Source } from './sources';
import type { Table } from './table';

/** A `faulty` row has had its error. It is still matched, so that one run names every error. */
export type Entry = Values & { row: number; faulty?: true };

/** A table whose kind is known and whose cells are typed. */
export interface Sheet {
  source: Source;
  part?: string;
  kind: Kind;
  /** As the file spells them. */
  headers: Partial<Record<Field, string>>;
  entries: Entry[];
  /** The round of rows that name none. */
  round?: number;
  /** `round` comes from a name or an option that also covers other sheets. */
  isRoundShared?: boolean;
  inSeasonFolder?: boolean;
  summary: FileSummary;
}

export const placeOf = (sheet: Sheet, entry?: Entry, ...fields: Field[]): Place => ({
  file: sheet.summary.file,
  row: entry?.row,
  column: fields.map((field) => sheet.headers[field]).find(Boolean) ?? fields[0],
});

const EMPTY = /^([-–—]*|#?n\/a|na|null|nan|none)$/i;

/** Strips padding, invisible characters and a spreadsheet's text escapes (`="007"`, `'007`). */
const normalizeCell = (cell: string): string =>
  /^[\w.]*$/.test(cell)
    ? cell
    : cell
        .replace(/[\u00AD\u200B\u200E\u200F\uFEFF]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^=?"([^"]*)"$|^'(?=[\d+-])/, '$1')
        .normalize('NFKC');

function columnsOf(header: string[]): Map<Field, number> {
  const known = header.flatMap((name, index) => {
    const match = knownHeader(name);
    return match ? [{ ...match, index }] : [];
  });
  known.sort((a, b) => b.rank - a.rank || b.index - a.index);
  return new Map(known.map(({ field, index }) => [field, index]));
}

/** Filters out separators, repeated headers, totals and comments, and rejects misaligned rows. */
function getDataRows(
  { header, rows }: Table,
  kind: Kind,
  file: string,
  report: Report,
): Table['rows'] {
  const width = header.findLastIndex((name) => name.trim() !== '') + 1;
  const requiresAllCells = kind === 'box scores' || kind === 'prices';
  return rows.filter(({ row, cells }) => {
    const first = cells.find((cell) => /[\p{L}\p{N}]/u.test(cell))?.trim();
    if (
      !first ||
      cells.every((cell, index) => normalizeCell(cell) === normalizeCell(header[index] ?? ''))
    )
      return false;
    if (/^((grand )?totals?:?$|# )/i.test(first))
      return warn(report, { file, row }, `${quote(first)} is no data, and was skipped.`);
    const hasExtraCells = cells.slice(header.length).some((cell) => cell.trim() !== '');
    if (!hasExtraCells && (cells.length >= width || !requiresAllCells)) return true;
    const advice = hasExtraCells
      ? 'Put quotes around a value that holds the separator.'
      : 'Was the file cut short?';
    return fail(
      report,
      { file, row },
      `It has ${formatCount(cells.length, 'cell')}, and the header has ${width}. ${advice}`,
    );
  });
}

function readColumn(sheet: Sheet, field: Field, column: string[], report: Report): void {
  const schema = v.pipe(
    v.string(),
    v.maxLength(LIMITS.cellLength, `is longer than ${LIMITS.cellLength} characters`),
    CELLS[field](column) as v.GenericSchema<string, unknown>,
  );
  // A column repeats few values, so each is parsed once.
  const parsed = new Map<string, v.SafeParseResult<typeof schema> | null>();
  sheet.entries.forEach((entry, index) => {
    const cell = column[index] ?? '';
    let result = parsed.get(cell);
    if (result === undefined) {
      // Three capitals may be a club's code.
      const isEmpty = EMPTY.test(cell) && !/^[A-Z]{3}$/.test(cell);
      result = isEmpty ? null : v.safeParse(schema, cell, { abortEarly: true });
      parsed.set(cell, result);
    }
    if (result?.success) (entry as Record<Field, unknown>)[field] = result.output;
    else if (result) {
      entry.faulty = true;
      fail(report, placeOf(sheet, entry, field), `${quote(cell)} ${result.issues[0].message}.`);
    }
  });
}

/** Undefined for a table of no known kind. `file` is what the report calls it. */
export function readSheet(
  table: Table,
  source: Source,
  file: string,
  report: Report,
): Sheet | undefined {
  const header = table.header.map((name) => normalizeCell(name).slice(0, 100));
  const columns = columnsOf(header);
  const name = `${source.name} ${table.part ?? ''}`;
  const saysNobody = header.length === 0 && /injur/i.test(table.part ?? source.name);
  const kind = saysNobody ? 'injuries' : kindOf([...columns.keys()], name);
  if (!kind) return undefined;

  const wanted: Field[] = ['season', ...KINDS[kind]];
  const used = [...columns].filter(([field]) => wanted.includes(field));
  const isUsed = (index: number): boolean => used.some(([, column]) => column === index);
  const rows = getDataRows(table, kind, file, report);
  if (table.rows.length === 0 && kind !== 'injuries') warn(report, { file }, 'It has no rows.');
  const sheet: Sheet = {
    source,
    part: table.part,
    kind,
    headers: Object.fromEntries(used.map(([field, index]) => [field, header[index]])),
    entries: rows.map(({ row }) => ({ row })),
    summary: {
      file,
      takenFor: kind,
      rounds: [],
      rows: rows.length,
      used: header.filter((_, index) => isUsed(index)),
      ignored: header.filter((title, index) => title !== '' && !isUsed(index)),
    },
  };
  for (const [field, index] of used) {
    const twin = header.findLastIndex(
      (title) => knownHeader(title) === knownHeader(header[index] ?? ''),
    );
    if (rows.some(({ cells }) => cells[twin] !== cells[index]))
      fail(report, placeOf(sheet, undefined, field), 'Two columns have this header. Remove one.');
    readColumn(
      sheet,
      field,
      rows.map(({ cells }) => normalizeCell(cells[index] ?? '')),
      report,
    );
  }
  return sheet;
}

export function noteRound({ summary }: Sheet, round: number): void {
  if (!summary.rounds.includes(round)) summary.rounds.push(round);
}

/** For a column that turns out to be of no use once its rows have been looked at. */
export function ignoreColumn({ headers, entries, summary }: Sheet, field: Field): void {
  const header = headers[field];
  if (!header) return;
  for (const entry of entries) delete entry[field];
  delete headers[field];
  summary.used = summary.used.filter((used) => used !== header);
  summary.ignored = [header, ...summary.ignored];
}
