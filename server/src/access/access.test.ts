import { RULES } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { subscribe } from 'node:diagnostics_channel';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';
import { photoForm } from '../testing/photoUpload';
import { CALLERS, openStaffedShop } from '../testing/staffedShop';

// What each caller gets, in the order of CALLERS: owner, cashier, other branch, removed, other business, nobody.
// For the other business, `ok` means that it acted on its own books; the test proves that it touched none of ours.
const outcomes = (owner, cashier, otherBranch, otherBusiness) => [
  owner,
  cashier,
  otherBranch,
  'MEMBER_REMOVED',
  otherBusiness,
  'UNAUTHENTICATED',
];
const all = (outcome) => CALLERS.map(() => outcome);
const ANYONE = all('ok');
const ANY_MEMBER = outcomes('ok', 'ok', 'ok', 'ok');
const ANY_OWNER = outcomes('ok', 'FORBIDDEN', 'FORBIDDEN', 'ok');
const OUR_STAFF = outcomes('ok', 'ok', 'ok', 'NOT_FOUND');
const OUR_BRANCH = outcomes('ok', 'ok', 'FORBIDDEN', 'NOT_FOUND');
const OUR_OWNER = outcomes('ok', 'FORBIDDEN', 'FORBIDDEN', 'NOT_FOUND');
const BRANCH_LIST = outcomes('ok', 'ok', 'FORBIDDEN', 'ok');
const ANY_TOKEN = ['ok', 'ok', 'ok', 'ok', 'ok', 'UNAUTHENTICATED'];

const record = (name) => (shop) => ({ id: shop.ids[name] });
const ofBranch = ({ branchId }) => ({ query: { branchId } });
const body = (payload) => () => ({ payload });
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const SETUP = { name: 'Second shop', currency: 'SAR', timeZone: 'UTC', branchName: 'Main' };

const ownersBackup = async ({ callers }) => ({ id: (await callers.owner.post('/backups')).body.id });
const cashiersPhoto = async ({ callers }) => (await callers.cashier.post('/files', photoForm(testId()))).body;

/** A new route is one line: who may call it, and how. `id` fills the path, and the rest goes to Fastify's `inject`. */
const ROUTES = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'POST /auth/request': [ANYONE, () => ({ payload: { email: `${testId()}@example.com` } })],
  'POST /auth/verify': [all('UNAUTHENTICATED'), body({ email: 'guess@example.com', code: '00000000' })],
  'POST /auth/sign-out': [ANY_TOKEN],
  'POST /business': [outcomes(...Array(4).fill('ALREADY_EXISTS')), body(SETUP)],
  'GET /account': [ANY_TOKEN],
  'POST /account/invitations/:id': [
    ['NOT_FOUND', 'ok', 'ok', 'NOT_FOUND', 'NOT_FOUND', 'UNAUTHENTICATED'],
    ({ businessId }) => ({ id: businessId, payload: { accept: true } }),
  ],
  'POST /account/hand-in/:id': [
    ['NOT_FOUND', 'NOT_FOUND', 'NOT_FOUND', 'ok', 'NOT_FOUND', 'UNAUTHENTICATED'],
    ({ businessId }) => ({ id: businessId }),
  ],
  'POST /sync/push': [ANY_TOKEN, body({ items: [] })],
  'GET /sync': [ANY_MEMBER],
  'GET /sales': [BRANCH_LIST, ofBranch],
  'GET /sales/:id': [OUR_BRANCH, record('sale')],
  'GET /returns': [BRANCH_LIST, ofBranch],
  'GET /returns/:id': [OUR_BRANCH, record('return')],
  'GET /shifts': [BRANCH_LIST, ofBranch],
  'GET /shifts/:id': [OUR_BRANCH, record('shift')],
  'GET /drawer-moves': [BRANCH_LIST, ofBranch],
  'GET /drawer-moves/:id': [OUR_BRANCH, record('expense')],
  'GET /expenses': [BRANCH_LIST, ofBranch],
  'GET /expenses/:id': [OUR_BRANCH, record('expense')],
  'GET /adjustments': [BRANCH_LIST, ofBranch],
  'GET /adjustments/:id': [OUR_BRANCH, record('waste')],
  'GET /movements': [BRANCH_LIST, ofBranch],
  'GET /movements/:id': [OUR_BRANCH, record('movement')],
  'GET /batches': [ANY_OWNER, ofBranch],
  'GET /batches/:id': [OUR_OWNER, record('batch')],
  'GET /conversions': [ANY_OWNER, ofBranch],
  'GET /conversions/:id': [OUR_OWNER, record('conversion')],
  'GET /corrections/:id': [OUR_OWNER, record('correction')],
  'GET /purchases': [ANY_OWNER, ofBranch],
  'GET /purchases/:id': [OUR_OWNER, record('purchase')],
  'GET /alerts': [ANY_OWNER, ofBranch],
  'GET /alerts/:id': [OUR_OWNER, record('alert')],
  'GET /suppliers/:id/entries': [OUR_OWNER, record('supplier')],
  'GET /customers/:id/entries': [OUR_STAFF, record('customer')],
  'GET /reports/supplier-yields': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /reports/profit-loss': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'POST /files': [ANY_MEMBER, () => ({ payload: photoForm(testId()) })],
  'GET /files/:id': [OUR_BRANCH, cashiersPhoto],
  'GET /reports/cashiers': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'POST /backups': [ANY_OWNER],
  'GET /backups': [ANY_OWNER],
  'GET /backups/progress': [ANY_OWNER],
  'GET /backups/:id': [OUR_OWNER, ownersBackup],
  'POST /backups/:id/restore': [OUR_OWNER, ownersBackup],
  'POST /account/deletion': [ANY_MEMBER, body({ confirm: 'Al Noor Butchers' })],
};

const kilo = ({ lamb }) => ({ productId: lamb.id, qty: 1000 });
const inDrawer = ({ ids }) => ({ shiftId: ids.shift, amountMinor: 100, method: 'cash' });
const ownShiftId = ({ ids }, caller) => (caller === 'owner' ? ids.ownerShift : ids.shift);

function sale(shop, caller) {
  return salePayload({ id: ownShiftId(shop, caller), branchId: shop.branchId }, [[shop.lamb, 1000]]);
}

function saleReturn(shop, caller) {
  const lines = [{ saleLineId: shop.ids.saleLine, qty: 1, restock: true }];
  return { saleId: shop.ids.sale, shiftId: ownShiftId(shop, caller), lines, method: 'cash' };
}

function batch({ ids, lamb }) {
  const weights = { headCount: 1, liveWeightG: 9000, carcassWeightG: 5000 };
  const cuts = [{ productId: lamb.id, weightG: 4000 }];
  return { supplierId: ids.supplier, animalType: 'goat', costMinor: 9000, ...weights, cuts };
}

/** A new command is one line. Its payload also gets a new `id`, the cashier's `branchId` and a `reason`. */
const COMMANDS = {
  'business.update': [ANY_OWNER, () => ({ name: 'Renamed' })],
  'branch.save': [ANY_OWNER, ({ branchId }) => ({ id: branchId, name: 'Renamed' })],
  'member.invite': [OUR_OWNER, ({ branchId }) => ({ email: 'new@example.com', branchIds: [branchId] })],
  'member.remove': [OUR_OWNER, ({ memberId }) => ({ id: memberId })],
  'settings.update': [ANY_OWNER, () => ({ maxDiscountPct: 50 })],
  'product.save': [ANY_OWNER, ({ lamb }) => productPayload({ id: lamb.id, priceMinor: 1 })],
  'product.delete': [OUR_OWNER, record('spareProduct')],
  'supplier.save': [ANY_OWNER, ({ ids }) => ({ id: ids.supplier, name: 'Renamed' })],
  'customer.save': [ANY_MEMBER, () => ({ name: 'New customer' })],
  'purchase.record': [OUR_OWNER, (shop) => ({ lines: [{ ...kilo(shop), costMinor: 1 }] })],
  'supplier.pay': [OUR_OWNER, (shop) => ({ ...inDrawer(shop), supplierId: shop.ids.supplier, date: YEAR.from })],
  'customer.repay': [OUR_BRANCH, (shop) => ({ ...inDrawer(shop), customerId: shop.ids.customer })],
  'customer.refund': [OUR_BRANCH, (shop) => ({ ...inDrawer(shop), customerId: shop.ids.customer })],
  'batch.record': [OUR_OWNER, batch],
  'batch.void': [OUR_OWNER, record('batch')],
  'stock.convert': [OUR_OWNER, (shop) => ({ inputs: [kilo(shop)], outputs: [kilo(shop)] })],
  'stock.waste': [OUR_BRANCH, kilo],
  'stock.count': [OUR_OWNER, kilo],
  'stock.transfer': [OUR_OWNER, (shop) => ({ ...kilo(shop), toBranchId: shop.otherBranchId })],
  'shift.open': [
    outcomes('SHIFT_ALREADY_OPEN', 'SHIFT_ALREADY_OPEN', 'FORBIDDEN', 'NOT_FOUND'),
    () => ({ openingFloatMinor: 0 }),
  ],
  'shift.close': [OUR_BRANCH, ({ ids }) => ({ id: ids.shift, countedCashMinor: 0, closeNote: 'Empty' })],
  'shift.correct': [OUR_OWNER, ({ ids }) => ({ shiftId: ids.shift, openingFloatMinor: 1 })],
  'drawer.move': [OUR_BRANCH, (shop) => ({ ...inDrawer(shop), direction: 'out' })],
  'expense.record': [OUR_BRANCH, (shop) => ({ ...inDrawer(shop), category: 'Ice' })],
  'sale.record': [OUR_BRANCH, sale],
  'sale.void': [OUR_BRANCH, record('sale')],
  'sale.retender': [OUR_BRANCH, ({ ids }) => ({ saleId: ids.sale, tenders: [{ method: 'card', amountMinor: 4000 }] })],
  'sale.return': [OUR_BRANCH, saleReturn],
  'entry.reverse': [OUR_OWNER, ({ ids }) => ({ refId: ids.expense })],
  'alert.resolve': [OUR_OWNER, ({ ids }) => ({ id: ids.alert, status: 'reviewed' })],
  'rejection.resolve': [OUR_OWNER, ({ ids }) => ({ rejectedClientId: ids.rejection, action: 'discard', note: 'No' })],
};

let server;
const served = new Set();

beforeAll(async () => {
  // Hears of every route as it is added, even one hidden from the OpenAPI document.
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => [method].flat().forEach((verb) => served.add(`${verb} ${url}`))),
  );
  server = await TestServer.start();
});
afterAll(() => server.stop());

async function booksOf({ callers }) {
  // A removed member's commands are kept for the owner, and that is all that they change.
  const { rejections: _kept, ...books } = (await callers.owner.pull()).changes;
  return books;
}

/** Tries every caller, the least trusted first. Whoever is refused, or is not of this business, must change nothing. */
async function tryCallers(attempt, { readOnly = false } = {}) {
  const results = {};
  let shop;
  for (const caller of [...CALLERS].reverse()) {
    shop ??= await openStaffedShop(server);
    const before = await booksOf(shop);
    const { outcome, answer } = await attempt(shop, caller);
    results[caller] = outcome;
    if (caller === 'otherBusiness' || caller === 'nobody') expect(answer).not.toContain(shop.businessId);
    if (outcome !== 'ok' || caller === 'otherBusiness') expect(await booksOf(shop)).toEqual(before);
    else if (!readOnly) shop = undefined;
  }
  return results;
}

const byCaller = (expected) => Object.fromEntries(CALLERS.map((caller, index) => [caller, expected[index]]));

test('every route and every command has a row', () => {
  expect([...served].filter((route) => !route.startsWith('HEAD')).sort()).toEqual(Object.keys(ROUTES).sort());
  expect(Object.keys(RULES).sort()).toEqual(Object.keys(COMMANDS).sort());
});

test.each(Object.entries(ROUTES))('%s', async (route, [expected, requestFor]) => {
  const [method, path] = route.split(' ');
  async function attempt(shop, caller) {
    const { id, headers, ...request } = (await requestFor?.(shop, caller)) ?? {};
    const token = shop.callers[caller].session?.token;
    const response = await server.api.inject({
      ...request,
      method,
      url: path.replace(':id', id),
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    return { outcome: response.statusCode < 300 ? 'ok' : response.json().error.code, answer: response.body };
  }
  expect(await tryCallers(attempt, { readOnly: method === 'GET' })).toEqual(byCaller(expected));
});

test.each(Object.entries(COMMANDS))('%s', async (type, [expected, payloadFor]) => {
  async function attempt(shop, caller) {
    const client = shop.callers[caller];
    const payload = { id: testId(), branchId: shop.branchId, reason: 'As noted', ...payloadFor(shop, caller) };
    const { body: answer } = await client.post('/sync/push', { items: [client.item(type, payload)] });
    return { outcome: (answer.results?.[0] ?? answer).error?.code ?? 'ok', answer: JSON.stringify(answer) };
  }
  expect(await tryCallers(attempt)).toEqual(byCaller(expected));
});

test('a cashier may add a customer, but not change one or give one an opening balance', async () => {
  const { callers, ids } = await openStaffedShop(server);
  const { cashier } = callers;
  const results = await cashier.push(
    cashier.item('customer.save', { id: ids.customer, name: 'Renamed' }),
    cashier.item('customer.save', { id: testId(), name: 'Friend', openingBalanceMinor: -9000 }),
  );
  expect(results.map((result) => result.error?.code)).toEqual(['FORBIDDEN', 'FORBIDDEN']);
});
