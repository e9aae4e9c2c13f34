import {
  addLine,
  addProduct,
  LIMITS,
  lineFromLabel,
  readScaleLabel,
  selectLine,
  settle,
  type Basket,
  type Product,
  type Settlement,
} from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shopTime } from '@/services/core/openBooks';
import { newId } from '@/services/device/newId';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';
import { useApproval, type Approving } from './useApproval';
import { useBasket, type OpenBasket } from './useBasket';
import { useLineAdvice, type Advice } from './useLineAdvice';
import { useParkedBaskets, type ParkedBasket } from './useParkedBaskets';

export interface LastSale {
  id: string;
  changeMinor: number;
}

export interface Till extends OpenBasket, Approving {
  /** The one thing that the cashier most needs to know about the basket. */
  advice: Advice | null;
  lastSale: LastSale | null;
  parked: ParkedBasket[];
  pick(product: Product): void;
  /** Whether the label made a line. */
  scan(code: string): boolean;
  /** Whether every line is fit to sell. If not, the first that is not gets the keypad and says why. */
  review(): boolean;
  pay(settlement: Settlement, customerId?: string | null): Promise<boolean>;
  payInFull(method: 'cash' | 'card'): void;
  /** Parks the basket in hand, if there is one, and takes up `resumed`, if given. Not while a sale is being saved. */
  swap(resumed?: ParkedBasket): boolean;
}

export function useTill(shiftId: string, onAskApproval: () => void): Till {
  const { t } = useTranslation();
  const { branch, settings, formats } = useShop();
  const products = useProducts();
  const open = useBasket();
  const { basket, lines, selected, totalMinor, edit } = open;
  const { parked, setParked } = useParkedBaskets();
  const approving = useApproval(open);
  const { obstacle, remark } = useLineAdvice(open, approving, onAskApproval);
  const [lastSale, setLastSale] = useState<LastSale | null>(null);
  const [labelFault, setLabelFault] = useState<{ message: string; basket: Basket | null } | null>(null);
  const [reviewedLines, setReviewedLines] = useState<Basket['lines'] | null>(null);

  function pick(product: Product): void {
    setLabelFault(null);
    setLastSale(null);
    edit((current) => addProduct(current, product, newId()));
  }

  function scan(code: string): boolean {
    const label = readScaleLabel(code, settings.scaleLabels);
    const found = label.ok ? lineFromLabel(newId(), label, products, formats.decimals) : label;
    setLabelFault(found.ok ? null : { message: t(`scaleLabels.faults.${found.fault}`, { plu: found.plu }), basket });
    if (!found.ok) return false;
    setLastSale(null);
    edit((current) => addLine(current, found.line));
    return true;
  }

  function review(): boolean {
    setLabelFault(null);
    const unfit = lines.find((line) => obstacle(line));
    if (!unfit) return basket !== null && lines.length <= LIMITS.lines;
    setReviewedLines(basket?.lines ?? null);
    if (unfit !== selected) edit((current) => selectLine(current, unfit.id));
    return false;
  }

  async function pay(
    { tenders, roundingMinor, changeMinor }: Settlement,
    customerId?: string | null,
  ): Promise<boolean> {
    if (!basket) return false;
    const { id } = basket;
    const sale = {
      id,
      branchId: branch.id,
      shiftId,
      lines,
      tenders,
      roundingMinor,
      customerId,
      approval: approving.approval,
    };
    return open.record(sale, () => setLastSale({ id, changeMinor }));
  }

  function payInFull(method: 'cash' | 'card'): void {
    const settlement = settle(totalMinor, method === 'card' ? { cardMinor: totalMinor } : {}, settings.cashStepMinor);
    if (review() && settlement.ok) void pay(settlement);
  }

  function swap(resumed?: ParkedBasket): boolean {
    if (open.running.current) return false;
    // Each basket is written to its new place before it leaves its old one, so a crash in between loses neither.
    const others = parked.filter(({ id }) => id !== basket?.id);
    const kept = basket ? [...others, { ...basket, parkedAt: shopTime() }] : others;
    setParked(kept);
    edit(() => resumed ?? null);
    if (resumed) setParked(kept.filter((other) => other !== resumed));
    return true;
  }

  function advise(): Advice | null {
    if (labelFault?.basket === basket) return { tone: 'danger', message: labelFault.message };
    if (lines.length > LIMITS.lines)
      return { tone: 'danger', message: t('till.tooManyLines', { limit: LIMITS.lines }) };
    const own = selected && obstacle(selected);
    if (own && (!own.mayBeHalfTyped || reviewedLines === basket?.lines)) return own;
    const other = lines.map(obstacle).find((advice) => advice && !advice.mayBeHalfTyped);
    return other ?? (open.error ? { tone: 'danger', message: open.error } : remark());
  }

  return { ...open, ...approving, advice: advise(), lastSale, parked, pick, scan, review, pay, payInFull, swap };
}
