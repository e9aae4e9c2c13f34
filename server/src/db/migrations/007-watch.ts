import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns } from './createTable';

export function watch(engine: Engine): Migration {
  return { up: (db) => addColumns(db, engine, {}) };
}
