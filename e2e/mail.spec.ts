import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onServer } from './support/apiSteps';
import { saveAndClose } from './support/dialogSteps';
import { test as base, BRANCH, CASHIER, expect, OWNER, t } from './support/fixtures';

/** A mail server of the test's own, which refuses everything while it is `down`. */
const test = base.extend({
  async post({}, provide) {
    const post = { down: false, letters: [], url: '' };
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, done) => done(post.down ? new Error('Out of service') : null),
      async onData(stream, { envelope }, done) {
        post.letters.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    post.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
    await provide(post);
    smtp.close();
  },
  serverStart: ({ post }, provide) => provide({ env: { SMTP_URL: post.url, MAIL_FROM: 'shop@example.com' } }),
});

test('a code or an invitation that cannot be mailed says so, and can be sent again', async ({
  newPhone,
  server,
  post,
}) => {
  const lastCode = async () => /\b\d{8}\b/.exec(post.letters.at(-1).text.split('\r\n\r\n').slice(1).join())[0];
  const owner = await server.client().signIn(OWNER, lastCode);
  const { branchId } = await owner.setUpBusiness({ branchName: BRANCH });
  const { id } = await owner.run('member.invite', { id: randomUUID(), email: CASHIER, branchIds: [branchId] });
  await owner.run('member.remove', { id });

  const phone = await newPhone();
  post.down = true;
  await phone.fill(t('auth.email'), OWNER);
  await phone.tap(t('auth.sendCode'));
  await phone.sees(t('failures.MAIL_FAILED'));
  await phone.snap('mail-failed');
  post.down = false;
  await phone.tap(t('auth.sendCode'));
  await phone.sees(t('auth.codeSent', { email: OWNER }));
  await phone.fill(t('auth.code'), await lastCode());
  await phone.tap(t('auth.signIn'));
  await phone.role('button', t('home.newSale')).waitFor();

  await phone.open('/settings/team');
  for (const email of ['layla@example.com', CASHIER]) {
    post.down = true;
    await phone.tap(t('team.invite'));
    await phone.fill(t('common.name'), email.split('@')[0]);
    await phone.fill(t('auth.email'), email);
    await phone.tap(t('team.invite'));
    await phone.sees(t('failures.INVITATION_NOT_MAILED'));
    await phone.snap('invitation-not-mailed');
    post.down = false;
    await saveAndClose(phone, t('team.invite'));
    expect(post.letters.at(-1).to).toBe(email);
  }
  await onServer(owner, 'members').toHaveLength(3);
});
