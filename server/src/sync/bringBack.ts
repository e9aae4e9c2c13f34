import {
  can,
  decide,
  recreation,
  rowMadeBy,
  rowsNamedBy,
  RULES,
  setAsideId,
  type Actor,
  type Command,
  type RowKey,
  type Rule,
} from '@butcher/domain';
import { v7 as uuidv7 } from 'uuid';
import type { LockedBooks } from '../db/lockedBooks';

/** An owner's save may be an edit of a few fields. A cashier's only ever adds. */
export function rowsNeededBy(command: Command, actor: Actor): RowKey[] {
  const { saves }: Rule = RULES[command.type];
  const edited = saves && can(actor, 'correctAnything') && rowMadeBy(command);
  return edited ? [edited, ...rowsNamedBy(command)] : rowsNamedBy(command);
}

async function bringBackRows(books: LockedBooks, keys: RowKey[], author: Actor, arrivedAt: string): Promise<void> {
  const missing = await books.consult(() => {
    books.willRead(keys);
    return keys.filter((key) => !books.get(...key));
  });
  if (missing.length === 0) return;

  await books.load('setAside', missing.map(setAsideId));
  for (const key of missing) {
    const aside = books.get('setAside', setAsideId(key));
    if (!aside || books.get(...key)) continue;
    const { command, at, by: userId = author.userId } = await books.consult(() => recreation(books, aside));
    await bringBackRows(books, rowsNamedBy(command), author, arrivedAt);
    const circumstances = {
      clientId: key[1],
      at,
      offline: true,
      arrivedAt,
      arrival: books.nextVersion,
      newId: () => uuidv7(),
    };
    const outcome = await books.consult(() =>
      decide(books, { ...author, userId, role: 'owner' }, command, circumstances),
    );
    if (outcome.ok) books.commit(outcome.writes);
  }
}

/** A queued item may name a shift, customer, supplier, product or branch that a restore has removed since. */
export function bringBackNamed(books: LockedBooks, command: Command, author: Actor, now: string): Promise<void> {
  return bringBackRows(books, rowsNeededBy(command, author), author, now);
}
