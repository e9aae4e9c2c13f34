import { emptyBasket, readLine, sumBy, type Basket, type Payload, type ReadLine } from '@butcher/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { saveCommand } from '@/services/core/openBooks';
import { useBooksStore } from '@/stores/booksStore';
import { useDraft } from '../core/useDraft';
import { useSave, type Saving } from '../core/useSave';
import { useShop } from '../core/useShop';

export interface OpenBasket extends Pick<Saving, 'busy' | 'error'> {
  basket: Basket | null;
  lines: ReadLine[];
  selected: ReadLine | undefined;
  totalMinor: number;
  /** Keeps its identity, so that the keys need not draw again. A basket left with no lines is dropped, id and all. */
  edit(change: (basket: Basket) => Basket | null): void;
  /** Resolves to whether the sale was saved, in which case the basket is gone. */
  record(sale: Payload<'sale.record'>): Promise<boolean>;
}

/** A sale that the server rejected is in the queue alone, where it waits for the owner. */
function useIsSold(id: string | undefined): boolean {
  return useBooksStore(
    ({ books }) =>
      !!id &&
      !!books &&
      (books.tables.sales.rows.has(id) ||
        books.queue.some(({ command }) => command.type === 'sale.record' && command.payload.id === id)),
  );
}

/** The basket in hand. It is on disk, so it survives a restart. */
export function useBasket(): OpenBasket {
  const { branch, formats } = useShop();
  const [basket, setBasket] = useDraft<Basket>(`basket/${branch.id}`);
  const { run, busy, error } = useSave();
  // A refusal is about the basket as it was, and goes when that changes.
  const [tried, setTried] = useState<Basket | null>(null);
  // A line added while the server is being asked would vanish with the basket.
  const frozen = useRef(false);

  // The app may have stopped between queueing the sale and clearing its basket.
  const sold = useIsSold(basket?.id);
  useEffect(() => {
    if (sold && !busy) setBasket(null);
  }, [sold, busy, setBasket]);

  const edit = useCallback<OpenBasket['edit']>(
    (change) => {
      if (frozen.current) return;
      setBasket((current) => {
        const next = change(current ?? emptyBasket(randomUUID()));
        return next?.lines.length ? next : null;
      });
    },
    [setBasket],
  );

  const record = (sale: Payload<'sale.record'>): Promise<boolean> =>
    run(async () => {
      frozen.current = true;
      setTried(basket);
      const result = await saveCommand('sale.record', sale).finally(() => (frozen.current = false));
      if (result.ok) setBasket(null);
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
    error: tried === basket ? error : null,
  };
}
