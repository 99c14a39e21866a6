import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateChain } from '../../dev/src/stand-ins/chain';
import { releaseServices } from './release';
import { readSettings, ServerSettings } from './settings';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://api.example.com/',
  JWT_SECRET: '5f0c9d1e7b3a48c2a6e4d8f01b7c3e92',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Sign-in <sign-in@example.com>',
};
const read = (changes) => readSettings(ServerSettings, { ...NEEDED, ...changes });
const PARTS = ['apple', 'appStore', 'googlePlay', 'monitor'];
const partsOn = (settings) => PARTS.filter((part) => part in releaseServices(settings));

test('five settings are enough, and leave Apple, Google and Sentry off', () => {
  expect(read({ PORT: '' })).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://api.example.com' });
  expect(partsOn(read())).toEqual([]);
});

test('every missing setting is named at once', () => {
  const lines = Object.keys(NEEDED).map((name) => `${name} is not set.`);
  expect(() => readSettings(ServerSettings, {})).toThrow(lines.join('\n'));
});

test.each([
  ['JWT_SECRET', 'short-but-not-simple'],
  ['JWT_SECRET', 'changeme'.repeat(8)],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'localhost:3000'],
  ['SMTP_URL', 'user:hunter2@mail.example.com'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/x'],
  ['TRUST_PROXY', 'true'],
  ['APPLE_ROOT_FILE', __filename],
  ['APPLE_KEY_FILE', 'no-such-file.p8'],
  ['APPLE_TEAM_ID', 'ALONE12345'],
  ['GOOGLE_PACKAGE_NAME', 'com.example.alone'],
])('%s=%s is refused by name, and not quoted', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} (must|needs) `));
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test('the files that Apple and Google hand out switch their parts on', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'settings-'));
  const saved = (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const settings = read({
    APPLE_BUNDLE_ID: 'com.example.app',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_KEY_FILE: saved('key.p8', pem),
    APPLE_ROOT_FILE: saved('root.cer', (await generateChain()).root.raw),
    GOOGLE_PACKAGE_NAME: 'com.example.app',
    GOOGLE_KEY_FILE: saved(
      'key.json',
      JSON.stringify({ client_email: 'a@example.com', private_key: pem }),
    ),
    GOOGLE_PUSH_EMAIL: 'push@example.com',
    SENTRY_DSN: 'https://key@sentry.example.com/1',
  });
  rmSync(folder, { recursive: true });
  expect(partsOn(settings)).toEqual(PARTS);
});
