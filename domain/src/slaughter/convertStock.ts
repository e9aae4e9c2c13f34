import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { defineRule } from '../books/rule';
import { claimForStock, claimProduct } from '../catalog/claimProduct';
import { enterRecord } from '../ledger/records';
import { STANDING, type Conversion } from '../models';
import { worthOf } from './costShares';
import { takeFromLot } from './takeFromLot';

const goodsSchema = linesOf(z.object({ productId: fields.id, qty: fields.qty }));

export const convertStock = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    inputs: goodsSchema,
    outputs: goodsSchema,
    happenedAt: fields.time.nullish(),
  }),
  needs: 'handleStock',
  creates: 'conversions',
  apply(draft, { id, branchId, inputs, outputs, happenedAt }) {
    draft.requireBranch(branchId);
    let stamp = draft.stampFor(happenedAt);
    for (const { productId, qty: headCount } of inputs)
      if (claimProduct(draft, productId).isLot)
        ({ stamp } = takeFromLot(draft, productId, { branchId, headCount }, stamp));
    const worth = worthOf(
      outputs.map(({ productId, qty }) => ({ product: claimForStock(draft, productId), qty, fallbackWeight: qty })),
    );
    const row: Conversion = {
      id,
      branchId,
      inputs: inputs.map((input) => ({ ...input, costMinor: 0 })),
      outputs: outputs.map((output, index) => ({ ...output, costMinor: 0, worth: Number(worth[index]) })),
      ...STANDING,
      ...stamp,
    };
    enterRecord(draft, { collection: 'conversions', row });
  },
});
