import { isEqual, lowerCase } from 'es-toolkit';
import { LIST_KEYS, type SeasonData, type SeasonList } from '../../season/data';
import type { SeasonSummary } from '../report';

export type Row = Record<string, unknown>;

export interface ListChange {
  list: SeasonList;
  added: Row[];
  changed: Row[];
  removed: Row[];
}

export interface SeasonChange {
  season: SeasonData;
  /** Only those that differ, the ones that others refer to first. */
  lists: ListChange[];
  summary: SeasonSummary;
}

function isSame(a: Row, b: Row): boolean {
  if (a === b) return true;
  for (const field in a) {
    if (a[field] !== b[field] && !isEqual(a[field], b[field])) return false;
  }
  return true;
}

function listChange(list: SeasonList, before: object[], after: object[]): ListChange {
  const keyOf = (row: Row): string => LIST_KEYS[list].map((column) => row[column]).join('\n');
  const stored = new Map((before as Row[]).map((row) => [keyOf(row), row]));
  const [added, changed]: [Row[], Row[]] = [[], []];
  for (const row of after as Row[]) {
    const key = keyOf(row);
    const old = stored.get(key);
    stored.delete(key);
    if (!old) added.push(row);
    else if (!isSame(row, old)) changed.push(row);
  }
  return { list, added, changed, removed: [...stored.values()] };
}

/** Undefined if nothing differs. New current prices or injuries are stamped with `now`. */
export function seasonChange(
  before: SeasonData | undefined,
  after: SeasonData,
  now: number,
): SeasonChange | undefined {
  const lists = (Object.keys(LIST_KEYS) as SeasonList[])
    .map((list) => listChange(list, before?.[list] ?? [], after[list]))
    .filter(({ added, changed, removed }) => added.length + changed.length + removed.length > 0);
  if (lists.length === 0 && isEqual(before?.rules, after.rules)) return undefined;

  const roundsOf = (name: SeasonList): Set<unknown> => {
    const {
      added = [],
      changed = [],
      removed = [],
    } = lists.find(({ list }) => list === name) ?? {};
    // A signing gets a 0 for each round before his time, which rescores nothing.
    return new Set(
      [...added.filter((row) => row.points !== 0), ...changed, ...removed].map((row) => row.round),
    );
  };
  const stamp = (list: 'prices' | 'injuryLists', old: Date | null): Date | null =>
    roundsOf(list).has(after[list].at(-1)?.round) ? new Date(now) : old;
  const processedIn = (season?: SeasonData): number[] =>
    (season?.rounds ?? []).filter((round) => round.processed).map((round) => round.number);
  const [earlier, scored] = [processedIn(before), roundsOf('scores')];

  return {
    season: {
      ...after,
      pricesAt: stamp('prices', after.pricesAt),
      injuriesAt: stamp('injuryLists', after.injuriesAt),
    },
    lists,
    summary: {
      seasonId: after.rules.id,
      counts: lists.map(({ list, added, changed, removed }) => ({
        list: lowerCase(list),
        added: added.length,
        changed: changed.length,
        removed: removed.length,
      })),
      processed: processedIn(after).filter((round) => !earlier.includes(round)),
      rescored: earlier.filter((round) => scored.has(round)),
      forecast: [],
    },
  };
}
