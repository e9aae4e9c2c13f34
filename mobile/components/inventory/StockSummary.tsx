import { gramsOf, sumBy } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useOtherBranches } from '@/hooks/inventory/useAdjustmentForm';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { ActionButton } from '../buttons/ActionButton';
import { TotalsStrip } from '../data/TotalsStrip';
import { SideBySide } from '../layout/SideBySide';

const LINKS = [
  ['counts.title', '/counts'],
  ['van.title', '/van-loads'],
  ['flow.title', '/inventory/flow'],
] as const;

export function StockSummary({ stock }: { stock: StockedProduct[] }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const hasOtherBranch = useOtherBranches().length > 0;
  const weightG = sumBy(stock, ({ product, qty }) => gramsOf(qty, product.unit));
  const weight = { label: t('inventory.weight'), value: formats.weight(weightG) };
  if (!can('seeCosts')) return <TotalsStrip totals={[weight]} />;

  const valueMinor = sumBy(stock, ({ level }) => level?.valueMinor ?? 0);
  return (
    <>
      <TotalsStrip totals={[weight, { label: t('inventory.value'), value: formats.money(valueMinor) }]} />
      <SideBySide>
        {LINKS.map(
          ([label, href]) =>
            (href !== '/van-loads' || hasOtherBranch) && (
              <ActionButton
                key={href}
                small
                grow={1}
                kind="secondary"
                label={t(label)}
                onPress={() => router.navigate(href)}
              />
            ),
        )}
      </SideBySide>
    </>
  );
}
