import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { refuseField, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimForStock } from '../catalog/claimProduct';
import { enterRecord } from '../ledger/records';
import { STANDING } from '../models';

export const sendVanLoad = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    toBranchId: fields.id,
    lines: linesOf(z.object({ productId: fields.id, qty: fields.qty })),
    reason: fields.reason,
    happenedAt: fields.time.nullish(),
  }),
  needs: 'handleStock',
  creates: 'vanLoads',
  apply(draft, { lines, happenedAt, ...load }) {
    draft.requireBranch(load.branchId);
    if (load.toBranchId === load.branchId) refuseField('toBranchId', 'sameBranch');
    draft.require('branches', load.toBranchId);
    requireDistinct(
      'lines',
      lines.map(({ productId }) => claimForStock(draft, productId).id),
    );
    const row = {
      ...load,
      lines: lines.map((line) => ({ ...line, costMinor: 0 })),
      ...STANDING,
      ...draft.stampFor(happenedAt),
    };
    enterRecord(draft, { collection: 'vanLoads', row });
  },
});
