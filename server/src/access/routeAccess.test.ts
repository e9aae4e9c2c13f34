import { testId } from '@butcher/domain/testing';
import { subscribe } from 'node:diagnostics_channel';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';
import {
  ANY_MEMBER,
  ANY_OWNER,
  forAll,
  ITS_AUTHOR,
  OUR_BRANCH,
  OUR_MANAGER,
  OUR_OWNER,
  OUR_STAFF,
  tryCallers,
} from '../testing/accessMatrix';
import { photoForm } from '../testing/photoUpload';
import { openStaffedShop } from '../testing/staffedShop';
import { importForm } from '../testing/importForm';

const ANYONE = forAll('ok');
const ANY_TOKEN = { ...ANYONE, nobody: 'UNAUTHENTICATED' };
const ANY_APPROVER = { ...ANY_OWNER, manager: 'ok', otherBranchManager: 'ok' };
const BRANCH_LIST = { ...OUR_BRANCH, otherBusiness: 'ok' };
const MANAGER_LIST = { ...OUR_MANAGER, otherBusiness: 'ok' };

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
  'POST /auth/verify': [forAll('UNAUTHENTICATED'), body({ email: 'guess@example.com', code: '00000000' })],
  'POST /auth/join': [forAll('UNAUTHENTICATED'), body({ code: '0000 0000 0000 0000' })],
  'POST /members/:id/joining-code': [OUR_OWNER, record('codeMember')],
  'POST /approval-keys': [ANY_APPROVER],
  'POST /approval-keys/withdrawal': [ANY_APPROVER],
  'POST /auth/sign-out': [ANY_TOKEN],
  'POST /business': [
    { ...forAll('ALREADY_EXISTS'), removedMember: 'MEMBER_REMOVED', nobody: 'UNAUTHENTICATED' },
    body(SETUP),
  ],
  'GET /account': [ANY_TOKEN],
  'POST /account/invitations/:id': [
    { ...OUR_STAFF, owner: 'NOT_FOUND', removedMember: 'NOT_FOUND' },
    ({ businessId }) => ({ id: businessId, payload: { accept: true } }),
  ],
  'POST /account/hand-in/:id': [
    { ...forAll('NOT_FOUND'), removedMember: 'ok', nobody: 'UNAUTHENTICATED' },
    ({ businessId }) => ({ id: businessId }),
  ],
  'POST /sync/push': [ANY_TOKEN, body({ items: [] })],
  'GET /sync': [ANY_MEMBER],
  'GET /sales': [BRANCH_LIST, ofBranch],
  'GET /sales/:id': [ITS_AUTHOR, record('sale')],
  'GET /returns': [BRANCH_LIST, ofBranch],
  'GET /returns/:id': [ITS_AUTHOR, record('return')],
  'GET /shifts': [BRANCH_LIST, ofBranch],
  'GET /shifts/:id': [OUR_BRANCH, record('shift')],
  'GET /drawer-moves': [BRANCH_LIST, ofBranch],
  'GET /drawer-moves/:id': [ITS_AUTHOR, record('expense')],
  'GET /expenses': [BRANCH_LIST, ofBranch],
  'GET /expenses/:id': [ITS_AUTHOR, record('expense')],
  'GET /adjustments': [BRANCH_LIST, ofBranch],
  'GET /adjustments/:id': [OUR_BRANCH, record('waste')],
  'GET /movements': [BRANCH_LIST, ofBranch],
  'GET /movements/:id': [OUR_BRANCH, record('movement')],
  'GET /batches': [MANAGER_LIST, ofBranch],
  'GET /batches/:id': [OUR_MANAGER, record('batch')],
  'GET /conversions': [MANAGER_LIST, ofBranch],
  'GET /conversions/:id': [OUR_MANAGER, record('conversion')],
  'GET /corrections/:id': [OUR_OWNER, record('correction')],
  'GET /purchases': [MANAGER_LIST, ofBranch],
  'GET /purchases/:id': [OUR_MANAGER, record('purchase')],
  'GET /lots': [MANAGER_LIST, ofBranch],
  'GET /lots/:id': [OUR_MANAGER, record('lot')],
  'GET /takes': [MANAGER_LIST, ofBranch],
  'GET /takes/:id': [OUR_MANAGER, record('take')],
  'GET /van-loads': [MANAGER_LIST, ofBranch],
  'GET /van-loads/:id': [{ ...OUR_MANAGER, otherBranchManager: 'ok' }, record('vanLoad')],
  'GET /orders': [BRANCH_LIST, ofBranch],
  'GET /orders/:id': [OUR_BRANCH, record('order')],
  'GET /deposits': [BRANCH_LIST, ofBranch],
  'GET /deposits/:id': [OUR_BRANCH, record('deposit')],
  'GET /stock-flow': [OUR_MANAGER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /suppliers/:id/statement': [OUR_OWNER, ({ ids }) => ({ id: ids.supplier, query: YEAR })],
  'GET /customers/:id/statement': [OUR_OWNER, ({ ids }) => ({ id: ids.customer, query: YEAR })],
  'GET /alerts': [ANY_OWNER, ofBranch],
  'GET /alerts/:id': [OUR_OWNER, record('alert')],
  'GET /suppliers/:id/entries': [OUR_OWNER, record('supplier')],
  'GET /customers/:id/entries': [OUR_STAFF, record('customer')],
  'GET /reports/supplier-yields': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /reports/profit-loss': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'POST /files': [ANY_MEMBER, () => ({ payload: photoForm(testId()) })],
  'GET /files/:id': [ITS_AUTHOR, cashiersPhoto],
  'GET /reports/cashiers': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /exports/workbook': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /exports/journal': [OUR_OWNER, ({ branchId }) => ({ query: { ...YEAR, branchId } })],
  'GET /exports/progress': [ANY_OWNER],
  'POST /backups': [ANY_OWNER],
  'POST /imports/preview': [ANY_OWNER, () => ({ payload: importForm('Name\nSami', { kind: 'customers' }) })],
  'POST /imports': [
    OUR_OWNER,
    ({ branchId }) => ({ payload: importForm('Name\nSami', { kind: 'customers', branchId }) }),
  ],
  'GET /backups': [ANY_OWNER],
  'GET /backups/progress': [ANY_OWNER],
  'GET /backups/:id': [OUR_OWNER, ownersBackup],
  'POST /backups/:id/restore': [OUR_OWNER, ownersBackup],
  'POST /account/deletion': [ANY_MEMBER, body({ confirm: 'Al Noor Butchers' })],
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

let shopForReading;
const openShop = () => openStaffedShop(server);

test('every route has a row', () => {
  expect([...served].filter((route) => !route.startsWith('HEAD')).sort()).toEqual(Object.keys(ROUTES).sort());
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
  const reads = method === 'GET';
  expect(await tryCallers(reads ? () => (shopForReading ??= openShop()) : openShop, attempt, reads)).toEqual(expected);
});
