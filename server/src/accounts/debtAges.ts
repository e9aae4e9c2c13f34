import { owingSince, type Customer, type Write } from '@butcher/domain';
import { sql } from 'kysely';
import type { LockedBooks } from '../db/lockedBooks';

/** A void takes a charge back. The reversal of a payment only lessens what was paid. */
const IS_CHARGE = sql<boolean>`(entry.kind in ('credit', 'opening', 'payback') or (entry.kind = 'deposit' and "changeMinor" > 0) or (entry.kind = 'reversal' and "changeMinor" < 0))`;

/** A refund, and its reversal, change the charge of the sale that the goods came from. */
const REFUNDED_SALE_ID = sql<string>`coalesce("returns"."saleId", case when entry.kind = 'refund' then entry."refId" end)`;
const CHARGED_ON = sql<string>`coalesce(sales.day, entry.day)`;

/** Works out from their whole accounts since when these customers owe. Resolves to the rows that change. */
export async function debtAgeChanges(books: LockedBooks, customers: Customer[]): Promise<Write[]> {
  const owing = customers.filter(({ balanceMinor }) => balanceMinor > 0);
  if (owing.length > 0) await books.save();
  const writes: Write[] = [];
  for (const customer of owing) {
    const charges = await books.tx
      .selectFrom('customerEntries as entry')
      .leftJoin('returns', (join) =>
        join.onRef('returns.businessId', '=', 'entry.businessId').onRef('returns.id', '=', 'entry.refId'),
      )
      .leftJoin('sales', (join) =>
        join.onRef('sales.businessId', '=', 'entry.businessId').on('sales.id', '=', REFUNDED_SALE_ID),
      )
      .select(({ fn }) => [CHARGED_ON.as('day'), fn.sum<number>('changeMinor').as('chargedMinor')])
      .where('entry.businessId', '=', books.businessId)
      .where('entry.customerId', '=', customer.id)
      .where((row) => row.or([IS_CHARGE, row('sales.id', 'is not', null)]))
      .groupBy(CHARGED_ON)
      .having(({ fn }) => fn.sum<number>('changeMinor'), '>', 0)
      .orderBy(CHARGED_ON, 'desc')
      .execute();
    const since = owingSince(customer.balanceMinor, charges);
    if (since !== customer.owingSince)
      writes.push({ collection: 'customers', row: { ...customer, owingSince: since } });
  }
  return writes;
}
