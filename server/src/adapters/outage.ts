import { Refused } from '@fba/core/api/refusals';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';

/** Shorter than the app's request timeout, so that the app receives the 503. */
export const TIMEOUT_MS = 5000;

/** Another party has failed. The manager is told who, and the cause goes to the log. */
export function outage(party: string, cause: unknown): Refused {
  const refused = new Refused('unavailable', `${party} is not answering. Try again in a moment.`);
  refused.cause = cause;
  return refused;
}

/** Any reply but a success, or one of the `expected` statuses, is an outage. */
export async function ask(
  party: string,
  url: string,
  init: RequestInit,
  expected: number[] = [],
): Promise<{ ok: boolean; body: unknown }> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const { ok, status } = response;
    const text = await response.text();
    if (!ok && !expected.includes(status)) throw new Error(`${status} ${text.slice(0, 300)}`);
    return { ok, body: ok && text ? JSON.parse(text) : undefined };
  } catch (error) {
    throw outage(party, error);
  }
}

/**
 * A party's published signing keys. A key that is not among them is looked for again, at most once
 * in `cooldownMs`, which is how a rotation is noticed.
 */
export function publishedKeys(party: string, url: string, cooldownMs = 30_000): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url), {
    cooldownDuration: cooldownMs,
    timeoutDuration: TIMEOUT_MS,
  });
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const tokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokensFault ? error : outage(party, error);
    });
}
