import { beforeEach, describe, expect, test } from 'vitest';
import { expectedCash } from '../shifts/expectedCash';
import { salePayload, testId, TestShop } from '../testing';

let shop, lamb, supplierId, customerId, shift, byCashier;

beforeEach(() => {
  shop = new TestShop();
  lamb = shop.addProduct();
  supplierId = shop.run('supplier.save', { id: testId(), name: 'Hill Farm', openingBalanceMinor: 100_000 }).id;
  customerId = shop.run('customer.save', { id: testId(), name: 'Corner Grill', openingBalanceMinor: 9000 }).id;
  shift = shop.openShift(50_000);
  byCashier = { by: shop.cashier };
});

const owedToSupplier = () => shop.books.get('suppliers', supplierId).balanceMinor;
const owedByCustomer = () => shop.books.get('customers', customerId).balanceMinor;
const drawer = () => expectedCash(shop.shift(shift));
const day = (date = '2027-01-06') => shop.books.get('dayTotals', `${date}:${shop.branchId}`);
const cash = (amountMinor, more) => ({ id: testId(), amountMinor, method: 'cash', ...more });
const payment = (amountMinor, more?) => cash(amountMinor, { supplierId, date: '2027-01-05', ...more });
const repayment = (amountMinor, more?) => cash(amountMinor, { customerId, shiftId: shift.id, ...more });
const expense = (amountMinor, more?) => cash(amountMinor, { branchId: shop.branchId, category: 'Ice', ...more });
const reversal = (record) => ({ id: testId(), refId: record.id, reason: 'Mistyped' });
const buy = (qty, costMinor) =>
  shop.run('purchase.record', {
    id: testId(),
    branchId: shop.branchId,
    supplierId,
    lines: [{ productId: lamb.id, qty, costMinor }],
  });

describe('suppliers and customers', () => {
  test('400 paid to a supplier owed 1,000 leaves 600, and paying more is an advance', () => {
    const { id } = shop.run('supplier.pay', payment(40_000));
    expect(owedToSupplier()).toBe(60_000);
    expect(shop.books.get('supplierEntries', id)).toMatchObject({ kind: 'payment', date: '2027-01-05' });
    shop.run('supplier.pay', payment(70_000));
    expect(owedToSupplier()).toBe(-10_000);
  });

  test('a purchase is owed to its supplier, and opening stock to nobody', () => {
    buy(1000, 3000);
    shop.addStock(lamb, 1000, 5000);
    expect(owedToSupplier()).toBe(103_000);
    expect(shop.level(lamb)).toMatchObject({ qty: 2000, avgCostMinor: 4000 });
  });

  test('only cash with a shift moves the drawer, and none of it is income or expense', () => {
    shop.run('supplier.pay', payment(1000));
    shop.run('supplier.pay', payment(2000, { shiftId: shift.id, method: 'card' }));
    shop.run('customer.repay', repayment(3000, { method: 'transfer' }), byCashier);
    expect(drawer()).toBe(50_000);
    shop.run('supplier.pay', payment(4000, { shiftId: shift.id }));
    shop.run('customer.repay', repayment(500), byCashier);
    expect([drawer(), owedToSupplier(), owedByCustomer()]).toEqual([46_500, 93_000, 5500]);
    expect(day()).toBeUndefined();
  });

  test('renaming keeps the balance and the phone', () => {
    shop.run('customer.save', { id: customerId, name: 'Grill', phone: '0500' });
    shop.run('customer.save', { id: customerId, name: ' Corner ' });
    expect(shop.books.get('customers', customerId)).toMatchObject({
      name: 'Corner',
      phone: '0500',
      balanceMinor: 9000,
    });
  });

  test('a payment to nobody, or one that takes a balance past the limit, changes nothing', () => {
    expect(shop.refusalOf('supplier.pay', payment(100, { supplierId: testId() }))).toBe('NOT_FOUND');
    shop.run('supplier.pay', payment(1e13));
    expect(shop.refusalOf('supplier.pay', payment(100_001))).toBe('INVALID');
    expect(owedToSupplier()).toBe(100_000 - 1e13);
  });

  test("a cashier's expense or repayment needs their own open shift", () => {
    const ownersShift = shop.openShift(0, shop.owner);
    expect(shop.refusalOf('expense.record', expense(100), byCashier)).toBe('NO_OPEN_SHIFT');
    expect(shop.refusalOf('customer.repay', repayment(100, { shiftId: ownersShift.id }), byCashier)).toBe('FORBIDDEN');
  });
});

describe('reversals', () => {
  test('a payment, a repayment, an expense and a pay-in each leave their balance, day and drawer, once', () => {
    const records = [
      shop.run('supplier.pay', payment(4000, { shiftId: shift.id })),
      shop.run('customer.repay', repayment(500), byCashier),
      shop.run('expense.record', expense(300, { shiftId: shift.id }), byCashier),
      shop.run('drawer.move', cash(70, { shiftId: shift.id, direction: 'in', reason: 'Coins' }), byCashier),
    ];
    expect([drawer(), day().expensesMinor]).toEqual([46_270, 300]);
    for (const record of records) {
      shop.run('entry.reverse', reversal(record));
      expect(shop.refusalOf('entry.reverse', reversal(record))).toBe('ALREADY_VOIDED');
    }
    expect([drawer(), day().expensesMinor, owedToSupplier(), owedByCustomer()]).toEqual([50_000, 0, 100_000, 9000]);
  });

  test('rent reversed a week later leaves the day on which it was recorded', () => {
    const rent = shop.run('expense.record', expense(90_000));
    shop.now = '2027-01-13T08:00:00.000Z';
    shop.run('entry.reverse', reversal(rent));
    expect([day().expensesMinor, day('2027-01-13')]).toEqual([0, undefined]);
  });

  test('an expense that never happened, reversed after the count, shows that the drawer was short', () => {
    const ice = shop.run('expense.record', expense(300, { shiftId: shift.id }), byCashier);
    shop.run('shift.close', { id: shift.id, countedCashMinor: 49_700 }, byCashier);
    shop.run('entry.reverse', reversal(ice));
    expect(shop.shift(shift)).toMatchObject({ expectedCashMinor: 49_700, varianceMinor: 0, lateCashMinor: 300 });
    expect(day()).toMatchObject({ expensesMinor: 0, cashVarianceMinor: -300 });
  });

  test('a purchase mistyped at ten times its cost and partly sold is undone, and the sale costs what it would have without it', () => {
    buy(10_000, 30_000);
    const mistyped = buy(10_000, 300_000);
    shop.run('sale.record', salePayload(shift, [[lamb, 2000]]), byCashier);
    shop.run('entry.reverse', reversal(mistyped));
    expect(shop.level(lamb)).toMatchObject({ qty: 8000, avgCostMinor: 3000, valueMinor: 24_000 });
    expect(day()).toMatchObject({ cogsMinor: 6000, costCorrectionMinor: 0, receivedG: 10_000 });
    expect(owedToSupplier()).toBe(130_000);
  });

  test('an opening balance and a sale cannot be reversed', () => {
    buy(1000, 3000);
    const sale = shop.run('sale.record', salePayload(shift, [[lamb, 1000]]), byCashier);
    for (const record of [shop.books.all('supplierEntries')[0], sale])
      expect(shop.refusalOf('entry.reverse', reversal(record))).toBe('NOT_FOUND');
  });
});
