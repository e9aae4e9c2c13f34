import { tapAndConfirm } from './dialogSteps';
import { expect, t } from './fixtures';
import type { Phone } from './phone';
import { addToBasket } from './saleSteps';
import { seesFigure } from './shiftSteps';

/** Backs out of whatever is open, as a person would, so that no reload hides a stale figure. */
export async function goToTab(phone: Phone, name: string): Promise<void> {
  const [tab, back] = [phone.role('tab', name), phone.role('button', t('common.back'))];
  await expect(async () => {
    if (await back.isVisible()) await back.click({ timeout: 2000 });
    expect(await tab.isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 15_000 });
  await tab.click();
}

export async function openFromMore(phone: Phone, entry: string): Promise<void> {
  await goToTab(phone, t('menu.more'));
  await phone.tap(entry);
}

export async function switchBranch(phone: Phone, name: string): Promise<void> {
  await goToTab(phone, t('home.title'));
  await phone.tap(t('menu.switchBranch'));
  await phone.tap(name);
  await phone.role('heading', name).waitFor();
}

/** Regaining the network makes a phone sync at once, instead of at its next poll. */
export async function reconnect(phone: Phone): Promise<void> {
  await phone.setOffline(true);
  await phone.role('button', new RegExp(t('banner.offline', { pending: '\\d+' }))).waitFor();
  const pulled = phone.page.waitForResponse(/\/sync\?/);
  await phone.setOffline(false);
  await (await pulled).finished();
}

/** At the till. `choose` picks or adds the customer in the open list. */
export async function sellOnCredit(
  phone: Phone,
  product: string,
  keys: string,
  choose: () => Promise<void>,
): Promise<void> {
  await addToBasket(phone, product, keys);
  await phone.tap(t('till.otherPayment'));
  await phone.tap(new RegExp(`^${t('payment.customer')}`));
  await choose();
  await phone.tap(t('payment.complete'));
  await phone.role('button', t('receipt.print')).waitFor();
}

export async function payFromDrawer(phone: Phone, category: string, amount: string): Promise<void> {
  await goToTab(phone, t('menu.shift'));
  await phone.tap(t('shifts.moves.expense'));
  await phone.fill(t('common.amount'), amount);
  await phone.tap(category, 'radio');
  await phone.tap(t('common.save'));
  await phone.role('button', t('closing.start')).waitFor();
}

export async function seesExpectedCash(phone: Phone, amount: string): Promise<void> {
  await goToTab(phone, t('menu.shift'));
  await seesFigure(phone, t('shifts.expected'), amount);
}

/** From the Shift tab. */
export async function closeShift(phone: Phone, counted: string, verdict: string, note?: string): Promise<void> {
  await phone.tap(t('closing.start'));
  await phone.fill(t('shifts.counted'), counted);
  if (note) await phone.fill(t('common.note'), note);
  await tapAndConfirm(phone, t('closing.close'));
  await seesFigure(phone, t('shifts.variance'), verdict);
}
