import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/styles/tokens';
import { Icon } from '../ui/Icon';
import type { Action } from './ActionButton';
import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ label, onPress, icon = 'plus' }: Action): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color.surface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: color.brand,
    boxShadow: `0 2px 6px ${color.scrim}`,
  },
});
