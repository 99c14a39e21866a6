import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import type { Database } from '../db/connection';
import { inTurn } from '../db/in-turn';
import { ingest, type IngestOptions } from './ingest';
import { readBatch } from './read/batch';
import {
  byName,
  isDataFile,
  isVisible,
  listSources,
  REPORT_FILE,
  warnOfUnreadEntry,
} from './read/sources';
import { createReport, formatReport, warn, type Report } from './report';

const ARCHIVE_DIRECTORIES = ['done', 'failed'];

const POLL_INTERVAL_MS = 500;
/** Consecutive polls without a change after which the files are imported. */
const STABLE_POLL_COUNT = 8;
/** Further polls before a truncated file is imported anyway, or a failed import is retried. */
const RETRY_POLL_COUNT = 30;

async function listEntryPaths(importDirectory: string): Promise<string[]> {
  await mkdir(importDirectory, { recursive: true });
  return (await readdir(importDirectory))
    .filter((name) => isVisible(name) && !ARCHIVE_DIRECTORIES.includes(name))
    .sort(byName)
    .map((name) => join(importDirectory, name));
}

/** Maps each data file, and each subdirectory with data files, to its sizes and modification times. */
async function getFingerprints(importDirectory: string): Promise<Map<string, string>> {
  const fingerprints = new Map<string, string>();
  for (const path of await listEntryPaths(importDirectory)) {
    const sources = await listSources([path], createReport());
    const dataFiles = sources.filter(({ name }) => isDataFile(name));
    if (dataFiles.length > 0) fingerprints.set(path, JSON.stringify(dataFiles));
  }
  return fingerprints;
}

/** Moves `paths` and the report to a new timestamped archive directory, and returns its path. */
async function archiveFiles(
  importDirectory: string,
  paths: string[],
  report: Report,
  now: number,
): Promise<string> {
  const parent = join(importDirectory, report.ok ? 'done' : 'failed');
  await mkdir(parent, { recursive: true });
  const timestamp = new Date(now).toISOString().slice(0, 19).replaceAll(':', '');
  const collisionCount = (await readdir(parent)).filter((name) =>
    name.startsWith(timestamp),
  ).length;
  const target = join(
    parent,
    collisionCount > 0 ? `${timestamp}-${collisionCount + 1}` : timestamp,
  );
  await mkdir(target);
  await writeFile(join(target, REPORT_FILE), `${formatReport(report)}\n`);
  for (const path of paths) await rename(path, join(target, basename(path)));
  return target;
}

/**
 * Imports the absolute `requestedPaths`, or the contents of `importDirectory` if there are none.
 * Imported entries of `importDirectory` are then archived, unless they were modified during the run.
 */
export async function ingestAndArchive(
  db: Database,
  importDirectory: string,
  requestedPaths: string[],
  options: IngestOptions,
): Promise<Report> {
  const targets = requestedPaths.length > 0 ? requestedPaths : [importDirectory];
  const isWholeDirectory = targets.includes(importDirectory);
  if (!isWholeDirectory && targets.every((path) => dirname(path) !== importDirectory))
    return ingest(db, targets, options);

  // A concurrent run blocks on this lock, and then lists only the files that this one left.
  return inTurn(db, 'import directory', async () => {
    const before = await getFingerprints(importDirectory);
    const paths = targets.flatMap((path) => (path === importDirectory ? [...before.keys()] : path));
    const report =
      paths.length > 0 ? await ingest(db, paths, options) : createReport(options.dryRun);
    const after = await getFingerprints(importDirectory);

    if (isWholeDirectory) {
      for (const path of await listEntryPaths(importDirectory))
        if (!after.has(path)) warnOfUnreadEntry(report, basename(path));
    }
    const unmodifiedPaths = [...before.keys()].filter(
      (path) => paths.includes(path) && after.get(path) === before.get(path),
    );
    if (options.dryRun || unmodifiedPaths.length === 0) return report;
    try {
      report.movedTo = await archiveFiles(importDirectory, unmodifiedPaths, report, options.now);
    } catch (error) {
      // The import is already committed, so its report must still reach the operator.
      warn(report, {}, `The files could not be moved: ${(error as Error).message}.`);
    }
    return report;
  });
}

/**
 * Yields the entry names in `importDirectory` whenever they have stopped changing. It polls, since
 * network shares and container mounts emit no file system events.
 */
export async function* watchImportDirectory(
  importDirectory: string,
  waitForNextPoll = (): Promise<void> => sleep(POLL_INTERVAL_MS),
): AsyncGenerator<string[]> {
  let previous = new Map<string, string>();
  let stableCount = 0;
  for (;;) {
    const current = await getFingerprints(importDirectory);
    stableCount = current.size > 0 && isEqual(current, previous) ? stableCount + 1 : 0;
    previous = current;

    const paths = [...current.keys()];
    const extraCount = stableCount - STABLE_POLL_COUNT;
    const isComplete = extraCount === 0 && !(await readBatch(paths, createReport())).cutShort;
    const isRetryDue = extraCount > 0 && extraCount % RETRY_POLL_COUNT === 0;
    if (isComplete || isRetryDue) yield paths.map((path) => basename(path));
    await waitForNextPoll();
  }
}
