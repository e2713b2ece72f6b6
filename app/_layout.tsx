import '../global.css';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LaunchCover } from '../src/components/shell/LaunchCover';
import { useLaunch } from '../src/hooks/useDevice';
import { useLocaleSync } from '../src/hooks/useLocale';
import { ThemeScope } from '../src/theme/ThemeScope';
import { useColors } from '../src/theme/useColors';

/** A link straight to a station or a route opens over the map. */
export const unstable_settings = { anchor: '(drawer)' };

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout(): ReactElement {
  const colors = useColors();
  const ready = useLaunch();
  useLocaleSync();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ThemeScope>
        <StatusBar style="auto" />
        {ready && (
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
            <Stack.Screen name="(drawer)" />
            <Stack.Screen name="station/[id]" options={SHEET} />
            <Stack.Screen name="quick-filters" options={SHEET} />
            <Stack.Screen name="report/[id]" options={{ presentation: 'fullScreenModal' }} />
          </Stack>
        )}
        <LaunchCover />
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
