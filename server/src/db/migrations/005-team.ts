import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, book, createTable } from './createTable';

/** Names, managers, joining codes, approvals and hand-overs. */
export function team(engine: Engine): Migration {
  return {
    async up(db) {
      await addColumns(db, engine, {
        members: { name: ['text', ''], managerUntil: ['text'] },
        sales: { approvedBy: ['text'] },
        shifts: { previousShiftId: ['text'], nextShiftId: ['text'], toSafeMinor: ['integer', 0] },
      });
      await createTable(db, engine, 'approvalKeys', book({ text: 'userId secret createdAt', integer: 'withdrawn' }));
      const joiningCodes = { text: 'businessId id codeHash createdAt', key: 'businessId id', indexes: ['codeHash'] };
      await createTable(db, engine, 'joiningCodes', joiningCodes);
    },
  };
}
