import type { AnimalType, Product } from '@butcher/domain';
import { i18n } from '@/locales';

/** A lot in the pen is kept as a hidden product, whose name is its animal. */
export function productName(product: Product | undefined): string {
  if (!product?.isLot) return product?.name ?? '';
  return i18n.t('lots.live', { animal: i18n.t(`common.animals.${product.name as AnimalType}`) });
}
