import { basename, dirname } from 'node:path';
import type { SeasonData } from '../../season/data';
import { placeOf, type Sheet } from '../read/sheet';
import { warn, type Report } from '../report';

/** The round and the season of rows that name none. */
export interface Hints {
  round?: number;
  season?: string;
}

/** "2025-26" for "2025/2026" or "stats_2025-26.csv". */
export function yearsIn(text: string): string | undefined {
  const spans = [...text.matchAll(/(?<!\d)20(\d\d)[-_/–](?:20)?(\d\d)(?!\d)/g)];
  const [, from, to] =
    spans.find(([, first, second]) => Number(second) === Number(first) + 1) ?? [];
  return from && `20${from}-${to}`;
}

/** By its id, its label, or the years in either. */
export function findSeason(seasons: SeasonData[], text: string): string | undefined {
  const fold = (name: string): string => yearsIn(name) ?? name.toLowerCase();
  const season =
    seasons.find(({ rules }) => rules.id === text) ??
    seasons.find(({ rules }) => [rules.id, rules.label].map(fold).includes(fold(text)));
  return season?.rules.id;
}

const ROUND_IN_NAME =
  /(?:(before|after)[ _-]*)?(?<![a-z\d])(?:round|rd|r)[ _-]*(\d{1,3})(?![\da-z])/;

type RoundHint = Pick<Sheet, 'round' | 'isRoundShared'>;

/** Parses "round-17" or "R17". For data other than games, "after round 17" means round 18. */
function parseRoundInName({ kind }: Sheet, name: string, isShared: boolean): RoundHint | undefined {
  const [, qualifier, digits] = ROUND_IN_NAME.exec(name.toLowerCase()) ?? [];
  if (digits === undefined) return undefined;
  const isNextRound = qualifier === 'after' && kind !== 'box scores' && kind !== 'games';
  return { round: Number(digits) + (isNextRound ? 1 : 0), isRoundShared: isShared && !qualifier };
}

/** The season in the name of a file's directory or, for a round's directory, of its parent. */
function parseSeasonInPath(path: string): string | undefined {
  const directory = dirname(path);
  const name = basename(directory);
  return (
    yearsIn(name) ??
    (ROUND_IN_NAME.test(name.toLowerCase()) ? parseSeasonInPath(directory) : undefined)
  );
}

/**
 * Returns a function that derives a sheet's hints from its name, its directory and `options`. A name
 * takes precedence over an option, except in a batch of one file.
 */
export function createHintResolver(
  sheets: Sheet[],
  options: Hints,
  report: Report,
): (sheet: Sheet, directorySeason?: string) => Hints & RoundHint {
  const isSingleFile = new Set(sheets.map((sheet) => sheet.source)).size === 1;
  const scoreSources = new Set(
    sheets.filter(({ kind }) => kind === 'box scores').map(({ source }) => source),
  );

  return (sheet, directorySeason) => {
    function selectHint<Value>(
      fromName: Value | undefined,
      fromOption: Value | undefined,
    ): Value | undefined {
      const value = isSingleFile ? (fromOption ?? fromName) : (fromName ?? fromOption);
      if (fromName !== undefined && fromOption !== undefined && fromName !== fromOption)
        warn(
          report,
          placeOf(sheet),
          `Its name says ${fromName} and the command says ${fromOption}: ${value} was used.`,
        );
      return value;
    }

    const { name, path, label } = sheet.source;
    const nameHint =
      parseRoundInName(sheet, sheet.part ?? '', false) ??
      parseRoundInName(sheet, name, scoreSources.has(sheet.source)) ??
      parseRoundInName(sheet, sheet.inSeasonFolder ? '' : dirname(label), true);
    return {
      round: selectHint(nameHint?.round, options.round),
      isRoundShared: nameHint?.isRoundShared ?? true,
      season:
        selectHint(yearsIn(sheet.part ?? '') ?? yearsIn(name) ?? directorySeason, options.season) ??
        parseSeasonInPath(path),
    };
  };
}
