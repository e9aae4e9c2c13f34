/** Alphabetical order. On Hermes, `localeCompare` builds a new collator for every pair that it compares. */
export const compareText: (a: string, b: string) => number = new Intl.Collator().compare;
