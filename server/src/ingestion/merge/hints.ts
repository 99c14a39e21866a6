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
function yearsIn(text: string): string | undefined {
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

const tellsOfGames = ({ kind }: Sheet): boolean => kind === 'box scores' || kind === 'games';

/** From "round-17" or "R17". The market "after round 17" is the one before round 18. */
function roundInName(sheet: Sheet): number | undefined {
  const { part = '', source, inSeasonFolder } = sheet;
  const pattern = /(after[ _-]*)?(?<![a-z\d])(?:round|rd|r)[ _-]*(\d{1,3})(?![\da-z])/i;
  const names = [part, source.name, inSeasonFolder ? '' : source.label];
  const [, after, digits] = pattern.exec(names.join('/')) ?? [];
  return digits === undefined
    ? undefined
    : Number(digits) + (after && !tellsOfGames(sheet) ? 1 : 0);
}

/**
 * Gives each sheet of a batch its hints, from its name, its folder's season file and the command.
 * An option serves the files whose names don't say; with one file, it can only be meant for that.
 */
export function hintReader(
  sheets: Sheet[],
  options: Hints,
  report: Report,
): (sheet: Sheet, folderSeason?: string) => Hints {
  const isAlone = new Set(sheets.map((sheet) => sheet.source)).size === 1;
  const hasScores = sheets.some(({ kind }) => kind === 'box scores');

  return (sheet, folderSeason) => {
    function choose<Value>(named: Value | undefined, option: Value | undefined): Value | undefined {
      const value = isAlone ? (option ?? named) : (named ?? option);
      if (named !== undefined && option !== undefined && named !== option)
        warn(
          report,
          placeOf(sheet),
          `Its name says ${named} and the command says ${option}: ${value} was used.`,
        );
      return value;
    }
    // Prices, injuries and transfers that come with a round's scores are news for the next round.
    const roundOption = hasScores && !tellsOfGames(sheet) ? undefined : options.round;
    const { name, path } = sheet.source;
    return {
      round: choose(roundInName(sheet), roundOption),
      season:
        choose(yearsIn(name) ?? folderSeason, options.season) ?? yearsIn(basename(dirname(path))),
    };
  };
}
