// Named one by one, so that the app runs a module when it first needs it. `export *` would run them all at start-up.
export * from './models';
export { balanceAfterPaying, standingOf, totalBalances } from './accounts/balances';
export { creditRefusal } from './accounts/creditLimit';
export { owingSince } from './accounts/debtAge';
export {
  ACCOUNT_RECORDS,
  detailOf,
  statementOf,
  type AccountLine,
  type EntryDetail,
  type Statement,
} from './accounts/statement';
export { groupAlerts, groupOf, stakeOf, type AlertGroup } from './alerts/alertGroups';
export { closedByItself } from './alerts/raiseAlert';
export { type BooksView, type Collection, type RowKey, type Rows, type Write } from './books/collections';
export { RULES, type Command, type CommandType, type Payload } from './books/commands';
export { decide, invalidInput, parseCommand, type Outcome, type ParsedCommand } from './books/decide';
export { type Circumstances } from './books/draft';
export { fields, linesOf } from './books/fields';
export { LIMITS } from './books/limits';
export { MemoryBooks } from './books/memoryBooks';
export { idsNamedBy, rowMadeBy, rowsNamedBy, shiftOf } from './books/namedRows';
export { businessSetupSchema, openingBooks, type BusinessSetup } from './books/openingBooks';
export { REFUSALS, type Refusal } from './books/refusal';
export {
  KEPT_BY_RESTORE,
  recreation,
  ROLLBACK_COUNTS,
  SET_ASIDE_BY_RESTORE,
  setAsideId,
  type BackupDetail,
} from './books/restoring';
export { type Rule } from './books/rule';
export { timeOrderedId } from './books/timeOrderedId';
export { Turns } from './books/turns';
export { Worksheet } from './books/worksheet';
export { barcodeKey, barcodeSchema, productWithBarcode } from './catalog/barcodes';
export { hasOwnStock, isOnSale, priceFor, PRODUCT_DEFAULTS, stockIdOf } from './catalog/productKinds';
export { pluSchema, saveProduct } from './catalog/productRules';
export { retiredOfCustomer, retiredOfProduct, retiredOfSettings, retireTerms, type Term } from './catalog/retiredTerms';
export { confirmsName, searchable, searchIn, searchKey } from './catalog/searchKey';
export { shortNames } from './catalog/shortNames';
export { compareText } from './catalog/textOrder';
export { hasLapsed, oldestAskedDay, supplierNamedIn } from './confirmations/confirmationRules';
export { confirmationId } from './confirmations/listForOwner';
export { openingLine, takesOpeningStock } from './firstDay/openingStock';
export { priceChangedBy } from './firstDay/priceChange';
export {
  starterCommands,
  starterCutsOf,
  type ChosenCut,
  type RepeatableCommand,
  type StarterCut,
} from './firstDay/starterCuts';
export {
  fieldsOfImport,
  IMPORT_LIMITS,
  importChoicesSchema,
  missingColumns,
  PARTY_FIELDS,
  PRODUCT_FIELDS,
  type FileFault,
  type ImportAction,
  type ImportChoices,
  type ImportColumns,
  type ImportedParty,
  type ImportedPartyValues,
  type ImportedProduct,
  type ImportedProductValues,
  type ImportedRow,
  type ImportField,
  type ImportKind,
  type ImportNote,
  type ImportPreview,
  type ImportProblem,
  type ImportResult,
  type RowFault,
} from './imports/importContract';
export { importTotalMinor } from './imports/importTotal';
export { CLOSED_FIGURES, reportClosedChange } from './ledger/closedPeriod';
export { addToCorrection } from './ledger/corrections';
export { post } from './ledger/post';
export { postingsOf, type Account, type Posting, type UnitOf } from './ledger/postings';
export { Totals } from './ledger/totals';
export { addFigures, mulDiv, percentOf, sumBy } from './money/arithmetic';
export { currencyDecimals, currencyOfLocale, isCurrency, otherCurrencies, USUAL_CURRENCIES } from './money/currency';
export { amountFor, gramsOf, perUnit, QTY_DECIMALS } from './money/quantity';
export { decimalText, readTypedNumber, westernDigits, type TypedNumber } from './money/typedNumber';
export { netCost, vatIn, vatRateOf, withoutVat } from './money/vat';
export { orderDays, type OrderDay } from './orders/promisedStock';
export { blankDayTotals, dayTotalsId, sellerDayId, TAKINGS_TOTALS, totalIdsOf } from './reports/dailyTotals';
export { daysBetween, firstOfMonth, periodBefore, weekBefore, type DayRange } from './reports/periods';
export {
  largestProfitFirst,
  profitLoss,
  REPORTED_BATCH_FIELDS,
  REPORTED_TOTALS,
  takingsOf,
  type BranchDayTotals,
  type ProfitLoss,
  type ReportScope,
  type ShopWorth,
} from './reports/profitLoss';
export { revenueTrend } from './reports/revenueTrend';
export { roundScale } from './reports/roundScale';
export { profitLines, vatLines, worthLines, type ProfitLine, type VatLine, type WorthLine } from './reports/statement';
export { approve, approvedTerms, type Approval } from './sales/approval';
export {
  addLine,
  addProduct,
  addWeight,
  asEntered,
  basketOfOrder,
  beyondStock,
  changeLine,
  chooseField,
  emptyBasket,
  pressKey,
  removeLine,
  selectLine,
  withCustomer,
  type Basket,
  type EntryField,
} from './sales/basket';
export {
  isOutdated,
  MAX_LINE_QTY,
  pricedFor,
  quotedTo,
  readLine,
  type BasketLine,
  type LineFault,
  type ReadLine,
} from './sales/basketLine';
export {
  billSwampedBy,
  lowestAllowedPrice,
  priceRefusal,
  roundToCashStep,
  saleCode,
  tenderedBy,
} from './sales/pricing';
export { onAccount, splitRefund } from './sales/refunds';
export {
  checkedLabel,
  layoutThatReads,
  lineFromLabel,
  looksLikeLabel,
  readScaleLabel,
  valueDigits,
} from './sales/scaleLabels';
export { likelyHanded, settle, type Offer, type Settlement, type Unsettled } from './sales/tender';
export { basketTallySchema, NO_BASKETS, tallyOfRemoval } from './shifts/baskets';
export { cashierFigures, type CashierFigures } from './shifts/cashierFigures';
export { cashlessChecks, cashlessVariance, type CashlessCheck } from './shifts/cashless';
export { denominationsTotal, denominationValues } from './shifts/denominations';
export { CASH_TERMS, cashEffect, EMPTY_SHIFT_TOTALS, exceedsVarianceLimit, expectedCash } from './shifts/expectedCash';
export { concernsShift, salesMatchingVariance } from './shifts/likelyCauses';
export { shiftEntries, type ShiftEntry, type ShiftTerm } from './shifts/shiftEntries';
export {
  amendedFigure,
  cashTakings,
  countVariance,
  isCashIn,
  isCounted,
  lastCount,
  leftInDrawer,
  sentToSafe,
  settledTotals,
  settledVariance,
  shiftTakings,
} from './shifts/shiftFigures';
export { implausibleHeadWeightG, USUAL_YIELD_PCT } from './slaughter/animals';
export {
  batchFigures,
  dressingFigures,
  pooledDressing,
  type BatchFigures,
  type Dressing,
  type SupplierYield,
} from './slaughter/batchFigures';
export { conversionLossG, implausibleConversion, inputsCostMinor } from './slaughter/conversionFigures';
export { sharingPrice, withCostShares, worthOf } from './slaughter/costShares';
export { sampleOf, SAMPLES_KEPT } from './slaughter/cutLists';
export { cutMargin, previewMargins, totalMargin, type CutMargin, type Margin } from './slaughter/margins';
export { boughtWeightG } from './slaughter/takeFromLot';
export { sharePctOf, usualYields, type UsualYields } from './slaughter/usualYields';
export { isLowYield, stockedQty, weightFaults } from './slaughter/weights';
export { bookCosts, settleLevel, type TimelineEnd } from './stock/bookCosts';
export { costTimelines, CostWalk, type PlacedMove } from './stock/costWalk';
export { holdingAfter, isSettled, NOTHING_HELD, passesCostOn, unwalked, type Holding } from './stock/holding';
export { isLowStock, stockLevelId, stockLevelOf } from './stock/levels';
export { collectionBehind, isStockRecord, movesOf, STOCK_RECORDS, type StockRecord } from './stock/moves';
export { undoingOf } from './stock/moveStock';
export { AFTER_ALL, byPosition, momentAt, momentOf, positionIn } from './stock/position';
export { bookedQty, countedMinor } from './stock/shortage';
export { FLOW_COLUMNS, stockFlows, type MovedSum, type StockFlow } from './stock/stockFlow';
export { LONGEST_COUNT_MS } from './stock/takeStock';
export { saleAsOnReceipt } from './sync/cashierSees';
export {
  COSTED_COLLECTIONS,
  DAY_COLLECTIONS,
  isOneOf,
  oldestAccountDay,
  oldestHeldDay,
  OPEN_COLLECTIONS,
  RECENT_COLLECTIONS,
  RECENT_COMMANDS,
  SHIFT_COLLECTIONS,
  STATE_COLLECTIONS,
  SYNCED_COLLECTIONS,
  type SyncedCollection,
} from './sync/localCopy';
export {
  pushItemSchema,
  type Approver,
  type Changes,
  type ListPage,
  type PullPage,
  type PushItem,
  type PushResult,
  type SignedIn,
} from './sync/protocol';
export { maySeeCollection, seesOthers, visibleRow, withHiddenAsBlank } from './sync/visibility';
export { nameFromEmail } from './team/memberName';
export { can, worksIn, type Permission } from './team/permissions';
export { scaleLabelLayoutSchema, settingsSchema } from './team/settingsRules';
export { addDays, businessDay, DAY_MS, isTimeZone, wallClock } from './time/businessDay';
export { timeAmongCounts, timeOnDay, type Happening, type PastCount } from './time/placing';
export { clockOf, dayAt } from './time/shopClock';
export { EVIDENCE_DAYS, type CountFinding, type Evidence } from './watch/evidence';
export { watchBranch } from './watch/watchBranch';
