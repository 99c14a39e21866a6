import type { KeyObject } from 'node:crypto';
import { Refused } from '@fba/core/api/refusals';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import { ask, publishedKeys } from './outage';

const ISSUER = 'https://appleid.apple.com';

export interface AppleSettings {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Where Apple's keys and tokens are fetched from. */
  origin?: string;
  keyCooldownMs?: number;
}

export interface AppleIdentity {
  subject: string;
  /** Only an address that Apple has verified. */
  email: string | null;
  nonce: string;
}

export interface AppleSignIn {
  verify(identityToken: string): Promise<AppleIdentity>;
  /** Trades a sign-in's authorization code for the token that `revoke` takes. */
  refreshToken(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

const Claims = v.object({
  sub: v.string(),
  nonce: v.string(),
  email: v.optional(v.pipe(v.string(), v.toLowerCase())),
  email_verified: v.optional(v.union([v.boolean(), v.string()])),
});

const Tokens = v.object({ refresh_token: v.string() });

export const appleSignInFailed = (): Refused =>
  new Refused('sign-in-failed', 'Sign in with Apple didn’t go through. Try again.');

export function appleSignIn(settings: AppleSettings, now: () => number): AppleSignIn {
  const { bundleId, teamId, keyId, privateKey, origin = ISSUER } = settings;
  const keys = publishedKeys('Apple', `${origin}/auth/keys`, settings.keyCooldownMs);

  async function post(path: string, fields: Record<string, string>): Promise<unknown> {
    const secret = await new SignJWT({ iss: teamId, sub: bundleId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(now()))
      .setExpirationTime(addMinutes(now(), 5))
      .sign(privateKey);
    const body = new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields });
    return (await ask('Apple', origin + path, { method: 'POST', body })).body;
  }

  return {
    async verify(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keys, {
          algorithms: ['RS256'],
          issuer: ISSUER,
          audience: bundleId,
          requiredClaims: ['exp'],
          currentDate: new Date(now()),
        });
        const { sub, nonce, email, email_verified } = v.parse(Claims, payload);
        const verified = String(email_verified) === 'true';
        return { subject: sub, nonce, email: verified && email ? email : null };
      } catch (error) {
        throw error instanceof Refused ? error : appleSignInFailed();
      }
    },
    async refreshToken(code) {
      const reply = await post('/auth/token', { grant_type: 'authorization_code', code });
      return v.parse(Tokens, reply).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
