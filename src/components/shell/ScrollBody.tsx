import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding of whatever scrolls to the bottom of a screen or sheet: the margins, and room for the home bar. */
export function useScrollPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: 16, paddingBottom: useSafeAreaInsets().bottom + 16 };
}

export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useScrollPadding()}>
      <View className="gap-5 pt-2">{children}</View>
    </ScrollView>
  );
}
