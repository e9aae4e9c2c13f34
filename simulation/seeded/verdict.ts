import {
  addDays,
  isOneOf,
  OPEN_COLLECTIONS,
  SYNCED_COLLECTIONS,
  visibleRow,
  type Command,
  type SyncedCollection,
} from '@butcher/domain';
import { isDeepStrictEqual } from 'node:util';
import { checkBusiness } from '../../server/src/check/checkBooks';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { costProblems, undoneIds } from './costVerdict';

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
    if (result?.ok && !isApplied && !isRejected && !world.takenBack.has(clientId))
      yield `Lost: ${what} was saved, and is neither applied nor rejected`;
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

/** Works out stock, cost and debt from what the users did, with none of the product's rules. */
async function* ledgerProblems(world: World, applied: Set<string>): AsyncGenerator<string> {
  const done = world.phones.flatMap(({ attempts }) => attempts.filter(({ clientId }) => applied.has(clientId ?? '')));
  const commands = done as unknown as Command[];
  const sales = commands.flatMap((command) => (command.type === 'sale.record' ? [command.payload] : []));
  const undone = undoneIds(commands);
  yield* await costProblems(world, commands);

  let owedMinor = 0;
  for (const { type, payload } of commands) if (type === 'customer.repay') owedMinor -= payload.amountMinor;
  for (const { refunds } of commands.flatMap((command) => (command.type === 'sale.return' ? [command.payload] : [])))
    for (const { method, amountMinor } of refunds ?? []) if (method === 'credit') owedMinor -= amountMinor;
  for (const { tenders } of sales.filter(({ id }) => !undone.has(id)))
    for (const { method, amountMinor } of tenders) if (method === 'credit') owedMinor += amountMinor;
  for (const { balanceMinor } of await world.serverRows('customers'))
    if (balanceMinor !== owedMinor) yield `Miscounted: the customer owes ${balanceMinor}, not ${owedMinor}`;

  const bookedSales = await world.serverRows('sales');
  for (const { id, createdAt } of [
    ...bookedSales,
    ...(await world.serverRows('shifts')).map((row) => ({ ...row, createdAt: row.openedAt })),
  ])
    if (createdAt < world.foundedAt) yield `Misdated: ${id} at ${createdAt}`;
  if (bookedSales.length !== sales.length) yield `Miscounted: ${bookedSales.length} sales, not ${sales.length}`;
  for (const branchId of world.branchIds) {
    const numbers = bookedSales.flatMap((sale) => (sale.branchId === branchId ? [sale.number] : []));
    // A restore leaves gaps, since no number is used again.
    const highest = world.takenBack.size > 0 ? Infinity : numbers.length;
    if (new Set(numbers).size < numbers.length || numbers.some((number) => number < 1 || number > highest))
      yield `Misnumbered: ${numbers}`;
  }
}

async function* handOverProblems(world: World): AsyncGenerator<string> {
  const shifts = await world.serverRows('shifts');
  const alerts = await world.serverRows('alerts');
  for (const { id, openingFloatMinor } of shifts) {
    const earlier = shifts.find(({ nextShiftId }) => nextShiftId === id);
    const differs = !!earlier && (earlier.countedCashMinor ?? 0) - earlier.toSafeMinor !== openingFloatMinor;
    const told = alerts.some(({ rule, refId }) => rule === 'floatMismatch' && refId === id);
    if (told !== differs) yield `Misreported: the hand-over to shift ${id}`;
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

function* phoneProblems(phone: Phone, excusedIds: Set<string | null>): Generator<string> {
  const { email, state, ending, disk } = phone;
  for (const clientId of phone.unshownSales)
    if (!excusedIds.has(clientId)) yield `Vanished: sale ${clientId} left the screen of ${email} for a time`;
  if (ending === 'MEMBER_REMOVED' && disk.size > 0) yield `Not wiped: the phone of ${email}`;
  if (state?.queue.some(({ rejection, clientId }) => !rejection || !state.tables.rejections.rows.has(clientId)))
    yield `Stuck: the queue of ${email}`;
}

/** Everything that is wrong once the world has healed and settled. */
export async function verdict(world: World, note: (fate: string) => void): Promise<string[]> {
  const { businessId, phones } = world;
  const { database } = world.standIn.server.context;
  const applied = await world.appliedIds();
  const excusedIds = new Set([...(await world.serverRows('rejections')).map(({ id }) => id), ...world.takenBack]);

  const problems = phones.flatMap((phone) => [...phoneProblems(phone, excusedIds)]);
  for (const found of [
    fateProblems(world, applied, note),
    ledgerProblems(world, applied),
    handOverProblems(world),
    copyProblems(world, phones),
  ])
    for await (const problem of found) problems.push(problem);
  // The cost identity is among its checks.
  await checkBusiness(database, businessId, (difference) => problems.push(`Unbalanced: ${JSON.stringify(difference)}`));
  return problems;
}
