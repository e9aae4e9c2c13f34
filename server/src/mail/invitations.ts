import { DAY_MS, parseCommand, pushItemSchema, type PushResult } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { HttpProblem } from '../http/errors';
import { languageOf } from './mailer';

/** A business must not come with a free mailing service. */
export const INVITATIONS_PER_DAY = 50;

function countInvitation({ database, now }: ServerContext, businessId: string): Promise<void> {
  return database.write(async (tx) => {
    await database.takeTurn(tx, `invitations ${businessId}`);
    const today = await tx
      .selectFrom('sentInvitations')
      .select('id')
      .where('businessId', '=', businessId)
      .where('sentAt', '>', new Date(now().getTime() - DAY_MS).toISOString())
      .execute();
    if (today.length >= INVITATIONS_PER_DAY)
      throw new HttpProblem('RATE_LIMITED', `A business sends at most ${INVITATIONS_PER_DAY} invitations a day`);
    await tx
      .insertInto('sentInvitations')
      .values({ businessId, id: randomUUID(), sentAt: now().toISOString() })
      .execute();
  });
}

async function mailInvitation(
  context: ServerContext,
  request: FastifyRequest,
  businessId: string,
  memberId: string,
): Promise<void> {
  const member = await findRow(context.database.queries, businessId, 'members', memberId);
  const business = await findRow(context.database.queries, businessId, 'business', businessId);
  // The same command changes an active member's branches.
  if (member?.status !== 'invited' || !member.email || !business) return;
  await countInvitation(context, businessId);
  const appUrl = `${request.protocol}://${request.host}/app/`;
  await context.mailer.sendInvitation(
    { email: member.email, businessName: business.name, appUrl },
    languageOf(request),
  );
}

function invitedMemberId(item: unknown): string | null {
  if ((item as { type: string }).type !== 'member.invite') return null;
  const parsed = parseCommand('member.invite', pushItemSchema.parse(item).payload);
  return parsed.ok && 'id' in parsed.command.payload ? parsed.command.payload.id : null;
}

/** Mails the invitations that a push has booked. One that cannot be sent still stands, and its result says so. */
export function mailInvitations(
  context: ServerContext,
  request: FastifyRequest,
  { businessId, items, results }: { businessId: string; items: unknown[]; results: PushResult[] },
): Promise<PushResult[]> {
  return Promise.all(
    results.map(async (result, index) => {
      if (result.status !== 'applied') return result;
      const memberId = invitedMemberId(items[index]);
      try {
        if (memberId) await mailInvitation(context, request, businessId, memberId);
        return result;
      } catch (error) {
        request.log.warn(error);
        const message = error instanceof HttpProblem ? error.message : 'The e-mail could not be sent';
        return { ...result, warning: { code: 'INVITATION_NOT_MAILED', message } };
      }
    }),
  );
}
