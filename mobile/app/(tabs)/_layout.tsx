import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { Icon } from '@/components/ui/Icon';
import { useIsSideways } from '@/hooks/core/useIsSideways';
import { color, font, fontSize, size } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';

// Taller than the default, since Cairo's line would be clipped.
const BAR_HEIGHT = { upright: 60, sideways: size.target + StyleSheet.hairlineWidth };

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sideways = useIsSideways();
  const tabs: [route: string, title: string, icon: IconName][] = [
    ['index', t('home.title'), 'home'],
    ['sale', t('menu.sale'), 'cart'],
    ['shift', t('menu.shift'), 'cash-register'],
    ['more', t('menu.more'), 'menu'],
  ];
  return (
    <Tabs
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed. iOS shows a larger label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: color.brand,
        tabBarInactiveTintColor: color.secondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT[sideways ? 'sideways' : 'upright'] + bottom },
      }}
    >
      {tabs.map(([route, title, icon]) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{ title, tabBarIcon: (tint) => <Icon name={icon} color={tint.color} /> }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: font.bold, fontWeight: 'normal', fontSize: fontSize.caption, lineHeight: fontSize.section },
});
