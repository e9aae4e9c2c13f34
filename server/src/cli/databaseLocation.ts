import { join } from 'node:path';
import type { DatabaseLocation } from '../db/database';

export function databaseLocation(): DatabaseLocation {
  const { DATA_DIR = './data', DATABASE_URL } = process.env;
  return DATABASE_URL
    ? { engine: 'postgres', url: DATABASE_URL }
    : { engine: 'sqlite', file: join(DATA_DIR, 'books.sqlite') };
}
