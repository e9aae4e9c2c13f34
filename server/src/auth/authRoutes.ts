import { fields, westernDigits } from '@butcher/domain';
import { z } from 'zod';
import { isWelcome } from '../account/signUp';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { LANGUAGES } from '../mail/letters';
import { languageOf } from '../mail/mailer';
import { requireToken } from './caller';
import { signIn } from './signIn';
import { issueSignInCode, redeemSignInCode } from './signInCodes';

const codeRequestSchema = z.object({ email: fields.email, language: z.enum(LANGUAGES).optional() });
const verificationSchema = z.object({ email: fields.email, code: z.string().max(64) });

export function authRoutes(api: Api, context: ServerContext): void {
  api.post('/auth/request', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    const { email, language = languageOf(request) } = request.body;
    await issueSignInCode(context, { email, ip: request.ip }, async (code) => {
      if (await isWelcome(context, email)) await context.mailer.sendSignInCode(email, code, language);
    });
    return reply.status(202).send({});
  });

  api.post('/auth/verify', { schema: { body: verificationSchema } }, async (request) => {
    const { email, code } = request.body;
    if (
      !(await redeemSignInCode(context, { email, ip: request.ip }, westernDigits(code).replace(/[\s\p{Cf}-]/gu, '')))
    ) {
      throw new HttpProblem('UNAUTHENTICATED', 'The code is wrong, used or expired');
    }
    return signIn(context, email);
  });

  api.post('/auth/sign-out', async (request, reply) => {
    const { tokenHash } = await requireToken(context, request);
    await context.database.write((tx) => tx.deleteFrom('tokens').where('tokenHash', '=', tokenHash).execute());
    return reply.status(204).send();
  });
}
