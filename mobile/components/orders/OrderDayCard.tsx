import { stockLevelId, type OrderDay } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTable } from '@/hooks/core/useBooks';
import { useShop, useToday } from '@/hooks/core/useShop';
import { color, radius, space } from '@/styles/tokens';
import { Fact } from '../data/Fact';
import { AppText } from '../ui/AppText';

/** A day's heading, with what is promised against the stock. Earlier days' orders have the first claim on that. */
export function OrderDayCard({ day, promised }: OrderDay): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const today = useToday();
  const products = useTable('products').rows;
  const levels = useTable('stockLevels').rows;
  return (
    <View style={styles.day}>
      <AppText role="heading" aria-level={2} size="large" bold>
        {day === today ? t('periods.today') : formats.day(day)}
      </AppText>
      {promised.map(({ productId, qty, totalQty }) => {
        const { name = '', unit = 'kg' } = products.get(productId) ?? {};
        const stockQty = levels.get(stockLevelId(branch.id, productId))?.qty ?? 0;
        const shortQty = totalQty - stockQty;
        const figures = {
          qty: formats.qty(qty, unit),
          stock: formats.qty(stockQty, unit),
          short: formats.qty(shortQty, unit),
        };
        return (
          <Fact
            key={productId}
            label={name}
            tone={shortQty > 0 ? 'danger' : undefined}
            value={t(shortQty > 0 ? 'orders.promisedShort' : 'orders.promised', figures)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { padding: space.md, borderRadius: radius.card, backgroundColor: color.brandTint },
});
