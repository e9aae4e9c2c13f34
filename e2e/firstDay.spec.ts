import { sumBy } from '../domain/src';
import { workbookOf } from '../server/src/testing/workbook';
import { addProduct } from './support/apiSteps';
import { Butcher } from './support/butcher';
import { expect, OWNER, t, test } from './support/fixtures';
import { ringSale } from './support/saleSteps';

// A phone in Saudi Arabia, in either language.
test.use({ locale: ({ locale }, provide) => provide(`${locale.slice(0, 2)}-SA`) });

/** Counts every touch that reaches the page. Typing goes to whichever field has the focus. */
async function countTaps(phone) {
  await phone.page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => phone.page.evaluate(() => window.taps);
}

async function typeInto(phone, label, text) {
  const field = phone.role('textbox', label);
  if (!(await field.evaluate((input) => input === document.activeElement))) await field.click();
  await phone.page.keyboard.type(text);
}

/** Prices and weights, from the first cell on, with the keyboard's Next key between them. */
async function typeDown(phone, label, texts) {
  await phone.role('textbox', label).focus();
  for (const text of texts) {
    await phone.page.keyboard.type(text);
    await phone.page.keyboard.press('Enter');
  }
}

async function signUp(phone, server) {
  await typeInto(phone, t('auth.email'), OWNER);
  await phone.tap(t('auth.sendCode'));
  await typeInto(phone, t('auth.code'), await server.codeFor(OWNER));
  await phone.tap(t('auth.signIn'));
  await typeInto(phone, t('auth.businessName'), 'Al Noor');
  await phone.sees('(SAR)');
  await phone.snap('first-setup');
  await phone.tap(t('auth.create'));
  await phone.sees(t('checklist.title'));
}

async function sellTwoKilos(phone, name) {
  await phone.tap(t('home.newSale'));
  await typeInto(phone, t('shifts.float'), '100');
  await phone.tap(t('shifts.open'));
  await ringSale(phone, name, '2');
}

async function pickFile(phone, name, contents, button = t('imports.pick')) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

function report(taps) {
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  return taps;
}

test('starter cuts take at most 15 taps to the first sale @bilingual', async ({ newPhone, server }) => {
  const phone = await newPhone();
  const taps = await countTaps(phone);
  const [leg, chops] = [t('starterCuts.names.lambLeg'), t('starterCuts.names.lambChops')];
  await signUp(phone, server);
  await phone.snap('first-home');

  await phone.tap(t('checklist.cuts'));
  await phone.tap(t('common.animals.sheep'), 'checkbox');
  await typeDown(phone, t('priceList.priceOf', { name: leg }), ['60', '', '٧٥٫٥']);
  await phone.snap('first-cuts');
  await phone.tap(t('common.save'));

  await phone.sees(t('openingStock.cost'));
  await typeDown(phone, t('openingStock.qtyOf', { name: chops }), ['5', '50', '10', '45']);
  await phone.sees('700.00');
  await phone.snap('first-stock');
  await phone.tap(t('common.save'));
  await phone.role('button', t('home.newSale')).waitFor();
  await phone.snap('first-home-ready');
  await sellTwoKilos(phone, leg);

  // Less the one that is the sale's weight.
  expect(report((await taps()) - 1)).toBeLessThanOrEqual(15);
  await phone.tap(t('home.title'), 'tab');
  await expect(phone.text(t('checklist.title'))).toBeHidden();

  const { products, cutLists, sales } = (await (await server.signIn(OWNER)).pull()).changes;
  expect(products.map(({ name, priceMinor, category }) => [name, priceMinor, category]).sort()).toEqual(
    [
      [leg, 6000, 'lamb'],
      [chops, 7550, 'lamb'],
    ].sort(),
  );
  expect(cutLists).toMatchObject([{ id: 'sheep', cuts: { length: 2 } }]);
  expect(sales).toMatchObject([{ totalMinor: 12_000, lines: [{ costMinor: 9000 }] }]);
});

test('a whole shop from spreadsheets takes at most 40 taps to the first sale @bilingual', async ({
  newPhone,
  server,
}) => {
  const listOf = (length, row) => Array.from({ length }, (_, index) => row(index + 10));
  const files = {
    products: await workbookOf({
      ورقة1: [
        ['الصنف', 'السعر', 'الوحدة', 'الكمية', 'التكلفة'],
        ...listOf(25, (n) => [`لحم ${n}`, 60, 'كيلو', 10, 45]),
      ],
    }),
    suppliers: ['Supplier;Phone;Balance', ...listOf(5, (n) => `Farm ${n};05500000${n};1000,50`)].join('\n'),
    customers: ['الاسم,الجوال,الدين', ...listOf(15, (n) => `مطعم ${n},05000000${n},٢٠٠`)].join('\n'),
  };
  const phone = await newPhone();
  const taps = await countTaps(phone);
  await signUp(phone, server);

  for (const [kind, total] of [
    ['products', 25],
    ['suppliers', 5],
    ['customers', 15],
  ]) {
    await phone.tap(t(`imports.${kind}.title`));
    await phone.snap(`first-pick-${kind}`);
    await pickFile(phone, kind === 'products' ? 'products.xlsx' : `${kind}.csv`, files[kind]);
    await phone.sees(t('imports.groups.add', { total }));
    await phone.snap(`first-preview-${kind}`);
    await phone.tap(t('imports.confirm', { total }));
    await phone.sees(t('checklist.title'));
  }
  await sellTwoKilos(phone, 'لحم 10');

  // Less the weight. The page does not see the system's picker, where each file takes about two.
  expect(report((await taps()) - 1 + 3 * 2)).toBeLessThanOrEqual(40);
  const { products, stockLevels, suppliers, customers } = (await (await server.signIn(OWNER)).pull()).changes;
  expect(products).toHaveLength(25);
  expect(sumBy(stockLevels, (level) => level.valueMinor)).toBe(248 * 4500);
  expect([suppliers, customers].map((parties) => sumBy(parties, (party) => party.balanceMinor))).toEqual([
    500_250, 300_000,
  ]);
});

test('"Lamb +5%" shows the new prices, and they are saved offline @bilingual', async ({ shop }) => {
  const leg = await addProduct(shop, { name: 'Leg', priceMinor: 4010, category: 'lamb' });
  await addProduct(shop, { name: 'Steak', priceMinor: 7000, category: 'beef' });
  const prices = async () => (await shop.owner.pull()).changes.products.map(({ priceMinor }) => priceMinor).sort();
  const phone = await shop.ownerPhone();
  await phone.open('/products');
  await phone.role('button', t('priceList.title')).waitFor();
  await phone.snap('first-products');
  await phone.tap(t('priceList.title'));
  await new Butcher(phone).pick(t('imports.fields.category'), t('categories.lamb'));
  await phone.fill(t('priceList.percent'), '5');
  await phone.tap(/\+5%/);
  const field = t('priceList.priceOf', { name: leg.name });
  await expect(phone.role('textbox', field)).toHaveValue('42.11');
  await phone.snap('first-prices');
  expect(await prices()).toEqual([4010, 7000]);

  await phone.fill(field, '4x');
  await phone.tap(t('common.save'));
  await phone.sees(t('fieldErrors.notANumber'));
  await phone.snap('first-prices-error');
  await phone.tap(/\+5%/);
  await phone.setOffline(true);
  await phone.tap(t('common.save'));
  await phone.sees(t('banner.offline', { pending: 1 }));
  await phone.setOffline(false);
  await expect.poll(prices).toEqual([4211, 7000]);
});

test.describe('in dinars', () => {
  test.use({ business: { currency: 'KWD' } });

  test('an untidy file is asked about, and is sent again after a lost connection @bilingual', async ({ shop }) => {
    const phone = await shop.ownerPhone();
    await phone.tap(t('imports.products.title'));
    await pickFile(phone, 'old.csv', Buffer.from('Name,Price\n\xE1\xCD\xE3,4', 'latin1'));
    await phone.sees(t('imports.fileFaults.unreadable'));
    await phone.snap('first-garbled');

    await pickFile(phone, 'liste.csv', 'Nom;Prix;Reste\nGigot;1,250;4\nFoie;?;1');
    await phone.sees(t('imports.unrecognised'));
    await phone.snap('first-unrecognised');
    await phone.tap(t('imports.pickColumns'));
    for (const [field, heading] of [
      ['name', 'Nom'],
      ['price', 'Prix'],
      ['stock', 'Reste'],
    ])
      await new Butcher(phone).pick(t(`imports.fields.${field}`), heading);
    await phone.snap('first-columns');
    await phone.tap(t('common.done'));

    await phone.sees(t('imports.twoWays', { row: 2, text: '1,250' }));
    await phone.snap('first-question');
    await phone.tap(t('imports.asFraction', { value: 1.25 }));
    await phone.sees(t('imports.faults.notANumber', { field: t('imports.fields.price'), text: '?' }));
    await phone.page.route('**/imports', (route) => route.abort(), { times: 1 });
    await phone.tap(t('imports.confirm', { total: 1 }));
    await phone.sees(t('failures.NO_CONNECTION'));
    await phone.tap(t('imports.confirm', { total: 1 }));
    await phone.sees(t('checklist.title'));

    const { products, stockLevels } = (await shop.owner.pull()).changes;
    expect(products).toMatchObject([{ name: 'Gigot', priceMinor: 1250 }]);
    expect(stockLevels).toMatchObject([{ qty: 4000 }]);
  });
});
