import { randomUUID } from 'node:crypto';
import { listed, salesOnServer, stockProduct } from './support/apiSteps';
import { Butcher } from './support/butcher';
import { closeShift, goToTab, seesExpectedCash } from './support/daySteps';
import { addInPlace, saveAndClose } from './support/dialogSteps';
import { kg, money } from './support/figures';
import { test, expect, t } from './support/fixtures';
import { addToBasket, openTill, pressKeys, seesTotal, chooseCustomer } from './support/saleSteps';
import { seesFigure } from './support/shiftSteps';
import { MOVING_CLOCK, ShopCalendar } from './support/shopCalendar';

const [LEG, GRILL] = ['فخذ', 'مطعم الريف'];
const sold = (phone) => phone.role('button', t('receipt.print')).waitFor();

test.use({ locale: 'ar-SA', serverStart: MOVING_CLOCK });

test("a restaurant's month: its price, its limit, its payments and its statement", async ({ shop, server }) => {
  test.slow();
  await stockProduct(shop, { name: LEG, priceMinor: 8200 }, { qty: 500_000, costMinor: 2_500_000 });
  const { id } = await shop.owner.run('customer.save', { id: randomUUID(), name: GRILL, phone: '0501234567' });
  const owner = new Butcher(await shop.ownerPhone());
  const office = owner.phone;
  await owner.go(`/customers/${id}`);
  await office.tap(t('regulars.setPrices'));
  await office.tap(t('regulars.addPrice'));
  await office.page.getByRole('dialog').getByText(LEG, { exact: true }).click();
  await office.fill(t('regulars.priceOf', { name: LEG }), '٧٠');
  await office.snap('own-prices');
  await office.tap(t('common.save'));
  await office.tap(t('common.edit'));
  await office.fill(t('regulars.limit'), '2500');
  await office.tap(t('common.save'));
  await seesFigure(office, t('regulars.limit'), money('2,500.00'));

  const till = await shop.cashierPhone();
  const cashier = new Butcher(till);
  const calendar = new ShopCalendar(server, [office, till]);
  await openTill(till);
  await addToBasket(till, LEG, '10');
  await seesTotal(till, 1, '820.00');
  await chooseCustomer(till, '٠٥٠١٢', GRILL);
  await till.sees(t('till.repriced', { name: GRILL }));
  await seesTotal(till, 1, '700.00');
  await till.snap('till-customer');
  await till.tap(t('common.methods.credit'));
  await sold(till);

  async function deliver(keys) {
    await cashier.go('/sale');
    await chooseCustomer(till, 'الريف', GRILL);
    await addToBasket(till, LEG, keys);
    await till.tap(t('common.methods.credit'));
  }
  // Eight more deliveries of 700.00, three days apart, and 1,400.00 paid after every second.
  for (let visit = 1; visit <= 8; visit++) {
    await calendar.pass(3);
    await deliver('10');
    await sold(till);
    if (visit % 2) continue;
    await cashier.go(`/customers/${id}`);
    await till.tap(t('parties.customer.pay'));
    await till.fill(t('common.amount'), '1400');
    await saveAndClose(till);
  }
  await deliver('26');
  await till.role('alert', '').filter({ hasText: '2,500.00' }).waitFor();
  await till.snap('credit-limit');
  expect(await salesOnServer(shop)).toHaveLength(9);
  await seesExpectedCash(till, '5,700.00');

  await office.open('/customers');
  await office.tap(t('regulars.order.oldest'), 'radio');
  await office.sees('26 مارس 2030');
  await office.snap('who-owes');
  await office.tap(new RegExp(`^${GRILL}`));
  await office.snap('customer');
  await office.tap(t('statement.title'));
  await office.sees(kg('10'));
  await office.sees(money('700.00'));
  await office.snap('statement');
  const { body } = await shop.owner.get(`/customers/${id}/statement?from=2030-03-10&to=2030-03-31`);
  expect(body).toMatchObject({ openingMinor: 70_000, closingMinor: 70_000 });
  await office.tap(t('statement.asPdf'));
  expect(await office.printedPages('statement')).toEqual([210]);
  expect(await server.check()).toBe(0);
});

test('an Eid week of 40 orders with deposits, one of them cancelled', async ({ shop, server }) => {
  test.setTimeout(600_000);
  await stockProduct(shop, { name: LEG, priceMinor: 8000 }, { qty: 300_000, costMinor: 1_500_000 });
  const phone = await shop.cashierPhone();
  const cashier = new Butcher(phone);
  const calendar = new ShopCalendar(server, [phone]);
  await openTill(phone);

  const pages = [];
  for (let order = 1; order <= 40; order++) {
    await cashier.go('/orders/create');
    await phone.tap(new RegExp(`^${t('sales.customer')}: `));
    await addInPlace(phone, `زبون ${order}`);
    await saveAndClose(phone);
    await phone.page
      .getByLabel(t('orders.dueDay'))
      .last()
      .fill(order % 2 ? '2030-03-07' : '2030-03-08');
    await phone.tap(t('purchases.addLine'));
    await phone.page.getByRole('dialog').getByText(LEG, { exact: true }).click();
    await phone.fill(t('orders.qtyOf', { name: LEG }), '8');
    await phone.fill(t('orders.note'), 'تقطيع ثلاجة');
    if (order === 1) await phone.snap('order-form');
    await phone.tap(t('common.save'));
    await phone.tap(t('orders.take'));
    await phone.fill(t('common.amount'), '500');
    await saveAndClose(phone);
    pages.push(cashier.route());
    await goToTab(phone, t('menu.sale'));
  }
  await seesExpectedCash(phone, '20,100.00');
  await cashier.go('/orders');
  await phone.sees(t('orders.promised', { qty: kg('160'), stock: kg('300') }));
  await phone.snap('orders');

  await calendar.pass(6);
  await goToTab(phone, t('home.title'));
  await phone.role('button', new RegExp(`${t('orders.dueToday')}.*40`)).waitFor();
  await cashier.go(pages.pop());
  await phone.snap('order');
  await phone.tap(t('orders.cancel'));
  await phone.fill(t('common.reason'), 'سافر');
  await saveAndClose(phone, t('orders.cancel'));
  await phone.tap(t('orders.release'));
  await saveAndClose(phone);

  // Each weighs 7.5 kg, which is 600.00: the deposit, and 100.00 more.
  for (const page of pages) {
    await cashier.go(page);
    await phone.tap(t('orders.collect'));
    await pressKeys(phone, '7.5');
    await phone.role('button', `${t('till.afterDeposit')}: 100.00`).waitFor();
    if (page === pages[0]) await phone.snap('collect');
    await phone.tap(t('common.methods.cash'));
    await sold(phone);
  }
  await seesExpectedCash(phone, '23,500.00');
  await closeShift(phone, '23500', t('shifts.balanced'));
  await expect.poll(() => listed(shop.owner, '/shifts')).toMatchObject([{ status: 'closed', varianceMinor: 0 }]);
  const report = await shop.owner.get('/reports/profit-loss?from=2030-03-01&to=2030-03-31');
  expect(report.body).toMatchObject({ revenueMinor: 2_340_000, cogsMinor: 1_462_500 });
  expect(await server.check()).toBe(0);
});
