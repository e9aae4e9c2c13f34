import { color } from '@/styles/tokens';
import { markup, type Markup } from './html';

export const SHEET_MARGIN_MM = 16;

/** What the reports on paper share. Figures align right in both languages, so that their digits stand in columns. */
export const SHEET_CSS = `
  @page { size: A4; margin: ${SHEET_MARGIN_MM}mm; }
  body { font: 10.5pt/1.4 system-ui, sans-serif; color: ${color.text}; -webkit-print-color-adjust: exact; overflow-wrap: anywhere; }
  h1, h2 { margin: 0; color: ${color.brandDark}; }
  h2 { padding: 14pt 0 2pt; font-size: 13pt; break-after: avoid; }
  p { margin: 2pt 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 6pt; border-bottom: 1px solid ${color.border}; text-align: right; }
  th:first-child, td:first-child { text-align: start; }
  th, .total { font-weight: bold; background: ${color.brandTint}; }
  .lines td:last-child { width: 48%; overflow-wrap: break-word; }
`;

/** Labels beside their values. */
export function linesTable(lines: { label: string; value: string; bold?: boolean }[]): Markup {
  const rows = lines.map(
    ({ label, value, bold }) => markup`<tr class="${bold && 'total'}"><td>${label}</td><td>${value}</td></tr>`,
  );
  return markup`<table class="lines">${rows}</table>`;
}
