import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from './colors';
import type { Colors } from './colors';
import { useScheme } from './useColors';

function variablesOf(colors: Colors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--${role}`, value])));
}

const VARIABLES = { light: variablesOf(COLORS.light), dark: variablesOf(COLORS.dark) };

/** Gives colour class names their values. A modal needs its own, since on the web it lies outside the app's root. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
