import { onServer } from './support/apiSteps';
import { saveAndClose } from './support/dialogSteps';
import { BRANCH, CASHIER, expect, t, test, CASHIER_NAME } from './support/fixtures';

test('an owner adds a branch, then invites, changes, removes and brings back a cashier @bilingual', async ({
  shop,
}) => {
  const email = 'layla@example.com';
  const layla = (status, branchCount) =>
    onServer(shop.owner, 'members').toContainEqual(
      expect.objectContaining({ email, status, branchIds: Array(branchCount).fill(expect.any(String)) }),
    );
  const phone = await shop.ownerPhone();
  await phone.open('/settings');
  await phone.sees(t('settings.language'));
  await phone.snap('settings');
  await phone.tap(t('branches.title'));
  await phone.tap(new RegExp(BRANCH));
  await phone.sees(t('branches.lastBranch'));
  await phone.tap(t('common.cancel'));
  await phone.tap(t('branches.add'));
  await phone.fill(t('common.name'), ' main street ');
  await phone.tap(t('common.save'));
  await phone.sees(t('branches.nameTaken'));
  await phone.fill(t('common.name'), 'Harbour');
  await saveAndClose(phone);
  await phone.sees(t('branches.active'));
  await phone.snap('branches');

  await phone.tap(t('common.back'));
  await phone.tap(t('team.title'));
  await phone.tap(t('team.invite'));
  await phone.fill(t('common.name'), 'layla');
  await phone.fill(t('auth.email'), CASHIER.toUpperCase());
  await phone.tap(BRANCH, 'checkbox');
  await phone.tap(t('team.invite'));
  await phone.sees(t('team.alreadyIn'));
  await phone.sees(t('fieldErrors.chooseOne'));
  await phone.snap('invite');
  await phone.fill(t('auth.email'), ' Layla@Example.com ');
  await phone.tap('Harbour', 'checkbox');
  await saveAndClose(phone, t('team.invite'));
  await layla('invited', 1);

  await phone.tap(/layla/);
  await phone.tap(BRANCH, 'checkbox');
  await phone.snap('member');
  await saveAndClose(phone);
  await layla('invited', 2);
  await phone.tap(/layla/);
  await phone.tap(t('team.remove'));
  await saveAndClose(phone, t('common.remove'));
  await layla('removed', 2);
  await phone.snap('team');
  await phone.tap(/layla/);
  await saveAndClose(phone, t('team.bringBack'));
  await layla('invited', 2);

  await phone.open('/settings/branches');
  await phone.tap(/Harbour/);
  await phone.tap(t('common.archived'), 'checkbox');
  await phone.snap('branch-dialog');
  await saveAndClose(phone);
  await onServer(shop.owner, 'branches').toContainEqual(expect.objectContaining({ name: 'Harbour', archived: true }));
});

test('thresholds keep what was typed through a bad value and a lost connection @bilingual', async ({ shop }) => {
  const phone = await shop.ownerPhone();
  await phone.open('/settings/thresholds');
  const fill = (name, value) => phone.fill(t(`thresholds.${name}.label`), value);
  await fill('maxDiscountPct', '٧٫٠٧');
  await fill('cashStepMinor', '0.25');
  await fill('dayStartHour', '24');
  await fill('cashVarianceMinor', '20');
  await fill('maxVoidsPerShift', '1');
  await fill('minYieldPct', '101');
  await fill('wasteAlertPct', '2,5');
  await phone.tap(t('thresholds.blindCount.label'), 'checkbox');
  await phone.tap(t('common.save'));
  await phone.sees(t('fieldErrors.atMost', { limit: 23 }));
  await phone.sees(t('fieldErrors.atMost', { limit: 100 }));
  await phone.snap('thresholds');

  await fill('dayStartHour', '4');
  await fill('minYieldPct', '48');
  await phone.setOffline(true);
  await phone.tap(t('common.save'));
  await phone.tap(t('thresholds.fromTomorrow'));
  await phone.sees(t('failures.NO_CONNECTION'));
  await phone.setOffline(false);
  await phone.tap(t('common.save'));
  await phone.tap(t('thresholds.fromTomorrow'));
  await onServer(shop.owner, 'settings').toMatchObject([
    {
      maxDiscountPct: 7.07,
      cashStepMinor: 25,
      dayStartHour: 4,
      cashVarianceMinor: 2000,
      maxVoidsPerShift: 1,
      minYieldPct: 48,
      wasteAlertPct: 2.5,
      blindCount: true,
    },
  ]);
});

test("a cashier's settings are language and account alone, whatever address they type", async ({ shop }) => {
  const phone = await shop.cashierPhone();
  for (const route of ['/settings/team', '/settings/thresholds', '/purchases', '/inventory/opening']) {
    await phone.open(route);
    await expect(phone.role('button', t('home.newSale'))).toBeVisible();
  }
  await phone.open('/settings');
  await phone.sees(CASHIER_NAME);
  await expect(phone.page.getByRole('button')).toHaveText([
    /.*/,
    new RegExp(t('auth.signOut')),
    new RegExp(t('settings.deleteAccount')),
  ]);
  await phone.snap('settings-cashier');
  await phone.tap('العربية', 'radio');
  await phone.tap('تسجيل الخروج');
  await phone.sees('أرسل لي الرمز');
});
