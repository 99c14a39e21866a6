import { isDatabaseOutage } from './db/outage';

/** Ends a command with a sentence for the operator in place of a stack. */
export function exitWith(error: NodeJS.ErrnoException): never {
  // A failure to connect to each of a host's addresses has a code and no message.
  const reason = error.message || error.code;
  console.error(
    isDatabaseOutage(error) ? `PostgreSQL doesn’t answer at DATABASE_URL: ${reason}` : reason,
  );
  process.exit(1);
}
