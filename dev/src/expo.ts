import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { retry } from 'es-toolkit';

/** Expo's command line, in the dev project, asking nothing of the internet or the terminal. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Metro's default is a single worker on two cores.
  const maxWorkers = String(Math.min(availableParallelism(), 8));
  return spawn(process.execPath, [cli, ...args, '--max-workers', maxWorkers], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

/** Has Expo bundle the web app now, so that the first visit need not wait. False if it failed. */
export async function warmBundle(appUrl: string): Promise<boolean> {
  const page = await retry(() => fetch(appUrl), { retries: 600, delay: 200 });
  const script = /<script src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (!script) return false;
  const bundle = await fetch(new URL(script, appUrl));
  await bundle.arrayBuffer();
  return bundle.ok;
}
