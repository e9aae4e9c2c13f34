import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { DatabaseLocation } from '../db/database';

/** An empty database: on the PostgreSQL server at `TEST_DATABASE_URL` if that is set, else SQLite in `file`. */
export async function emptyDatabase(file = ':memory:'): Promise<DatabaseLocation> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { engine: 'sqlite', file };

  const url = new URL(`test_${randomUUID().replaceAll('-', '')}`, serverUrl);
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return { engine: 'postgres', url: url.href };
}
