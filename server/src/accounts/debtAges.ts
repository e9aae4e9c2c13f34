import { owingSince, type Customer, type Write } from '@butcher/domain';
import { sql } from 'kysely';
import type { LockedBooks } from '../db/lockedBooks';

/** A void takes a charge back. The reversal of a payment only lessens what was paid. */
const IS_CHARGE = sql<boolean>`(kind in ('credit', 'opening', 'payback') or (kind = 'deposit' and "changeMinor" > 0) or (kind = 'reversal' and "changeMinor" < 0))`;

/** Works out from their whole accounts since when these customers owe. Resolves to the rows that change. */
export async function debtAgeChanges(books: LockedBooks, customers: Customer[]): Promise<Write[]> {
  const owing = customers.filter(({ balanceMinor }) => balanceMinor > 0);
  if (owing.length > 0) await books.save();
  const writes: Write[] = [];
  for (const customer of owing) {
    const charges = await books.tx
      .selectFrom('customerEntries')
      .select(({ fn }) => ['day', fn.sum<number>('changeMinor').as('chargedMinor')])
      .where('businessId', '=', books.businessId)
      .where('customerId', '=', customer.id)
      .where(IS_CHARGE)
      .groupBy('day')
      .orderBy('day', 'desc')
      .execute();
    const since = owingSince(customer.balanceMinor, charges);
    if (since !== customer.owingSince)
      writes.push({ collection: 'customers', row: { ...customer, owingSince: since } });
  }
  return writes;
}
