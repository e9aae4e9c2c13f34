import type { Command } from '@butcher/domain';
import type { Deed } from './costModel';

/**
 * What commands that stand did to the stock, for the cost model. A batch has one cut and a conversion one product on
 * each side, so no cost is shared. `commands` are in the order in which they happened.
 */
export function deedsOf(commands: (Command & { day: string })[]): Deed[] {
  const sales = commands.flatMap(({ type, payload }) => (type === 'sale.record' ? [payload] : []));
  return commands.flatMap(({ type, payload, day }): Deed[] => {
    switch (type) {
      case 'purchase.record':
        return payload.lines.map((line) => ({ ...payload, ...line, day, is: 'delivery', cost: line.costMinor }));
      case 'batch.record':
        return payload.cuts.map((cut) => ({
          ...payload,
          ...cut,
          day,
          is: 'delivery',
          qty: cut.weightG,
          cost: payload.costMinor ?? 0,
        }));
      case 'sale.record':
        return payload.lines.map((line) => ({ ...payload, ...line, day, is: 'sale', lineId: line.id }));
      case 'sale.return':
        return payload.lines.map((line) => {
          const { branchId = '', lines = [] } = sales.find(({ id }) => id === payload.saleId) ?? {};
          const productId = lines.find(({ id }) => id === line.saleLineId)?.productId ?? '';
          return { ...line, branchId, productId, day, is: 'return', lineId: line.saleLineId };
        });
      case 'stock.waste':
        return [{ ...payload, day, is: 'waste' }];
      case 'stock.count':
        return [{ ...payload, day, is: 'count', counted: payload.countedQty ?? NaN }];
      case 'stock.transfer':
        return [{ ...payload, day, is: 'transfer' }];
      case 'stock.convert':
        return payload.inputs.flatMap((input) =>
          payload.outputs.map((output): Deed => ({
            ...payload,
            ...input,
            day,
            is: 'conversion',
            toProductId: output.productId,
            toQty: output.qty,
          })),
        );
      default:
        return [];
    }
  });
}
