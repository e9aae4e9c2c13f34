import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '@/services/core/pins';
import { color, radius, size, space, tones } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const ROWS = ['123', '456', '789'];
const KEY_SIZE = 64;

interface PinPadProps {
  prompt: string;
  error?: string | false | null;
  disabled?: boolean;
  onTyped(pin: string): void;
}

/** Its own keys, so that no keyboard shows or learns the digits. It hands the PIN over at the last one. */
export function PinPad({ prompt, error, disabled, onTyped }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  function press(digit: string): void {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onTyped(pin);
  }
  const row = [styles.row, I18nManager.isRTL && styles.fromLeft];
  const key = (digit: string): ReactElement => (
    <Touchable key={digit} disabled={disabled} onPress={() => press(digit)} style={styles.key}>
      <AppText size="title" bold centred allowFontScaling={false}>
        {digit}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.pad}>
      <AppText bold centred>
        {prompt}
      </AppText>
      <View accessible role="img" aria-label={t('people.digitsTyped', { digits: typed.length })} style={row}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <Icon key={index} name={index < typed.length ? 'circle' : 'circle-outline'} />
        ))}
      </View>
      {ROWS.map((digits) => (
        <View key={digits} style={row}>
          {[...digits].map(key)}
        </View>
      ))}
      <View style={row}>
        <View style={styles.gap} />
        {key('0')}
        <Touchable aria-label={t('till.erase')} onPress={() => setTyped(typed.slice(0, -1))} style={styles.key}>
          <Icon name="backspace-outline" color={color.text} />
        </Touchable>
      </View>
      <Notice message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm, width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  fromLeft: { flexDirection: 'row-reverse' },
  gap: { flex: 1 },
  key: {
    flex: 1,
    minHeight: KEY_SIZE,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: tones.neutral.tint,
  },
});
