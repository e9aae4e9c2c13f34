import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space, tones } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { ListRow } from '../data/ListRow';
import { Icon } from '../ui/Icon';
import { Pill, type PillProps } from '../ui/Pill';

export function MenuRow({
  label,
  icon,
  onPress,
  pill,
  danger,
}: Required<Action> & { pill?: PillProps; danger?: boolean }): ReactElement {
  return (
    <ListRow
      label={label}
      tone={danger ? 'danger' : undefined}
      leading={<Icon name={icon} color={danger ? tones.danger.ink : color.brand} />}
      trailing={
        <>
          {pill && <Pill {...pill} />}
          <Icon name="chevron-right" color={color.outline} />
        </>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.lg, borderRadius: radius.card, backgroundColor: color.brandWash },
});
