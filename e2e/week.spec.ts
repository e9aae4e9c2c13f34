import { addLine, fillAnimal, weigh } from './support/batchSteps';
import {
  closeShift,
  goToTab,
  openFromMore,
  payFromDrawer,
  reconnect,
  seesExpectedCash,
  sellOnCredit,
  switchBranch,
} from './support/daySteps';
import { addInPlace, saveAndClose } from './support/dialogSteps';
import { kg, money } from './support/figures';
import { expect, OWNER, t, test } from './support/fixtures';
import { chooseBranch, choosePreset } from './support/reportSteps';
import { openTill, ringSale, tile } from './support/saleSteps';
import { pickRiyal } from './support/setupSteps';
import { openShift, seesFigure } from './support/shiftSteps';
import { MOVING_CLOCK, ShopCalendar } from './support/shopCalendar';

const [MARKET, PALMS] = ['السوق القديم', 'حي النخيل'];
const [LEG, SHOULDER, MINCE, CHICKEN] = ['فخذ', 'كتف', 'لحم مفروم', 'دجاج'];
const [FARM, HILLS, POULTRY, GRILL] = ['مزرعة الوادي', 'مراعي الجبل', 'دواجن الشرق', 'مطعم الريف'];
const CASHIERS = { [MARKET]: 'market@example.com', [PALMS]: 'palms@example.com' };

const card = (phone, name) => phone.role('button', new RegExp(name));

test.use({
  locale: 'ar-SA',
  serviceWorkers: 'allow',
  serverStart: MOVING_CLOCK,
});

async function setUpShop(owner) {
  await owner.signIn(OWNER);
  await owner.fill(t('auth.businessName'), 'ملحمة النور');
  await owner.fill(t('auth.branchName'), MARKET);
  await pickRiyal(owner);
  await owner.tap(t('auth.create'));
  await openFromMore(owner, t('menu.products'));
  for (const [name, unit, price] of [
    [LEG, 'kg', '٦٠'],
    [SHOULDER, 'kg', '٥٠'],
    [MINCE, 'kg', '٤٠'],
    [CHICKEN, 'piece', '٢٠'],
  ] as const) {
    await owner.tap(t('products.add'));
    await owner.fill(t('common.name'), name);
    if (unit === 'piece') await owner.tap(t('products.units.piece'), 'radio');
    await owner.fill(t(`products.price.${unit}`), price);
    await owner.tap(t('common.save'));
  }

  await openFromMore(owner, t('menu.settings'));
  await owner.tap(t('branches.title'));
  await owner.tap(t('branches.add'));
  await owner.fill(t('common.name'), PALMS);
  await saveAndClose(owner);
  await owner.tap(t('common.back'));
  await owner.tap(t('team.title'));
  for (const [branch, email] of Object.entries(CASHIERS)) {
    await owner.tap(t('team.invite'));
    await owner.fill(t('common.name'), `بائع ${branch}`);
    await owner.fill(t('auth.email'), email);
    await owner.role('checkbox', MARKET).setChecked(branch === MARKET);
    await owner.role('checkbox', PALMS).setChecked(branch === PALMS);
    await saveAndClose(owner, t('team.invite'));
  }
}

async function slaughter(owner, animal, cuts) {
  await goToTab(owner, t('home.title'));
  await owner.tap(t('home.slaughter'));
  await fillAnimal(owner, animal);
  for (const [name, weight] of cuts) {
    const listed = await owner.role('textbox', t('cutEditor.weightOf', { name })).isVisible();
    await (listed ? weigh(owner, name, weight) : addLine(owner, 'cuts', name, weight));
  }
  await owner.tap(t('common.save'));
  await owner.role('heading', t('batches.one')).waitFor();
}

async function adjust(owner, product, kind, qty, reason) {
  await openFromMore(owner, t('menu.inventory'));
  await card(owner, product).click();
  await owner.tap(t(`inventory.${kind}.action`));
  await owner.fill(t(kind === 'count' ? 'inventory.counted' : 'inventory.qty'), qty);
  await owner.fill(t('common.reason'), reason);
  await saveAndClose(owner);
  await owner.sees(reason);
}

/** Leaves leg costing 36.00 a kilogram, mince 32.00, and a chicken 12.00. */
async function stockUp(owner) {
  // 960.00 shared by sales value, 1,200 to 400, is 720.00 for the leg and 240.00 for the shoulder.
  await slaughter(owner, { supplier: FARM, animal: 'sheep', liveKg: '٥٠', carcassKg: '٢٨', cost: '٩٦٠' }, [
    [LEG, '٢٠'],
    [SHOULDER, '٨'],
  ]);
  await owner.sees('56%');
  await owner.snap('week-batch');

  await openFromMore(owner, t('menu.conversions'));
  await owner.tap(t('conversions.add'));
  await addLine(owner, 'inputs', SHOULDER, '٨');
  await addLine(owner, 'outputs', MINCE, '٧٫٥');
  await owner.tap(t('common.save'));
  await owner.role('heading', t('conversions.one')).waitFor();

  await openFromMore(owner, t('menu.purchases'));
  await owner.tap(t('purchases.add'));
  await owner.tap(new RegExp(`^${t('purchases.supplier')}`));
  await owner.tap(t('common.add'));
  await owner.fill(t('common.name'), POULTRY);
  await saveAndClose(owner);
  await owner.tap(t('purchases.addLine'));
  await card(owner, CHICKEN).click();
  await owner.fill(t('inventory.qty'), '٢٠');
  await owner.fill(t('purchases.cost'), '٢٤٠');
  await owner.tap(t('common.save'));
  await card(owner, `${POULTRY}.*240`).waitFor();

  await adjust(owner, LEG, 'transfer', '٦', 'افتتاح الفرع');
  await owner.sees(kg('14'));
}

async function dayOffline(cashier) {
  await cashier.page.waitForFunction(() => navigator.serviceWorker.controller);
  await cashier.setOffline(true);
  await cashier.open();
  await openTill(cashier, '١٥٠');
  await ringSale(cashier, LEG, '2');
  await ringSale(cashier, LEG, '1.25');
  await ringSale(cashier, MINCE, '1.5');
  await sellOnCredit(cashier, LEG, '0.5', () => card(cashier, `^${GRILL}`).click());
  await expect(tile(cashier, LEG)).toHaveAccessibleName(new RegExp(kg('4.75')));
  await seesExpectedCash(cashier, '405.00');

  await openFromMore(cashier, t('menu.sales'));
  await cashier.tap(/75\.00/);
  await cashier.tap(t('sales.void'));
  await cashier.fill(t('common.reason'), 'وزن خاطئ');
  await saveAndClose(cashier, t('sales.void'));
  await seesExpectedCash(cashier, '330.00');

  await openFromMore(cashier, t('menu.returns'));
  await card(cashier, `${LEG}.*120\\.00`).waitFor();
  await expect(card(cashier, '75\\.00')).toBeHidden();
  await cashier.snap('week-return-lookup');
  await card(cashier, `${MINCE}.*60\\.00`).click();
  await cashier.role('textbox', new RegExp(MINCE)).fill('٠٫٥');
  await cashier.fill(t('common.reason'), 'زائد عن الحاجة');
  await cashier.tap(t('returns.save', { amount: '20.00' }));
  await cashier.role('tab', t('menu.shift')).waitFor();
  await seesExpectedCash(cashier, '310.00');

  await openFromMore(cashier, t('menu.customers'));
  await card(cashier, `^${GRILL}`).click();
  await cashier.sees(money('210.00'));
  await cashier.tap(t('parties.customer.pay'));
  await cashier.fill(t('common.amount'), '١٠٠');
  await saveAndClose(cashier);
  await cashier.sees(money('110.00'));
  await payFromDrawer(cashier, t('expenses.categories.Packaging'), '٢٥');
  await seesExpectedCash(cashier, '385.00');
  await cashier.snap('week-offline-shift');
  await closeShift(cashier, '٣٨٥', t('shifts.balanced'));
  await cashier.snap('week-offline-closed');

  await cashier.open('/sale');
  await openShift(cashier, '٣٨٥');
  await ringSale(cashier, CHICKEN, '2');
  await cashier.sees(t('banner.offline', { pending: 12 }));
  await expect(tile(cashier, LEG)).toContainText(kg('6'));
  await expect(tile(cashier, MINCE)).toContainText(kg('4.5'));
  await cashier.snap('week-offline-till');
  await goToTab(cashier, t('home.title'));
  await cashier.sees(money('230.00'));
  await cashier.snap('week-offline-home');

  await reconnect(cashier);
  await seesExpectedCash(cashier, '425.00');
  await closeShift(cashier, '٤٢٥', t('shifts.balanced'));
}

// Worked out apart from the app. Market sold 8 kg of leg, 3 kg of mince and 6 chickens. Palms sold 3 kg of leg that
// cost 36.00, then 4 kg at the new average of (108 + 630) ÷ 18 = 41.00.
const REPORT_LINES = ['revenue', 'cogs', 'grossProfit', 'expenses', 'waste', 'netProfit', 'result'] as const;
const REPORTS = [
  [MARKET, ['720.00', '456.00', '264.00', '190.00', '16.00', '58.00', '49.00']],
  [PALMS, ['420.00', '272.00', '148.00', '0.00', '0.00', '148.00', '138.00']],
  [null, ['1,140.00', '728.00', '412.00', '190.00', '16.00', '206.00', '187.00']],
] as const;

test('a week in two branches, in Arabic, from an empty server through the screens alone', async ({
  newPhone,
  server,
}) => {
  test.setTimeout(480_000);
  const owner = await newPhone();
  const day = (title, phone, work) =>
    test.step(title, async () => {
      await new ShopCalendar(server, [phone]).pass(1);
      await work();
    });
  async function cashierOf(branch) {
    const phone = await newPhone();
    await phone.signIn(CASHIERS[branch]);
    await phone.tap(branch);
    return phone;
  }

  await test.step('Saturday: the owner sets up and fills the fridges', async () => {
    await setUpShop(owner);
    await stockUp(owner);
  });
  const [market, palms] = [await cashierOf(MARKET), await cashierOf(PALMS)];

  await day('Sunday: cash, card and credit at the market', market, async () => {
    await openTill(market, '٢٠٠');
    await ringSale(market, LEG, '2.5');
    await ringSale(market, MINCE, '2', 'card');
    await ringSale(market, CHICKEN, '4');
    await sellOnCredit(market, LEG, '3', async () => {
      await addInPlace(market, GRILL);
      await market.snap('week-new-customer');
      await market.tap(t('common.save'));
    });
    await payFromDrawer(market, t('expenses.categories.Ice'), '١٥');
    await seesExpectedCash(market, '415.00');
    await closeShift(market, '٤١٥', t('shifts.balanced'));
    await goToTab(market, t('home.title'));
    await market.sees(money('490.00'));
  });

  await day('Monday: the second branch closes short', palms, async () => {
    await openTill(palms, '١٠٠');
    await ringSale(palms, LEG, '2');
    await ringSale(palms, LEG, '1', 'card');
    await seesExpectedCash(palms, '220.00');
    await closeShift(palms, '٢١٠', t('shifts.shortBy', { amount: '10.00' }), 'خطأ في الباقي');
  });

  await day('Tuesday: a whole day offline, from a cold start', market, async () => {
    await expect(market.text(money('490.00'))).toBeHidden();
    await dayOffline(market);
  });

  await day('Wednesday: waste, and a lean goat for the second branch', owner, async () => {
    await adjust(owner, MINCE, 'waste', '٠٫٥', 'تغيّر لونه');
    await owner.sees(kg('4'));
    await owner.snap('week-movements');
    await switchBranch(owner, PALMS);
    const goat = { supplier: HILLS, animal: 'goat', liveKg: '٤٠', carcassKg: '١٨', cost: '٦٣٠' };
    await slaughter(owner, goat, [[LEG, '١٥']]);
    await owner.sees('45%');
    await switchBranch(owner, MARKET);
  });

  await day('Thursday: a sale at the new cost, the rent and a supplier', palms, async () => {
    await goToTab(palms, t('home.title'));
    await openTill(palms, '٢١٠');
    await ringSale(palms, LEG, '4');
    await seesExpectedCash(palms, '450.00');
    await closeShift(palms, '٤٥٠', t('shifts.balanced'));

    await reconnect(owner);
    await openFromMore(owner, t('menu.expenses'));
    await owner.tap(t('expenses.add'));
    await owner.fill(t('common.amount'), '١٥٠');
    await owner.tap(t('expenses.categories.Rent'), 'radio');
    await owner.tap(t('common.save'));
    await card(owner, '150\\.00').waitFor();
    await owner.snap('week-expenses');
    await openFromMore(owner, t('menu.suppliers'));
    await card(owner, FARM).click();
    await owner.tap(t('parties.supplier.pay'));
    await owner.fill(t('common.amount'), '٥٠٠');
    await saveAndClose(owner);
    await owner.sees(money('460.00'));
    await owner.tap(t('common.back'));
    await owner.sees('1,330.00');
    await owner.snap('week-suppliers');
  });

  await day("Friday: a count, the alerts, a backup and the week's report", owner, async () => {
    await adjust(owner, LEG, 'count', '٥٫٧٥', 'جرد أسبوعي');
    await owner.tap(t('common.back'));
    await seesFigure(owner, t('inventory.value'), money('503.00'));
    await owner.snap('week-inventory');
    await openFromMore(owner, t('menu.customers'));
    await expect(card(owner, `^${GRILL}`)).toContainText('110.00');
    await openFromMore(owner, t('menu.shifts'));
    await card(owner, `بائع ${MARKET}`).waitFor();
    await owner.snap('week-shifts');

    await goToTab(owner, t('home.title'));
    await owner.snap('week-home');
    await card(owner, t('home.openAlerts')).click();
    for (const rule of ['cashVariance', 'cashierReturn', 'lowYield'] as const)
      await owner.sees(t(`alerts.rules.${rule}.title`));
    await owner.snap('week-alerts');
    const unresolved = owner.page.getByRole('button', { name: t('alerts.resolve'), exact: true });
    for (const left of [3, 2, 1]) {
      await expect(unresolved).toHaveCount(left);
      await unresolved.first().click();
      await saveAndClose(owner);
    }
    await owner.sees(t('alerts.empty'));

    await openFromMore(owner, t('menu.settings'));
    await owner.tap(t('settings.backups'));
    await owner.tap(t('safety.backUpNow'));
    await owner.sees(t('safety.backedUp'));
    await owner.snap('week-backups');

    await openFromMore(owner, t('menu.reports'));
    await choosePreset(owner, t('periods.thisWeek'));
    for (const [branch, figures] of REPORTS) {
      await chooseBranch(owner, branch ?? t('common.allBranches'));
      for (const [index, line] of REPORT_LINES.entries()) await seesFigure(owner, t(`reports.${line}`), figures[index]);
    }
    await owner.snap('week-report');
    await seesFigure(owner, LEG, '900.00');
    await owner.text(t('reports.perBatch')).scrollIntoViewIfNeeded();
    await owner.snap('week-report-foot');
  });
});
