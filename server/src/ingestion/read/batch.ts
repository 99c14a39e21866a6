import type { SeasonRules } from '@fba/core/api/league';
import { readFile } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import { fail, quote, someOf, warn, type Report } from '../report';
import { csvTables } from './csv';
import { isObject, jsonTables, parseJson } from './json';
import { boxScoreTables, isLeagueBoxScore } from './league-box-score';
import { CutShort, Unreadable } from './limits';
import { readRules } from './season-file';
import { readSheet, type Sheet } from './sheet';
import { listSources, SEASON_FILE, withinLimits, type Source } from './sources';
import type { Table } from './table';
import { workbookTables } from './workbook';

/** Everything that was dropped together, typed but not yet matched with a season. */
export interface Batch {
  seasons: { source: Source; rules: SeasonRules | undefined }[];
  sheets: Sheet[];
  /** A file ends as one would that is still being written. */
  cutShort: boolean;
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Unreadable('It is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.');
  }
}

/** A Markdown code fence, left around a table that was pasted from a chat or a wiki. */
const CODE_FENCE = /^```\w*$/gm;

async function parseContent(name: string, bytes: Buffer): Promise<Table[] | { rules: unknown }> {
  if (/\.xlsx$/i.test(name)) return workbookTables(bytes);
  const text = stripVTControlCharacters(decode(bytes)).replace(CODE_FENCE, '');
  if (text.trim() === '') return [];
  if (!/\.(nd)?jsonl?$/i.test(name) && !/^(\{|\[\s*[[{])/.test(text.trimStart()))
    return csvTables(text);
  const value = parseJson(text);
  if (name.toLowerCase() === SEASON_FILE || (isObject(value) && 'budgetCap' in value))
    return { rules: value };
  return isLeagueBoxScore(value) ? boxScoreTables(value) : jsonTables(value);
}

function sheetsOf(tables: Table[], source: Source, report: Report): Sheet[] {
  const read = tables.map((table) => {
    const file = tables.length > 1 ? `${source.label} (${table.part})` : source.label;
    return { table, file, sheet: readSheet(table, source, file, report) };
  });
  const sheets = read.flatMap(({ sheet }) => sheet ?? []);
  const unknown = read.filter(({ table, sheet }) => !sheet && table.header.length > 0);
  if (sheets.length + unknown.length === 0) throw new CutShort('It is empty.');
  for (const { table, file } of unknown) {
    (sheets.length > 0 ? warn : fail)(
      report,
      { file },
      `Its header (${someOf(table.header.map(quote), 8)}) is not that of box scores, prices, injuries, games, deadlines, a roster or aliases.`,
    );
  }
  return sheets;
}

/** Adds one file to the batch. Whatever is wrong with its bytes goes into the report. */
export async function readSource(
  batch: Batch,
  source: Source,
  bytes: Buffer,
  report: Report,
): Promise<void> {
  try {
    const content = await parseContent(source.name, bytes);
    if ('rules' in content) {
      batch.seasons.push({ source, rules: readRules(content.rules, source.label, report) });
      return;
    }
    batch.cutShort ||= content.some(
      ({ header, rows }) => (rows.at(-1)?.cells.length ?? 0) < header.length,
    );
    batch.sheets.push(...sheetsOf(content, source, report));
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    batch.cutShort ||= error instanceof CutShort;
    fail(report, { file: source.label }, error.message);
  }
}

export async function readBatch(paths: string[], report: Report): Promise<Batch> {
  const batch: Batch = { seasons: [], sheets: [], cutShort: false };
  for (const source of withinLimits(await listSources(paths, report), report)) {
    const bytes = await readFile(source.path).catch(({ code }: NodeJS.ErrnoException) =>
      fail(report, { file: source.label }, `It can't be read (${code}).`),
    );
    if (bytes) await readSource(batch, source, bytes, report);
  }
  return batch;
}
