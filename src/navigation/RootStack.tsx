import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import { RecoveryScreen } from '@/components/startup/RecoveryScreen';

import { ScreenScope } from './ScreenScope';

/** Each screen draws its own ground: a wash, or a sheet's scrim. */
const SEE_THROUGH = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } };

/** A sheet slides itself in, the same on every platform. */
const SHEET: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
};
const PAGE: NativeStackNavigationOptions = {
  presentation: 'card',
  animation: 'default',
  gestureEnabled: true,
};

/** A route is a sheet unless it is named here. */
export function RootStack(): ReactElement {
  return (
    <ThemeProvider value={SEE_THROUGH}>
      <Stack
        screenOptions={SHEET}
        unstable_screenErrorBoundary={RecoveryScreen}
        screenLayout={({ route, children }) => (
          <ScreenScope routeKey={route.key}>{children}</ScreenScope>
        )}
      >
        <Stack.Screen name="(tabs)" options={PAGE} />
        <Stack.Screen name="list/[id]" options={PAGE} />
        <Stack.Screen name="deck" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ThemeProvider>
  );
}
