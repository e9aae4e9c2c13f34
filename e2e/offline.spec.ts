import { randomUUID } from 'node:crypto';
import { salePayload } from '../domain/src/testing';
import { salesOnServer, stockProduct } from './support/apiSteps';
import { CASHIER, expect, t, test, CASHIER_NAME } from './support/fixtures';
import { Phone } from './support/phone';
import { openTill, ringSale } from './support/saleSteps';

test.use({ serviceWorkers: 'allow' });

const offline = (pending) => t('banner.offline', { pending });
const banner = (phone, text) => phone.role('button', text);

async function cashierAtTill(shop) {
  const lamb = await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await expect.poll(async () => (await shop.owner.pull()).changes.shifts).toHaveLength(1);
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  return { phone, lamb };
}

test('Acceptance 8: two sales made offline show as pending, outlive a restart and sync exactly once @bilingual', async ({
  shop,
}) => {
  const { phone } = await cashierAtTill(shop);
  await phone.setOffline(true);
  await ringSale(phone, 'Lamb leg', '2');
  await ringSale(phone, 'Lamb leg', '0.5');
  await phone.sees(offline(2));

  await phone.open();
  await banner(phone, offline(2)).click();
  await phone.sees('80.00');
  await phone.sees(t('queue.lastSync'));
  await phone.snap('queue-pending');
  expect(await salesOnServer(shop)).toEqual([]);

  // The first push is booked but its answer is lost, so the phone must send both again.
  await phone.page.route(
    '**/sync/push',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.setOffline(false);
  await phone.sees(t('queue.empty'));
  await phone.tap(t('queue.syncNow'));
  await phone.sees(t('queue.synced'));
  await phone.snap('queue-empty');
  expect(await salesOnServer(shop)).toMatchObject([
    { number: 2, totalMinor: 2000 },
    { number: 1, totalMinor: 8000 },
  ]);
  expect((await shop.owner.pull()).changes.stockLevels).toMatchObject([{ qty: 17_500 }]);
});

test.describe(() => {
  test.use({ hurried: true });

  test('a slow server and a Wi-Fi sign-in page count as offline, and signing out keeps what is pending', async ({
    shop,
  }) => {
    const { phone } = await cashierAtTill(shop);
    const held = [];
    await phone.page.route('**/sync/push', (route) => void held.push(route));
    await ringSale(phone, 'Lamb leg', '1');
    await phone.sees(offline(1));

    const signInPage = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' });
    await phone.page.route(/\/sync/, signInPage);
    await Promise.all(held.map(signInPage));
    await ringSale(phone, 'Lamb leg', '2');
    await phone.open('/more');
    await phone.sees(offline(2));
    await phone.tap(t('auth.signOut'));
    await phone.sees(t('auth.signOutPending', { count: 2 }));
    await phone.tap(t('auth.signOut'));
    await phone.page.unrouteAll();
    expect(await salesOnServer(shop)).toEqual([]);

    await phone.signIn(CASHIER);
    await expect.poll(() => salesOnServer(shop)).toHaveLength(2);
  });
});

test("the owner retries and discards a cashier's rejected sales from their own phone @bilingual", async ({ shop }) => {
  const { phone } = await cashierAtTill(shop);
  await phone.setOffline(true);
  const { id } = (await shop.owner.pull()).changes.members.find(({ email }) => email === CASHIER);
  const elsewhere = await shop.owner.run('branch.save', { id: randomUUID(), name: 'Old Market' });
  await shop.owner.run('member.invite', { id, email: CASHIER, branchIds: [elsewhere.id] });
  // A phone knows the server's time only to within half a second.
  await phone.page.clock.setSystemTime(Date.now() + 5000);
  await ringSale(phone, 'Lamb leg', '2');
  await ringSale(phone, 'Lamb leg', '1');
  await phone.setOffline(false);
  await phone.tap('Old Market');
  await banner(phone, t('banner.rejected', { rejected: 2 })).click();
  await phone.sees(t('queue.ownerDecides'));
  await expect(phone.role('button', t('queue.discard'))).toBeHidden();
  await phone.snap('queue-rejected-cashier');

  const owner = await shop.ownerPhone();
  await banner(owner, t('banner.rejected', { rejected: 2 })).click();
  await owner.sees(CASHIER_NAME);
  await owner.sees(t('queue.forbidden'));
  await owner.snap('queue-rejected-owner');
  await owner.tap(t('queue.discard'));
  await owner.fill(t('common.reason'), 'Rung up twice');
  await owner.snap('queue-discard');
  await owner.tap(t('queue.discard'));
  await owner.sees(t('banner.rejected', { rejected: 1 }));
  await owner.tap(t('queue.retry'));
  await owner.sees(t('queue.empty'));
  expect(await salesOnServer(shop)).toMatchObject([{ totalMinor: 8000 }]);

  await phone.tap(t('queue.syncNow'));
  await phone.sees(t('queue.empty'));
});

test('a long backlog shows its progress', async ({ shop }) => {
  const { phone, lamb } = await cashierAtTill(shop);
  await phone.setOffline(true);
  await ringSale(phone, 'Lamb leg', '1');
  const [shift] = (await shop.owner.pull()).changes.shifts;
  const payloads = Array.from({ length: 299 }, () => salePayload(shift, [[lamb, 10]]));
  // Ringing up a day's sales by hand would take minutes, so the one in the queue is copied.
  await phone.page.evaluate(async (sales) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('butcher-shop'))).transaction('values', 'readwrite').objectStore('values');
    const key = (await done(store.getAllKeys())).findLast((name) => name.includes(' queue/'));
    const item = JSON.parse(await done(store.get(key)));
    for (const [index, payload] of sales.entries()) {
      const seq = item.seq + 1 + index;
      const copy = { ...item, seq, clientId: crypto.randomUUID(), command: { type: 'sale.record', payload } };
      store.put(JSON.stringify(copy), key.replace(/\d+$/, seq));
    }
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  }, payloads);

  await phone.open('/queue');
  await phone.sees(t('queue.progress', { sent: 0, total: 300 }));
  const held = [];
  await phone.page.route('**/sync/push', (route) => (held.push(route) === 1 ? route.continue() : undefined));
  await phone.setOffline(false);
  await expect(phone.role('progressbar', /^Sent [1-9]\d+ of 300$/)).toBeVisible();
  await phone.snap('queue-progress');
  await expect.poll(() => held.length).toBe(2);
  await phone.page.route('**/sync/push', (route) => route.continue());
  await held[1].continue();
  await phone.sees(t('queue.empty'));
  expect((await shop.owner.get(`/shifts/${shift.id}`)).body.totals.saleCount).toBe(300);
});

test.describe(() => {
  test.use({ hurried: true });

  test('a second tab waits until the first is closed, then works its queue', async ({ shop, server }) => {
    const { phone } = await cashierAtTill(shop);
    await phone.page.route(/\/sync/, (route) => route.abort());
    await ringSale(phone, 'Lamb leg', '1');

    const second = new Phone(await phone.page.context().newPage(), server);
    await second.open();
    await second.sees(t('queue.otherTab'));
    await second.snap('other-tab');
    expect(await salesOnServer(shop)).toEqual([]);
    await phone.page.close();
    await second.role('button', t('home.newSale')).waitFor();
    await expect.poll(() => salesOnServer(shop)).toHaveLength(1);
  });
});

test('storage that cannot be read says so, and the app starts once it can', async ({ shop }) => {
  const phone = await shop.ownerPhone();
  await phone.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('The disk failed', 'UnknownError');
    };
  });
  await phone.open();
  await phone.sees(t('queue.unreadable'));
  await phone.snap('storage-unreadable');
  await phone.page.evaluate(() => delete indexedDB.open);
  await phone.tap(t('common.retry'));
  await phone.role('button', t('home.newSale')).waitFor();
});
