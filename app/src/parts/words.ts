import type { Game } from '@fba/core/api/league';
import type { Role } from '@fba/core/rules/roles';
import type { Slot } from '@fba/core/rules/squad';
import type { Season } from '../data/season';

export const SLOT_NAMES: Record<Slot, string> = {
  guard: 'Guard',
  forward: 'Forward',
  center: 'Center',
  coach: 'Coach',
};
export const SLOT_LETTERS: Record<Slot, string> = {
  guard: 'G',
  forward: 'F',
  center: 'C',
  coach: 'Coach',
};
export const ROLE_NAMES: Record<Role, string> = {
  starter: 'Starter',
  sixthMan: 'Sixth man',
  bench: 'Bench',
  coach: 'Coach',
};

export const nameOf = (season: Season, id: string | null): string =>
  season.member(id ?? '')?.name ?? 'Unknown';

export const shortNameOf = (season: Season, id: string | null): string =>
  season.almanac.shortenName(nameOf(season, id));

/** "vs MIL" at home, "at MIL" away. */
export function opponentOf(
  season: Season,
  game: Game,
  teamId: string,
  form: 'name' | 'shortName' = 'shortName',
): string {
  const home = game.homeTeamId === teamId;
  return `${home ? 'vs' : 'at'} ${season.team(home ? game.awayTeamId : game.homeTeamId)?.[form]}`;
}

/** A club's game in the open round; undefined where there is no such round, or no fixtures are known. */
export function nextFixtureOf(season: Season, teamId: string, form?: 'name'): string | undefined {
  if (!season.open || season.league.games.length === 0) return undefined;
  const game = season.game(teamId, season.open.number);
  if (!game) return 'no game';
  return game.status === 'moved' ? 'game moved' : opponentOf(season, game, teamId, form);
}

/** "W 84–79", from that club's side; undefined until the game has been played. */
export function resultOf(
  { homeTeamId, homeScore, awayScore, overtimes }: Game,
  teamId: string,
): string | undefined {
  if (homeScore === null || awayScore === null) return undefined;
  const [own, other] = homeTeamId === teamId ? [homeScore, awayScore] : [awayScore, homeScore];
  return `${own > other ? 'W' : 'L'} ${own}–${other}${overtimes > 0 ? ' OT' : ''}`;
}

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const freshness = ({ lastProcessed }: Season): string =>
  lastProcessed ? `Updated after round ${lastProcessed.number}` : 'No round played yet';
