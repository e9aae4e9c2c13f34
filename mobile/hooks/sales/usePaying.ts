import {
  beyondStock,
  creditRefusal,
  settle,
  stockLevelId,
  tenderedBy,
  vatRateOf,
  type Approval,
  type Basket,
  type Offer,
  type Refusal,
  type Settlement,
  type Unsettled,
} from '@butcher/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { dropKeyOf } from '@/services/core/approvers';
import { useBooksStore } from '@/stores/booksStore';
import { useFailureText } from '../core/useFailureText';
import { useShop } from '../core/useShop';
import type { Approving } from './useApproval';
import type { OpenBasket } from './useBasket';
import type { Advice } from './useLineAdvice';

export interface LastSale {
  id: string;
  changeMinor: number;
}

/** A payment that waits for someone's word. It lapses when the basket's lines change. */
interface Held {
  lines: Basket['lines'];
  settlement: Settlement;
  why: Refusal;
}

export interface Paying {
  /** What is left to pay once an order's deposit is taken off. */
  dueMinor: number;
  lastSale: LastSale | null;
  forgetLastSale(): void;
  /** What stands between the basket and its sale, with the way on. */
  hindrance: Advice | null;
  /** The credit that an approver is being asked for. */
  askedCreditMinor: number;
  settleWith(offer: Offer): Settlement | Unsettled;
  /** Resolves to whether the payment is done with: saved, or waiting at the till for someone's word. */
  pay(settlement: Settlement): Promise<boolean>;
  /** Goes on with the payment that was waiting for this, if one was. */
  resumeWith(approval: Approval): void;
}

export function usePaying(
  shiftId: string,
  open: OpenBasket,
  { approval, approvers }: Approving,
  onAskApproval: () => void,
): Paying {
  const { t } = useTranslation();
  const { branch, settings, formats, can } = useShop();
  const failureText = useFailureText();
  const { basket, lines, totalMinor, customer, order } = open;
  const [lastSale, setLastSale] = useState<LastSale | null>(null);
  const [lastHeld, hold] = useState<Held | null>(null);
  const held = lastHeld?.lines === basket?.lines ? lastHeld : null;
  // The cashier has said that these are on the counter, and is not asked again until the server has been heard.
  const vouchedFor = useRef({ syncedAt: null as string | null, productIds: new Set<string>() });
  const heldMinor = order?.heldMinor ?? 0;

  /** Only offline. A phone that reaches the server is refused instead. */
  function unvouchedShortage(): Refusal | null {
    const { books } = useBooksStore.getState();
    if (!books || books.reachable) return null;
    if (vouchedFor.current.syncedAt !== books.syncedAt)
      vouchedFor.current = { syncedAt: books.syncedAt, productIds: new Set() };
    const { products, stockLevels } = books.tables;
    const short = beyondStock(
      lines,
      (id) => products.rows.get(id),
      (id) => stockLevels.rows.get(stockLevelId(branch.id, id))?.qty ?? 0,
    );
    const details = short.find(({ productId }) => !vouchedFor.current.productIds.has(productId));
    return details ? { code: 'NOT_ENOUGH_STOCK', details } : null;
  }

  async function pay(settlement: Settlement, given = approval): Promise<boolean> {
    if (!basket) return false;
    const { tenders, roundingMinor, changeMinor } = settlement;
    function holdFor(why: Refusal | null): boolean {
      hold(why && basket && { lines: basket.lines, settlement, why });
      return why !== null;
    }
    const creditMinor = tenderedBy(tenders, 'credit');
    const mayLend = can('approve') || creditMinor <= (given?.creditMinor ?? 0);
    if (holdFor((mayLend ? null : creditRefusal(customer, creditMinor)) ?? unvouchedShortage())) return true;

    const products = useBooksStore.getState().books?.tables.products.rows;
    const { id, customerId, orderId } = basket;
    const taxed = lines.map((line) => ({
      ...line,
      vatPct: vatRateOf(products?.get(line.productId) ?? { vatPct: null }, settings),
    }));
    const handedMinor = changeMinor > 0 ? tenderedBy(tenders, 'cash') + changeMinor : undefined;
    const sale = {
      id,
      branchId: branch.id,
      shiftId,
      lines: taxed,
      tenders,
      roundingMinor,
      customerId,
      orderId,
      handedMinor,
    };
    const result = await open.record({ ...sale, approval: given }, (nextIsBegun) => {
      if (!nextIsBegun) setLastSale({ id, changeMinor });
      else if (changeMinor > 0)
        Toast.show({ type: 'notice', text1: t('till.changeDue', { amount: formats.amount(changeMinor) }) });
    });
    if (given && result?.ok === false && result.failure.code === 'APPROVAL_INVALID') dropKeyOf(given.userId);
    // The connection may have turned out to be gone.
    return !!result && (result.ok || holdFor(unvouchedShortage()));
  }

  function wordHeld({ why, settlement }: Held): Advice {
    if (why.code === 'CREDIT_LIMIT') {
      const action = approvers.length > 0 ? { label: t('approval.ask'), onPress: onAskApproval } : undefined;
      return { tone: 'danger', message: failureText(why), action };
    }
    function sellAnyway(): void {
      vouchedFor.current.productIds.add(String(why.details.productId));
      void pay(settlement);
    }
    return {
      tone: 'warning',
      message: failureText({ ...why, code: 'BEYOND_STOCK_OFFLINE' }),
      action: { label: t('till.sellAnyway'), onPress: sellAnyway },
    };
  }

  const awaitsCredit = held?.why.code === 'CREDIT_LIMIT';
  return {
    dueMinor: Math.max(totalMinor - heldMinor, 0),
    lastSale,
    forgetLastSale: () => setLastSale(null),
    hindrance: held ? wordHeld(held) : open.refusal && { tone: 'danger', message: failureText(open.refusal) },
    askedCreditMinor: awaitsCredit ? tenderedBy(held.settlement.tenders, 'credit') : 0,
    settleWith: (offer) => settle(totalMinor, { ...offer, heldMinor }, settings.cashStepMinor),
    pay,
    resumeWith: (given) => void (awaitsCredit && pay(held.settlement, given)),
  };
}
