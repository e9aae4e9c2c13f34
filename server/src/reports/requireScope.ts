import { fields } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requirePermission } from '../auth/caller';
import type { ServerContext } from '../context';
import { findRow } from '../db/bookRows';
import { requireDayOrder } from '../history/listPage';
import { HttpProblem } from '../http/errors';

export const scopeSchema = z.object({ from: fields.day, to: fields.day, branchId: fields.id.optional() });

/** Resolves to the business whose report may be read. */
export async function requireScope(
  context: ServerContext,
  request: FastifyRequest,
  scope: Partial<z.output<typeof scopeSchema>>,
): Promise<string> {
  const { businessId } = await requirePermission(context, request, 'seeReports');
  requireDayOrder(scope);
  if (scope.branchId && !(await findRow(context.database.queries, businessId, 'branches', scope.branchId)))
    throw new HttpProblem('NOT_FOUND', 'This business has no such branch');
  return businessId;
}
