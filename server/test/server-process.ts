import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The release server's required settings but DATABASE_URL, on a free port. */
export const getReleaseSettings = (jwtSecret: string, smtpUrl: string) => ({
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://localhost:3000',
  JWT_SECRET: jwtSecret,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'sign-in@example.com',
  LOG_LEVEL: 'info',
});

/** Forks the server at `entryPath`, and resolves once its log names the URL that it listens at. */
export async function startServerProcess(
  entryPath: string,
  execArgv: string[],
  settings: Record<string, string>,
) {
  const child = fork(entryPath, {
    execArgv,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  let url: string | undefined;
  for await (const line of createInterface({ input: child.stdout! })) {
    url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  if (!url) throw new Error(`${entryPath} exited before it listened.`);
  // The server blocks on its log if the pipe is not drained.
  child.stdout!.resume();

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  return { url, child, stop };
}
