import { nameFromEmail } from '@butcher/domain';
import { findRows } from '../db/bookRows';
import type { Queries } from '../db/schema';

/** Members had only an address. One who had that erased stays without a name. */
export async function nameMembers(tx: Queries, businessId: string): Promise<void> {
  for (const { id, name, email } of await findRows(tx, businessId, 'members')) {
    if (name || !email) continue;
    await tx
      .updateTable('members')
      .set({ name: nameFromEmail(email) })
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  }
}
