import type { SavedLineup } from '@fba/core/api/lineups';
import { Refused } from '@fba/core/api/refusals';
import type { InputOf } from '@fba/core/api/routes';
import type { Almanac } from '@fba/core/rules/almanac';
import { toCredits, toTenths } from '@fba/core/rules/money';
import { bestRoles } from '@fba/core/rules/roles';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/connection';
import { loadSavedLineups } from '../db/saved-lineups';
import type { Handlers } from '../http/handlers';
import type { Context } from '../services';
import { publishDraft, publishLineups } from './publish';
import { storeEdit } from './store';

const MAX_KEY_LENGTH = 100;

function editKey({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key']?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new Refused('bad-input', `Idempotency-Key must be at most ${MAX_KEY_LENGTH} characters`);
  }
  return key || undefined;
}

/** A phone whose clock runs ahead must not win against edits that are made after its own. */
const cappedAt = (now: number, time: string | undefined): string =>
  new Date(Math.min(now, time === undefined ? now : Date.parse(time))).toISOString();

type LineupInput = InputOf<'saveLineup'>;
type Reserves = Pick<SavedLineup, 'benchIds' | 'sixthManId'>;

/** Ranks the captain first and the others in the order of `playerIds`, and starts the highest. */
function getDefaultReserves({ league }: Almanac, { playerIds, captainId }: LineupInput): Reserves {
  const players = league.players
    .filter(({ id }) => playerIds.includes(id))
    .map(({ id, position }) => ({
      id,
      position,
      value: id === captainId ? 1 : -playerIds.indexOf(id),
    }));
  const { benchIds, sixthManId } = bestRoles(league.season, players);
  return { benchIds, sixthManId };
}

function getReserves(almanac: Almanac, input: LineupInput): Reserves {
  const { benchIds, sixthManId } = input;
  if (!almanac.league.season.bench) return { benchIds: [], sixthManId: null };
  if (!benchIds && !sixthManId) return getDefaultReserves(almanac, input);
  return { benchIds: [...new Set(benchIds)].filter((id) => id !== sixthManId), sixthManId };
}

/** Drops the fields of `input` that have no meaning for its kind or under the season's rules. */
function normalizeLineup(
  almanac: Almanac,
  id: string,
  input: LineupInput,
  now: number,
): SavedLineup {
  const { bank, bankEntered, ...fields } = input;
  const isFielded = input.kind === 'fielded';
  return {
    ...fields,
    ...getReserves(almanac, input),
    id,
    state: !isFielded && input.state === 'locked' ? 'locked' : 'saved',
    updatedAt: cappedAt(now, input.updatedAt),
    ...(isFielded && typeof bank === 'number' && { bank: toCredits(toTenths(bank)) }),
  };
}

/** Whether `input.bank` is the derived value from an earlier response, sent back unchanged. */
async function hasDerivedBank(
  db: Database,
  almanac: Almanac,
  userId: string,
  input: LineupInput,
  now: number,
): Promise<boolean> {
  if (input.bankEntered !== false) return false;
  const saved = await loadSavedLineups(db, userId, almanac.league.season.id);
  return publishLineups(almanac, userId, saved, now).some(
    ({ roundId, bank, bankEntered }) =>
      roundId === input.roundId && bank === input.bank && !bankEntered,
  );
}

export const lineupHandlers = ({
  db,
  now,
  snapshot,
}: Context): Handlers<'lineups' | 'saveLineup' | 'deleteLineup'> => ({
  async lineups({ session: { user } }) {
    const { almanac } = await snapshot();
    const saved = await loadSavedLineups(db, user.id, almanac.league.season.id);
    return { lineups: publishLineups(almanac, user.id, saved, now()) };
  },

  async saveLineup({ session: { user }, params: { id }, input, request }) {
    const { almanac } = await snapshot();
    const at = now();
    const bank = (await hasDerivedBank(db, almanac, user.id, input, at)) ? null : input.bank;
    const lineup = normalizeLineup(almanac, id, { ...input, bank }, at);
    const edit = { type: 'save', lineup } as const;
    const saved = await storeEdit(db, { user, almanac, now: at, edit, key: editKey(request) });
    const stored = saved.find((lineup) => lineup.id === id);
    if (stored?.kind === 'draft') return publishDraft(user.id, stored);
    // A repeated save may find its lineup deleted since.
    return publishLineups(almanac, user.id, saved, at).find((one) => one.id === id) ?? { ok: true };
  },

  async deleteLineup({ session: { user }, params: { id }, input, request }) {
    const { almanac } = await snapshot();
    const at = now();
    const edit = { type: 'delete', id, updatedAt: cappedAt(at, input.updatedAt) } as const;
    await storeEdit(db, { user, almanac, now: at, edit, key: editKey(request) });
    return { ok: true };
  },
});
