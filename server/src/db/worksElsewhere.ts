import type { Queries } from './schema';

/** Whether the address is an active member of some other business. */
export async function worksElsewhere(tx: Queries, businessId: string, email: string): Promise<boolean> {
  const member = await tx
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .where('status', '=', 'active')
    .where('businessId', '!=', businessId)
    .executeTakeFirst();
  return member !== undefined;
}
