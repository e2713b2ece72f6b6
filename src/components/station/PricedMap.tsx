import * as Haptics from 'expo-haptics';
import { useCallback, useDeferredValue } from 'react';
import type { ReactElement } from 'react';

import { isOldPrice } from '../../domain/prices';
import type { PricedStation } from '../../domain/station';
import { useHeadlinePrices } from '../../hooks/useFilters';
import { useFormats } from '../../hooks/useLocale';
import { useDatasetMeta } from '../../hooks/useDataset';
import { useDevicePosition } from '../../hooks/useWhereabouts';
import { MapCanvas } from '../map/MapCanvas';
import type { MapCanvasProps, PinPrice } from '../map/types';

/** The map with the driver's position, and with the same prices on its pins as on the cards. */
export function PricedMap({
  onStationPress,
  ...map
}: Omit<MapCanvasProps, 'priceOf' | 'device'>): ReactElement | null {
  const formats = useFormats();
  const { priceOf, time } = useHeadlinePrices();
  const pinPrice = useCallback(
    (station: PricedStation): PinPrice | null => {
      const price = priceOf(station);
      return (
        price && { text: formats.money(price.amount, price.currency), old: isOldPrice(price, new Date(time)) }
      );
    },
    [priceOf, formats, time],
  );
  const device = useDevicePosition();
  // Thousands of pins are slow to prepare, so the chip or list that changed them paints first.
  const stations = useDeferredValue(map.stations);
  // Started empty, the map would draw everything twice, and hold up the database's answers meanwhile.
  if (!useDeferredValue(useDatasetMeta())) return null;
  return (
    <MapCanvas
      {...map}
      stations={stations}
      priceOf={pinPrice}
      device={device}
      onStationPress={(id) => {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
        onStationPress(id);
      }}
    />
  );
}
