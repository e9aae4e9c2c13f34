import { randomUUID } from 'node:crypto';
import { addProduct, onServer } from './support/apiSteps';
import { expect, t, test } from './support/fixtures';

test('an owner adds a product offline, typed in Arabic digits, and it reaches the server once @bilingual', async ({
  shop,
}) => {
  const phone = await shop.ownerPhone();
  await phone.open('/products');
  await phone.sees(t('products.empty'));
  await phone.tap(t('products.add'));
  await phone.fill(t('common.name'), 'Lamb leg');
  await phone.setOffline(true);
  await phone.fill(t('products.price.kg'), '1,250');
  await phone.tap(t('common.save'));
  await phone.sees(t('fieldErrors.ambiguous', { whole: '1250', fraction: '1.250' }));
  await phone.snap('product-form');

  await phone.tap(t('common.cancel'));
  await phone.snap('discard-dialog');
  await phone.tap(t('common.keepEditing'));
  await phone.fill(t('products.price.kg'), '٤٠٫٥');
  await phone.tap(t('common.save'));
  await phone.sees(t('units.per.kg', { amount: '40.50' }));
  await phone.sees(t('banner.offline', { pending: 1 }));
  await phone.snap('products');

  await phone.setOffline(false);
  await expect
    .poll(async () => (await shop.owner.pull()).changes.products)
    .toMatchObject([{ name: 'Lamb leg', priceMinor: 4050 }]);

  await phone.tap(/Lamb leg/);
  await phone.tap(t('products.archive'));
  await phone.sees(t('products.unarchive'));
  await phone.tap(t('common.delete'));
  await phone.tap(t('common.delete'));
  await phone.sees(t('products.empty'));
  await expect.poll(async () => (await shop.owner.pull()).changes.products).toBeUndefined();
});

test("an archived product does not go back on sale with another's item number, and a used one is not deleted", async ({
  shop,
}) => {
  const { id } = await addProduct(shop, { plu: '7', archived: true });
  await addProduct(shop, { name: 'Liver', plu: '7' });
  const phone = await shop.ownerPhone();
  await phone.open(`/products/${id}`);
  await phone.sees(t('products.cannotUnarchive', { reason: t('products.pluTaken', { name: 'Liver' }) }));
  await expect(phone.role('button', t('products.unarchive'))).toBeDisabled();
  await phone.tap(t('common.edit'));
  await phone.fill(t('products.plu'), '8');
  await phone.tap(t('common.save'));
  await phone.tap(t('products.unarchive'));
  await onServer(shop.owner, 'products').toContainEqual(expect.objectContaining({ id, plu: '8', archived: false }));

  // Another phone stocks it just as the deletion is sent, so only the server can know.
  const purchase = { id: randomUUID(), branchId: shop.branchId, lines: [{ productId: id, qty: 1000, costMinor: 0 }] };
  await phone.page.route(
    '**/sync/push',
    (route) => shop.owner.run('purchase.record', purchase).then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap(t('common.delete'));
  await phone.tap(t('common.delete'));
  await phone.sees(t('failures.PRODUCT_IN_USE', { product: 'Lamb leg' }));
});
