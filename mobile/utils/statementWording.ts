import { saleCode, type AccountLine, type Product, type Statement } from '@butcher/domain';
import { t } from '@/locales';
import { color } from '@/styles/tokens';
import { isolate, leftToRight, signed, type Formats } from './format';
import { markup, printable, type PrintableDocument } from './html';
import { SHEET_CSS } from './printedSheet';

/** A statement in the user's language. The screen, the image and the PDF all show this one wording. */
export interface WordedStatement {
  fileName: string;
  shop: string;
  party: string;
  range: string;
  opening: string;
  lines: Record<'id' | 'day' | 'title' | 'detail' | 'change' | 'balance', string>[];
  closing: { label: string; amount: string };
}

interface StatementContext {
  shop: string;
  party: string;
  formats: Formats;
  productOf(id: string): Product | undefined;
}

function titleOf({ kind, refId, saleNumber, goods, method }: AccountLine): string {
  const isOfSale = refId && (saleNumber !== undefined || kind === 'credit');
  const name = isOfSale && leftToRight(saleNumber ? `#${saleNumber}` : saleCode(refId).toUpperCase());
  const sale = name && (goods || kind === 'credit') && t('sales.named', { name });
  return [kind === 'credit' && sale ? null : t(`parties.kinds.${kind}`), sale, method && t(`common.methods.${method}`)]
    .filter(Boolean)
    .join(' · ');
}

export function wordStatement(
  { from, to, openingMinor, lines, closingMinor }: Statement,
  context: StatementContext,
): WordedStatement {
  const { shop, party, formats, productOf } = context;
  function detailOfLine({ kind, goods = [], animals, note }: AccountLine): string {
    if (kind !== 'credit' && kind !== 'purchase') return note ?? '';
    if (animals)
      return t('batches.heads', { animal: t(`common.animals.${animals.animalType}`), count: animals.headCount });
    const named = goods.flatMap(({ productId, qty }) => {
      const product = productOf(productId);
      return product ? [`${isolate(product.name)} ${formats.qty(qty, product.unit)}`] : [];
    });
    return named.join(t('sales.separator'));
  }
  return {
    fileName: `${t('statement.title')} ${party} ${from} ${to}`,
    shop,
    party,
    range: t('statement.range', { from: formats.day(from), to: formats.day(to) }),
    opening: formats.amount(openingMinor),
    lines: lines.map((line) => ({
      id: line.id,
      day: formats.day(line.day),
      title: titleOf(line),
      detail: detailOfLine(line),
      change: signed(line.changeMinor, formats.amount),
      balance: formats.amount(line.balanceMinor),
    })),
    closing: {
      label: t(closingMinor < 0 ? 'receipt.inAdvance' : 'receipt.owes'),
      amount: formats.money(Math.abs(closingMinor)),
    },
  };
}

const CSS = `${SHEET_CSS}
td:nth-child(2), th:nth-child(2) { text-align: start; width: 50%; }
td:not(:nth-child(2)) { white-space: nowrap; vertical-align: top; }
small { display: block; color: ${color.secondary}; }`;

export function statementDocument({
  fileName,
  shop,
  party,
  range,
  opening,
  lines,
  closing,
}: WordedStatement): PrintableDocument {
  const headings = [t('common.date'), t('statement.what'), t('common.amount'), t('statement.balance')];
  const rows = lines.map(
    ({ day, title, detail, change, balance }) =>
      markup`<tr><td>${day}</td><td>${title}<small>${detail}</small></td><td>${change}</td><td>${balance}</td></tr>`,
  );
  const body = markup`
    <h1><bdi>${shop}</bdi></h1><h2>${t('statement.title')}: <bdi>${party}</bdi></h2><p>${range}</p>
    <table><thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead><tbody>
    <tr><td></td><td>${t('statement.opening')}</td><td></td><td>${opening}</td></tr>${rows}
    <tr class="total"><td></td><td>${closing.label}</td><td></td><td>${closing.amount}</td></tr></tbody></table>`;
  return printable(fileName, CSS, body);
}
