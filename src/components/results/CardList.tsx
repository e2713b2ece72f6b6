import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { openStation } from '../../hooks/useNavigationActions';
import type { Hit } from '../../search/types';
import { useScrollPadding } from '../shell/ScrollBody';
import { StationItem } from '../station/StationItem';
import { SectionTitle } from '../ui/Section';

/** A station, or the title of the section that follows. */
export type Entry = (Hit & { offRouteKm?: number }) | string;

interface Props {
  entries: readonly Entry[];
  header: ReactElement;
  footer?: ReactElement | null;
  /** When this changes the list is another one, and starts at its top. */
  listKey?: unknown;
  onOpen?(id: string): void;
}

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? 'section' : `station ${entry.station.id}`;
const typeOf = (entry: Entry): string => typeof entry;
/** The list would otherwise chase its first card when results change around it. */
const STAY_PUT = { disabled: true };

/** How far beyond the screen cards are drawn. Each one is work that a keystroke may have to redo. */
const DRAW_DISTANCE = 120;

export function CardList({ entries, header, footer, listKey, onOpen = openStation }: Props): ReactElement {
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  const renderItem = useCallback(
    ({ item }: { item: Entry }) =>
      typeof item === 'string' ? (
        <View className="py-2">
          <SectionTitle>{item}</SectionTitle>
        </View>
      ) : (
        <StationItem {...item} onOpen={onOpen} />
      ),
    [onOpen],
  );
  return (
    <FlashList
      ref={list}
      testID="results"
      data={entries}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, also the one above, and would take the focus from the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={useScrollPadding()}
    />
  );
}
