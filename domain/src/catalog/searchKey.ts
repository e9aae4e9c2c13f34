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

/** Prepares the items once, for a list that is searched at every key. It finds those whose text holds every word. */
export function searchable<Item>(items: Item[], textOf: (item: Item) => string): (query: string) => Item[] {
  const keys = items.map((item) => searchKey(textOf(item)));
  return (query) => {
    const words = searchKey(query).split(/\s+/).filter(Boolean);
    return words.length === 0 ? items : items.filter((_, index) => words.every((word) => keys[index]?.includes(word)));
  };
}

export function searchIn<Item>(items: Item[], query: string, textOf: (item: Item) => string): Item[] {
  return query.trim() ? searchable(items, textOf)(query) : items;
}

/** Whether what was typed is that very name, as far as a keyboard can be expected to match it. */
export function confirmsName(typed: string, name: string): boolean {
  const plain = (text: string): string => searchKey(text).replace(/\s/g, '').replace(/[‘’]/g, "'");
  return plain(typed) === plain(name);
}
