import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/layout/AppFrame';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { RouteGuard } from '@/components/layout/RouteGuard';
import { font } from '@/styles/tokens';

// The icons too: one first drawn after the connection has gone could not be fetched.
const FONTS = { [font.regular]: Cairo_400Regular, [font.bold]: Cairo_700Bold, ...MaterialCommunityIcons.font };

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
