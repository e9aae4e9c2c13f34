import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useShop } from '@/hooks/core/useShop';
import { color } from '@/styles/tokens';
import { Popup } from '../dialogs/Popup';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerButton } from './PickerButton';

export interface DayBoxProps extends LabelledProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange(day: string): void;
}

export function DayBox({ value, onChange, ...labelled }: DayBoxProps): ReactElement {
  const shown = useShop().formats.day(value);
  const [picking, setPicking] = useState(false);
  const onIos = process.env.EXPO_OS === 'ios';
  // Given a new handler, Android's picker would jump back to `value` from the day that the user has moved to.
  const finishPicking = useLatestCallback(({ type }: DateTimePickerEvent, date?: Date) => {
    setPicking(false);
    if (type === 'set') onChange(dayjs(date).format('YYYY-MM-DD'));
  });
  const picker = (
    <DateTimePicker
      value={dayjs(value).toDate()}
      display={onIos ? 'inline' : 'default'}
      accentColor={color.brand}
      onChange={finishPicking}
    />
  );
  return (
    <Labelled {...labelled}>
      <PickerButton {...labelled} chosen={shown} icon="calendar" onPress={() => setPicking(true)} />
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
