import type { AnimalType, Payload } from '@butcher/domain';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../server/src/testing/apiUser';
import { t } from './fixtures';
import type { Phone } from './phone';

export interface TypedAnimal {
  supplier: string;
  animal: AnimalType;
  liveKg: string;
  carcassKg: string;
  cost: string;
}

export function addPricedProduct(
  owner: ApiUser,
  name: string,
  priceMinor: number,
  unit: 'kg' | 'piece' = 'kg',
): Promise<Payload<'product.save'>> {
  return owner.run('product.save', { id: randomUUID(), name, unit, priceMinor, lowStockQty: 0 });
}

/** Fills the top of the batch form, adding the supplier in place. */
export async function fillAnimal(phone: Phone, typed: TypedAnimal): Promise<void> {
  await phone.tap(`${t('batches.supplier')}: ${t('common.choose')}`);
  await addInPlace(phone, typed.supplier);
  await phone.tap(t('common.save'));
  await phone.role('button', `${t('batches.supplier')}: ${typed.supplier}`).waitFor();
  await phone.tap(t(`common.animals.${typed.animal}`), 'radio');
  await phone.fill(t('batches.liveWeight'), typed.liveKg);
  await phone.fill(t('batches.carcassWeight'), typed.carcassKg);
  await phone.fill(t('batches.cost'), typed.cost);
}

/** In an open list of choices. */
export async function addInPlace(phone: Phone, name: string): Promise<void> {
  await phone.fill(t('common.search'), name);
  await phone.tap(t('common.addNamed', { name }));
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
