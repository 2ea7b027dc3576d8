// SQLite reports a quota or a limit on file size as a failed write. 53100 is PostgreSQL's disk_full.
const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;

const NETWORK = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
const SQLITE_UNAVAILABLE = /^SQLITE_(BUSY|CANTOPEN|IOERR|READONLY)/;
// Connection failures, shutting down or starting up, too many connections, and a read-only standby.
const POSTGRES_UNAVAILABLE = /^(08\w{3}|57P0\d|53300|25006)$/;
// The `pg` driver gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

/** Tells a fault of the disk or the database, which passes, from a fault in this program. */
export function storageFaultOf(error: unknown): 'storage_full' | 'storage_unavailable' | undefined {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (FULL.test(code)) return 'storage_full';
  const unavailable =
    [NETWORK, SQLITE_UNAVAILABLE, POSTGRES_UNAVAILABLE].some((codes) => codes.test(code)) ||
    CONNECTION_LOST.test(message);
  return unavailable ? 'storage_unavailable' : undefined;
}
