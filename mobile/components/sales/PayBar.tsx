import { roundToCashStep } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { color, fontSize, radius, size, space } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PayBarProps {
  till: Till;
  height: number;
  onOpenBasket(): void;
  onOtherPayment(): void;
}

export function PayBar({ till, height, onOpenBasket, onOtherPayment }: PayBarProps): ReactElement {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const { lines, dueMinor, totalMinor, customer } = till;
  const empty = lines.length === 0;
  const label = empty
    ? t('common.total')
    : dueMinor < totalMinor
      ? t('till.afterDeposit')
      : t('till.totalOf', { count: lines.length });
  const total = formats.amount(dueMinor);
  // The Credit button takes the room of about three digits.
  const length = total.length + (customer ? 3 : 0);
  const cashMinor = roundToCashStep(dueMinor, settings.cashStepMinor);
  const button = { fixedText: true, small: true, disabled: empty, style: styles.button };
  const cash = t('common.methods.cash');

  return (
    <Row style={[styles.bar, { height }]}>
      <Touchable aria-label={`${label}: ${total}`} disabled={empty} onPress={onOpenBasket} style={styles.total}>
        <AppText size="caption" tone="neutral" numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
        <AppText
          size={length > 12 ? 'caption' : length > 9 ? 'body' : length > 7 ? 'section' : 'title'}
          bold
          tone="brand"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.figure}
        >
          {total}
        </AppText>
      </Touchable>
      <Touchable aria-label={t('till.otherPayment')} disabled={empty} onPress={onOtherPayment} style={styles.more}>
        <Icon name="dots-horizontal" color={color.brandDark} />
      </Touchable>
      {customer && (
        <ActionButton
          {...button}
          kind="secondary"
          label={t('common.methods.credit')}
          onPress={() => till.payInFull('credit')}
        />
      )}
      <ActionButton
        {...button}
        kind="secondary"
        label={t('common.methods.card')}
        onPress={() => till.payInFull('card')}
      />
      <ActionButton
        {...button}
        small={!!customer || cashMinor !== dueMinor}
        grow={1}
        label={cashMinor === dueMinor ? cash : `${cash} ${formats.amount(cashMinor)}`}
        busy={till.busy}
        onPress={() => till.payInFull('cash')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch', gap: space.xs },
  total: { flex: 1.2, paddingStart: space.xs },
  more: { width: size.target, alignItems: 'center', borderRadius: radius.card, backgroundColor: color.brandTint },
  button: { minWidth: size.target + space.sm },
  figure: { lineHeight: fontSize.display - 2 },
});
