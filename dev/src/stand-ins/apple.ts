import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { AppleSettings } from '@fba/server/adapters/apple';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, type JWTPayload } from 'jose';
import { APP_ID, lifetime, signingKey, type SigningKey } from './keys';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'LOCALTEAM1';

type Form = { Body: Record<string, string | undefined> };

export interface AppleStandIn {
  settings: AppleSettings;
  /** What a phone gets from Sign in with Apple. `claims` has the nonce, and may replace any other. */
  authorize(claims: JWTPayload): Promise<{ identityToken: string; authorizationCode: string }>;
  /** Withdraws the published key and signs with a new one. */
  rotateKey(): void;
  /** The subjects whose tokens were revoked. */
  revoked: string[];
}

export function serveApple(http: FastifyInstance, now: () => number): AppleStandIn {
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectOfCode = new Map<string | undefined, string>();
  const subjectOfToken = new Map<string | undefined, string>();
  let current: SigningKey | undefined;
  const key = (): SigningKey => (current ??= signingKey());

  const apple: AppleStandIn = {
    settings: {
      bundleId: APP_ID,
      teamId: TEAM_ID,
      keyId: 'LOCALKEY01',
      privateKey: developer.privateKey,
      keyCooldownMs: 0,
    },
    async authorize({ sub = '000123.local.0001', ...claims }) {
      const authorizationCode = randomUUID();
      subjectOfCode.set(authorizationCode, sub);
      const identityToken = await key().sign({
        iss: ISSUER,
        aud: APP_ID,
        sub,
        email: 'apple@example.com',
        email_verified: true,
        ...lifetime(now()),
        ...claims,
      });
      return { identityToken, authorizationCode };
    },
    rotateKey: () => (current = undefined),
    revoked: [],
  };

  const isOurApp = ({ client_id, client_secret = '' }: Form['Body']): Promise<boolean> =>
    jwtVerify(client_secret, developer.publicKey, {
      issuer: TEAM_ID,
      subject: APP_ID,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    }).then(
      () => client_id === APP_ID,
      () => false,
    );

  http.post<{ Body: JWTPayload }>('/apple/authorize', ({ body }) => apple.authorize(body));

  http.get('/apple/auth/keys', async () => ({ keys: [key().published] }));

  http.post<Form>('/apple/auth/token', async ({ body }, reply) => {
    if (!(await isOurApp(body))) return reply.code(400).send({ error: 'invalid_client' });
    const subject = body.grant_type === 'authorization_code' && subjectOfCode.get(body.code);
    if (!subject) return reply.code(400).send({ error: 'invalid_grant' });
    subjectOfCode.delete(body.code);
    const token = randomUUID();
    subjectOfToken.set(token, subject);
    return { refresh_token: token, token_type: 'Bearer' };
  });

  http.post<Form>('/apple/auth/revoke', async ({ body }, reply) => {
    if (!(await isOurApp(body))) return reply.code(400).send({ error: 'invalid_client' });
    const subject = subjectOfToken.get(body.token);
    if (subject) apple.revoked.push(subject);
    return reply.send();
  });

  return apple;
}
