import { afterEach, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../testing';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const email = 'amal@example.com';
let server;
beforeEach(async () => void (server = await TestServer.start()));
afterEach(() => server.stop());

const request = (address = email) => server.client().post('/auth/request', { email: address });
const verify = (code = server.codes.get(email)) => server.client().post('/auth/verify', { email, code });

test('a code works once, however the address and the digits are typed', async () => {
  expect((await request(' Amal@Example.com ')).status).toBe(202);
  const arabic = server.codes.get(email).replace(/\d/g, (digit) => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `);
  expect((await verify(arabic)).body).toMatchObject({ role: null, businessId: null, branchIds: [] });
  expect(await verify()).toMatchObject({ status: 401, body: { error: { code: 'UNAUTHENTICATED' } } });
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code answers %i', async (wrongTries, status) => {
  await request();
  await Promise.all(Array.from({ length: wrongTries }, () => verify('wrong')));
  expect((await verify()).status).toBe(status);
});

test('a code lapses after ten minutes', async () => {
  await request();
  server.time += 10 * MINUTE;
  expect((await verify()).status).toBe(401);
});

test('an address gets five codes in 15 minutes, even when it asks all at once', async () => {
  const answers = await Promise.all(Array.from({ length: 8 }, () => request()));
  expect(answers.map((answer) => answer.status).sort()).toEqual([202, 202, 202, 202, 202, 429, 429, 429]);
  server.time += 15 * MINUTE;
  expect((await request()).status).toBe(202);
});

test('a network address gets sixty codes', async () => {
  for (let n = 0; n < 60; n++) expect((await request(`user${n}@example.com`)).status).toBe(202);
  expect((await request()).body.error.code).toBe('RATE_LIMITED');
});

test('a token lives while it is used, and dies after 30 idle days or on signing out', async () => {
  const { owner, cashier } = await server.openShop();
  server.time += 20 * DAY;
  await owner.pull();
  server.time += 20 * DAY;
  expect((await cashier.get('/sync')).status).toBe(401);
  expect((await owner.post('/auth/sign-out')).status).toBe(204);
  expect((await owner.get('/sync')).status).toBe(401);
});

test('an invited cashier signs in to their branch, and cannot found or join another business', async () => {
  const { cashier, businessId, branchId } = await server.openShop();
  expect(cashier.session).toMatchObject({ role: 'cashier', businessId, branchIds: [branchId] });
  await expect(cashier.setUpBusiness()).rejects.toThrow('409');

  const rival = await server.openShop();
  const [{ email: taken }] = (await cashier.pull()).changes.members;
  const invitation = rival.owner.item('member.invite', {
    id: crypto.randomUUID(),
    email: taken,
    branchIds: [rival.branchId],
  });
  expect((await rival.owner.push(invitation))[0].error.code).toBe('EMAIL_IN_USE');
});

test('a cashier who is removed and invited again does not bring their lost phone back in', async () => {
  const { owner, branchId } = await server.openShop();
  const invitation = await owner.run('member.invite', { id: crypto.randomUUID(), email, branchIds: [branchId] });
  const lostPhone = await server.signIn(email);
  await owner.run('member.remove', invitation);
  await owner.run('member.invite', invitation);
  const newPhone = await server.signIn(email);
  const secondPhone = await server.signIn(email);
  expect((await lostPhone.get('/sync')).body.error?.code).toBe('UNAUTHENTICATED');
  for (const phone of [newPhone, secondPhone]) expect((await phone.get('/sync')).status).toBe(200);
});

test('a second setup names the business that the first one made, also to another phone', async () => {
  const phones = [await server.signIn(email), await server.signIn(email)];
  const { businessId } = await phones[0].setUpBusiness();
  for (const phone of phones) {
    const again = await phone.post('/business', {
      name: 'Other',
      currency: 'EGP',
      timeZone: 'UTC',
      branchName: 'Main',
    });
    expect(again.body.error).toMatchObject({ code: 'ALREADY_EXISTS', details: { businessId, role: 'owner' } });
    expect((await phone.get('/sync')).body.changes.business).toMatchObject([{ id: businessId, currency: 'SAR' }]);
  }
});

test('a bad setup names its field and creates nothing', async () => {
  const owner = await server.signIn(email);
  const answer = await owner.post('/business', {
    name: 'Shop',
    currency: 'XYZ',
    timeZone: 'Asia/Riyadh',
    branchName: 'Main',
  });
  expect(answer).toMatchObject({ status: 400, body: { error: { code: 'INVALID', details: { field: 'currency' } } } });
  expect((await owner.get('/sync')).status).toBe(403);
});
