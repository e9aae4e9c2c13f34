import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { CorrectionEffect } from '@/components/records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { AppText } from '@/components/ui/AppText';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { signed } from '@/utils/format';
import { productName } from '@/utils/productName';

export default function AdjustmentPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formats, can, branch: activeBranch } = useShop();
  const personName = usePersonName();
  const found = useRecord('adjustments', id);
  const adjustment = found.record;
  const product = useRow('products', adjustment?.productId);
  const branch = useRow('branches', adjustment?.branchId);
  const toBranch = useRow('branches', adjustment?.toBranchId);
  const pending = usePendingIds().has(id);
  if (!adjustment) return <Screen title={t('menu.inventory')} source={found} />;

  const { kind, qty, countedQty, costMinor, productId, photoFileId, voidReason } = adjustment;
  const inUnits = (amount: number): string => formats.qty(amount, product?.unit ?? 'kg');
  return (
    <Screen title={t(`inventory.${kind}.name`)}>
      <Headline
        label={kind === 'count' ? t('inventory.difference') : undefined}
        value={kind === 'count' ? signed(qty, inUnits) : inUnits(qty)}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(voidReason)]}
      />
      <CorrectionEffect recordId={id} />
      <Section card>
        <Fact
          label={t('inventory.product')}
          value={productName(product)}
          onPress={
            branch?.id === activeBranch.id
              ? () => router.navigate(`/${product?.isLot ? 'lots' : 'inventory'}/${productId}`)
              : undefined
          }
        />
        <Fact
          label={t('inventory.counted')}
          value={kind === 'count' && countedQty !== null ? inUnits(countedQty) : null}
        />
        <Fact label={t('margins.cost')} value={can('seeCosts') ? formats.money(costMinor) : null} />
        <Fact label={t('common.branch')} value={branch?.name} />
        <Fact label={t('inventory.toBranch')} value={toBranch?.name} />
        <Fact label={t('common.date')} value={formats.dateTime(adjustment.createdAt)} />
        <Fact label={t('inventory.recordedBy')} value={personName(adjustment.createdBy)} />
        <UndoneFacts record={adjustment} />
      </Section>
      <Section title={t('common.reason')}>
        <AppText>{adjustment.reason}</AppText>
      </Section>
      {photoFileId && <StoredPhoto fileId={photoFileId} />}
      <ReverseButton record={adjustment} lookedUp={found.lookedUp} />
    </Screen>
  );
}
