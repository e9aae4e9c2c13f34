import type { Draft } from '../books/draft';
import { post } from '../ledger/post';
import type { Totals } from '../ledger/totals';
import type { Lot, Move } from '../models';
import { movesOf } from '../stock/moves';
import { restateArrival } from '../stock/moveStock';

/** Changes a lot in place, since batches name it. All that came from it is costed again. */
export function restateLot(draft: Draft, lot: Lot, row: Lot): Totals {
  const [was, is] = [lot, row].flatMap((version) => movesOf({ collection: 'lots', row: version })) as [Move, Move];
  return post(draft, [{ collection: 'lots', row }, restateArrival(draft, was, is)]);
}
