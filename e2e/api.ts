import { randomUUID } from 'node:crypto';
import { expect } from './support/fixtures';

export async function fetchLeague(world) {
  return (await world.call('league')).body;
}

export async function fetchLineups(world, account) {
  return (await world.call('lineups', { as: account })).body.lineups;
}

export async function fetchDrafts(world, account) {
  const lineups = await fetchLineups(world, account);
  return lineups.filter(({ kind }) => kind === 'draft').sort((a, b) => a.sortOrder - b.sortOrder);
}

export async function fetchLastFieldedLineup(world, account) {
  return (await fetchLineups(world, account)).findLast(({ kind }) => kind === 'fielded');
}

/** The imported fantasy points of each player and coach in `round`, by id. */
export async function fetchRoundScores(world, round) {
  const rows = await world.db
    .selectFrom('scores')
    .select(['entityId', 'points'])
    .where('round', '=', round)
    .execute();
  return new Map(rows.map(({ entityId, points }) => [entityId, points]));
}

/** Saves the account's last fielded lineup as one draft of the open round for each of `names`. */
export async function createDrafts(world, account, names) {
  const lineup = await fetchLastFieldedLineup(world, account);
  const { rounds } = await fetchLeague(world);
  const roundId = rounds.find(({ state }) => state === 'upcoming').id;
  for (const [sortOrder, name] of names.entries()) {
    const { status } = await world.call('saveLineup', {
      as: account,
      params: { id: randomUUID() },
      input: { ...lineup, kind: 'draft', state: 'saved', roundId, name, sortOrder },
    });
    expect(status).toBe(200);
  }
}

/**
 * Selects 4 guards, 4 forwards, 2 centers and a coach, in that order, from 11 different clubs, each
 * with the price nearest to `targetPrice`.
 */
export function selectSquadByPrice({ players, coaches }, targetPrice) {
  const slotCounts = { guard: 4, forward: 4, center: 2, coach: 1 };
  const candidates = [...players, ...coaches]
    .filter(({ price, stats }) => price !== null && stats.games > 10)
    .sort((a, b) => Math.abs(a.price - targetPrice) - Math.abs(b.price - targetPrice));
  const squad = [];
  for (const [slot, count] of Object.entries(slotCounts)) {
    for (let index = 0; index < count; index++) {
      squad.push(
        candidates.find(
          ({ position = 'coach', teamId }) =>
            position === slot && squad.every((member) => member.teamId !== teamId),
        ),
      );
    }
  }
  return squad;
}
