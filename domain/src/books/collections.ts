import type * as models from '../models';

/** Every kind of row in one business's books. */
export interface Rows {
  business: models.Business;
  settings: models.Settings;
  branches: models.Branch;
  members: models.Member;
  products: models.Product;
  suppliers: models.Party;
  customers: models.Customer;
  lots: models.Lot;
  orders: models.Order;
  deposits: models.Deposit;
  takes: models.StockTake;
  vanLoads: models.VanLoad;
  stockLevels: models.StockLevel;
  cutLists: models.CutList;
  shifts: models.Shift;
  alerts: models.Alert;
  confirmations: models.Confirmation;
  rejections: models.Rejection;
  sales: models.Sale;
  returns: models.SaleReturn;
  expenses: models.Expense;
  drawerMoves: models.DrawerMove;
  batches: models.SlaughterBatch;
  conversions: models.Conversion;
  purchases: models.Purchase;
  adjustments: models.Adjustment;
  supplierEntries: models.SupplierEntry;
  customerEntries: models.CustomerEntry;
  dayTotals: models.DayTotals;
  sellerDays: models.SellerDay;
  movements: models.StockMovement;
  corrections: models.Correction;
  reversals: models.Reversal;
  productDays: models.ProductDay;
  pastTerms: models.PastTerms;
  saleCounters: models.SaleCounter;
  strayTotals: models.StrayTotals;
  setAside: models.SetAside;
  approvalKeys: models.ApprovalKey;
}

export type Collection = keyof Rows;
export type Write = { [C in Collection]: { collection: C; row: Rows[C] } }[Collection];

export type RowKey = readonly [collection: Collection, id: string];

/** What the rules may ask of the books. The server answers from its database, a phone from its local copy. */
export interface BooksView {
  get<C extends Collection>(collection: C, id: string): Rows[C] | undefined;
  /** Says which rows are about to be asked for, so that the server reads them together. */
  willRead(keys: RowKey[]): void;
  openShifts(): models.Shift[];
  members(): models.Member[];
  products(): models.Product[];
  /** Whether an active membership of any business holds the address. */
  isEmailInUse(email: string): boolean;
}
