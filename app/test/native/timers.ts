// The app's timers, such as React Query's garbage collection, would outlive the test file.
const timers = [];

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = startTimer(...args);
    timers.push(timer);
    return timer;
  };
}

afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
});
