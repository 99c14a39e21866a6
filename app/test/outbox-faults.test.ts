import { randomUUID } from 'node:crypto';
import { Refused } from '@fba/core/api/refusals';
import { applyEdit } from '@fba/core/rules/edits';
import { DRAFT_LIMITS } from '@fba/core/rules/plans';
import { lastStartedRound, openRound } from '@fba/core/rules/rounds';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { startSession } from '../../server/src/accounts/sessions';
import { loadSavedLineups } from '../../server/src/db/saved-lineups';
import { accountOf, publishUser } from '../../server/src/db/users';
import { DAY, MINUTE, startTestServer } from '../../server/test/harness';
import { createLineup } from './lineups';
import { FAULTS } from './network';
import { fetchAlmanac, startPhone } from './phone';

const TIER = 'free';

let server, almanac, startTime;
beforeAll(async () => {
  server = await startTestServer({ data: 'demo' });
  almanac = await fetchAlmanac(server);
  startTime = server.clock.now();
});
afterAll(() => server.close());

const createStepArbitrary = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), phoneIndex: fc.nat(1), ...fields }),
});
const arbitrarySteps = fc.array(
  fc.oneof(
    createStepArbitrary('edit', 20, {
      action: fc.constantFrom('create', 'rename', 'lock', 'delete', 'record'),
      draftIndex: fc.nat(1),
    }),
    createStepArbitrary('sync', 14, {
      faults: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)), { maxLength: 3 }),
    }),
    createStepArbitrary('restart', 3),
    createStepArbitrary('killBeforeResponse', 3),
    createStepArbitrary('deliverDelayedRequests', 2),
    createStepArbitrary('setClock', 4, {
      errorMs: fc.constantFrom(-400 * DAY, -MINUTE, MINUTE, 9 * DAY),
    }),
    createStepArbitrary('passDeadline', 1),
  ),
  { minLength: 15, maxLength: 30 },
);

/** Every save has a unique `name`, which identifies the edit that a stored lineup came from. */
function createChange(phone, { action, draftIndex }) {
  const { league } = almanac;
  const name = randomUUID();
  if (action === 'record') {
    const roundId = lastStartedRound(league.rounds, startTime).id;
    return { save: createLineup(league, { name, roundId, kind: 'fielded' }) };
  }
  const drafts = phone.getLineups().filter(({ kind }) => kind === 'draft');
  const draft = sortBy(drafts, ['sortOrder'])[draftIndex % drafts.length];
  if (action === 'create' || !draft)
    return { save: createLineup(league, { name, sortOrder: server.clock.now() }) };
  if (action === 'delete') return { delete: draft.id };
  return { save: { ...draft, name, state: action === 'lock' ? 'locked' : draft.state } };
}

/** Syncs with one of `faults` for each request, then none. A phone is offline at all other times. */
async function syncPhone(phone, faults = []) {
  const remainingFaults = [...faults];
  phone.network.chooseFault = ({ url }) =>
    (url.startsWith('/lineups') && remainingFaults.shift()) || 'none';
  await phone.runtime.refresh();
  phone.network.setFault('request-lost');
}

const getLineupId = ({ edit }) => edit.lineup?.id ?? edit.id;

const STEPS = {
  async edit(phone, step, submittedEdits) {
    try {
      await phone.getOutbox().submit(createChange(phone, step), { almanac, tier: TIER });
    } catch (error) {
      // The local rule check rejects with the message that the screen shows.
      return expect(error).toBeInstanceOf(Refused);
    }
    const { queue } = phone.getOutboxState();
    const queuedKeys = queue.map(({ key }) => key);
    for (const earlier of submittedEdits.filter(({ key }) => queuedKeys.includes(key)))
      earlier.isSuperseded ||= getLineupId(earlier) === getLineupId(queue.at(-1));
    submittedEdits.push({ phone, ...queue.at(-1) });
    await phone.getOutbox().sync();
  },
  sync: (phone, { faults }) => syncPhone(phone, faults),
  restart: (phone) => phone.restartApp(),
  async killBeforeResponse(phone) {
    phone.network.beforeResponse = ({ url }) => url.startsWith('/lineups') && phone.restartApp();
    await syncPhone(phone);
    phone.network.beforeResponse = () => undefined;
  },
  deliverDelayedRequests: (phone) => phone.network.deliverDelayedRequests(),
  setClock(phone, { errorMs }) {
    phone.clockErrorMs = errorMs;
  },
  passDeadline() {
    const { deadline } = openRound(almanac.league.rounds, startTime);
    server.clock.set(Math.max(server.clock.now(), Date.parse(deadline)));
  },
};

function getOutcome({ phone, key, edit, isSuperseded }) {
  const { queue, refused } = phone.getOutboxState();
  if (queue.some((queued) => queued.key === key)) return 'waiting';
  const refusedEdit = refused.find((other) => other.key === key);
  if (!refusedEdit && phone.network.acceptedKeys.has(key)) return 'accepted';
  if (!refusedEdit) return isSuperseded ? 'superseded' : 'lost';
  expect(refusedEdit).toMatchObject({ edit, refusal: { message: expect.stringMatching(/\w/) } });
  return refusedEdit.refusal.code;
}

async function startPhonePair() {
  const now = server.clock.now();
  const user = publishUser(await accountOf(server.db, `${randomUUID()}@example.com`, now), now);
  const services = { ...server.standIns.services, db: server.db };
  const startSignedInPhone = async () =>
    startPhone(server, { user, sessionToken: await startSession(services, user.id) });
  return { user, phones: [await startSignedInPhone(), await startSignedInPhone()] };
}

/** Runs `steps`, then restores the network. Returns the final outcome of each submitted edit. */
async function runScenario(user, phones, steps) {
  const submittedEdits = [];
  const acceptedKeys = new Set();
  for (const phone of phones) {
    phone.network.acceptedKeys = acceptedKeys;
    phone.network.setFault('request-lost');
  }
  for (const step of steps) {
    server.clock.advance(5000);
    await STEPS[step.type](phones[step.phoneIndex], step, submittedEdits);
    expect(submittedEdits.map(getOutcome)).not.toContain('lost');
  }

  for (const phone of phones) await syncPhone(phone);
  for (const phone of phones) await phone.network.deliverDelayedRequests();
  for (const phone of phones) await syncPhone(phone);

  const outcomes = submittedEdits.map(getOutcome);
  expect(outcomes).not.toContain('lost');
  expect(outcomes).not.toContain('waiting');
  const stored = sortBy(await loadSavedLineups(server.db, user.id, almanac.league.season.id), [
    'id',
  ]);
  for (const phone of phones) expect(sortBy(phone.getLineups(), ['id'])).toEqual(stored);

  // Repeats had no effect: the database equals each accepted edit applied once, in order.
  const expectedLineups = [...acceptedKeys]
    .map((key) => submittedEdits.find((submitted) => submitted.key === key).edit)
    .reduce(applyEdit, [])
    .map(({ updatedAt, ...lineup }) => lineup);
  expect(stored).toMatchObject(sortBy(expectedLineups, ['id']));
  const drafts = stored.filter(({ kind }) => kind === 'draft');
  expect(drafts.length).toBeLessThanOrEqual(DRAFT_LIMITS[TIER]);
  expect(drafts.filter(({ state }) => state === 'locked').length).toBeLessThanOrEqual(1);
  return outcomes;
}

test('under any faults, each lineup’s last edit is accepted, waiting or visibly refused, and two phones converge', async () => {
  const observedOutcomes = new Set();
  const property = fc.asyncProperty(arbitrarySteps, async (steps) => {
    server.clock.set(startTime);
    const { user, phones } = await startPhonePair();
    try {
      for (const outcome of await runScenario(user, phones, steps)) observedOutcomes.add(outcome);
    } finally {
      await Promise.all(phones.map((phone) => phone.close()));
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
  expect([...observedOutcomes].sort()).toEqual([
    'accepted',
    'deadline-passed',
    'draft-limit',
    'overtaken',
    'superseded',
  ]);
});
