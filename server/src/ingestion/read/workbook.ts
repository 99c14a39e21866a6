import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { CutShort, LIMITS, MEGABYTE, Unreadable } from './limits';
import { gridTable, type Table } from './table';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** A date comes as the time on the wall, marked UTC, and a duration as a date just after the epoch. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date) || Number.isNaN(cell.getTime())) return String(cell ?? '');
  const time = Math.round(cell.getTime() / 1000) * 1000;
  const iso = new Date(time).toISOString().slice(0, 19);
  if (cell.getUTCFullYear() > 1900) return iso.replace('T00:00:00', '');
  return `${Math.floor((time - SPREADSHEET_EPOCH) / 3_600_000)}${iso.slice(13)}`;
}

function checkUnpackedSize(bytes: Buffer): void {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  if (total > LIMITS.unpackedMegabytes * MEGABYTE)
    throw new Unreadable(`It unpacks to more than ${LIMITS.unpackedMegabytes} MB.`);
}

export async function workbookTables(bytes: Buffer): Promise<Table[]> {
  let sheets;
  try {
    checkUnpackedSize(bytes);
    sheets = await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new CutShort('It is not a whole .xlsx workbook, or it has a password. Save it again.');
  }
  return sheets.flatMap(({ sheet, data }) => {
    const table = gridTable(data.map((cells) => cells.map(cellText)));
    return table ? [{ ...table, part: sheet }] : [];
  });
}
