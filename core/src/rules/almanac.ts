import { memoize } from 'es-toolkit';
import type { Coach, History, League, MemberHistory, Player, Round } from '../api/league';
import { createShortNames } from '../names';
import { toTenths } from './money';
import type { Score } from './scoring';
import type { Slot } from './squad';

/** A player or coach as the market had him before one round. */
export interface Listing {
  id: string;
  name: string;
  slot: Slot;
  teamId: string;
  tenths: number;
  /** False once he has left the league: he can still be kept or sold. */
  buyable: boolean;
  /** He began the season at another club. */
  transferred: boolean;
}

export type Market = ReadonlyMap<string, Listing>;

/** A season's public data, indexed for the rules. The app and the server build the same one. */
export interface Almanac {
  league: League;
  round(id: string): Round | undefined;
  history(id: string): MemberHistory | undefined;
  /** A member's surname, with as much of the first name as tells him from his namesakes. */
  shortenName(name: string): string;
  /**
   * The latest prices carry forward to later rounds. A round before the season's first price list
   * gets that list's market, so that its team can still be recorded.
   */
  market(round: number): Market;
  /** Undefined until it is known. */
  score(id: string, round: number): Score | undefined;
}

function listingOf(member: Player | Coach, history: MemberHistory, round: number): Listing | null {
  const price = history.prices[Math.min(round, history.prices.length) - 1] ?? null;
  if (price === null) return null;
  const clubs = history.clubs.filter((club) => club.fromRound <= round);
  return {
    id: member.id,
    name: member.name,
    slot: 'position' in member ? member.position : 'coach',
    teamId: clubs.at(-1)?.teamId ?? member.teamId,
    tenths: toTenths(price),
    buyable: round <= (member.leftAfterRound ?? Infinity),
    transferred: clubs.length > 1,
  };
}

export function createAlmanac(league: League, { members }: History): Almanac {
  const histories = new Map(members.map((member) => [member.id, member]));
  const rounds = new Map(league.rounds.map((round) => [round.id, round]));
  const shortNames = createShortNames(
    [...league.players, ...league.coaches].map(({ name }) => name),
  );

  const buildMarket = (round: number): Market => {
    const market = new Map<string, Listing>();
    for (const member of [...league.players, ...league.coaches]) {
      const history = histories.get(member.id);
      const listing = history && listingOf(member, history, round);
      if (listing) market.set(member.id, listing);
    }
    return market;
  };
  const getMarket = memoize((round: number): Market => {
    const market = buildMarket(round);
    return market.size === 0 && round < league.season.currentRound ? getMarket(round + 1) : market;
  });

  return {
    league,
    round: (id) => rounds.get(id),
    history: (id) => histories.get(id),
    shortenName: (name) => shortNames.get(name) ?? name,
    market: getMarket,
    score(id, round) {
      const history = histories.get(id);
      const points = history?.points[round - 1] ?? null;
      if (!history || points === null) return undefined;
      return { points, moved: history.movedRounds.includes(round) };
    },
  };
}
