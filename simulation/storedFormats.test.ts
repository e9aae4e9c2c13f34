import { expectedCash } from '@butcher/domain';
import { expect, test } from 'vitest';
import { CommandQueue } from '../mobile/services/sync/commandQueue';
import { LiveView } from '../mobile/services/sync/liveView';
import { LocalCopy } from '../mobile/services/sync/localCopy';
import copySample from './samples/copy-format-1.json';
import newCopySample from './samples/copy-format-2.json';
import queueSample from './samples/queue-format-1.json';
import newQueueSample from './samples/queue-format-2.json';

// The samples are what phones in shops hold. When one stops opening, the code needs a migration: never edit a sample.
const storeOf = (values) => ({
  keys: async () => Object.keys(values),
  getMany: async (keys) => keys.map((key) => (key in values ? JSON.stringify(values[key]) : null)),
  set: () => expect.unreachable(),
  remove: () => expect.unreachable(),
});

test('a copy and a queue of format 1 open, and show the books that their cashier left', async () => {
  const { books, pointer } = await LocalCopy.open(storeOf(copySample));
  expect(books.all('shifts').map(expectedCash)).toEqual([14_000]);

  const queue = await CommandQueue.open(storeOf(queueSample), pointer.settledSeq);
  expect(queue.items.map(({ command, rejection }) => [command.type, rejection?.error.code])).toEqual([
    ['sale.record', 'INTERNAL'],
    ['sale.record', undefined],
    ['expense.record', undefined],
  ]);

  const [{ userId, role, branchIds }] = books.members();
  const { tables } = new LiveView(
    books,
    { businessId: books.all('business')[0].id, userId, role, branchIds },
    queue.items,
  );
  expect([...tables.shifts.rows.values()].map(expectedCash)).toEqual([15_300]);
});

test('a copy and a queue of format 2 open', async () => {
  const { books, pointer } = await LocalCopy.open(storeOf(newCopySample));
  const { items } = await CommandQueue.open(storeOf(newQueueSample), pointer.settledSeq);
  expect(items.map(({ command }) => command.type)).toEqual(['sale.record', 'order.save', 'order.deposit']);

  const [{ userId, role, branchIds }] = books.members();
  const { tables } = new LiveView(books, { businessId: books.all('business')[0].id, userId, role, branchIds }, items);
  // A float of 100.00, sales of 40.00 and 20.00, and a deposit of 50.00.
  expect([...tables.shifts.rows.values()].map(expectedCash)).toEqual([21_000]);
});

test('a queue written by a newer app is left untouched', async () => {
  await expect(CommandQueue.open(storeOf({ 'queue/1': { format: 3, seq: 1 } }), 1)).rejects.toThrow('unknown format');
});

test('a copy written by a newer app is pulled afresh', async () => {
  const copy = await LocalCopy.open(storeOf({ copy: { ...copySample.copy, format: 3 } }));
  expect(copy.pointer.cursor).toBeNull();
});

test('a damaged value costs only itself: the rest of the queue opens, and the copy is pulled afresh', async () => {
  const spoil = (values, spoilt) => ({
    ...storeOf(values),
    getMany: async (keys) => keys.map((key) => (key === spoilt ? '{"form\0\0' : JSON.stringify(values[key]))),
    remove: async () => undefined,
  });
  const last = Object.keys(queueSample).at(-1);
  const queue = await CommandQueue.open(spoil(queueSample, last), 0);
  expect([queue.items.length, queue.damagedKeys]).toEqual([2, [last]]);

  const part = Object.keys(copySample).find((key) => key !== 'copy');
  const { pointer, books } = await LocalCopy.open(spoil(copySample, part));
  expect([pointer.cursor, books.all('products')]).toEqual([null, []]);
});
