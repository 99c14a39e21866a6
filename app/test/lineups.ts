import { randomUUID } from 'node:crypto';
import { minBy } from 'es-toolkit';

/** The cheapest member for each slot, all from different clubs, so that it passes every rule. */
function selectCheapestSquad({ season, players, coaches }) {
  const squad = [];
  for (const [slot, count] of Object.entries(season.slots)) {
    for (let index = 0; index < count; index++) {
      const candidates = [...players, ...coaches].filter(
        ({ position = 'coach', teamId, price, leftAfterRound }) =>
          position === slot &&
          price !== null &&
          leftAfterRound === null &&
          squad.every((member) => member.teamId !== teamId),
      );
      squad.push(minBy(candidates, ({ price }) => price));
    }
  }
  return squad;
}

/** A valid new draft for the open round of `league`, with `fields` overriding its defaults. */
export function createLineup(league, fields = {}) {
  const squad = selectCheapestSquad(league);
  const playerIds = squad.filter(({ position }) => position).map(({ id }) => id);
  return {
    id: randomUUID(),
    roundId: league.rounds.find(({ state }) => state === 'upcoming').id,
    kind: 'draft',
    name: 'Draft',
    state: 'saved',
    sortOrder: 0,
    playerIds,
    coachId: squad.find(({ position }) => !position).id,
    captainId: playerIds[0],
    benchIds: [],
    sixthManId: null,
    ...fields,
  };
}
