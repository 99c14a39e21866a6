import { bestRoles } from '../../rules/roles';
import { getPosition } from '../../rules/test/fixtures';

export const getDate = (day) => `2031-01-0${day}`;

/**
 * A team from `{g1: [day, pointsIfPlays, stdDevIfPlays, playProbability]}`. An id's first letter is
 * its position, and `day` is a number, 'moved', 'none' or 'unknown'. `roles` defaults to the best
 * roles without moves. The coach projects to 5.
 */
export function createTeam(rules, players, roles?) {
  const market = new Map([['coach', { id: 'coach', slot: 'coach' }]]);
  const projections = new Map([
    ['coach', { expectedPoints: 5, fixture: 'scheduled', gameDay: getDate(1) }],
  ]);
  for (const [id, player] of Object.entries(players)) {
    const [day, pointsIfPlays, stdDevIfPlays = 0, playProbability = 1] = player;
    market.set(id, { id, slot: getPosition(id) });
    projections.set(id, {
      expectedPoints: day === 'none' ? 0 : pointsIfPlays * playProbability,
      pointsIfPlays,
      stdDevIfPlays,
      playProbability,
      gameDay: typeof day === 'number' ? getDate(day) : null,
      fixture: day === 'moved' || day === 'none' ? day : 'scheduled',
    });
  }
  const playerIds = Object.keys(players);
  const ratedPlayers = playerIds.map((id) => ({
    id,
    position: getPosition(id),
    value: projections.get(id).expectedPoints,
    moved: projections.get(id).fixture === 'moved',
  }));
  const selection = { playerIds, coachId: 'coach', ...bestRoles(rules, ratedPlayers), ...roles };
  return { rules, market, projections, selection };
}
