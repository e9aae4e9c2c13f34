import { t } from './fixtures';
import type { Phone } from './phone';

/** On the set-up form. */
export async function pickRiyal(phone: Phone): Promise<void> {
  await phone.tap(new RegExp(`^${t('auth.currency')}: `));
  await phone.page.getByRole('dialog').getByText('(SAR)').click();
}
