const SQLITE_OUTAGES = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN|NOMEM)/;

/** PostgreSQL could not be reached, or could not do the work now. */
export class PostgresOutage extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A refusal at each of a name's addresses comes with no message.
    super(cause.message || cause.code, { cause });
  }
}

/** Whether the database failed, and not the work: the same work may succeed later, and any other would fail now. */
export function isOutage(error: unknown): boolean {
  if (error instanceof PostgresOutage) return true;
  return error instanceof Error && 'code' in error && SQLITE_OUTAGES.test(String(error.code));
}
