import { gramsOf, sumBy } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { CorrectionEffect } from '@/components/records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useTable } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useCostedGoods } from '@/hooks/slaughter/useCostedGoods';
import { isolate } from '@/utils/format';

export default function VanLoadPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formats } = useShop();
  const personName = usePersonName();
  const branches = useTable('branches').rows;
  const found = useRecord('vanLoads', id);
  const load = found.record;
  const { goods, total } = useCostedGoods(load?.lines ?? []);
  const pending = usePendingIds().has(id);
  if (!load) return <Screen title={t('van.title')} source={found} />;
  return (
    <Screen title={t('van.title')}>
      <Headline
        label={t('van.to', { branch: isolate(branches.get(load.toBranchId)?.name ?? '') })}
        value={formats.weight(sumBy(goods, ({ product, qty }) => gramsOf(qty, product.unit)))}
        tone={load.voidReason ? 'neutral' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(load.voidReason)]}
      />
      <CorrectionEffect recordId={id} />
      <Section card>
        {goods.map(({ product, qty }) => (
          <Fact key={product.id} label={product.name} value={formats.qty(qty, product.unit)} />
        ))}
        <Fact bold label={t('margins.cost')} value={formats.money(total.costMinor)} />
      </Section>
      <Section card>
        <Fact label={t('common.branch')} value={branches.get(load.branchId)?.name} />
        <Fact label={t('common.date')} value={formats.dateTime(load.createdAt)} />
        <Fact label={t('inventory.recordedBy')} value={personName(load.createdBy)} />
        <Fact label={t('common.reason')} value={load.reason} />
        <UndoneFacts record={load} />
      </Section>
      <ReverseButton record={load} lookedUp={found.lookedUp} />
    </Screen>
  );
}
