import { createTransport } from 'nodemailer';
import { HttpProblem } from '../http/errors';
import { isLoopback } from '../http/security';
import { LETTERS, type Letter } from './letters';
import type { Mailer } from './mailer';

/** For each step, so that a silent mail server is reported before the app gives up on its request. */
const TIMEOUT_MS = 6000;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const local = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    // A code must not cross a network in the clear. A relay on this machine rarely has a valid certificate.
    requireTLS: !local,
    ignoreTLS: local,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
  });

  async function send(to: string, { subject, paragraphs }: Letter): Promise<void> {
    try {
      await transport.sendMail({ from, to, subject, text: paragraphs.join('\n\n') });
    } catch (error) {
      // The mail server's own words often quote the address, and this message is logged.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      const cause = [code, responseCode].filter(Boolean).join(' ');
      throw new HttpProblem('MAIL_FAILED', `The e-mail could not be sent (${cause})`);
    }
  }

  return {
    sendSignInCode: (email, code, language) => send(email, LETTERS[language].code(code)),
    sendInvitation: (invitation, language) => send(invitation.email, LETTERS[language].invitation(invitation)),
  };
}
