import type { Rows } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { syncNow } from '../core/openBooks';

/** For a command that replaces a whole list: the row as the server has it now, so that others' changes to it stay. */
export async function freshRow<C extends 'settings' | 'members'>(collection: C, row: Rows[C]): Promise<Rows[C]> {
  await syncNow();
  return (useBooksStore.getState().books?.tables[collection].rows.get(row.id) as Rows[C] | undefined) ?? row;
}
