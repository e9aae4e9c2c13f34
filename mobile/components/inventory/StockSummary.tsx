import { gramsOf, sumBy } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { ActionButton } from '../buttons/ActionButton';
import { TotalsStrip } from '../data/TotalsStrip';
import { SideBySide } from '../layout/SideBySide';

export function StockSummary({ stock }: { stock: StockedProduct[] }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const weightG = sumBy(stock, ({ product, qty }) => gramsOf(qty, product.unit));
  const weight = { label: t('inventory.weight'), value: formats.weight(weightG) };
  if (!can('seeCosts')) return <TotalsStrip totals={[weight]} />;

  const valueMinor = sumBy(stock, ({ level }) => level?.valueMinor ?? 0);
  return (
    <>
      <TotalsStrip totals={[weight, { label: t('inventory.value'), value: formats.money(valueMinor) }]} />
      <SideBySide>
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('purchases.opening')}
          onPress={() => router.navigate('/inventory/opening')}
        />
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('purchases.title')}
          onPress={() => router.navigate('/purchases')}
        />
      </SideBySide>
    </>
  );
}
