import { type } from 'arktype';
import { Done, Tier } from './fields';
import { SavedLineup, Selection } from './lineups';
import type { RouteTable } from './route';

const ADDRESS = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** One address, as typed. Spaces around it and letter case make no difference. */
export const Email = type('string <= 254')
  .pipe((text) => text.trim().toLowerCase())
  .narrow(
    (address, ctx) =>
      ADDRESS.test(address) || ctx.reject({ expected: 'an e-mail address', actual: '' }),
  );

export const SIGN_IN_CODE_LENGTH = 6;

export const User = type({
  id: 'string',
  /** Null for an Apple account that shares no verified address. */
  email: 'string | null',
  createdAt: 'string',
  analyticsConsent: 'boolean',
  tier: Tier,
  /** Null on Free. */
  tierExpiresAt: 'string | null',
});
export type User = typeof User.infer;

const SignedIn = type({ sessionToken: 'string', user: User });
export type SignedIn = typeof SignedIn.infer;

/** An event is its name alone, so there is no field in which something personal could travel. */
const UsageEvent = type.enumerated(
  'app-opened',
  'team-recorded',
  'draft-saved',
  'optimizer-applied',
  'paywall-seen',
);
export type UsageEvent = typeof UsageEvent.infer;

const AccountExport = type({
  exportedAt: 'string',
  user: User,
  appleIds: 'string[]',
  sessions: type({ createdAt: 'string', expiresAt: 'string' }).array(),
  purchases: type({
    store: 'string',
    productId: 'string | null',
    tier: Tier,
    purchasedAt: 'string',
    expiresAt: 'string',
    trial: 'boolean',
    refunded: 'boolean',
  }).array(),
  lineups: SavedLineup.array(),
  optimizerRuns: type({
    createdAt: 'string',
    objective: 'string',
    forceIn: 'string[]',
    forceOut: 'string[]',
    maxChanges: 'number',
    resultLineup: Selection,
  }).array(),
});
export type AccountExport = typeof AccountExport.infer;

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
    summary: "Sign in with the link's token, or with the address and the code",
    input: type({ 'token?': 'string <= 200', 'email?': Email, 'code?': 'string <= 20' }),
    output: SignedIn,
  },
  appleNonce: {
    method: 'POST',
    path: '/auth/apple/nonce',
    access: 'public',
    summary: 'A single-use nonce to hand to Sign in with Apple, unhashed',
    output: type({ nonce: 'string' }),
  },
  appleSignIn: {
    method: 'POST',
    path: '/auth/apple',
    access: 'public',
    summary: "Sign in with Apple's identity token, which must hold a nonce from this server",
    input: type({ identityToken: 'string <= 8000', 'authorizationCode?': 'string <= 1000 | null' }),
    output: SignedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'free',
    summary: 'End this session',
    output: Done,
  },
  me: {
    method: 'GET',
    path: '/me',
    access: 'free',
    summary: 'The account and its plan. Also keeps the session from expiring',
    output: User,
  },
  setConsent: {
    method: 'PATCH',
    path: '/me',
    access: 'free',
    summary: 'Opt in to usage and crash data, or out of it',
    input: type({ analyticsConsent: 'boolean' }),
    output: User,
  },
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    access: 'free',
    summary: "A copy of the manager's data, of all seasons",
    output: AccountExport,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'free',
    summary: 'Delete the account and its data. A store subscription keeps billing',
    output: Done,
  },
  countUsage: {
    method: 'POST',
    path: '/usage',
    access: 'free',
    summary: "Add one to an event's total for the day. Ignored without the account's consent",
    input: type({ event: UsageEvent }),
    output: Done,
  },
} as const satisfies RouteTable;
