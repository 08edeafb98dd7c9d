/** Trouble that passes, and is no fault of the request or the job that met it. Each is the `code` of a 503. */
export type Outage = 'BUSY' | 'DATABASE_DOWN' | 'STORAGE_FULL';

// Matched against the codes of Node, SQLite and PostgreSQL. `pg` gives its own errors only a message.
const SIGNS: [Outage, RegExp][] = [
  ['STORAGE_FULL', /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|TRUNCATE|SHMSIZE)|53100)$/],
  ['BUSY', /^(SQLITE_BUSY\w*|53300|timeout exceeded when trying to connect)$/],
  ['DATABASE_DOWN', /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/],
  // Shutting down, starting up, a broken connection, a standby after a failover, and a transaction that was ended.
  ['DATABASE_DOWN', /^(57P0[123]|0800\d|25006|25P03)$/],
  ['DATABASE_DOWN', /^(Connection terminated|Client has encountered a connection error)/],
];

/** An error loses its `code` between threads, so a task names the outage as its `cause`. */
export function outageOf(error: unknown): Outage | undefined {
  const { code, message, cause, errors } = Object(error);
  const found = SIGNS.find(([outage, sign]) => cause === outage || sign.test(code ?? message));
  return found?.[0] ?? (Array.isArray(errors) ? outageOf(errors[0]) : undefined);
}

/** A job that meets one keeps its claim, and is taken up again. A full disk is not one: the job may be what fills it. */
export const isBriefOutage = (error: unknown): boolean => ['BUSY', 'DATABASE_DOWN'].includes(outageOf(error) ?? '');

/** For a write that a read can do without, since reads go on while the disk is full. */
export function unlessStorageFull(error: unknown): undefined {
  if (outageOf(error) !== 'STORAGE_FULL') throw error;
}
