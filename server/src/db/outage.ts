const OUTAGE_CODES =
  /^(SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|NOMEM|CORRUPT)|E[A-Z_]+$|(08|40|53|57|58)\w{3}$|(25006|55P03)$)/;
// pg reports a lost or unobtainable connection without a code.
const OUTAGE_MESSAGES = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether the database itself failed, so that the same request may well work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (OUTAGE_CODES.test(code) && !code.startsWith('ERR_')) || OUTAGE_MESSAGES.test(error.message);
}
