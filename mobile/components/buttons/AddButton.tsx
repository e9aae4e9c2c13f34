import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { color, space } from '@/styles/tokens';
import type { Action } from './ActionButton';

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ label, onPress, icon = 'plus' }: Action): ReactElement {
  return (
    <FAB
      icon={icon}
      animated={false}
      color={color.surface}
      customSize={ADD_BUTTON_SIZE}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: color.brand,
  },
});
