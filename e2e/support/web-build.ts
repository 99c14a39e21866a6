import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join, resolve } from 'node:path';
import sirv from 'sirv';
import { runExpo } from '../../dev/src/expo';

/** Expo exports only to a folder inside its project. */
const EXPORTS = join(import.meta.dirname, '../../dev/.cache');

async function exportWeb() {
  await mkdir(EXPORTS, { recursive: true });
  const dir = await mkdtemp(join(EXPORTS, 'web-'));
  const [code] = await once(runExpo(['export', '--platform', 'web', '--output-dir', dir]), 'exit');
  if (code === 0) return dir;
  await rm(dir, { recursive: true, force: true });
  throw new Error('The web build failed: see Expo’s output above.');
}

/**
 * Exports the production web build of the dev project and serves it on a free port.
 * WEB_BUILD names an earlier export to serve instead.
 */
export async function serveWebBuild() {
  const earlier = process.env.WEB_BUILD;
  const dir = earlier ? resolve(process.env.INIT_CWD ?? '', earlier) : await exportWeb();
  const server = createServer(sirv(dir, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = async () => {
    server.closeAllConnections();
    server.close();
    if (!earlier) await rm(dir, { recursive: true });
  };
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}
