import { fields, type Collection, type ListPage, type Rows } from '@butcher/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { BookQuery } from '../db/bookRows';
import { decodeRow } from '../db/rowCodec';
import { HttpProblem } from '../http/errors';

const NOT_A_NEXT = 'Not the `next` of an earlier page';

const SORT_KEYS: { [C in Collection]?: string[] } = {
  shifts: ['day', 'openedAt', 'seq', 'id'],
  movements: ['position', 'id'],
};

export const pageSchema = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(50),
  after: z
    .string()
    .regex(/^([\d-]+~[\w:.-]+~\d{1,15}|[\w:.-]+)~[\w:-]+$/, NOT_A_NEXT)
    .optional(),
});

export const dayRangeSchema = z.object({ from: fields.day.optional(), to: fields.day.optional() });

export const pagingSchema = pageSchema.extend(dayRangeSchema.shape);
export type Paging = z.output<typeof pagingSchema>;

export function requireDayOrder({ from, to }: z.output<typeof dayRangeSchema>): void {
  if (from && to && from > to)
    throw new HttpProblem('INVALID', 'from: The range starts after it ends', { field: 'from' });
}

/** Newest first. A page continues from the last row's keys, so the thousandth is as quick as the first. */
export async function listPage<C extends Collection>(
  collection: C,
  matching: BookQuery,
  options: Paging,
): Promise<ListPage<Rows[C]>> {
  const { limit, after, from, to } = options;
  requireDayOrder(options);
  const keys = SORT_KEYS[collection] ?? ['day', 'createdAt', 'seq', 'id'];

  let query = keys.reduce((ordered, key) => ordered.orderBy(key, 'desc'), matching).limit(limit + 1);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  if (after) {
    const values = after.split('~').map((value, index) => (keys[index] === 'seq' ? Number(value) : value));
    if (values.length !== keys.length) throw new HttpProblem('INVALID', `after: ${NOT_A_NEXT}`, { field: 'after' });
    query = query.where(sql<boolean>`(${sql.join(keys.map((key) => sql.ref(key)))}) < (${sql.join(values)})`);
  }

  const stored = await query.execute();
  const last = stored.length > limit ? stored[limit - 1] : undefined;
  return {
    data: stored.slice(0, limit).map((columns) => decodeRow(collection, columns)),
    next: last ? keys.map((key) => last[key]).join('~') : null,
  };
}
