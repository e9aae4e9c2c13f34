import { salePayload } from '@butcher/domain/testing';
import { randomUUID } from 'node:crypto';
import { listed, onServer, salesOnServer, stockProduct } from './support/apiSteps';
import { BRANCH, CASHIER, expect, t, test, CASHIER_NAME } from './support/fixtures';
import { openTill, ringSale } from './support/saleSteps';
import { pickRiyal } from './support/setupSteps';

const SHOP = 'Al Noor Butchers';

/** Runs in the page, on the browser's own store. */
function storedKeys(phone, spoiling = '') {
  return phone.page.evaluate(async (suffix) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('butcher-shop'));
    const store = database.transaction('values', 'readwrite').objectStore('values');
    const keys = await done(store.getAllKeys());
    if (suffix)
      await done(
        store.put(
          '{"format":2,"se',
          keys.find((key) => key.endsWith(suffix)),
        ),
      );
    return keys.map((key) => key.split(' ').at(-1));
  }, spoiling);
}

async function strangerInvites(server, email) {
  const stranger = await server.signIn(`${randomUUID()}@example.com`);
  const { branchId } = await stranger.setUpBusiness({ name: 'Unknown Traders', branchName: 'Dock' });
  await stranger.run('member.invite', { id: randomUUID(), email, branchIds: [branchId] });
}

test('a cashier sells offline, signs out and is removed, and the sales still reach the owner @bilingual', async ({
  shop,
}) => {
  const lamb = await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await onServer(shop.owner, 'shifts').toHaveLength(1);
  await phone.page.route(/\/sync/, (route) => route.abort());
  for (const kilos of ['1', '2']) await ringSale(phone, lamb.name, kilos);
  await phone.open('/settings');
  await phone.sees(t('banner.offline', { pending: 2 }));
  await phone.tap(t('auth.signOut'));
  await phone.sees(t('auth.signOutOffline'));
  await phone.snap('sign-out-offline');
  await phone.tap(t('auth.signOut'));
  await phone.role('button', t('auth.sendCode')).waitFor();
  // The shift is open, so its basket stays too.
  await expect
    .poll(() => storedKeys(phone))
    .toEqual([expect.stringMatching('^draft/basket/'), 'draft/branchId', 'queue/2', 'queue/3']);

  const owner = await shop.ownerPhone();
  await owner.open('/settings/team');
  await owner.tap(new RegExp(CASHIER));
  await owner.tap(t('team.remove'));
  await owner.sees(t('team.leftOpen'));
  await owner.sees(BRANCH);
  await owner.snap('remove-with-shift');
  await owner.tap(t('common.remove'));
  await owner.sees(t('team.statuses.removed'));

  await phone.page.unrouteAll();
  await phone.signIn(CASHIER);
  await phone.sees(t('auth.former.removed', { name: SHOP }));
  await phone.sees(t('auth.handedIn', { name: SHOP }));
  await phone.snap('removed');
  expect(await storedKeys(phone)).toEqual([]);

  await owner.open('/queue');
  await owner.sees('120.00');
  await owner.sees(lamb.name);
  await owner.snap('whole-queue');
  await owner.tap(t('queue.retryAll', { items: 2 }));
  await owner.sees(t('queue.empty'));
  expect(await salesOnServer(shop)).toMatchObject([{ totalMinor: 8000 }, { totalMinor: 4000 }]);
});

test('someone with two invitations chooses, sees whose shop it is, and can still decline @bilingual', async ({
  server,
  shop,
  newPhone,
}) => {
  await strangerInvites(server, CASHIER);
  const phone = await newPhone();
  await phone.signIn(CASHIER);
  await phone.sees(SHOP);
  await phone.snap('invitations');
  await phone.page
    .getByRole('button', { name: t('auth.join'), exact: true })
    .first()
    .click();
  await phone.role('button', 'Dock').waitFor();
  await phone.sees('Unknown Traders');
  await phone.snap('branch-picker-cashier');
  await phone.tap(t('auth.notMyShop'));
  await phone.tap(t('auth.decline'));
  await phone.tap(t('auth.join'));
  await phone.tap(BRANCH);
  await phone.role('button', t('home.newSale')).waitFor();
  await onServer(shop.owner, 'members').toContainEqual(expect.objectContaining({ email: CASHIER, status: 'active' }));
});

test('an invitation that comes during set-up is shown before any business is founded', async ({ server, newPhone }) => {
  const phone = await newPhone();
  await phone.signIn('new@example.com');
  await phone.fill(t('auth.businessName'), 'Mine');
  await phone.fill(t('auth.branchName'), 'Main');
  await pickRiyal(phone);
  await strangerInvites(server, 'new@example.com');
  await phone.role('button', t('auth.create')).or(phone.text('Unknown Traders')).first().click();
  await phone.sees(t('auth.invitesYou'));
  await phone.tap(t('auth.foundOwn'));
  await expect(phone.role('textbox', t('auth.businessName'))).toHaveValue('Mine');
  await phone.tap(t('auth.create'));
  await phone.role('button', t('home.newSale')).waitFor();
});

test("a till whose clock falls back to 2000 makes today's sale, and says when its disk spoils one @bilingual", async ({
  shop,
}) => {
  const lamb = await stockProduct(shop);
  await shop.owner.run('stock.count', {
    id: randomUUID(),
    branchId: shop.branchId,
    productId: lamb.id,
    countedQty: 18_000,
    reason: 'Count',
  });
  const phone = await shop.cashierPhone();
  await phone.page.route(/\/sync/, (route) => route.abort());
  await phone.page.clock.setSystemTime('2000-01-01T00:00:00Z');
  await phone.open('/');
  await openTill(phone);
  for (const kilos of ['5', '1']) await ringSale(phone, lamb.name, kilos);

  await storedKeys(phone, 'queue/3');
  await phone.page.unrouteAll();
  await phone.open('/');
  await phone.text(t('queue.damagedBanner')).click();
  await phone.sees(t('queue.damaged', { items: 1 }));
  await phone.snap('damaged');
  await onServer(shop.owner, 'stockLevels').toMatchObject([{ qty: 13_000 }]);
  const [[sale], [count]] = [await salesOnServer(shop), await listed(shop.owner, '/adjustments')];
  expect([sale.day, await listed(shop.owner, '/alerts?rule=wrongClock')]).toEqual([count.day, []]);
  await phone.tap(t('queue.damageSeen'));
  await expect(phone.text(t('queue.damagedBanner'))).toBeHidden();
});

test('the owner is told of work that came dated before its cashier joined @bilingual', async ({ server, shop }) => {
  const lamb = await stockProduct(shop);
  const cashier = await server.signIn(CASHIER);
  const in2000 = { offline: true, at: '2000-01-01T09:00:00.000Z' };
  const shift = await cashier.run(
    'shift.open',
    { id: randomUUID(), branchId: shop.branchId, openingFloatMinor: 0 },
    in2000,
  );
  await cashier.run('sale.record', salePayload(shift, [[lamb, 5000]]), in2000);
  const owner = await shop.ownerPhone();
  await owner.open('/alerts');
  await owner.sees(t('alerts.rules.wrongClock.title'));
  await owner.sees('2000');
  await owner.snap('wrong-clock');

  await shop.owner.run('branch.save', { id: randomUUID(), name: 'Harbour' });
  await owner.open('/settings/branches');
  await owner.sees('Harbour');
  await owner.tap(new RegExp(BRANCH));
  await owner.sees(CASHIER_NAME);
  await owner.snap('archive-with-shift');
});
