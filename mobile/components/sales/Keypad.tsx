import { addWeight, chooseField, pressKey, type EntryField } from '@butcher/domain';
import type { ComponentProps, ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { t } from '@/locales';
import { color, radius, space, tones } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ROWS = [
  { digits: ['1', '2', '3'], weight: 'quarter', grams: 250, field: 'qty' },
  { digits: ['4', '5', '6'], weight: 'half', grams: 500, field: 'amount' },
  { digits: ['7', '8', '9'], weight: 'one', grams: 1000, field: 'price' },
] as const;

type KeyProps = ComponentProps<typeof Touchable> & { label: string; digit?: boolean; on?: boolean };

/** It cannot grow with the system's text, or Cash would leave the screen. */
function Key({ label, digit, on, style, ...touch }: KeyProps): ReactElement {
  return (
    <Touchable {...touch} style={[styles.key, !digit && styles.command, on && styles.on, style]}>
      <AppText
        size={digit ? 'title' : 'small'}
        bold
        centred
        numberOfLines={1}
        allowFontScaling={false}
        style={!digit && { color: on ? color.surface : color.brandDark }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface KeypadProps {
  till: Till;
  keyHeight: number;
  onOtherPayment(): void;
}

export function Keypad({ till: { basket, selected, edit }, keyHeight, onOtherPayment }: KeypadProps): ReactElement {
  const { decimals } = useShop().formats;
  const weighed = selected?.unit === 'kg';
  const active: EntryField | undefined = basket?.editingPrice ? 'price' : selected?.by;
  const press = (key: string) => () => edit((current) => pressKey(current, key, decimals));
  const row = [styles.row, { height: keyHeight }];

  return (
    <View style={styles.pad}>
      {ROWS.map(({ digits, weight, grams, field }) => (
        <View key={field} style={row}>
          {digits.map((digit) => (
            <Key key={digit} digit label={digit} disabled={!selected} onPress={press(digit)} />
          ))}
          <Key
            label={t(`till.weights.${weight}`)}
            disabled={!weighed}
            onPress={() => edit((current) => addWeight(current, grams, decimals))}
          />
          <Key
            role="radio"
            aria-checked={field === active}
            on={field === active}
            label={t(`till.fields.${field === 'qty' ? (selected?.unit ?? 'kg') : field}`)}
            disabled={field === 'amount' ? !weighed : !selected}
            onPress={() => edit((current) => chooseField(current, field))}
          />
        </View>
      ))}
      <View style={row}>
        <Key digit label="." aria-label={t('till.point')} disabled={!selected} onPress={press('.')} />
        <Key digit label="0" disabled={!selected} onPress={press('0')} />
        <Touchable aria-label={t('till.erase')} disabled={!selected} onPress={press('erase')} style={styles.key}>
          <Icon name="backspace-outline" color={color.text} />
        </Touchable>
        <Key label={t('till.otherPayment')} disabled={!basket} onPress={onOtherPayment} style={styles.double} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.xs },
  // Digits run 1 2 3 from the left in Arabic too.
  row: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row', gap: space.xs },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.card, backgroundColor: tones.neutral.tint },
  command: { backgroundColor: color.brandTint },
  on: { backgroundColor: color.brandDark },
  double: { flex: 2, flexBasis: space.xs },
});
