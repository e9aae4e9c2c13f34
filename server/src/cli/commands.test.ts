import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { build } from 'esbuild';
import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { serverBundle } from '../../../scripts/serverBundle.js';
import { Database } from '../db/database';
import { emptyDatabase } from '../testing';
import { photoForm } from '../testing/photoUpload';
import { RunningServer } from '../testing/runningServer';

const CLI = `build/commands-test-${process.pid}/cli.js`;
const OWNER = 'owner@example.com';
const root = mkdtempSync(join(tmpdir(), 'butcher-test-'));
const newFolder = () => mkdtempSync(join(root, 'data-'));

beforeAll(() => build(serverBundle('server/src/cli/main.ts', CLI)));
afterAll(() => [root, join(CLI, '..')].forEach((folder) => rmSync(folder, { recursive: true })));

const run = (env, ...command) =>
  spawnSync(process.execPath, [CLI, ...command], { env, encoding: 'utf8', timeout: 30_000 });
const clientOf = (server, { session }) => Object.assign(server.client(), { session });
const revenueOf = async (owner) =>
  (await owner.get('/reports/profit-loss?from=2000-01-01&to=2100-01-01')).body.revenueMinor;
const download = (server, { session }, id) =>
  fetch(`${server.url}/files/${id}`, { headers: { authorization: `Bearer ${session.token}` } });

async function newInstall() {
  const { url } = await emptyDatabase();
  return { DATA_DIR: newFolder(), ...(url && { DATABASE_URL: url }) };
}

async function serve(env, ...nodeOptions) {
  const server = await RunningServer.startWith(env, ...nodeOptions, CLI);
  onTestFinished(() => void server.child.kill('SIGKILL'));
  return server;
}

async function trade(server, pushes) {
  const owner = await server.signIn(OWNER);
  const { branchId, businessId } = await owner.setUpBusiness();
  const lamb = await owner.run('product.save', productPayload());
  const shift = await owner.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const empty = (await owner.post('/backups')).body;
  const sale = () => owner.item('sale.record', salePayload(shift, [[lamb, 100]]), { offline: true });
  for (let push = 0; push < pushes; push++) await owner.push(...Array.from({ length: 200 }, sale));
  return { owner, businessId, empty, revenue: pushes * 200 * 400 };
}

test('a snapshot of a live install serves the same books, photos and backups, to its own user alone', async () => {
  const live = await serve({ DATA_DIR: newFolder() });
  const { owner, empty, revenue } = await trade(live, 1);
  const photoId = testId();
  const headers = { authorization: `Bearer ${owner.session.token}` };
  await fetch(`${live.url}/files`, { method: 'POST', headers, body: photoForm(photoId) });

  const copy = join(newFolder(), 'copy');
  expect(run({ DATA_DIR: live.dataDir }, 'snapshot', copy).status).toBe(0);
  expect(run({ DATA_DIR: live.dataDir }, 'snapshot', copy)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/not empty/),
  });
  for (const folder of [live.dataDir, copy])
    for (const name of readdirSync(folder, { recursive: true }))
      expect(statSync(join(folder, name)).mode & 0o077).toBe(0);

  const revived = await serve({ DATA_DIR: copy });
  expect(await revenueOf(clientOf(revived, owner))).toBe(revenue);
  expect((await download(revived, owner, photoId)).status).toBe(200);
  expect((await clientOf(revived, owner).post(`/backups/${empty.id}/restore`)).status).toBe(200);
});

test('a phone that saw more than a snapshot holds starts a fresh copy, however far the revived books have got', async () => {
  const live = await serve({ DATA_DIR: newFolder() });
  const { owner } = await trade(live, 0);
  const copy = join(newFolder(), 'copy');
  run({ DATA_DIR: live.dataDir }, 'snapshot', copy);
  await owner.run('customer.save', { id: testId(), name: 'Lost with the server' });
  const { cursor } = await owner.pull();

  const ownerAgain = clientOf(await serve({ DATA_DIR: copy }), owner);
  await ownerAgain.run('customer.save', { id: testId(), name: 'From the queue' });
  expect(await ownerAgain.pull(cursor)).toMatchObject({
    reset: true,
    changes: { customers: [{ name: 'From the queue' }] },
  });
});

test('`check` tells books that it cannot open from books that differ', () => {
  const DATA_DIR = newFolder();
  expect(run({ DATA_DIR }, 'check')).toMatchObject({ status: 2, stderr: expect.stringMatching(/^There are no books/) });
  writeFileSync(join(DATA_DIR, 'books.sqlite'), 'Not a database');
  expect(run({ DATA_DIR }, 'check')).toMatchObject({
    status: 2,
    stderr: 'DATA_DIR cannot be used: file is not a database\n',
  });
});

test('`restore` fills an empty server that has the key, and refuses without it or with a cut-off file', async () => {
  const old = await serve({ DATA_DIR: newFolder() });
  const { owner, revenue } = await trade(old, 1);
  const bytes = Buffer.from(
    await (await download(old, owner, (await owner.post('/backups')).body.fileId)).arrayBuffer(),
  );
  const file = join(newFolder(), 'saved.age');
  const install = await newInstall();
  const withKey = { ...install, BACKUP_KEY: readFileSync(join(old.dataDir, 'backup.key'), 'utf8') };

  writeFileSync(file, bytes.subarray(0, -1));
  expect(run(install, 'restore', file).stderr).toMatch(/^BACKUP_KEY cannot be used/);
  expect(run(withKey, 'restore', file)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The backup is damaged/),
  });
  writeFileSync(file, bytes);
  expect(run(withKey, 'restore', file).status).toBe(0);
  expect(await revenueOf(await (await serve(withKey)).signIn(OWNER))).toBe(revenue);
});

test('a restore that is killed part-way is finished at the next start, and can be undone', async () => {
  const install = await newInstall();
  const server = await serve(install);
  const { owner, empty, revenue } = await trade(server, 25);
  const restoring = owner.post(`/backups/${empty.id}/restore`).catch(() => 'cut off');
  // Past a half, the safety backup is written and rows are being deleted.
  while (!((await owner.get('/backups/progress')).body.fraction > 0.55)) await owner.get('/health');
  server.child.kill('SIGKILL');
  expect(await restoring).toBe('cut off');

  const restarted = clientOf(await serve(install), owner);
  expect(await revenueOf(restarted)).toBe(0);
  const [safety, ...older] = (await restarted.get('/backups')).body.data;
  expect([safety.kind, older]).toEqual(['beforeRestore', [empty]]);
  await restarted.post(`/backups/${safety.id}/restore`);
  expect(await revenueOf(restarted)).toBe(revenue);
  expect(run(install, 'check').status).toBe(0);
});

test('two processes that start together migrate once and share the limit on sign-in codes', async () => {
  const install = await newInstall();
  const servers = await Promise.all([serve(install), serve(install)]);
  const ask = async (server) => (await server.client().post('/auth/request', { email: OWNER })).status;
  const statuses = await Promise.all([1, 2, 3, 4].flatMap(() => servers.map(ask)));
  expect(statuses.sort()).toEqual([202, 202, 202, 202, 202, 429, 429, 429]);
});

test('stopping finishes the request in flight', async () => {
  const server = await serve(await newInstall());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/auth/request`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exit = once(server.child, 'exit');
  server.child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 20_000);
  slow.end(JSON.stringify({ email: OWNER }));
  expect((await once(slow, 'response'))[0].resume().statusCode).toBe(202);
  expect(await exit).toEqual([0, null]);
});

test('it serves HTTPS from certificate files', async () => {
  const [TLS_CERT_FILE, TLS_KEY_FILE] = [join(root, 'cert.pem'), join(root, 'key.pem')];
  const pem = await generate([{ name: 'commonName', value: 'test' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  writeFileSync(TLS_CERT_FILE, pem.cert);
  writeFileSync(TLS_KEY_FILE, pem.private);
  const { url } = await serve({ DATA_DIR: newFolder(), TLS_CERT_FILE, TLS_KEY_FILE });
  const [response] = await once(get(`${url}/health`, { ca: readFileSync(TLS_CERT_FILE) }), 'response');
  expect(response.resume().statusCode).toBe(200);
});

test('the request log holds no token, code or address', async () => {
  const server = await serve({ DATA_DIR: newFolder(), LOG_LEVEL: 'info' });
  let output = '';
  server.child.stdout.on('data', (chunk) => (output += chunk));
  const owner = await server.signIn(OWNER);
  for (const path of [`/sync?since=${OWNER}`, `/${OWNER}`, `/%zz${OWNER}`, '/openapi.json']) await owner.get(path);
  await vi.waitFor(() => expect(output).toContain('/openapi.json'), 20_000);
  const log = output.split('\n').filter((line) => line.includes('reqId'));
  expect(log.join()).toContain('/auth/verify');
  for (const secret of [owner.session.token, /: (\d{8})/.exec(output)[1], 'example.com', '127.0.0.1'])
    expect(log.join()).not.toContain(secret);
});

test('with a small heap, it refuses oversized and wasteful pushes and lives on', async () => {
  const server = await serve(await newInstall(), '--max-old-space-size=200');
  const { owner } = await trade(server, 0);
  expect((await owner.post('/sync/push', { items: Array(1_000_000).fill(0) })).status).toBe(413);
  const hollow = owner.item('sale.record', { lines: Array(140_000).fill({}) });
  expect(await owner.push(hollow)).toMatchObject([{ error: { code: 'INVALID' } }]);
  expect((await owner.get('/health')).status).toBe(200);
});

test('it refuses a database newer than itself', async () => {
  const install = await newInstall();
  const url = install.DATABASE_URL;
  const database = await Database.open(
    url ? { engine: 'postgres', url } : { engine: 'sqlite', file: join(install.DATA_DIR, 'books.sqlite') },
  );
  await sql`insert into kysely_migration values ('002-later', '2100-01-01T00:00:00.000Z')`.execute(database.queries);
  await database.close();
  expect(run({ ...install, PORT: '0' }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/newer version/),
  });
});

test.runIf(process.env.TEST_DATABASE_URL)('a PostgreSQL outage gives 503, and heals by itself', async () => {
  const install = await newInstall();
  const real = new URL(install.DATABASE_URL);
  const sockets = [];
  let down = false;
  const cable = createServer((near) => {
    if (down) return near.destroy();
    const far = connect(Number(real.port), real.hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(cable.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void cable.close());
  const through = Object.assign(new URL(real), { port: cable.address().port }).href;
  const { owner, revenue } = await trade(await serve({ ...install, DATABASE_URL: through }), 1);

  down = true;
  for (const socket of sockets) socket.destroy();
  const answers = await Promise.all([
    owner.get('/health'),
    owner.get('/sync'),
    owner.post('/sync/push', { items: [] }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([503, 503, 503]);
  down = false;
  expect(await revenueOf(owner)).toBe(revenue);
  await owner.run('product.save', productPayload());
});
