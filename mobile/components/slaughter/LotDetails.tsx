import {
  netCost,
  perUnit,
  stockLevelId,
  type Lot,
  type LotAmendment,
  type Product,
  type StockLevel,
  type Write,
} from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds, useRow, useTable } from '@/hooks/core/useBooks';
import { useMayUndo, useShop } from '@/hooks/core/useShop';
import { useMovements } from '@/hooks/inventory/useMovements';
import { isolate } from '@/utils/format';
import { productName } from '@/utils/productName';
import { ActionButton } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { AdjustmentSheet } from '../inventory/AdjustmentSheet';
import { MovementCard } from '../inventory/MovementCard';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { SideBySide } from '../layout/SideBySide';
import { SupplierFact } from '../parties/SupplierFact';
import { CorrectionEffect } from '../records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '../records/Reversal';
import { pendingPill } from '../ui/Pill';
import { batchTitle } from './BatchCard';
import { LotCorrectionSheet, SellAliveSheet } from './LotSheets';

function LotFacts({ lot, level }: { lot: Lot; level: StockLevel | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const suppliers = useTable('suppliers').rows;
  function inWords(field: LotAmendment['field'], value: string | number): string {
    if (typeof value === 'string')
      return field === 'day' ? formats.day(value) : isolate(suppliers.get(value)?.name ?? '');
    return field === 'headCount'
      ? String(value)
      : field === 'liveWeightG'
        ? formats.weight(value)
        : formats.amount(value);
  }
  return (
    <Section card>
      <SupplierFact supplierId={lot.supplierId} />
      <Fact label={t('common.date')} value={formats.day(lot.day)} />
      <Fact label={t('batches.liveWeight')} value={formats.weight(lot.liveWeightG)} />
      <Fact label={t('batches.cost')} value={formats.money(lot.costMinor)} />
      <Fact label={t('tax.included')} value={lot.vatMinor ? formats.money(lot.vatMinor) : null} />
      <Fact label={t('lots.perHead')} value={formats.money(perUnit(netCost(lot), lot.headCount, 'piece'))} />
      <Fact label={t('lots.valueLeft')} value={formats.money(level?.valueMinor ?? 0)} />
      {lot.amendments.map(({ id, field, from, to, reason }) => (
        <Fact
          key={id + field}
          label={`${t('batches.corrected')} · ${isolate(reason)}`}
          value={t('lots.fromTo', { from: inWords(field, from), to: inWords(field, to) })}
        />
      ))}
      <UndoneFacts record={lot} />
    </Section>
  );
}

export function LotDetails({
  lot,
  product,
  lookedUp,
}: {
  lot: Lot;
  product: Product;
  lookedUp?: Write[];
}): ReactElement {
  const { t } = useTranslation();
  const { branch } = useShop();
  const { id, branchId, voidReason } = lot;
  const level = useRow('stockLevels', stockLevelId(branchId, id));
  const stocked = { product, level, qty: level?.qty ?? 0, low: false };
  const movements = useMovements(stocked, branchId);
  const mayCorrect = useMayUndo(lot) && !voidReason;
  const pending = usePendingIds().has(id);
  const [sheet, setSheet] = useState<'sell' | 'died' | 'correct' | null>(null);
  const onClose = (): void => setSheet(null);
  const header = (
    <>
      <Headline
        label={batchTitle(lot)}
        value={t('lots.left', { leftCount: stocked.qty })}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(voidReason)]}
      />
      <CorrectionEffect recordId={id} />
      {stocked.qty > 0 && branchId === branch.id && (
        <>
          <ActionButton
            icon="knife"
            label={t('lots.slaughter')}
            onPress={() => router.navigate(`/batches/create?lot=${id}`)}
          />
          <SideBySide>
            <ActionButton kind="secondary" grow={1} label={t('lots.sellAlive')} onPress={() => setSheet('sell')} />
            <ActionButton kind="secondary" grow={1} label={t('lots.died')} onPress={() => setSheet('died')} />
          </SideBySide>
        </>
      )}
      <LotFacts lot={lot} level={level} />
      {mayCorrect && (
        <ActionButton kind="secondary" icon="pencil" label={t('lots.correct')} onPress={() => setSheet('correct')} />
      )}
      {(stocked.qty === lot.headCount || voidReason) && <ReverseButton record={lot} lookedUp={lookedUp} />}
      <Section title={t('inventory.movements')} />
    </>
  );
  return (
    <Screen fixed title={productName(product)}>
      <CardList
        items={movements}
        keyOf={byId}
        header={header}
        renderCard={(movement) => <MovementCard movement={movement} product={product} />}
        empty={{ icon: 'swap-vertical', message: t('inventory.noMovements') }}
      />
      {sheet === 'sell' && <SellAliveSheet lot={lot} onClose={onClose} />}
      {sheet === 'died' && <AdjustmentSheet kind="waste" stocked={stocked} onClose={onClose} />}
      {sheet === 'correct' && <LotCorrectionSheet lot={lot} onClose={onClose} />}
    </Screen>
  );
}
