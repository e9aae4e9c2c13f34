export const batches = {
  one: 'Slaughter batch',
  add: 'New batch',
  empty: 'No batches yet. Tap + to record an animal: its weights, its cost and the cuts it gave.',
  noMatches: 'No batch matches these filters.',
  listed: 'Batches listed',
  heads_one: '{{animal}}, {{count}} head',
  heads_other: '{{animal}}, {{count}} head',
  supplier: 'Supplier',

  animal: 'Animal',
  headCount: 'Head count',
  liveWeight: 'Live weight',
  carcassWeight: 'Carcass weight',
  cost: 'Purchase cost',
  notes: 'Notes',
  yieldOf: 'Yield · {{batch}}',
  yieldAgainst: 'Yield (min. {{limit}})',
  perLiveKg: 'Per kg live',
  perCarcassKg: 'Per kg carcass',
  cutYield: 'Cutting yield',
  unallocated: 'Unallocated',
  unallocatedNow: 'Unallocated {{weight}}',
  profitNow: 'Profit {{amount}}',
  lowYield: 'Low yield',
  lowCutYield: 'Low cutting yield',
  underLimit: 'The yield is under your {{limit}} minimum. Saving will raise an alert.',
  underCutLimit: 'The cutting yield is under your {{limit}} minimum. Saving will raise an alert.',
  outcome: 'Outcome',
  needsCut: 'Enter the weight of at least one cut.',
  doubtfulWeight:
    'That is {{weight}} a head, which is unusual ({{animal}}). Check the head count, and that the weights are in kilograms.',
  weightFlow: 'Where the weight went',
  purchase: 'Cost and profit',
  earlier: 'Beside earlier batches',
  thisOne: 'This batch',
  earlierAverage: 'Earlier average',
  noEarlier: 'There is no earlier batch of this animal to compare with.',
  correct: 'Correct batch',
  correctHint: 'Saving puts this in place of the old batch. What was sold from it is costed again.',
  correctReason: 'What was wrong',
  corrected: 'Corrected',
  seeReplacement: 'See the batch that replaced it',
  void: 'Void batch',
  voidEffect:
    'Stock, profit and what you owe the supplier become what they would have been without it. If it was only mistyped, correct it instead.',
  voidedBecause: 'Voided: {{reason}}',
  reenter: 'Enter again',
  reenterHint: 'Filled in from the voided batch. Its cuts are out of stock until you save this.',
  filters: {
    status: 'Status',

    standing: 'Not voided',
    anyDate: 'Any date',
    chosenDates: 'Chosen dates',
  },
};

export const cutEditor = {
  cuts: {
    title: 'Cuts',
    hint: 'Tap + beside a weight to add another tray to it. Blank rows are left out.',
    add: 'Add cut',
  },
  byProducts: {
    title: 'By-products',
    hint: 'Offal, head, hide: they share the cost, but are not part of the carcass.',
    add: 'Add by-product',
  },
  inputs: { title: 'Taken from stock', hint: 'What you are cutting up or mincing.', add: 'Add from stock' },
  outputs: { title: 'Made from it', hint: 'These share its cost by their sales value.', add: 'Add what was made' },

  weightOf: 'Weight of {{name}}',
  piecesOf: 'Pieces of {{name}}',
  addWeighing: 'Add another weighing of {{name}}',
  removeWeighing: 'Remove the weighing of {{weight}}',
  inAll: '{{weight}} in all',
  remove: 'Remove {{name}}',
};

export const margins = {
  line: 'Cost {{cost}} · {{unitCost}} · {{margin}}',
  sellsAt: 'Sells at {{price}}',
  costs: 'Costs {{price}}',
  margin: 'Margin {{percent}}',
  loss: 'Loss of {{amount}}',
  noPrice: 'No price',
  value: "Value at today's prices",
  cost: 'Cost',
  profit: 'Expected profit',
};

export const conversions = {
  title: 'Conversions',
  one: 'Conversion',
  add: 'New conversion',
  empty: 'No conversions yet. Tap + when you break a side into cuts or turn trim into mince.',
  onHand: '{{qty}} in stock',
  lost: 'Weight lost',
  gained: 'What was made weighs {{weight}} more than what was taken.',
  reverseHint: 'Stock and profit become what they would have been without it.',
  needsBoth: 'Enter what you took from stock, and what you made from it.',
  doubtful: 'That is {{made}} made from {{taken}}, which is unlikely. Check that the weights are in kilograms.',
};

export const supplierYields = {
  title: 'Yield by supplier',
  open: 'By supplier',
  intro: 'What a kilogram of carcass cost you from each supplier, in all branches. The cheapest comes first.',
  empty: 'No batches in this period. Record a batch, and its supplier appears here.',
  cheapest: 'Cheapest',
  yield: 'Yield {{percent}}',
  live: 'Live {{price}}',
  basis: 'Batches: {{batches}}, head: {{heads}}',
};

export const yieldLimits = {
  title: 'Yield thresholds',
  general: 'Minimum yield',
  generalHint: 'Carcass ÷ live weight. A batch under it raises an alert.',
  byAnimal: 'By animal',
  byAnimalHint: 'Leave one blank to use the minimum above. A normal sheep or goat is often under 55%.',
  usual: 'Usually {{range}}',
  about: 'Usually about {{percent}}',
  cutting: 'Minimum cutting yield',
  cuttingHint: 'Cuts ÷ carcass. It shows meat missing after slaughter. Leave it blank for no alert.',
};
