import { expect } from '@playwright/test';
import { t } from '../../mobile/locales';
import type { Phone } from './phone';

/** On any screen that prompts for a shift. */
export async function openShift(phone: Phone, float: string): Promise<void> {
  await phone.fill(t('shifts.float'), float);
  await phone.tap(t('shifts.open'));
  await phone.role('button', t('shifts.open')).waitFor({ state: 'hidden' });
}

/** A label with its figure, in a section or a totals strip. */
export function seesFigure(phone: Phone, label: string, value: string): Promise<void> {
  const shown = value.startsWith('−') || value.startsWith('+') ? `\u2066${value}\u2069` : value;
  const name = `${label}: ${shown}`;
  return expect(phone.role('group', name).or(phone.role('button', name)).last()).toBeVisible();
}

/** From a shift's screen. */
export async function moveCash(phone: Phone, kind: 'payIn' | 'payOut', amount: string, reason: string): Promise<void> {
  await phone.tap(t(`shifts.moves.${kind}`));
  await phone.fill(t('common.amount'), amount);
  if (kind === 'payOut') await phone.tap(t('shifts.destinations.other'), 'radio');
  await phone.fill(t('common.reason'), reason);
  await phone.tap(t('common.save'));
  await phone.role('dialog', t(`shifts.moves.${kind}`)).waitFor({ state: 'hidden' });
}
