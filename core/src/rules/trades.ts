import type { SeasonRules } from '../api/league';
import type { Squad } from '../api/lineups';
import { membersOf, squadSize } from './squad';

export interface Trades {
  ins: string[];
  outs: string[];
}

export function tradesBetween(from: Squad, to: Squad): Trades {
  const before = membersOf(from);
  const after = membersOf(to);
  return {
    ins: after.filter((id) => !before.includes(id)),
    outs: before.filter((id) => !after.includes(id)),
  };
}

/** With no earlier fielded team there is nothing to count against. */
export const tradesUsed = (previous: Squad | null, squad: Squad): number =>
  previous ? tradesBetween(previous, squad).ins.length : 0;

/** In an unlimited round the whole squad may change. */
export const tradesAllowed = (rules: SeasonRules, round: number): number =>
  rules.unlimitedTradeRounds.includes(round) ? squadSize(rules) : rules.tradesPerRound;
