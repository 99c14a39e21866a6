import { randomUUID } from 'node:crypto';

/** Costs exactly the test season's budget cap. */
export const SELECTION = { playerIds: ['gA', 'gB', 'fC', 'cC'], coachId: 'kE', captainId: 'gA' };

/** Signs in a new account, and returns the lineup routes as that account calls them. */
export async function createClient(server, tier = 'free') {
  const session = await server.signIn(tier);
  const save = ({ id = randomUUID(), ...input }, headers?) =>
    server.call('saveLineup', { as: session, params: { id }, input, headers });
  const listLineups = async (kind) => {
    const { body } = await server.call('lineups', { as: session });
    return body.lineups.filter((lineup) => lineup.kind === kind);
  };

  return {
    session,
    save,
    saveDraft: (round, fields = {}, headers?) =>
      save({ ...SELECTION, roundId: `test-r${round}`, kind: 'draft', ...fields }, headers),
    saveRecord: (round, fields = {}) =>
      save({ ...SELECTION, roundId: `test-r${round}`, kind: 'fielded', ...fields }),
    deleteLineup: (id, input = {}, headers?) =>
      server.call('deleteLineup', { as: session, params: { id }, input, headers }),
    listDrafts: () => listLineups('draft'),
    listFielded: () => listLineups('fielded'),
  };
}
