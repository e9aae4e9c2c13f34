import {
  emptyBasket,
  readLine,
  sumBy,
  type Basket,
  type Customer,
  type Order,
  type Payload,
  type ReadLine,
} from '@butcher/domain';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { saveCommand } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import type { Failure, SaveResult } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import { useDraftStore } from '@/stores/draftStore';
import { useRow } from '../core/useBooks';
import { useDraft } from '../core/useDraft';
import { useShop } from '../core/useShop';
import { useSteady } from '../core/useSteady';
import { isSold, useParkedBaskets, type ParkedBasket } from './useParkedBaskets';

type Change = (basket: Basket) => Basket | null;

export interface OpenBasket {
  basket: Basket | null;
  lines: ReadLine[];
  selected: ReadLine | undefined;
  totalMinor: number;
  customer: Customer | undefined;
  order: Order | undefined;
  parked: ParkedBasket[];
  /** The basket in hand is being saved, and has been for long enough to show it. */
  busy: boolean;
  /** Why the basket in hand was not saved. It goes when the basket changes. */
  refusal: Failure | null;
  /** Keeps its identity, so that the keys need not draw again. It leaves a basket that is being saved alone. */
  edit(change: Change): void;
  /** For goods or a customer. While the basket in hand is being saved, they begin the next one. */
  add(change: Change): void;
  /** Parks the basket in hand, if it has lines, and takes up `next`. */
  swap(next?: Basket): void;
  /** Saves the basket in hand as this sale. `onSold` runs in the same step as the basket goes. */
  record(sale: Payload<'sale.record'>, onSold: (nextIsBegun: boolean) => void): Promise<SaveResult | null>;
}

/** Offline a sale is saved sooner, and drawing a spinner first would only hold it up. */
const SPINNER_AFTER_MS = 200;

/** The baskets whose sales are being saved. It outlasts the till, which may be left and opened again meanwhile. */
const saving = new Set<string>();

/** The basket in hand. It is on disk, so it survives a restart. */
export function useBasket(): OpenBasket {
  const { branch, formats } = useShop();
  const name = `basket/${branch.id}`;
  const [basket, setBasket] = useDraft<Basket>(name);
  const { parked, park, unpark } = useParkedBaskets();
  const [busyId, setBusyId] = useState<string | null>(null);
  const [refused, setRefused] = useState<{ basket: Basket; failure: Failure } | null>(null);
  const inHand = (): Basket | null => (useDraftStore.getState()[name] as Basket | undefined) ?? null;
  const isSaving = (): boolean => saving.has(inHand()?.id ?? '');

  // The app may have stopped between queueing the sale and clearing its basket.
  const sold = useBooksStore(({ books }) => !!books && !!basket && !saving.has(basket.id) && isSold(books, basket.id));
  useEffect(() => {
    if (sold) setBasket(null);
  }, [sold, setBasket]);

  const edit = useLatestCallback((change: Change) => {
    if (isSaving()) return;
    const next = change(inHand() ?? emptyBasket(newId()));
    setBasket(next?.lines.length || next?.customerId ? next : null);
  });

  // Each basket is written to its new place before it leaves its old one, so a crash in between loses neither.
  function swap(next?: Basket): void {
    const current = inHand();
    if (current?.lines.length) park(current);
    setBasket(next ?? null);
    if (next) unpark(next.id);
    const { refusal: failure } = (next ?? {}) as Partial<ParkedBasket>;
    if (next && failure) setRefused({ basket: next, failure });
  }

  const record: OpenBasket['record'] = async (sale, onSold) => {
    const paid = inHand();
    if (paid?.id !== sale.id || isSaving()) return null;
    saving.add(paid.id);
    const spinner = setTimeout(setBusyId, SPINNER_AFTER_MS, paid.id);
    const result = await saveCommand('sale.record', sale);
    clearTimeout(spinner);
    saving.delete(paid.id);
    setBusyId(null);
    const nextIsBegun = inHand()?.id !== paid.id;
    if (result.ok) {
      if (nextIsBegun) unpark(paid.id);
      else setBasket(null);
      onSold(nextIsBegun);
    } else if (nextIsBegun) park(paid, result.failure);
    else setRefused({ basket: paid, failure: result.failure });
    return result;
  };

  const lines = basket?.lines.map((line) => readLine(line, formats.decimals)) ?? [];
  const busy = !!basket && saving.has(basket.id);
  return {
    basket,
    lines,
    selected: lines.find(({ id }) => id === basket?.selectedId),
    totalMinor: sumBy(lines, (line) => line.amountMinor),
    // The books show the sale before the server answers, and the figures beside it must not jump.
    customer: useSteady(useRow('customers', basket?.customerId), busy),
    order: useSteady(useRow('orders', basket?.orderId), busy),
    parked: parked.filter(({ id }) => !saving.has(id)),
    busy: busy && busyId === basket.id,
    refusal: refused && refused.basket === basket ? refused.failure : null,
    edit,
    add(change) {
      if (isSaving()) swap();
      edit(change);
    },
    swap,
    record,
  };
}
