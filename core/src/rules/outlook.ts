import type { Projection } from '../api/forecasts';
import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import type { Market } from './almanac';
import { toCredits, toTenths } from './money';
import { lineupPoints } from './scoring';
import { membersOf } from './squad';

export type Projections = ReadonlyMap<string, Projection>;

export const byEntity = (projections: readonly Projection[]): Projections =>
  new Map(projections.map((projection) => [projection.entityId, projection]));

export function expectedPoints(
  rules: SeasonRules,
  projections: Projections,
  selection: Selection,
): number {
  return lineupPoints(rules, selection, (id) => {
    const projection = projections.get(id);
    return (
      projection && { points: projection.expectedPoints, moved: projection.fixture === 'moved' }
    );
  });
}

/** 100 less the mean risk rating. */
export function reliability(projections: Projections, selection: Selection): number {
  const risks = membersOf(selection).flatMap((id) => projections.get(id)?.riskRating ?? []);
  const total = risks.reduce((sum, risk) => sum + risk, 0);
  return risks.length === 0 ? 0 : Math.round(100 - total / risks.length);
}

/** The sum of the price estimates, in tenths. Someone with no projection keeps his price. */
export function projectedBudget(
  market: Market,
  projections: Projections,
  selection: Selection,
): number {
  const estimate = (id: string): number =>
    projections.get(id)?.priceEstimate ?? toCredits(market.get(id)?.tenths ?? 0);
  return toTenths(membersOf(selection).reduce((sum, id) => sum + estimate(id), 0));
}
