import { useColorScheme } from 'react-native';

import { COLORS } from './colors';
import type { Colors, Scheme } from './colors';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For the few places that cannot take a class name: icons, native controls and the map. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}
