import type { UsageEvent } from '@fba/core/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { newId } from '../platform/ids';
import { createMonitoring, type Monitoring } from '../platform/monitoring';
import type { AppServices } from '../platform/services';
import { createClient } from './client';
import { deliver } from './delivery';
import { NEW_DEVICE, type Device } from './device';
import { openQueryCache } from './query-cache';
import { openSession, type Session } from './session';
import { openStored, storageKey, type Stored } from './stored';

/** A smaller difference from the known offset is the network's delay, not the clock's. */
const CLOCK_TOLERANCE_MS = 2000;

/** Everything that lives as long as the app does. */
export interface Runtime {
  services: AppServices;
  device: Stored<Device>;
  session: Session;
  queries: QueryClient;
  monitoring: Monitoring;
  /** The server's time, and a store of it that screens can follow. */
  clock: { now(): number; ticks: StoreApi<number> };
  /** Whether the last news, from the network or from a call, was that the server can be reached. */
  online: StoreApi<boolean>;
  /** Sends the account's edits, consent and purchases, and fetches its state. It never rejects. */
  syncAccount(): Promise<void>;
  /** Syncs the account, and fetches all that is on screen again. */
  refresh(): Promise<void>;
  setConsent(consent: boolean): Promise<void>;
  /** Counts a usage event, with consent only. */
  count(event: UsageEvent): void;
}

export async function openRuntime(services: AppServices): Promise<Runtime> {
  const [device, queries] = await Promise.all([
    openStored(AsyncStorage, storageKey('device'), NEW_DEVICE),
    openQueryCache(AsyncStorage),
  ]);
  const now = (): number => Date.now() + device.getState().clockOffset;
  const ticks = createStore(now);
  const online = createStore<boolean>(() => true);
  const client = createClient({
    apiUrl: services.apiUrl,
    onContact(serverTime) {
      online.setState(serverTime !== null);
      if (serverTime === null || Math.abs(serverTime - now()) < CLOCK_TOLERANCE_MS) return;
      const clockOffset = serverTime - Date.now();
      void device.update(() => ({ clockOffset }));
    },
  });
  const session = await openSession({
    client,
    storage: AsyncStorage,
    secrets: services.secrets,
    device,
    now,
    newId,
  });

  const monitoring = createMonitoring(services.sentryDsn);
  monitoring.setConsent(device.getState().consent);
  device.subscribe(({ consent }) => {
    monitoring.setConsent(consent);
    ticks.setState(now());
  });
  session.state.subscribe(({ user }, before) => {
    if (before.user && user?.id !== before.user.id)
      queries.removeQueries({ queryKey: ['account', before.user.id] });
  });

  async function syncUser(): Promise<void> {
    const { consent, consentUnsent } = device.getState();
    const user = consentUnsent
      ? session.call('setConsent', { input: { analyticsConsent: consent } })
      : session.call('me');
    await session.remember(await user);
    const undelivered = await services.purchases.undelivered();
    await Promise.all(undelivered.map((purchase) => deliver(session, queries, purchase)));
  }

  async function syncAccount(): Promise<void> {
    const { token, outbox } = session.state.getState();
    if (token) await Promise.allSettled([outbox?.sync(), syncUser()]);
  }

  return {
    services,
    device,
    session,
    queries,
    monitoring,
    clock: { now, ticks },
    online,
    syncAccount,
    async refresh() {
      await Promise.all([
        syncAccount(),
        queries.invalidateQueries(undefined, { cancelRefetch: false }),
      ]);
    },
    async setConsent(consent) {
      await device.update(() => ({ consent, consentUnsent: true }));
      await syncAccount();
    },
    count(event) {
      if (device.getState().consent)
        session.call('countUsage', { input: { event } }).catch(() => undefined);
    },
  };
}
