import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that a screen's first frame does not wait for them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
