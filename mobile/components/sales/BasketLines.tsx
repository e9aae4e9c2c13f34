import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useSpoken } from '@/hooks/core/useSpoken';
import type { LastSale } from '@/hooks/sales/usePaying';
import { slipOfSale } from '@/hooks/sales/useReceipt';
import type { Till } from '@/hooks/sales/useTill';
import { radius, size, space, tones } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { BasketRow } from './BasketRow';
import { PrintButton } from './ReceiptActions';

function BetweenCustomers({ lastSale }: { lastSale: LastSale | null }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const sale = useRow('sales', lastSale?.id);
  const sold = sale?.status === 'completed' && t('till.sold', { amount: formats.amount(sale.totalMinor) });
  const change = !!lastSale?.changeMinor && t('till.changeDue', { amount: formats.amount(lastSale.changeMinor) });
  const order = useRow('orders', sale?.orderId);
  useSpoken(sold && (change || sold));
  if (!sale || !sold)
    return (
      <Row style={styles.prompt}>
        <AppText size="small" tone="neutral" centred>
          {t('till.pickProduct')}
        </AppText>
      </Row>
    );
  return (
    <Row role="status" style={styles.sold}>
      <Touchable onPress={() => router.navigate(`/sales/${sale.id}`)} style={styles.summary}>
        <Icon name="check-circle-outline" color={tones.success.ink} />
        <Row wrap style={styles.figures}>
          <AppText size={change ? 'small' : 'body'} bold={!change} tone="success">
            {sold}
          </AppText>
          {change && (
            <AppText size="section" bold tone="success">
              {change}
            </AppText>
          )}
        </Row>
      </Touchable>
      {!!order?.heldMinor && (
        <ActionButton
          small
          label={t('till.depositLeft', { amount: formats.amount(order.heldMinor) })}
          onPress={() => router.navigate(`/orders/${order.id}`)}
        />
      )}
      <PrintButton source={slipOfSale(sale)} />
    </Row>
  );
}

/** Above the keypad: the basket in at most `rows` rows, or the last sale until the next one starts. */
export function BasketLines({ till, rows }: { till: Till; rows: number }): ReactElement {
  const list = useRef<ScrollView>(null);
  const { lines, selected } = till;
  if (!selected) return <BetweenCustomers lastSale={till.lastSale} />;

  // The line being typed stays next to the keys, however many others there are.
  return (
    <>
      {rows > 1 && lines.length > 1 && (
        <ScrollView
          ref={list}
          testID="other-lines"
          keyboardShouldPersistTaps="always"
          onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
          style={[styles.others, Number.isFinite(rows) && { maxHeight: (rows - 1) * size.target }]}
        >
          {lines.map((line) => line !== selected && <BasketRow key={line.id} till={till} line={line} />)}
        </ScrollView>
      )}
      <BasketRow till={till} line={selected} />
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexGrow: 0 },
  prompt: { minHeight: size.target, justifyContent: 'center' },
  sold: { gap: 0, borderRadius: radius.card, backgroundColor: tones.success.tint },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.md },
  figures: { flex: 1, rowGap: 0, justifyContent: 'space-between' },
});
