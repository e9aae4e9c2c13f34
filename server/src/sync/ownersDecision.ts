import {
  idsNamedBy,
  parseCommand,
  rowMadeBy,
  rowsNamedBy,
  shiftOf,
  type Command,
  type Payload,
  type PushResult,
  type Rejection,
} from '@butcher/domain';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow, findRowsBy, selectBook } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow, type Columns } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import type { Incoming } from './bookInOrder';
import { discard, retryOf } from './rejections';

type Decision = Payload<'rejection.resolve'>;

/** Of at most 64 kB each. */
const PAGE_ITEMS = 40;

export function decisionIn(incoming: Incoming): Decision | null {
  const command = 'parsed' in incoming && incoming.parsed.ok ? incoming.parsed.command : null;
  return command?.type === 'rejection.resolve' ? command.payload : null;
}

function commandOf({ type, payload }: Rejection): Command | null {
  const parsed = parseCommand(type, payload);
  return parsed.ok ? parsed.command : null;
}

/** The id of the record that the item would bring into being, if any. */
async function idMadeBy(tx: Queries, businessId: string, rejection: Rejection): Promise<string[]> {
  const command = commandOf(rejection);
  const key = command && rowMadeBy(command);
  return key && !(await findRow(tx, businessId, ...key)) ? [key[1]] : [];
}

/** In order of arrival. */
async function* openRejections(tx: Queries, businessId: string, authorId: string | null): AsyncGenerator<Rejection[]> {
  for (let afterSeq = -1; ; await letOthersIn()) {
    const page: Columns[] = await selectBook(tx, businessId, 'rejections')
      .where('status', '=', 'open')
      .where('seq', '>', afterSeq)
      .$if(authorId !== null, (query) => query.where('createdBy', '=', authorId))
      .orderBy('seq')
      .limit(PAGE_ITEMS)
      .execute();
    if (page.length === 0) return;
    afterSeq = Number(page.at(-1)?.seq);
    yield page.map((stored) => decodeRow('rejections', stored));
  }
}

async function shiftIdOf(
  queries: Queries,
  businessId: string,
  command: Command | null | undefined,
): Promise<string | undefined> {
  if (!command) return undefined;
  const saleId = rowsNamedBy(command).find(([collection]) => collection === 'sales')?.[1];
  const sale = saleId ? await findRow(queries, businessId, 'sales', saleId) : undefined;
  return shiftOf(command, () => sale);
}

/**
 * Books the owner's decision on a kept item. It then covers, a page at a time, the items in its scope and those that
 * name a record which one of them creates. The answer is the decision's alone: an item that still fails stays open.
 */
export async function decideAlike(
  { database }: ServerContext,
  { businessId }: Caller,
  { incoming, decision }: { incoming: Incoming; decision: Decision },
  book: (items: Incoming[]) => Promise<PushResult[]>,
): Promise<PushResult[]> {
  const { queries } = database;
  const { rejectedClientId, action, note, scope } = decision;
  const chosen = await findRow(queries, businessId, 'rejections', rejectedClientId);
  const madeIds = new Set(chosen && !scope ? await idMadeBy(queries, businessId, chosen) : []);
  const results = await book([incoming]);
  if (!chosen || results[0]?.status !== 'applied' || (!scope && madeIds.size === 0)) return results;

  const shiftId = scope === 'shift' && (await shiftIdOf(queries, businessId, commandOf(chosen)));
  async function isCovered(rejection: Rejection): Promise<boolean> {
    if (scope === 'queue' || rejection.id === chosen?.id) return true;
    const command = commandOf(rejection);
    if (command && idsNamedBy(command).some((id) => madeIds.has(id))) return true;
    return !!shiftId && (await shiftIdOf(queries, businessId, command)) === shiftId;
  }

  for await (const page of openRejections(queries, businessId, scope ? chosen.createdBy : null)) {
    const covered: Rejection[] = [];
    for (const rejection of page) {
      if (!(await isCovered(rejection))) continue;
      covered.push(rejection);
      if (scope !== 'queue') for (const id of await idMadeBy(queries, businessId, rejection)) madeIds.add(id);
    }
    if (covered.length === 0) continue;
    if (action === 'retry') {
      const members = await findRowsBy(queries, businessId, 'members', 'userId', [
        ...new Set(covered.map((row) => row.createdBy)),
      ]);
      await book(covered.map((rejection) => retryOf(rejection, businessId, members)));
    } else {
      const ids = covered.map(({ id }) => id);
      await database.write((tx) => LockedBooks.change(tx, businessId, (books) => discard(books, ids, note)));
    }
  }
  return results;
}
