import { t } from './fixtures';
import type { Phone } from './phone';

const openPicker = (phone: Phone, label: string): Promise<void> => phone.tap(new RegExp(`^${label}: `));

export async function choosePreset(phone: Phone, preset: string): Promise<void> {
  await openPicker(phone, t('periods.title'));
  await phone.tap(preset, 'radio');
}

export async function chooseBranch(phone: Phone, branch: string): Promise<void> {
  await openPicker(phone, t('common.branch'));
  await phone.page.getByRole('dialog').getByText(branch, { exact: true }).click();
}

export async function choosePeriod(phone: Phone, days: { from?: string; to?: string }): Promise<void> {
  await openPicker(phone, t('periods.title'));
  for (const end of ['to', 'from'] as const)
    if (days[end])
      await phone.page
        .getByLabel(t(`common.${end}`), { exact: true })
        .last()
        .fill(days[end]);
  await phone.tap(t('common.done'));
}
