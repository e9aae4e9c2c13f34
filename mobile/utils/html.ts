import { currentLanguage } from '@/locales';

export interface PrintableDocument {
  title: string;
  html: string;
  /** For paper other than the printer's usual, such as a receipt roll. */
  pageMm?: { width: number; height: number };
}

export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | Markup | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (content instanceof Markup) return content.source;
  return String(content === false ? '' : (content ?? '')).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template in which everything but nested templates is escaped, so that users' text stays text. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(contents[index])).join(''));
}

export function printable(title: string, css: string, body: Markup): PrintableDocument {
  const language = currentLanguage();
  const page = markup`<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><head><meta charset="utf-8"><title>${title}</title><style>${new Markup(css)}</style></head><body>${body}</body></html>`;
  return { title, html: page.source };
}
