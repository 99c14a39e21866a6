import type { ClubOutlook } from '@fba/core/api/forecasts';
import { range } from 'es-toolkit';
import { AVERAGE_CLUB, getMarginInput } from './club-states';
import { rateDifficulty } from './ratings';
import { findFixture, type RoundContext } from './round-context';

const OUTLOOK_ROUND_COUNT = 5;

/** Each game's difficulty is that for an average club, so that clubs' schedules can be compared. */
export function getClubOutlook(context: RoundContext, teamId: string): ClubOutlook {
  const firstRound = context.round.number;
  const games = range(firstRound, firstRound + OUTLOOK_ROUND_COUNT).flatMap((round) => {
    const { status, opponent, venue } = findFixture(context, teamId, round);
    if (status !== 'scheduled' || !opponent) return [];
    const margin = context.model.margin.predictMean(getMarginInput(AVERAGE_CLUB, opponent, venue));
    return {
      round,
      opponentId: opponent.teamId,
      home: venue === 1,
      difficulty: rateDifficulty(margin, 'margin'),
    };
  });
  return { teamId, games };
}
