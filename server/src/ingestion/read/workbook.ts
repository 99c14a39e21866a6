import { sumBy } from 'es-toolkit';
import { SPREADSHEET_EPOCH } from './dates';
import { checkSize, CutShort, LIMITS, MEGABYTE, Unreadable } from './limits';
import { parseGrid, type Table } from './table';

/** A date comes as the time on the wall, marked UTC, and a duration as a date just after the epoch. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date) || Number.isNaN(cell.getTime())) return String(cell ?? '');
  const time = Math.round(cell.getTime() / 1000) * 1000;
  const iso = new Date(time).toISOString().slice(0, 19);
  if (cell.getUTCFullYear() > 1900) return iso.replace('T00:00:00', '');
  return `${Math.floor((time - SPREADSHEET_EPOCH) / 3_600_000)}${iso.slice(13)}`;
}

/** The reader fills in every cell up to the farthest one, so a tiny file could exhaust the memory. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [tag, letters = '', row] of xml.matchAll(
    /<(?:\w+:)?(?:c|row)\s[^<>]{0,500}?\br=["']([A-Z]*)(\d+)[^<>]{0,500}>/g,
  )) {
    rows = Math.max(rows, Number(row));
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    if (!tag.endsWith('/>')) columns = Math.max(columns, column);
  }
  checkSize('columns', columns);
  return rows * Math.max(columns, 1);
}

async function checkExtent(bytes: Buffer): Promise<void> {
  const { strFromU8, unzipSync } = await import('fflate');
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > LIMITS.unpackedMegabytes * MEGABYTE)
        throw new Unreadable(`It unpacks to more than ${LIMITS.unpackedMegabytes} MB.`);
      return name.endsWith('.xml') && !name.endsWith('calcChain.xml');
    },
  });
  checkSize(
    'cells',
    sumBy(Object.values(parts), (part) => cellsSpanned(strFromU8(part))),
  );
}

export async function workbookTables(bytes: Buffer): Promise<Table[]> {
  // Loaded on demand, since most runs have no workbook.
  const { default: readWorkbook } = await import('read-excel-file/node');
  let sheets;
  try {
    await checkExtent(bytes);
    sheets = await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new CutShort('It is not a whole .xlsx workbook, or it has a password. Save it again.');
  }
  return sheets.flatMap(({ sheet, data }) => {
    const table = parseGrid(data.map((cells) => cells.map(cellText)));
    return table ? [{ ...table, part: sheet }] : [];
  });
}
