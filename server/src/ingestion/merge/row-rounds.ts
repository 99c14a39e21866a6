import { placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail } from '../report';
import type { Draft } from './draft';
import { missing } from './matching';

type RoundOf = (entry: Entry) => number | undefined;

/** Each row's round, or undefined after an error. A fault of the whole file is reported once. */
function roundReader(
  draft: Draft,
  sheet: Sheet,
  exists: (round: number) => boolean,
  fallback?: number,
): RoundOf {
  const reported = new Set<number | undefined>();
  return (entry) => {
    const round =
      entry.round?.number ?? sheet.round ?? (sheet.headers.round ? undefined : fallback);
    if (round && exists(round)) return round;
    if (!round && sheet.headers.round) return missing(draft, sheet, entry, 'round');
    if (reported.has(round)) return undefined;
    reported.add(round);
    const cause = round
      ? `Season ${draft.rules.id} has no round ${round}. Add it to games.csv or rounds.csv.`
      : 'Nothing says which round this is. Pass --round, or put it in the file name, as in round-17.csv.';
    return fail(draft.report, placeOf(sheet, entry, 'round'), cause);
  };
}

export const playedRound = (draft: Draft, sheet: Sheet): RoundOf =>
  roundReader(draft, sheet, (round) => draft.rounds.has(round));

/** Prices and injuries may be for the round after the last, whose fixtures are still to come. */
export const marketRound = (draft: Draft, sheet: Sheet, fallback: number | undefined): RoundOf =>
  roundReader(
    draft,
    sheet,
    (round) => round === 1 || draft.rounds.has(round) || draft.rounds.has(round - 1),
    fallback,
  );
