import { testId } from '@butcher/domain/testing';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../testing';
import { INVITATIONS_PER_DAY } from './invitations';
import { smtpMailer } from './smtpMailer';

let server, smtp, inbox, shop;

function decoded(raw) {
  const [head, body] = raw.split(/\r\n\r\n(.*)/s);
  if (/Encoding: base64/.test(head)) return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replace(/=\r\n/g, '').replace(/=([0-9A-F]{2})/g, '%$1'));
}

beforeEach(async () => {
  inbox = [];
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw, text: decoded(raw) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await TestServer.start();
  server.api.log.level = 'silent';
  shop = await server.openShop({ name: 'ملحمة النور\r\nBcc: other@example.com' });
  server.context.mailer = smtpMailer({
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    from: 'shop@example.com',
  });
});
afterEach(async () => {
  smtp.close();
  await server.stop();
});

const invitation = (email, id = testId()) =>
  shop.owner.item('member.invite', { id, email, branchIds: [shop.branchId] });

test.each([
  ['en', 'Your sign-in code'],
  ['ar', 'رمز الدخول'],
])('the code arrives in %s, and signs in', async (language, words) => {
  const email = 'new@example.com';
  expect((await server.client().post('/auth/request', { email, language })).status).toBe(202);
  expect(inbox).toMatchObject([{ to: [email], text: expect.stringContaining(words) }]);
  const [code] = /\d{8}/.exec(inbox[0].text);
  expect((await server.client().post('/auth/verify', { email, code })).status).toBe(200);
});

test('an invitation goes out once, in the owner’s language, and the shop’s name stays text', async () => {
  const item = invitation('till@example.com');
  const headers = {
    authorization: `Bearer ${shop.owner.session.token}`,
    'accept-language': 'ar',
    host: 'shop.example',
  };
  await server.api.inject({ method: 'POST', url: '/sync/push', headers, payload: { items: [item] } });
  await shop.owner.push(item);
  expect(inbox).toMatchObject([
    { to: ['till@example.com'], text: expect.stringMatching(/دعوة.*ملحمة النور[^]*shop\.example\/app\//) },
  ]);
  expect(inbox[0].raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);

  const { email } = (await shop.owner.pull()).changes.members.find(({ id }) => id === shop.memberId);
  await shop.owner.push(invitation(email, shop.memberId));
  expect(inbox).toHaveLength(1);
});

test('a refused or unreachable mail server is told to the user, without the address', async () => {
  const refused = await server.client().post('/auth/request', { email: 'nobody@example.com' });
  expect(refused).toMatchObject({ status: 503, body: { error: { code: 'MAIL_FAILED' } } });
  expect(refused.body.error.message).not.toContain('nobody');

  await new Promise((closed) => smtp.close(closed));
  expect((await server.client().post('/auth/request', { email: 'new@example.com' })).status).toBe(503);
  expect(await shop.owner.push(invitation('till@example.com'))).toMatchObject([
    { status: 'applied', warning: { code: 'INVITATION_NOT_MAILED' } },
  ]);
});

test('a business mails only so many invitations a day', async () => {
  // The shop's first cashier had one.
  const items = Array.from({ length: INVITATIONS_PER_DAY }, (_, index) => invitation(`till${index}@example.com`));
  expect((await shop.owner.push(...items)).filter(({ warning }) => warning)).toHaveLength(1);
  expect(inbox).toHaveLength(INVITATIONS_PER_DAY - 1);
});
