import type { Rows, Sale } from '@butcher/domain';
import { productPayload, type NewProduct } from '@butcher/domain/testing';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../server/src/testing/apiUser';

type Shop = { owner: ApiUser; branchId: string };
type Product = NewProduct;

/** "Lamb leg" at 40.00 a kilogram, unless told otherwise. */
export function addProduct({ owner }: Shop, overrides: Partial<Product> = {}): Promise<Product> {
  return owner.run('product.save', productPayload({ id: randomUUID(), ...overrides }));
}

/** Adds a product, and 20 kg of it bought for 600.00 unless told otherwise. */
export async function stockProduct(
  shop: Shop,
  overrides?: Partial<Product>,
  { qty = 20_000, costMinor = 60_000, supplierId = null as string | null } = {},
): Promise<Product> {
  const product = await addProduct(shop, overrides);
  const lines = [{ productId: product.id, qty, costMinor }];
  await shop.owner.run('purchase.record', { id: randomUUID(), branchId: shop.branchId, supplierId, lines });
  return product;
}

/** Newest first. */
export async function listed<Row>(client: ApiUser, path: string): Promise<Row[]> {
  return (await client.get<{ data: Row[] }>(path)).body.data;
}

export function salesOnServer({ owner }: Shop): Promise<Sale[]> {
  return listed(owner, '/sales');
}

/** Waits for a collection on the server to come to a state. */
export function onServer(client: ApiUser, collection: keyof Rows): ReturnType<typeof expect.poll> {
  return expect.poll(async () => ((await client.pull()).changes as Record<string, unknown>)[collection]);
}
