import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, book, createIndex, createTable } from './createTable';

/** What it takes to book a queue after a restore, a move, a removal or a wrong clock. */
export function recovery(engine: Engine): Migration {
  return {
    async up(db) {
      await addColumns(db, engine, {
        heads: { restoring: ['text'], copiedAt: ['text'] },
        members: { joinedAt: ['text'], formerBranches: ['text', '[]'] },
        tokens: { issuedAt: ['text'], syncedAt: ['text'] },
      });
      await createTable(db, engine, 'setAside', book({ text: 'record at' }));
      for (const column of ['seq', 'createdAt']) await createIndex(db, 'rejections', `businessId status ${column}`);
    },
  };
}
