import { FLOW_COLUMNS, type StockFlow } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { FilterLine } from '@/components/filters/FilterLine';
import { PeriodFilter } from '@/components/filters/PeriodFilter';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { useRow } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useShop } from '@/hooks/core/useShop';
import { useStockFlow } from '@/hooks/inventory/useStockFlow';
import { space } from '@/styles/tokens';
import { isolate, leftToRight, qtyText } from '@/utils/format';
import { productName } from '@/utils/productName';

function FlowCard({ flow }: { flow: StockFlow }): ReactElement {
  const { t } = useTranslation();
  const product = useRow('products', flow.productId);
  const unit = product?.unit ?? 'kg';
  return (
    <RecordCard title={productName(product)} figure={t(`units.short.${unit}`)} figureTone="neutral">
      <Row wrap style={styles.cells}>
        {FLOW_COLUMNS.map((column) => {
          const figure = leftToRight(qtyText(flow[column], unit));
          const label = t(`flow.${column}`);
          return (
            <View key={column} accessible role="group" aria-label={`${label}: ${figure}`} style={styles.cell}>
              <AppText size="caption" tone="neutral">
                {label}
              </AppText>
              <AppText
                size="small"
                bold={flow[column] !== 0}
                tone={column === 'missing' && flow.missing > 0 ? 'danger' : undefined}
              >
                {figure}
              </AppText>
            </View>
          );
        })}
      </Row>
    </RecordCard>
  );
}

export default function WhereTheMeatWent(): ReactElement {
  const { t } = useTranslation();
  const period = usePeriod('thisWeek');
  const flows = useStockFlow(period.range);
  return (
    <Screen fixed title={t('flow.title')}>
      <CardList
        items={flows}
        keyOf={({ productId }) => productId}
        header={
          <>
            <FilterLine>
              <PeriodFilter period={period} />
            </FilterLine>
            <AppText size="small" tone="neutral">
              {t('flow.hint', { branch: isolate(useShop().branch.name) })}
            </AppText>
          </>
        }
        renderCard={(flow) => <FlowCard flow={flow} />}
        empty={{ icon: 'swap-vertical', message: t('flow.empty') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cells: { columnGap: 0, rowGap: space.xs }, cell: { minWidth: '25%' } });
