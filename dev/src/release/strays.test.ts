import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { straysInReleases } from './strays';

const IOS = 'app/dist/_expo/static/js/ios';
const ANDROID = 'app/dist/_expo/static/js/android';
const APP = ['/app/index.ts', '/core/src/names.ts', '/node_modules/some-package/dev/server/a.js'];
const SERVER = ['../src/main.ts', '../../core/src/names.ts'];

function straysWith(changed) {
  const root = mkdtempSync(join(tmpdir(), 'release-'));
  const maps = { 'server/dist': SERVER, [IOS]: APP, [ANDROID]: APP, ...changed };
  for (const [folder, sources] of Object.entries(maps)) {
    mkdirSync(join(root, folder), { recursive: true });
    if (sources) writeFileSync(join(root, folder, 'bundle.map'), JSON.stringify({ sources }));
  }
  const strays = straysInReleases(root);
  rmSync(root, { recursive: true });
  return strays;
}

test.each([
  [{}, []],
  [{ 'server/dist': [...SERVER, '../../dev/src/eve.ts'] }, ['server/dist holds dev/src/eve.ts']],
  [{ [IOS]: [...APP, '/dev/app/index.ts'] }, [`${IOS} holds dev/app/index.ts`]],
  [{ [ANDROID]: [...APP, '/server/src/main.ts'] }, [`${ANDROID} holds server/src/main.ts`]],
  [{ [IOS]: null }, [`${IOS} has no source map that names app/index.ts`]],
  [{ [IOS]: ['/elsewhere/app/index.ts'] }, [`${IOS} has no source map that names app/index.ts`]],
])('release bundles with %j give %j', (changed, strays) => {
  expect(straysWith(changed)).toEqual(strays);
});
