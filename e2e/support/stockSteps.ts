import type { Rows } from '@butcher/domain';
import { randomUUID } from 'node:crypto';
import { productPayload } from '../../domain/src/testing';
import type { ApiUser } from '../../server/src/testing/apiUser';
import { expect, t } from './fixtures';
import type { Phone } from './phone';

/** Puts 20 kg of Lamb leg, bought for 600.00, into the branch. Resolves to the product's id. */
export async function stockLambLeg(
  { owner, branchId }: { owner: ApiUser; branchId: string },
  supplierId?: string,
): Promise<string> {
  const { id: productId } = await owner.run('product.save', productPayload({ lowStockQty: 5000 }));
  const lines = [{ productId, qty: 20_000, costMinor: 60_000 }];
  await owner.run('purchase.record', { id: randomUUID(), branchId, supplierId, lines });
  return productId;
}

/** Waits for a collection on the server to come to a state. */
export function onServer(client: ApiUser, collection: keyof Rows): ReturnType<typeof expect.poll> {
  return expect.poll(async () => ((await client.pull()).changes as Record<string, unknown>)[collection]);
}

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
