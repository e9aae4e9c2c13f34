import type { AnimalType } from '@butcher/domain';
import { addInPlace } from './dialogSteps';
import { t } from './fixtures';
import type { Phone } from './phone';

export interface TypedAnimal {
  supplier: string;
  animal: AnimalType;
  liveKg: string;
  carcassKg: string;
  cost: string;
}

/** Fills the top of the batch form, adding the supplier in place. */
export async function fillAnimal(phone: Phone, typed: TypedAnimal): Promise<void> {
  await phone.tap(new RegExp(`^${t('batches.supplier')}: `));
  await addInPlace(phone, typed.supplier);
  await phone.tap(t('common.save'));
  await phone.role('button', `${t('batches.supplier')}: ${typed.supplier}`).waitFor();
  await phone.tap(t(`common.animals.${typed.animal}`), 'radio');
  await phone.fill(t('batches.liveWeight'), typed.liveKg);
  await phone.fill(t('batches.carcassWeight'), typed.carcassKg);
  await phone.fill(t('batches.cost'), typed.cost);
}

export function weigh(phone: Phone, name: string, kg: string): Promise<void> {
  return phone.fill(t('cutEditor.weightOf', { name }), kg);
}

export async function addLine(
  phone: Phone,
  list: 'cuts' | 'byProducts' | 'inputs' | 'outputs',
  name: string,
  kg: string,
): Promise<void> {
  await phone.tap(t(`cutEditor.${list}.add`));
  await phone.page.getByRole('dialog').getByText(name, { exact: true }).click();
  await weigh(phone, name, kg);
}
