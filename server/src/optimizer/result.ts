import type { Selection } from '@fba/core/api/lineups';
import type { OptimizerRequest, OptimizerResult, SuggestedTrade } from '@fba/core/api/optimizer';
import type { Almanac } from '@fba/core/rules/almanac';
import { creditsLeft } from '@fba/core/rules/lineup';
import { toCredits } from '@fba/core/rules/money';
import { expectedPoints, projectedBudget } from '@fba/core/rules/outlook';
import { roundPoints } from '@fba/core/rules/scoring';
import { EMPTY_SELECTION, membersOf, SLOTS } from '@fba/core/rules/squad';
import { difference, orderBy } from 'es-toolkit';
import { assignRoles } from './objectives';
import { memberOf, type Posed, type Situation } from './pose';
import { reasonFor, type Party } from './reasons';

/** A request with all that is needed to explain its results. */
export interface Run extends Posed, Situation {
  request: OptimizerRequest;
  almanac: Almanac;
}

interface Pair {
  coming: Party;
  leaving: Party | undefined;
}

function partyOf({ standing, projections, almanac, base }: Run, id: string): Party {
  const projection = projections.get(id);
  const sharesDay = (other: string): boolean =>
    projections.get(other)?.gameDay === (projection?.gameDay ?? '');
  const listing = standing.market.get(id)!;
  return {
    ...listing,
    shortName: almanac.shortenName(listing.name),
    projection,
    injury: almanac.league.players.find((player) => player.id === id),
    held: membersOf(standing.previous ?? EMPTY_SELECTION).includes(id),
    onHisDay: base.playerIds.filter(sharesDay).length,
  };
}

/**
 * The members that a result is compared with: the base, with its empty slots refilled from the last
 * fielded team, best projection first. A sale and the purchase that follows it are then one trade.
 */
function listBaselineIds({ standing, projections, base }: Run): string[] {
  const { rules, market, previous } = standing;
  const baseIds = membersOf(base);
  const getPoints = (id: string): number => projections.get(id)?.expectedPoints ?? 0;
  const soldIds = difference(membersOf(previous ?? EMPTY_SELECTION), baseIds).sort(
    (a, b) => getPoints(b) - getPoints(a),
  );
  const refillIds = SLOTS.flatMap((slot) => {
    const isInSlot = (id: string): boolean => market.get(id)?.slot === slot;
    return soldIds.filter(isInSlot).slice(0, rules.slots[slot] - baseIds.filter(isInSlot).length);
  });
  return [...baseIds, ...refillIds];
}

/** Within a slot, the dearest who comes replaces the dearest who leaves. */
function pairsOf(run: Run, baselineIds: string[], resultIds: string[]): Pair[] {
  const ins = difference(resultIds, baselineIds);
  const outs = difference(baselineIds, resultIds);
  const byPrice = (ids: string[]): Party[] =>
    ids.map((id) => partyOf(run, id)).sort((a, b) => b.tenths - a.tenths || (a.id < b.id ? -1 : 1));
  const [arrivals, departures] = [byPrice(ins), byPrice(outs)];
  return SLOTS.flatMap((slot) => {
    const leavers = departures.filter((party) => party.slot === slot);
    return arrivals
      .filter((party) => party.slot === slot)
      .map((coming, index) => ({ coming, leaving: leavers[index] }));
  });
}

function pointsOfSquad({ standing, projections, request }: Run, ids: string[]): number {
  const members = ids.map((id) => memberOf(standing.market.get(id)!, projections.get(id)));
  const selection = assignRoles(standing.rules, request.objective, members);
  return expectedPoints(standing.rules, projections, selection);
}

const upgradeOf = ({ coming, leaving }: Pair): number =>
  (coming.projection?.expectedPoints ?? 0) - (leaving?.projection?.expectedPoints ?? 0);

/**
 * A lineup as the manager reads it. Its trades are made one after another, the largest upgrade
 * first, and each gains what it adds to the team once the roles are chosen anew.
 */
export function resultOf(run: Run, lineup: Selection, maxChanges: number): OptimizerResult {
  const { standing, projections, request } = run;
  let ids = listBaselineIds(run);
  const baseExpectedPoints = pointsOfSquad(run, ids);
  let before = baseExpectedPoints;
  const trades: SuggestedTrade[] = [];
  const pairs = pairsOf(run, ids, membersOf(lineup));
  for (const { coming, leaving } of orderBy(pairs, [upgradeOf], ['desc'])) {
    ids = leaving ? ids.with(ids.indexOf(leaving.id), coming.id) : [...ids, coming.id];
    const after = pointsOfSquad(run, ids);
    trades.push({
      outId: leaving?.id ?? null,
      inId: coming.id,
      gain: roundPoints(after - before),
      reason: reasonFor(request, coming, leaving),
    });
    before = after;
  }
  return {
    // Those who stay keep their places on the court.
    resultLineup: { ...lineup, playerIds: ids.filter((id) => id !== lineup.coachId) },
    expectedPoints: expectedPoints(standing.rules, projections, lineup),
    round: standing.round,
    baseExpectedPoints,
    creditsLeft: toCredits(creditsLeft(standing, lineup)),
    projectedBudget: toCredits(projectedBudget(standing.market, projections, lineup)),
    maxChanges,
    trades: orderBy(trades, ['gain'], ['desc']),
  };
}
