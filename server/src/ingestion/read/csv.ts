import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROWS } from './columns';
import { checkSize, CutShort, LIMITS } from './limits';
import { parseGrid, type Table } from './table';

const SEPARATORS = [',', ';', '\t', '|'];

/** The one that yields known headers. Counting separators is misled by titles and decimal commas. */
function separatorOf(text: string): string | undefined {
  const start = text.slice(0, 20_000);
  const known = SEPARATORS.map(
    (delimiter) =>
      findHeader(Papa.parse<string[]>(start, { delimiter, skipEmptyLines: 'greedy' }).data).known,
  );
  return SEPARATORS[known.indexOf(Math.max(...known))];
}

/** A spreadsheet may save a million empty rows after its data. They don't count towards the limit. */
function trimTrailingEmptyRows(text: string): string {
  const lastValueIndex = text.search(/[^\s,;|][\s,;|]*$/);
  const rowEndIndex = text.indexOf('\n', lastValueIndex);
  return rowEndIndex === -1 ? text : text.slice(0, rowEndIndex + 1);
}

export function csvTables(raw: string): Table[] {
  const text = trimTrailingEmptyRows(raw.replace(/\r+\n?/g, '\n'));
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    preview: LIMITS.rows + HEADER_SEARCH_ROWS,
  });
  if (meta.truncated) checkSize('rows', data.length);
  if (errors[0])
    throw new CutShort(`A quotation mark in row ${(errors[0].row ?? 0) + 1} is not closed.`);
  const table = parseGrid(data);
  return table ? [table] : [];
}
