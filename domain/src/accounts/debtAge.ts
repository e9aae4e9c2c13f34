import type { Worksheet } from '../books/worksheet';

/** The day of the oldest charge that is not paid yet. Payments go to the oldest first, so the debt is the newest charges. */
export function owingSince(balanceMinor: number, newestFirst: { day: string; chargedMinor: number }[]): string | null {
  if (balanceMinor <= 0) return null;
  let coveredMinor = 0;
  return (
    (newestFirst.find(({ chargedMinor }) => (coveredMinor += chargedMinor) >= balanceMinor) ?? newestFirst.at(-1))
      ?.day ?? null
  );
}

/** All that can be told without the account's history, which only the server has. It then works the day out in full. */
export function noteDebtStart(sheet: Worksheet, customerId: string, day: string | null): void {
  const customer = sheet.require('customers', customerId);
  const since = customer.balanceMinor > 0 ? (customer.owingSince ?? day) : null;
  if (since !== customer.owingSince) sheet.put('customers', { ...customer, owingSince: since });
}
