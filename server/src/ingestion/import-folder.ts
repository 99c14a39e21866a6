import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import type { Database } from '../db/connection';
import { ingest, type IngestOptions } from './ingest';
import { readBatch } from './read/batch';
import { byName, isDataFile, isVisible, listSources } from './read/sources';
import { createReport, formatReport, type Report } from './report';
import { exclusively } from './store/seasons';

const OUTCOME_FOLDERS = ['done', 'failed'];

/** The folder's files and subfolders that hold data, each with a mark that changes when it does. */
async function waitingIn(folder: string): Promise<Map<string, string>> {
  await mkdir(folder, { recursive: true });
  const names = (await readdir(folder)).filter(
    (name) => isVisible(name) && !OUTCOME_FOLDERS.includes(name),
  );
  const waiting = new Map<string, string>();
  for (const path of names.sort(byName).map((name) => join(folder, name))) {
    const sources = (await listSources([path], createReport())).filter(({ name }) =>
      isDataFile(name),
    );
    if (sources.length > 0) waiting.set(path, JSON.stringify(sources));
  }
  return waiting;
}

async function fileAway(
  folder: string,
  paths: string[],
  report: Report,
  now: number,
): Promise<void> {
  const parent = join(folder, report.ok ? 'done' : 'failed');
  await mkdir(parent, { recursive: true });
  const stamp = new Date(now).toISOString().slice(0, 19).replaceAll(':', '');
  const taken = (await readdir(parent)).filter((name) => name.startsWith(stamp)).length;
  const target = join(parent, taken > 0 ? `${stamp}-${taken + 1}` : stamp);
  await mkdir(target);
  await writeFile(join(target, 'report.txt'), `${formatReport(report)}\n`);
  for (const path of paths) await rename(path, join(target, basename(path)));
  report.movedTo = target;
}

/**
 * Imports the given absolute paths, or with none, all that waits in the import folder. Those in the
 * folder then move to `done` or `failed`, unless they were written to meanwhile.
 */
export async function ingestAndFile(
  db: Database,
  folder: string,
  given: string[],
  options: IngestOptions,
): Promise<Report> {
  if (given.length > 0 && given.every((path) => dirname(path) !== folder))
    return ingest(db, given, options);
  // A second run waits here, and then finds only what the first has left.
  return exclusively(db, 'import folder', async () => {
    const before = await waitingIn(folder);
    const paths = given.length > 0 ? given : [...before.keys()];
    if (paths.length === 0) return createReport(options.dryRun);
    const report = await ingest(db, paths, options);
    const after = await waitingIn(folder);
    const finished = [...before.keys()].filter(
      (path) => paths.includes(path) && after.get(path) === before.get(path),
    );
    if (!options.dryRun && finished.length > 0)
      await fileAway(folder, finished, report, options.now);
    return report;
  });
}

/** How many looks in a row must find the same files: always, and more if one is cut short. */
const QUIET_LOOKS = { whole: 4, cutShort: 30 };

/**
 * Yields the names in the folder whenever they have stopped growing. It looks and doesn't listen,
 * since network shares and container mounts send no events.
 */
export async function* settledDrops(
  folder: string,
  pause = (): Promise<void> => sleep(500),
): AsyncGenerator<string[]> {
  let last = new Map<string, string>();
  let quiet = 0;
  let due = QUIET_LOOKS.whole;
  for (;;) {
    const waiting = await waitingIn(folder);
    if (waiting.size > 0 && isEqual(waiting, last)) quiet += 1;
    else [quiet, due] = [0, QUIET_LOOKS.whole];
    last = waiting;
    if (quiet === due) {
      const isCutShort =
        due === QUIET_LOOKS.whole &&
        (await readBatch([...waiting.keys()], createReport())).cutShort;
      // Files that are still here after that, because the database was down, get another try.
      due += QUIET_LOOKS.cutShort;
      if (!isCutShort) yield [...waiting.keys()].map((path) => basename(path));
    }
    await pause();
  }
}
