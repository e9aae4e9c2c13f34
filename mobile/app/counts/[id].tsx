import { bookedQty, countedMinor, gramsOf, sumBy, type CountedLine, type Unit } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/data/CardList';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { CorrectionEffect } from '@/components/records/CorrectionEffect';
import { ReverseButton, reversedPill, UndoneFacts } from '@/components/records/Reversal';
import { Notice } from '@/components/ui/Notice';
import { pendingPill } from '@/components/ui/Pill';
import { usePendingIds, useTable } from '@/hooks/core/useBooks';
import { useRecord } from '@/hooks/core/useHistory';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { signed } from '@/utils/format';
import { productName } from '@/utils/productName';

export default function CountPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formats } = useShop();
  const personName = usePersonName();
  const products = useTable('products').rows;
  const found = useRecord('takes', id);
  const pending = usePendingIds().has(id);
  const take = found.record;
  if (!take) return <Screen title={t('counts.one')} source={found} />;
  const unitOf = ({ productId }: CountedLine): Unit => products.get(productId)?.unit ?? 'kg';
  const netMinor = sumBy(take.lines, countedMinor);
  const netG = sumBy(take.lines, (line) => gramsOf(line.qty, unitOf(line)));
  const header = (
    <>
      <Headline
        label={t(netMinor > 0 ? 'counts.over' : 'counts.short')}
        value={formats.money(Math.abs(netMinor))}
        tone={take.voidReason ? 'neutral' : netMinor < 0 ? 'danger' : 'brand'}
        pills={[pending && pendingPill(), reversedPill(take.voidReason)]}
      />
      <Notice tone="info" message={pending && t('counts.provisional')} />
      {take.voidReason && <CorrectionEffect recordId={id} />}
      <Section card>
        <Fact label={t('inventory.difference')} value={signed(netG, formats.weight)} />
        <Fact label={t('common.date')} value={formats.dateTime(take.createdAt)} />
        <Fact label={t('inventory.recordedBy')} value={personName(take.createdBy)} />
        <UndoneFacts record={take} />
      </Section>
      <ReverseButton kind="quiet" record={take} lookedUp={found.lookedUp} />
    </>
  );
  return (
    <Screen fixed title={t('counts.one')}>
      <CardList
        items={[...take.lines].sort((a, b) => countedMinor(a) - countedMinor(b))}
        keyOf={({ productId }) => productId}
        header={header}
        renderCard={(line) => {
          const inUnits = (qty: number): string => formats.qty(qty, unitOf(line));
          return (
            <RecordCard
              title={productName(products.get(line.productId))}
              figure={signed(line.qty, inUnits)}
              figureTone={line.qty < 0 ? 'danger' : 'brand'}
              facts={[
                {
                  icon: 'scale',
                  text: t('counts.against', { counted: inUnits(line.countedQty), booked: inUnits(bookedQty(line)) }),
                },
                line.qty !== 0 && { icon: 'cash', text: signed(countedMinor(line), formats.amount) },
              ]}
            />
          );
        }}
        empty={{ icon: 'clipboard-list-outline', message: t('counts.empty') }}
      />
    </Screen>
  );
}
