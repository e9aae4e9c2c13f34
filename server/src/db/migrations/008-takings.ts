import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, type NewColumns } from './createTable';

const ADDED: NewColumns = {
  dayTotals: {
    cashTakingsMinor: ['integer', 0],
    cardTakingsMinor: ['integer', 0],
    transferTakingsMinor: ['integer', 0],
    creditTakingsMinor: ['integer', 0],
    depositTakingsMinor: ['integer', 0],
    stockChangeMinor: ['integer', 0],
    depositChangeMinor: ['integer', 0],
  },
};

/** Takings by payment method, and what the shop held at the end of any day. `upgrade/addTakings.ts` fills them in. */
export function takings(engine: Engine): Migration {
  return { up: (db) => addColumns(db, engine, ADDED) };
}
