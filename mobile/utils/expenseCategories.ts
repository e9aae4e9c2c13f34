import { searchKey } from '@butcher/domain';
import { LANGUAGES, t } from '@/locales';

/** These are stored in English and shown in each user's language. Any other category stays as it was typed. */
export const EXPENSE_CATEGORIES = [
  'Ice',
  'Packaging',
  'Cleaning',
  'Transport',
  'Slaughter fee',
  'Repairs',
  'Wages',
  'Rent',
  'Electricity',
] as const;

export function categoryName(category: string): string {
  const listed = EXPENSE_CATEGORIES.find((name) => name === category);
  return listed ? t(`expenses.categories.${listed}`) : category;
}

/** "rent" and "إيجار" are the listed Rent, and a shop's own category keeps the spelling that it has. */
export function categoryTypedAs(typed: string, earlier: string[]): string {
  const isSame = (name: string): boolean => searchKey(name) === searchKey(typed);
  const listed = EXPENSE_CATEGORIES.find((name) =>
    LANGUAGES.some((lng) => isSame(t(`expenses.categories.${name}`, { lng }))),
  );
  return listed ?? earlier.find(isSame) ?? typed;
}
