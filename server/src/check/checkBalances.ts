import { sql } from 'kysely';
import { Tally, type Audit } from './audit';

export async function checkBalances(audit: Audit): Promise<void> {
  for (const [parties, entries, partyId] of [
    ['suppliers', 'supplierEntries', 'supplierId'],
    ['customers', 'customerEntries', 'customerId'],
  ] as const) {
    const owed = await audit.tx
      .selectFrom(entries)
      .select([sql.ref<string>(partyId).as('id'), sql<number>`sum("changeMinor")`.as('balanceMinor')])
      .where('businessId', '=', audit.businessId)
      .groupBy(partyId)
      .execute();
    await audit.compareAll(parties, ['balanceMinor'], new Tally(owed.map(({ id, ...sums }) => [id, sums])));
  }
}
