import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { productPayload } from '../domain/src/testing';
import { currentLanguage } from '../mobile/locales';
import { salesOnServer, stockProduct } from './support/apiSteps';
import { tapAndConfirm } from './support/dialogSteps';
import { expect, t, test } from './support/fixtures';
import { addToBasket, openTill, pressKeys, ringSale, seesTotal, tile } from './support/saleSteps';
import { openShift } from './support/shiftSteps';

const LAMB = 'Lamb leg';
const cash = () => t('common.methods.cash');
const overLimit = (limitPct, lowestPriceMinor) =>
  t('failures.DISCOUNT_TOO_HIGH', { product: LAMB, limitPct, lowestPriceMinor });

test('Acceptance 5: with no open shift New Sale offers to open one, and a cash sale is then three taps from Home @bilingual', async ({
  shop,
}) => {
  await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await phone.tap(t('home.newSale'));
  await phone.sees(t('shifts.noneOpen'));
  await expect(tile(phone, LAMB)).toBeHidden();
  await phone.snap('till-no-shift');
  await openShift(phone, '100');
  await phone.sees(t('till.pickProduct'));

  await phone.open('/');
  await phone.role('button', t('home.newSale')).waitFor();
  const events = await phone.page.evaluateHandle(() => {
    const seen: string[] = [];
    addEventListener('pointerdown', (event) => seen.push((event.target as HTMLElement).innerText), true);
    addEventListener('scroll', () => seen.push('a scroll'), true);
    return seen;
  });
  await phone.tap(t('home.newSale'));
  await ringSale(phone, LAMB, '1.238');
  expect((await events.jsonValue()).filter((pressed) => !/^[\d.]$/.test(pressed))).toHaveLength(3);

  await phone.sees(t('till.sold', { amount: '49.52' }));
  await seesTotal(phone, 0, '0.00');
  expect(await salesOnServer(shop)).toMatchObject([{ totalMinor: 4952, method: 'cash', lines: [{ qty: 1238 }] }]);
});

test('Acceptance 4: a cashier cannot sell at 30.00 what is listed at 40.00, says the phone and says the server @bilingual', async ({
  shop,
}) => {
  await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await addToBasket(phone, LAMB, '1');
  await phone.tap(t('till.fields.price'), 'radio');
  await phone.sees(t('till.lowestPrice', { price: '38.00' }));
  await pressKeys(phone, '30');
  await phone.tap(cash());
  await phone.sees(overLimit('5%', '38.00'));
  await phone.snap('till-discount-refused');
  expect(await salesOnServer(shop)).toEqual([]);

  // The limit drops just as the sale is sent, so only the server can know.
  await phone.tap(t('till.erase'));
  await pressKeys(phone, '8');
  await shop.owner.run('settings.update', { maxDiscountPct: 2.5 });
  // Later than a real form would wait: this fails if `waitOutTheServer` has stopped working.
  await phone.page.route('**/sync/push', (route) => setTimeout(1200).then(() => route.continue()), { times: 1 });
  await phone.tap(cash());
  await phone.sees(overLimit('2.5%', '39.00'));

  await phone.tap(t('till.erase'));
  await pressKeys(phone, '9');
  await phone.tap(cash());
  await phone.sees(t('till.sold', { amount: '39.00' }));
  expect(await salesOnServer(shop)).toMatchObject([{ lines: [{ unitPriceMinor: 3900, listPriceMinor: 4000 }] }]);
});

test('a bad weight, too little stock and a changed price each say so and keep the basket; a double tap makes one sale', async ({
  shop,
}) => {
  const lamb = await stockProduct(shop);
  const phone = await shop.ownerPhone();
  await openTill(phone);
  await addToBasket(phone, LAMB, '0');
  await phone.tap(cash());
  await phone.sees('Type a weight above zero for Lamb leg.');
  await pressKeys(phone, '2500');
  await phone.sees('Too much for one line: at most 1,000 kg of Lamb leg.');
  await phone.tap('Erase');
  await phone.sees('Really 250 kg of Lamb leg? For 250 grams, type 0.25.');
  await phone.snap('till-unusual-weight');
  await phone.tap('It is right');
  await phone.tap(cash());
  await phone.sees('Not enough stock of Lamb leg: 20 kg left.');

  await phone.tap('Erase');
  await phone.tap('Erase');
  await phone.tap('Price', 'radio');
  await pressKeys(phone, '25');
  await phone.sees('Lamb leg is priced below its cost of 30.00.');

  await shop.owner.run('product.save', { ...lamb, priceMinor: 4500 });
  await phone.tap(cash());
  await phone.sees('The price of Lamb leg has changed to 45.00.');
  await phone.tap('Use new price');
  await seesTotal(phone, 1, '90.00');
  await phone.role('button', cash()).dblclick();
  await phone.sees('Sold: 90.00');
  expect(await salesOnServer(shop)).toMatchObject([{ totalMinor: 9000 }]);
});

test('a basket is parked, survives a restart, and clears itself if the app died just after queueing its sale', async ({
  shop,
}) => {
  await stockProduct(shop);
  await stockProduct(shop, { name: 'Chicken', unit: 'piece', priceMinor: 1500 }, { qty: 30 });
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await tile(phone, LAMB).click();
  await phone.tap('1 kg');
  await phone.tap('½ kg');
  await phone.tap('Park this basket');
  await tile(phone, 'Chicken').click();
  await tile(phone, 'Chicken').click();
  await seesTotal(phone, 1, '30.00');

  await phone.open('/sale');
  await seesTotal(phone, 1, '30.00');
  await phone.tap('Parked baskets: 1');
  await phone.snap('till-parked');
  await phone.tap(/Lamb leg.*60\.00/);
  await seesTotal(phone, 1, '60.00');

  // Writes of the basket are lost from here on, as if the app had been killed before them.
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      return put.call(this, value, String(key).includes('draft/basket') ? 'lost' : key);
    };
  });
  await phone.tap(cash());
  await phone.sees('Sold: 60.00');
  await phone.open('/sale');
  await phone.sees(t('till.pickProduct'));
  await phone.tap('Parked baskets: 1');
  await phone.tap(/Chicken.*30\.00/);
  await phone.tap('Card');
  await phone.sees('Sold: 30.00');
  expect(await salesOnServer(shop)).toMatchObject([{ totalMinor: 3000, method: 'card' }, { totalMinor: 6000 }]);
});

test('change, a mix of card and cash, and credit to a customer added in place @bilingual', async ({ shop }) => {
  await stockProduct(shop, { priceMinor: 7500 });
  await shop.owner.run('settings.update', { cashStepMinor: 25 });
  const phone = await shop.cashierPhone();
  await openTill(phone);
  const startPaying = async (keys) => {
    await addToBasket(phone, LAMB, keys);
    await phone.tap(t('till.otherPayment'));
  };

  await startPaying('1.001');
  await phone.tap('100', 'radio');
  await phone.snap('till-payment');
  await phone.tap(t('payment.complete'));
  await phone.sees(t('till.changeDue', { amount: '25.00' }));
  await phone.snap('till-change');

  await startPaying('2');
  await phone.fill(t('payment.byCard'), '١٠٠');
  await phone.fill(t('payment.handed'), '1,250');
  await phone.sees(t('fieldErrors.ambiguous', { whole: '1250', fraction: '1.250' }));
  await phone.fill(t('payment.handed'), '20');
  await phone.tap(t('payment.complete'));
  await phone.sees(t('payment.short', { amount: '30.00' }));
  await phone.tap(`${t('payment.customer')}: ${t('common.choose')}`);
  await phone.fill(t('common.search'), 'أبو سالم');
  await phone.tap(t('common.addNamed', { name: 'أبو سالم' }));
  await phone.tap(t('common.save'));
  const debtAfter = t('payment.owesAfter', { balance: t('payment.owes', { amount: '30.00' }) });
  await phone.sees(debtAfter);
  await expect(phone.role('textbox', t('common.name'))).toHaveCount(0);
  await phone.snap('till-credit');
  await phone.page.keyboard.press('Escape');
  await phone.tap(t('common.keepEditing'));
  let answer;
  const slowServer = new Promise((resolve) => (answer = resolve));
  await phone.page.route('**/sync/push', (route) => slowServer.then(() => route.continue()), { times: 1 });
  await phone.tap(t('payment.complete'));
  await expect(phone.role('button', t('payment.complete'))).toHaveAttribute('aria-busy', 'true');
  await phone.sees(debtAfter);
  answer();
  await phone.sees(t('till.sold', { amount: '150.00' }));

  expect(await salesOnServer(shop)).toMatchObject([
    {
      tenders: [
        { amountMinor: 2000 },
        { method: 'card', amountMinor: 10_000 },
        { method: 'credit', amountMinor: 3000 },
      ],
    },
    { roundingMinor: -8, tenders: [{ method: 'cash', amountMinor: 7500 }] },
  ]);
  expect((await shop.owner.pull()).changes.customers).toMatchObject([{ name: 'أبو سالم', balanceMinor: 3000 }]);
});

test.describe('in a three-decimal currency', () => {
  test.use({ business: { currency: 'KWD' } });

  test('the owner sets a label layout, then scans one label, types another and sells by amount', async ({ shop }) => {
    await stockProduct(shop, { priceMinor: 3756, plu: '12345' });
    const phone = await shop.ownerPhone();
    await phone.open('/settings/scale-labels');
    await phone.tap(t('scaleLabels.add'));
    await phone.fill('Starts with', '٢١');
    await phone.fill('Item number digits', '10');
    await phone.tap('Save');
    await phone.sees(t('scaleLabels.noRoom'));
    await phone.fill('Item number digits', '5');
    await phone.snap('scale-layout-form');
    await phone.tap('Save');
    await phone.role('dialog', t('scaleLabels.add')).waitFor({ state: 'hidden' });
    await phone.fill('Try a label', '2112345015002');
    await phone.sees('Item 12345, 1.5 kg: Lamb leg');
    await phone.snap('scale-labels');

    await phone.open('/');
    await openTill(phone);
    await phone.sees(t('till.pickProduct'));
    const scan = (code) => phone.page.keyboard.type(`${code}\n`);
    await scan('2112345015002');
    await seesTotal(phone, 1, '5.634');
    await scan('2123450012349');
    await phone.sees('Wrong check digit');
    await scan('2000021019409');
    await phone.sees('No scale label layout starts with these digits.');
    await phone.tap('Card');
    await phone.sees('Sold: 5.634');

    await phone.tap('Search');
    await phone.fill('Search', '٢١١٢٣٤٥٠١٥٠٠٢');
    await phone.tap('Add this label');
    await tile(phone, LAMB).click();
    await phone.tap('Amount', 'radio');
    await pressKeys(phone, '2.755');
    // The scanner's Enter must not press the key that was touched last.
    await scan('2112345015002');
    await seesTotal(phone, 3, '14.023');
    await phone.tap(cash());
    await phone.sees('Sold: 14.023');
    expect(await salesOnServer(shop)).toMatchObject([
      { lines: [{ qty: 1500 }, { qty: 733, amountMinor: 2755 }, { qty: 1500 }] },
      { totalMinor: 5634, method: 'card' },
    ]);
  });
});

test('with 300 products, offline, the till fits every screen, keeps its tiles still and prints a receipt @bilingual', async ({
  shop,
}) => {
  const arabic = currentLanguage() === 'ar';
  const cuts = arabic
    ? ['فخذ غنم نعيمي بالعظم', 'كبدة', 'ريش ضأن', 'مفروم بقر']
    : ['Shoulder of lamb on the bone', 'Liver', 'Ribs', 'Mince'];
  const products = Array.from({ length: 299 }, (_, index) =>
    productPayload({ id: randomUUID(), name: `${cuts[index % 4]} ${index}`, priceMinor: 1000 + 125 * index }),
  );
  for (const part of [products.slice(0, 100), products.slice(100, 200), products.slice(200)])
    await shop.owner.push(
      ...part.map((product) => shop.owner.item('product.save', product)),
      shop.owner.item('purchase.record', {
        id: randomUUID(),
        branchId: shop.branchId,
        lines: part.map(({ id }) => ({ productId: id, qty: 12_500, costMinor: 100 })),
      }),
    );
  const favourite = 'مُوزَة إبل <b>';
  await stockProduct(shop, { name: favourite });
  const phone = await shop.cashierPhone();
  const { page } = phone;
  await openTill(phone);
  const firstTile = page.getByRole('button', { name: /, [\d,]+\.\d\d, / }).first();
  const firstName = (await firstTile.getAttribute('aria-label'))?.split(', ')[0] ?? '';

  await phone.tap(t('common.search'));
  await phone.fill(t('common.search'), 'موزه ابل');
  await ringSale(phone, favourite, '1');
  await expect(firstTile).toHaveAccessibleName(new RegExp(`^${firstName}, `));
  await phone.open('/sale');
  await expect(firstTile).toHaveAccessibleName(new RegExp(`^${favourite}, `));

  await phone.setOffline(true);
  const banner = phone.role('button', new RegExp(t('banner.offline', { pending: '\\d' })));
  await banner.waitFor();
  await addToBasket(phone, favourite, '1.238');
  await addToBasket(phone, firstName, '0.3');
  const keys = ['1', '2', '3', '0', t('till.erase'), t('till.otherPayment'), cash()].map((key) =>
    phone.role('button', key),
  );
  for (const [width, height] of [
    [360, 640],
    [1024, 768],
    [390, 844],
  ] as const) {
    await page.setViewportSize({ width, height });
    for (const part of [
      banner,
      firstTile,
      ...keys,
      phone.role('button', new RegExp(`^${t('till.totalOf', { count: 2 })}`)),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
      await part.click({ trial: true });
    }
    await phone.snap(`till-${width}`);
  }
  const [one, two] = await Promise.all(keys.map((key) => key.boundingBox()));
  expect(one!.x).toBeLessThan(two!.x);
  await phone.tap(new RegExp(`^${t('till.totalOf', { count: 2 })}`));
  await phone.snap('till-basket');
  await phone.tap(t('common.done'));

  await phone.tap(cash());
  await phone.tap(new RegExp(t('till.sold', { amount: '' })));
  for (const width of [58, 80]) {
    await phone.tap(t('receipt.paper', { width }), 'radio');
    await phone.tap(t('common.print'));
    const receipt = page.frameLocator('#print-frame').locator('html');
    await expect(receipt).toContainText(favourite);
    await expect(receipt).toContainText('49.52');
    await expect(receipt).toHaveAttribute('dir', arabic ? 'rtl' : 'ltr');

    expect(await phone.printedPages(`receipt-${width}`)).toEqual([width]);
  }
});

test('switching language in the middle of a sale mirrors the till, but not its digits, and keeps the basket', async ({
  shop,
}) => {
  await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await addToBasket(phone, LAMB, '1.2');
  await phone.tap(/More/, 'tab');
  await phone.tap('Settings');
  await phone.tap('العربية', 'radio');
  await phone.role('heading', 'الإعدادات').waitFor();
  await phone.open('/sale');
  await pressKeys(phone, '38');
  await phone.sees('49.52');
  const leftOf = async (name) => (await phone.role('button', name).boundingBox())!.x;
  expect(await leftOf('1')).toBeLessThan(await leftOf('3'));
  expect(await leftOf('نقدًا')).toBeLessThan(await leftOf('بطاقة'));
});

test('emptying a basket asks first @bilingual', async ({ shop }) => {
  await stockProduct(shop);
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await addToBasket(phone, LAMB, '2');
  await phone.tap(new RegExp(`^${t('till.totalOf', { count: 1 })}`));
  await phone.tap(t('till.clear'));
  await phone.snap('till-empty-question');
  await phone.tap(t('common.keepEditing'));
  await expect(phone.role('dialog', t('till.basket'))).toContainText(LAMB);
  await tapAndConfirm(phone, t('till.clear'));
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await seesTotal(phone, 0, '0.00');
});
