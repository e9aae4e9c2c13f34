/**
 * Shortens the names that are too long for a tile. Each keeps the words at which it parts from another name, and as
 * many of the rest as fit, so "Australian chilled boneless lamb leg" does not lose its "leg".
 */
export function shortNames(names: string[], maxLength: number): Map<string, string> {
  const following = new Map<string, Set<string | undefined>>();
  const wordsOf = (name: string): string[] => name.split(/\s+/);
  for (const words of names.map(wordsOf)) {
    for (let place = 0; place <= words.length; place++) {
      const start = words.slice(0, place).join(' ');
      following.set(start, (following.get(start) ?? new Set()).add(words[place]));
    }
  }

  function shorten(words: string[]): string {
    const places = words.map((_, place) => place);
    const kept = new Set(
      places.filter((place) => place === 0 || (following.get(words.slice(0, place).join(' '))?.size ?? 0) > 1),
    );
    const text = (): string =>
      places
        .map((place) => (kept.has(place) ? ` ${words[place]}` : kept.has(place - 1) ? '…' : ''))
        .join('')
        .trim();
    for (const place of [words.length - 1, ...places]) {
      if (kept.has(place)) continue;
      if (kept.add(place) && text().length > maxLength) kept.delete(place);
    }
    return text();
  }
  return new Map(names.filter((name) => name.length > maxLength).map((name) => [name, shorten(wordsOf(name))]));
}
