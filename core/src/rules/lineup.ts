import type { SeasonRules } from '../api/league';
import type { Selection, Squad } from '../api/lineups';
import { formatCount } from '../format-count';
import type { Listing, Market } from './almanac';
import { formatTenths } from './money';
import { formationName, startersOf } from './roles';
import { membersOf, POSITIONS } from './squad';
import { tradesAllowed, tradesUsed } from './trades';

/** What a manager brings to a round. */
export interface Standing {
  rules: SeasonRules;
  round: number;
  market: Market;
  /** In tenths: the last fielded team's credits left plus its prices now, or the season's cap. */
  budget: number;
  /** The last team fielded before this round. */
  previous: Selection | null;
}

export interface BrokenRule {
  code:
    'unlisted' | 'twice' | 'slots' | 'left' | 'club' | 'budget' | 'roles' | 'captain' | 'trades';
  message: string;
}

export const costOf = (market: Market, squad: Squad): number =>
  membersOf(squad).reduce((sum, id) => sum + (market.get(id)?.tenths ?? 0), 0);

/** In tenths; negative when over budget. */
export const creditsLeft = ({ budget, market }: Standing, squad: Squad): number =>
  budget - costOf(market, squad);

function* slotRules({ rules, market }: Standing, squad: Squad): Generator<BrokenRule> {
  const slots = squad.playerIds.map((id) => market.get(id)?.slot);
  for (const position of POSITIONS) {
    const held = slots.filter((slot) => slot === position).length;
    if (held !== rules.slots[position]) {
      const message = `A team needs ${formatCount(rules.slots[position], position)}; this one has ${held}.`;
      yield { code: 'slots', message };
    }
  }
  const coach = squad.coachId === null ? undefined : market.get(squad.coachId);
  if (slots.includes('coach') || (coach && coach.slot !== 'coach')) {
    yield { code: 'slots', message: 'A coach and a player can’t take each other’s place.' };
  } else if (Number(squad.coachId !== null) !== rules.slots.coach) {
    const message = rules.slots.coach ? 'A team needs a coach.' : 'This season has no coach slot.';
    yield { code: 'slots', message };
  }
}

/**
 * Only buying breaks these: a team stays legal when a real transfer pushes it over the club limit,
 * or when its player leaves the league.
 */
function* buyingRules(
  { rules, previous }: Standing,
  listings: Listing[],
  recording: boolean,
): Generator<BrokenRule> {
  const held = previous ? membersOf(previous) : [];
  const bought = listings.filter(({ id }) => !held.includes(id));
  for (const { name, buyable } of bought) {
    if (buyable || recording) continue;
    yield { code: 'left', message: `${name} has left the league and can’t be bought.` };
  }
  const counts = ({ slot, transferred }: Listing): boolean =>
    slot !== 'coach' && !(recording && transferred);
  const newcomers = new Map(bought.filter(counts).map((player) => [player.teamId, player]));
  for (const [teamId, { name }] of newcomers) {
    if (listings.filter((one) => counts(one) && one.teamId === teamId).length > rules.maxPerClub) {
      const limit = formatCount(rules.maxPerClub, 'player');
      yield { code: 'club', message: `At most ${limit} from one club: ${name} is one too many.` };
    }
  }
}

function* roleRules({ rules, market }: Standing, selection: Selection): Generator<BrokenRule> {
  const { playerIds, benchIds, sixthManId, captainId } = selection;
  const starters = startersOf(rules, selection);
  if (rules.bench) {
    const { formations } = rules.bench;
    const formation = formationName(starters.map((id) => market.get(id)?.slot));
    const reserves = sixthManId === null ? benchIds : [sixthManId, ...benchIds];
    if (reserves.some((id) => !playerIds.includes(id))) {
      yield { code: 'roles', message: 'The bench and the sixth man must be in the team.' };
    } else if (!formations.includes(formation)) {
      const message = `${formation} is not a formation. Start ${formations.join(', ')} (guards-forwards-centers).`;
      yield { code: 'roles', message };
    } else if (sixthManId === null && reserves.length > 0) {
      yield { code: 'roles', message: 'Choose a sixth man.' };
    }
  }
  if (captainId === null || !playerIds.includes(captainId)) {
    yield { code: 'captain', message: 'Choose a captain from your players.' };
  } else if (!starters.includes(captainId)) {
    yield { code: 'captain', message: 'The captain must be a starter.' };
  }
}

/**
 * Every rule that a lineup breaks, the trade limit aside. A team being recorded may have held a
 * player since before he left or changed club, so `recording` lets those two pass.
 */
export function brokenRules(
  standing: Standing,
  selection: Selection,
  { recording = false }: { recording?: boolean } = {},
): BrokenRule[] {
  const members = membersOf(selection);
  const listings = members.flatMap((id) => standing.market.get(id) ?? []);
  const broken: BrokenRule[] = [];
  if (listings.length < members.length) {
    const message = `Someone in this team is not on the market in round ${standing.round}.`;
    broken.push({ code: 'unlisted', message });
  }
  const twice = listings.find((listing, index) => listings.indexOf(listing) !== index);
  if (twice) broken.push({ code: 'twice', message: `${twice.name} is in the team twice.` });
  const left = creditsLeft(standing, selection);
  if (left < 0) {
    const message = `Over budget by ${formatTenths(-left)} credits: your remaining budget is −${formatTenths(-left)} of ${formatTenths(standing.budget)}.`;
    broken.push({ code: 'budget', message });
  }
  return [
    ...broken,
    ...buyingRules(standing, listings, recording),
    ...slotRules(standing, selection),
    ...roleRules(standing, selection),
  ];
}

/** A draft over the trade limit can be saved, but not locked. */
export function brokenTradeLimit(standing: Standing, squad: Squad): BrokenRule | undefined {
  const used = tradesUsed(standing.previous, squad);
  const allowed = tradesAllowed(standing.rules, standing.round);
  if (used <= allowed) return undefined;
  const message = `${formatCount(used, 'trade')}, and this round allows ${allowed}. It can be saved, but not locked.`;
  return { code: 'trades', message };
}
