import { expect, type Locator } from '@playwright/test';
import { t } from '../../mobile/locales';
import type { Phone } from './phone';
import { openShift } from './shiftSteps';

/** From Home, with no shift open yet. */
export async function openTill(phone: Phone, float = '100'): Promise<void> {
  await phone.tap(t('home.newSale'));
  await openShift(phone, float);
}

export function tile(phone: Phone, name: string): Locator {
  return phone.role('button', new RegExp(`^${name}, `));
}

export async function pressKeys(phone: Phone, keys: string): Promise<void> {
  for (const key of keys) await phone.tap(key === '.' ? t('till.point') : key);
}

export async function addToBasket(phone: Phone, name: string, keys: string): Promise<void> {
  await tile(phone, name).click();
  // A piece raises no keypad until its line is tapped.
  const line = phone.page.locator('[aria-live=polite]').filter({ hasText: name }).last();
  await line.waitFor();
  if (keys && !(await phone.role('button', '0').isVisible())) await line.click();
  await pressKeys(phone, keys);
}

export function seesTotal(phone: Phone, lines: number, amount: string): Promise<void> {
  const label = lines > 0 ? t('till.totalOf', { count: lines }) : t('common.total');
  return expect(phone.role('button', `${label}: ${amount}`)).toBeVisible();
}

/** At the till: one product, paid exactly. It resolves once the till is ready for the next customer. */
export async function ringSale(
  phone: Phone,
  name: string,
  keys: string,
  method: 'cash' | 'card' = 'cash',
): Promise<void> {
  await addToBasket(phone, name, keys);
  await phone.tap(t(`common.methods.${method}`));
  await phone.role('button', t('receipt.print')).waitFor();
}

/** As a scanner types it. */
export async function scan(phone: Phone, code: string, end: 'Enter' | 'Tab' = 'Enter'): Promise<void> {
  await phone.page.keyboard.type(code);
  await phone.page.keyboard.press(end);
}

export async function chooseCustomer(phone: Phone, typed: string, name: string): Promise<void> {
  await phone.tap(t('till.chooseCustomer'));
  await phone.fill(t('common.search'), typed);
  await phone.page.getByRole('dialog').getByText(name, { exact: true }).click();
}
