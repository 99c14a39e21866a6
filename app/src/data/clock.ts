import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from './device';
import type { Stored } from './stored';

/** The estimate may lead a response's time by this much, since instances' clocks differ a little. */
const MAX_LEAD_MS = 2000;

/** An estimate of the server's time: the device's time plus a persisted offset. */
export interface ServerClock {
  now(): number;
  /** The value of `now` at the last `tick`, for components to subscribe to. */
  ticks: StoreApi<number>;
  tick(): void;
  /** Corrects the offset by a `serverTime` that was read within the last `durationMs`. */
  synchronize(serverTime: number, durationMs: number): Promise<void>;
}

export function createServerClock(
  device: Stored<Device>,
  getDeviceTime: () => number,
): ServerClock {
  let { clockOffset } = device.getState();
  const now = (): number => getDeviceTime() + clockOffset;
  const ticks = createStore(now);
  const tick = (): void => ticks.setState(now());
  return {
    now,
    ticks,
    tick,
    async synchronize(serverTime, durationMs) {
      const leadMs = now() - serverTime;
      if (leadMs >= 0 && leadMs <= durationMs + MAX_LEAD_MS) return;
      clockOffset -= leadMs;
      tick();
      await device.update(() => ({ clockOffset }));
    },
  };
}
