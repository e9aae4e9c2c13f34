import { DAY_MS } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { FileStore } from '../files/fileStore';
import { emptyDatabase, TestServer } from '../testing';
import { everyRow } from '../testing/everyRow';
import { photoForm } from '../testing/photoUpload';
import { openStaffedShop } from '../testing/staffedShop';
import { runUpkeep } from '../upkeep/upkeep';

let server, folder;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'butcher-test-'));
  const location = await emptyDatabase(join(folder, 'books.sqlite'));
  server = await TestServer.start(location, { files: new FileStore(folder) });
});
afterEach(() => server.stop());

const CONFIRMED = { confirm: ' al noor  BUTCHERS' };
const codeOf = async (answer) => (await answer).body.error?.code;

async function after(days) {
  server.time += days * DAY_MS;
  await runUpkeep(server.context, server.api.log);
}

/** Every table's rows, and the name and raw bytes of every file, SQLite's own included. */
async function allThatIsStored() {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).map((entry) => {
    const path = join(entry.parentPath, entry.name);
    return path + (entry.isFile() ? readFileSync(path, 'latin1') : '');
  });
  return [...(await everyRow(server.context.database)), ...files].join('\n');
}

test('an owner’s request disables the business at once, and 14 days later nothing of it is left', async () => {
  const { callers, businessId, ids } = await openStaffedShop(server);
  const { owner, cashier, otherBusiness } = callers;
  await cashier.post('/files', photoForm(testId()));
  await owner.post('/backups');
  await owner.push(owner.item('product.delete', { id: testId() }, { once: true }));
  const people = (await owner.pull()).changes.members.flatMap(({ email, userId }) => [email, userId]).filter(Boolean);
  const traces = [businessId, ...people, 'Hill Farm', 'Corner Grill', ids.sale];
  const tracesLeft = async () => {
    const stored = await allThatIsStored();
    return traces.filter((trace) => stored.includes(trace));
  };

  expect(await codeOf(owner.post('/account/deletion', { confirm: 'Al Noor' }))).toBe('INVALID');
  expect((await owner.post('/account/deletion', CONFIRMED)).status).toBe(202);
  expect(await codeOf(cashier.post('/sync/push', { items: [] }))).toBe('BUSINESS_DISABLED');
  await after(13.9);
  expect(await tracesLeft()).toEqual(traces);

  await after(0.1);
  expect(await tracesLeft()).toEqual([]);
  expect((await otherBusiness.get('/backups')).body.data).toHaveLength(1);
  await after(400);
  for (const caller of [owner, cashier]) expect(await codeOf(caller.get('/sync'))).toBe('BUSINESS_DISABLED');
});

test('the people of a deleted business can start again at once, and its erasure leaves them alone', async () => {
  const owner = await server.signIn('owner@example.com');
  await owner.setUpBusiness();
  await owner.post('/account/deletion', CONFIRMED);
  const again = await server.signIn('owner@example.com');
  const { businessId } = await again.setUpBusiness();
  await after(14);
  expect((await again.pull()).changes.business).toMatchObject([{ id: businessId }]);
  expect((await server.signIn('owner@example.com')).session.userId).toBe(again.session.userId);
});

test('a cashier’s request erases their address for good, and keeps their sales and their queue', async () => {
  const { callers, memberId, ids, branchId, lamb } = await openStaffedShop(server);
  const { owner, cashier } = callers;
  const { email } = (await owner.pull()).changes.members.find(({ id }) => id === memberId);
  const backup = (await owner.post('/backups')).body;

  expect((await cashier.post('/account/deletion', CONFIRMED)).status).toBe(202);
  expect(await codeOf(cashier.get('/sync'))).toBe('MEMBER_REMOVED');
  const queued = cashier.item('sale.record', salePayload({ id: ids.shift, branchId }, [[lamb, 100]]), {
    offline: true,
  });
  expect(await cashier.push(queued)).toMatchObject([{ kept: true }]);

  await owner.post(`/backups/${backup.id}/restore`);
  expect((await everyRow(server.context.database)).filter((row) => row.includes(email))).toEqual([]);
  expect((await owner.get(`/sales/${ids.sale}`)).status).toBe(200);
});

test('someone who signs in and never joins a business is forgotten when the token lapses', async () => {
  await server.signIn('visitor@example.com');
  await after(29);
  expect((await everyRow(server.context.database)).join()).toContain('visitor@');
  await after(2);
  expect(await everyRow(server.context.database)).toEqual([]);
});
