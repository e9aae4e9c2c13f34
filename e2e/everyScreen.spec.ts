import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { mayOpen } from '../mobile/utils/routeAccess';
import { CASHIER, expect, t, test } from './support/fixtures';
import { appRoutes, fillShop, LONG_NAME, withSampleId } from './support/fullShop';
import { pressKeys } from './support/saleSteps';
import { allowSystemText } from './support/systemText';
import { SMALL_PHONE, Tour, UPRIGHT } from './support/tour';

const ROUTES = appRoutes(fileURLToPath(new URL('../mobile/app', import.meta.url)));
const FOR_EVERYONE = ['/', '/sale', '/shift', '/more', '/branch-picker'];
const isServer = (url) => !url.pathname.startsWith('/app');

async function startTour(phone, title, devices) {
  await allowSystemText(phone.page);
  await phone.open();
  await phone.role('button', t('home.newSale')).waitFor();
  return new Tour(phone, title, devices);
}

async function walk(tour, routes, ids = {}) {
  for (const route of routes) {
    await tour.visit(withSampleId(route, ids));
    await tour.inspectLoaded(route);
  }
  expect(tour.faults).toEqual([]);
}

test.describe.configure({ timeout: 400_000 });

test('every screen fits and is accessible with long names and large amounts @bilingual', async ({ shop }) => {
  const ids = await fillShop(shop.owner, shop.branchId);
  await walk(await startTour(await shop.ownerPhone(), 'full', UPRIGHT), ROUTES, ids);
});

test('every dialog and sheet fits and is accessible @bilingual', async ({ shop }) => {
  const ids = await fillShop(shop.owner, shop.branchId);
  const phone = await shop.ownerPhone();
  const tour = await startTour(phone, 'dialogs', UPRIGHT);
  const { page } = phone;
  const startingWith = (key) => new RegExp(`^${t(key)}`);

  /** Looks at what each tap opens, then backs out. */
  async function open(...buttons) {
    for (const button of buttons) {
      await phone.tap(button);
      // A trial click waits for a sheet to stop moving.
      await page.getByRole('dialog').last().getByRole('button').last().click({ trial: true });
      await tour.inspectLoaded(`${new URL(page.url()).pathname.split('/')[2]} ${++opened}`);
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  let opened = 0;

  for (const [route, ...ways] of [
    ['/alerts', [t('alerts.resolve')]],
    ['/batches/[id]', [t('batches.void')]],
    [
      '/batches/create',
      [startingWith('batches.supplier'), t('common.add')],
      [t('cutEditor.cuts.add'), t('common.add')],
    ],
    ['/inventory/[id]', ...['waste', 'count', 'transfer'].map((kind) => [t(`inventory.${kind}.action`)])],
    ['/purchases/[id]', [t('reversal.reverse')]],
    ['/suppliers/[id]', [t('parties.supplier.pay')]],
    ['/customers/[id]', [t('parties.customer.pay')]],
    ['/sales/[id]', [t('sales.void')]],
    ['/shifts/[id]', [t('shifts.moves.payOut')], [t('shifts.paySupplier')]],
    ['/settings/backups', [t('safety.restore')]],
    ['/settings/branches', [/Wholesale/]],
    ['/settings/scale-labels', [t('scaleLabels.add')]],
    ['/settings/team', [t('team.invite')], [new RegExp(CASHIER), t('team.remove')]],
  ]) {
    await tour.visit(withSampleId(route, ids));
    for (const buttons of ways) await open(...buttons);
  }

  await tour.visit(`/shifts/close/${ids.shifts}`);
  await phone.tap(t('closing.modes.pieces'), 'radio');
  await phone.fill(t('closing.howMany', { value: '500.00' }), '9999');
  await phone.fill(t('common.note'), 'Short');
  await phone.role('radio', t('closing.modes.pieces')).scrollIntoViewIfNeeded();
  await tour.inspect('counting');
  await open(t('closing.addValue'));
  await open(t('closing.close'));

  await tour.visit('/sale');
  await phone.tap(/^Slow-roast.*, /);
  await pressKeys(phone, '1.25');
  await tour.inspect('selling', ['sideways', ...UPRIGHT]);
  await open(new RegExp(`^${t('till.totalOf', { count: 1 })}`));
  await open(t('till.otherPayment'));

  await tour.visit('/batches/create');
  await phone.fill(t('batches.liveWeight'), '6000');
  await phone.fill(t('batches.carcassWeight'), '3000');
  await phone.fill(t('batches.cost'), '1234567');
  await phone.fill(t('cutEditor.weightOf', { name: LONG_NAME }), '1250.5');
  await phone.tap(t('cutEditor.addWeighing', { name: LONG_NAME }));
  await tour.inspect('weighing');
  await open(t('common.cancel'));
  expect(tour.faults).toEqual([]);
});

test('every screen of a new shop fits and is accessible, also while it loads', async ({ shop }) => {
  const phone = await shop.ownerPhone();
  const tour = await startTour(phone, 'new', SMALL_PHONE);
  let answer = Promise.resolve();
  await phone.page.route(
    (url) => isServer(url) && !url.pathname.startsWith('/sync'),
    (request) => answer.then(() => request.continue()),
  );

  // No record has this id, so its page loads and then says that it is missing.
  const missingId = randomUUID();
  const loading = [];
  for (const route of ROUTES) {
    let letAnswer;
    answer = new Promise((resolve) => (letAnswer = resolve));
    await tour.visit(route.replace('[id]', missingId));
    if (await phone.role('progressbar', t('common.loading')).isVisible()) {
      loading.push(route);
      await expect(phone.role('group', /: 0\.00/), route).toBeHidden();
      await tour.inspect(`${route} loading`);
    }
    letAnswer();
    if (!route.includes('[id]')) await tour.inspectLoaded(route);
  }
  expect(loading).toEqual(expect.arrayContaining(['/batches', '/batches/[id]', '/reports', '/settings/backups']));
  expect(tour.faults).toEqual([]);
});

test('every screen fits and is accessible when the server fails', async ({ shop }) => {
  const ids = await fillShop(shop.owner, shop.branchId);
  const phone = await shop.ownerPhone();
  await phone.page.route(isServer, (request) => request.fulfill({ status: 502 }));
  const tour = await startTour(phone, 'failing', SMALL_PHONE);
  await phone.sees(t('banner.offline', { pending: 0 }));
  await walk(
    tour,
    ROUTES.filter((route) => !/create|edit/.test(route)),
    ids,
  );
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test("every screen of a cashier's fits and is accessible", async ({ shop, server }) => {
    const ids = await fillShop(shop.owner, shop.branchId, await server.signIn(CASHIER));
    const theirs = ROUTES.filter(
      (route) => FOR_EVERYONE.includes(route) || mayOpen({ role: 'cashier' }, route.slice(1)),
    );
    await walk(await startTour(await shop.cashierPhone(), 'cashier', SMALL_PHONE), theirs, ids);
  });
});
