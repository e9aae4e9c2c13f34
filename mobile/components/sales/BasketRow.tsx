import { asEntered, selectLine, type ReadLine } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { color, radius, space } from '@/styles/tokens';
import { isolate, leftToRight } from '@/utils/format';
import { IconAction } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface BasketRowProps {
  till: Till;
  line: ReadLine;
  onSelected?(): void;
}

/** One line of the basket. The selected one doubles as the keypad's display. */
export function BasketRow({ till, line, onSelected }: BasketRowProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { id, name, unit, orderedQty } = line;
  const selected = id === till.selected?.id;
  const { by, typed: entered } = selected && till.basket ? asEntered(till.basket, line, formats.decimals) : line;
  const editingPrice = selected && till.basket?.editingPrice;

  const qty = formats.qty(line.qty, unit);
  const price = formats.price(line.unitPriceMinor, unit);
  const amount = formats.amount(line.amountMinor);
  const typed = leftToRight(entered || '0');
  const [figure, detail] = !selected
    ? [amount, `${qty} × ${price}`]
    : editingPrice
      ? [
          t(`units.per.${unit}`, { amount: leftToRight(line.typedPrice || formats.amountText(line.listPriceMinor)) }),
          `${qty} = ${amount}`,
        ]
      : by === 'amount'
        ? [t('units.money', { amount: typed, currency: formats.currency }), `${qty} × ${price}`]
        : [`${typed} ${t(`units.short.${unit}`)}`, `${price} = ${amount}`];

  function select(): void {
    till.edit((basket) => selectLine(basket, id));
    till.showKeypad(true);
    onSelected?.();
  }

  return (
    <Row style={[styles.row, selected && styles.selected]}>
      <Touchable aria-live={selected ? 'polite' : 'off'} onPress={select} style={styles.line}>
        <View style={styles.words}>
          <AppText size="small" bold typed numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            size="caption"
            tone={line.unitPriceMinor === line.listPriceMinor ? 'neutral' : 'warning'}
            numberOfLines={1}
          >
            {orderedQty && !line.typed ? t('till.ordered', { qty: formats.qty(orderedQty, unit) }) : detail}
          </AppText>
        </View>
        <AppText
          size={selected && figure.length < 16 ? 'title' : 'body'}
          bold
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.figure}
        >
          {figure}
        </AppText>
      </Touchable>
      <IconAction
        icon="close"
        label={t('till.removeLine', { product: isolate(name) })}
        tint={color.secondary}
        onPress={() => till.remove([line])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, borderRadius: radius.card },
  selected: { backgroundColor: color.brandWash, boxShadow: `inset 0 0 0 2px ${color.brand}` },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.md },
  words: { flex: 1 },
  figure: { maxWidth: '65%' },
});
