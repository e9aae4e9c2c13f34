import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Loadable } from '@/hooks/core/useHistory';
import { paintedAlone } from '@/styles/longForm';
import { color, size, space } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { PersonInFront } from '../auth/PersonInFront';
import { IconAction } from '../buttons/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { AboveKeyboard } from './AboveKeyboard';
import { Row } from './Row';
import { SyncBanner } from './SyncBanner';

export interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: Required<Action>[];
  /** While it is loading or has failed, that shows in place of the children. */
  source?: Loadable;
  /** The children scroll unless they bring their own list. */
  fixed?: boolean;
  /** Lifts the limit on width, for layouts that use a tablet's. */
  wide?: boolean;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** The offline banner takes the title's place, so that it costs no room and moves nothing. */
  bannerInHeader?: boolean;
  /** There is nowhere to go back to. */
  root?: boolean;
  children?: ReactNode;
}

// As a list, the web build would count an edge that is left out, and the tab bar already clears the home bar.
const ABOVE_TAB_BAR = { top: 'additive', left: 'additive', right: 'additive', bottom: 'off' } as const;

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={color.brand} style={styles.spinner} />;
}

function Body({ source, fixed, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  if (source?.error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={source.error}
        action={{ label: t('common.retry'), onPress: source.reload }}
      />
    );
  if (source?.loading) return <Spinner />;
  if (fixed) return children;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of every screen: safe areas, header, offline banner, loading and error. */
export function Screen(props: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { title, actions = [], wide, footer, root, bannerInHeader } = props;
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView edges={inTabs ? ABOVE_TAB_BAR : undefined} style={styles.screen}>
      <Row style={styles.header}>
        {!inTabs && !root && (
          <IconAction icon="arrow-left" label={t('common.back')} tint={color.text} onPress={goBack} />
        )}
        <View style={styles.titleRoom}>
          <AppText role="heading" aria-level={1} size="section" bold typed numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {bannerInHeader && <SyncBanner overTitle />}
        </View>
        {actions.map((action) => (
          <IconAction key={action.label} {...action} />
        ))}
        {inTabs && <PersonInFront />}
      </Row>
      {!bannerInHeader && <SyncBanner />}
      <AboveKeyboard style={[styles.body, !wide && styles.narrow]}>
        <View style={styles.body}>
          <Body {...props} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.surface },
  header: {
    minHeight: size.target + space.xs,
    gap: 0,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  titleRoom: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { paddingHorizontal: space.md },
  body: { flex: 1 },
  narrow: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  scroller: { ...paintedAlone, backgroundColor: color.surface },
  scrolled: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
  spinner: { flexGrow: 1, padding: space.xxl },
});
