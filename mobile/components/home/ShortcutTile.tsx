import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function ShortcutTile({ label, icon, onPress }: Required<Action>): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={space.xxxl} />
      <AppText bold centred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
  },
});
