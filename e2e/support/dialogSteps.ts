import { expect } from '@playwright/test';
import { t } from '../../mobile/locales';
import type { Phone } from './phone';

/** A trial click waits for the sheet to stop moving. */
export async function snapSheet(phone: Phone, name: string): Promise<void> {
  await phone.role('button', t('common.save')).click({ trial: true });
  await phone.snap(name);
}

/** Saves the open sheet or dialog, and waits for it to close. */
export async function saveAndClose(phone: Phone, button: string = t('common.save')): Promise<void> {
  await phone.tap(button);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

export async function reverseBecause(phone: Phone, reason: string): Promise<void> {
  await phone.fill(t('common.reason'), reason);
  await phone.snap('reverse-dialog');
  await saveAndClose(phone, t('reversal.reverse'));
  await phone.sees(t('reversal.reversed'));
}

/** Taps a button that asks first, then the same button in its dialog. */
export async function tapAndConfirm(phone: Phone, label: string): Promise<void> {
  await phone.tap(label);
  const dialog = phone.role('dialog', label);
  await dialog.getByRole('button', { name: label }).click();
  await dialog.waitFor({ state: 'hidden' });
}

/** In an open list of choices. */
export async function addInPlace(phone: Phone, name: string): Promise<void> {
  await phone.fill(t('common.search'), name);
  await phone.tap(t('common.addNamed', { name }));
}
