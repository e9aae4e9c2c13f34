import {
  parseCommand,
  RULES,
  type Collection,
  type CommandType,
  type Payload,
  type Problem,
  type PushItem,
  type Refusal,
  type Rejection,
  type Rule,
} from '@butcher/domain';
import { currentMembership } from '../auth/caller';
import { problemOf } from '../http/errors';
import type { PushRun } from './pushRun';

export const MAX_OPEN_REJECTIONS = 10_000;
// Three times the largest real command. Anything bigger would only weigh down the owner's phone.
const MAX_KEPT_PAYLOAD_CHARS = 64_000;
// A real command has three levels. Very many would overflow the stack of whoever writes them as JSON.
const MAX_KEPT_PAYLOAD_DEPTH = 10;

const SAVED_IN: Partial<Record<CommandType, Collection>> = {
  'branch.save': 'branches',
  'product.save': 'products',
  'supplier.save': 'suppliers',
  'customer.save': 'customers',
};

function nestsWithin(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(levels - 1, inner));
}

function isSmallEnough(payload: unknown): boolean {
  return nestsWithin(MAX_KEPT_PAYLOAD_DEPTH, payload) && JSON.stringify(payload).length <= MAX_KEPT_PAYLOAD_CHARS;
}

async function hasRoom({ books }: PushRun): Promise<boolean> {
  const { open } = await books.tx
    .selectFrom('rejections')
    .select((row) => row.fn.countAll<number>().as('open'))
    .where('businessId', '=', books.businessId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return open < MAX_OPEN_REJECTIONS;
}

/** Holds a refused offline item for the owner, and says whether it could. */
export async function keepRejection(run: PushRun, item: PushItem, error: Problem): Promise<boolean> {
  const { clientId, type, at, payload = null } = item;
  const createdBy = run.caller.userId;
  const earlier = run.books.get('rejections', clientId);
  if (type === 'rejection.resolve' || !isSmallEnough(payload)) return false;
  if (earlier ? earlier.createdBy !== createdBy : !(await hasRoom(run))) return false;

  const createdAt = earlier?.createdAt ?? run.now;
  const row: Rejection = {
    id: clientId,
    clientId,
    type,
    at,
    payload,
    error,
    createdBy,
    createdAt,
    status: 'open',
    note: null,
  };
  run.books.commit([{ collection: 'rejections', row }]);
  return true;
}

/** The id of the record that the item would bring into being, if any. */
async function recordCreatedBy({ books }: PushRun, rejection: Rejection): Promise<string | null> {
  const parsed = parseCommand(rejection.type, rejection.payload);
  if (!parsed.ok) return null;
  const { type, payload } = parsed.command;
  const { creates = SAVED_IN[type] }: Rule = RULES[type];
  if (!creates || !('id' in payload)) return null;
  return (await books.consult(() => books.get(creates, payload.id))) ? null : payload.id;
}

async function retry(run: PushRun, rejection: Rejection): Promise<Refusal | null> {
  const { books } = run;
  const { clientId, type, at, payload, createdBy: userId } = rejection;
  const member = currentMembership(await books.consult(() => books.members()), userId);
  const author = {
    businessId: books.businessId,
    userId,
    role: member?.role ?? 'cashier',
    branchIds: member?.branchIds ?? [],
  };

  await run.log.load([{ clientId }]);
  const item = { clientId, type, at, payload, offline: true };
  const refusal: Refusal | null = run.log.wasApplied(clientId)
    ? { code: 'ALREADY_EXISTS', details: {} }
    : await run.apply({ item, parsed: parseCommand(type, payload) }, author);
  if (refusal) books.commit([{ collection: 'rejections', row: { ...rejection, error: problemOf(refusal) } }]);
  return refusal;
}

/** Retries or discards a kept item, and then those that name a record it creates. Answers for the first alone. */
export async function resolveRejection(
  run: PushRun,
  { rejectedClientId, action, note }: Payload<'rejection.resolve'>,
): Promise<Refusal | null> {
  const { books } = run;
  const createdIds: string[] = [];

  async function settle(rejection: Rejection): Promise<Refusal | null> {
    const createdId = await recordCreatedBy(run, rejection);
    const refusal = action === 'retry' ? await retry(run, rejection) : null;
    if (action === 'discard')
      books.commit([{ collection: 'rejections', row: { ...rejection, status: 'discarded', note: note ?? null } }]);
    if (createdId && !refusal) createdIds.push(createdId);
    return refusal;
  }

  const chosen = books.get('rejections', rejectedClientId);
  const refusal = chosen ? await settle(chosen) : null;
  if (refusal || createdIds.length === 0) return refusal;

  for (const other of await books.loadWhere('rejections', (query) =>
    query.where('status', '=', 'open').orderBy('seq'),
  )) {
    const payloadText = JSON.stringify(other.payload).toLowerCase();
    if (other.status === 'open' && createdIds.some((id) => payloadText.includes(`"${id}"`))) await settle(other);
  }
  return null;
}
