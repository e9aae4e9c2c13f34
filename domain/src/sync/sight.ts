import type { Collection, Rows } from '../books/collections';
import type { Actor, Stamp } from '../models';

/** For each collection, a row as someone may see it, or false. A collection or field that is not named never reaches them. */
export type Sight = { [C in Collection]?: (row: Rows[C], actor: Actor) => object | false };

/** `fields` are names separated by spaces. The compiler holds each to the row. */
export function pick<Row extends object, const Names extends string>(
  row: Row,
  fields: Names & (Words<Names> extends keyof Row ? unknown : { unknownField: Exclude<Words<Names>, keyof Row> }),
): Partial<Row> {
  const picked: Partial<Row> = {};
  for (const field of fields.split(' ') as (keyof Row)[]) if (row[field] !== undefined) picked[field] = row[field];
  return picked;
}

type Words<Text extends string> = Text extends `${infer First} ${infer Rest}` ? First | Words<Rest> : Text;

export const stampOf = (row: Stamp & { id: string }): object => pick(row, 'id createdBy createdAt day');

export const inBranch = (actor: Actor, row: { branchId: string }): boolean => actor.branchIds.includes(row.branchId);
