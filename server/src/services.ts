import type { AppStore } from './adapters/app-store';
import type { AppleSignIn } from './adapters/apple';
import type { GooglePlay } from './adapters/google-play';
import type { Monitor } from './adapters/sentry';
import type { SendMail } from './adapters/smtp';
import type { Database } from './db/connection';
import type { Log } from './http/logging';
import type { CallsPerMinute } from './http/rate-limits';
import type { CurrentSnapshot } from './season/snapshot';

/** What an entry point hands to the server. A part that is left out is off. */
export interface Services {
  db: Database;
  /** The time that decides deadlines and expiries, in milliseconds. */
  now: () => number;
  jwtSecret: string;
  /** Where managers reach this server, with no slash at the end. */
  publicUrl: string;
  /** What a link into the app starts with, such as `fba://`. */
  appLink: string;
  sendMail: SendMail;
  apple?: AppleSignIn;
  appStore?: AppStore;
  googlePlay?: GooglePlay;
  monitor?: Monitor;
  log?: Log;
  /** The addresses or ranges of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Replaces some of the default limits. */
  callsPerMinute?: Partial<CallsPerMinute>;
}

/** What the server hands to each feature. */
export interface Context extends Services {
  snapshot: CurrentSnapshot;
}
