import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '@fba/server/db/connection';
import { ingest } from '@fba/server/ingestion/ingest';
import { readSeasons } from '@fba/server/ingestion/read-seasons';
import { formatReport } from '@fba/server/ingestion/report';
import { writeDemoSeason, type DemoOptions } from './demo/season';
import { eveOf } from './eve';
import { CannotStart } from './options';

async function importAt(db: Database, dirs: string[], now: number): Promise<number> {
  const report = await ingest(db, dirs, { now });
  if (!report.ok) throw new CannotStart(formatReport(report));
  return now;
}

/** Imports season folders, oldest first, on the eve of the last one's open round. Returns that time. */
export async function importFolders(db: Database, dirs: string[]): Promise<number> {
  const seasons = await readSeasons(dirs).catch((report: Error) => {
    throw new CannotStart(report.message);
  });
  const rounds = seasons.at(-1)?.rounds ?? [];
  const open = rounds.find((round) => !round.processed);
  const now = open ? eveOf(open.deadline.getTime()) : rounds.at(-1)?.endsAt.getTime();
  if (now === undefined) throw new CannotStart(`${dirs.at(-1)} holds no season with rounds.`);
  return importAt(db, dirs, now);
}

/**
 * Imports the demo season on the eve of its open round, or at `notBefore` if that is later, and
 * returns that time. Importing it again with more rounds played is how its rounds get played.
 */
export async function importDemo(
  db: Database,
  options: DemoOptions,
  notBefore = 0,
): Promise<number> {
  const dir = await mkdtemp(join(tmpdir(), 'demo-season-'));
  try {
    return await importAt(db, [dir], Math.max(notBefore, writeDemoSeason(dir, options).now));
  } finally {
    await rm(dir, { recursive: true });
  }
}
