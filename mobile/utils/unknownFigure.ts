/** Stands for a figure that is not known yet, which a zero would misstate. */
export const UNKNOWN = '–';

/** A list's totals, left blank until the server's rows have come or some of this phone's can stand in for them. */
export function onceKnown<Total extends { label: string; value: string }>(
  { loading, error, rows }: { loading: boolean; error: string | null; rows: unknown[] },
  totals: Total[],
): Pick<Total, 'label' | 'value'>[] {
  const known = !loading && (!error || rows.length > 0);
  return known ? totals : totals.map(({ label }) => ({ label, value: UNKNOWN }));
}
