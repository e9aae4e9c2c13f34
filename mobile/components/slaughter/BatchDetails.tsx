import {
  batchFigures,
  boughtWeightG,
  sharePctOf,
  stockedQty,
  type BatchFigures,
  type SlaughterBatch,
} from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds, useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useCostedGoods } from '@/hooks/slaughter/useCostedGoods';
import { useUsualYields } from '@/hooks/slaughter/useUsualYields';
import { ShareBars, type Bar } from '../dashboard/ShareBars';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { Section } from '../layout/Section';
import { SupplierFact } from '../parties/SupplierFact';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CorrectionEffect } from '../records/CorrectionEffect';
import { UndoneFacts } from '../records/Reversal';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { batchPills, batchTitle } from './BatchCard';
import { CostedCard } from './CostedCard';
import { EarlierYields } from './EarlierYields';
import { ProfitFacts } from './Margins';
import { PenLoss } from './PenLoss';
import { UsualYieldOffer } from './UsualYieldOffer';

function WeightFlow({ batch, figures }: { batch: SlaughterBatch; figures: BatchFigures }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const bar = (label: string, value: number, tone?: Bar['tone']): Bar => ({
    ...{ key: label, label, value, tone },
    text: formats.weight(value),
  });
  const bars = [
    bar(t('batches.liveWeight'), batch.liveWeightG, 'neutral'),
    bar(t('batches.carcassWeight'), batch.carcassWeightG),
    bar(t('cutEditor.cuts.title'), figures.cutsG, 'success'),
    bar(t('batches.unallocated'), figures.unallocatedG, 'warning'),
  ];
  if (figures.byProductsG > 0) bars.push(bar(t('cutEditor.byProducts.title'), figures.byProductsG, 'info'));
  return (
    <Section card title={t('batches.weightFlow')}>
      <ShareBars bars={bars} />
      <Fact
        label={t('batches.cutYield')}
        value={formats.percent(figures.cutYieldPct ?? 0)}
        tone={figures.lowCutYield ? 'danger' : undefined}
      />
    </Section>
  );
}

export function BatchDetails({ batch }: { batch: SlaughterBatch }): ReactElement {
  const { t } = useTranslation();
  const { formats, settings } = useShop();
  const branch = useRow('branches', batch.branchId);
  const pending = usePendingIds().has(batch.id);
  const figures = batchFigures(batch, settings);
  const lot = useRow('lots', batch.lotId);
  const usual = useUsualYields(batch.animalType, batch.id);
  const shareText = (productId: string): string => {
    const share = formats.percent(sharePctOf(batch, productId));
    const usualPct = usual?.sharePcts.get(productId);
    return usualPct === undefined
      ? t('batches.share', { share })
      : t('batches.shareBeside', { share, usual: formats.percent(usualPct) });
  };
  const { goods, total } = useCostedGoods(
    batch.cuts.map((cut) => ({ ...cut, qty: stockedQty(cut), costMinor: cut.allocatedCostMinor })),
  );
  return (
    <>
      <Headline
        label={t('batches.yieldOf', { batch: batchTitle(batch) })}
        value={formats.percent(figures.yieldPct ?? 0)}
        tone={figures.lowYield ? 'danger' : 'brand'}
        pills={batchPills(batch, figures, pending)}
      />
      <Notice tone="neutral" message={batch.voidReason && t('batches.voidedBecause', { reason: batch.voidReason })} />
      <CorrectionEffect recordId={batch.id} />
      <Fact label={t('batches.usualYield')} value={usual && formats.percent(usual.yieldPct)} />
      {figures.lowYield && !batch.voidReason && <UsualYieldOffer animalType={batch.animalType} />}
      <WeightFlow batch={batch} figures={figures} />
      <Section card title={t('batches.purchase')}>
        <SupplierFact supplierId={batch.supplierId} />
        {batch.lotId && (
          <Fact
            label={t('lots.source')}
            value={t('lots.title')}
            onPress={() => router.navigate(`/lots/${batch.lotId}`)}
          />
        )}
        <PenLoss lostG={lot ? boughtWeightG(lot, batch.headCount) - batch.liveWeightG : null} />
        <Fact label={t('tax.included')} value={batch.vatMinor ? formats.money(batch.vatMinor) : null} />
        <Fact label={t('common.date')} value={formats.dateTime(batch.createdAt)} />
        <Fact label={t('common.branch')} value={branch?.name} />
        <UndoneFacts record={{ ...batch, voidReason: null }} />
        <Fact label={t('batches.perLiveKg')} value={formats.money(figures.costPerLiveKgMinor ?? 0)} />
        <Fact label={t('batches.perCarcassKg')} value={formats.money(figures.costPerCarcassKgMinor ?? 0)} />
        <ProfitFacts total={total} />
      </Section>
      {(['cuts', 'byProducts'] as const).map((list) => {
        const listed = goods.filter(({ byProduct }) => byProduct === (list === 'byProducts'));
        return (
          listed.length > 0 && (
            <Section key={list} title={t(`cutEditor.${list}.title`)}>
              {listed.map((cut) => (
                <CostedCard key={cut.productId} {...cut} share={cut.byProduct ? undefined : shareText(cut.productId)} />
              ))}
            </Section>
          )
        );
      })}
      <EarlierYields batch={batch} />
      {batch.photoFileId && <StoredPhoto fileId={batch.photoFileId} />}
      {batch.notes !== '' && (
        <Section card title={t('batches.notes')}>
          <AppText>{batch.notes}</AppText>
        </Section>
      )}
    </>
  );
}
