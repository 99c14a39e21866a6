import type { Tier } from '@fba/core/api/fields';
import type { Projection } from '@fba/core/api/forecasts';
import type { Selection, Squad } from '@fba/core/api/lineups';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import { Refused } from '@fba/core/api/refusals';
import { formatCount } from '@fba/core/format-count';
import type { Listing } from '@fba/core/rules/almanac';
import { type Standing } from '@fba/core/rules/lineup';
import type { Projections } from '@fba/core/rules/outlook';
import { optimizerLimits } from '@fba/core/rules/plans';
import { EMPTY_SELECTION, membersOf, SLOTS, squadSize } from '@fba/core/rules/squad';
import { tradesAllowed } from '@fba/core/rules/trades';
import type { Candidate, Member, Problem } from './problem';
import type { Solution } from './solve';

/** What a manager faces before a round. */
export interface Situation {
  standing: Standing;
  projections: Projections;
  gameDays: readonly string[];
}

/** A request once its defaults and the plan's limits are applied. */
export interface Posed {
  base: Squad;
  /** The most changes that the plan allows. The request may have asked for fewer. */
  planLimit: number;
  problem: Problem;
}

const noValidLineup = (reason: string): Refused =>
  new Refused('no-valid-lineup', `No valid lineup—loosen forced players. ${reason}`);

/** Throws `Refused` with code `no-valid-lineup` if `solution` is infeasible. */
export function getLineups(solution: Solution): [Selection, ...Selection[]] {
  if ('infeasibilityReason' in solution) throw noValidLineup(solution.infeasibilityReason);
  return solution.lineups;
}

/** A base may have empty places and break the budget or a limit, but it must fit on the court. */
function checkBase({ rules, market, round }: Standing, base: Squad): void {
  const refuse = (message: string): never => {
    throw new Refused('invalid-lineup', message);
  };
  const listings = membersOf(base).map(
    (id) => market.get(id) ?? refuse(`Someone on the court is not on round ${round}’s market.`),
  );
  listings.forEach((listing, index) => {
    if (listings.indexOf(listing) < index) refuse(`${listing.name} is on the court twice.`);
    if ((listing.slot === 'coach') !== (listing.id === base.coachId)) {
      refuse(`${listing.name} is a ${listing.slot}, and can’t take that place.`);
    }
  });
  for (const slot of SLOTS) {
    if (listings.filter((listing) => listing.slot === slot).length <= rules.slots[slot]) continue;
    if (slot === 'coach') refuse('This season has no coach slot.');
    refuse(`The court has room for ${formatCount(rules.slots[slot], slot)}.`);
  }
}

/** Pro works on the players of a complete lineup, and keeps its coach. */
function checkPro({ rules, market }: Standing, base: Squad, request: OptimizerRequest): void {
  if (membersOf(base).length < squadSize(rules)) {
    throw new Refused(
      'invalid-lineup',
      'On Pro the Optimizer starts from a complete lineup. Fill the court first, or let Ultra fill it.',
    );
  }
  const isOtherCoach = (id: string): boolean =>
    id !== base.coachId && market.get(id)?.slot === 'coach';
  if (request.forceIn.some(isOtherCoach) || request.forceOut.some((id) => id === base.coachId)) {
    throw noValidLineup('On Pro your coach stays. Ultra can change him.');
  }
}

const willPlay = (projection: Projection | undefined): boolean =>
  projection?.fixture === 'scheduled' && projection.playProbability > 0;

const hundredths = (figure = 0): number => Math.round(figure * 100) | 0;

export const memberOf = ({ id, slot }: Listing, projection: Projection | undefined): Member => ({
  id,
  slot,
  points: hundredths(projection?.expectedPoints),
  stdDev: hundredths(projection?.stdDev),
  moved: projection?.fixture === 'moved',
});

function candidatesOf(
  { standing, projections, gameDays }: Situation,
  base: Squad,
  forceIn: ReadonlySet<string>,
  forceOut: ReadonlySet<string>,
): Candidate[] {
  const inBase = new Set(membersOf(base));
  const held = new Set(membersOf(standing.previous ?? EMPTY_SELECTION));
  const obstacle = ({ id, buyable }: Listing): string | undefined => {
    if (forceOut.has(id)) return 'is forced both in and out';
    return buyable || held.has(id) ? undefined : 'has left the league and can’t be bought';
  };
  for (const id of forceIn) {
    const listing = standing.market.get(id);
    if (!listing) throw noValidLineup('Someone who is forced in is not on the market.');
    if (obstacle(listing)) throw noValidLineup(`${listing.name} ${obstacle(listing)}.`);
  }

  const candidates: Candidate[] = [];
  for (const listing of standing.market.values()) {
    const { id, slot, teamId, tenths } = listing;
    const projection = projections.get(id);
    const [forced, added, bought] = [forceIn.has(id), !inBase.has(id), !held.has(id)];
    if (obstacle(listing) || (added && bought && !forced && !willPlay(projection))) continue;
    const { points, stdDev, moved } = memberOf(listing, projection);
    const rise = projection ? hundredths(projection.priceEstimate) - tenths * 10 : 0;
    const day = gameDays.indexOf(projection?.gameDay ?? '');
    candidates.push({
      id,
      slot,
      teamId,
      tenths,
      points,
      stdDev,
      rise,
      day,
      moved,
      forced,
      added,
      bought,
    });
  }
  return candidates;
}

/** Turns a request into a problem, and refuses what can be refused without a search. */
export function pose(situation: Situation, tier: Tier, request: OptimizerRequest): Posed {
  const { standing } = situation;
  const { rules, round, previous, budget } = standing;
  const trades = tradesAllowed(rules, round);
  const limits = optimizerLimits(tier, trades);
  const maxChanges = Math.min(limits.maxChanges, request.maxChanges ?? Infinity);
  const base = request.base ?? previous ?? EMPTY_SELECTION;
  checkBase(standing, base);

  const forceIn = new Set(request.forceIn);
  if (!limits.mayChangeCoach) {
    checkPro(standing, base, request);
    if (base.coachId !== null) forceIn.add(base.coachId);
  }
  return {
    base,
    planLimit: limits.maxChanges,
    problem: {
      rules,
      objective: request.objective,
      candidates: candidatesOf(situation, base, forceIn, new Set(request.forceOut)),
      budget,
      maxChanges,
      vacancies: squadSize(rules) - membersOf(base).length,
      maxBought: previous ? trades : null,
      days: situation.gameDays.length,
    },
  };
}
