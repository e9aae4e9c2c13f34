import {
  saleCode,
  sumBy,
  tenderedBy,
  vatIn,
  type Customer,
  type CustomerEntry,
  type Deposit,
  type Product,
  type Sale,
  type SaleReturn,
  type Tender,
} from '@butcher/domain';
import { t } from '@/locales';
import { leftToRight, type Formats } from './format';
import type { Slip } from './slip';

type Pairs = Slip['underTotal'];

export interface ReceiptWords {
  formats: Formats;
  personName(userId: string): string;
  productOf(id: string): Pick<Product, 'name' | 'unit'>;
  customer: Customer | undefined;
  /** Whether the shop charges VAT now. A sale that had some is a tax invoice either way. */
  taxed: boolean;
}

/** The server numbers a sale, so until it has arrived there its code names it. */
export function saleTitle({ number, code }: Sale): string {
  return t('sales.named', { name: leftToRight(number > 0 ? `#${number}` : code.toUpperCase()) });
}

const ifAny = (label: string, value: string | number | null | undefined | false): Pairs =>
  value ? [[label, String(value)]] : [];

const paid = (tenders: Tender[], formats: Formats): Pairs =>
  tenders.map(({ method, amountMinor }) => [t(`common.methods.${method}`), formats.amount(amountMinor)]);

function owed(balanceMinor: number, formats: Formats): Pairs {
  return [[t(balanceMinor < 0 ? 'receipt.inAdvance' : 'receipt.owes'), formats.amount(Math.abs(balanceMinor))]];
}

/** The total without VAT, and the VAT at each rate. */
function vatLines(totalMinor: number, lines: { vatPct?: number; vatMinor: number }[], formats: Formats): Pairs {
  const rates = [...new Set(lines.map(({ vatPct = 0 }) => vatPct))];
  const vatAt = (rate: number): number => sumBy(lines, ({ vatPct = 0, vatMinor }) => (vatPct === rate ? vatMinor : 0));
  return [
    [t('tax.beforeVat'), formats.amount(totalMinor - sumBy(rates, vatAt))],
    ...rates.flatMap((rate) => ifAny(t('tax.vatAt', { rate: formats.percent(rate) }), formats.amount(vatAt(rate)))),
  ];
}

export function saleSlip(sale: Sale, { formats, personName, productOf, customer, ...words }: ReceiptWords): Slip {
  const { handedMinor, balanceAfterMinor, tenders } = sale;
  const taxed = words.taxed || sale.lines.some(({ vatPct }) => vatPct);
  const amount = (minor: number | null): string | false => !!minor && formats.amount(minor);
  const vat = sale.lines.map(({ vatPct, amountMinor }) => ({ vatPct, vatMinor: vatIn(amountMinor, vatPct) }));
  return {
    title: taxed ? t('tax.invoice') : saleTitle(sale),
    about: [...(taxed ? [saleTitle(sale)] : []), formats.dateTime(sale.createdAt)],
    mark: sale.status === 'voided' && t('common.voided'),
    items: sale.lines.map(({ productId, qty, unitPriceMinor, listPriceMinor, amountMinor, returnedQty }) => {
      const { name, unit } = productOf(productId);
      const notes = [
        unitPriceMinor < listPriceMinor && t('sales.listed', { price: formats.amount(listPriceMinor) }),
        returnedQty > 0 && t('sales.returnedQty', { qty: formats.qty(returnedQty, unit) }),
      ];
      const detail = `${formats.qty(qty, unit)} × ${formats.amount(unitPriceMinor)}`;
      return { name, detail: [detail, formats.amount(amountMinor)], notes: notes.filter((note) => note !== false) };
    }),
    aboveTotal: [
      ...ifAny(t('sales.rounding'), amount(sale.roundingMinor)),
      ...(taxed ? vatLines(sale.totalMinor, vat, formats) : []),
    ],
    total: [t('common.total'), formats.money(sale.totalMinor)],
    underTotal: [
      ...paid(tenders, formats),
      ...ifAny(t('payment.handed'), amount(handedMinor)),
      ...ifAny(t('payment.change'), amount(handedMinor && handedMinor - tenderedBy(tenders, 'cash'))),
      ...ifAny(t('sales.refunded'), amount(sale.refundedMinor)),
      ...ifAny(t('sales.customer'), customer?.name),
      ...(typeof balanceAfterMinor === 'number' && !sale.voidReason ? owed(balanceAfterMinor, formats) : []),
      ...ifAny(t('sales.soldBy'), sale.createdBy && personName(sale.createdBy)),
    ],
    code: sale.code,
  };
}

/** With VAT it is a credit note, which gives the reason and names the sale. */
export function returnSlip(
  saleReturn: SaleReturn,
  sale: Sale,
  { formats, personName, productOf, customer }: ReceiptWords,
): Slip {
  const vat = saleReturn.lines.map(({ saleLineId, vatMinor = 0 }) => ({
    vatMinor,
    vatPct: sale.lines.find(({ id }) => id === saleLineId)?.vatPct,
  }));
  const taxed = sale.lines.some(({ vatPct }) => vatPct);
  return {
    title: t(taxed ? 'tax.creditNote' : 'shifts.return'),
    about: [saleCode(saleReturn.id).toUpperCase(), formats.dateTime(saleReturn.createdAt)],
    mark: !!saleReturn.voidReason && t('reversal.reversed'),
    items: saleReturn.lines.map(({ productId, qty, refundMinor }) => {
      const { name, unit } = productOf(productId);
      return { name, detail: [formats.qty(qty, unit), formats.amount(refundMinor)], notes: [] };
    }),
    aboveTotal: taxed ? vatLines(saleReturn.refundMinor, vat, formats) : [],
    total: [t('sales.refunded'), formats.money(saleReturn.refundMinor)],
    underTotal: [
      ...paid(saleReturn.refunds, formats),
      [saleTitle(sale), formats.dateTime(sale.createdAt)],
      [t('common.reason'), saleReturn.reason],
      ...ifAny(t('sales.customer'), customer?.name),
      [t('expenses.recordedBy'), personName(saleReturn.createdBy)],
    ],
  };
}

/** For a repayment or an order's deposit. */
export function paymentSlip(
  title: string,
  payment: CustomerEntry | Deposit,
  { formats, personName, customer }: ReceiptWords,
): Slip {
  const { id, createdAt, createdBy, voidReason, amountMinor, method } = payment;
  return {
    title,
    about: [saleCode(id).toUpperCase(), formats.dateTime(createdAt)],
    mark: !!voidReason && t('reversal.reversed'),
    items: [],
    aboveTotal: ifAny(t('sales.customer'), customer?.name),
    total: [t('common.amount'), formats.money(amountMinor)],
    underTotal: [
      ...ifAny(t('refund.paidBy'), method && t(`common.methods.${method}`)),
      ...(customer && 'changeMinor' in payment ? owed(customer.balanceMinor, formats) : []),
      ...ifAny(t('expenses.recordedBy'), createdBy && personName(createdBy)),
    ],
  };
}
