import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { book, createTable, type TableShape } from './createTable';

const STAMP = 'createdBy createdAt day';
const PULLED = 'version';
const BY_DAY = 'day createdAt';
// A list's filter needs the list's order in its index, or SQLite would rather walk all the days than sort.
const listedBy = (...filters: string[]): string[] => [BY_DAY, ...filters.map((filter) => `${filter} ${BY_DAY}`)];
const ENTRY = { text: `kind refId? date method? shiftId? voidReason? ${STAMP}`, integer: 'amountMinor changeMinor' };
const PARTY = { text: 'name phone?', integer: 'balanceMinor', indexes: [PULLED] };

const members = book({ text: 'userId? email role branchIds status invitedAt removedAt?', indexes: [PULLED, 'userId'] });

const TABLES: Record<string, TableShape> = {
  heads: { text: 'businessId', integer: 'version epoch', key: 'businessId' },
  appliedCommands: { text: 'businessId clientId userId appliedAt', key: 'businessId clientId' },
  refusedAttempts: { text: 'businessId clientId error refusedAt', key: 'businessId clientId' },
  photos: { text: 'businessId id mediaType sha256 createdBy createdAt', integer: 'sizeBytes', key: 'businessId id' },
  backups: {
    text: 'businessId id clientId kind createdBy? createdAt',
    integer: 'sizeBytes version seq',
    key: 'businessId id',
  },
  sentInvitations: { text: 'businessId id sentAt', key: 'businessId id' },
  users: { text: 'id email createdAt', key: 'email', indexes: ['id'] },
  signInCodes: {
    text: 'id email networkAddress codeHash createdAt',
    integer: 'triesLeft',
    key: 'id',
    indexes: ['email', 'networkAddress', 'createdAt'],
  },
  tokens: { text: 'tokenHash userId businessId? lastUsedAt', key: 'tokenHash', indexes: ['userId'] },

  business: book({ text: 'name currency timeZone ownerId createdAt deletionRequestedAt?' }),
  settings: book({
    text: 'minYieldPctByAnimal scaleLabels',
    integer: 'cashVarianceMinor maxVoidsPerShift cashStepMinor dayStartHour blindCount',
    real: 'maxDiscountPct minYieldPct wasteAlertPct minCutYieldPct?',
  }),
  branches: book({ text: 'name', integer: 'archived' }),
  members: { ...members, indexes: [...(members.indexes ?? []), 'email'] },
  products: book({
    text: 'name unit plu?',
    integer: 'priceMinor lowStockQty archived used deleted',
    indexes: [PULLED],
  }),
  pastTerms: book({ text: 'values' }),
  suppliers: book(PARTY),
  customers: book(PARTY),
  supplierEntries: book({ ...ENTRY, text: `supplierId ${ENTRY.text}`, indexes: [PULLED, `supplierId ${BY_DAY}`] }),
  customerEntries: book({
    ...ENTRY,
    text: `customerId ${ENTRY.text}`,
    indexes: [PULLED, `customerId ${BY_DAY}`, 'shiftId'],
  }),
  reversals: book({ text: `refId reason ${STAMP}` }),

  stockLevels: book({
    text: 'branchId productId lastCountAt? lastReceiptId?',
    integer: 'qty valueMinor avgCostMinor timesSold undoneSinceReceipt',
    indexes: [PULLED],
  }),
  receipts: book({ text: 'previousId?', integer: 'unitCostMinor avgBeforeMinor undone' }),
  movements: book({
    text: `branchId productId kind refId reason? photoFileId? ${STAMP}`,
    integer: 'qty unitCostMinor costMinor correctionMinor',
    indexes: listedBy('branchId productId'),
  }),
  adjustments: book({
    text: `kind branchId toBranchId? productId reason photoFileId? ${STAMP}`,
    integer: 'qty',
    indexes: [PULLED, ...listedBy('branchId', 'productId')],
  }),
  purchases: book({
    text: `branchId supplierId? lines voidReason? ${STAMP}`,
    integer: 'totalMinor',
    indexes: [PULLED, ...listedBy('branchId', 'supplierId')],
  }),
  batches: book({
    text: `branchId supplierId animalType cuts photoFileId? notes status voidReason? ${STAMP}`,
    integer: 'headCount liveWeightG carcassWeightG costMinor',
    indexes: [PULLED, ...listedBy('branchId', 'supplierId')],
  }),
  cutLists: book({ text: 'cuts' }),
  conversions: book({ text: `branchId inputs outputs ${STAMP}`, indexes: [PULLED, ...listedBy('branchId')] }),

  sales: book({
    text: `branchId shiftId code lines tenders method customerId? status voidReason? voidedBy? voidedAt? clientId ${STAMP}`,
    integer: 'number roundingMinor totalMinor refundedMinor late',
    indexes: [PULLED, ...listedBy('branchId', 'createdBy', 'shiftId', 'code')],
  }),
  saleCounters: book({ integer: 'lastNumber' }),
  returns: book({
    text: `saleId branchId shiftId lines method reason ${STAMP}`,
    integer: 'refundMinor late',
    indexes: [PULLED, ...listedBy('branchId', 'createdBy', 'shiftId', 'saleId')],
  }),
  shifts: book({
    text: 'branchId cashierId day openedAt status totals closedAt? closedDay? closedBy? closeNote? denominations',
    integer: 'openingFloatMinor countedCashMinor? expectedCashMinor? varianceMinor? firstVarianceMinor? lateCashMinor',
    indexes: [PULLED, 'day openedAt', 'status day openedAt'],
  }),
  strayTotals: book({ text: 'totals' }),
  drawerMoves: book({
    text: `branchId shiftId cashierId kind reason voidReason? ${STAMP}`,
    integer: 'amountMinor late',
    indexes: [PULLED, ...listedBy('branchId', 'cashierId', 'shiftId')],
  }),
  expenses: book({
    text: `branchId shiftId? category note voidReason? ${STAMP}`,
    integer: 'amountMinor',
    indexes: [PULLED, ...listedBy('branchId', 'createdBy', 'shiftId')],
  }),

  alerts: book({
    text: 'branchId rule refType refId severity facts status note? createdAt day',
    indexes: [PULLED, ...listedBy('status')],
  }),
  rejections: book({
    text: 'clientId type at payload error createdBy createdAt status note?',
    indexes: [PULLED, 'status'],
  }),
  dayTotals: book({
    text: 'branchId day',
    integer:
      'revenueMinor cogsMinor expensesMinor wasteMinor countCorrectionMinor costCorrectionMinor cashVarianceMinor saleCount soldG wastedG receivedG wasteAlerted',
    indexes: [PULLED],
  }),
  productDays: book({ text: 'branchId day productId', integer: 'qty revenueMinor cogsMinor' }),
  sellerDays: book({ text: 'branchId day userId', integer: 'revenueMinor saleCount soldG', indexes: [PULLED] }),
};

export function firstRelease(engine: Engine): Migration {
  return {
    async up(db) {
      for (const [table, shape] of Object.entries(TABLES)) await createTable(db, engine, table, shape);
    },
  };
}
