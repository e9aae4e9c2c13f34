import type { Actor, CommandType, Payload } from '@butcher/domain';
import { productPayload, salePayload } from '@butcher/domain/testing';
import { RequestFailure, type KeyValueStore, type SyncApi } from '../../mobile/services/sync/surroundings';
import { SyncEngine } from '../../mobile/services/sync/syncEngine';
import type { SyncState } from '../../mobile/stores/syncState';

export interface Day {
  actor: Actor;
  branchId: string;
  time: number;
}

function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    keys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    set: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** An owner works offline, restarts, and syncs. Resolves to all that the phone decided, showed and sent. */
export async function tradeForADay({ actor, branchId, time }: Day, server: SyncApi): Promise<unknown[]> {
  const seen: unknown[] = [];
  let [online, ids] = [true, 0];
  let state: SyncState | undefined;
  const newId = (): string => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const unreachable = (): Promise<never> => Promise.reject(new RequestFailure('NO_CONNECTION'));
  const api: SyncApi = {
    push: (items) => (online ? (seen.push(items), server.push(items)) : unreachable()),
    pull: (since) => (online ? server.pull(since) : unreachable()),
  };
  const surroundings = {
    store: memoryStore(),
    api,
    now: () => time,
    after: () => () => undefined,
    newId,
    random: () => 0.5,
  };
  const open = (): Promise<SyncEngine> =>
    SyncEngine.open(surroundings, actor, { onChange: (next) => (state = next), onEnded: () => undefined });
  const noteTables = (): void =>
    void seen.push(Object.values(state?.tables ?? {}).map(({ rows }) => [...rows.values()]));

  let engine = await open();
  await engine.sync();
  online = false;
  await engine.sync();

  async function save<Type extends CommandType, Given extends Payload<Type>>(
    type: Type,
    payload: Given,
  ): Promise<Given> {
    seen.push([type, await engine.save(type, payload)]);
    return payload;
  }
  const here = (): { id: string; branchId: string } => ({ id: newId(), branchId });
  const leg = await save('product.save', productPayload({ id: newId(), name: 'فخذ غنم', priceMinor: 8275 }));
  const mince = await save('product.save', productPayload({ id: newId(), name: 'Mince', priceMinor: 3999 }));
  const { id: supplierId } = await save('supplier.save', { id: newId(), name: 'مزرعة الوادي' });
  const { id: customerId } = await save('customer.save', { id: newId(), name: 'Corner Grill' });
  const sheep = { animalType: 'sheep', headCount: 7, liveWeightG: 331_000 } as const;
  const lot = await save('livestock.buy', { ...here(), ...sheep, supplierId, costMinor: 123_456_789_001 });
  const cuts = [leg, mince].map(({ id }, index) => ({ productId: id, weightG: 33_333 + index }));
  await save('batch.record', { ...here(), ...sheep, headCount: 3, lotId: lot.id, carcassWeightG: 71_001, cuts });
  const shift = await save('shift.open', { ...here(), openingFloatMinor: 10_000 });
  for (let count = 1; count <= 40; count++) {
    const sale = salePayload(
      shift,
      [
        [leg, 37 * count],
        [mince, 1001],
      ],
      count % 5 ? 'cash' : 'credit',
    );
    const lines = sale.lines.map((line) => ({ ...line, id: newId(), vatPct: 15 }));
    const { id } = await save('sale.record', { ...sale, id: newId(), lines, customerId });
    if (count % 13 === 0) await save('sale.void', { id, reason: 'Mistyped' });
  }
  await save('stock.waste', { ...here(), productId: leg.id, qty: 1234, reason: 'Trim' });
  await save('stock.take', { ...here(), lines: [{ productId: leg.id, countedQty: 1000 }] });
  await save('livestock.correct', { id: newId(), lotId: lot.id, costMinor: 700_001, reason: 'The bill came' });
  await save('shift.close', { id: shift.id, countedCashMinor: 1 });
  await save('shift.close', { id: shift.id, countedCashMinor: 1, closeNote: 'Short' });
  noteTables();

  await engine.stop();
  engine = await open();
  noteTables();
  online = true;
  seen.push({ agreed: await engine.sync(), pendingCount: state?.pendingCount, rejectedCount: state?.rejectedCount });
  noteTables();
  await engine.stop();
  return seen;
}

/** The same day, with the answers that a server once gave to it. */
export function replayDay({ day, answers }: { day: Day; answers: unknown[] }): Promise<unknown[]> {
  const answer = async (): Promise<never> => answers.shift() as never;
  return tradeForADay(day, { push: answer, pull: answer });
}
