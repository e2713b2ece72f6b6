import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PricedStation } from '../../domain/station';
import { useHeadlinePrices } from '../../hooks/useFilters';
import { useFormats } from '../../hooks/useLocale';
import { joined, motorwayLine, shortAddress, stationName } from '../../i18n/describe';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';
import { Facts } from './Facts';
import { NavigateButton } from './NavigateButton';
import { PriceTile } from './PriceTile';

interface Props {
  station: PricedStation;
  distanceKm: number;
  /** For a station on a route: how far it lies from the line. */
  offRouteKm?: number;
  onOpen(id: string): void;
}

/** A station's card in a list. */
export const StationItem = memo(function StationItem({
  station,
  distanceKm,
  offRouteKm,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { priceOf } = useHeadlinePrices();
  const address = shortAddress(t, station);
  const road = joined([
    motorwayLine(t, formats, station),
    offRouteKm !== undefined && t('routes.offRoute', { distance: formats.distance(offRouteKm) }),
  ]);
  return (
    <View testID="station" className="mb-3 rounded-md bg-card">
      <Tap onPress={() => onOpen(station.id)} className="gap-1 p-3 pb-2">
        <View className="flex-row gap-3">
          <Type testID="name" size="headline" numberOfLines={2} className="flex-1">
            {stationName(t, station)}
          </Type>
          <Type testID="distance" size="headline" tone="accent">
            {formats.distance(distanceKm)}
          </Type>
        </View>
        {address !== '' && (
          <Type size="note" tone="muted" numberOfLines={2}>
            {address}
          </Type>
        )}
        {road !== '' && (
          <Type size="note" className="font-medium">
            {road}
          </Type>
        )}
        <Facts station={station} />
      </Tap>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        <PriceTile price={priceOf(station)} className="min-w-[7.5rem] flex-1 bg-raised" />
        <NavigateButton station={station} className="ml-auto" />
      </View>
    </View>
  );
});
