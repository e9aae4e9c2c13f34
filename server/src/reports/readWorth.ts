import { totalBalances, type Party, type ShopWorth } from '@butcher/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/schema';
import { idWithinDays, inBranch, STOCK_CHANGE } from './conditions';

export type PartyKind = 'customers' | 'suppliers';

export type PartyBalance = Pick<Party, 'id' | 'name' | 'balanceMinor'>;

/** Each balance at the end of a day: today's, less what came after, so that a recent day reads few rows. */
export function readBalances(tx: Queries, businessId: string, kind: PartyKind, day: string): Promise<PartyBalance[]> {
  const [entries, partyId] =
    kind === 'customers' ? ['customerEntries', 'customerId'] : ['supplierEntries', 'supplierId'];
  const later = sql`select coalesce(sum("changeMinor"), 0) from ${sql.table(entries)}
    where "businessId" = ${businessId} and ${sql.ref(partyId)} = ${sql.table(kind)}.id and day > ${day}`;
  return tx
    .selectFrom(kind)
    .select(['id', 'name', sql<number>`"balanceMinor" - (${later})`.as('balanceMinor')])
    .where('businessId', '=', businessId)
    .orderBy('id')
    .execute();
}

/** A lot's animals are stock like any other, on a timeline of a few movements. */
async function readAnimalsValue(
  tx: Queries,
  businessId: string,
  branchId: string | null,
  day: string,
): Promise<number> {
  const ofLot = sql`select sum(${STOCK_CHANGE}) from movements
    where "businessId" = ${businessId} and "branchId" = lots."branchId" and "productId" = lots.id
    and day <= ${day} and "voidReason" is null`;
  const { valueMinor } = await tx
    .selectFrom('lots')
    .select(sql<number>`coalesce(sum((${ofLot})), 0)`.as('valueMinor'))
    .where(inBranch(businessId, branchId))
    .executeTakeFirstOrThrow();
  return valueMinor;
}

/** What the shop had and owed at the end of a day. */
export async function readWorth(
  tx: Queries,
  businessId: string,
  branchId: string | null,
  day: string,
): Promise<ShopWorth> {
  const { goodsMinor, depositsMinor } = await tx
    .selectFrom('dayTotals')
    .select([
      sql<number>`coalesce(sum("stockChangeMinor"), 0)`.as('goodsMinor'),
      sql<number>`coalesce(sum("depositChangeMinor"), 0)`.as('depositsMinor'),
    ])
    .where(inBranch(businessId, branchId))
    .where(idWithinDays('', day))
    .executeTakeFirstOrThrow();
  const animalsMinor = await readAnimalsValue(tx, businessId, branchId, day);
  const owed = async (kind: PartyKind): Promise<ShopWorth[PartyKind]> =>
    totalBalances(await readBalances(tx, businessId, kind, day));
  return {
    stockMinor: goodsMinor - animalsMinor,
    animalsMinor,
    customers: await owed('customers'),
    suppliers: await owed('suppliers'),
    depositsMinor,
  };
}
