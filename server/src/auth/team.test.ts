import { approve } from '@butcher/domain';
import { salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openTill } from '../testing/openTill';
import { TestServer } from '../testing/testServer';

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());
// Past the window in which one network address gets only so many sign-in codes.
beforeEach(() => void (server.time += 16 * 60_000));

const codeOf = async ([result]) => result.error?.code ?? result.status;
const attempt = async (by, type, payload, overrides) => codeOf(await by.push(by.item(type, payload, overrides)));
const membersOf = async (owner) => (await owner.pull()).changes.members;

describe('a joining code', () => {
  async function hireByCode() {
    const shop = await server.openShop();
    const { id } = await shop.owner.run('member.invite', { id: testId(), name: 'Sami', branchIds: [shop.branchId] });
    const newCode = async () => (await shop.owner.post(`/members/${id}/joining-code`)).body.code;
    return { ...shop, id, newCode };
  }
  const join = (code) => server.client().post('/auth/join', { code });

  test('works once, however it is typed, and a later one signs the same person in', async () => {
    const { newCode, branchId } = await hireByCode();
    const code = await newCode();
    const typed = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace(/.{4}/g, '$& ');
    const { body: first } = await join(typed);
    expect(first).toMatchObject({ role: 'cashier', branchIds: [branchId] });
    expect((await join(code)).status).toBe(401);
    expect((await join(await newCode())).body.userId).toBe(first.userId);
  });

  test('ends after an hour, with the next code, and with a removal', async () => {
    const { newCode, owner, id, branchId } = await hireByCode();
    const [replaced, lapsed] = [await newCode(), await newCode()];
    expect((await join(replaced)).status).toBe(401);
    server.time += 61 * 60_000;
    expect((await join(lapsed)).status).toBe(401);
    const beforeRemoval = await newCode();
    server.time += 1000;
    await owner.run('member.remove', { id });
    await owner.run('member.invite', { id, branchIds: [branchId] });
    expect((await join(beforeRemoval)).status).toBe(401);
  });

  test('is not given for someone who has an address', async () => {
    const { owner, memberId } = await hireByCode();
    expect((await owner.post(`/members/${memberId}/joining-code`)).status).toBe(400);
  });

  test('leaves no name behind once its person has their data erased', async () => {
    const { newCode, owner, id } = await hireByCode();
    const sami = Object.assign(server.client(), { session: (await join(await newCode())).body });
    expect((await sami.post('/account/deletion', { confirm: 'Al Noor Butchers' })).status).toBe(202);
    const members = await membersOf(owner);
    expect(members.find((member) => member.id === id)).toMatchObject({ name: '', status: 'removed' });
    expect(members.filter(({ name }) => name)).toHaveLength(2);
  });
});

describe('an approval', () => {
  async function tillWithManager() {
    const till = await openTill(server);
    const { cashier: manager, memberId: managerId } = await server.hire(till.owner, [till.branchId], 'manager');
    const key = (await manager.post('/approval-keys')).body;
    function approvedSale(signer = key) {
      const sale = salePayload(till.shift, [[till.lamb, 1000, 3000]]);
      return { ...sale, approval: approve(signer, { ...sale, sellerId: till.cashier.session.userId }) };
    }
    return { ...till, manager, managerId, key, approvedSale };
  }

  test('lets one sale pass the discount limit, offline too, and the sale names who gave it', async () => {
    const { cashier, owner, key, approvedSale } = await tillWithManager();
    const sale = approvedSale();
    expect(await attempt(cashier, 'sale.record', { ...sale, approval: null })).toBe('DISCOUNT_TOO_HIGH');
    expect(await attempt(cashier, 'sale.record', sale, { offline: true })).toBe('applied');
    expect((await owner.get(`/sales/${sale.id}`)).body).toMatchObject({ totalMinor: 3000, approvedBy: key.userId });
  });

  test("cannot be made up, moved to another sale or price, or given in another's name or branch", async () => {
    const { cashier, owner, key, approvedSale, shift, lamb } = await tillWithManager();
    const harbour = await owner.run('branch.save', { id: testId(), name: 'Harbour' });
    const stranger = (await server.hire(owner, [harbour.id], 'manager')).cashier;
    const sale = approvedSale();
    const forged = [
      approvedSale({ ...key, secret: cashier.session.token }),
      approvedSale({ ...key, userId: owner.session.userId }),
      approvedSale((await stranger.post('/approval-keys')).body),
      { ...sale, id: testId() },
      { ...salePayload(shift, [[lamb, 1000, 100]]), id: sale.id, approval: sale.approval },
    ];
    for (const payload of forged) expect(await attempt(cashier, 'sale.record', payload)).toBe('APPROVAL_INVALID');
    const asToken = Object.assign(server.client(), { session: { token: key.secret } });
    expect((await asToken.get('/sync')).status).toBe(401);
  });

  test("by a withdrawn key waits for the owner, whose retry books the sale in the owner's name", async () => {
    const { cashier, owner, manager, approvedSale } = await tillWithManager();
    await manager.post('/approval-keys/withdrawal');
    const item = cashier.item('sale.record', approvedSale(), { offline: true });
    expect(await cashier.push(item)).toMatchObject([{ error: { code: 'APPROVAL_INVALID' }, kept: true }]);
    await owner.run('rejection.resolve', { rejectedClientId: item.clientId, action: 'retry' });
    expect((await owner.get(`/sales/${item.payload.id}`)).body.approvedBy).toBe(owner.session.userId);
  });

  test('ends with the role, while what the manager had recorded offline is still booked', async () => {
    const { cashier, owner, manager, managerId, approvedSale, branchId, lamb } = await tillWithManager();
    const { cursor } = await manager.pull();
    const delivery = () => ({ id: testId(), branchId, lines: [{ productId: lamb.id, qty: 1000, costMinor: 2000 }] });
    const queued = manager.item('purchase.record', delivery(), { offline: true });
    server.time += 60_000;
    await owner.run('member.invite', { id: managerId, role: 'cashier', branchIds: [branchId] });
    server.time += 60_000;

    expect(await attempt(cashier, 'sale.record', approvedSale())).toBe('APPROVAL_INVALID');
    expect(await codeOf(await manager.push(queued))).toBe('applied');
    expect(await attempt(manager, 'purchase.record', delivery(), { offline: true })).toBe('FORBIDDEN');
    const page = await manager.pull(cursor);
    expect(page).toMatchObject({ role: 'cashier', resetBegins: true });
    expect(JSON.stringify(page.changes.stockLevels)).not.toContain('Cost');
  });
});

test("a manager undoes their own delivery, and nobody else's", async () => {
  const { owner, branchId, lamb } = await openTill(server);
  const { cashier: manager } = await server.hire(owner, [branchId], 'manager');
  async function undoDeliveryOf(author) {
    const lines = [{ productId: lamb.id, qty: 1000, costMinor: 2000 }];
    const { id: refId } = await author.run('purchase.record', { id: testId(), branchId, lines });
    return attempt(manager, 'entry.reverse', { id: testId(), refId, reason: 'Typed twice' });
  }
  expect([await undoDeliveryOf(manager), await undoDeliveryOf(owner)]).toEqual(['applied', 'FORBIDDEN']);
});
