import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { createTestDatabase } from '../../test/database';
import { loadSeason } from '../season/load';
import { ingestAndArchive, watchImportDirectory } from './import-directory';
import { ingest } from './ingest';
import {
  csv,
  FOLDER,
  processedRounds,
  RULES,
  shortLines,
  useFolders,
  workbook,
} from './test/league';

const folderOf = useFolders();
/** The command runs on the real clock, so this season lies in the past. */
const SEASON = { ...FOLDER, 'games.csv': FOLDER['games.csv'].replaceAll('2030-', '2020-') };
const now = Date.parse('2021-01-01T10:00:00Z');

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
beforeEach(async () => {
  await sql`delete from seasons`.execute(database.db);
  await ingest(database.db, [folderOf(SEASON)], { now });
});

const stored = () => loadSeason(database.db, RULES.id);
const filesIn = (dir) =>
  readdirSync(dir, { recursive: true })
    .filter((name) => name.includes('.'))
    .sort();
async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries > 1000) throw new Error(`Never true: ${condition}`);
    await sleep(50);
  }
}

/** Starts `npm run ingest` as if typed in `cwd`. */
function command(cwd, args, env = {}) {
  const root = join(__dirname, '../../..');
  const child = spawn('npm', ['--prefix', root, 'run', '--silent', 'ingest', '--', ...args], {
    cwd,
    detached: true,
    env: { ...process.env, DATABASE_URL: database.url, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const kill = () => {
    process.kill(-child.pid, 'SIGKILL');
    return ended;
  };
  return { ended, kill };
}

describe('the import directory', () => {
  test('is one batch, which moves to done or failed with its report', async () => {
    const importDirectory = folderOf({
      'a.json': shortLines(1),
      'b.csv': 'oops\n',
      'notes.txt': '',
      'c.csv.part': '',
      '~$d.xlsx': '',
    });
    await ingestAndArchive(database.db, importDirectory, [], { now });
    expect(processedRounds(await stored())).toEqual([]);
    folderOf({ 'week/a.json': shortLines(1) }, importDirectory);
    await ingestAndArchive(database.db, importDirectory, [], { now, dryRun: true });
    const { movedTo } = await ingestAndArchive(database.db, importDirectory, [], { now });

    expect(filesIn(importDirectory)).toEqual([
      'c.csv.part',
      'done/2021-01-01T100000/report.txt',
      'done/2021-01-01T100000/week/a.json',
      'failed/2021-01-01T100000/a.json',
      'failed/2021-01-01T100000/b.csv',
      'failed/2021-01-01T100000/report.txt',
      'notes.txt',
      '~$d.xlsx',
    ]);
    expect(readFileSync(join(movedTo, 'report.txt'), 'utf8')).toContain('processed: round 1');
  });

  test('is taken by one of two runs at once', async () => {
    const importDirectory = folderOf({ 'a.json': shortLines(1) });
    const reports = await Promise.all(
      [1, 2].map(() => ingestAndArchive(database.db, importDirectory, [], { now })),
    );
    expect(reports.map(({ ok, files }) => [ok, files.length]).sort()).toEqual([
      [true, 0],
      [true, 1],
    ]);
  });

  test('keeps a file that was written to during the run', async () => {
    const importDirectory = folderOf({ 'a.json': shortLines(1) });
    const onProgress = (step) =>
      step.startsWith('Storing') && appendFileSync(join(importDirectory, 'a.json'), shortLines(2));
    await ingestAndArchive(database.db, importDirectory, [], { now, onProgress });
    await ingestAndArchive(database.db, importDirectory, [], { now });
    expect(processedRounds(await stored())).toEqual([1, 2]);
  });

  test('has a failed batch imported again from its archive, subdirectories included', async () => {
    const directory = folderOf({ 'round-1/a.csv': csv('name,team,FPT', 'Charlie,ARL,7') });
    const { movedTo } = await ingestAndArchive(database.db, directory, [], { now });
    const aliases = folderOf({ 'aliases.csv': csv('alias,id', 'Charlie,a1') });
    await ingestAndArchive(database.db, directory, [movedTo, aliases], { now });
    expect((await stored()).statLines).toMatchObject([{ playerId: 'a1', round: 1 }]);
  });

  test('is archived when it is passed as a path', async () => {
    const directory = folderOf({ 'a.json': shortLines(1) });
    await ingestAndArchive(database.db, directory, [directory], { now });
    expect(filesIn(directory)).toContain('done/2021-01-01T100000/a.json');
  });

  test('has its unread files and nested directories named in the report', async () => {
    const directory = folderOf({
      'prices.txt': '',
      'week/a.json': shortLines(1),
      'week/nested/b.json': shortLines(2),
    });
    const { warnings } = await ingestAndArchive(database.db, directory, [], { now });
    const unread = warnings.filter(({ cause }) => cause.startsWith('Not read'));
    expect(unread.map(({ file }) => file)).toEqual(['week/nested', 'prices.txt']);
  });

  test('that cannot be archived still gives the report of its import', async () => {
    const directory = folderOf({ 'a.json': shortLines(1), done: 'a file, not a directory' });
    const report = await ingestAndArchive(database.db, directory, [], { now });
    expect(report.changes).toMatchObject([{ processed: [1] }]);
    expect(report.warnings.at(-1).cause).toContain('The files could not be moved');
  });

  test('is watched until a file is complete, even if its writer stalls', async () => {
    const directory = folderOf();
    const path = join(directory, 'a.json');
    const text = shortLines(1);
    const chunksByPoll = { 1: text.slice(0, 50), 3: text.slice(50, 150), 30: text.slice(150) };
    let pollCount = 0;
    const watcher = watchImportDirectory(directory, async () => {
      pollCount += 1;
      if (chunksByPoll[pollCount]) appendFileSync(path, chunksByPoll[pollCount]);
    });
    await watcher.next();
    expect(readFileSync(path, 'utf8')).toBe(text);
  });

  test('is not blocked by a file that stays truncated', async () => {
    const directory = folderOf({ 'a.json': shortLines(1).slice(0, 50) });
    const watcher = watchImportDirectory(directory, async () => {});
    expect((await watcher.next()).value).toEqual(['a.json']);
  });
});

describe('npm run ingest', () => {
  test('takes paths from where it was typed, leaves them there, and fails on an error', async () => {
    const cwd = folderOf({
      'a.xlsx': workbook({
        A: [
          ['playerId', 'FPT'],
          ['a1', 7],
        ],
      }),
      'b.csv': csv('playerId,FPT', 'a1,x'),
    });
    const [good, bad] = await Promise.all(
      ['a.xlsx', 'b.csv'].map((name) => command(cwd, [name, '--round', '2']).ended),
    );
    expect(good).toEqual({
      code: 0,
      output: expect.stringContaining('a.xlsx: box scores, season 2030-31, round 2, 1 row'),
    });
    expect(bad).toEqual({
      code: 1,
      output: expect.stringContaining('Error: b.csv, row 2, column FPT: "x" is not a number.'),
    });
    expect(filesIn(cwd)).toEqual(['a.xlsx', 'b.csv']);
  });

  test('imports nothing when npm consumed --dry-run', async () => {
    const cwd = folderOf({ 'a.json': shortLines(1) });
    const result = await command(cwd, ['a.json'], { npm_config_dry_run: 'true' }).ended;
    expect(result).toEqual({ code: 1, output: expect.stringContaining('Put -- before') });
    expect(processedRounds(await stored())).toEqual([]);
  });

  test('killed while it writes, stores nothing, and --watch then takes the same files', async () => {
    const cwd = folderOf({ 'inbox/a.json': shortLines(1) });
    await database.db.transaction().execute(async (trx) => {
      await sql`lock table forecasts in exclusive mode`.execute(trx);
      const run = command(cwd, [], { IMPORT_DIR: 'inbox' });
      const waiting = sql`select from pg_locks where relation = 'forecasts'::regclass and not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await until(async () => (await waiting.execute(trx)).rows.length > 0).finally(run.kill);
    });
    const killed = await stored();
    expect(killed.statLines).toEqual([]);
    expect(killed.rounds[0]).toMatchObject({ scoresAttempted: true, processed: false });

    const watcher = command(cwd, ['--watch'], { IMPORT_DIR: 'inbox' });
    await until(() => !filesIn(cwd).includes('inbox/a.json')).finally(watcher.kill);
    const { output } = await command(cwd, ['--status']).ended;
    expect(output).toMatch(/1 {2}processed [^]* unfinished .* a\.json\n.* imported .* a\.json/);
  });
});
