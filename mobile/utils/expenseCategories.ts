import { t } from '@/locales';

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
