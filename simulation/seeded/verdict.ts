import {
  addDays,
  isOneOf,
  OPEN_COLLECTIONS,
  stockLevelId,
  SYNCED_COLLECTIONS,
  visibleRow,
  type Command,
  type SyncedCollection,
} from '@butcher/domain';
import { isDeepStrictEqual } from 'node:util';
import { checkBusiness } from '../../server/src/check/checkBooks';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';

type Row = { id: string; status?: string; day?: string };

/** Each command that a user saw as saved is applied or visibly rejected, never both, and no refused one is either. */
async function* fateProblems(world: World, applied: Set<string>, note: (fate: string) => void): AsyncGenerator<string> {
  const rejections = new Map((await world.serverRows('rejections')).map((row) => [row.id, row.status]));
  for (const { clientId, type, result } of world.phones.flatMap((phone) => phone.attempts)) {
    if (!clientId) continue;
    const status = rejections.get(clientId);
    const isApplied = applied.has(clientId);
    const isRejected = status === 'open' || status === 'discarded';
    const what = `${type} ${clientId}`;
    if (isApplied && isRejected) yield `Doubled: ${what} is both applied and rejected`;
    if (result?.ok && !isApplied && !isRejected) yield `Lost: ${what} was saved, and is neither applied nor rejected`;
    // A command that is never queued fails this way when only its answer is lost.
    const withdrawn = result?.ok === false && result.failure.code !== 'NO_CONNECTION';
    if (withdrawn && (isApplied || isRejected)) yield `Revived: ${what} was refused, yet reached the books`;
    note(
      result?.ok === false
        ? `refused ${result.failure.code}`
        : `${result ? 'saved' : 'cut short'}, then ${status ?? (isApplied ? 'applied' : 'absent')}`,
    );
  }
}

/** Adds up stock and debt from what the users did, with none of the product's rules. */
async function* ledgerProblems(world: World, applied: Set<string>): AsyncGenerator<string> {
  const done = world.phones.flatMap(({ attempts }) => attempts.filter(({ clientId }) => applied.has(clientId ?? '')));
  const commands = done as unknown as Command[];
  const sales = commands.flatMap((command) => (command.type === 'sale.record' ? [command.payload] : []));
  const expected = new Map<string, number>();
  const add = (id: string, change: number): unknown => expected.set(id, (expected.get(id) ?? 0) + change);
  const stock = (branchId: string, productId: string, qty: number): unknown =>
    add(stockLevelId(branchId, productId), qty);

  for (const { branchId, lines } of await world.serverRows('purchases'))
    for (const { productId, qty } of lines) stock(branchId, productId, qty);
  for (const { type, payload } of commands) {
    if (type === 'stock.waste') stock(payload.branchId, payload.productId, -payload.qty);
    if (type === 'batch.record') for (const cut of payload.cuts) stock(payload.branchId, cut.productId, cut.weightG);
    if (type === 'customer.repay') add(world.customerId, -payload.amountMinor);
  }
  for (const { id, branchId, lines, tenders } of sales) {
    if (commands.some(({ type, payload }) => type === 'sale.void' && payload.id === id)) continue;
    for (const { method, amountMinor } of tenders) if (method === 'credit') add(world.customerId, amountMinor);
    for (const line of lines) {
      stock(branchId, line.productId, -line.qty);
      for (const back of commands.flatMap(({ type, payload }) => (type === 'sale.return' ? payload.lines : [])))
        if (back.saleLineId === line.id && back.restock) stock(branchId, line.productId, back.qty);
    }
  }

  const booked = [
    ...(await world.serverRows('stockLevels')).map(({ id, qty }) => ({ id, figure: qty })),
    ...(await world.serverRows('customers')).map(({ id, balanceMinor }) => ({ id, figure: balanceMinor })),
  ];
  for (const { id, figure } of booked)
    if (figure !== (expected.get(id) ?? 0)) yield `Miscounted: ${id} is ${figure}, not ${expected.get(id)}`;

  const bookedSales = await world.serverRows('sales');
  if (bookedSales.length !== sales.length) yield `Miscounted: ${bookedSales.length} sales, not ${sales.length}`;
  for (const branchId of world.branchIds) {
    const numbers = bookedSales.flatMap((sale) => (sale.branchId === branchId ? [sale.number] : []));
    if (numbers.sort((a, b) => a - b).some((number, index) => number !== index + 1)) yield `Misnumbered: ${numbers}`;
  }
}

/** What a local copy keeps of a business this young. */
function belongsInCopy(collection: SyncedCollection, { status, day = '' }: Row, today: string): boolean {
  if (collection === 'dayTotals' || collection === 'sellerDays') return day >= addDays(today, -2);
  return collection === 'shifts' || !isOneOf(OPEN_COLLECTIONS, collection) || status === 'open';
}

async function* copyProblems(world: World, phones: Phone[]): AsyncGenerator<string> {
  const today = new Date(world.clock.now).toISOString().slice(0, 10);
  for (const collection of SYNCED_COLLECTIONS) {
    const rows = (await world.serverRows(collection)).filter((row) => belongsInCopy(collection, row, today));
    for (const { email, state } of phones) {
      if (!state) continue;
      const visible = rows.flatMap((row) => (visibleRow(state.actor, collection, row) as Row | null) ?? []);
      if (!isDeepStrictEqual(state.tables[collection].rows, new Map(visible.map((row) => [row.id, row]))))
        yield `Diverged: ${collection} on the phone of ${email}`;
    }
  }
}

function* phoneProblems(phone: Phone, rejectedIds: Set<string | null>): Generator<string> {
  const { email, state, ending, disk } = phone;
  for (const clientId of phone.unshownSales)
    if (!rejectedIds.has(clientId)) yield `Vanished: sale ${clientId} left the screen of ${email} for a time`;
  if (ending === 'MEMBER_REMOVED' && disk.size > 0) yield `Not wiped: the phone of ${email}`;
  if (state?.queue.some(({ rejection, clientId }) => !rejection || !state.tables.rejections.rows.has(clientId)))
    yield `Stuck: the queue of ${email}`;
}

/** Everything that is wrong once the world has healed and settled. */
export async function verdict(world: World, note: (fate: string) => void): Promise<string[]> {
  const { businessId, phones } = world;
  const { database } = world.standIn.server.context;
  const log = await database.queries
    .selectFrom('appliedCommands')
    .select('clientId')
    .where('businessId', '=', businessId)
    .execute();
  const applied = new Set(log.map(({ clientId }) => clientId));
  const rejectedIds = new Set((await world.serverRows('rejections')).map(({ id }) => id));

  const problems = phones.flatMap((phone) => [...phoneProblems(phone, rejectedIds)]);
  for (const found of [fateProblems(world, applied, note), ledgerProblems(world, applied), copyProblems(world, phones)])
    for await (const problem of found) problems.push(problem);
  // The cost identity is among its checks.
  await checkBusiness(database, businessId, (difference) => problems.push(`Unbalanced: ${JSON.stringify(difference)}`));
  return problems;
}
