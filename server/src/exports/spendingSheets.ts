import {
  isCashIn,
  netCost,
  percentOf,
  type Account,
  type Expense,
  type Lot,
  type PaymentMethod,
  type Posting,
  type Purchase,
  type SlaughterBatch,
} from '@butcher/domain';
import type { PostedRecord } from './periodBooks';
import type { Column, Sheet, SheetMaker } from './sheetParts';
import { sayExpense, type Word } from './workbookWords';

interface Bill {
  costMinor: number;
  vatMinor?: number;
}

function billColumns<Item>(maker: SheetMaker, billOf: (item: Item) => Bill): Column<Item>[] {
  return [
    ['total', 'money', (item) => billOf(item).costMinor],
    ...maker.ifVat<Item>(
      ['vat', 'money', (item) => billOf(item).vatMinor ?? 0],
      ['withoutVat', 'money', (item) => netCost(billOf(item))],
    ),
  ];
}

/** A row for each line of a purchase, and for each lot of live animals. */
export function purchasesSheet(maker: SheetMaker): Sheet {
  type Item = { bought: Purchase | Lot; line: Purchase['lines'][number] };
  function linesOf({ collection, row }: PostedRecord): Item[] {
    if (collection === 'purchases' && !row.voidReason) return row.lines.map((line) => ({ bought: row, line }));
    if (collection !== 'lots' || row.voidReason) return [];
    return [{ bought: row, line: { ...row, productId: row.id, qty: row.headCount } }];
  }
  return maker.recordList('purchases', linesOf, [
    ...maker.placeColumns<Item>(({ bought }) => bought),
    ['supplier', 'name', ({ bought }) => maker.nameIn('suppliers', bought.supplierId) ?? maker.say('openingStock')],
    ...maker.goodsColumns<Item>(({ line }) => line),
    ...billColumns<Item>(maker, ({ line }) => line),
  ]);
}

/** A lot's animals are among the purchases already, so their cost has a column of its own. */
export function batchesSheet(maker: SheetMaker): Sheet {
  const standing = ({ collection, row }: PostedRecord): SlaughterBatch[] =>
    collection === 'batches' && !row.voidReason ? [row] : [];
  const hasLots = [...maker.directory.products.values()].some(({ isLot }) => isLot);
  const fromLot: Column<SlaughterBatch> = ['fromLot', 'money', ({ lotId, costMinor }) => (lotId ? costMinor : null)];
  return maker.recordList('batches', standing, [
    ...maker.placeColumns<SlaughterBatch>((batch) => batch),
    ['supplier', 'name', ({ supplierId }) => maker.nameIn('suppliers', supplierId)],
    ['animal', 'text', ({ animalType }) => maker.say(animalType)],
    ['heads', 'count', ({ headCount }) => headCount],
    ['liveKg', 'qty', ({ liveWeightG }) => liveWeightG / 1000],
    ['carcassKg', 'qty', ({ carcassWeightG }) => carcassWeightG / 1000],
    ['yieldPct', 'percent', ({ carcassWeightG, liveWeightG }) => percentOf(carcassWeightG, liveWeightG)],
    ...billColumns<SlaughterBatch>(maker, (batch) => (batch.lotId ? { costMinor: 0 } : batch)),
    ...(hasLots ? [fromLot] : []),
    ['note', 'name', ({ notes }) => notes],
  ]);
}

export function expensesSheet(maker: SheetMaker): Sheet {
  const standing = ({ collection, row }: PostedRecord): Expense[] =>
    collection === 'expenses' && !row.voidReason ? [row] : [];
  return maker.recordList('expenses', standing, [
    ...maker.placeColumns<Expense>((expense) => expense),
    ['category', 'name', ({ category }) => sayExpense(category, maker.language)],
    ...billColumns<Expense>(maker, ({ amountMinor, vatMinor }) => ({ costMinor: amountMinor, vatMinor })),
    ['note', 'name', ({ note }) => note],
  ]);
}

/** Each column adds up to the report's line of the same name, so a correction that is a gain is positive. */
export function lossesSheet(maker: SheetMaker): Sheet {
  type Loss = 'waste' | 'countCorrections' | 'costCorrections';
  type Item = { account: Account; amountMinor: number; stock: Posting; reason: string | null };
  const columnSigns: [Loss, 1 | -1][] = [
    ['waste', 1],
    ['countCorrections', -1],
    ['costCorrections', -1],
  ];
  // The stock's side of a movement comes just before the other, and has its product and quantity.
  const lossesOf = ({ row, postings }: PostedRecord): Item[] =>
    postings.flatMap(({ account, amountMinor }, index) => {
      const stock = postings[index - 1];
      if (!stock || !columnSigns.some(([loss]) => loss === account) || !(amountMinor || stock.qty)) return [];
      return { account, amountMinor, stock, reason: 'reason' in row ? row.reason : null };
    });
  return maker.recordList('losses', lossesOf, [
    ...maker.placeColumns<Item>(({ stock }) => stock.occasion),
    ...maker.goodsColumns<Item>(({ stock: { productId = '', qty = 0 } }) => ({ productId, qty })),
    ...columnSigns.map(([loss, sign]): Column<Item> => [
      loss,
      'money',
      (item) => (item.account === loss ? sign * item.amountMinor : null),
    ]),
    ['reason', 'name', ({ reason }) => reason],
  ]);
}

interface Payment {
  day: string;
  branchId?: string;
  kind: Word;
  name: string | undefined;
  method: PaymentMethod;
  /** Negative for money going out. */
  inMinor: number;
}

/** Money that moved other than by a sale, a return or an expense. */
export function paymentsSheet(maker: SheetMaker): Sheet {
  // A pay-out that the owner has booked to a supplier is two records under one id.
  const listedIds = new Set<string>();
  const isFirstOf = (id: string): boolean => !listedIds.has(id) && !!listedIds.add(id);
  function paymentsOf({ collection, row }: PostedRecord): Payment[] {
    if ('voidReason' in row && row.voidReason) return [];
    if (collection === 'supplierEntries' && row.kind === 'payment' && row.method && isFirstOf(row.id)) {
      const name = maker.nameIn('suppliers', row.supplierId);
      return [{ day: row.day, kind: row.kind, name, method: row.method, inMinor: row.changeMinor }];
    }
    if (collection === 'customerEntries' && (row.kind === 'repayment' || row.kind === 'payback') && row.method) {
      const name = maker.nameIn('customers', row.customerId);
      return [{ day: row.day, kind: row.kind, name, method: row.method, inMinor: -row.changeMinor }];
    }
    if (collection === 'deposits' && row.kind !== 'advanced' && row.method) {
      const inMinor = row.kind === 'taken' ? row.amountMinor : -row.amountMinor;
      return [{ ...row, kind: row.kind, name: maker.nameIn('customers', row.customerId), method: row.method, inMinor }];
    }
    if (collection === 'drawerMoves' && (row.kind === 'payIn' || row.kind === 'payOut') && isFirstOf(row.id)) {
      const inMinor = isCashIn(row) ? row.amountMinor : -row.amountMinor;
      return [{ ...row, kind: row.kind, name: row.reason, method: 'cash', inMinor }];
    }
    return [];
  }
  return maker.recordList('payments', paymentsOf, [
    ...maker.placeColumns<Payment>((payment) => payment),
    ['kind', 'name', ({ kind }) => maker.say(kind)],
    ['name', 'name', ({ name }) => name],
    ['method', 'text', ({ method }) => maker.say(method)],
    ['moneyIn', 'money', ({ inMinor }) => (inMinor > 0 ? inMinor : null)],
    ['moneyOut', 'money', ({ inMinor }) => (inMinor < 0 ? -inMinor : null)],
  ]);
}
