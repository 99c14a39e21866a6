import { shareRun } from '../../server/test/run';
import { serveWebBuild } from './web-build';

export default async function setUp() {
  const endRun = await shareRun();
  const web = await serveWebBuild();
  process.env.WEB_URL = web.url;
  return () => Promise.all([web.close(), endRun()]);
}
