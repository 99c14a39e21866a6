import type { Selection, Squad } from '@fba/core/api/lineups';
import type { Listing } from '@fba/core/rules/almanac';
import { brokenRules, creditsLeft, type Standing } from '@fba/core/rules/lineup';
import { toCredits } from '@fba/core/rules/money';
import { bestRoles } from '@fba/core/rules/roles';
import { membersOf, SLOTS } from '@fba/core/rules/squad';
import { tradesAllowed } from '@fba/core/rules/trades';
import { injuriesAt } from '@fba/server/season/round-state';
import type { Snapshot } from '@fba/server/season/snapshot';
import { mean, range, sortBy, uniqBy } from 'es-toolkit';
import type { Chance } from '../demo/chance';

const ROUNDS_REMEMBERED = 8;
const FIRST_TEAM_TRADES = 30;

export interface Habits {
  /** How many points his opinion of a player is typically off by. */
  misjudgment: number;
  /** The most trades that he bothers with in a round. */
  trades: number;
}

interface Opinion extends Listing {
  value: number;
}

/** What a fan makes of the market from the prices, recent scores and injury list before a round. */
function opinionsOf({ almanac, season }: Snapshot, round: number): Opinion[] {
  const hurt = new Set((season ? injuriesAt(season, round) : []).map((entry) => entry.playerId));
  const recent = range(Math.max(1, round - ROUNDS_REMEMBERED), round);
  return [...almanac.market(round).values()].map((listing) => {
    const price = toCredits(listing.tenths);
    const scores = recent.flatMap((past) => almanac.score(listing.id, past)?.points ?? []);
    return { ...listing, value: hurt.has(listing.id) ? 0 : mean([price, price, ...scores]) };
  });
}

function selectionFrom({ rules }: Standing, team: Opinion[]): Selection {
  const players = team.flatMap(({ id, slot, value }) =>
    slot === 'coach' ? [] : [{ id, position: slot, value }],
  );
  const squad: Squad = {
    playerIds: players.map(({ id }) => id),
    coachId: team.find(({ slot }) => slot === 'coach')?.id ?? null,
  };
  return { ...squad, ...bestRoles(rules, players) };
}

function cheapestTeam({ rules }: Standing, opinions: Opinion[]): Opinion[] {
  const byPrice = sortBy(opinions, ['tenths']);
  return SLOTS.flatMap((slot) => {
    const offers = byPrice.filter((one) => one.slot === slot && one.buyable);
    return uniqBy(offers, (one) => one.teamId).slice(0, rules.slots[slot]);
  });
}

const isLegal = (standing: Standing, team: Opinion[]): boolean =>
  brokenRules(standing, selectionFrom(standing, team)).length === 0;

/** The team after its best legal trade, where a credit saved is worth `thrift` points. */
function traded(
  standing: Standing,
  opinions: Opinion[],
  team: Opinion[],
  thrift: number,
): Opinion[] {
  const bank = creditsLeft(standing, selectionFrom(standing, team));
  const worth = ({ value, tenths }: Opinion): number => value - thrift * toCredits(tenths);
  const trades = team.flatMap((sold, place) =>
    opinions
      .filter((one) => one.slot === sold.slot && one.tenths <= sold.tenths + bank)
      .map((bought) => ({ place, bought, gain: worth(bought) - worth(sold) })),
  );
  const best = trades
    .filter(({ gain }) => gain > 0)
    .sort((a, b) => b.gain - a.gain)
    .find(({ place, bought }) => isLegal(standing, team.with(place, bought)));
  return best ? team.with(best.place, best.bought) : team;
}

/**
 * The team that a manager of these habits fields, knowing only the past: he hunts bargains first,
 * then spends what they freed. Undefined where the market allows no team, as without prices.
 */
export function pickTeam(
  snapshot: Snapshot,
  standing: Standing,
  habits: Habits,
  chance: Chance,
): Selection | undefined {
  const { rules, round, previous } = standing;
  const opinions = opinionsOf(snapshot, round).map((opinion) => ({
    ...opinion,
    value: opinion.value + chance.normal(habits.misjudgment),
  }));
  let team = previous
    ? opinions.filter(({ id }) => membersOf(previous).includes(id))
    : cheapestTeam(standing, opinions);
  const trades = previous
    ? Math.min(habits.trades, tradesAllowed(rules, round))
    : FIRST_TEAM_TRADES;
  for (let left = trades - 1; left >= 0; left--) {
    team = traded(standing, opinions, team, (1.6 * left) / trades);
  }
  return isLegal(standing, team) ? selectionFrom(standing, team) : undefined;
}
