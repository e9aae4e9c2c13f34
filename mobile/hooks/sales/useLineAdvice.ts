import {
  changeLine,
  isOnSale,
  isOutdated,
  lowestAllowedPrice,
  MAX_LINE_QTY,
  pricedFor,
  priceRefusal,
  quotedTo,
  removeLine,
  stockIdOf,
  stockLevelId,
  vatIn,
  vatRateOf,
  type BasketLine,
  type LineFault,
  type ReadLine,
} from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/styles/tokens';
import { isolate } from '@/utils/format';
import type { Action } from '@/utils/screenParts';
import { useBooks, useTable } from '../core/useBooks';
import { useFailureText } from '../core/useFailureText';
import { usePersonName, useShop } from '../core/useShop';
import type { Approving } from './useApproval';
import type { OpenBasket } from './useBasket';

export interface Advice {
  message: string;
  tone: Tone;
  /** The way forward, where typing is not it. */
  action?: Action;
  /** 3 is on the way to 38, so it is held back until the cashier tries to take payment. */
  mayBeHalfTyped?: boolean;
}

interface LineAdvice {
  /** Why the line cannot be sold as it stands. */
  obstacle(line: ReadLine): Advice | null;
  /** What is worth knowing about the line being typed, though it stops nothing. */
  remark(): Advice | null;
}

export function useLineAdvice(
  { basket, selected, customer, edit }: OpenBasket,
  { approvers, approval }: Approving,
  onAskApproval: () => void,
): LineAdvice {
  const { t } = useTranslation();
  const { can, branch, settings, formats } = useShop();
  const failureText = useFailureText();
  const personName = usePersonName();
  const products = useTable('products').rows;
  const selling = products.get(selected?.productId ?? '');
  const levelId = stockLevelId(branch.id, (selling && stockIdOf(selling)) ?? '');
  const costMinor = useBooks((books) => books?.tables.stockLevels.rows.get(levelId)?.avgCostMinor ?? 0);

  const change = (label: string, { id }: ReadLine, changed: (line: BasketLine) => BasketLine): Action => ({
    label,
    onPress: () => edit((current) => changeLine(current, id, changed)),
  });

  function wordFault(line: ReadLine, fault: LineFault): Advice {
    const { unit, qty } = line;
    const product = isolate(line.name);
    if (fault === 'unconfirmed') {
      const question = t('till.faults.unconfirmed', { product, qty: formats.qty(qty, unit) });
      return {
        tone: 'warning',
        message: unit === 'kg' ? `${question} ${t('till.faults.gramsHint')}` : question,
        action: change(t('till.confirmQty'), line, (typed) => ({ ...typed, confirmedQty: qty })),
      };
    }
    const message =
      fault === 'zero' || fault === 'tooManyDecimals'
        ? t(`till.faults.${fault}.${line.by === 'amount' ? 'amount' : unit}`, { product })
        : t(`till.faults.${fault}`, { product, limit: formats.qty(MAX_LINE_QTY[unit], unit) });
    return { tone: 'danger', message, mayBeHalfTyped: fault === 'zero' };
  }

  function obstacle(line: ReadLine): Advice | null {
    const { productId } = line;
    const listed = products.get(productId);
    if (!listed || !isOnSale(listed))
      return {
        tone: 'danger',
        message: t('failures.PRODUCT_ARCHIVED', { product: isolate(line.name) }),
        action: { label: t('common.remove'), onPress: () => edit((current) => removeLine(current, line.id)) },
      };
    const product = pricedFor(listed, customer);
    if (isOutdated(line, product))
      return {
        tone: 'warning',
        message: failureText({ code: 'PRICE_CHANGED', details: { productId, priceMinor: product.priceMinor } }),
        action: change(t('till.useNewPrice'), line, (quoted) => quotedTo(customer, quoted, listed, formats.decimals)),
      };
    if (line.fault) return wordFault(line, line.fault);
    const limitPct = approval || can('approve') ? 100 : settings.maxDiscountPct;
    const refusal = can('priceFreely') ? null : priceRefusal(line, limitPct);
    if (!refusal) return null;
    const tooLow = refusal.code === 'DISCOUNT_TOO_HIGH';
    const action = tooLow && approvers.length > 0 ? { label: t('approval.ask'), onPress: onAskApproval } : undefined;
    return { tone: 'danger', message: failureText(refusal), mayBeHalfTyped: tooLow, action };
  }

  function remark(): Advice | null {
    if (!selected) return null;
    const { name, unitPriceMinor, listPriceMinor } = selected;
    if (can('seeCosts') && selling && unitPriceMinor - vatIn(unitPriceMinor, vatRateOf(selling, settings)) < costMinor)
      return {
        tone: 'warning',
        message: t('till.belowCost', { product: isolate(name), cost: formats.amount(costMinor) }),
      };
    if (approval)
      return { tone: 'success', message: t('approval.given', { name: isolate(personName(approval.userId)) }) };
    if (!basket?.editingPrice) return null;
    const message = can('approve')
      ? t('till.listPrice', { price: formats.amount(listPriceMinor) })
      : t('till.lowestPrice', { price: formats.amount(lowestAllowedPrice(listPriceMinor, settings.maxDiscountPct)) });
    return { tone: 'info', message };
  }

  return { obstacle, remark };
}
