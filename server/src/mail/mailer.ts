import type { FastifyRequest } from 'fastify';
import type { Invitation, Language } from './letters';

/** Each resolves once the mail server has taken the message. */
export interface Mailer {
  sendSignInCode(email: string, code: string, language: Language): Promise<void>;
  sendInvitation(invitation: Invitation, language: Language): Promise<void>;
}

export const terminalMailer: Mailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
  // The owner tells the cashier, whose code then appears here.
  async sendInvitation() {},
};

export function languageOf(request: FastifyRequest): Language {
  return /^ar\b/i.test(request.headers['accept-language'] ?? '') ? 'ar' : 'en';
}
