import { type } from 'arktype';

/** Every way in which the server says no, with its HTTP status. */
export const refusalStatus = {
  'bad-input': 400,
  'sign-in-failed': 400,
  /** This session is over. Nothing else answers 401. */
  'signed-out': 401,
  /** The server has no settings for Apple's or Google's part. */
  'switched-off': 403,
  'upgrade-needed': 403,
  'draft-limit': 403,
  'not-found': 404,
  'projections-pending': 404,
  'deadline-passed': 409,
  'round-not-open': 409,
  'sample-league': 409,
  overtaken: 409,
  'purchase-taken': 409,
  'purchase-pending': 409,
  /** A true receipt that gives nothing any more: expired, refunded or replaced. */
  'purchase-ended': 410,
  'too-large': 413,
  'invalid-receipt': 422,
  'invalid-lineup': 422,
  'over-budget': 422,
  'too-many-trades': 422,
  'no-valid-lineup': 422,
  'too-many-requests': 429,
  'server-fault': 500,
  busy: 503,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof refusalStatus;

/** The body of every error reply. The message is written for the manager. */
export interface Refusal {
  code: RefusalCode;
  message: string;
}

export const RefusalBody = type({ code: 'string', message: 'string' });

/** A refusal as an exception: thrown by a route's handler, and again by the app's client. */
export class Refused extends Error implements Refusal {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
