import { CATEGORIES, compareText, sumBy, type Product } from '@butcher/domain';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { t } from '@/locales';
import { categoryColors, tones } from '@/styles/tokens';

type Listed = (typeof CATEGORIES)[number];

export interface CategoryLook {
  label: string;
  icon: ComponentProps<typeof MaterialCommunityIcons>['name'];
  tint: string;
  ink: string;
}

const ICONS: Record<Listed, CategoryLook['icon']> = {
  lamb: 'sheep',
  goat: 'terrain',
  beef: 'cow',
  camel: 'palm-tree',
  poultry: 'food-drumstick',
  offal: 'heart',
  prepared: 'grill',
  grocery: 'package-variant-closed',
  service: 'knife',
};
const OWN_ICONS: CategoryLook['icon'][] = ['star', 'hexagon', 'triangle', 'square', 'circle', 'rhombus', 'water'];

/** A shop's own category gets its colour and shape from its name, so it has the same on every phone. */
export function categoryLook(category: string): CategoryLook {
  const listed = CATEGORIES.find((key) => key === category);
  const index = listed ? CATEGORIES.indexOf(listed) : sumBy([...category], (letter) => letter.charCodeAt(0));
  return {
    label: listed ? t(`categories.${listed}`) : category,
    icon: listed ? ICONS[listed] : (OWN_ICONS[index % OWN_ICONS.length] ?? 'star'),
    ...(categoryColors[index % categoryColors.length] ?? tones.brand),
  };
}

/** The listed ones in their usual order, then the shop's own by name. */
export function categoriesOf(products: Product[]): string[] {
  const used = new Set(products.flatMap(({ category }) => category ?? []));
  const listed = CATEGORIES.filter((key) => used.delete(key));
  return [...listed, ...[...used].sort(compareText)];
}
