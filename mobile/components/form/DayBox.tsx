import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { color } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Popup } from '../dialogs/Popup';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { inputBox, Labelled, type LabelledProps } from './Labelled';

export interface DayBoxProps extends LabelledProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange(day: string): void;
}

export function DayBox({ value, onChange, ...labelled }: DayBoxProps): ReactElement {
  const shown = useShop().formats.day(value);
  const [picking, setPicking] = useState(false);
  const onIos = process.env.EXPO_OS === 'ios';
  const picker = (
    <DateTimePicker
      value={dayjs(value).toDate()}
      display={onIos ? 'inline' : 'default'}
      accentColor={color.brand}
      onChange={({ type }, date) => {
        setPicking(false);
        if (type === 'set') onChange(dayjs(date).format('YYYY-MM-DD'));
      }}
    />
  );
  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={[inputBox.box, !!labelled.error && inputBox.faulty]}
      >
        <AppText style={styles.shown}>{shown}</AppText>
        <Icon name="calendar" color={color.secondary} />
      </Touchable>
      {/* Android's picker is a dialog of its own. */}
      {picking &&
        (onIos ? (
          <Popup title={labelled.label} onClose={() => setPicking(false)}>
            {picker}
          </Popup>
        ) : (
          picker
        ))}
    </Labelled>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 } });
