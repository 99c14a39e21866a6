import { knownHeader } from './columns';
import { checkSize, CutShort, LIMITS, Unreadable } from './limits';
import { parseGrid, type Table } from './table';

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Scans the text, since `JSON.parse` needs a gigabyte for a file of nothing but brackets. */
function checkDepth(text: string): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
    if (depth > LIMITS.jsonDepth)
      throw new Unreadable(`It is nested more than ${LIMITS.jsonDepth} levels deep.`);
  }
}

/** The message of a `JSON.parse` error, with its character offset replaced by a line number. */
function formatSyntaxError({ message }: Error, text: string, firstLine: number): string {
  const formatLine = (_: string, offset: string): string =>
    ` in line ${firstLine + text.slice(0, Number(offset)).split('\n').length - 1}`;
  return message
    .replace(/(?: in JSON)? at position (\d+).*$/, formatLine)
    .replace(/ is not valid JSON$/, '')
    .replace(/\s+/g, ' ');
}

/** `lineNumber` is given when `text` is one line of a JSON Lines file. */
function parseDocument(text: string, lineNumber?: number): unknown {
  checkDepth(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    const subject = lineNumber ? `Line ${lineNumber}` : 'It';
    const detail = formatSyntaxError(error as Error, text, lineNumber ?? 1);
    throw new CutShort(`${subject} is not valid JSON: ${detail}.`);
  }
}

/** One document, or one object a line. Empty lines become nulls, so that rows count as lines do. */
export function parseJson(text: string): unknown {
  if (!/^\{.*\}[ \t]*[\r\n]\s*\{/.test(text.trimStart())) return parseDocument(text);
  const lines = text.trimEnd().split(/\r\n?|\n/, LIMITS.rows + 1);
  checkSize('rows', lines.length);
  return lines.map((line, index) => (line.trim() ? parseDocument(line, index + 1) : null));
}

function cellText(value: unknown): string {
  if (Array.isArray(value)) return value.map(cellText).join('; ');
  return isObject(value) ? JSON.stringify(value) : String(value ?? '');
}

/** `shared` holds what the enclosing object says of every row, such as its round. */
export function recordTable(items: unknown[], shared: JsonObject, part?: string): Table {
  checkSize('rows', items.length);
  const columns = new Map<string, number>();
  const rows = items.flatMap((item, index) => {
    if (item === null) return [];
    if (!isObject(item)) throw new Unreadable(`Row ${index + 1} is not an object with fields.`);
    const cells: string[] = [];
    for (const [key, value] of Object.entries({ ...shared, ...item })) {
      const column = columns.get(key) ?? columns.size;
      checkSize('columns', columns.set(key, column).size);
      cells[column] = cellText(value);
    }
    return [{ row: index + 1, cells }];
  });
  const header = [...columns.keys()];
  checkSize('cells', header.length * rows.length);
  for (const row of rows) row.cells = header.map((_, column) => row.cells[column] ?? '');
  return { part, header, rows };
}

const SHARED_FIELDS = ['season', 'round', 'date', 'gameId', 'teamId'];

/** A list of rows, a single row, rows by id, or an object that wraps any number of such lists. */
export function jsonTables(value: unknown, outer: JsonObject = {}, part?: string): Table[] {
  if (Array.isArray(value)) {
    if (value.length === 0 || !value.every(Array.isArray)) return [recordTable(value, outer, part)];
    const table = parseGrid(value.map((cells) => cells.map(cellText)));
    return table ? [{ ...table, part }] : [];
  }
  if (!isObject(value)) throw new Unreadable('It holds neither a list nor an object.');

  const entries = Object.entries(value);
  const nested = entries.filter(([key, inner]) =>
    Array.isArray(inner)
      ? knownHeader(key)?.field !== 'gameDays' && inner.every((item) => typeof item === 'object')
      : isObject(inner),
  );
  const isRow = entries.some(([key]) => knownHeader(key)?.field === 'playerId');
  if (isRow || nested.length === 0) return [recordTable([value], outer, part)];

  const own = entries.filter(([key]) => SHARED_FIELDS.includes(knownHeader(key)?.field ?? ''));
  const shared = { ...outer, ...Object.fromEntries(own) };
  const byId = nested.flatMap(([id, inner]) =>
    isObject(inner) && !Object.values(inner).some((cell) => isObject(cell) || Array.isArray(cell))
      ? [{ id, ...inner }]
      : [],
  );
  if (byId.length === nested.length) return [recordTable(byId, shared, part)];
  checkSize('columns', nested.length);
  return nested.flatMap(([key, inner]) => jsonTables(inner, shared, key));
}
