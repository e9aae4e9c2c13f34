import type { Payload, PushItem } from '@butcher/domain';
import { productPayload, salePayload, testId, type NewProduct } from '@butcher/domain/testing';
import type { TestServer } from './testServer';

type Goods = Parameters<typeof salePayload>[1];

export interface Till extends Awaited<ReturnType<TestServer['openShop']>> {
  lamb: NewProduct;
  shift: Payload<'shift.open'>;
  sale(goods?: Goods, overrides?: Partial<PushItem>): PushItem;
  sell(count: number): Promise<PushItem[]>;
}

/** A shop with a tonne of lamb at 40.00, and its cashier's open shift. A sale is 100 g unless told otherwise. */
export async function openTill(server: TestServer): Promise<Till> {
  const shop = await server.openShop();
  const { owner, cashier, branchId } = shop;
  const lamb = await owner.run('product.save', productPayload());
  await owner.run('purchase.record', {
    id: testId(),
    branchId,
    lines: [{ productId: lamb.id, qty: 1e6, costMinor: 1e6 }],
  });
  const shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  const sale: Till['sale'] = (goods = [[lamb, 100]], overrides) =>
    cashier.item('sale.record', salePayload(shift, goods), overrides);
  async function sell(count: number): Promise<PushItem[]> {
    const items = Array.from({ length: count }, () => sale());
    await cashier.pushAll(items);
    return items;
  }
  return { ...shop, lamb, shift, sale, sell };
}
