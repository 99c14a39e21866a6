import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { connect } from '../db/connection';
import { migrate } from '../db/migrate';
import { exitWith } from '../exit';
import { ingestAndArchive, watchImportDirectory } from '../ingestion/import-directory';
import { formatReport, printable, someOf } from '../ingestion/report';
import { formatStatus } from '../ingestion/status';
import { DatabaseSettings, readSettings } from '../settings';

const HELP = `Usage: npm run ingest -- [PATH...] [OPTIONS]

Imports files and season folders as one batch, whole or not at all. Without a path it takes what is
in the import folder (IMPORT_DIR, by default ./import). DATABASE_URL names the database.

  --round N      the round of files that don't say
  --season ID    the season of files that don't say (default: the current one)
  --dry-run      show what would change, and store nothing
  --watch        keep importing what is dropped into the import folder
  --status       show each round's state and the latest runs`;

const OPTIONS = {
  round: { type: 'string' },
  season: { type: 'string' },
  'dry-run': { type: 'boolean' },
  watch: { type: 'boolean' },
  status: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

const PROGRESS_DELAY_MS = 1000;

/** npm runs scripts in the project root and sets `INIT_CWD` to the caller's working directory. */
const resolveUserPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** Logs each step to stderr: always on a TTY, otherwise only after `PROGRESS_DELAY_MS`. */
function createProgressLogger(): (step: string) => void {
  const startTime = performance.now();
  return (step) => {
    if (process.stderr.isTTY || performance.now() - startTime > PROGRESS_DELAY_MS)
      console.error(`${step}…`);
  };
}

/**
 * npm consumes options that precede `--` and exports them as `npm_config_*`. Without this check,
 * `npm run ingest --dry-run` would run a real import.
 */
function rejectOptionsConsumedByNpm(): void {
  const option = Object.keys(OPTIONS).find(
    (name) => process.env[`npm_config_${name.replace('-', '_')}`],
  );
  if (option) throw new Error(`Put -- before the options, as in: npm run ingest -- --${option}`);
}

async function main(): Promise<void> {
  rejectOptionsConsumedByNpm();
  const { values, positionals } = parseArgs({ allowPositionals: true, options: OPTIONS });
  const { season, watch, status, 'dry-run': dryRun } = values;
  if (values.help) return console.log(HELP);
  if (values.round !== undefined && !/^[1-9]\d{0,2}$/.test(values.round))
    throw new Error('--round takes a round number, such as 17.');
  if (watch && (positionals.length > 0 || values.round || dryRun || status))
    throw new Error(
      '--watch takes no path, --round, --dry-run or --status. It watches IMPORT_DIR.',
    );
  if (status && positionals.length > 0) throw new Error('--status takes no path.');

  const db = connect(readSettings(DatabaseSettings, process.env).DATABASE_URL);
  const { IMPORT_DIR } = process.env;
  const importDirectory = IMPORT_DIR ? resolveUserPath(IMPORT_DIR) : resolve('import');
  const paths = positionals.map(resolveUserPath);
  const round = values.round === undefined ? undefined : Number(values.round);

  async function runImport(): Promise<void> {
    const options = { now: Date.now(), round, season, dryRun, onProgress: createProgressLogger() };
    const report = await ingestAndArchive(db, importDirectory, paths, options);
    if (report.ok && report.files.length === 0)
      console.log(`Nothing to import in ${importDirectory}.`);
    console.log(formatReport(report));
    if (!report.ok) process.exitCode = 1;
  }

  try {
    await migrate(db);
    if (status) return console.log(await formatStatus(db, Date.now(), season));
    if (!watch) return await runImport();
    console.log(`Watching ${importDirectory}. Ctrl-C stops.`);
    for await (const names of watchImportDirectory(importDirectory)) {
      console.log(`\n${new Date().toISOString()}: ${printable(someOf(names))}`);
      await runImport().catch(({ message, code }: NodeJS.ErrnoException) =>
        console.error(`The import failed and will be tried again: ${message || code}`),
      );
    }
  } finally {
    await db.destroy();
  }
}

main().catch(exitWith);
