import { sumBy } from '@butcher/domain';
import { t } from '@/locales';
import { markup, printable, type Markup, type PrintableDocument } from './html';

export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** What a thermal head reaches on each roll. */
const PRINTED_MM: Record<PaperWidth, number> = { 58: 48, 80: 72 };
const TEXT_LINE_MM = 4.6;
const CHARACTER_MM = 2;
/** The margins and the rules. */
const FIXED_MM = 32;

type Pair = [label: string, value: string];

/** Anything that is printed on the till's roll. */
export interface Slip {
  title: string;
  /** Under the title. */
  about: string[];
  mark?: string | false;
  items: { name: string; detail: Pair; notes: string[] }[];
  aboveTotal: Pair[];
  total: Pair;
  underTotal: Pair[];
  /** By which the sale is found again. */
  code?: string;
}

/** Who gives the slip. */
export interface Issuer {
  name: string;
  /** The branch, its address and phone, and the tax number. */
  details: string[];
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

const row = ([label, value]: Pair): Markup =>
  markup`<div class="row"><span>${label}</span><span><bdi>${value}</bdi></span></div>`;
const centred = (text: string): Markup => markup`<p><bdi>${text}</bdi></p>`;

export function slipDocument(issuer: Issuer, slip: Slip, paperMm: PaperWidth): PrintableDocument {
  const { title, about, mark, items, aboveTotal, total, underTotal, code } = slip;
  const heading = [...issuer.details, title, ...about];
  // A page cannot be as long as its content, so its length is reckoned from the text, on the generous side.
  const large = [issuer.name, total.join(' '), mark || '', code ?? ''].flatMap((text) => [text, text]);
  const texts = [
    ...large,
    ...heading,
    ...items.flatMap(({ name, detail, notes }) => [name, detail.join(' '), ...notes]),
    ...[...aboveTotal, ...underTotal].map((pair) => pair.join(' ')),
    ...(code ? [t('sales.code'), t('receipt.thanks')] : []),
  ];
  const textLines = sumBy(texts, (text) => Math.ceil((text.length * CHARACTER_MM) / PRINTED_MM[paperMm]));
  const heightMm = Math.ceil(FIXED_MM + textLines * TEXT_LINE_MM + items.length);

  const goods = items.map(
    ({ name, detail, notes }) =>
      markup`<section><b><bdi>${name}</bdi></b>${row(detail)}${notes.map((note) => markup`<div>${note}</div>`)}</section>`,
  );
  const body = markup`
    <h1><bdi>${issuer.name}</bdi></h1>${heading.map(centred)}${mark && markup`<p class="large">${mark}</p>`}<hr>
    ${items.length > 0 && markup`${goods}<hr>`}
    ${aboveTotal.map(row)}<div class="large">${row(total)}</div>${underTotal.map(row)}
    ${code && markup`<hr><p>${t('sales.code')}</p><p class="large" dir="ltr">${code.toUpperCase()}</p><p>${t('receipt.thanks')}</p>`}`;
  return { ...printable(title, styles(paperMm, heightMm), body), pageMm: { width: paperMm, height: heightMm } };
}
