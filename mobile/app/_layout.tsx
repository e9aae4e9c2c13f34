import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/layout/AppFrame';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { RouteGuard } from '@/components/layout/RouteGuard';
import { FONTS } from '@/styles/fonts';

export { AppCrash as ErrorBoundary } from '@/components/layout/AppCrash';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!fontsLoaded && !fontError) return null;

  return (
    <AppFrame>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteGuard route={route.name}>
            <CrashBoundary>{children}</CrashBoundary>
          </RouteGuard>
        )}
      />
    </AppFrame>
  );
}
