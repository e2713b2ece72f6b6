import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

import { MAPTILER_CREDIT } from '../../hooks/useMapStyle';

/** The credit that MapTiler's tiles require, in the bottom left corner of the map's uncovered part. */
export function Attribution({ bottom }: { bottom: number }): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label={MAPTILER_CREDIT.text}
      className="absolute left-1 min-h-11 justify-end pb-1 active:opacity-60"
      style={{ bottom }}
      onPress={() => void openURL(MAPTILER_CREDIT.url).catch(() => undefined)}
    >
      <Text className="rounded-sm bg-frost px-1 text-[10px] text-ink" maxFontSizeMultiplier={1.3}>
        {MAPTILER_CREDIT.text}
      </Text>
    </Pressable>
  );
}
