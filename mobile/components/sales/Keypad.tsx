import { addWeight, chooseField, pressKey, type EntryField, type Unit } from '@butcher/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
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

interface KeysProps {
  unit: Unit;
  active: EntryField;
  edit: Till['edit'];
  keyHeight: number;
  gap: number;
  onHide?(): void;
}

/** It knows nothing of what is typed, so a key press draws no key. */
const Keys = memo(function Keys({ unit, active, edit, keyHeight, gap, onHide }: KeysProps): ReactElement {
  const { t } = useTranslation();
  const { decimals } = useShop().formats;
  const weighed = unit === 'kg';
  const press = (key: string) => () => edit((current) => pressKey(current, key, decimals));
  const row = [styles.row, I18nManager.isRTL && styles.fromLeft, { height: keyHeight, gap }];

  return (
    <>
      {ROWS.map(({ digits, weight, grams, field }) => (
        <View key={field} style={row}>
          {digits.map((digit) => (
            <Key key={digit} digit label={digit} onPress={press(digit)} />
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
            label={t(`till.fields.${field === 'qty' ? unit : field}`)}
            disabled={field === 'amount' && !weighed}
            onPress={() => edit((current) => chooseField(current, field))}
          />
        </View>
      ))}
      <View style={row}>
        <Key digit label="." aria-label={t('till.point')} onPress={press('.')} />
        <Key digit label="0" onPress={press('0')} />
        <Touchable aria-label={t('till.erase')} onPress={press('erase')} style={styles.key}>
          <Icon name="backspace-outline" color={color.text} />
        </Touchable>
        {onHide ? (
          <Touchable
            aria-label={t('till.hideKeypad')}
            onPress={onHide}
            style={[styles.key, styles.command, styles.double]}
          >
            <Icon name="keyboard-close" color={color.brandDark} />
          </Touchable>
        ) : (
          <View style={styles.double} />
        )}
      </View>
    </>
  );
});

interface KeypadProps {
  till: Till;
  keyHeight: number;
  compact: boolean;
  mayHide: boolean;
}

/** Beside the tiles it stays between customers, switched off as a whole, which spares drawing each key twice a sale. */
export function Keypad({
  till: { basket, selected, edit, showKeypad },
  keyHeight,
  compact,
  mayHide,
}: KeypadProps): ReactElement {
  const active = basket?.editingPrice ? 'price' : (basket?.nextBy ?? selected?.by ?? 'qty');
  const gap = compact ? space.xs / 2 : space.xs;
  const hide = useLatestCallback(() => showKeypad(false));
  return (
    <View
      role="group"
      aria-disabled={!selected}
      accessibilityElementsHidden={!selected}
      importantForAccessibility={selected ? 'auto' : 'no-hide-descendants'}
      style={[{ gap }, !selected && styles.off]}
    >
      <Keys
        unit={selected?.unit ?? 'kg'}
        active={active}
        {...{ edit, keyHeight, gap }}
        onHide={mayHide ? hide : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  off: { opacity: 0.6, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  // Digits run 1 2 3 from the left in Arabic too.
  fromLeft: { flexDirection: 'row-reverse' },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.card, backgroundColor: tones.neutral.tint },
  command: { backgroundColor: color.brandTint },
  commandLabel: { color: color.brandDark },
  on: { backgroundColor: color.brandDark },
  onLabel: { color: color.surface },
  double: { flex: 2, flexBasis: space.xs },
});
