import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { TableScreen } from '@/components/firstDay/TableScreen';
import { DayBox } from '@/components/form/DayBox';
import { leaveSaved } from '@/components/form/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { useShop } from '@/hooks/core/useShop';
import { useOpeningStock } from '@/hooks/firstDay/useOpeningStock';
import { cellKey } from '@/hooks/firstDay/useTypedTable';
import { isolate } from '@/utils/format';

export default function OpeningStock(): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const { table, products, day, totalMinor } = useOpeningStock(leaveSaved);

  return (
    <TableScreen
      title={t('purchases.opening')}
      table={table}
      items={products}
      columns={[t('inventory.qty'), t('openingStock.cost')]}
      rowOf={(product) => ({
        key: product.id,
        name: product.name,
        cells: [
          {
            key: cellKey('qty', product),
            label: t('openingStock.qtyOf', { name: product.name }),
            suffix: t(`units.short.${product.unit}`),
          },
          { key: cellKey('cost', product), label: t(`openingStock.costOf.${product.unit}`, { name: product.name }) },
        ],
      })}
      header={
        products.length > 0 && (
          <>
            <AppText tone="neutral">{t('purchases.openingHint', { branch: isolate(branch.name) })}</AppText>
            <DayBox
              label={t('common.date')}
              value={day}
              error={table.errors.day}
              onChange={(picked) => table.type({ day: picked })}
            />
          </>
        )
      }
      status={<Fact bold label={t('common.total')} value={formats.money(totalMinor)} />}
      empty={{ icon: 'fridge-outline', message: t('openingStock.empty') }}
    />
  );
}
