import { addWeight, chooseField, pressKey, type EntryField, type Unit } from '@butcher/domain';
import { memo, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { t } from '@/locales';
import { color, radius, space, tones } from '@/styles/tokens';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ROWS = [
  { digits: ['1', '2', '3'], weight: 'quarter', grams: 250, field: 'qty' },
  { digits: ['4', '5', '6'], weight: 'half', grams: 500, field: 'amount' },
  { digits: ['7', '8', '9'], weight: 'one', grams: 1000, field: 'price' },
] as const;

type KeyProps = Omit<TouchableProps, 'children'> & { label: string; digit?: boolean; on?: boolean };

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
        style={!digit && (on ? styles.onLabel : styles.commandLabel)}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface KeypadProps {
  /** Of the line being typed. Without one the keys are off. */
  unit: Unit | undefined;
  active: EntryField | undefined;
  edit: Till['edit'];
  keyHeight: number;
  onOtherPayment(): void;
}

/** It knows nothing of what is typed, so a key press draws no key. */
export const Keypad = memo(function Keypad(props: KeypadProps): ReactElement {
  const { unit, active, edit, keyHeight, onOtherPayment } = props;
  const { decimals } = useShop().formats;
  const weighed = unit === 'kg';
  const press = (key: string) => () => edit((current) => pressKey(current, key, decimals));
  const row = [styles.row, { height: keyHeight }];

  return (
    <View style={styles.pad}>
      {ROWS.map(({ digits, weight, grams, field }) => (
        <View key={field} style={row}>
          {digits.map((digit) => (
            <Key key={digit} digit label={digit} disabled={!unit} onPress={press(digit)} />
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
            label={t(`till.fields.${field === 'qty' ? (unit ?? 'kg') : field}`)}
            disabled={field === 'amount' ? !weighed : !unit}
            onPress={() => edit((current) => chooseField(current, field))}
          />
        </View>
      ))}
      <View style={row}>
        <Key digit label="." aria-label={t('till.point')} disabled={!unit} onPress={press('.')} />
        <Key digit label="0" disabled={!unit} onPress={press('0')} />
        <Touchable aria-label={t('till.erase')} disabled={!unit} onPress={press('erase')} style={styles.key}>
          <Icon name="backspace-outline" color={color.text} />
        </Touchable>
        <Key label={t('till.otherPayment')} disabled={!unit} onPress={onOtherPayment} style={styles.double} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { gap: space.xs },
  // Digits run 1 2 3 from the left in Arabic too.
  row: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row', gap: space.xs },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.card, backgroundColor: tones.neutral.tint },
  command: { backgroundColor: color.brandTint },
  commandLabel: { color: color.brandDark },
  on: { backgroundColor: color.brandDark },
  onLabel: { color: color.surface },
  double: { flex: 2, flexBasis: space.xs },
});
