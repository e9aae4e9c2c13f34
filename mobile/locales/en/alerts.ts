export const alerts = {
  empty:
    'Nothing needs your attention. Low yields, cash variances, unusual patterns and other warning signs appear here by themselves.',
  nonePast: 'None yet. An alert moves here when you resolve it.',
  status: { open: 'Open', reviewed: 'Reviewed', dismissed: 'Dismissed' },
  severity: { high: 'High', low: 'Low' },
  openRecord: 'See the record',
  resolve: 'Resolve',
  markAs: 'Mark as',
  hints: {
    reviewed: 'You have looked into it.',
    dismissed: 'It was a false alarm, and such days will count as usual. Say why.',
  },
  notRestocked: 'Not all the goods went back into stock.',
  otherMethod: 'The money did not go back the way it came.',
  rules: {
    lowYield: {
      title: 'Low yield',
      text: '{{animalType}}: the carcass was {{yieldPct}} of the live weight, under the minimum of {{limitPct}}.',
    },
    lowCutYield: {
      title: 'Low cutting yield',
      text: '{{animalType}}: the cuts were {{yieldPct}} of the carcass, under the minimum of {{limitPct}}.',
    },
    cashVariance: {
      title: 'Cash variance',
      short: 'The drawer was {{gapMinor}} short at the close. The limit is {{limitMinor}}.',
      over: 'The drawer was {{gapMinor}} over at the close. The limit is {{limitMinor}}.',
    },
    manyVoids: {
      title: 'Many voids',
      text: 'Voided sales in one shift reached {{voidCount}}. The limit is {{limit}}.',
      withChanges:
        'Voids and changes away from cash in one shift reached {{voidCount}}, of which changes: {{cashChangeCount}}. The limit is {{limit}}.',
    },
    belowCost: {
      title: 'Sold below cost',
      text: '{{product}} was sold at {{unitPriceMinor}}, under its cost of {{unitCostMinor}}.',
    },
    negativeStock: {
      title: 'Stock below zero',
      text: 'More {{product}} went out than the books held, which left {{leftQty}}.',
    },
    highWaste: {
      title: 'High waste',
      text: 'In 7 days {{wastedG}} was wasted of {{receivedG}} received, over the limit of {{limitPct}}.',
      nothingIn:
        'In 7 days {{wastedG}} was wasted and nothing was received. The limit is {{limitPct}} of what comes in.',
    },
    outsideShift: {
      title: 'Outside a shift',
      sale: 'A sale of {{amountMinor}} arrived when its shift was not open.',
      return: 'A return of {{amountMinor}} arrived when its shift was not open.',
      expense: 'An expense of {{amountMinor}} arrived when its shift was not open.',
      repayment: 'A repayment of {{amountMinor}} arrived when its shift was not open.',
      drawerMove: 'A pay-in or pay-out of {{amountMinor}} arrived when its shift was not open.',
      lateVoid: 'A sale of {{amountMinor}} was voided after its shift had closed.',
      uncounted:
        'A shift that should hold {{amountMinor}} closed without a count, because a second one was opened from another phone.',
      payback: 'An advance of {{amountMinor}} was paid back when its shift was not open.',
      lateRetender: 'The payment of a sale of {{amountMinor}} was changed after its shift had closed.',
      deposit: 'A deposit of {{amountMinor}} arrived when its shift was not open.',
    },
    staleTerms: {
      title: 'Sold on earlier terms',
      product: '{{product}} was sold offline after it was taken off sale.',
      price:
        '{{product}} was sold offline on its earlier price of {{listPriceMinor}}. The price had changed to {{priceMinor}}.',
      discount:
        '{{product}} was sold offline at {{unitPriceMinor}}, a larger discount than the new limit of {{limitPct}}.',
      cashStep: 'An offline sale was rounded by {{roundingMinor}}, on an earlier cash step.',
    },
    cashierReturn: { title: 'Return by a cashier', text: 'A cashier refunded {{refundMinor}} ({{method}}).' },
    cashierPayOut: {
      title: 'Cash paid out',
      text: '{{amountMinor}} was paid out of the drawer: {{reason}}',
      payback: 'Staff paid {{amountMinor}} of an advance back to {{reason}}.',
      deposit: 'Staff gave {{amountMinor}} of a deposit back to {{reason}} ({{method}}).',
    },
    oddRefund: {
      title: 'Refund differs from the books',
      text: 'A till that was offline handed back {{paidOutMinor}}. By the books it should have been {{dueMinor}}.',
    },
    wrongClock: {
      title: "A till's clock was wrong",
      beforeJoining:
        'Offline work came dated {{stampedAt}}, before this cashier joined. It was booked at the time it arrived.',
      beforeLastSync:
        'Offline work came dated {{stampedAt}}, although that phone had synced since. It was booked at that date: check that it is true.',
    },
    highExpenses: {
      title: 'Expenses above the usual',
      text: "Expenses from {{person}}'s drawer came to {{amountMinor}}.",
    },
    repeatedVoids: {
      title: 'Repeated voids',
      text: "In {{person}}'s shifts, sales that were voided or changed away from cash came to {{amountMinor}} ({{recordCount}} in all).",
    },
    highDiscounts: {
      title: 'Discounts above the usual',
      text: "Discounts in {{person}}'s shifts came to {{amountMinor}}.",
    },
    emptiedBaskets: {
      title: 'Baskets emptied',
      text: "In {{person}}'s shifts, baskets worth {{amountMinor}} were priced and then emptied ({{recordCount}} in all).",
    },
    removedLines: {
      title: 'Lines removed',
      text: "In {{person}}'s shifts, lines worth {{amountMinor}} were weighed and then removed ({{recordCount}} in all).",
    },
    strangersCredit: {
      title: 'Credit to new customers',
      text: '{{amountMinor}} that {{person}} sold on credit is still owed by customers whom staff added and you have not confirmed.',
    },
    transferRepayments: {
      title: 'Debts repaid by transfer',
      text: '{{person}} recorded repayments of {{amountMinor}} by transfer, which you have not ticked off yet.',
    },
    cashlessGap: {
      title: 'Card or transfers short',
      text: "In {{person}}'s shifts, the terminal and the transfers showed {{amountMinor}} less than was rung up, and the drawer was not over by that much.",
    },
    cashlessShare: {
      title: 'Little paid in cash',
      text: "In {{person}}'s shifts, {{amountMinor}} was rung up as card or transfer, and no total was entered to check it against.",
    },
    steadyShortage: {
      title: 'Short again and again',
      text: "{{person}}'s drawer was short by {{amountMinor}} in all, over shifts that each stayed under the limit ({{recordCount}} of them). Up to {{limitMinor}} would have passed.",
    },
    personalWaste: {
      title: 'Waste above the usual',
      text: 'Waste that {{person}} recorded would have sold for {{amountMinor}}.',
    },
    stockLoss: {
      title: 'Meat missing at counts',
      text: 'Counts found goods missing that would have sold for {{amountMinor}}. Only {{person}} had shifts since the count before.',
      anyone:
        'Counts found goods missing that would have sold for {{amountMinor}}. Several people worked in between; a count at each hand-over would tell their shifts apart.',
    },
    moneyMissing: {
      title: 'Money did not arrive',
      text: 'You marked {{amountMinor}} as not arrived, of the transfers and pay-outs that {{person}} recorded.',
    },
    moneyUnconfirmed: {
      title: 'Money not confirmed',
      text: 'Transfers and pay-outs of {{amountMinor}} that {{person}} recorded should have arrived by now, and are not ticked off.',
    },
    floatMismatch: {
      title: 'Hand-over differs',
      text: '{{fromPerson}} left {{leftMinor}} in the drawer, and {{person}} started with {{floatMinor}}.',
    },
    overCreditLimit: {
      title: 'Over the credit limit',
      text: "An offline sale took the customer's debt to {{owedMinor}}. Their limit is {{limitMinor}}.",
    },
    depositUsedTwice: {
      title: 'Order settled twice',
      text: 'An offline phone used {{amountMinor}} of a deposit that was no longer there. The customer now owes it.',
      noDeposit: 'This order was collected on two phones. Check that the goods left twice.',
    },
    lowCutShare: {
      title: 'A prime cut is short',
      text: '{{animalType}}: {{product}} was {{sharePct}} of the carcass, where {{usualPct}} is usual here. That is about {{missingG}}, worth {{amountMinor}}.',
    },
    stockShortage: {
      title: 'Stock missing',
      text: 'A count found {{countedQty}} of {{product}}, where the books had {{bookQty}}. What is missing cost {{amountMinor}}.',
      several:
        'Products short by more than {{limitPct}}: {{productCount}}, which cost {{amountMinor}}. The largest is {{product}}, with {{countedQty}} where the books had {{bookQty}}.',
    },
    closedPeriodChanged: {
      title: 'Closed books changed',
      text: 'Late records changed the books through {{throughDay}}.',
    },
    openingStockTwice: {
      title: 'Opening stock may be doubled',
      text: 'Opening stock worth {{amountMinor}} came from an offline phone, but {{product}} already had stock. Reverse it if it is the same meat.',
    },
  },
  againstTakings: 'That is {{sharePct}} of their takings. About {{usualPct}} is usual, so this is {{stakeMinor}} more.',
  againstBranch:
    "That is {{sharePct}} of the branch's takings. About {{usualPct}} is usual, so this is {{stakeMinor}} more.",
  otherProducts: 'Other products like it: {{products}}.',
  alike: 'The largest of {{alerts}} like it.',
  earlier: 'Earlier: {{words}}',
  openRecords: 'See the records',
  hideRecords: 'Hide the records',
  showMore: 'Show more ({{records}})',
  chooseSeveral: 'Resolve several',
  choose: 'Choose',
  chooseAll: 'Choose all',
  resolveChosen: 'Resolve ({{cards}})',
  resolveMany: 'Resolve {{alerts}} alerts',
  confirming: {
    title: 'To confirm',
    cashWaiting: 'Cash waiting',
    transfersWaiting: 'Transfers waiting',
    lists: { waiting: 'Waiting', answered: 'Answered' },
    empty: {
      waiting:
        'Nothing is waiting. Transfers, cash that staff take to the safe, the bank, you or a supplier, and new credit customers appear here.',
      answered: 'None yet. Your latest answers are listed here, and can be taken back.',
    },
    kinds: {
      safe: 'Cash to the safe',
      bank: 'Cash to the bank',
      owner: 'Cash to the owner',
      supplier: 'Cash to a supplier',
      transfer: 'Transfer',
      newCustomer: 'New credit customer',
    },
    arrived: 'Arrived',
    missing: 'Did not arrive',
    notPaid: 'Was not paid',
    known: 'I know them',
    confirmed: 'Confirmed',
    bookTo: 'Book to {{name}}',
    chooseSupplier: 'Choose the supplier',
    otherSupplier: 'Another supplier',
    seeAccount: 'See the account',
    takeBack: 'Take the answer back',
  },
  putRight: 'Closed by itself: the figures were put right.',
  reopen: 'Reopen',
  andMore: 'Sales like it: {{sales}} in all.',
  changedBy: {
    revenueMinor: 'Revenue: {{amount}}.',
    resultMinor: 'Result: {{amount}}.',
    vatDueMinor: 'VAT due: {{amount}}.',
    stockMinor: 'Stock: {{amount}}.',
    depositsMinor: 'Deposits held: {{amount}}.',
    customersMinor: 'Owed by customers: {{amount}}.',
    suppliersMinor: 'Owed to suppliers: {{amount}}.',
  },
};
