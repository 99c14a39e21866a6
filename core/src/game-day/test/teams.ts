import { bestRoles } from '../../rules/roles';
import { OFFICIAL_BENCH, SAMPLE_RULES } from '../../seed/sample-league';

export const NO_BENCH = SAMPLE_RULES;
export const BENCH = { ...SAMPLE_RULES, bench: OFFICIAL_BENCH };

const POSITIONS = { g: 'guard', f: 'forward', c: 'center' };

export const date = (day) => `2031-01-0${day}`;

/**
 * A team from `{g1: [day, points if he plays, spread, chance of playing]}`. An id's first letter is
 * its position, and a day is a number, 'moved', 'none' or 'unknown'. Roles default to the best ones
 * without moves.
 */
export function team(rules, players, roles?) {
  const market = new Map([['coach', { id: 'coach', slot: 'coach' }]]);
  const projections = new Map([
    ['coach', { expectedPoints: 5, fixture: 'scheduled', gameDay: date(1) }],
  ]);
  for (const [id, [day, points, spread = 0, chance = 1]] of Object.entries(players)) {
    market.set(id, { id, slot: POSITIONS[id[0]] });
    projections.set(id, {
      expectedPoints: day === 'none' ? 0 : points * chance,
      pointsIfPlays: points,
      stdDevIfPlays: spread,
      playProbability: chance,
      gameDay: typeof day === 'number' ? date(day) : null,
      fixture: day === 'moved' || day === 'none' ? day : 'scheduled',
    });
  }
  const playerIds = Object.keys(players);
  const rated = playerIds.map((id) => ({
    id,
    position: market.get(id).slot,
    value: projections.get(id).expectedPoints,
    moved: projections.get(id).fixture === 'moved',
  }));
  const selection = { playerIds, coachId: 'coach', ...bestRoles(rules, rated), ...roles };
  return { rules, market, projections, selection };
}
