import type { SeasonData } from '../season/data';
import { mergeBatch, oldestFirst } from './merge/batch';
import { readBatch } from './read/batch';
import { createReport, formatReport } from './report';

/** Season folders as an import would store them, oldest first. Throws the report if they have errors. */
export async function readSeasons(dirs: string[]): Promise<SeasonData[]> {
  const report = createReport();
  const merged = mergeBatch([], await readBatch(dirs, report), { now: Infinity }, report);
  if (!report.ok) throw new Error(formatReport(report));
  return oldestFirst(merged.map(({ season }) => season));
}
