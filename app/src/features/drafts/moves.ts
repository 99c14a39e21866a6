import type { SavedLineup } from '@fba/core/api/lineups';
import type { Standing } from '@fba/core/rules/lineup';
import { startersOf } from '@fba/core/rules/roles';
import { EMPTY_SELECTION, SLOTS } from '@fba/core/rules/squad';
import { tradesBetween } from '@fba/core/rules/trades';
import type { Season } from '../../data/season';
import { nameOf } from '../../parts/words';

/** What to do in the official game to field a draft. */
export interface Moves {
  trades: { outId: string | null; inId: string }[];
  roles: { label: string; names: string }[];
  /** All of it, for sharing. */
  text: string;
}

export function movesFor(
  season: Season,
  { rules, market, previous, round }: Standing,
  draft: SavedLineup,
): Moves {
  const { ins, outs } = tradesBetween(previous ?? EMPTY_SELECTION, draft);
  const trades = SLOTS.flatMap((slot) => {
    const inSlot = (id: string): boolean => market.get(id)?.slot === slot;
    return ins
      .filter(inSlot)
      .map((inId, index) => ({ inId, outId: outs.filter(inSlot)[index] ?? null }));
  });
  const holders = {
    Captain: [draft.captainId],
    Starters: rules.bench ? startersOf(rules, draft) : [],
    'Sixth man': [draft.sixthManId],
    Bench: draft.benchIds,
  };
  const name = (id: string | null): string => nameOf(season, id);
  const roles = Object.entries(holders).flatMap(([label, ids]) =>
    ids[0] ? { label, names: ids.map(name).join(', ') } : [],
  );
  const text = [
    `Round ${round}: ${draft.name}`,
    ...trades.map(({ outId, inId }) =>
      outId ? `Out ${name(outId)}, in ${name(inId)}` : `In ${name(inId)}`,
    ),
    ...roles.map(({ label, names }) => `${label}: ${names}`),
  ].join('\n');
  return { trades, roles, text };
}
