import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space, tones } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill, type PillProps } from '../ui/Pill';
import type { Action } from './ActionButton';
import { Touchable } from './Touchable';

export function MenuRow({
  label,
  icon,
  onPress,
  pill,
  danger,
}: Required<Action> & { pill?: PillProps; danger?: boolean }): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={danger ? tones.danger.ink : color.brand} />
      <AppText tone={danger ? 'danger' : undefined} style={styles.label}>
        {label}
      </AppText>
      {pill && <Pill {...pill} />}
      <Icon name="chevron-right" color={color.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: color.brandWash,
  },
  label: { flex: 1 },
});
