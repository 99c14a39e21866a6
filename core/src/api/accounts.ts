import { type } from 'arktype';
import { Done, Tier } from './fields';
import type { RouteTable } from './route';

export const Email = type('string.email <= 254');

export const User = type({
  id: 'string',
  /** Null for an Apple account that shares no verified address. */
  email: 'string | null',
  createdAt: 'string',
  analyticsConsent: 'boolean',
  tier: Tier,
  tierExpiresAt: 'string | null',
});
export type User = typeof User.infer;

const SignedIn = type({ sessionToken: 'string', user: User });
export type SignedIn = typeof SignedIn.infer;

export const accountRoutes = {
  requestEmailSignIn: {
    method: 'POST',
    path: '/auth/email',
    access: 'public',
    summary: 'Mail a one-time link and code',
    input: type({ email: Email }),
    output: Done,
  },
  verifyEmailSignIn: {
    method: 'POST',
    path: '/auth/email/verify',
    access: 'public',
    summary: "Sign in with the mail's token or code",
    input: type({ 'token?': 'string <= 200', 'email?': Email, 'code?': 'string <= 20' }),
    output: SignedIn,
  },
} as const satisfies RouteTable;
