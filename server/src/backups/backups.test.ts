import { DAY_MS } from '@butcher/domain';
import { productPayload, testId } from '@butcher/domain/testing';
import { generateX25519Identity } from 'age-encryption';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { bookDifferences, emptyDatabase, TestServer } from '../testing';
import { everyRow } from '../testing/everyRow';
import { openTill } from '../testing/openTill';
import { tradeRandomMonth } from '../testing/randomMonth';
import { runUpkeep } from '../upkeep/upkeep';
import { backupPath } from './backupList';
import { rebuildBusiness } from './rebuildBusiness';

let server, location, folder;
beforeEach(async () => {
  // In a file, since only then do backups run on a connection of their own.
  folder = mkdtempSync(join(tmpdir(), 'butcher-test-'));
  location = await emptyDatabase(join(folder, 'books.sqlite'));
  server = await TestServer.start(location);
});
afterEach(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const backUp = async (owner, body?) => (await owner.post('/backups', body)).body;
const restore = (owner, { id }, body?) => owner.post(`/backups/${id}/restore`, body);
const listOf = async (owner) => (await owner.get('/backups?limit=500')).body.data;
const pathOf = (backup) => backupPath(server.context.files, backup);
const reportOf = async (owner) => (await owner.get('/reports/profit-loss?from=2027-01-01&to=2027-12-31')).body;

test('a restore rolls back exactly the later trade, and restoring its safety backup undoes it', async () => {
  const { owner, cashier, sell } = await openTill(server);
  await sell(300);
  const [backup, before] = [await backUp(owner), await reportOf(owner)];
  await sell(400);
  const [after, { cursor }] = [await reportOf(owner), await cashier.pull()];
  expect((await owner.get(`/backups/${backup.id}`)).body.changedSince).toMatchObject({ sales: 400, batches: 0 });

  const { safetyBackupId } = (await restore(owner, backup)).body;
  expect(await reportOf(owner)).toEqual(before);
  expect(await bookDifferences(server.context.database)).toEqual([]);
  const fresh = await cashier.pull(cursor);
  expect([fresh.reset, fresh.changes.sales.length]).toEqual([true, 300]);

  await restore(owner, { id: safetyBackupId });
  expect(await reportOf(owner)).toEqual(after);
  expect(await bookDifferences(server.context.database)).toEqual([]);
});

test('a rolled-back sale can be sent again, under a number never used before', async () => {
  const { owner, cashier, sell } = await openTill(server);
  const [kept] = await sell(1);
  const backup = await backUp(owner);
  const [rolledBack] = await sell(1);
  await restore(owner, backup);
  expect((await cashier.push(kept, rolledBack)).map(({ status }) => status)).toEqual(['duplicate', 'applied']);
  expect((await owner.get('/sales')).body.data.map(({ number }) => number)).toEqual([3, 1]);
});

test('sales queued on the prices, limit and products from before a restore are still booked', async () => {
  const { owner, cashier, lamb, sale } = await openTill(server);
  const backup = await backUp(owner);
  const dearer = await owner.run('product.save', { ...lamb, priceMinor: 5000 });
  const liver = await owner.run('product.save', productPayload({ name: 'Liver' }));
  await owner.run('settings.update', { maxDiscountPct: 20 });
  await restore(owner, backup);
  expect((await owner.pull()).changes.products).toMatchObject([{ id: lamb.id, priceMinor: 4000 }]);

  const queued = [sale([[dearer, 100, 4100]], { offline: true }), sale([[liver, 100]], { offline: true })];
  expect((await cashier.push(...queued)).map(({ status }) => status)).toEqual(['applied', 'applied']);
  expect((await cashier.push(sale([[dearer, 100]])))[0].error.code).toBe('PRICE_CHANGED');
  expect(await bookDifferences(server.context.database)).toEqual([]);
});

test('the team and discards stay as they are', async () => {
  const { owner, cashier, memberId, branchId, sale } = await openTill(server);
  const backup = await backUp(owner);
  const harbour = await owner.run('branch.save', { id: testId(), name: 'Harbour' });
  const newcomer = await server.hire(owner, [branchId, harbour.id]);
  const bad = sale([[productPayload(), 100]], { offline: true });
  await cashier.push(bad);
  await owner.run('rejection.resolve', { rejectedClientId: bad.clientId, action: 'discard', note: 'No such product' });
  await owner.run('member.remove', { id: memberId });

  await restore(owner, backup);
  expect((await cashier.get('/sync')).body.error.code).toBe('MEMBER_REMOVED');
  expect((await newcomer.cashier.pull()).changes.branches).toMatchObject([{ id: branchId }]);
  expect((await owner.push(bad))[0].error.code).toBe('DISCARDED');
});

test('a repeat with the same clientId gets the first result, even at once from a second process', async () => {
  const { owner, sell } = await openTill(server);
  const { files, backupKey } = server.context;
  const second = location.engine === 'postgres' ? await TestServer.start(location, { files, backupKey }) : server;
  const ownerThere = Object.assign(second.client(), { session: owner.session });

  const order = { clientId: testId() };
  const [backup, repeat] = await Promise.all([backUp(owner, order), backUp(ownerThere, order)]);
  expect(repeat).toEqual(backup);
  const [first, again] = await Promise.all([restore(owner, backup, order), restore(ownerThere, backup, order)]);
  expect(again).toEqual(first);
  await sell(1);
  expect(await restore(ownerThere, backup, order)).toEqual(first);
  expect((await owner.get('/sales')).body.data).toHaveLength(1);

  server.time = second.time += DAY_MS;
  await Promise.all([server, second].map(({ context, api }) => runUpkeep(context, api.log)));
  expect((await listOf(owner)).map(({ kind }) => kind)).toEqual(['nightly', 'beforeRestore', 'manual']);
  expect(readdirSync(files.pathOf(backup.businessId, 'backups'))).toHaveLength(3);
  if (second !== server) await second.stop();
});

test('a damaged, truncated, foreign or missing file is refused and changes nothing', async () => {
  const { owner, sell, businessId } = await openTill(server);
  await sell(2400);
  const backup = await backUp(owner);
  const good = readFileSync(pathOf(backup));
  expect(good.toString('latin1', 0, 21)).toBe('age-encryption.org/v1');
  // Several of age's 64 kB pieces, so that some faults show only after rows have been written.
  expect(good.length).toBeGreaterThan(3 * 65_536);
  await sell(1);
  const foreign = readFileSync(pathOf(await backUp((await server.openShop()).owner)));
  const flipped = (at) => Buffer.from(good).fill(good.at(at) ^ 1, at, at + 1);
  const wholePieces = good.indexOf('\n', good.indexOf('\n--- ') + 1) + 1 + 16 + 2 * (65_536 + 16);

  const before = await everyRow(server.context.database);
  const faults = [flipped(40), flipped(good.length - 1), good.subarray(0, -1), good.subarray(0, wholePieces)];
  for (const bytes of [...faults, Buffer.concat([good, Buffer.from('x')]), Buffer.alloc(0), foreign, null]) {
    if (bytes) writeFileSync(pathOf(backup), bytes);
    else rmSync(pathOf(backup));
    expect(await restore(owner, backup)).toMatchObject({ status: 409, body: { error: { code: 'BACKUP_UNREADABLE' } } });
  }
  writeFileSync(pathOf(backup), good);
  server.context.backupKey = await generateX25519Identity();
  expect((await restore(owner, backup)).status).toBe(409);
  expect(await everyRow(server.context.database)).toEqual(before);
  expect(readdirSync(server.context.files.pathOf(businessId, 'incoming'))).toEqual([]);
});

test('one backup is taken each night, 14 are kept, and a killed process’s leftovers go', async () => {
  const { owner, businessId } = await server.openShop();
  const manual = await backUp(owner);
  const { files } = server.context;
  const stray = files.pathOf(businessId, 'incoming', 'stray');
  writeFileSync(stray, '');
  for (const path of [stray, pathOf(manual)]) utimesSync(path, 0, 0);

  for (let quarter = 0; quarter < 17 * 4; quarter++) {
    await runUpkeep(server.context, server.api.log);
    server.time += DAY_MS / 4;
  }
  const list = await listOf(owner);
  expect(list.map(({ kind }) => kind)).toEqual([...Array(14).fill('nightly'), 'manual']);
  expect(list[0].createdAt).toBe('2027-01-23T02:00:00.000Z');
  expect(readdirSync(files.pathOf(businessId, 'backups')).sort()).toEqual(list.map(({ id }) => `${id}.age`).sort());
  expect(existsSync(stray)).toBe(false);

  const { data, next } = (await owner.get('/backups?limit=10')).body;
  expect((await owner.get(`/backups?limit=10&after=${next}`)).body).toEqual({
    data: list.slice(data.length),
    next: null,
  });
});

test('a dead SQLite server is rebuilt from a downloaded backup, with the same report and the same people', async () => {
  const dead = await TestServer.start({ engine: 'sqlite', file: ':memory:' }, { backupKey: server.context.backupKey });
  const { owner } = await tradeRandomMonth(dead, 7);
  const [report, { changes }, backup] = [await reportOf(owner), await owner.pull(), await backUp(owner)];
  const headers = { authorization: `Bearer ${owner.session.token}` };
  const download = await dead.api.inject({ url: `/files/${backup.fileId}`, headers });
  await dead.stop();
  const file = `${server.context.files.root}/saved.age`;
  mkdirSync(server.context.files.root);
  writeFileSync(file, download.rawPayload);

  const { email } = changes.members.find(({ role }) => role === 'owner');
  server.time = dead.time;
  await server.signIn(email);
  await rebuildBusiness(server.context, file);
  const ownerAgain = await server.signIn(email);
  expect(ownerAgain.session).toMatchObject({ userId: owner.session.userId, businessId: backup.businessId });
  expect(report.revenueMinor).toBeGreaterThan(0);
  expect(await reportOf(ownerAgain)).toEqual(report);
  expect(await bookDifferences(server.context.database)).toEqual([]);
  await ownerAgain.run('product.save', productPayload());
  await expect(rebuildBusiness(server.context, file)).rejects.toThrow('already has that business');
});

test('when only the database was lost, rebuilding from one backup costs none of the others', async () => {
  const { files, backupKey } = server.context;
  const lost = await TestServer.start({ engine: 'sqlite', file: ':memory:' }, { files, backupKey });
  onTestFinished(() => lost.stop());
  const { owner } = await lost.openShop();
  const paths = [pathOf(await backUp(owner)), pathOf(await backUp(owner))];
  for (const path of paths) utimesSync(path, 0, 0);

  await rebuildBusiness(server.context, paths[0]);
  server.time += DAY_MS;
  await runUpkeep(server.context, server.api.log);
  expect(paths.map(existsSync)).toEqual([true, true]);
});
