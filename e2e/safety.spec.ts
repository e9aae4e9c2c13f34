import { readFileSync } from 'node:fs';
import { addProduct, onServer } from './support/apiSteps';
import { CASHIER, expect, t, test } from './support/fixtures';

const storedKeys = (phone) =>
  phone.page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(...(await done(database.transaction(store).objectStore(store).getAllKeys())));
      database.close();
    }
    return keys.join();
  });

test('Acceptance 11: the owner backs up, deletes a product and restores, and it returns @bilingual', async ({
  shop,
}) => {
  const lamb = await addProduct(shop);
  const phone = await shop.ownerPhone();
  await phone.open('/settings/backups');
  await phone.sees(t('safety.empty'));
  await phone.snap('backups-empty');
  await phone.tap(t('safety.backUpNow'));
  await phone.sees(t('safety.backedUp'));

  const downloading = phone.page.waitForEvent('download');
  await phone.tap(t('safety.saveFile'));
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^butcher-shop-.*\.age$/);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^age-encryption\.org\/v1\n/);

  await phone.open(`/products/${lamb.id}`);
  await phone.tap(t('common.delete'));
  await phone.tap(t('common.delete'));
  await phone.role('button', t('home.newSale')).waitFor();
  await onServer(shop.owner, 'products').toBeUndefined();

  await phone.open('/settings/backups');
  await phone.page.route(/\/backups\/[\w-]{36}$/, (route) => route.abort(), { times: 1 });
  await phone.tap(t('safety.restore'));
  await phone.sees(t('failures.NO_CONNECTION'));
  await phone.tap(t('common.retry'));
  await expect(phone.role('group', `${t('safety.counts.products')}: 1`)).toBeVisible();
  await phone.snap('restore-dialog');
  await phone.tap(t('safety.restore'));
  await phone.sees(t('safety.restored'));
  await expect(phone.page.getByText(t('safety.kinds.beforeRestore'), { exact: true })).toBeVisible();
  await phone.snap('backups');

  await phone.open('/products');
  await phone.sees('Lamb leg');
});

test('a backup waits for the connection, and shows its progress', async ({ shop }) => {
  const phone = await shop.ownerPhone();
  await phone.open('/settings/backups');
  await phone.sees(t('safety.empty'));
  await phone.setOffline(true);
  await phone.tap(t('safety.backUpNow'));
  await phone.sees(t('failures.NO_CONNECTION'));
  await phone.setOffline(false);

  await phone.page.route('**/backups', async (route) => {
    await expect(phone.role('progressbar', t('safety.progress'))).toBeVisible();
    await phone.snap('backup-progress');
    await route.continue();
  });
  await phone.tap(t('safety.backUpNow'));
  await phone.sees(t('safety.backedUp'));
});

test('deleting the business wipes the owner’s phone and the cashier’s @bilingual', async ({ shop }) => {
  const [phone, till] = [await shop.ownerPhone(), await shop.cashierPhone()];
  const { userId } = (await shop.owner.pull()).changes.members.find(({ email }) => email === CASHIER);
  expect(await storedKeys(till)).toContain(userId);

  await phone.open('/settings/delete-account');
  await phone.fill(t('safety.confirmLabel'), 'Al Noor');
  await phone.tap(t('safety.deleteForGood'));
  await phone.sees(t('safety.notTheName', { name: 'Al Noor Butchers' }));
  await phone.snap('delete-account');
  await phone.fill(t('safety.confirmLabel'), 'al noor butchers');
  await phone.tap(t('safety.deleteForGood'));
  await phone.sees(t('failures.BUSINESS_DISABLED'));

  await till.open();
  await till.sees(t('failures.BUSINESS_DISABLED'));
  expect(await storedKeys(till)).not.toContain(userId);
  expect(await storedKeys(phone)).not.toContain(shop.owner.session.userId);
});

test('a cashier deletes their own account, and the business goes on', async ({ shop }) => {
  const till = await shop.cashierPhone();
  await till.open('/settings/delete-account');
  await till.fill(t('safety.confirmLabel'), 'Al Noor Butchers');
  await till.snap('delete-own-account');
  await till.tap(t('safety.deleteForGood'));
  await till.sees(t('failures.MEMBER_REMOVED'));
  expect(JSON.stringify(await shop.owner.pull())).not.toContain(CASHIER);
});
