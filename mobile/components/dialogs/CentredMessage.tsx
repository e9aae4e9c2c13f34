import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, tones } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface CentredMessageProps {
  message: string;
  icon?: IconName;
  danger?: boolean;
}

export function CentredMessage({ message, icon = 'help-circle-outline', danger }: CentredMessageProps): ReactElement {
  return (
    <View style={styles.question}>
      <Icon name={icon} size={size.largeIcon} color={tones[danger ? 'danger' : 'brand'].fill} />
      <AppText centred style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  message: { alignSelf: 'stretch' },
});
