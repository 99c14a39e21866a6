import type { InjuryList } from '../../season/data';
import { instantOf, parseMoment } from '../read/dates';
import { noteRound, placeOf, type Sheet } from '../read/sheet';
import { fail, warn } from '../report';
import { comingRound, isPlayer, type Draft } from './draft';
import { createMatcher, missing, nameIn, skip } from './matching';
import { repeatGuard } from './repeats';
import { marketRound } from './row-rounds';

type Injury = InjuryList['entries'][number];

/** When the list was drawn up. Dates that differ by row are the injuries' own, and don't say. */
function listDate({ rules }: Draft, { entries, source }: Sheet): number | undefined {
  const dates = entries.flatMap((entry) => entry.date ?? []);
  const shared = dates.every(({ day }) => day === dates[0]?.day) ? dates[0] : undefined;
  const date = shared ?? parseMoment(/20\d\d-[01]\d-[0-3]\d/.exec(source.name)?.[0] ?? '');
  return typeof date === 'object' ? instantOf(date, rules.timeZone).getTime() : undefined;
}

function roundAfter({ rounds }: Draft, time: number): number {
  const all = [...rounds.values()].sort((a, b) => a.number - b.number);
  return (
    all.find(({ deadline }) => deadline.getTime() > time)?.number ?? (all.at(-1)?.number ?? 0) + 1
  );
}

/** A sheet's lists by round. A list of nothing but unknown names is no list. */
function readInjuryLists(draft: Draft, sheet: Sheet, fallback: number): Map<number, Injury[]> {
  const match = createMatcher(draft, sheet);
  const isRepeat = repeatGuard(draft, sheet);
  const roundOf = marketRound(draft, sheet, fallback);
  const lists = new Map<number, Injury[]>();
  const listOf = (round: number): Injury[] =>
    lists.get(round) ?? lists.set(round, []).get(round) ?? [];
  // In a season directory, a file without rows means that no list has been recorded yet.
  if (sheet.entries.length === 0 && !sheet.inSeasonFolder) {
    const round = sheet.round ?? fallback;
    lists.set(round, []);
    warn(
      draft.report,
      placeOf(sheet),
      `It has no rows, so everyone counts as fit in round ${round}.`,
    );
  }

  for (const entry of sheet.entries) {
    const round = roundOf(entry);
    if (!round) continue;
    const { status, note = null } = entry;
    if ((status ?? 'fit') === 'fit' && !(entry.playerId ?? entry.id ?? nameIn(entry))) {
      listOf(round);
      continue;
    }
    const found = match(entry, round);
    if ('cause' in found) skip(draft, found);
    else if (!isPlayer(found.member))
      skip(draft, { place: placeOf(sheet, entry), cause: `${found.member.name} is a coach.` });
    else if (!status) missing(draft, sheet, entry, 'status');
    else if (status === 'scheduled' || status === 'cancelled')
      fail(draft.report, placeOf(sheet, entry, 'status'), 'A player is out, doubtful or fit.');
    else if (
      !isRepeat(
        { row: entry.row, status },
        `${found.member.name} (${found.member.id}) in round ${round}`,
        'status',
      )
    ) {
      const list = listOf(round);
      if (status !== 'fit') list.push({ playerId: found.member.id, status, note });
    }
  }
  return lists;
}

/** A list replaces its round's. Within a batch the newest wins, and lists of one date add up. */
export function mergeInjuries(draft: Draft, sheets: Sheet[]): void {
  const latestStoredRound = Math.max(0, ...draft.injuryLists.keys());
  const dates = new Map<number, number | undefined>();
  const dated = sheets.map((sheet) => ({ sheet, date: listDate(draft, sheet) }));
  for (const { sheet, date } of dated.sort(
    (a, b) => (a.date ?? draft.now) - (b.date ?? draft.now),
  )) {
    const fallback = date === undefined ? comingRound(draft) : roundAfter(draft, date);
    for (const [round, injuries] of readInjuryLists(draft, sheet, fallback)) {
      const addsUp = dates.has(round) && dates.get(round) === date;
      const earlier = (addsUp && draft.injuryLists.get(round)?.entries) || [];
      const byPlayer = new Map(
        [...earlier, ...injuries].map((injury) => [injury.playerId, injury]),
      );
      const entries = [...byPlayer.values()].sort((a, b) => (a.playerId < b.playerId ? -1 : 1));
      draft.injuryLists.set(round, { round, entries });
      dates.set(round, date);
      noteRound(sheet, round);
    }
    const listRound = Math.max(...sheet.summary.rounds);
    if (sheet.summary.rounds.length > 0 && listRound < latestStoredRound && !sheet.inSeasonFolder)
      warn(
        draft.report,
        placeOf(sheet),
        `It is the list for round ${listRound}, so that of round ${latestStoredRound} stays the latest.`,
      );
  }
}
