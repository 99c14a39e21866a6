/**
 * The system's codes for a lost connection, then PostgreSQL's: connection trouble, a shutdown, no
 * free connection, a database that takes none, a standby that takes no writes, and the statement
 * and transaction timeouts.
 */
const OUTAGE_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|080..|57P0.|53300|55000|25006|57014|25P03)$/;
/** pg's own errors have no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client .+ not queryable)/;

export const isDatabaseOutage = ({ code, message, syscall }: NodeJS.ErrnoException): boolean =>
  syscall === 'connect' || OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message);

/** True if the query timed out in the pool's queue, because every connection stayed in use. */
export const isPoolExhausted = ({ message }: Error): boolean =>
  message === 'timeout exceeded when trying to connect';
