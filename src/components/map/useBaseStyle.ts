import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useMemo, useState } from 'react';

import { useMapStyle } from '../../hooks/useMapStyle';
import { MAP_COLORS } from '../../theme/mapColors';
import { useScheme } from '../../theme/useColors';
import { plainStyle, tiledStyle } from './baseStyle';

export interface BaseStyle {
  style: StyleSpecification;
  /** Whether it is MapTiler's. */
  tiled: boolean;
  onLoaded(): void;
  onFailed(): void;
}

/**
 * The style to show: the plain one first, then MapTiler's when there is one that loads. One style follows
 * another only when that has loaded, since Android drops the app's layers if its first style is replaced early.
 */
export function useBaseStyle(): BaseStyle {
  const scheme = useScheme();
  const { style: json, offline } = useMapStyle(scheme);
  const plain = useMemo(() => plainStyle(MAP_COLORS[scheme]), [scheme]);
  const underlay = offline ? MAP_COLORS[scheme] : null;
  const tiled = useMemo(() => (json ? tiledStyle(json, underlay) : null), [json, underlay]);

  const [shown, setShown] = useState({ style: plain, tiled: false, loading: true });
  const [refused, setRefused] = useState<StyleSpecification | null>(null);
  const wanted = tiled && tiled !== refused ? tiled : plain;
  if (!shown.loading && shown.style !== wanted) {
    setShown({ style: wanted, tiled: wanted !== plain, loading: true });
  }

  const onLoaded = (): void => setShown((current) => ({ ...current, loading: false }));
  return {
    style: shown.style,
    tiled: shown.tiled,
    onLoaded,
    onFailed: () => {
      if (!shown.loading || !shown.tiled) return;
      setRefused(shown.style);
      onLoaded();
    },
  };
}
