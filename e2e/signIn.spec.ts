import { money } from './support/figures';
import { expect, OWNER, t, test } from './support/fixtures';
import { pickRiyal } from './support/setupSteps';

test('Acceptance 1: a new owner signs in, sets up, and sees the branch with zero sales @bilingual', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.sees(t('auth.tagline'));
  await phone.snap('sign-in');
  await phone.signIn(OWNER);
  await phone.fill(t('auth.businessName'), 'Al Noor Butchers');
  await phone.fill(t('auth.branchName'), '');
  await phone.tap(t('auth.create'));
  await phone.sees(t('fieldErrors.empty'));
  await expect(phone.role('textbox', t('auth.businessName'))).toHaveValue('Al Noor Butchers');
  await phone.snap('setup');

  await pickRiyal(phone);
  await phone.fill(t('auth.branchName'), 'Old Market');
  await phone.tap(t('auth.create'));
  await expect(phone.role('heading', 'Old Market')).toBeVisible();
  await phone.sees(money('0.00'));
  await phone.snap('home-empty');
});

test('a wrong code is refused beside its field, and a new one works after a restart', async ({ newPhone, server }) => {
  const phone = await newPhone();
  await phone.setOffline(true);
  await phone.sees('Connect to sign in');
  await phone.setOffline(false);

  await phone.fill(t('auth.email'), ' Owner@Example.com');
  await phone.tap(t('auth.sendCode'));
  await server.codeFor(OWNER);
  await phone.fill(t('auth.code'), '1234');
  await phone.tap(t('auth.signIn'));
  await phone.sees(t('auth.wrongCode'));

  await phone.tap(t('auth.newCode'));
  await phone.sees(t('auth.newCodeSent'));
  await phone.page.reload();
  await phone.fill(t('auth.code'), await server.codeFor(OWNER));
  await phone.tap(t('auth.signIn'));
  await phone.sees(t('auth.setupTitle'));

  await test.step('a set-up whose answer is lost gets in at the next try', async () => {
    await phone.fill(t('auth.businessName'), 'Al Noor Butchers');
    await phone.fill(t('auth.branchName'), 'Old Market');
    await pickRiyal(phone);
    await phone.page.route('**/business', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await phone.tap(t('auth.create'));
    await phone.sees(t('failures.NO_CONNECTION'));
    await phone.tap(t('auth.create'));
    await phone.sees(t('auth.alreadySetUp'));
    await expect(phone.role('heading', 'Old Market')).toBeVisible();
    await expect(phone.role('button', t('menu.reports'))).toBeVisible();
  });
});

test('Acceptance 9: a cashier sees neither Reports nor Suppliers, even by address @bilingual', async ({ shop }) => {
  const phone = await shop.cashierPhone();
  await expect(phone.role('button', t('menu.reports'))).toBeHidden();
  await phone.tap(t('menu.more'), 'tab');
  await expect(phone.role('button', t('menu.inventory'))).toBeVisible();
  for (const hidden of [t('menu.reports'), t('menu.suppliers')])
    await expect(phone.role('button', hidden)).toBeHidden();
  await phone.snap('more-cashier');

  for (const route of ['/products', '/reports', '/suppliers']) {
    await phone.open(route);
    await phone.sees(t('home.ownSales'));
    await expect(phone.page).toHaveURL(/\/app\/?$/);
  }
});
