import { addLine, fillAnimal } from './support/batchSteps';
import { goToTab, openFromMore } from './support/daySteps';
import { tapAndConfirm } from './support/dialogSteps';
import { money } from './support/figures';
import { BRANCH, CASHIER, expect, OWNER, t, test } from './support/fixtures';
import { addToBasket, openTill, pressKeys, ringSale } from './support/saleSteps';
import { pickRiyal } from './support/setupSteps';

const LAMB = 'Lamb leg';

test("a butcher's day, from an empty server through the screens alone @bilingual", async ({ newPhone, server }) => {
  const owner = await newPhone();
  await test.step('the owner sets up and adds a product', async () => {
    await owner.signIn(OWNER);
    await owner.fill(t('auth.businessName'), 'Al Noor Butchers');
    await owner.fill(t('auth.branchName'), BRANCH);
    await pickRiyal(owner);
    await owner.tap(t('auth.create'));
    await openFromMore(owner, t('menu.products'));
    await owner.tap(t('products.add'));
    await owner.fill(t('common.name'), LAMB);
    await owner.fill(t('products.price.kg'), '40');
    await owner.tap(t('common.save'));
  });

  await test.step('saves a batch from a new supplier, and invites a cashier', async () => {
    await goToTab(owner, t('home.title'));
    await owner.tap(t('home.slaughter'));
    await fillAnimal(owner, { supplier: 'Wadi Farm', animal: 'sheep', liveKg: '100', carcassKg: '50', cost: '600' });
    await addLine(owner, 'cuts', LAMB, '20');
    await owner.tap(t('common.save'));
    await owner.role('heading', t('batches.one')).waitFor();
    await owner.tap(t('common.back'));

    await openFromMore(owner, t('menu.settings'));
    await owner.tap(t('team.title'));
    await owner.tap(t('team.invite'));
    await owner.fill(t('common.name'), 'Sami');
    await owner.fill(t('auth.email'), CASHIER);
    await owner.role('checkbox', BRANCH).check();
    await owner.tap(t('team.invite'));
    await owner.sees(t('team.statuses.invited'));
  });

  const cashier = await newPhone();
  await test.step('the cashier opens a shift and is refused a deep discount', async () => {
    await cashier.signIn(CASHIER);
    await cashier.tap(BRANCH);
    await openTill(cashier, '100');
    await addToBasket(cashier, LAMB, '1');
    await cashier.tap(t('till.fields.price'), 'radio');
    await pressKeys(cashier, '30');
    await cashier.tap(t('common.methods.cash'));
    await cashier.sees(t('failures.DISCOUNT_TOO_HIGH', { product: LAMB, limitPct: '5%', lowestPriceMinor: '38.00' }));
  });

  await test.step('sells twice offline, reconnects and voids one', async () => {
    await cashier.setOffline(true);
    // Removed online, the line's tally could still be in the queue.
    await cashier.sees(t('banner.offline', { pending: 0 }));
    await cashier.tap(new RegExp(t('till.removeLine', { product: `.?${LAMB}.?` })));
    await ringSale(cashier, LAMB, '2');
    await ringSale(cashier, LAMB, '1');
    await cashier.sees(t('banner.offline', { pending: 2 }));
    await cashier.setOffline(false);
    await cashier.tap(t('menu.sales'));
    await expect(cashier.text(t('common.pending'))).toBeHidden();
    await cashier.tap(/Lamb leg.*40\.00/);
    await cashier.tap(t('sales.void'));
    await cashier.fill(t('common.reason'), 'Rang it up twice');
    await cashier.tap(t('sales.void'));
    await expect(cashier.role('button', t('sales.void'))).toBeHidden();
    await cashier.tap(t('common.back'));
    await cashier.tap(t('common.back'));
  });

  await test.step('closes short, with a note', async () => {
    await cashier.tap(t('menu.shift'), 'tab');
    await cashier.tap(t('closing.start'));
    await cashier.fill(t('shifts.counted'), '170');
    await cashier.fill(t('common.note'), 'Gave too much change');
    await tapAndConfirm(cashier, t('closing.close'));
    await cashier.sees(t('shifts.shortBy', { amount: '10.00' }));
  });

  await test.step('both sales exist once, and the owner sees the alerts', async () => {
    const api = await server.signIn(OWNER);
    await expect.poll(async () => (await api.get('/shifts')).body.data).toMatchObject([{ varianceMinor: -1000 }]);
    expect((await api.get('/sales')).body.data).toMatchObject([
      { number: 2, totalMinor: 4000, status: 'voided' },
      { number: 1, totalMinor: 8000, status: 'completed' },
    ]);
    await owner.open();
    await owner.sees(money('80.00'));
    await owner.tap(new RegExp(t('home.openAlerts')));
    await owner.sees(t('alerts.rules.lowYield.title'));
    await owner.sees(t('alerts.rules.cashVariance.short', { gapMinor: '10.00', limitMinor: '5.00' }));
  });
});
