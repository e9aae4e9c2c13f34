import { t } from '@/locales';
import { color } from '@/styles/tokens';
import { markup, printable, type PrintableDocument } from './html';
import type { ShiftSection } from './shiftWording';

const CSS = `
  body { font: 14px/1.5 sans-serif; color: ${color.text}; max-width: 480px; margin: 16px auto; }
  h1, .subtitle { margin: 0; text-align: center; }
  h1 { font-size: 20px; }
  h2 { font-size: 16px; margin: 16px 0 4px; border-bottom: 1px solid ${color.outline}; }
  table { width: 100%; border-collapse: collapse; break-inside: avoid; }
  td:last-child { text-align: end; overflow-wrap: anywhere; }
  .bold { font-weight: bold; }
  .note { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  .signature { margin-top: 48px; border-top: 1px solid ${color.outline}; width: 50%; }`;

export function shiftReport(businessName: string, sections: ShiftSection[], note: string | null): PrintableDocument {
  const title = t('shifts.report');
  const tables = sections.map(({ title: heading, lines }) => {
    const rows = lines.map(
      ({ label, value, bold }) =>
        markup`<tr class="${bold && 'bold'}"><td>${label}</td><td><bdi>${value}</bdi></td></tr>`,
    );
    return markup`<h2>${heading}</h2><table>${rows}</table>`;
  });
  return printable(
    title,
    CSS,
    markup`<h1>${businessName}</h1><p class="subtitle">${title}</p>${tables}
      ${note && markup`<h2>${t('common.note')}</h2><p class="note" dir="auto">${note}</p>`}
      <p class="signature">${t('shifts.signature')}</p>`,
  );
}
