import { addDays } from '@butcher/domain';
import { sql } from 'kysely';
import { HttpProblem } from '../http/errors';
import type { PeriodBooks, PostingCollection } from './periodBooks';

/** The library holds every row, and this many keep the server under 300 MB. */
const MOST_WORKBOOK_ROWS = 44_000;

/** These take a row for each of their lines too. */
const WITH_LINES: PostingCollection[] = ['sales', 'purchases', 'takes'];

async function countRows(books: PeriodBooks, collection: PostingCollection, day: string): Promise<number> {
  const lines = books.engine === 'postgres' ? sql`json_array_length(lines::json)` : sql`json_array_length(lines)`;
  const { rows } = await books
    .select(collection)
    .select(sql<number>`count(*) + ${WITH_LINES.includes(collection) ? sql`sum(${lines})` : sql`0`}`.as('rows'))
    .where('day', '=', day)
    .executeTakeFirstOrThrow();
  return rows;
}

/** It stops counting at the limit, so five years are refused as quickly as one. */
export async function requireWorkbookFits(books: PeriodBooks, mostRows = MOST_WORKBOOK_ROWS): Promise<void> {
  const { from, to } = books.scope;
  let rows = 0;
  for (const [day, collections] of await books.days()) {
    if (day > to) return;
    for (const collection of collections) rows += await countRows(books, collection, day);
    if (rows <= mostRows) continue;
    if (day === from) throw new HttpProblem('TOO_LARGE', 'Even the first day is too much for one workbook');
    const longestTo = addDays(day, -1);
    const message = `Too much for one workbook. The longest period that fits is ${from} to ${longestTo}`;
    throw new HttpProblem('TOO_LARGE', message, { from, longestTo });
  }
}
