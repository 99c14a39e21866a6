import type { Tier } from '@fba/core/api/fields';
import { tierAt } from '@fba/core/rules/plans';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Device } from './device';
import type { Runtime } from './runtime';
import type { SessionState } from './session';
import type { Workbench } from './workbench';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext.');
  return runtime;
}

export const useDevice = <Part>(select: (device: Device) => Part): Part =>
  useStore(useRuntime().device, select);

export const useSession = <Part>(select: (session: SessionState) => Part): Part =>
  useStore(useRuntime().session.state, select);

export const useWorkbench = <Part>(select: (workbench: Workbench) => Part): Part =>
  useStore(
    useSession(({ workbench }) => workbench),
    select,
  );

/** Follows the server's time. A component renders again only when what it selects changes. */
export const useClock = <Part>(select: (now: number) => Part): Part =>
  useStore(useRuntime().clock.ticks, select);

export const useOnline = (): boolean => useStore(useRuntime().online);

/** The last known plan, which holds until it expires, offline too. */
export function useTier(): Tier {
  const user = useSession((session) => session.user);
  return useClock((now) => (user ? tierAt(user, now) : 'free'));
}
