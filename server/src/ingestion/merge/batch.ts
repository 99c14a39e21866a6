import { basename, dirname } from 'node:path';
import { rowsById } from '../../season/clubs';
import type { SeasonData } from '../../season/data';
import type { Batch } from '../read/batch';
import { placeOf, type Sheet } from '../read/sheet';
import { fail, quote, warn, type Report } from '../report';
import { emptySeason } from './draft';
import { createHintResolver, findSeason, yearsIn, type Hints } from './hints';
import { mergeSeason, type MergedSeason } from './season';

export interface MergeOptions extends Hints {
  now: number;
}

const lastDeadline = ({ rounds }: SeasonData): number =>
  Math.max(...rounds.map(({ deadline }) => deadline.getTime()));

/** The seasons that have rounds. The last is the current one. */
export const oldestFirst = (seasons: SeasonData[]): SeasonData[] =>
  seasons
    .filter(({ rounds }) => rounds.length > 0)
    .sort((a, b) => lastDeadline(a) - lastDeadline(b) || (a.rules.id < b.rules.id ? -1 : 1));

function noSuchSeason(name: string | undefined, seasons: SeasonData[]): string {
  if (seasons.length === 0) return 'No season is loaded. Import a folder with a season.json first.';
  const ids = seasons.map(({ rules }) => rules.id).join(', ');
  return name === undefined
    ? `Nothing says which season this is. Import it alone, or pass --season with one of: ${ids}.`
    : `Season ${quote(name)} is not loaded, only ${ids}. Import its folder first.`;
}

/** A time within `season`: its first stored deadline, or else the first date in `batch`'s calendar. */
function findSeasonTime({ rounds }: SeasonData, batch: Batch): number | undefined {
  if (rounds[0]) return rounds[0].deadline.getTime();
  const [firstDate] = batch.sheets
    .filter(({ kind }) => kind === 'games' || kind === 'deadlines')
    .flatMap(({ entries }) => entries)
    .flatMap((entry) => entry.tipOff ?? entry.date ?? entry.deadline ?? []);
  return firstDate && Date.parse(firstDate.day);
}

/**
 * The season of files that name none: that of the batch's season file, or else the current one.
 * Undefined if it is ambiguous, because the batch has several seasons or an earlier one.
 */
function getDefaultSeasonId(batch: Batch, seasons: SeasonData[]): string | undefined {
  const current = oldestFirst(seasons).at(-1);
  const [batchSeasonId, ...otherIds] = new Set(batch.seasons.map(({ rules }) => rules?.id));
  if (otherIds.length > 0) return undefined;
  const batchSeason = seasons.find(({ rules }) => rules.id === batchSeasonId);
  if (!batchSeason) return (current ?? seasons.at(-1))?.rules.id;
  if (!current || batchSeason === current) return batchSeasonId;

  const seasonTime = findSeasonTime(batchSeason, batch) ?? Infinity;
  const isEarlier = current.rounds.every(({ deadline }) => seasonTime < deadline.getTime());
  return isEarlier ? undefined : batchSeasonId;
}

/** The batch's sheets, split where their rows are of several seasons. Each summary names its own. */
function sortIntoSeasons(
  batch: Batch,
  seasons: SeasonData[],
  options: Hints,
  report: Report,
): Sheet[] {
  const seasonsByDirectory = new Map(
    batch.seasons.map(({ source, rules }) => [dirname(source.path), rules?.id]),
  );
  const resolveHints = createHintResolver(batch.sheets, options, report);
  const defaultSeason = getDefaultSeasonId(batch, seasons);

  return batch.sheets.flatMap((read) => {
    const directory = dirname(read.source.path);
    const sheet = { ...read, inSeasonFolder: seasonsByDirectory.has(directory) };
    // Its season file has errors, so its rows have nothing to be matched with.
    if (sheet.inSeasonFolder && !seasonsByDirectory.get(directory)) return [];
    const {
      round,
      isRoundShared,
      season = defaultSeason,
    } = resolveHints(sheet, seasonsByDirectory.get(directory));
    const parts = rowsById(
      sheet.entries,
      (entry) => entry.round?.seasonId ?? entry.season ?? season,
    );
    if (parts.size === 0) parts.set(season, []);

    return [...parts].flatMap(([name, entries]) => {
      const seasonId = name && findSeason(seasons, name);
      if (!seasonId) {
        const location =
          name === season ? placeOf(sheet) : placeOf(sheet, entries[0], 'season', 'round');
        fail(report, location, noSuchSeason(name, seasons));
        return [];
      }
      const summary = { ...sheet.summary, seasonId, rounds: [], rows: entries.length };
      report.files.push(summary);
      return [{ ...sheet, headers: { ...sheet.headers }, entries, round, isRoundShared, summary }];
    });
  });
}

/** Merges a batch into the stored seasons, without changing them. Returns those that it touches. */
export function mergeBatch(
  stored: SeasonData[],
  batch: Batch,
  options: MergeOptions,
  report: Report,
): MergedSeason[] {
  const seasons = new Map(stored.map((season) => [season.rules.id, season]));
  for (const { source, rules } of batch.seasons) {
    if (!rules) continue;
    const directoryYears = yearsIn(basename(dirname(source.path)));
    if (directoryYears && directoryYears !== (yearsIn(rules.id) ?? directoryYears))
      warn(
        report,
        { file: source.label },
        `Its folder says ${directoryYears} and its id says ${rules.id}: the id was used.`,
      );
    seasons.set(rules.id, { ...(seasons.get(rules.id) ?? emptySeason(rules)), rules });
    const file = { file: source.label, takenFor: 'rules', seasonId: rules.id };
    report.files.push({ ...file, rounds: [], rows: 1, used: [], ignored: [] });
  }
  const sheets = sortIntoSeasons(batch, [...seasons.values()], options, report);
  return [...seasons]
    .filter(([id]) => report.files.some(({ seasonId }) => seasonId === id))
    .map(([id, season]) => {
      const own = sheets.filter(({ summary }) => summary.seasonId === id);
      return mergeSeason(season, own, options.now, report);
    });
}
