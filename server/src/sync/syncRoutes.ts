import { LIMITS } from '@butcher/domain';
import { z } from 'zod';
import { requireMember, requirePusher } from '../auth/caller';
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
  api.post('/sync/push', { schema: { body: pushSchema } }, async (request) => {
    const caller = await requirePusher(context, request);
    const { items } = request.body;
    if (items.length > LIMITS.pushItems)
      throw new HttpProblem('TOO_LARGE', `A push takes at most ${LIMITS.pushItems} items`);
    const results = await push(context, caller, items, request.log);
    return { results: await mailInvitations(context, request, { businessId: caller.businessId, items, results }) };
  });

  api.get('/sync', { schema: { querystring: pullSchema } }, async (request) =>
    pull(context, await requireMember(context, request), request.query.since),
  );
}
