import { t } from '../../mobile/locales';
import type { Phone } from './phone';

/** On any screen that prompts for a shift. */
export async function openShift(phone: Phone, float: string): Promise<void> {
  await phone.fill(t('shifts.float'), float);
  await phone.tap(t('shifts.open'));
  await phone.role('button', t('shifts.open')).waitFor({ state: 'hidden' });
}
