import { addProduct, listed, salesOnServer, stockProduct } from './support/apiSteps';
import { goToTab } from './support/daySteps';
import { saveAndClose } from './support/dialogSteps';
import { test, expect, t } from './support/fixtures';
import { addToBasket, openTill, pressKeys, ringSale, scan, seesTotal, tile } from './support/saleSteps';
import { layoutFaults } from './support/screenAudit';
import { seesFigure } from './support/shiftSteps';

const CUTS = {
  en: ['leg', 'shoulder', 'ribs', 'neck', 'shank', 'liver', 'chilled boneless Australian fillet', 'mince'],
  ar: ['فخذ', 'كتف', 'ريش', 'رقبة', 'موزة', 'كبدة', 'أسترالي مبرد بدون عظم فيليه', 'مفروم'],
};
const ANIMALS = { en: { lamb: 'Lamb', beef: 'Beef', camel: 'Camel' }, ar: { lamb: 'غنم', beef: 'بقر', camel: 'حاشي' } };
const WEIGHT_LABELS = [{ prefix: '21', itemDigits: 5, skipDigits: 0, value: 'weight' }];
/** 1.5 kg of item 12345. */
const LABEL = '2112345015002';
const BARCODE = '6281007031585';

/** 24 cuts at 40.00, a fee of 50.00, kofta at 45.00 that takes the first mince's stock, and a packet at 12.00. */
async function stockCounter(shop, language) {
  const cuts = [];
  for (const [category, animal] of Object.entries(ANIMALS[language]))
    for (const cut of CUTS[language])
      cuts.push(await stockProduct(shop, { name: `${animal} ${cut}`, category, plu: cuts.length ? null : '12345' }));
  const [fee, kofta, spice] = language === 'ar' ? ['أجرة ذبح', 'كفتة', 'بهارات'] : ['Slaughter fee', 'Kofta', 'Spice'];
  await shop.owner.run('settings.update', { scaleLabels: WEIGHT_LABELS });
  return {
    cuts,
    fee: await addProduct(shop, { name: fee, unit: 'piece', priceMinor: 5000, stocked: false }),
    kofta: await addProduct(shop, { name: kofta, priceMinor: 4500, takesFromId: cuts[7].id }),
    spice: await stockProduct(shop, { name: spice, unit: 'piece', priceMinor: 1200, barcode: BARCODE }, { qty: 50 }),
  };
}

/** The tiles that show whole, with the list scrolled to its top. */
function tilesInView(phone) {
  return phone.page.evaluate(async () => {
    for (const element of document.querySelectorAll('div')) element.scrollTop = 0;
    await new Promise((drawn) => setTimeout(drawn, 200));
    return [...document.querySelectorAll('[aria-label*=", "]')].filter((element) => {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      const shows = (y) => element.contains(document.elementFromPoint(left + width / 2, y));
      return (
        /\d\.00/.test(element.ariaLabel) &&
        element.querySelector('[dir]') &&
        top < innerHeight - 120 &&
        shows(top + 2) &&
        shows(bottom - 2)
      );
    }).length;
  });
}

const SIZES = [
  { width: 390, height: 844, whenEmpty: 15, withLines: 9 },
  { width: 360, height: 640, whenEmpty: 6, withLines: 6 },
];

for (const { whenEmpty, withLines, ...size } of SIZES)
  test(`30 mixed sales at ${size.width}×${size.height} @bilingual`, async ({ shop, locale }) => {
    const { cuts, fee, kofta, spice } = await stockCounter(shop, locale.slice(0, 2));
    const phone = await shop.ownerPhone();
    await phone.page.setViewportSize(size);
    await openTill(phone);
    await tile(phone, cuts[8].name).or(tile(phone, cuts[16].name)).first().waitFor();
    expect(await tilesInView(phone)).toBeGreaterThanOrEqual(whenEmpty);
    await phone.snap(`rush-empty-${size.width}`);

    await phone.tap(new RegExp(`${t('categories.lamb')}$`), 'radio');
    await addToBasket(phone, cuts[0].name, '1');
    const keyPlace = await phone.role('button', '5').boundingBox();
    await addToBasket(phone, cuts[1].name, '2');
    await phone.tap(t('common.all'), 'radio');
    await addToBasket(phone, kofta.name, '1');
    expect(await tilesInView(phone)).toBeGreaterThanOrEqual(withLines);
    await phone.snap(`rush-lines-${size.width}`);

    await phone.setOffline(true);
    await scan(phone, '2112345015003');
    await phone.sees(t('scaleLabels.faults.checkDigit'));
    expect(await tilesInView(phone)).toBeGreaterThanOrEqual(6);
    expect(await phone.role('button', '5').boundingBox()).toEqual(keyPlace);
    expect(await layoutFaults(phone.page, false)).toEqual([]);
    await phone.snap(`rush-worst-${size.width}`);
    await phone.setOffline(false);
    await pressKeys(phone, '.0');
    await phone.tap(t('common.methods.cash'));

    const sold = () => phone.role('button', t('receipt.print')).waitFor();
    const ways = [
      () => ringSale(phone, cuts[2].name, '.5'),
      () => ringSale(phone, kofta.name, '1', 'card'),
      () => ringSale(phone, fee.name, ''),
      () => scan(phone, LABEL, 'Tab').then(() => phone.tap(t('common.methods.cash'))),
      async () => {
        await scan(phone, BARCODE);
        await scan(phone, BARCODE);
        await phone.tap(t('till.otherPayment'));
        await phone.tap(t('payment.allByTransfer'));
      },
    ];
    for (let sale = 0; sale < 29; sale++) {
      await sold();
      await ways[sale % ways.length]();
    }
    await sold();

    // Cash: 165.00, then six each of 20.00, 50.00 and 60.00. Card: 6 × 45.00. Transfer: 5 × 24.00.
    await goToTab(phone, t('menu.shift'));
    await seesFigure(phone, t('shifts.expected'), '1,045.00');
    await expect.poll(async () => (await salesOnServer(shop)).length).toBe(30);
    expect(await listed(shop.owner, '/shifts')).toMatchObject([
      { totals: { cardSalesMinor: 27_000, transferSalesMinor: 12_000 } },
    ]);
    const { stockLevels } = (await shop.owner.pull()).changes;
    const left = ({ id }) => stockLevels.find(({ productId }) => productId === id)?.qty;
    expect([cuts[7], kofta, fee, spice].map(left)).toEqual([13_000, 0, 0, 40]);
  });

test.describe('at the shipped timing', () => {
  test.use({ hurried: true });

  async function slowTill(shop, latencyMs) {
    await stockProduct(shop, { plu: '12345' }, { qty: 43_000 });
    await shop.owner.run('settings.update', { scaleLabels: WEIGHT_LABELS });
    const phone = await shop.ownerPhone();
    await openTill(phone);
    await expect.poll(() => listed(shop.owner, '/shifts')).toHaveLength(1);
    await phone.page.route('**/sync/push', async (route) => {
      await new Promise((done) => setTimeout(done, latencyMs));
      await route.continue();
    });
    return phone;
  }

  test('a label or a tile straight after Cash starts the next basket', async ({ shop }) => {
    const phone = await slowTill(shop, 800);
    await addToBasket(phone, 'Lamb leg', '1');
    await phone.tap('Cash');
    await scan(phone, LABEL);
    await seesTotal(phone, 1, '60.00');
    await phone.tap('Cash');
    await ringSale(phone, 'Lamb leg', '2');
    await expect
      .poll(async () => (await salesOnServer(shop)).map((sale) => sale.totalMinor))
      .toEqual([8000, 6000, 4000]);
  });

  test('a slow server does not let more be sold than there is, and offline the till asks once', async ({ shop }) => {
    const phone = await slowTill(shop, 1200);
    await addToBasket(phone, 'Lamb leg', '60');
    await phone.tap('Cash');
    await phone.sees('Not enough stock');
    expect(await salesOnServer(shop)).toEqual([]);

    await phone.setOffline(true);
    await phone.role('button', /^Offline/).waitFor();
    await phone.tap('Cash');
    await phone.tap(t('till.sellAnyway'));
    await phone.role('button', t('receipt.print')).waitFor();
    await ringSale(phone, 'Lamb leg', '1');
    await phone.setOffline(false);
    await expect.poll(() => salesOnServer(shop)).toHaveLength(2);
  });
});

test.describe('in dinars, which have three decimals', () => {
  test.use({ business: { currency: 'JOD' } });

  test('a layout is set up from one label, whose weight shows on the till @bilingual', async ({ shop }) => {
    await stockProduct(shop, { plu: '1', priceMinor: 35_920 });
    const phone = await shop.ownerPhone();
    await phone.open('/settings/scale-labels');
    await phone.tap(t('scaleLabels.fromLabel'));
    await phone.fill(t('scaleLabels.barcode'), '2000001012505');
    await phone.fill(t('products.plu'), '1');
    await phone.tap(t('scaleLabels.values.price'), 'radio');
    await phone.fill(t('scaleLabels.printed.price'), '12.5');
    await phone.snap('label-setup');
    await saveAndClose(phone);
    await phone.fill(t('scaleLabels.tryOne'), '2000001000007');
    await phone.sees(t('scaleLabels.faults.nothing', { plu: '' }));

    await phone.open('/');
    await openTill(phone);
    await scan(phone, '2000001012505');
    await seesTotal(phone, 1, '12.500');
    await phone.text(t('units.weight', { amount: '0.348' })).click();
    await phone.tap(t('till.fields.kg'), 'radio');
    await phone.sees(`0.348 ${t('units.short.kg')}`);
    await scan(phone, '2000001012505');
    await seesTotal(phone, 2, '25.000');

    await phone.tap(t('common.search'));
    await phone.fill(t('common.search'), '2000001012506');
    await phone.tap(t('till.addLabel'));
    await phone.sees(t('scaleLabels.faults.checkDigit'));
    await phone.fill(t('common.search'), '2000001012505');
    await expect(phone.text(t('scaleLabels.faults.checkDigit'))).toBeHidden();
  });
});

test('a receipt names the shop, the cashier, the change and its number', async ({ shop }) => {
  await stockProduct(shop);
  await shop.owner.run('branch.save', { id: shop.branchId, address: '12 Souq Road', phone: '0112223344' });
  const phone = await shop.cashierPhone();
  await openTill(phone);
  await addToBasket(phone, 'Lamb leg', '1');
  await phone.tap(t('till.otherPayment'));
  await phone.fill(t('payment.handed'), '100');
  await phone.tap(t('payment.complete'));
  await phone.tap(t('receipt.print'));
  const slip = phone.page.frameLocator('#print-frame').locator('body');
  for (const words of ['12 Souq Road', '0112223344', '#1', 'cashier', '100.00', '60.00'])
    await expect(slip).toContainText(words);
});
