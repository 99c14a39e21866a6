export interface Clock {
  now(): number;
  set(time: number): void;
}

/** Ticks like a real clock, from a time that can be set. */
export function runningClock(start: number): Clock {
  let offset = start - performance.now();
  return {
    now: () => Math.round(performance.now() + offset),
    set(time) {
      offset = time - performance.now();
    },
  };
}
