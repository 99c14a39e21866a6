import { basename } from 'node:path';
import { formatCount } from '@fba/core/format-count';
import type { Database, Tables } from '../db/connection';
import { inTurn } from '../db/in-turn';
import { loadScores } from '../season/load';
import { mergeBatch, oldestFirst, type MergeOptions } from './merge/batch';
import { readBatch, type Batch } from './read/batch';
import { createReport, formatReport, formatRounds, printable, type Report } from './report';
import { seasonChange, type SeasonChange } from './store/differences';
import { roundsToForecast, writeForecasts } from './store/forecasts';
import { loadSeasons, markAttempted, raiseDataVersion, writeSeason } from './store/seasons';

export interface IngestOptions extends MergeOptions {
  /** Report what would change, and write nothing. */
  dryRun?: boolean;
  onProgress?: (step: string) => void;
}

/** Runs inside the import's transaction, `trx`. What must outlast its failure is written to `db`. */
async function importBatch(
  db: Database,
  trx: Database,
  batch: Batch,
  options: IngestOptions,
  report: Report,
): Promise<void> {
  const { now, dryRun, onProgress } = options;
  onProgress?.(`Checking ${formatCount(batch.sheets.length, 'table')}`);
  const stored = new Map((await loadSeasons(trx)).map((season) => [season.rules.id, season]));
  const merged = mergeBatch([...stored.values()], batch, options, report);
  if (!dryRun)
    for (const { season, attempted } of merged) await markAttempted(db, season.rules.id, attempted);
  if (!report.ok) return;

  const changes: SeasonChange[] = [];
  for (const { season } of merged) {
    const previous = stored.get(season.rules.id);
    const scores = await loadScores(trx, season.rules.id);
    const change = seasonChange(previous && { ...previous, scores }, season, now);
    if (change) changes.push(change);
  }
  for (const { season } of changes) stored.set(season.rules.id, season);
  const seasons = oldestFirst([...stored.values()]);
  const current = seasons.at(-1);
  const own = changes.find(({ season }) => season === current);
  const news = {
    season: Boolean(own),
    history: changes.some((change) => change !== own && seasons.includes(change.season)),
  };
  const forecast = current ? await roundsToForecast(trx, current, news, now) : [];
  report.changes = changes.filter((change) => change !== own).map(({ summary }) => summary);
  if (current && (own || forecast.length > 0))
    report.changes.push({
      seasonId: current.rules.id,
      counts: [],
      processed: [],
      rescored: [],
      ...own?.summary,
      forecast,
    });
  if (dryRun || report.changes.length === 0) return;

  for (const change of changes) {
    onProgress?.(`Storing season ${change.season.rules.id}`);
    await writeSeason(trx, change);
  }
  if (forecast.length > 0) onProgress?.(`Forecasting ${formatRounds(forecast)}`);
  await writeForecasts(trx, seasons, forecast, now);
  await raiseDataVersion(trx);
}

/**
 * Imports files and season folders as one batch, whole or not at all. Faults of the input come back
 * in the report; only a failure of the database or the program is thrown.
 */
export async function ingest(
  db: Database,
  paths: string[],
  options: IngestOptions,
): Promise<Report> {
  const report = createReport(options.dryRun);
  const run = options.dryRun
    ? undefined
    : await db
        .insertInto('importRuns')
        .values({
          startedAt: new Date(options.now),
          files: paths.map((path) => printable(basename(path))),
          outcome: 'unfinished',
        })
        .returning('id')
        .executeTakeFirstOrThrow();
  const log = async (
    to: Database,
    outcome: Tables['importRuns']['outcome'],
    text: string,
  ): Promise<void> => {
    if (run)
      await to
        .updateTable('importRuns')
        .set({ outcome, report: text })
        .where('id', '=', run.id)
        .execute();
  };

  try {
    options.onProgress?.('Reading the files');
    const batch = await readBatch(paths, report);
    await inTurn(db, 'import', async (trx) => {
      await importBatch(db, trx, batch, options, report);
      const outcome = report.changes.length > 0 ? 'imported' : 'unchanged';
      await log(trx, report.ok ? outcome : 'failed', formatReport(report));
    });
    return report;
  } catch (error) {
    // If the database is what failed, the run stays in the log as unfinished.
    await log(db, 'failed', printable(String(error))).catch(() => {});
    throw error;
  }
}
