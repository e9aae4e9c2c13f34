import { westernDigits } from '../money/typedNumber';

/** Text as search compares it: without case, accents, Arabic diacritics, or the letter variants that people mix. */
export function searchKey(text: string): string {
  // Decomposing splits the hamza from أ, إ, آ, ؤ and ئ, so it goes with the other marks.
  return westernDigits(text)
    .normalize('NFKD')
    .replace(/[\p{Mn}\p{Cf}ـ]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .toLowerCase();
}

/** The items whose text holds every word of the query. */
export function searchIn<Item>(items: Item[], query: string, textOf: (item: Item) => string): Item[] {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const key = searchKey(textOf(item));
    return words.every((word) => key.includes(word));
  });
}

/** Whether what was typed is that very name, as far as a keyboard can be expected to match it. */
export function confirmsName(typed: string, name: string): boolean {
  const plain = (text: string): string => searchKey(text).replace(/\s/g, '').replace(/[‘’]/g, "'");
  return plain(typed) === plain(name);
}
