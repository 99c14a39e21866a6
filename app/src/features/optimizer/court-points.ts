import type { Selection } from '@fba/core/api/lineups';
import type { Standing } from '@fba/core/rules/lineup';
import { expectedPoints, type Projections } from '@fba/core/rules/outlook';
import { membersOf, squadSize } from '@fba/core/rules/squad';
import { tradesUsed } from '@fba/core/rules/trades';

/** A court with only sales counts as the last fielded team. Any other incomplete one has no figure. */
export function getCourtPoints(
  { rules, previous }: Standing,
  projections: Projections,
  court: Selection,
): number | undefined {
  if (membersOf(court).length === squadSize(rules))
    return expectedPoints(rules, projections, court);
  if (!previous || tradesUsed(previous, court) > 0) return undefined;
  return expectedPoints(rules, projections, previous);
}
