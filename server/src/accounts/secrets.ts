import { createHmac, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';

/** How long a link, a code or a nonce can be used. */
export const SECRET_MINUTES = 10;

export const secretExpiry = (now: number): Date => addMinutes(now, SECRET_MINUTES);

export const newSecret = (): string => randomBytes(24).toString('base64url');

/** Keyed, since a copy of the database would otherwise give away a six-digit code at once. */
export const hashSecret = (key: string, secret: string): string =>
  createHmac('sha256', key).update(`sign-in ${secret}`).digest('base64url');
