import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { connect } from '../db/connection';
import { migrate } from '../db/migrate';
import { ingestAndFile, settledDrops } from '../ingestion/import-folder';
import { formatReport, someOf } from '../ingestion/report';
import { formatStatus } from '../ingestion/status';

const HELP = `Usage: npm run ingest -- [PATH...] [OPTIONS]

Imports files and season folders as one batch, whole or not at all. Without a path it takes what is
in the import folder (IMPORT_DIR, by default ./import). DATABASE_URL names the database.

  --round N      the round of files that don't say
  --season ID    the season of files that don't say (default: the current one)
  --dry-run      show what would change, and store nothing
  --watch        keep importing what is dropped into the import folder
  --status       show each round's state and the latest runs`;

const typed = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

function complain(error: unknown): void {
  const { code, message } = error as NodeJS.ErrnoException;
  const isUnreachable = code === 'ECONNREFUSED' || code === 'ENOTFOUND';
  console.error(isUnreachable ? `PostgreSQL doesn't answer at DATABASE_URL (${code}).` : message);
  process.exitCode = 1;
}

/** A run that is over in a moment says nothing but its report. */
function progress(): (step: string) => void {
  const start = performance.now();
  return (step) => {
    if (process.stderr.isTTY || performance.now() - start > 1000) console.error(`${step}…`);
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      round: { type: 'string' },
      season: { type: 'string' },
      'dry-run': { type: 'boolean' },
      watch: { type: 'boolean' },
      status: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { season, watch, status, 'dry-run': dryRun } = values;
  const { DATABASE_URL, IMPORT_DIR } = process.env;
  if (values.help) return console.log(HELP);
  if (values.round !== undefined && !/^[1-9]\d{0,2}$/.test(values.round))
    throw new Error('--round takes a round number, such as 17.');
  if (watch && (positionals.length > 0 || values.round || dryRun || status))
    throw new Error(
      '--watch takes no path, --round, --dry-run or --status. It watches IMPORT_DIR.',
    );
  if (status && positionals.length > 0) throw new Error('--status takes no path.');
  if (!DATABASE_URL)
    throw new Error('Set DATABASE_URL to the database, as in postgres://user@host/name.');

  const db = connect(DATABASE_URL);
  const folder = IMPORT_DIR ? typed(IMPORT_DIR) : resolve('import');
  const round = values.round === undefined ? undefined : Number(values.round);
  async function run(): Promise<void> {
    const options = { now: Date.now(), round, season, dryRun, onProgress: progress() };
    const report = await ingestAndFile(db, folder, positionals.map(typed), options);
    console.log(
      report.ok && report.files.length === 0
        ? `Nothing to import in ${folder}.`
        : formatReport(report),
    );
    if (!report.ok) process.exitCode = 1;
  }

  try {
    await migrate(db);
    if (status) return console.log(await formatStatus(db, Date.now(), season));
    if (!watch) return await run();
    console.log(`Watching ${folder}. Ctrl-C stops.`);
    for await (const names of settledDrops(folder)) {
      console.log(`\n${new Date().toISOString()}: ${someOf(names)}`);
      await run().catch(complain);
    }
  } finally {
    await db.destroy();
  }
}

main().catch(complain);
