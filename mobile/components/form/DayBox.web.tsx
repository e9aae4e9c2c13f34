import { fields } from '@butcher/domain';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { color, font, fontSize, size, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import type { DayBoxProps } from './DayBox';
import { inputBox, Labelled } from './Labelled';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.target,
  border: 0,
  background: 'none',
  fontFamily: font.regular,
  fontSize: fontSize.small,
};

/** The browser's own 01/06 can be read two ways, so the day is shown in words unless it is being typed. */
export function DayBox({ value, onChange, ...labelled }: DayBoxProps): ReactElement {
  const { formats } = useShop();
  const [typing, setTyping] = useState(false);
  const inWords = !typing && fields.day.safeParse(value).success;
  return (
    <Labelled {...labelled}>
      <View style={[inputBox.box, !!labelled.error && inputBox.faulty]}>
        {inWords && (
          <AppText aria-hidden size="small" style={styles.words}>
            {formats.day(value)}
          </AppText>
        )}
        <input
          type="date"
          max="9999-12-31"
          aria-label={labelled.label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          style={{ ...INPUT, color: color.text, opacity: inWords ? 0 : 1 }}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ words: { position: 'absolute', start: space.md, pointerEvents: 'none' } });
