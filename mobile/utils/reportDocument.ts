import { t } from '@/locales';
import { tones, type Tone } from '@/styles/tokens';
import { markup, printable, type Markup, type PrintableDocument } from './html';
import { SHEET_CSS } from './printedSheet';
import type { WordedGroup, WordedReport } from './reportWording';

const CSS = `${SHEET_CSS}
  section { break-inside: avoid; }
.bars th { overflow-wrap: normal; }
  .bars td:first-child { width: 40%; }
  .bars td + td { white-space: nowrap; }
  .bar { height: 4pt; border-radius: 2pt; }
`;

function table(title: string, headings: string[], rows: Markup[]): Markup | false {
  const head = markup`<thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>`;
  return rows.length > 0 && markup`<h2>${title}</h2><table class="bars">${head}<tbody>${rows}</tbody></table>`;
}

function figures({ title, lines, note }: WordedGroup): Markup {
  const compared = lines.some(({ change }) => change);
  const rows = lines.map(({ label, amount, total, change }) =>
    figureRow(label, total, compared ? [amount, change?.text ?? ''] : [amount]),
  );
  return markup`<section><h2>${title}</h2><table>${rows}</table>${!!note && markup`<p>${note}</p>`}</section>`;
}

function figureRow(label: string, total: boolean | undefined, cells: string[]): Markup {
  return markup`<tr class="${total && 'total'}"><td>${label}</td>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

function branchTable({ branches }: WordedReport): Markup | false {
  if (!branches) return false;
  const rows = branches.rows.map(({ label, total, figures: own }) =>
    figureRow(
      label,
      total,
      own.map(({ amount }) => amount),
    ),
  );
  return table(t('reports.perBranch'), ['', ...branches.names], rows);
}

function breakdown({ title, shares }: WordedReport['breakdowns'][number]): Markup {
  const largest = Math.max(...shares.map(({ value }) => value), 1);
  const rows = shares.map(({ label, value, text, detail = '' }) =>
    barRow(label, (value / largest) * 100, 'brand', [detail, text]),
  );
  return markup`<section><h2>${title}</h2><table class="bars">${rows}</table></section>`;
}

function barRow(name: string, percent: number, tone: Tone, cells: string[]): Markup {
  const bar = markup`<div class="bar" style="width: ${Math.max(percent, 0)}%; background: ${tones[tone].fill}"></div>`;
  return markup`<tr><td><bdi>${name}</bdi>${bar}</td>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

function productTable({ products, rounding }: WordedReport): Markup | false {
  const largestMinor = Math.max(products[0]?.revenueMinor ?? 0, 1);
  const rows = products.map(({ name, quantity, revenue, cost, profit, revenueMinor }) =>
    barRow(name, (revenueMinor / largestMinor) * 100, 'brand', [quantity, revenue, cost, profit]),
  );
  if (rounding) rows.push(barRow(t('reports.rounding'), 0, 'brand', ['', rounding, '', rounding]));
  const headings = (['product', 'quantity', 'revenue', 'cogs', 'grossProfit'] as const).map((key) =>
    t(`reports.${key}`),
  );
  return table(t('reports.perProduct'), headings, rows);
}

function batchTable({ batches, batchCount }: WordedReport): Markup | false {
  const rows = batches(batchCount).map((batch) =>
    barRow(`${batch.name}${t('reports.between')}${batch.branch}`, batch.yieldPct, batch.low ? 'warning' : 'brand', [
      batch.live,
      batch.carcass,
      batch.yield,
    ]),
  );
  const headings = (['batch', 'liveWeight', 'carcassWeight', 'yield'] as const).map((key) => t(`reports.${key}`));
  return table(t('reports.perBatch'), headings, rows);
}

/** The whole report on paper, with every product and batch. */
export function reportDocument(report: WordedReport): PrintableDocument {
  const body = markup`
    <h1>${t('reports.title')}</h1>
    <p><b>${report.place}</b></p>
    <p>${report.range}</p>
    <p>${t('reports.madeAt', { time: report.madeAt })}</p>
    ${report.headlines.map(({ label, amount }) => markup`<h2>${label}: ${amount}</h2>`)}
    ${!!report.guess && markup`<p>${report.guess}</p>`}
    ${figures(report.statement)}
    ${branchTable(report)}
    ${report.standing.map(figures)}
    ${report.breakdowns.map(breakdown)}
    ${productTable(report)}
    ${batchTable(report)}`;
  return printable(report.fileName, CSS, body);
}
