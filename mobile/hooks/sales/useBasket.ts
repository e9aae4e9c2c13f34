import { emptyBasket, readLine, sumBy, type Basket, type Payload, type ReadLine } from '@butcher/domain';
import { useCallback, useEffect, useState } from 'react';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import type { SyncState } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import { useDraft } from '../core/useDraft';
import { useSave, type Saving } from '../core/useSave';
import { useShop } from '../core/useShop';

export interface OpenBasket extends Pick<Saving, 'busy' | 'running' | 'error'> {
  basket: Basket | null;
  lines: ReadLine[];
  selected: ReadLine | undefined;
  totalMinor: number;
  /** Keeps its identity, so that the keys need not draw again. A basket left with no lines is dropped, id and all. */
  edit(change: (basket: Basket) => Basket | null): void;
  /** Resolves to whether the sale was saved. If so, `onSold` has run in the same step as the basket went. */
  record(sale: Payload<'sale.record'>, onSold: () => void): Promise<boolean>;
}

/** Offline a sale is saved sooner, and drawing a spinner first would only hold it up. */
const SPINNER_AFTER_MS = 200;

/** A sale that the server rejected is in the queue alone, where it waits for the owner. */
function isSold({ tables, queue }: SyncState, id: string): boolean {
  return (
    tables.sales.rows.has(id) ||
    queue.some(({ command }) => command.type === 'sale.record' && command.payload.id === id)
  );
}

/** The basket in hand. It is on disk, so it survives a restart. */
export function useBasket(): OpenBasket {
  const { branch, formats } = useShop();
  const [basket, setBasket] = useDraft<Basket>(`basket/${branch.id}`);
  const { run, busy, running, error } = useSave(SPINNER_AFTER_MS);
  // A refusal is about the basket as it was, and goes when that changes.
  const [tried, setTried] = useState<Basket | null>(null);

  // The app may have stopped between queueing the sale and clearing its basket.
  const sold = useBooksStore(({ books }) => !running.current && !!books && !!basket && isSold(books, basket.id));
  useEffect(() => {
    if (sold) setBasket(null);
  }, [sold, setBasket]);

  const edit = useCallback<OpenBasket['edit']>(
    (change) => {
      // A line added while the server is being asked would vanish with the basket.
      if (running.current) return;
      setBasket((current) => {
        const next = change(current ?? emptyBasket(newId()));
        return next?.lines.length ? next : null;
      });
    },
    [running, setBasket],
  );

  const record: OpenBasket['record'] = (sale, onSold) =>
    run(async () => {
      const result = await saveCommand('sale.record', sale);
      if (result.ok) {
        setBasket(null);
        onSold();
      } else setTried(basket);
      return result;
    });

  const lines = basket?.lines.map((line) => readLine(line, formats.decimals)) ?? [];
  return {
    basket,
    lines,
    selected: lines.find(({ id }) => id === basket?.selectedId),
    totalMinor: sumBy(lines, (line) => line.amountMinor),
    edit,
    record,
    busy,
    running,
    error: tried === basket ? error : null,
  };
}
