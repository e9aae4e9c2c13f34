import { testId } from '@butcher/domain/testing';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { HttpProblem } from '../http/errors';
import { TestServer } from '../testing';

let server;
beforeEach(async () => void (server = await TestServer.start()));
afterEach(() => server.stop());

const EMAIL = 'salem@example.com';
const SETUP = { name: 'Another', currency: 'SAR', timeZone: 'UTC', branchName: 'Main' };
const standingOf = async (user) => (await user.get('/account')).body;

async function shopThatInvites(name) {
  const shop = await server.openShop({ name });
  await shop.owner.run('member.invite', { id: testId(), email: EMAIL, branchIds: [shop.branchId] });
  return shop;
}

async function answer(user, { businessId }, accept) {
  user.session = (await user.post(`/account/invitations/${businessId}`, { accept })).body;
}

describe('invitations', () => {
  test('with two, the person joins neither until they choose', async () => {
    const [real, strangers] = [await shopThatInvites('Al Noor'), await shopThatInvites('Stranger')];
    const salem = await server.signIn(EMAIL);
    expect(salem.session.businessId).toBeNull();
    expect((await standingOf(salem)).invitations.map(({ businessName }) => businessName).sort()).toEqual([
      'Al Noor',
      'Stranger',
    ]);
    await answer(salem, real, true);
    expect((await salem.pull()).changes.business).toMatchObject([{ name: 'Al Noor' }]);
    expect((await salem.post(`/account/invitations/${strangers.businessId}`, { accept: true })).status).toBe(409);
    await answer(salem, strangers, false);
    expect([salem.session.businessId, (await standingOf(salem)).invitations]).toEqual([real.businessId, []]);
  });

  test('an only one is taken up, and can be declined, which frees the address', async () => {
    const strangers = await shopThatInvites('Stranger');
    const salem = await server.signIn(EMAIL);
    expect(salem.session.businessId).toBe(strangers.businessId);
    await answer(salem, strangers, false);
    expect(await standingOf(salem)).toEqual({ invitations: [], former: [], mayFound: true });
    const real = await shopThatInvites('Al Noor');
    await answer(salem, real, true);
    expect(salem.session).toMatchObject({ businessId: real.businessId, role: 'cashier' });
  });

  test('the team of a deleted business is told so', async () => {
    const { owner } = await shopThatInvites('Al Noor');
    await server.signIn(EMAIL);
    await owner.post('/account/deletion', { confirm: 'Al Noor' });
    expect((await standingOf(await server.signIn(EMAIL))).former).toMatchObject([
      { businessName: 'Al Noor', why: 'deleted' },
    ]);
  });
});

test('a public server takes the first business and listed owners, and mails nobody else', async () => {
  server.context.signUp = ['listed@example.com'];
  const tooLate = await server.signIn('late@example.com');
  await shopThatInvites('First');
  expect((await tooLate.post('/business', SETUP)).body.error.code).toBe('SIGN_UP_CLOSED');
  expect((await standingOf(tooLate)).mayFound).toBe(false);
  expect((await (await server.signIn('listed@example.com')).post('/business', SETUP)).status).toBe(201);
  expect((await server.signIn(EMAIL)).session.role).toBe('cashier');
  expect((await server.client().post('/auth/request', { email: 'victim@example.com' })).status).toBe(202);
  expect(server.codes.has('victim@example.com')).toBe(false);
});

describe('sign-in codes', () => {
  const from = (remoteAddress) => {
    const post = async (url, more) =>
      (await server.api.inject({ method: 'POST', url, remoteAddress, payload: { email: EMAIL, ...more } })).statusCode;
    return { ask: () => post('/auth/request', {}), type: (code) => post('/auth/verify', { code }) };
  };
  const [shop, elsewhere] = ['192.0.2.1', '198.51.100.1'].map(from);
  const lastCode = () => server.codes.get(EMAIL);

  async function useUpEverything(asker) {
    for (let count = 0; count < 5; count++) {
      await asker.ask();
      for (let tries = 0; tries < 5; tries++) await asker.type('0');
    }
    expect(await asker.ask()).toBe(429);
  }

  test('someone on another network can neither cancel a code nor use up its tries', async () => {
    await shop.ask();
    const code = lastCode();
    await useUpEverything(elsewhere);
    expect([await elsewhere.type(code), await shop.type('1'), await shop.type(code)]).toEqual([401, 401, 200]);
  });

  test("once an address's five usual codes are spent, the next still comes, and is far harder to guess", async () => {
    await useUpEverything(elsewhere);
    expect(lastCode()).toMatch(/^\d{8}$/);
    expect([await shop.ask(), lastCode().length, await shop.type(lastCode())]).toEqual([202, 14, 200]);
  });

  test('a code has five tries in all, and works after the phone changes network', async () => {
    await shop.ask();
    for (const asker of [elsewhere, from('203.0.113.1'), elsewhere, shop, shop]) await asker.type('0');
    expect(await shop.type(lastCode())).toBe(401);
    await shop.ask();
    expect(await elsewhere.type(lastCode())).toBe(200);
  });

  test('the addresses of one IPv6 network count as one', async () => {
    await useUpEverything(from('2001:db8:1:2::1'));
    expect([await from('2001:db8:1:2:ffff::9').ask(), await from('2001:db8:1:3::1').ask()]).toEqual([429, 202]);
  });

  test('mail that fails uses up no quota, and leaves the earlier code working', async () => {
    await shop.ask();
    server.api.log.level = 'silent';
    server.context.mailer.sendSignInCode = () => Promise.reject(new HttpProblem('MAIL_FAILED', 'Down'));
    for (let count = 0; count < 7; count++) expect(await shop.ask()).toBe(503);
    expect(await shop.type(lastCode())).toBe(200);
  });
});
