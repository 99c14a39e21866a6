import { getTileStatus } from './tile-status';

const SECOND_DAY_GAME = { status: 'scheduled', gameDay: '2026-01-09' };

/** Defaults: a doubtful player with a game on the second day of an upcoming round. */
function getStatus({ game = SECOND_DAY_GAME, state = 'upcoming', buyable = true, games = [{}] }) {
  const season = {
    league: { games },
    game: () => game,
    member: () => ({ injuryStatus: 'doubtful' }),
  };
  return getTileStatus(season, { state, gameDays: ['2026-01-08', '2026-01-09'] }, { buyable });
}

test.each([
  ['a scheduled game', {}, { gameDay: 2, availability: 'doubtful' }],
  ['a player who left the league', { buyable: false }, { availability: 'out' }],
  ['a club without a game', { game: null }, { availability: 'out' }],
  ['a season without fixtures', { game: null, games: [] }, { availability: 'doubtful' }],
  ['a moved game', { game: { status: 'moved' } }, { hasMovedGame: true }],
  ['a processed round', { state: 'processed' }, {}],
])('the badges for %s', (_, options, expected) => {
  expect(getStatus(options)).toEqual(expected);
});
