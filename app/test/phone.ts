import { randomUUID } from 'node:crypto';
import { createAlmanac } from '@fba/core/rules/almanac';
import { shownLineups } from '../src/data/outbox';
import { openRuntime } from '../src/data/runtime';
import { createSeasonQuery } from '../src/data/season';
import { startNetwork } from './network';

/** AsyncStorage on a Map. A killed process, or one whose disk is full, can no longer write. */
function createStorage(entries, isWritable) {
  const assertWritable = () => {
    if (!isWritable()) throw new Error('database or disk is full');
  };
  return {
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      assertWritable();
      entries.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      for (const key of keys) entries.delete(key);
    },
  };
}

/** The app's real data layer, with its own storage, clock and network, signed in as `account`. */
export async function startPhone(server, account) {
  const network = await startNetwork(server.app);
  const secrets = new Map();
  const services = {
    apiUrl: network.url,
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    purchases: { undelivered: async () => [] },
    sharing: { deleteFiles: async () => {} },
  };
  let processId = 0;

  const phone = {
    network,
    runtime: undefined,
    storageEntries: new Map(),
    isDiskFull: false,
    /** The device's time less the server's. */
    clockErrorMs: 0,
    getOutbox: () => phone.runtime.session.state.getState().outbox,
    getOutboxState: () => phone.getOutbox().state.getState(),
    getLineups: () => shownLineups(phone.getOutboxState()),
    fetchSeason: () => phone.runtime.queries.fetchQuery(createSeasonQuery(phone.runtime)),

    /** Kills the process without waiting for its requests, and starts another on the same storage. */
    async restartApp() {
      const ownProcessId = ++processId;
      void phone.runtime?.session.state.getState().outbox?.close();
      const isWritable = () => processId === ownProcessId && !phone.isDiskFull;
      phone.runtime = await openRuntime(services, {
        storage: createStorage(phone.storageEntries, isWritable),
        monitoring: { setConsent() {}, report() {} },
        newId: randomUUID,
        getDeviceTime: () => server.clock.now() + phone.clockErrorMs,
      });
    },

    async close() {
      await phone.getOutbox()?.close();
      phone.runtime.queries.clear();
      network.close();
    },
  };
  await phone.restartApp();
  await phone.runtime.session.signIn(account);
  return phone;
}

export async function fetchAlmanac(server) {
  return createAlmanac((await server.call('league')).body, (await server.call('history')).body);
}
