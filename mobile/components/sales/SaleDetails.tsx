import { sumBy, vatIn, type Sale } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { useRecords } from '@/hooks/core/useRecords';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { slipOfSale } from '@/hooks/sales/useReceipt';
import { tenderWords, useNamedLines, type NamedLine } from '@/hooks/sales/useSaleWording';
import { isolate } from '@/utils/format';
import { returnSlip } from '@/utils/receipt';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { RecordCard } from '../data/RecordCard';
import { Section } from '../layout/Section';
import { PayBackButton } from '../parties/PayBackButton';
import { AmendmentCard } from '../records/AmendmentCard';
import { ReverseButton, reversedPill, UndoneFacts } from '../records/Reversal';
import { AppText } from '../ui/AppText';
import { PrintButton, ReceiptActions } from './ReceiptActions';
import { useSalePills } from './SaleCard';

function SoldLine({ line }: { line: NamedLine }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { unit, unitPriceMinor, listPriceMinor, returnedQty } = line;
  const details = [
    `${formats.qty(line.qty, unit)} × ${formats.price(unitPriceMinor, unit)}`,
    unitPriceMinor !== listPriceMinor && t('sales.listed', { price: formats.amount(listPriceMinor) }),
    returnedQty > 0 && t('sales.returnedQty', { qty: formats.qty(returnedQty, unit) }),
  ];
  return (
    <View>
      <Fact bold label={line.name} value={formats.amount(line.amountMinor)} />
      <AppText size="small" tone="neutral">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

function Returns({ sale, lines }: { sale: Sale; lines: NamedLine[] }): ReactElement | null {
  const { t } = useTranslation();
  const { can, formats } = useShop();
  const personName = usePersonName();
  const { rows } = useRecords('returns', { saleId: sale.id });
  if (rows.length === 0) return null;
  return (
    <Section title={t('returns.title')}>
      {rows.map((row) => (
        <RecordCard
          key={row.id}
          title={row.reason}
          figure={formats.amount(row.refundMinor)}
          figureTone={row.voidReason ? 'neutral' : 'brand'}
          pills={[reversedPill(row.voidReason)]}
          facts={[
            { icon: 'clock-outline', text: formats.dateTime(row.createdAt) },
            { icon: 'wallet-outline', text: tenderWords(row.refunds, formats) },
            can('seeEverything') && { icon: 'account-outline', text: personName(row.createdBy) },
          ]}
        >
          {row.lines.map(({ saleLineId, qty, restock }, index) => {
            const sold = lines.find(({ id }) => id === saleLineId);
            const label = sold ? `${isolate(sold.name)}${t('sales.separator')}${formats.qty(qty, sold.unit)}` : '';
            return <Fact key={index} label={label} value={t(restock ? 'returns.restock' : 'returns.waste')} />;
          })}
          <UndoneFacts record={row} />
          <PrintButton
            label={t('receipt.printReturn')}
            source={{ ...sale, make: (words) => returnSlip(row, sale, words) }}
          />
          {can('correctAnything') && (
            <ReverseButton
              kind="quiet"
              record={row}
              lookedUp={[
                { collection: 'returns', row },
                { collection: 'sales', row: sale },
              ]}
            />
          )}
        </RecordCard>
      ))}
    </Section>
  );
}

function EarlierPayments({ sale: { earlierPayments, tenders } }: { sale: Sale }): ReactElement[] {
  const { t } = useTranslation();
  const { formats } = useShop();
  return earlierPayments.map((earlier, index) => (
    <AmendmentCard
      key={earlier.id}
      title={t('retender.changed')}
      from={tenderWords(earlier.tenders, formats)}
      to={tenderWords(earlierPayments[index + 1]?.tenders ?? tenders, formats)}
      reason={earlier.reason}
      by={earlier.changedBy}
      at={earlier.changedAt}
    />
  ));
}

export function SaleDetails({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { can, formats } = useShop();
  const personName = usePersonName();
  const lines = useNamedLines(sale);
  const customer = useRow('customers', sale.customerId);
  const completed = sale.status === 'completed';
  const unlessZero = (minor: number): string | null => (minor === 0 ? null : formats.amount(minor));
  return (
    <>
      <Headline
        value={formats.money(sale.totalMinor)}
        tone={completed ? 'brand' : 'neutral'}
        pills={[completed && { label: t('sales.completed'), tone: 'success' }, ...useSalePills(sale)]}
      />
      {customer && (!completed || sale.refundedMinor > 0) && <PayBackButton customer={customer} />}
      <Section card title={t('sales.items')}>
        {lines.map((line) => (
          <SoldLine key={line.id} line={line} />
        ))}
        <Fact
          label={t('tax.included')}
          value={unlessZero(sumBy(lines, (line) => vatIn(line.amountMinor, line.vatPct)))}
        />
        <Fact label={t('sales.rounding')} value={unlessZero(sale.roundingMinor)} />
      </Section>
      <Section card>
        {sale.tenders.map(({ method, amountMinor }, index) => (
          <Fact key={index} label={t(`common.methods.${method}`)} value={formats.amount(amountMinor)} />
        ))}
        <Fact label={t('sales.refunded')} value={unlessZero(sale.refundedMinor)} />
        <Fact
          label={t('sales.customer')}
          value={customer?.name}
          onPress={() => router.navigate(`/customers/${sale.customerId}`)}
        />
        <Fact
          label={t('orders.one')}
          value={sale.orderId && t('alerts.openRecord')}
          onPress={() => router.navigate(`/orders/${sale.orderId}`)}
        />
        <Fact label={t('common.date')} value={formats.dateTime(sale.createdAt)} />
        <Fact label={t('sales.code')} value={sale.code.toUpperCase()} />
        <Fact label={t('sales.soldBy')} value={personName(sale.createdBy)} />
        <Fact label={t('approval.by')} value={sale.approvedBy && personName(sale.approvedBy)} />
        <Fact label={t('sales.voidReason')} value={sale.voidReason} tone="danger" />
        {can('seeEverything') && <UndoneFacts record={{ ...sale, voidReason: null }} />}
      </Section>
      <EarlierPayments sale={sale} />
      <Returns sale={sale} lines={lines} />
      <ReceiptActions source={slipOfSale(sale)} />
    </>
  );
}
