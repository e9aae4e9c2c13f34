import { randomUUID } from 'node:crypto';
import { startTranslations } from '../mobile/locales';
import { listed, onServer, salesOnServer, stockProduct } from './support/apiSteps';
import { Butcher, SUPPLIER } from './support/butcher';
import { closeShift, goToTab, openFromMore, reconnect } from './support/daySteps';
import { money } from './support/figures';
import { BRANCH, CASHIER, expect, OWNER, t, test } from './support/fixtures';
import { choosePin, hireByCode, joinWith, switcher, typePin, unlockAs } from './support/peopleSteps';
import { addLine } from './support/batchSteps';
import { addToBasket, openTill, pressKeys, ringSale, seesTotal, chooseCustomer } from './support/saleSteps';
import { openShift, seesFigure } from './support/shiftSteps';

const [AMAL, SAMI, NADIA] = [
  { name: 'Amal', pin: '1111' },
  { name: 'Sami', pin: '2580' },
  { name: 'Nadia', pin: '9713' },
];
const LAMB = 'Lamb leg';
const wrong = (phone) => typePin(phone, '0000');

/** Signs each in on one phone. Nadia is a manager. The last is left in front. */
async function counterPhone(shop, newPhone, people) {
  const phone = await newPhone();
  const codes = new Map();
  for (const [index, person] of people.entries()) {
    codes.set(person, await hireByCode(shop, person.name, person === NADIA ? 'manager' : undefined));
    if (index > 0) {
      await openFromMore(phone, t('menu.phone'));
      await phone.tap(t('people.add'));
    }
    if (index === 1) await choosePin(phone, people[0].pin);
    await joinWith(phone, await codes.get(person)());
    if (index > 0) await choosePin(phone, person.pin);
    await phone.tap(BRANCH);
    await phone.role('button', t('home.newSale')).waitFor();
  }
  return { phone, codes };
}

async function handOver(phone, counted, toSafe, next) {
  await goToTab(phone, t('menu.shift'));
  await phone.tap(t('closing.start'));
  await expect(phone.role('textbox', t('shifts.counted'))).toBeFocused();
  await phone.page.keyboard.type(counted);
  await phone.fill(t('handOver.toSafe'), toSafe);
  await phone.snap('hand-over-count');
  await phone.tap(t('handOver.start'));
  await phone.snap('hand-over-who');
  await phone.tap(next.name);
  await phone.sees(t('people.enterPin', { name: next.name }));
  await phone.snap('hand-over-pin');
  await typePin(phone, next.pin);
  await phone.role('heading', t('handOver.takeOver')).waitFor();
  await phone.snap('hand-over-float');
}

async function discountLamb(phone) {
  await addToBasket(phone, LAMB, '1');
  await phone.tap(t('till.fields.price'), 'radio');
  await pressKeys(phone, '30');
  await phone.tap(t('common.methods.cash'));
  await phone.sees(t('failures.DISCOUNT_TOO_HIGH', { product: LAMB, limitPct: '5%', lowestPriceMinor: '38.00' }));
}

async function approveAndSell(phone, { name, pin }) {
  await phone.tap(t('approval.ask'));
  await wrong(phone);
  await phone.sees(t('people.wrongPin'));
  await phone.snap('approval');
  await typePin(phone, pin);
  await phone.sees(t('approval.given', { name }));
  await phone.tap(t('common.methods.cash'));
  await phone.sees(t('till.sold', { amount: '30.00' }));
}

test.describe('with the app stored', () => {
  test.use({ serviceWorkers: 'allow' });

  test('two cashiers and a manager work a whole offline day on one phone @bilingual', async ({ shop, newPhone }) => {
    test.slow();
    await stockProduct(shop, {}, { costMinor: 40_000 });
    await shop.owner.run('supplier.save', { id: randomUUID(), name: SUPPLIER });
    const { phone } = await counterPhone(shop, newPhone, [AMAL, SAMI, NADIA]);
    await openFromMore(phone, t('menu.phone'));
    await phone.sees(t('people.approves'));
    await phone.snap('this-phone');
    await phone.page.evaluate(() => navigator.serviceWorker.ready);
    await phone.setOffline(true);

    const butcher = new Butcher(phone);
    await goToTab(phone, t('home.title'));
    await phone.tap(t('home.slaughter'));
    await butcher.pick(t('batches.supplier'), SUPPLIER);
    for (const [field, typed] of Object.entries({ liveWeight: '100', carcassWeight: '60', cost: '600' }))
      await phone.fill(t(`batches.${field}`), typed);
    await addLine(phone, 'cuts', LAMB, '30');
    await butcher.saveBatch();
    await phone.open();
    await phone.role('heading', t('people.who')).waitFor();
    await phone.snap('people');
    await unlockAs(phone, AMAL);
    await openTill(phone, '100');
    await ringSale(phone, LAMB, '2');
    await discountLamb(phone);
    await approveAndSell(phone, NADIA);
    await phone.tap(t('receipt.print'));
    await expect(phone.page.locator('#print-frame')).toHaveAttribute('srcdoc', /Amal/);
    await addToBasket(phone, LAMB, '7');

    await handOver(phone, '210', '150', SAMI);
    await expect(phone.role('textbox', t('shifts.float'))).toHaveValue('60.00');
    await phone.tap(t('shifts.open'));
    await seesTotal(phone, 0, '0.00');
    await expect(phone.page.locator('#print-frame')).toHaveCount(0);
    await ringSale(phone, LAMB, '1');
    await phone.snap('shared-till');

    await handOver(phone, '100', '', NADIA);
    await openShift(phone, '90');
    await ringSale(phone, LAMB, '0.5');
    await goToTab(phone, t('menu.shift'));
    await closeShift(phone, '110', t('shifts.balanced'));

    // Nobody is in front while the three queues go.
    await phone.open();
    await phone.role('heading', t('people.who')).waitFor();
    await phone.setOffline(false);
    await expect.poll(async () => (await listed(shop.owner, '/shifts?status=closed')).length).toBe(3);
    const names = new Map((await shop.owner.pull()).changes.members.map(({ userId, name }) => [userId, name]));
    const sales = (await salesOnServer(shop)).map((sale) => [
      names.get(sale.createdBy),
      sale.totalMinor,
      sale.approvedBy && names.get(sale.approvedBy),
    ]);
    expect(sales).toEqual([
      ['Nadia', 2000, null],
      ['Sami', 4000, null],
      ['Amal', 3000, 'Nadia'],
      ['Amal', 8000, null],
    ]);
    expect((await listed(shop.owner, '/shifts')).map((shift) => shift.varianceMinor)).toEqual([0, 0, 0]);
    await onServer(shop.owner, 'stockLevels').toMatchObject([{ qty: 45_500, valueMinor: 91_000 }]);

    const owner = await shop.ownerPhone();
    await owner.open('/alerts');
    await owner.sees(
      t('alerts.rules.floatMismatch.text', {
        fromPerson: 'Sami',
        person: 'Nadia',
        leftMinor: '100.00',
        floatMinor: '90.00',
      }),
    );
  });
});

test('wrong PINs wait across a restart, and a forgotten one loses no sale', async ({ shop, newPhone }) => {
  await stockProduct(shop);
  const { phone, codes } = await counterPhone(shop, newPhone, [AMAL, SAMI]);
  await phone.page.route('**/sync/push', (request) => request.abort());
  await openTill(phone);
  await ringSale(phone, LAMB, '1');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(`"${SAMI.pin}`);

  await switcher(phone).click();
  await phone.tap(/^Sami/);
  for (let tries = 0; tries < 3; tries++) await wrong(phone);
  await phone.open('/sale');
  await phone.tap(/^Sami/);
  await phone.sees(t('people.wait', { time: '' }).slice(0, -1));
  await expect(phone.role('button', '1')).toBeDisabled();

  await phone.tap(t('people.forgot'));
  await joinWith(phone, await codes.get(SAMI)());
  await choosePin(phone, '4321');
  await phone.sees(t('banner.offline', { pending: 2 }));
  await phone.page.unroute('**/sync/push');
  await reconnect(phone);
  await expect.poll(() => salesOnServer(shop)).toMatchObject([{ totalMinor: 4000 }]);
});

test("each person has their own language, and a manager's screens lock by themselves", async ({ shop, newPhone }) => {
  const { phone } = await counterPhone(shop, newPhone, [AMAL, NADIA]);
  const html = phone.page.locator('html');
  await phone.setOffline(true);
  await openFromMore(phone, t('menu.settings'));
  await phone.tap('العربية', 'radio');
  startTranslations('ar');
  await openFromMore(phone, t('menu.batches'));
  await expect(html).toHaveAttribute('dir', 'rtl');

  await phone.page.clock.setSystemTime(Date.now() + 3 * 60_000);
  await unlockAs(phone, AMAL);
  startTranslations('en');
  await switcher(phone, AMAL.name).waitFor();
  await expect(html).toHaveAttribute('dir', 'ltr');
  await phone.page.goBack();
  await expect(phone.role('heading', t('menu.batches'))).toBeHidden();
});

test('the last but one to sign out does not find the other one unlocked', async ({ shop, newPhone }) => {
  const { phone } = await counterPhone(shop, newPhone, [NADIA, AMAL]);
  await openFromMore(phone, t('auth.signOut'));
  await phone.role('heading', t('people.who')).waitFor();
  await phone.open();
  await unlockAs(phone, NADIA);
  await phone.role('button', t('home.newSale')).waitFor();
  await phone.open();
  await phone.role('button', t('home.newSale')).waitFor();
});

test('the owner adds a cashier by code, and approves on their phone without being signed in on it @bilingual', async ({
  shop,
  newPhone,
}) => {
  await stockProduct(shop);
  const office = await shop.ownerPhone();
  await office.open('/settings/team');
  await office.tap(t('team.invite'));
  await office.fill(t('common.name'), SAMI.name);
  await office.snap('team-add');
  await office.tap(t('team.invite'));
  const code = await office.page.getByText(/\d{4} \d{4} \d{4} \d{4}/).textContent();
  await office.snap('joining-code');

  const phone = await newPhone();
  await joinWith(phone, code);
  await phone.tap(BRANCH);
  await openFromMore(phone, t('menu.phone'));
  await phone.tap(t('people.addApprover'));
  await phone.signIn(OWNER);
  await choosePin(phone, '7777');
  await phone.sees(t('people.approves'));
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored.match(/token/g)).toHaveLength(1);

  await goToTab(phone, t('home.title'));
  await openTill(phone);
  await discountLamb(phone);
  await approveAndSell(phone, { name: 'owner', pin: '7777' });
  expect(await salesOnServer(shop)).toMatchObject([{ approvedBy: shop.owner.session.userId }]);
});

test('a manager closes a forgotten shift, and as a cashier again sees no cost', async ({ shop, server, newPhone }) => {
  const lamb = await stockProduct(shop);
  const cashier = await server.signIn(CASHIER);
  await cashier.run('shift.open', { id: randomUUID(), branchId: shop.branchId, openingFloatMinor: 5000 });
  const { phone } = await counterPhone(shop, newPhone, [NADIA]);
  await goToTab(phone, t('menu.more'));
  for (const hidden of ['reports', 'suppliers', 'alerts', 'products'])
    await expect(phone.role('button', t(`menu.${hidden}`))).toBeHidden();
  await phone.tap(t('menu.shifts'));
  await phone.tap(/cashier/);
  await closeShift(phone, '50', t('shifts.balanced'));

  await phone.open(`/inventory/${lamb.id}`);
  await seesFigure(phone, t('inventory.value'), money('600.00'));
  const { id } = (await shop.owner.pull()).changes.members.find(({ name }) => name === NADIA.name);
  await shop.owner.run('member.invite', { id, role: 'cashier', branchIds: [shop.branchId] });
  await reconnect(phone);
  await expect(phone.text(t('inventory.value'))).toBeHidden();
});

test("a manager's PIN lets a sale pass the customer's credit limit", async ({ shop, newPhone }) => {
  await stockProduct(shop);
  await shop.owner.run('customer.save', { id: randomUUID(), name: 'Huda', creditLimitMinor: 5000 });
  const { phone } = await counterPhone(shop, newPhone, [AMAL, NADIA]);
  await openFromMore(phone, t('menu.phone'));
  await phone.sees(t('people.approves'));
  await phone.open();
  await unlockAs(phone, AMAL);
  await openTill(phone);
  await addToBasket(phone, LAMB, '2');
  await chooseCustomer(phone, 'hu', 'Huda');
  await phone.tap(t('common.methods.credit'));
  await phone.snap('over-limit');
  await phone.tap(t('approval.ask'));
  await typePin(phone, NADIA.pin);
  await expect.poll(() => salesOnServer(shop)).toMatchObject([{ method: 'credit', approvedBy: expect.any(String) }]);
  expect(await listed(shop.owner, '/alerts?rule=overCreditLimit')).toEqual([]);
});
