import type { DefenseRating } from '@fba/core/api/forecasts';
import { roundTo } from '@fba/core/rounding';
import { roundId } from '@fba/core/rules/rounds';
import { sortBy } from 'es-toolkit';
import { POSITIONS } from './positions';
import type { RoundContext } from './round-context';

const GAME_MINUTES = 40;

/** What an average player of each position scores against each club in a full game. */
export function rateDefenses({ model, season, round, clubs }: RoundContext): DefenseRating[] {
  return POSITIONS.flatMap((position) => {
    const leagueRate = model.positionRates[position].mean;
    const strongestFirst = sortBy([...clubs.values()], [(club) => club.allowedRates[position]]);
    const rates = strongestFirst.map((club) => club.allowedRates[position]);
    // Tied clubs, as before the first game, share their middle rank.
    const getRank = (rate: number): number =>
      1 + Math.floor((rates.indexOf(rate) + rates.lastIndexOf(rate)) / 2);
    return strongestFirst.map(({ teamId, allowedRates }) => ({
      teamId,
      roundId: roundId(season.rules.id, round.number),
      position,
      pointsAllowedPer40: roundTo(GAME_MINUTES * (leagueRate + allowedRates[position]), 1),
      rank: getRank(allowedRates[position]),
    }));
  });
}
