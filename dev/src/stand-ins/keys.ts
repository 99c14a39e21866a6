import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { SignJWT, type JWK, type JWTPayload } from 'jose';

/** The app's id in both stand-in stores. */
export const APP_ID = 'test.fba.app';

/** Fixed, so that sessions survive a restart, and too short for the release server to accept. */
export const DEV_JWT_SECRET = 'for development only';

export interface SigningKey {
  privateKey: KeyObject;
  publicKey: KeyObject;
  /** As Apple and Google publish theirs. */
  published: JWK;
  sign(claims: JWTPayload): Promise<string>;
}

export function signingKey(): SigningKey {
  const pair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const header = { alg: 'RS256', kid: randomUUID() };
  return {
    ...pair,
    published: { ...pair.publicKey.export({ format: 'jwk' }), ...header, use: 'sig' },
    sign: (claims) => new SignJWT(claims).setProtectedHeader(header).sign(pair.privateKey),
  };
}

/** The claims that make a token good for ten minutes. */
export function lifetime(now: number): { iat: number; exp: number } {
  const iat = Math.floor(now / 1000);
  return { iat, exp: iat + 600 };
}
