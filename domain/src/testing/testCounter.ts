import type { Payload } from '../books/commands';
import type { DayTotals, Sale, TenderMethod } from '../models';
import { expectedCash } from '../shifts/expectedCash';
import { salePayload, testId } from './commandBuilders';
import { TestShop } from './testShop';

/** A shop ready to sell: 20 kg of lamb bought at 30.00 and listed at 40.00, a customer, and the cashier's open shift. */
export class TestCounter extends TestShop {
  readonly lamb = this.addProduct();
  readonly purchase = this.addStock(this.lamb, 20_000, 60_000);
  readonly customerId = this.run('customer.save', { id: testId(), name: 'Salem' }).id;
  readonly till = this.openShift();
  readonly asCashier = { by: this.cashier };
  readonly offline = { by: this.cashier, offline: true };

  lambSale(grams: number, unitPriceMinor?: number, method?: TenderMethod): Payload<'sale.record'> {
    return { ...salePayload(this.till, [[this.lamb, grams, unitPriceMinor]], method), customerId: this.customerId };
  }

  sell(grams: number, unitPriceMinor?: number, method?: TenderMethod): Payload<'sale.record'> {
    return this.run('sale.record', this.lambSale(grams, unitPriceMinor, method), this.asCashier);
  }

  closeTill(): void {
    this.run('shift.close', { id: this.till.id, countedCashMinor: this.drawerMinor() }, this.asCashier);
  }

  sale({ id }: { id: string }): Sale | undefined {
    return this.books.get('sales', id);
  }

  drawerMinor(shift: { id: string } = this.till): number {
    const row = this.shift(shift);
    return row ? expectedCash(row) : 0;
  }

  owedMinor(): number | undefined {
    return this.books.get('customers', this.customerId)?.balanceMinor;
  }

  dayTotals(day = '2027-01-06'): DayTotals | undefined {
    return this.books.get('dayTotals', `${day}:${this.branchId}`);
  }
}
