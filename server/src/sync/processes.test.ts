import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { build } from 'esbuild';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { findRows } from '../db/bookRows';
import { Database } from '../db/database';
import { bookDifferences, emptyDatabase } from '../testing';
import { RunningServer } from '../testing/runningServer';
import { serverBundle } from '../../../scripts/serverBundle.js';

const KILLS = 20;
const TILLS = 4;
// Bundled, because from source each of the many starts takes seconds.
const COMMAND = fileURLToPath(new URL(`../../../build/server-${process.pid}.js`, import.meta.url));

beforeAll(() => build(serverBundle(fileURLToPath(new URL('../cli/main.ts', import.meta.url)), COMMAND)));
afterAll(() => rm(COMMAND));

/** On PostgreSQL when the tests are given one, else on SQLite in the data folder. */
async function openShop() {
  const location = await emptyDatabase();
  const env = location.engine === 'postgres' ? { DATABASE_URL: location.url } : {};
  const server = await RunningServer.startWith(env, COMMAND);
  const owner = await server.signIn('owner@example.com');
  const { businessId, branchId } = await owner.setUpBusiness();
  const lamb = await owner.run('product.save', productPayload());
  const shift = await owner.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  return {
    server,
    anotherServer: () => RunningServer.startWith({ ...env, DATA_DIR: server.dataDir }, COMMAND),
    clientOf: (running) => Object.assign(running.client(), { session: owner.session }),
    sales: (count) =>
      Array.from({ length: count }, () =>
        owner.item('sale.record', salePayload(shift, [[lamb, 250]]), { offline: true }),
      ),
    async expectBookedOnce(items) {
      const database = await Database.open(
        env.DATABASE_URL ? location : { engine: 'sqlite', file: `${server.dataDir}/books.sqlite` },
      );
      const sales = await findRows(database.queries, businessId, 'sales', (query) => query.orderBy('number'));
      const [level] = await findRows(database.queries, businessId, 'stockLevels');
      const differences = await bookDifferences(database);
      await database.close();
      expect(sales.map(({ clientId }) => clientId).sort()).toEqual(items.map(({ clientId }) => clientId).sort());
      expect(sales.map(({ number }) => number)).toEqual(items.map((_, index) => index + 1));
      expect([level.qty, differences]).toEqual([-250 * items.length, []]);
    },
  };
}

async function kill({ child }) {
  child.kill('SIGKILL');
  await once(child, 'exit');
}

test(
  `kill -9 under load, ${KILLS} times, loses no acknowledged sale and doubles none`,
  { timeout: 300_000 },
  async () => {
    const shop = await openShop();
    let { server } = shop;
    onTestFinished(() => server.stop());
    const acknowledged = [];

    for (let round = 0; round < KILLS; round++) {
      const client = shop.clientOf(server);
      let underLoad;
      const loaded = new Promise((resolve) => (underLoad = resolve));
      // Each till pushes without a pause, and ends with the push that the kill left unanswered.
      const tills = Array.from({ length: TILLS }, async (_, till) => {
        for (;;) {
          const items = shop.sales(1 + till * 3);
          const results = await client.push(...items).catch(() => null);
          if (!results) return items;
          expect(results.map(({ status }) => status)).toEqual(items.map(() => 'applied'));
          acknowledged.push(...items);
          underLoad();
        }
      });
      await loaded;
      await sleep(30 + round * 5);
      await kill(server);
      const unanswered = await Promise.all(tills);

      server = await shop.anotherServer();
      for (const items of unanswered) {
        const statuses = new Set((await shop.clientOf(server).push(...items)).map(({ status }) => status));
        // A push is booked whole or not at all.
        expect([['applied'], ['duplicate']]).toContainEqual([...statuses]);
        acknowledged.push(...items);
      }
    }
    await shop.expectBookedOnce(acknowledged);
  },
);

test('two server processes on one database apply a doubled push once', async () => {
  const shop = await openShop();
  const second = await shop.anotherServer();
  onTestFinished(() => kill(second).then(() => shop.server.stop()));
  const sent = [];
  for (let round = 0; round < 30; round++) {
    const items = shop.sales(5);
    const answers = await Promise.all([shop.server, second].map((server) => shop.clientOf(server).push(...items)));
    expect(items.map((_, index) => answers.map((results) => results[index].status).sort())).toEqual(
      items.map(() => ['applied', 'duplicate']),
    );
    sent.push(...items);
  }
  await shop.expectBookedOnce(sent);
});
