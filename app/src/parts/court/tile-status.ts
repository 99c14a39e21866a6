import type { Player, Round } from '@fba/core/api/league';
import type { Listing } from '@fba/core/rules/almanac';
import type { Season } from '../../data/season';

export interface TileStatus {
  /** From 1, and only in a round with several game days. */
  gameDay?: number;
  hasMovedGame?: boolean;
  /** `out` also for a member who has left the league or has no game. */
  availability?: Player['injuryStatus'];
}

export function getTileStatus(season: Season, round: Round, listing: Listing): TileStatus {
  const game = listing.buyable ? season.game(listing.teamId, round.number) : undefined;
  if (game?.status === 'moved') return { hasMovedGame: true };
  // The injury status is today's, so it says nothing about a processed round.
  if (round.state === 'processed') return {};
  const hasFixtures = season.league.games.length > 0;
  if (!listing.buyable || (hasFixtures && !game)) return { availability: 'out' };
  const member = season.member(listing.id);
  const gameDay = round.gameDays.indexOf(game?.gameDay ?? '') + 1;
  return {
    gameDay: gameDay > 0 && round.gameDays.length > 1 ? gameDay : undefined,
    availability: member && 'injuryStatus' in member ? member.injuryStatus : undefined,
  };
}
