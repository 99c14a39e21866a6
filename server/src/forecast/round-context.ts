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
const UNKNOWN_FIXTURE: Fixture = { ...NO_FIXTURE, status: 'scheduled' };

export function findFixture(
  { log, clubs }: RoundContext,
  teamId: string,
  roundNumber: number,
): Fixture {
  const games = log.fixtures.get(roundNumber);
  if (!games) return UNKNOWN_FIXTURE;
  const game = games.get(teamId);
  if (!game) return NO_FIXTURE;
  const isHome = teamId === game.homeTeamId;
  return {
    status: game.status === 'moved' ? 'moved' : 'scheduled',
    gameDay: game.gameDay,
    opponent: clubs.get(isHome ? game.awayTeamId : game.homeTeamId) ?? null,
    venue: isHome ? 1 : -1,
  };
}
