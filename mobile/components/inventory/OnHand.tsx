import { stockLevelId, type Product } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { AppText } from '../ui/AppText';

export function OnHand({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const level = useRow('stockLevels', stockLevelId(branch.id, product.id));
  return (
    <AppText size="caption" tone="neutral">
      {t('conversions.onHand', { qty: formats.qty(level?.qty ?? 0, product.unit) })}
    </AppText>
  );
}
