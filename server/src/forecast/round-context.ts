import type { Projection } from '@fba/core/api/forecasts';
import type { RoundRow, SeasonData } from '../season/data';
import type { ClubState } from './club-states';
import type { Venue } from './equations';
import type { Model } from './model';
import type { SeasonLog } from './season-log';

/** What a round is forecast from. `model` and `clubs` hold only what was known at its deadline. */
export interface RoundContext {
  model: Model;
  season: SeasonData;
  round: RoundRow;
  clubs: Map<string, ClubState>;
  log: SeasonLog;
}

/** A club's game in a round. */
export interface Fixture {
  status: Projection['fixture'];
  gameDay: string | null;
  /** Null with no game, and in a round without fixtures, where the opponent is unknown. */
  opponent: ClubState | null;
  venue: Venue;
}

export const NO_FIXTURE: Fixture = { status: 'none', gameDay: null, opponent: null, venue: 0 };

export function findFixture(
  { season, clubs }: RoundContext,
  teamId: string,
  roundNumber: number,
): Fixture {
  const games = season.games.filter((game) => game.round === roundNumber);
  if (games.length === 0) return { ...NO_FIXTURE, status: 'scheduled' };
  for (const { status, gameDay, homeTeamId, awayTeamId } of games) {
    if (status === 'cancelled' || (teamId !== homeTeamId && teamId !== awayTeamId)) continue;
    const isHome = teamId === homeTeamId;
    const opponent = clubs.get(isHome ? awayTeamId : homeTeamId) ?? null;
    return { status, gameDay, opponent, venue: isHome ? 1 : -1 };
  }
  return NO_FIXTURE;
}
