import { randomUUID } from 'node:crypto';
import { addProduct, listed, onServer, stockProduct } from './support/apiSteps';
import { addLine } from './support/batchSteps';
import { Butcher, SUPPLIER } from './support/butcher';
import { saveAndClose, snapSheet } from './support/dialogSteps';
import { kg, money } from './support/figures';
import { test, expect, t } from './support/fixtures';
import { openTill } from './support/saleSteps';
import { seesFigure } from './support/shiftSteps';
import { MOVING_CLOCK, ShopCalendar } from './support/shopCalendar';

test.use({ serverStart: MOVING_CLOCK });

/** Each figure, then the keyboard's Next. */
async function typeDown(phone, figures) {
  for (const figure of figures) {
    const field = await phone.page.locator('input:focus').elementHandle();
    await phone.page.keyboard.type(figure);
    await phone.page.keyboard.press('Enter');
    if (figure !== figures.at(-1)) await phone.page.waitForFunction((left) => document.activeElement !== left, field);
  }
}

test('a lot of 40 is slaughtered, sold alive, counted and corrected @bilingual', async ({ shop, server }) => {
  test.slow();
  await shop.owner.run('supplier.save', { id: randomUUID(), name: SUPPLIER });
  await addProduct(shop, { name: 'Leg', priceMinor: 8000 });
  await addProduct(shop, { name: 'Shoulder', priceMinor: 6000 });
  await addProduct(shop, { name: 'Live sheep', unit: 'piece', priceMinor: 150_000 });
  const phone = await shop.ownerPhone();
  const butcher = new Butcher(phone);
  const calendar = new ShopCalendar(server, [phone]);
  await openTill(phone);

  await butcher.go('/lots');
  await phone.tap(t('lots.add'));
  await butcher.pick(t('purchases.supplier'), SUPPLIER);
  await phone.fill(t('batches.headCount'), '40');
  await phone.fill(t('batches.liveWeight'), '2000');
  await phone.tap(t('bill.bases.live'), 'radio');
  await phone.fill(t('bill.cost.live'), '20');
  await phone.sees(t('bill.inAll', { amount: money('40,000.00') }));
  await phone.snap('lot-form');
  await phone.tap(t('common.save'));
  await phone.sees(t('lots.left', { leftCount: 40 }));
  const lotPage = butcher.route();

  await phone.tap(t('lots.slaughter'));
  await typeDown(phone, ['12', '580', '290']);
  await addLine(phone, 'cuts', 'Leg', '150');
  await addLine(phone, 'cuts', 'Shoulder', '100');
  await seesFigure(phone, t('lots.lost'), kg('20'));
  await butcher.saveBatch();
  await phone.tap(t('batches.useUsualRange', { from: '\u206644%\u2069' }));
  for (const heads of ['12', '10']) {
    await calendar.pass(1);
    await butcher.go('/batches/create');
    await typeDown(phone, [heads, '480', '250', '120', '90']);
    await phone.snap('batch-from-lot');
    await butcher.saveBatch();
  }
  await phone.snap('batch-usual');

  await butcher.go(lotPage);
  await phone.tap(t('lots.died'));
  await phone.fill(t('inventory.qty'), '1');
  await phone.fill(t('common.reason'), 'Bloat');
  await saveAndClose(phone);
  await phone.tap(t('lots.sellAlive'));
  await phone.fill(t('batches.headCount'), '6');
  await butcher.pick(t('inventory.product'), 'Live sheep');
  await phone.tap(t('common.save'));
  await phone.sees(t('failures.NOT_ENOUGH_HEAD', { leftCount: 5 }));
  await phone.fill(t('batches.headCount'), '5');
  await saveAndClose(phone);
  await phone.sees(t('lots.left', { leftCount: 0 }));
  await butcher.sell('Live sheep', '');
  await butcher.sell('Leg', '33.333');

  await butcher.go('/counts/create');
  await phone.fill(t('cutEditor.weightOf', { name: 'Leg' }), '300');
  await phone.tap(t('common.save'));
  await phone.sees(t('counts.against', { counted: kg('300'), booked: kg('356.667') }));

  await butcher.go(lotPage);
  await phone.tap(t('lots.correct'));
  await phone.fill(t('batches.cost'), '41000.01');
  await phone.fill(t('batches.correctReason'), 'The bill came');
  await saveAndClose(phone);
  await seesFigure(phone, t('batches.cost'), money('41,000.01'));
  await phone.snap('lot');
  await butcher.go('/batches/suppliers');
  await phone.page.getByRole('img', { name: /50%/ }).locator('svg').waitFor();
  await phone.snap('supplier-chart');

  const { suppliers, stockLevels } = (await shop.owner.pull()).changes;
  expect(await listed(shop.owner, `/suppliers/${suppliers[0].id}/entries`)).toHaveLength(2);
  expect(suppliers).toMatchObject([{ balanceMinor: 4_100_001 }]);
  const { body: report } = await shop.owner.get('/reports/profit-loss?from=2030-03-01&to=2030-03-31');
  const stockMinor = stockLevels.reduce((sum, level) => sum + level.valueMinor, 0);
  expect(report.wasteMinor).toBe(102_500);
  expect(report.cogsMinor + report.wasteMinor - report.adjustments.countMinor + stockMinor).toBe(4_100_001);
  expect(await server.check()).toBe(0);
});

test("a usual morning's batch takes its figures and Save, and is paid as the last one was", async ({ shop }) => {
  await shop.owner.run('supplier.save', { id: randomUUID(), name: SUPPLIER });
  await addProduct(shop, { name: 'Leg' });
  const butcher = new Butcher(await shop.ownerPhone());
  const { phone } = butcher;
  await butcher.fillBatch('30', { Leg: '50' });
  await phone.tap(t('bill.bases.carcass'), 'radio');
  await phone.tap(t('common.methods.cash'), 'radio');
  await butcher.saveBatch();

  await butcher.go('/batches/create');
  await typeDown(phone, ['2', '90', '50', '31.5', '45']);
  await butcher.saveBatch();
  await seesFigure(phone, t('margins.cost'), money('1,575.00'));
  await expect.poll(() => listed(shop.owner, '/batches')).toMatchObject([{ headCount: 2 }, { costMinor: 180_000 }]);
  expect((await shop.owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 0 }]);
});

test('25 cuts are counted blind and offline while a till sells, and some go in the van @bilingual', async ({
  shop,
}) => {
  const names = Array.from({ length: 25 }, (_, index) => `Cut ${String(index + 1).padStart(2, '0')}`);
  for (const name of names) await stockProduct(shop, { name }, { qty: 12_500, costMinor: 37_500 });
  const harbour = await shop.owner.run('branch.save', { id: randomUUID(), name: 'Harbour' });
  const [owner, till] = [new Butcher(await shop.ownerPhone()), new Butcher(await shop.cashierPhone())];
  const { phone } = owner;
  await openTill(till.phone);

  await owner.go('/counts/create');
  await phone.fill(t('cutEditor.weightOf', { name: names[0] }), '2.5');
  await phone.tap(t('cutEditor.addWeighing', { name: names[0] }));
  await typeDown(phone, ['1.5', '١٢٫٥']);
  await expect(phone.text(kg('12.5'))).toBeHidden();
  await phone.snap('count-sheet');
  await till.sell(names[1], '2');
  await phone.page.reload();
  await phone.sees(t('common.draftResumed'));
  await owner.offline(async () => {
    await phone.role('textbox', t('cutEditor.weightOf', { name: names[2] })).click();
    await typeDown(phone, [...Array(22).fill('12.5'), '0']);
    await phone.tap(t('common.save'));
    await phone.sees(t('counts.provisional'));
  });
  await phone.sees(t('counts.against', { counted: kg('4'), booked: kg('12.5') }));
  await phone.sees(money('630.00'));
  await phone.snap('count-result');
  await expect.poll(() => listed(shop.owner, '/alerts?rule=stockShortage')).toHaveLength(1);

  await owner.go('/van-loads/create');
  await phone.role('textbox', t('cutEditor.weightOf', { name: names[0] })).click();
  await typeDown(phone, ['1', '2', '3']);
  await phone.snap('van');
  await phone.tap(t('common.save'));
  await phone.tap(t('dating.after'));
  await seesFigure(phone, t('margins.cost'), money('180.00'));
  await expect.poll(() => listed(shop.owner, '/van-loads')).toMatchObject([{ toBranchId: harbour.id }]);

  await owner.go('/inventory');
  await phone.snap('stock');
  await phone.tap(t('flow.title'));
  const row = phone.page
    .locator('div', { has: phone.page.getByText(names[0], { exact: true }), hasText: t('flow.closing') })
    .last();
  await expect(row.getByRole('group')).toHaveText([/0/, /12\.5/, /0/, /0/, /1/, /8\.5/, /3/]);
  await phone.snap('flow');
});

test('a lot is moved to the right supplier and day, and a late purchase goes between two count sheets', async ({
  shop,
  server,
}) => {
  await shop.owner.run('settings.update', { vatPct: 15, taxNumber: '300012345600003' });
  for (const name of [SUPPLIER, 'Wadi Farm']) await shop.owner.run('supplier.save', { id: randomUUID(), name });
  const leg = await stockProduct(shop, { name: 'Leg' }, { qty: 10_000, costMinor: 30_000 });
  const butcher = new Butcher(await shop.ownerPhone());
  const { phone } = butcher;
  const calendar = new ShopCalendar(server, [phone]);
  const setDay = (day) => phone.page.getByLabel(t('common.date'), { exact: true }).last().fill(day);
  for (const countedQty of [10_000, 30_000]) {
    const lines = [{ productId: leg.id, countedQty }];
    await shop.owner.run('stock.take', { id: randomUUID(), branchId: shop.branchId, lines });
    await calendar.pass(1);
  }

  await butcher.go('/purchases');
  await phone.tap(t('purchases.add'));
  await butcher.pick(t('purchases.supplier'), SUPPLIER);
  await setDay('2030-03-02');
  await phone.tap(t('purchases.addLine'));
  await phone.page.getByRole('dialog').getByText('Leg', { exact: true }).click();
  await phone.fill(t('inventory.qty'), '20');
  await phone.fill(t('purchases.cost'), '690');
  await phone.fill(t('tax.included'), '90');
  await phone.tap(t('common.save'));
  await phone.sees('2 Mar 2030');
  await phone.tap(t('dating.after'));
  await phone.sees('3 Mar 2030');
  await phone.tap(t('dating.before'));
  await phone.tap(/690\.00/);
  await seesFigure(phone, t('tax.included'), money('90.00'));
  await expect
    .poll(() => listed(shop.owner, '/takes'))
    .toMatchObject([{ lines: [{ qty: 0 }] }, { lines: [{ qty: 0 }] }]);
  await butcher.seesStock(leg, kg('30'), '900.00');

  await butcher.go('/lots/create');
  await butcher.pick(t('purchases.supplier'), SUPPLIER);
  await phone.fill(t('batches.headCount'), '10');
  await phone.fill(t('batches.liveWeight'), '500');
  await phone.fill(t('bill.cost.total'), '11500');
  await phone.fill(t('tax.included'), '1500');
  await phone.tap(t('common.save'));
  await seesFigure(phone, t('lots.perHead'), money('1,000.00'));
  const lotPage = butcher.route();
  await phone.tap(t('lots.slaughter'));
  await typeDown(phone, ['1', '50', '28']);
  await addLine(phone, 'cuts', 'Leg', '20');
  await butcher.saveBatch();

  await butcher.go(lotPage);
  await phone.tap(t('lots.correct'));
  await phone.fill(t('batches.correctReason'), 'Wrong farm');
  await butcher.pick(t('purchases.supplier'), 'Wadi Farm');
  await setDay('2030-03-03');
  await snapSheet(phone, 'lot-correction');
  await saveAndClose(phone);
  await phone.sees(t('lots.fromTo', { from: SUPPLIER, to: 'Wadi Farm' }));
  await onServer(shop.owner, 'suppliers').toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: SUPPLIER, balanceMinor: 69_000 }),
      expect.objectContaining({ name: 'Wadi Farm', balanceMinor: 1_150_000 }),
    ]),
  );
  await butcher.go('/batches');
  await expect(phone.role('button', /Wadi Farm/)).toBeVisible();
  expect(await server.check()).toBe(0);
});
