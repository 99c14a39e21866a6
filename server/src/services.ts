import type { Database } from './db/connection';
import type { CurrentSnapshot } from './season/snapshot';

/** What an entry point hands to the server. */
export interface Services {
  db: Database;
  /** The time that decides deadlines and expiries, in milliseconds. */
  now: () => number;
  jwtSecret: string;
}

/** What the server hands to each feature. */
export interface Context extends Services {
  snapshot: CurrentSnapshot;
}
