import { LIMITS } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { noteSynced, requireMember, requirePusher, requireToken } from '../auth/caller';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpProblem } from '../http/errors';
import { mailInvitations } from '../mail/invitations';
import { pull } from './pull';
import { push } from './push';

// Items are checked one by one later, so that a bad one is rejected alone.
const pushSchema = z.object({ items: z.array(z.unknown()) });
const pullSchema = z.object({ since: z.string().optional() });

export function syncRoutes(api: Api, context: ServerContext): void {
  const pushOptions = {
    schema: { body: pushSchema },
    bodyLimit: LIMITS.pushBytes,
    // Before the body is read, so that nobody without a token gets megabytes parsed.
    onRequest: async (request: FastifyRequest) => void (await requireToken(context, request)),
  };
  api.post('/sync/push', pushOptions, async (request) => {
    const caller = await requirePusher(context, request);
    const { items } = request.body;
    if (items.length > LIMITS.pushItems)
      throw new HttpProblem('TOO_LARGE', `A push takes at most ${LIMITS.pushItems} items`);
    const results = await push(context, caller, items, request.log);
    return { results: await mailInvitations(context, request, { businessId: caller.businessId, items, results }) };
  });

  api.get('/sync', { schema: { querystring: pullSchema } }, async (request) => {
    const caller = await requireMember(context, request);
    const page = await pull(context, caller, request.query.since);
    if (!page.hasMore) await noteSynced(context, request, caller);
    return page;
  });
}
