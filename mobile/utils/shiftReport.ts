import { t } from '@/locales';
import { color } from '@/styles/tokens';
import { markup, printable, type PrintableDocument } from './html';
import { linesTable, SHEET_CSS } from './printedSheet';
import type { ShiftSection } from './shiftWording';

// In two columns a count of every note and coin still fits one page.
const CSS = `${SHEET_CSS}
  main { columns: 80mm 2; column-gap: 8mm; font-size: 9.5pt; }
  section, .signature { break-inside: avoid; }
  .note { white-space: pre-wrap; }
  .signature { margin-top: 18mm; border-top: 1px solid ${color.outline}; width: 50%; }`;

export function shiftReport(businessName: string, sections: ShiftSection[], note: string | null): PrintableDocument {
  const title = t('shifts.report');
  const tables = sections.map(
    (section) => markup`<section><h2>${section.title}</h2>${linesTable(section.lines)}</section>`,
  );
  return printable(
    title,
    CSS,
    markup`<h1>${title}</h1><p><b><bdi>${businessName}</bdi></b></p><main>${tables}</main>
      ${note && markup`<h2>${t('common.note')}</h2><p class="note"><bdi>${note}</bdi></p>`}
      <p class="signature">${t('shifts.signature')}</p>`,
  );
}
