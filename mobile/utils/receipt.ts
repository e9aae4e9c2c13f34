import type { Sale } from '@butcher/domain';
import type { NamedLine } from '@/hooks/sales/useSaleWording';
import { t } from '@/locales';
import type { Formats } from './format';
import { markup, printable, type Markup, type PrintableDocument } from './html';

export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** What a thermal head reaches on each roll. */
const PRINTED_MM: Record<PaperWidth, number> = { 58: 48, 80: 72 };
const TEXT_LINE_MM = 4.6;
const CHARACTER_MM = 2;
/** The margins, rules, title, date, total, code and thanks. */
const FIXED_MM = 62;

interface ReceiptFacts {
  sale: Sale;
  lines: NamedLine[];
  title: string;
  shop: string;
  branch: string | undefined;
  seller: string;
  customer: string | undefined;
}

const styles = (paperMm: PaperWidth, heightMm: number): string => `
  @page { size: ${paperMm}mm ${heightMm}mm; margin: 0 }
  body { width: ${PRINTED_MM[paperMm]}mm; margin: 0 auto; padding: 3mm 0; font: 9pt/${TEXT_LINE_MM}mm sans-serif; overflow-wrap: anywhere }
  h1, p { margin: 0; text-align: center }
  h1, .large { font-size: 12pt; line-height: 6mm; font-weight: bold }
  hr { margin: 2mm 0; border: 0; border-top: 1px dashed }
  section { break-inside: avoid; margin-bottom: 1mm }
  .row { display: flex; flex-wrap: wrap; column-gap: 2mm }
  .row > :last-child { margin-inline-start: auto }`;

const row = (label: string, value: string): Markup =>
  markup`<div class="row"><span>${label}</span><span><bdi>${value}</bdi></span></div>`;

export function receiptDocument(facts: ReceiptFacts, formats: Formats, paperMm: PaperWidth): PrintableDocument {
  const { sale, lines, title, shop, branch, seller, customer } = facts;
  const items = lines.map(({ name, unit, qty, unitPriceMinor, listPriceMinor, amountMinor, returnedQty }) => ({
    name,
    detail: `${formats.qty(qty, unit)} × ${formats.amount(unitPriceMinor)}`,
    amount: formats.amount(amountMinor),
    notes: [
      ...(unitPriceMinor < listPriceMinor ? [t('sales.listed', { price: formats.amount(listPriceMinor) })] : []),
      ...(returnedQty > 0 ? [t('sales.returnedQty', { qty: formats.qty(returnedQty, unit) })] : []),
    ],
  }));
  const payments = [
    ...sale.tenders.map(({ method, amountMinor }) => [t(`common.methods.${method}`), formats.amount(amountMinor)]),
    ...(sale.refundedMinor > 0 ? [[t('sales.refunded'), formats.amount(sale.refundedMinor)]] : []),
    ...(customer ? [[t('sales.customer'), customer]] : []),
    [t('sales.soldBy'), seller],
  ] as [string, string][];

  // A page cannot be as long as its content, so its length is reckoned from the text, on the generous side.
  const texts = [
    shop + shop,
    branch ?? '',
    ...items.flatMap(({ name, detail, amount, notes }) => [name, detail + amount, ...notes]),
    ...payments.map((payment) => payment.join(' ')),
  ];
  const textLines = texts.reduce((sum, text) => sum + Math.ceil((text.length * CHARACTER_MM) / PRINTED_MM[paperMm]), 0);
  const heightMm = Math.ceil(FIXED_MM + textLines * TEXT_LINE_MM + items.length);

  const body = markup`
    <h1><bdi>${shop}</bdi></h1><p><bdi>${branch}</bdi></p><p>${title}</p><p>${formats.dateTime(sale.createdAt)}</p>
    ${sale.status === 'voided' && markup`<p class="large">${t('common.voided')}</p>`}<hr>
    ${items.map(
      ({ name, detail, amount, notes }) =>
        markup`<section><b><bdi>${name}</bdi></b>${row(detail, amount)}${notes.map((note) => markup`<div>${note}</div>`)}</section>`,
    )}<hr>
    ${sale.roundingMinor !== 0 && row(t('sales.rounding'), formats.amount(sale.roundingMinor))}
    <div class="large">${row(t('common.total'), formats.money(sale.totalMinor))}</div>
    ${payments.map(([label, value]) => row(label, value))}<hr>
    <p>${t('sales.code')}</p><p class="large" dir="ltr">${sale.code.toUpperCase()}</p><p>${t('receipt.thanks')}</p>`;
  return { ...printable(title, styles(paperMm, heightMm), body), pageMm: { width: paperMm, height: heightMm } };
}
