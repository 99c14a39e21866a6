import { basename, dirname } from 'node:path';
import { rowsById } from '../../season/clubs';
import type { SeasonData } from '../../season/data';
import type { Batch } from '../read/batch';
import { placeOf, type Sheet } from '../read/sheet';
import { fail, quote, warn, type Report } from '../report';
import { emptySeason } from './draft';
import { mergeSeason, type MergedSeason } from './season';

export interface MergeOptions {
  now: number;
  /** For files that name no round. */
  round?: number;
  /** For files that name no season. */
  season?: string;
}

const lastDeadline = ({ rounds }: SeasonData): number =>
  Math.max(...rounds.map(({ deadline }) => deadline.getTime()));

/** The seasons that have rounds. The last is the current one. */
export const oldestFirst = (seasons: SeasonData[]): SeasonData[] =>
  seasons
    .filter(({ rounds }) => rounds.length > 0)
    .sort((a, b) => lastDeadline(a) - lastDeadline(b) || (a.rules.id < b.rules.id ? -1 : 1));

/** "2025-26" for "2025/2026" or "stats_2025-26.csv". */
function yearsIn(text: string): string | undefined {
  const spans = [...text.matchAll(/(?<!\d)20(\d\d)[-_/–](?:20)?(\d\d)(?!\d)/g)];
  const [, from, to] =
    spans.find(([, first, second]) => Number(second) === Number(first) + 1) ?? [];
  return from && `20${from}-${to}`;
}

/** From "round-17" or "R17". A market "after round 17" is the one before round 18. */
function roundInName({ source, part, kind }: Sheet): number | undefined {
  const pattern = /(after[ _-]*)?(?<![a-z])(?:round|rd|r)[ _-]*(\d{1,3})(?![\da-z])/i;
  const [, after, digits] =
    pattern.exec(part ?? '') ?? pattern.exec(source.name) ?? pattern.exec(source.label) ?? [];
  const isMarket = kind !== 'box scores' && kind !== 'games';
  return digits === undefined ? undefined : Number(digits) + (after && isMarket ? 1 : 0);
}

/** An option serves the files whose names don't say. With one file, it can only be meant for that. */
function nameOrOption<Value>(
  named: Value | undefined,
  option: Value | undefined,
  sheet: Sheet,
  isAlone: boolean,
  report: Report,
): Value | undefined {
  const value = isAlone ? (option ?? named) : (named ?? option);
  if (named !== undefined && option !== undefined && named !== option)
    warn(
      report,
      placeOf(sheet),
      `Its name says ${named} and the command says ${option}: ${value} was used.`,
    );
  return value;
}

/** Sorts a batch's rows into their seasons and merges them. Returns the seasons that it touches. */
export function mergeBatch(
  stored: SeasonData[],
  batch: Batch,
  options: MergeOptions,
  report: Report,
): MergedSeason[] {
  const seasons = new Map(stored.map((season) => [season.rules.id, season]));
  const sheets = new Map<string, Sheet[]>();
  for (const { source, rules } of batch.seasons) {
    if (!rules) continue;
    seasons.set(rules.id, { ...(seasons.get(rules.id) ?? emptySeason(rules)), rules });
    sheets.set(rules.id, []);
    report.files.push({
      file: source.label,
      takenFor: 'rules',
      seasonId: rules.id,
      rounds: [],
      rows: 1,
      used: [],
      ignored: [],
    });
  }
  const folders = rowsById(batch.seasons, ({ source }) => dirname(source.path));
  // A file dropped with a season's folder is for that season; with several, it has to say.
  const dropped = [...sheets.keys()];
  const current =
    dropped.length > 1
      ? undefined
      : (dropped[0] ?? (oldestFirst(stored).at(-1) ?? stored.at(-1))?.rules.id);
  const isAlone = new Set(batch.sheets.map((sheet) => sheet.source)).size === 1;
  const find = (text: string): string | undefined =>
    seasons.has(text)
      ? text
      : [...seasons.values()].find(({ rules }) =>
          [rules.id, rules.label].some(
            (name) =>
              (yearsIn(name) ?? name.toLowerCase()) === (yearsIn(text) ?? text.toLowerCase()),
          ),
        )?.rules.id;

  for (const sheet of batch.sheets) {
    const beside = folders.get(dirname(sheet.source.path))?.at(-1);
    // Its season file has errors, so its rows have nothing to be matched with.
    if (beside && !beside.rules) continue;
    const round = nameOrOption(
      roundInName(sheet),
      beside ? undefined : options.round,
      sheet,
      isAlone,
      report,
    );
    const named =
      yearsIn(sheet.source.name) ??
      beside?.rules?.id ??
      yearsIn(basename(dirname(sheet.source.path)));
    const fallback = nameOrOption(named, options.season, sheet, isAlone, report) ?? current;
    const parts = rowsById(
      sheet.entries,
      (entry) => entry.round?.seasonId ?? entry.season ?? fallback,
    );
    for (const [name, entries] of parts.size > 0 ? parts : parts.set(fallback, [])) {
      const seasonId = name === undefined ? undefined : find(name);
      const summary = { ...sheet.summary, seasonId, rounds: [], rows: entries.length };
      report.files.push(summary);
      if (seasonId === undefined) {
        const what =
          name === undefined ? 'No season is loaded' : `Season ${quote(name)} is not loaded`;
        const cause =
          name === undefined && dropped.length > 1
            ? 'Nothing says which season this is. Pass --season.'
            : `${what}. Import its folder, with its season.json, first.`;
        fail(report, placeOf(sheet), cause);
      } else {
        const part = { ...sheet, entries, round, summary, inSeasonFolder: Boolean(beside) };
        sheets.set(seasonId, [...(sheets.get(seasonId) ?? []), part]);
      }
    }
  }
  return [...seasons].flatMap(([id, season]) => {
    const own = sheets.get(id);
    return own ? [mergeSeason(season, own, options.now, report)] : [];
  });
}
