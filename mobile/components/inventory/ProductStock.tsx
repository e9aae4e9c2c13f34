import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useAdjustmentKinds, type AdjustmentKind } from '@/hooks/inventory/useAdjustmentForm';
import { useMovements } from '@/hooks/inventory/useMovements';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { ActionButton } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { SideBySide } from '../layout/SideBySide';
import { AdjustmentSheet } from './AdjustmentSheet';
import { MovementCard } from './MovementCard';
import { stockPill } from './stockPill';

export function ProductStock({ stocked }: { stocked: StockedProduct }): ReactElement {
  const { t } = useTranslation();
  const { branch, formats, can } = useShop();
  const { product, level, qty } = stocked;
  const { unit } = product;
  const movements = useMovements(stocked, branch.id);
  const kinds = useAdjustmentKinds();
  const [adjusting, setAdjusting] = useState<AdjustmentKind | null>(null);
  const costed = can('seeCosts') ? level : undefined;

  return (
    <Screen fixed title={product.name}>
      <CardList
        items={movements}
        keyOf={byId}
        header={
          <>
            <Headline
              label={branch.name}
              value={formats.qty(qty, unit)}
              tone={qty < 0 ? 'danger' : 'brand'}
              pills={[stockPill(stocked)]}
            />
            <Section card>
              <Fact label={t('inventory.avgCost')} value={costed && formats.price(costed.avgCostMinor, unit)} />
              <Fact label={t('inventory.value')} value={costed && formats.money(costed.valueMinor)} />
              <Fact label={t('products.lowStock')} value={formats.qty(product.lowStockQty, unit)} />
            </Section>
            <SideBySide>
              {kinds.map((kind) => (
                <ActionButton
                  key={kind}
                  kind="secondary"
                  grow={1}
                  label={t(`inventory.${kind}.action`)}
                  onPress={() => setAdjusting(kind)}
                />
              ))}
            </SideBySide>
            <Section title={t(can('seeCosts') ? 'inventory.movements' : 'parties.ownEntries')} />
          </>
        }
        renderCard={(movement) => <MovementCard movement={movement} product={product} />}
        empty={{
          icon: 'swap-vertical',
          message: t(can('seeCosts') ? 'inventory.noMovements' : 'inventory.noOwnMovements'),
        }}
      />
      {adjusting && <AdjustmentSheet kind={adjusting} stocked={stocked} onClose={() => setAdjusting(null)} />}
    </Screen>
  );
}
