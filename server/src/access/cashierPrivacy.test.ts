import { RULES, saleCode } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';

const SECRET_FIELD = /cost|cogs|profit|supplier|yield|waste|correction|receipt|^valueMinor$|^ownerId$/i;

let server;
/** Every answer that the cashier got, and every answer that the owner got to the same reads. */
const heard = { cashier: [], owner: [] };
/** Ids, words and amounts that only others may know, each under what it is. */
const secrets = {};

/** Every field's name and every value in the answers. */
function contentsOf(answers) {
  const [fields, values] = [new Set(), new Set()];
  JSON.stringify(answers, (field, value) => {
    fields.add(field);
    if (typeof value !== 'object') values.add(String(value));
    return value;
  });
  return { fields: [...fields], values: [...values] };
}

function secretsIn(answers) {
  const { values } = contentsOf(answers);
  const holds = (secret) =>
    typeof secret === 'number' ? values.includes(String(secret)) : values.some((value) => value.includes(secret));
  return Object.keys(secrets).filter((name) => holds(secrets[name]));
}

/** Every GET route that the server publishes, with every id that exists and every filter that a list takes. */
async function readEverything(client, ids, filters) {
  const answers = [];
  for (const [path, { get }] of Object.entries(server.api.swagger().paths)) {
    // The exports are files, which `routeAccess.test.ts` shows to be the owner's alone.
    if (!get || /^\/(openapi|exports\/(workbook|journal))/.test(path)) continue;
    const taken = filters.filter(([name]) => get.parameters?.some((parameter) => parameter.name === name));
    const queries = ['', ...taken.map(([name, value]) => `&${name}=${value}`)];
    const urls = path.includes('{id}')
      ? ids.map((id) => path.replace('{id}', id))
      : queries.map((query) => `${path}?from=2027-01-01&to=2027-12-31${query}`);
    for (const url of urls) answers.push((await client.get(url)).body);
  }
  return answers;
}

beforeAll(async () => {
  server = await TestServer.start();
  const { owner, cashier, branchId } = await server.openShop();
  const { cashier: colleague } = await server.hire(owner, [branchId]);
  let cursor;
  async function book(by, type, payload = {}) {
    const booked = { id: testId(), branchId, reason: 'As noted', ...payload };
    const [result] = await by.push(by.item(type, booked));
    expect(result, type).toMatchObject({ status: 'applied' });
    // A phone pulls after every change, and must not glimpse anything on the way.
    const page = await cashier.pull(cursor);
    cursor = page.cursor;
    heard.cashier.push(page);
    return booked;
  }

  const harbour = await book(owner, 'branch.save', { name: 'Secret harbour' });
  const lamb = await book(owner, 'product.save', productPayload());
  const kilo = { productId: lamb.id, qty: 1000 };
  const supplier = await book(owner, 'supplier.save', { name: 'Secret farm', openingBalanceMinor: 424_243 });
  const supplierId = supplier.id;
  const { id: customerId } = await book(owner, 'customer.save', { name: 'Corner Grill' });
  const batch = await book(owner, 'batch.record', {
    ...{ supplierId, animalType: 'sheep', headCount: 2, liveWeightG: 100_000, carcassWeightG: 50_000 },
    ...{ costMinor: 172_840, cuts: [{ productId: lamb.id, weightG: 40_000 }], notes: 'Secret batch' },
  });
  const purchase = await book(owner, 'purchase.record', { supplierId, lines: [{ ...kilo, costMinor: 4321 }] });
  await book(owner, 'stock.convert', { inputs: [kilo], outputs: [kilo] });
  await book(owner, 'stock.transfer', { ...kilo, toBranchId: harbour.id, reason: 'Secret transfer' });

  const theirs = await book(colleague, 'shift.open', { openingFloatMinor: 77_777 });
  const theirSale = await book(colleague, 'sale.record', {
    ...salePayload(theirs, [[lamb, 1000]], 'credit'),
    customerId,
  });
  const inTheirs = { shiftId: theirs.id, amountMinor: 1313, method: 'cash' };
  await book(colleague, 'expense.record', { ...inTheirs, category: 'Secret ice' });
  await book(colleague, 'customer.repay', { ...inTheirs, customerId });
  await book(colleague, 'stock.waste', { ...kilo, reason: 'Secret waste' });

  const mine = await book(cashier, 'shift.open', { openingFloatMinor: 10_000 });
  const inMine = { shiftId: mine.id, amountMinor: 500, method: 'cash' };
  const giveBack = (by, shift, sale, reason = 'As noted') =>
    book(by, 'sale.return', {
      ...{ saleId: sale.id, shiftId: shift.id, method: 'cash', reason },
      lines: [{ saleLineId: sale.lines[0].id, qty: 500, restock: false }],
    });
  const mySale = await book(cashier, 'sale.record', salePayload(mine, [[lamb, 1000]]));
  await book(cashier, 'sale.void', { id: (await book(cashier, 'sale.record', salePayload(mine, [[lamb, 1000]]))).id });
  await giveBack(cashier, mine, theirSale);
  await giveBack(colleague, theirs, mySale, 'Secret return');
  await book(cashier, 'stock.waste', kilo);
  await book(cashier, 'expense.record', { ...inMine, category: 'Bags' });
  await book(cashier, 'customer.repay', { ...inMine, customerId });
  await book(owner, 'supplier.pay', { ...inMine, supplierId, date: '2027-01-06' });
  const rent = await book(owner, 'expense.record', { ...inMine, category: 'Secret rent' });
  await book(owner, 'entry.reverse', { refId: rent.id, reason: 'Secret reversal' });
  await book(colleague, 'shift.close', { id: theirs.id, countedCashMinor: 66_666, closeNote: 'Secret close' });
  await colleague.push(colleague.item('sale.void', { id: testId(), reason: 'Secret rejection' }, { offline: true }));

  // Commands that are refused for many different reasons. Their results are all that is kept, not the payloads.
  const tooMuch = { ...kilo, qty: 9e7 };
  const reason = 'Trying';
  const refused = [
    ...Object.keys(RULES).flatMap((type) =>
      [batch, theirs, purchase].map((payload) => cashier.item(type, { ...payload, ...tooMuch, reason })),
    ),
    cashier.item('sale.record', salePayload(mine, [[lamb, tooMuch.qty]])),
    cashier.item('sale.record', salePayload(mine, [[lamb, 1000, 1]]), { offline: true }),
    cashier.item('sale.record', salePayload(theirs, [[lamb, 1000]])),
    cashier.item('sale.void', { id: theirSale.id, reason }),
    cashier.item('shift.close', { id: theirs.id, countedCashMinor: 0 }),
    cashier.item('shift.close', { id: mine.id, countedCashMinor: 0 }),
    cashier.item('drawer.move', { id: testId(), ...inTheirs, direction: 'out', reason }),
  ];
  heard.refusals = (await cashier.push(...refused)).filter((result) => result.error);

  const ownerLists = await readEverything(owner, [], []);
  const ids = contentsOf(ownerLists).values.filter((value) => /^[0-9a-f-]{36}(:\w+)?$/.test(value));
  const filters = [
    ['branchId', harbour.id],
    ['shiftId', theirs.id],
    ['cashierId', colleague.session.userId],
    ['saleId', mySale.id],
    ['code', saleCode(theirSale.id)],
    ['supplierId', supplierId],
    ['productId', lamb.id],
  ];
  heard.owner = [...ownerLists, ...(await readEverything(owner, [supplierId], []))];
  heard.cashier.push(...(await readEverything(cashier, ids, filters)));

  Object.assign(secrets, {
    typedWords: 'Secret',
    unitCost: 4321,
    batchCost: batch.costMinor,
    supplierDebt: supplier.openingBalanceMinor,
    theirFloat: theirs.openingFloatMinor,
    theirCount: 66_666,
    theirExpense: inTheirs.amountMinor,
    supplierId,
    batchId: batch.id,
    purchaseId: purchase.id,
    otherBranchId: harbour.id,
    theirShiftId: theirs.id,
    colleagueId: colleague.session.userId,
    ownerId: owner.session.userId,
  });
  heard.theirSaleId = theirSale.id;
});
afterAll(() => server.stop());

test("the search finds every secret in the owner's answers, so it would find one in the cashier's", () => {
  expect(secretsIn(heard.owner)).toEqual(Object.keys(secrets));
  expect(contentsOf(heard.owner).fields.filter((field) => SECRET_FIELD.test(field))).toContain('avgCostMinor');
});

test("no pull, list or record holds a cost, a supplier, another branch or another person's shift", () => {
  expect(heard.cashier).toContainEqual({ data: [expect.objectContaining({ id: heard.theirSaleId })], next: null });
  expect(contentsOf(heard.cashier).fields.filter((field) => SECRET_FIELD.test(field))).toEqual([]);
  expect(secretsIn(heard.cashier)).toEqual([]);
});

test('no refusal holds one either', () => {
  const errors = heard.refusals.map((result) => result.error);
  expect(errors.map((error) => error.code)).toEqual(
    expect.arrayContaining(['FORBIDDEN', 'NOT_ENOUGH_STOCK', 'DISCOUNT_TOO_HIGH', 'NOTE_REQUIRED', 'NOT_FOUND']),
  );
  expect(contentsOf(errors).fields.filter((field) => SECRET_FIELD.test(field))).toEqual([]);
  // NOT_FOUND names the id that the cashier sent.
  expect(secretsIn(errors.filter((error) => error.code !== 'NOT_FOUND'))).toEqual([]);
});
