import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { CostedGoods } from '@/hooks/slaughter/useCostedGoods';
import { RecordCard } from '../data/RecordCard';
import { marginText } from './Margins';

export function CostedCard({
  product,
  qty,
  margin,
  weightG,
  share,
}: CostedGoods & { weightG?: number; share?: string }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { name, unit } = product;
  return (
    <RecordCard
      title={name}
      figure={formats.qty(qty, unit)}
      facts={[
        unit === 'piece' && weightG !== undefined && { icon: 'scale', text: formats.weight(weightG) },
        !!share && { icon: 'chart-pie', text: share },
        { icon: 'cash', text: formats.amount(margin.costMinor) },
        { icon: 'calculator', text: t('margins.costs', { price: formats.price(margin.unitCostMinor, unit) }) },
      ]}
      pills={[{ label: marginText(margin, formats), tone: margin.profitMinor < 0 ? 'danger' : 'success' }]}
    />
  );
}
