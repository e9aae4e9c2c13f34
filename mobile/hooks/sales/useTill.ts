import {
  addLine,
  addProduct,
  LIMITS,
  lineFromLabel,
  pricedFor,
  productWithBarcode,
  quotedTo,
  readScaleLabel,
  removeLine,
  selectLine,
  withCustomer,
  type Basket,
  type Customer,
  type Product,
  type ReadLine,
  type TillMethod,
} from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { newId } from '@/services/device/newId';
import { useBooksStore } from '@/stores/booksStore';
import type { Tables } from '@/stores/syncState';
import { isolate } from '@/utils/format';
import { useFailureText } from '../core/useFailureText';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';
import { useBasketWatch } from '../shifts/useBasketWatch';
import { useApproval, type Approving } from './useApproval';
import { useBasket, type OpenBasket } from './useBasket';
import { useLineAdvice, type Advice } from './useLineAdvice';
import { usePaying, type Paying } from './usePaying';

export interface Till extends OpenBasket, Approving, Paying {
  /** The one thing that the cashier most needs to know. */
  advice: Advice | null;
  keypadShown: boolean;
  showKeypad(shown: boolean): void;
  pick(product: Product): void;
  /** Whether the label or barcode made a line. */
  scan(code: string): boolean;
  forgetNotice(): void;
  chooseCustomer(id: string | null): void;
  remove(lines: ReadLine[]): void;
  /** Whether every line is fit to sell. If not, the first that is not gets the keypad and says why. */
  review(): boolean;
  payInFull(method: TillMethod): Promise<boolean>;
}

export function useTill(shiftId: string, onAskApproval: () => void): Till {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const { noteRemoved } = useBasketWatch();
  const { decimals } = formats;
  const failureText = useFailureText();
  const products = useProducts();
  const open = useBasket();
  const { basket, lines, selected, edit } = open;
  const approving = useApproval(open);
  const paying = usePaying(shiftId, open, approving, onAskApproval);
  const { obstacle, remark } = useLineAdvice(open, approving, onAskApproval);
  const [notice, setNotice] = useState<Advice | null>(null);
  // A restart may have come in the middle of a weight.
  const [keypadOfId, setKeypadOfId] = useState(basket && !basket.overwrite ? basket.id : null);
  const [reviewedLines, setReviewedLines] = useState<Basket['lines'] | null>(null);
  const tables = (): Tables | undefined => useBooksStore.getState().books?.tables;
  const customerOf = ({ customerId }: Basket): Customer | undefined => tables()?.customers.rows.get(customerId ?? '');
  const keypadShown = !!selected && (keypadOfId === basket?.id || !selected.typed);
  const showKeypad = (shown: boolean): void => setKeypadOfId(shown ? (basket?.id ?? null) : null);

  function add(change: (current: Basket) => Basket): void {
    setNotice(null);
    paying.forgetLastSale();
    open.add(change);
  }

  // A piece needs no keypad. Raising it would also put a key under the finger that taps again for a second piece.
  const pick = (product: Product): void =>
    add((current) => {
      if (product.unit === 'kg') setKeypadOfId(current.id);
      return addProduct(current, pricedFor(product, customerOf(current)), newId());
    });

  function scan(code: string): boolean {
    const packaged = productWithBarcode(products, code);
    if (packaged) {
      pick(packaged);
      return true;
    }
    const label = readScaleLabel(code, settings.scaleLabels, decimals);
    const found = label.ok ? lineFromLabel(newId(), label, products, decimals) : label;
    if (!found.ok) {
      const mayBeBarcode = ['length', 'unknownLayout'].includes(found.fault) && products.some(({ barcode }) => barcode);
      setNotice({
        tone: 'danger',
        message: t(mayBeBarcode ? 'till.unknownCode' : `scaleLabels.faults.${found.fault}`, { plu: found.plu }),
      });
      return false;
    }
    const { line } = found;
    const product = tables()?.products.rows.get(line.productId);
    add((current) => addLine(current, product ? quotedTo(customerOf(current), line, product, decimals) : line));
    return true;
  }

  const chooseCustomer = (id: string | null): void =>
    add((current) => {
      const customer = tables()?.customers.rows.get(id ?? '');
      const next = withCustomer(current, customer, (productId) => tables()?.products.rows.get(productId), decimals);
      const message = customer ? t('till.repriced', { name: isolate(customer.name) }) : t('till.repricedToList');
      if (next.lines.some((line, index) => line !== current.lines[index])) setNotice({ tone: 'info', message });
      return next;
    });

  function remove(gone: ReadLine[]): void {
    noteRemoved(gone, gone.length === lines.length);
    setNotice(null);
    edit((current) =>
      gone.length === current.lines.length ? null : gone.reduce((left, { id }) => removeLine(left, id), current),
    );
  }

  function review(): boolean {
    setNotice(null);
    const unfit = lines.find((line) => obstacle(line));
    if (!unfit) return lines.length > 0 && lines.length <= LIMITS.lines;
    setReviewedLines(basket?.lines ?? null);
    showKeypad(true);
    if (unfit !== selected) edit((current) => selectLine(current, unfit.id));
    return false;
  }

  async function payInFull(method: TillMethod): Promise<boolean> {
    const { dueMinor } = paying;
    const offers = {
      cash: {},
      card: { cardMinor: dueMinor },
      transfer: { transferMinor: dueMinor },
      credit: { restOnCredit: true },
    };
    const settlement = paying.settleWith(offers[method]);
    return review() && settlement.ok && paying.pay(settlement);
  }

  function unsavedSale(): Advice | null {
    const refused = open.parked.find(({ refusal }) => refusal);
    if (!refused?.refusal) return null;
    const message = t('till.earlierNotSaved', { why: failureText(refused.refusal) });
    return { tone: 'danger', message, action: { label: t('till.openIt'), onPress: () => open.swap(refused) } };
  }

  function advise(): Advice | null {
    if (notice?.tone === 'danger') return notice;
    if (lines.length > LIMITS.lines)
      return { tone: 'danger', message: t('till.tooManyLines', { limit: LIMITS.lines }) };
    const own = selected && obstacle(selected);
    if (own && (!own.mayBeHalfTyped || reviewedLines === basket?.lines)) return own;
    const other = lines.map(obstacle).find((advice) => advice && !advice.mayBeHalfTyped);
    return other ?? paying.hindrance ?? unsavedSale() ?? notice ?? remark();
  }

  return {
    ...open,
    ...approving,
    ...paying,
    ...{ pick, scan, chooseCustomer, remove, review, payInFull, showKeypad },
    edit: useLatestCallback((change) => {
      setNotice(null);
      edit((current) => {
        // A line that was waiting for its weight keeps the keypad once it has a digit.
        if (keypadShown) setKeypadOfId(current.id);
        return change(current);
      });
    }),
    advice: advise(),
    keypadShown,
    forgetNotice: () => setNotice(null),
  };
}
