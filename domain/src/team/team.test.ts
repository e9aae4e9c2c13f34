import { beforeEach, expect, test } from 'vitest';
import { fields } from '../books/fields';
import { testId, TestShop } from '../testing';

let shop;
beforeEach(() => void (shop = new TestShop()));

const invitation = (more?) => ({ id: testId(), email: 'sami@example.com', branchIds: [shop.branchId], ...more });
const member = ({ id }) => shop.books.get('members', id);

/** Taking up an invitation is the server's work. */
function hire() {
  const invited = shop.run('member.invite', invitation());
  shop.books.apply([{ collection: 'members', row: { ...member(invited), userId: testId(), status: 'active' } }]);
  return invited;
}

test('an address is trimmed and in lower case, and a second invitation replaces the first', () => {
  const first = shop.run('member.invite', invitation({ email: ' Sami@Example.COM ' }));
  const second = shop.run('member.invite', invitation());
  expect([member(first), member(second)]).toMatchObject([
    { email: 'sami@example.com', status: 'removed' },
    { role: 'cashier', status: 'invited' },
  ]);
});

test('an invitation needs a real branch and an address that no active member holds', () => {
  hire();
  expect(shop.refusalOf('member.invite', invitation())).toBe('EMAIL_IN_USE');
  expect(shop.refusalOf('member.invite', invitation({ email: 'owner@example.com' }))).toBe('EMAIL_IN_USE');
  expect(shop.refusalOf('member.invite', invitation({ email: 'b@example.com', branchIds: [] }))).toBe('INVALID');
  expect(shop.refusalOf('member.invite', invitation({ branchIds: [testId()] }))).toBe('NOT_FOUND');
});

test("a cashier's branches change without a new sign-in, but their address does not", () => {
  const sami = hire();
  const harbour = shop.run('branch.save', { id: testId(), name: 'Harbour' });
  shop.run('member.invite', { ...sami, branchIds: [harbour.id, harbour.id] });
  expect(member(sami)).toMatchObject({ status: 'active', branchIds: [harbour.id] });
  expect(shop.refusalOf('member.invite', { ...sami, email: 'other@example.com' })).toBe('INVALID');
});

test('removing twice keeps the first time, and the same invitation brings the same person back', () => {
  const sami = hire();
  const { userId } = member(sami);
  const removedAt = shop.now;
  shop.run('member.remove', sami);
  shop.now = '2027-01-20T08:00:00.000Z';
  shop.run('member.remove', sami);
  expect(member(sami)).toMatchObject({ status: 'removed', removedAt });
  shop.run('member.invite', sami);
  expect(member(sami)).toMatchObject({ status: 'invited', removedAt: null, userId });
});

test('the owner can be neither removed nor made a cashier', () => {
  const { userId: id } = shop.owner;
  expect(shop.refusalOf('member.remove', { id })).toBe('INVALID');
  expect(shop.refusalOf('member.invite', invitation({ id, email: 'owner@example.com' }))).toBe('INVALID');
});

test('renaming a branch keeps its sale numbers and its archiving', () => {
  const id = shop.branchId;
  shop.books.apply([{ collection: 'saleCounters', row: { id, lastNumber: 41 } }]);
  shop.run('branch.save', { id, name: 'Main', archived: true });
  shop.run('branch.save', { id, name: 'Old Market' });
  expect(shop.books.get('branches', id)).toMatchObject({ id, name: 'Old Market', archived: true });
  expect(shop.books.get('saleCounters', id).lastNumber).toBe(41);
});

test.each([
  ['SAR', 500],
  ['KWD', 5000],
  ['DJF', 5],
])('a new shop in %s allows a variance of five whole units, and one change leaves the rest', (currency, limit) => {
  const opened = new TestShop(currency);
  opened.run('settings.update', { minYieldPct: 48.5 });
  expect(opened.books.all('settings')).toMatchObject([
    { cashVarianceMinor: limit, maxDiscountPct: 5, minYieldPct: 48.5, maxVoidsPerShift: 3, wasteAlertPct: 5 },
  ]);
});

test('every percentage with two decimals is accepted, and none with three', () => {
  const accepted = (pct) => fields.percent.safeParse(pct).success;
  expect(Array.from({ length: 10_001 }, (_, index) => index / 100).filter((pct) => !accepted(pct))).toEqual([]);
  expect([0.001, 5.125, 100.01, -1].filter(accepted)).toEqual([]);
});
