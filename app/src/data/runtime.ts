import type { UsageEvent, User } from '@fba/core/api/accounts';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Monitoring } from '../platform/monitoring';
import type { AppServices } from '../platform/services';
import { createClient } from './client';
import { createServerClock, type ServerClock } from './clock';
import { deliverPurchase } from './delivery';
import { NEW_DEVICE, type Device } from './device';
import { openQueryCache } from './query-cache';
import { openSession, type Session } from './session';
import { openStored, storageKey, type Storage, type Stored } from './stored';

/** The device APIs of the data layer, which imports no native module and so also runs in Node. */
export interface DeviceApis {
  storage: Storage;
  monitoring: Monitoring;
  newId(): string;
  getDeviceTime(): number;
}

/** Everything that lives as long as the app does. */
export interface Runtime {
  services: AppServices;
  device: Stored<Device>;
  session: Session;
  queries: QueryClient;
  monitoring: Monitoring;
  clock: ServerClock;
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

export async function openRuntime(
  services: AppServices,
  { storage, monitoring, newId, getDeviceTime }: DeviceApis,
): Promise<Runtime> {
  const [device, queries] = await Promise.all([
    openStored(storage, storageKey('device'), NEW_DEVICE),
    openQueryCache(storage, monitoring.report),
  ]);
  const clock = createServerClock(device, getDeviceTime);
  const online = createStore<boolean>(() => true);
  const client = createClient({
    apiUrl: services.apiUrl,
    onServerTime(serverTime, durationMs) {
      clock.synchronize(serverTime, durationMs).catch(monitoring.report);
    },
    onReachable: () => online.setState(true),
    onUnreachable: () => online.setState(false),
  });
  const { secrets } = services;
  const session = await openSession({ client, storage, secrets, device, now: clock.now, newId });
  let activeRefreshCount = 0;

  monitoring.setConsent(device.getState().consent);
  device.subscribe(({ consent }) => monitoring.setConsent(consent));
  online.subscribe((isOnline) => {
    if (isOnline && activeRefreshCount === 0) void refresh();
  });
  session.state.subscribe(({ user }, previous) => {
    if (!previous.user || user?.id === previous.user.id) return;
    queries.removeQueries({ queryKey: ['account', previous.user.id] });
    queries.removeQueries({ queryKey: ['premium'] });
    services.sharing.deleteFiles().catch(monitoring.report);
  });

  function fetchUser(): Promise<User> {
    const { consent, consentUnsent } = device.getState();
    return consentUnsent
      ? session.call('setConsent', { input: { analyticsConsent: consent } })
      : session.call('me');
  }

  async function syncUser(): Promise<void> {
    await session.updateUser(fetchUser);
    const undelivered = await services.purchases.undelivered();
    await Promise.all(undelivered.map((purchase) => deliverPurchase(session, queries, purchase)));
  }

  async function syncAccount(): Promise<void> {
    const { token, outbox } = session.state.getState();
    // A guest makes no other call that sets the clock.
    await Promise.allSettled(token ? [outbox?.sync(), syncUser()] : [session.call('health')]);
  }

  async function refresh(): Promise<void> {
    activeRefreshCount++;
    await Promise.all([
      syncAccount(),
      queries.invalidateQueries(undefined, { cancelRefetch: false }),
    ]);
    activeRefreshCount--;
  }

  return {
    services,
    device,
    session,
    queries,
    monitoring,
    clock,
    online,
    syncAccount,
    refresh,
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
