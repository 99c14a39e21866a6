import type { Position } from '@fba/core/api/fields';
import type { Player } from '@fba/core/api/league';
import { foldName } from '@fba/core/names';
import type { Projections } from '@fba/core/rules/outlook';
import { memoize } from 'es-toolkit/function';
import { mean } from 'es-toolkit/math';
import { slotOf, type Member, type Season } from '../../data/season';

interface Sort {
  label: string;
  /** Heads the figure that a row shows under this sort. */
  unit: string;
  premium?: true;
  of(member: Member, projections: Projections | undefined): number | null | undefined;
}

const sorts = {
  projection: {
    label: 'Projection',
    unit: 'proj',
    premium: true,
    of: ({ id }, projections) => projections?.get(id)?.expectedPoints,
  },
  value: {
    label: 'Value rating',
    unit: 'value',
    premium: true,
    of: ({ id }, projections) => projections?.get(id)?.valueRating,
  },
  average: { label: 'Average', unit: 'avg', of: ({ stats }) => stats.average },
  form: {
    label: 'Last five',
    unit: 'last 5',
    of: ({ stats }) => (stats.lastFive.length > 0 ? mean(stats.lastFive) : null),
  },
  dearest: { label: 'Highest price', unit: 'cr', of: ({ price }) => price },
  cheapest: { label: 'Lowest price', unit: 'cr', of: ({ price }) => price && -price },
} satisfies Record<string, Sort>;

export type SortName = keyof typeof sorts;
export const SORTS: Record<SortName, Sort> = sorts;

export interface Filters {
  position?: Position;
  teamId?: string;
  maxPrice?: number;
  injury?: Player['injuryStatus'];
}

const folded = memoize(foldName);

/** Every word typed is found in one of the texts, whatever the case and accents. */
export function searchFor(search: string): (...texts: (string | undefined)[]) => boolean {
  const words = foldName(search).split(' ');
  return (...texts) =>
    words.every((word) => texts.some((text) => folded(text ?? '').includes(word)));
}

export function filterMembers(
  season: Season,
  members: Member[],
  search: string,
  filters: Filters = {},
): Member[] {
  const { position, teamId, maxPrice, injury } = filters;
  const matches = searchFor(search);
  return members.filter((member) => {
    const club = season.team(member.teamId);
    return (
      (!position || slotOf(member) === position) &&
      (!teamId || member.teamId === teamId) &&
      (maxPrice === undefined || (member.price ?? Infinity) <= maxPrice) &&
      (!injury || ('injuryStatus' in member ? member.injuryStatus : 'fit') === injury) &&
      matches(member.name, club?.name, club?.shortName)
    );
  });
}

/** Sorts by descending key, then by descending price. Members without a key come last. */
export function sortMembers(
  members: Member[],
  sort: SortName,
  projections: Projections | undefined,
): Member[] {
  return members
    .map((member) => ({ member, key: SORTS[sort].of(member, projections) ?? -1e9 }))
    .sort((a, b) => b.key - a.key || (b.member.price ?? 0) - (a.member.price ?? 0))
    .map(({ member }) => member);
}
