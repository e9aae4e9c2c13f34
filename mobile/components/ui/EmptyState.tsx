import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, size, space } from '@/styles/tokens';
import type { Action, IconName } from '@/utils/screenParts';
import { ActionButton } from '../buttons/ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={size.largeIcon} color={color.brandLight} />
      <AppText tone="neutral" centred>
        {message}
      </AppText>
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
});
