import { netCost, perUnit, sumBy, type Purchase } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SupplierFact } from '@/components/parties/SupplierFact';
import { CorrectionEffect } from '@/components/records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useRow } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { useShop } from '@/hooks/core/useShop';

function BoughtLine({ line }: { line: Purchase['lines'][number] }): ReactElement {
  const { productId, qty, costMinor } = line;
  const { formats } = useShop();
  const { name = '', unit = 'kg' } = useRow('products', productId) ?? {};
  return (
    <RecordCard
      title={name}
      figure={formats.amount(costMinor)}
      facts={[
        { icon: 'scale', text: formats.qty(qty, unit) },
        { icon: 'tag-outline', text: formats.price(perUnit(netCost(line), qty, unit), unit) },
      ]}
    />
  );
}

export default function PurchasePage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formats } = useShop();
  const found = useRecord('purchases', id);
  const purchase = found.record;
  const branch = useRow('branches', purchase?.branchId);
  const pending = usePendingIds().has(id);

  if (!purchase) return <Screen title={t('purchases.one')} source={found} />;

  const { voidReason } = purchase;
  const vatMinor = sumBy(purchase.lines, (line) => line.vatMinor ?? 0);
  return (
    <Screen title={t(purchase.supplierId ? 'purchases.one' : 'purchases.opening')}>
      <Headline
        value={formats.money(purchase.totalMinor)}
        tone={voidReason ? 'neutral' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(voidReason)]}
      />
      <CorrectionEffect recordId={id} />
      <Section card>
        <SupplierFact supplierId={purchase.supplierId} />
        <Fact label={t('common.branch')} value={branch?.name} />
        <Fact label={t('common.date')} value={formats.dateTime(purchase.createdAt)} />
        <Fact label={t('tax.included')} value={vatMinor ? formats.money(vatMinor) : null} />
        <UndoneFacts record={purchase} />
      </Section>
      <Section title={t('purchases.goods')}>
        {purchase.lines.map((line, index) => (
          <BoughtLine key={index} line={line} />
        ))}
      </Section>
      <ReverseButton record={purchase} lookedUp={found.lookedUp} subject={t('purchases.reverseHint')} />
    </Screen>
  );
}
