import type { SavedLineup } from '@fba/core/api/lineups';
import { Refused } from '@fba/core/api/refusals';
import type { InputOf } from '@fba/core/api/routes';
import type { Almanac } from '@fba/core/rules/almanac';
import { toCredits, toTenths } from '@fba/core/rules/money';
import type { FastifyRequest } from 'fastify';
import { savedLineups } from '../db/saved-lineups';
import type { Handlers } from '../http/handlers';
import type { Context } from '../services';
import { publishLineups } from './publish';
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

/** Keeps of the input only what its kind and the season's rules give a meaning. */
function lineupFrom(
  { league }: Almanac,
  id: string,
  input: InputOf<'saveLineup'>,
  now: number,
): SavedLineup {
  const { bank, ...fields } = input;
  const fielded = input.kind === 'fielded';
  const benched = league.season.bench !== null;
  return {
    ...fields,
    id,
    state: !fielded && input.state === 'locked' ? 'locked' : 'saved',
    sixthManId: benched ? input.sixthManId : null,
    benchIds: benched ? [...new Set(input.benchIds)].filter((one) => one !== input.sixthManId) : [],
    updatedAt: cappedAt(now, input.updatedAt),
    ...(fielded && typeof bank === 'number' && { bank: toCredits(toTenths(bank)) }),
  };
}

export const lineupHandlers = ({
  db,
  now,
  snapshot,
}: Context): Handlers<'lineups' | 'saveLineup' | 'deleteLineup'> => ({
  async lineups({ session: { user } }) {
    const { almanac } = await snapshot();
    const saved = await savedLineups(db, user.id, almanac.league.season.id);
    return { lineups: publishLineups(almanac, user.id, saved, now()) };
  },

  async saveLineup({ session: { user }, params: { id }, input, request }) {
    const { almanac } = await snapshot();
    const at = now();
    const edit = { type: 'save', lineup: lineupFrom(almanac, id, input, at) } as const;
    const saved = await storeEdit(db, { user, almanac, now: at, edit, key: editKey(request) });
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
