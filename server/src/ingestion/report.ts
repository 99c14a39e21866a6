import { formatCount } from '@fba/core/format-count';

/** Where in the input something was found. Rows count as a spreadsheet shows them. */
export interface Place {
  file?: string;
  row?: number;
  column?: string;
}

interface Finding extends Place {
  cause: string;
}

export interface FileSummary {
  file: string;
  takenFor: string;
  seasonId?: string;
  rounds: number[];
  rows: number;
  used: string[];
  ignored: string[];
}

export interface SeasonSummary {
  seasonId: string;
  /** Only the lists that differ from what was stored. */
  counts: { list: string; added: number; changed: number; removed: number }[];
  processed: number[];
  rescored: number[];
  forecast: number[];
}

export interface Report {
  /** False once there is an error: then nothing of the batch is stored. */
  ok: boolean;
  dryRun: boolean;
  files: FileSummary[];
  changes: SeasonSummary[];
  errors: Finding[];
  warnings: Finding[];
  /** Findings past the most that a report keeps. */
  omitted: { errors: number; warnings: number };
  /** Where the import folder's files went. */
  movedTo?: string;
}

const MAX_FINDINGS = { errors: 1000, warnings: 100 };

export const createReport = (dryRun = false): Report => ({
  ok: true,
  dryRun,
  files: [],
  changes: [],
  errors: [],
  warnings: [],
  omitted: { errors: 0, warnings: 0 },
});

function note(report: Report, list: 'errors' | 'warnings', finding: Finding): void {
  // The few warnings about the whole batch, such as an unprocessed round, are never omitted.
  const isBatchWarning = list === 'warnings' && finding.file === undefined;
  if (isBatchWarning || report[list].length < MAX_FINDINGS[list]) report[list].push(finding);
  else report.omitted[list] += 1;
}

/** Returns undefined, so that a lookup can end with `return fail(…)`. */
export function fail(report: Report, place: Place, cause: string): undefined {
  report.ok = false;
  note(report, 'errors', { ...place, cause });
}

export function warn(report: Report, place: Place, cause: string): undefined {
  note(report, 'warnings', { ...place, cause });
}

/** Text from a file, as a message shows it. */
export const quote = (text: string): string =>
  `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;

/** The first few of a list: "A, B, C and 4 more". */
export const someOf = (items: string[], most = 6): string =>
  items.slice(0, most).join(', ') + (items.length > most ? ` and ${items.length - most} more` : '');

/** "round 3", or "rounds 1-4, 7". */
export function formatRounds(rounds: number[]): string {
  const spans: number[][] = [];
  for (const round of rounds.toSorted((a, b) => a - b)) {
    const span = spans.at(-1);
    if (span?.at(-1) === round - 1) span[1] = round;
    else spans.push([round]);
  }
  return `round${rounds.length === 1 ? '' : 's'} ${spans.map((span) => span.join('-')).join(', ')}`;
}

function fileLines({
  file,
  takenFor,
  seasonId,
  rounds,
  rows,
  used,
  ignored,
}: FileSummary): string[] {
  const facts = [
    takenFor,
    seasonId && `season ${seasonId}`,
    rounds.length > 0 && formatRounds(rounds),
    used.length > 0 && formatCount(rows, 'row'),
  ];
  return [
    `${file}: ${facts.filter(Boolean).join(', ')}`,
    ...(used.length > 0 ? [`  used: ${used.join(', ')}`] : []),
    ...(ignored.length > 0 ? [`  ignored: ${ignored.join(', ')}`] : []),
  ];
}

function findingLines(report: Report, list: 'errors' | 'warnings'): string[] {
  const label = list === 'errors' ? 'Error' : 'Warning';
  const lines = report[list]
    .toSorted((a, b) => (a.file ?? '').localeCompare(b.file ?? '') || (a.row ?? 0) - (b.row ?? 0))
    .map(({ file, row, column, cause }) => {
      const place = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean);
      return [label, place.join(', '), cause].filter(Boolean).join(': ');
    });
  const omitted = report.omitted[list];
  return omitted > 0 ? [...lines, `… and ${omitted} more ${list}.`] : lines;
}

function changeLines({ seasonId, counts, processed, rescored, forecast }: SeasonSummary): string[] {
  return [
    `Season ${seasonId}`,
    ...counts.map(({ list, ...kinds }) => {
      const parts = Object.entries(kinds).filter(([, count]) => count > 0);
      return `  ${list}: ${parts.map(([kind, count]) => `${count} ${kind}`).join(', ')}`;
    }),
    ...Object.entries({ processed, rescored, projections: forecast })
      .filter(([, rounds]) => rounds.length > 0)
      .map(([what, rounds]) => `  ${what}: ${formatRounds(rounds)}`),
  ];
}

function verdictOf({ ok, dryRun, changes, errors, omitted }: Report): string {
  if (!ok)
    return `Failed with ${formatCount(errors.length + omitted.errors, 'error')}: nothing was imported.`;
  if (changes.length === 0) return 'Nothing changed.';
  return dryRun ? 'Dry run: this is what would change. Nothing was stored.' : 'Imported.';
}

export function formatReport(report: Report): string {
  const sections = [
    report.files.flatMap(fileLines),
    findingLines(report, 'warnings'),
    findingLines(report, 'errors'),
    report.changes.flatMap(changeLines),
    [verdictOf(report), ...(report.movedTo ? [`The files are now in ${report.movedTo}.`] : [])],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map(printable).join('\n'))
    .join('\n\n');
}

/** Keeps a file's text from steering the terminal. */
export const printable = (line: string): string => line.replace(/[\p{Cc}\p{Cs}]/gu, '\uFFFD');
