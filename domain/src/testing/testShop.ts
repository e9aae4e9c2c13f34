import type { CommandType, Payload } from '../books/commands';
import { decide, parseCommand, type Outcome } from '../books/decide';
import { MemoryBooks } from '../books/memoryBooks';
import { openingBooks } from '../books/openingBooks';
import type { Actor, Alert, AlertRule, Shift, StockLevel } from '../models';
import { stockLevelOf } from '../stock/levels';
import { productPayload, testId, type NewProduct, type SoldProduct } from './commandBuilders';
import { costWholeHistory } from './costWholeHistory';

interface RunOptions {
  by?: Actor;
  offline?: boolean;
  at?: string;
}

/** One business in memory, with an owner, a cashier and a clock that tests set. */
export class TestShop {
  readonly books = new MemoryBooks();
  readonly branchId = testId();
  readonly owner: Actor = { businessId: testId(), userId: testId(), role: 'owner', branchIds: [] };
  readonly cashier: Actor = { ...this.owner, userId: testId(), role: 'cashier', branchIds: [this.branchId] };
  readonly manager: Actor = { ...this.cashier, userId: testId(), role: 'manager' };
  now = '2027-01-06T08:00:00.000Z';
  private arrivals = 0;

  constructor(currency = 'SAR', timeZone = 'Asia/Riyadh') {
    const founding = { ...this.owner, branchId: this.branchId, email: 'owner@example.com', now: this.now };
    this.books.apply(openingBooks({ name: 'Shop', currency, timeZone, branchName: 'Main' }, founding));
  }

  attempt<Type extends CommandType>(type: Type, payload: Payload<Type>, options: RunOptions = {}): Outcome {
    const { by = this.owner, offline = false, at = this.now } = options;
    const parsed = parseCommand(type, payload);
    if (!parsed.ok) return parsed;
    const outcome = decide(this.books, by, parsed.command, {
      clientId: testId(),
      at,
      offline,
      arrivedAt: this.now,
      arrival: ++this.arrivals,
      newId: testId,
      ...(by.role !== 'owner' && {
        tenure: { joinedAt: null, managerUntil: null, formerBranches: [], syncedAt: null },
      }),
    });
    if (outcome.ok) this.books.apply(outcome.writes);
    if (outcome.ok && outcome.writes.some(({ row }) => 'stale' in row && row.stale)) costWholeHistory(this.books);
    return outcome;
  }

  /** The refusal's code, or null if the command was applied. */
  refusalOf<Type extends CommandType>(type: Type, payload: Payload<Type>, options?: RunOptions): string | null {
    const outcome = this.attempt(type, payload, options);
    return outcome.ok ? null : outcome.refusal.code;
  }

  run<Type extends CommandType, Given extends Payload<Type>>(type: Type, payload: Given, options?: RunOptions): Given {
    const outcome = this.attempt(type, payload, options);
    if (!outcome.ok) throw new Error(`${type} was refused: ${JSON.stringify(outcome.refusal)}`);
    return payload;
  }

  addProduct(overrides?: Partial<NewProduct>): NewProduct {
    return this.run('product.save', productPayload(overrides));
  }

  addStock(product: SoldProduct, qty: number, costMinor: number): Payload<'purchase.record'> {
    return this.run('purchase.record', {
      id: testId(),
      branchId: this.branchId,
      lines: [{ productId: product.id, qty, costMinor }],
    });
  }

  openShift(openingFloatMinor = 0, by = this.cashier): Payload<'shift.open'> {
    return this.run('shift.open', { id: testId(), branchId: this.branchId, openingFloatMinor }, { by });
  }

  level(product: { id: string }): StockLevel {
    return stockLevelOf(this.books, this.branchId, product.id);
  }

  shift({ id }: { id: string }): Shift | undefined {
    return this.books.get('shifts', id);
  }

  alerts(rule: AlertRule): Alert[] {
    return this.books.all('alerts').filter((alert) => alert.rule === rule);
  }
}
