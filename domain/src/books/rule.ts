import type { z } from 'zod';
import type { Permission } from '../team/permissions';
import type { Collection } from './collections';
import type { Draft } from './draft';

export interface Rule<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  needs: Permission;
  /** Where `payload.id` must still be free. */
  creates?: Collection;
  /** Where `payload.id` is added, or changed if it is there. */
  saves?: Collection;
  /** Where `payload.id` must be already. */
  changes?: Collection;
  /** The app sends it only when connected, and never queues it. */
  connectedOnly?: true;
  apply(draft: Draft, payload: z.output<Schema>): void;
}

export function defineRule<Schema extends z.ZodType>(rule: Rule<Schema>): Rule<Schema> {
  return rule;
}
