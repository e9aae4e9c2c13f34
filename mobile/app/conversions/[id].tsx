import { conversionLossG } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { CorrectionEffect } from '@/components/records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { ConversionOutcome } from '@/components/slaughter/ConversionOutcome';
import { CostedCard } from '@/components/slaughter/CostedCard';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { useShop } from '@/hooks/core/useShop';
import { useCostedGoods } from '@/hooks/slaughter/useCostedGoods';
import { productName } from '@/utils/productName';

export default function ConversionPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formats } = useShop();
  const found = useRecord('conversions', id);
  const voidReason = found.record?.voidReason;
  const branch = useRow('branches', found.record?.branchId);
  const pending = usePendingIds().has(id);
  const inputs = useCostedGoods(found.record?.inputs ?? []);
  const outputs = useCostedGoods(found.record?.outputs ?? []);
  return (
    <Screen title={t('conversions.one')} source={found}>
      <Headline
        label={found.record && formats.dateTime(found.record.createdAt)}
        value={formats.money(inputs.total.costMinor)}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(voidReason)]}
      />
      <CorrectionEffect recordId={id} />
      <Fact label={t('common.branch')} value={branch?.name} />
      {found.record && <UndoneFacts record={found.record} />}
      <Section card title={t('cutEditor.inputs.title')}>
        {inputs.goods.map(({ product, qty }, index) => (
          <Fact key={index} label={productName(product)} value={formats.qty(qty, product.unit)} />
        ))}
      </Section>
      <Section title={t('cutEditor.outputs.title')}>
        {outputs.goods.map((output, index) => (
          <CostedCard key={index} {...output} />
        ))}
      </Section>
      <ConversionOutcome total={outputs.total} lossG={conversionLossG(inputs.goods, outputs.goods)} />
      {found.record && (
        <ReverseButton record={found.record} lookedUp={found.lookedUp} subject={t('conversions.reverseHint')} />
      )}
    </Screen>
  );
}
