import { fields, westernDigits } from '@butcher/domain';
import { z } from 'zod';
import { isWelcome } from '../account/signUp';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { LANGUAGES } from '../mail/letters';
import { languageOf } from '../mail/mailer';
import { requirePermission, requireToken } from './caller';
import { issueJoiningCode, signInWithJoiningCode } from './joiningCodes';
import { signIn } from './signIn';
import { issueSignInCode, redeemSignInCode } from './signInCodes';

const codeRequestSchema = z.object({ email: fields.email, language: z.enum(LANGUAGES).optional() });
const verificationSchema = z.object({ email: fields.email, code: z.string().max(64) });

const digitsOf = (typed: string): string => westernDigits(typed).replace(/[\s\p{Cf}-]/gu, '');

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
    if (!(await redeemSignInCode(context, { email, ip: request.ip }, digitsOf(code)))) {
      throw new HttpProblem('UNAUTHENTICATED', 'The code is wrong, used or expired');
    }
    return signIn(context, email);
  });

  api.post('/auth/join', { schema: { body: verificationSchema.pick({ code: true }) } }, async (request) => {
    const session = await signInWithJoiningCode(context, digitsOf(request.body.code));
    if (!session) throw new HttpProblem('UNAUTHENTICATED', 'The code is wrong, used or expired');
    return session;
  });

  api.post('/members/:id/joining-code', { schema: { params: z.object({ id: fields.id }) } }, async (request, reply) => {
    const { businessId } = await requirePermission(context, request, 'manageBusiness');
    return reply.status(201).send(await issueJoiningCode(context, businessId, request.params.id));
  });

  api.post('/auth/sign-out', async (request, reply) => {
    const { tokenHash } = await requireToken(context, request);
    await context.database.write((tx) => tx.deleteFrom('tokens').where('tokenHash', '=', tokenHash).execute());
    return reply.status(204).send();
  });
}
