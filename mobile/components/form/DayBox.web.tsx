import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { color, font, fontSize, size } from '@/styles/tokens';
import type { DayBoxProps } from './DayBox';
import { inputBox, Labelled } from './Labelled';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.target,
  border: 0,
  background: 'none',
  color: color.text,
  fontFamily: font.regular,
  fontSize: fontSize.small,
};

export function DayBox({ value, onChange, ...labelled }: DayBoxProps): ReactElement {
  return (
    <Labelled {...labelled}>
      <View style={[inputBox.box, !!labelled.error && inputBox.faulty]}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={labelled.label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={INPUT}
        />
      </View>
    </Labelled>
  );
}
