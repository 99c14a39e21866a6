import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import * as v from 'valibot';

const url = (expected: string, pattern: RegExp): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check((text) => pattern.test(text) && URL.canParse(text), `must be ${expected}`),
  );

/** A setting that names a file. What is read of it is the setting's value. */
const file = <Content>(
  expected: string,
  read: (bytes: Buffer) => Content,
): v.OptionalSchema<v.GenericSchema<string, Content>, undefined> =>
  v.optional(
    v.pipe(
      v.string(),
      v.rawTransform(({ dataset, addIssue, NEVER }) => {
        try {
          return read(readFileSync(resolve(process.env.INIT_CWD ?? '', dataset.value)));
        } catch {
          addIssue({ message: `must be the path of ${expected}` });
          return NEVER;
        }
      }),
    ),
  );

const ServiceAccount = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ client_email: v.string(), private_key: v.string() }),
  v.transform((account) => ({
    clientEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
  })),
);

const NOT_SET = 'is not set';

/** All that an operator's command needs. */
export const DatabaseSettings = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user@host/database'),
    ),
  },
  NOT_SET,
);

const Fields = v.object(
  {
    ...DatabaseSettings.entries,
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.check((text) => /^\d+$/.test(text) && Number(text) < 65_536, 'must be a port number'),
      v.transform(Number),
    ),
    PUBLIC_URL: v.pipe(
      url('a URL such as https://api.example.com', /^https?:\/\/[^?#]+$/),
      v.transform((text) => text.replace(/\/+$/, '')),
    ),
    JWT_SECRET: v.pipe(
      v.string(),
      v.check(
        (secret) => secret.length >= 32 && new Set(secret).size >= 10,
        'must be at least 32 random characters: make one with `openssl rand -hex 32`',
      ),
    ),
    SMTP_URL: url('a URL such as smtps://user:password@host', /^smtps?:\/\/./),
    MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must hold an e-mail address')),
    TRUST_PROXY: v.optional(
      v.pipe(
        v.string(),
        v.transform((list) => list.split(',').map((range) => range.trim())),
        v.everyItem(
          (range) => isIP(range.replace(/\/\d+$/, '')) !== 0,
          'must list the proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
        ),
      ),
    ),
    LOG_LEVEL: v.optional(
      v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
      'info',
    ),
    SENTRY_DSN: v.optional(url('a Sentry project’s DSN', /^https?:\/\/\w+@.+\/\d+$/)),
    APPLE_BUNDLE_ID: v.optional(v.string()),
    APPLE_TEAM_ID: v.optional(v.string()),
    APPLE_KEY_ID: v.optional(v.string()),
    APPLE_KEY_FILE: file('a Sign in with Apple key (.p8)', createPrivateKey),
    APPLE_ROOT_FILE: file('Apple’s root certificate', (bytes) => new X509Certificate(bytes)),
    GOOGLE_PACKAGE_NAME: v.optional(v.string()),
    GOOGLE_KEY_FILE: file('a service account’s JSON key', (bytes) =>
      v.parse(ServiceAccount, bytes.toString()),
    ),
    GOOGLE_PUSH_EMAIL: v.optional(v.string()),
  },
  NOT_SET,
);
export type Settings = v.InferOutput<typeof Fields>;

/** Any of a part's `own` settings switches it on, and it then needs all of them, and the shared. */
const PARTS: { own: (keyof Settings)[]; shared?: keyof Settings }[] = [
  { own: ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE'], shared: 'APPLE_BUNDLE_ID' },
  { own: ['APPLE_ROOT_FILE'], shared: 'APPLE_BUNDLE_ID' },
  { own: ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE', 'GOOGLE_PUSH_EMAIL'] },
];

export const ServerSettings = v.pipe(
  Fields,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { own, shared } of PARTS) {
      const given = own.find((name) => dataset.value[name]);
      const missing = [...own, shared].filter((name) => name && !dataset.value[name]);
      if (given && missing.length > 0)
        addIssue({ message: `${given} needs ${missing.join(', ')}` });
    }
  }),
);

/** Throws an error that names every wrong setting and quotes none. An empty one counts as unset. */
export function readSettings<Output>(
  shape: v.GenericSchema<unknown, Output>,
  env: NodeJS.ProcessEnv,
): Output {
  const result = v.safeParse(shape, pickBy(env, Boolean));
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}.`);
  throw new Error(problems.map((problem) => problem.trim()).join('\n'));
}
