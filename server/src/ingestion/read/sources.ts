import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { fail, warn, type Report } from '../report';
import { LIMITS, MEGABYTE } from './limits';

export interface Source {
  path: string;
  name: string;
  /** What the report calls it: its name, with the folder that it was found in. */
  label: string;
  size: number;
  modifiedAt: number;
}

export const SEASON_FILE = 'season.json';
export const REPORT_FILE = 'report.txt';

/** Leaves out hidden files and the lock files of office programs. */
export const isVisible = (name: string): boolean => !/^[.~]/.test(name);

export const isDataFile = (name: string): boolean =>
  /\.(csv|tsv|json|jsonl|ndjson|xlsx|xls|ods)$/i.test(name);

/** Warns of a directory entry that is not imported, except for the report of an earlier run. */
export function warnOfUnreadEntry(report: Report, label: string): void {
  if (basename(label) === REPORT_FILE) return;
  warn(report, { file: label }, 'Not read: it is no CSV, JSON or xlsx file.');
}

async function findSources(path: string, label: string, report: Report): Promise<Source[]> {
  try {
    const stats = await stat(path);
    if (stats.isFile())
      return [{ path, name: basename(path), label, size: stats.size, modifiedAt: stats.mtimeMs }];
    const sources: Source[] = [];
    const entries = (await readdir(path, { withFileTypes: true }))
      .filter(({ name }) => isVisible(name))
      .sort((a, b) => byName(a.name, b.name));
    const hasSeasonFile = entries.some(({ name }) => name === SEASON_FILE);
    const hasReport = entries.some(({ name }) => name === REPORT_FILE);
    for (const entry of entries) {
      const { name } = entry;
      const isSeason = !hasSeasonFile && existsSync(join(path, name, SEASON_FILE));
      // A batch in done/ or failed/ keeps the subdirectories that it was imported with.
      const isArchived = hasReport && entry.isDirectory();
      if (isDataFile(name) || isSeason || isArchived)
        sources.push(...(await findSources(join(path, name), join(label, name), report)));
      else warnOfUnreadEntry(report, join(label, name));
    }
    return sources;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    fail(
      report,
      { file: path },
      code === 'ENOENT' ? 'There is no such file or folder.' : `It can't be opened (${code}).`,
    );
    return [];
  }
}

/** Round 2 comes before round 10. */
export const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The given files, and each given folder's data files and season folders. */
export async function listSources(paths: string[], report: Report): Promise<Source[]> {
  const sources = new Map<string, Source>();
  for (const path of paths.map((one) => resolve(one))) {
    const errors = report.errors.length;
    const found = await findSources(path, basename(path), report);
    if (found.length === 0 && report.errors.length === errors)
      fail(report, { file: path }, 'This folder has no CSV, JSON or xlsx file.');
    for (const source of found) sources.set(source.path, source);
  }
  return [...sources.values()];
}

export function withinLimits(sources: Source[], report: Report): Source[] {
  const { files, fileMegabytes, batchMegabytes } = LIMITS;
  const fitting = sources.filter(
    ({ size, label }) =>
      size <= fileMegabytes * MEGABYTE ||
      fail(report, { file: label }, `It is larger than ${fileMegabytes} MB.`),
  );
  const bytes = fitting.reduce((sum, { size }) => sum + size, 0);
  if (fitting.length <= files && bytes <= batchMegabytes * MEGABYTE) return fitting;
  fail(report, {}, `A batch holds at most ${files} files and ${batchMegabytes} MB. Split it.`);
  return [];
}
