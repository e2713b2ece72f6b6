import { BlurView } from 'expo-blur';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScheme } from '../../theme/useColors';

/** A blurred pill that floats over the map. Its tint is dense enough to keep text readable over any tile. */
export function Frosted({
  className = '',
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <View className={`overflow-hidden rounded-xl border border-line ${className}`}>
      <BlurView intensity={60} tint={useScheme()} style={StyleSheet.absoluteFill} />
      <View className="bg-frost">{children}</View>
    </View>
  );
}
