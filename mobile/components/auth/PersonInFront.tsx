import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lockPhone } from '@/services/core/session';
import { useIsShared, useSessionStore } from '@/stores/sessionStore';
import { size, space } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** On a shared phone, says whose screens these are. A tap leads to the list of people. */
export const PersonInFront = memo(function PersonInFront(): ReactElement | null {
  const { t } = useTranslation();
  const name = useSessionStore(({ people, session }) => people.find(({ userId }) => userId === session?.userId)?.name);
  if (!useIsShared()) return null;
  return (
    <Touchable aria-label={`${t('people.switch')}: ${name}`} onPress={() => void lockPhone()} style={styles.person}>
      <Icon name="account-switch-outline" size={size.smallIcon} />
      <AppText size="caption" bold typed tone="brand" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  person: { alignItems: 'center', minWidth: size.target, maxWidth: size.target * 1.5, paddingHorizontal: space.xs },
});
