import { roundToCashStep } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { fontSize, space } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface PayBarProps {
  till: Till;
  height: number;
  onOpenBasket(): void;
}

export function PayBar({ till, height, onOpenBasket }: PayBarProps): ReactElement {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const { basket, lines, totalMinor } = till;
  const label = basket ? t('till.totalOf', { count: lines.length }) : t('common.total');
  const total = formats.amount(totalMinor);
  const cashMinor = roundToCashStep(totalMinor, settings.cashStepMinor);
  const cash = t('common.methods.cash');

  return (
    <Row style={[styles.bar, { height }]}>
      <Touchable aria-label={`${label}: ${total}`} disabled={!basket} onPress={onOpenBasket} style={styles.total}>
        <AppText size="caption" tone="neutral" numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
        <AppText
          size={total.length > 12 ? 'small' : total.length > 9 ? 'large' : 'title'}
          bold
          tone="brand"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.figure}
        >
          {total}
        </AppText>
      </Touchable>
      <ActionButton
        fixedText
        kind="secondary"
        grow={2}
        label={t('common.methods.card')}
        disabled={!basket}
        onPress={() => till.payInFull('card')}
      />
      <ActionButton
        fixedText
        grow={4}
        icon={cashMinor === totalMinor ? 'cash' : undefined}
        label={cashMinor === totalMinor ? cash : `${cash} ${formats.amount(cashMinor)}`}
        busy={till.busy}
        disabled={!basket}
        onPress={() => till.payInFull('cash')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch', gap: space.xs },
  total: { flex: 5, paddingStart: space.xs },
  figure: { lineHeight: fontSize.display },
});
