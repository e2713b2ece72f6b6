import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPosition } from '../../domain/geo';
import type { Found } from '../../hooks/useFound';
import { useFormats } from '../../hooks/useLocale';
import { useDevicePosition } from '../../hooks/useWhereabouts';
import { joined } from '../../i18n/describe';
import { placeName } from '../../i18n/places';
import { ActiveFilters } from '../filters/ActiveFilters';
import { Button } from '../ui/Button';
import { MapIcon } from '../ui/icons';
import { Type } from '../ui/Type';

interface Props {
  found: Found;
  onShowOnMap?(): void;
}

/** Says what was found, where its distances are measured from, and which filters apply. */
export const ResultsHeading = memo(function ResultsHeading({ found, onShowOnMap }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const device = useDevicePosition();
  const { query, origin, own, radiusKm, stations, nearby, hidden } = found;
  const { target, unmatched } = query;
  const isPoint = target.kind === 'point';
  const place = isPoint ? formatPosition(target) : placeName(t, target);
  const count = t('results.count', { count: stations.length });
  const title = own
    ? t('results.at', { place, stations: count })
    : t('results.within', { stations: count, distance: formats.radius(radiusKm ?? 0) });
  const atDevice = origin.lat === device?.lat && origin.lon === device.lon;
  const from = atDevice ? 'device' : unmatched ? 'map' : origin.kind;
  const any = stations.length + nearby.length > 0;

  return (
    <View className="gap-2 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full py-1">
          {any && (
            <Type role="heading" aria-live="polite" size="headline">
              {title}
            </Type>
          )}
          <Type size="note" tone="muted">
            {joined(
              [
                !isPoint && target.corrected && t('search.corrected', { name: target.label }),
                !isPoint && target.insteadOfStreet && t('search.insteadOfStreet'),
                any && unmatched && t('results.noMatch', { text: unmatched }),
                t(`results.origin.${from}`, { place }),
              ],
              '\n',
            )}
          </Type>
        </View>
        {any && onShowOnMap && (
          <Button
            kind="quiet"
            icon={MapIcon}
            label={t('results.showOnMap')}
            onPress={onShowOnMap}
            className="-mx-2"
          />
        )}
      </View>
      <ActiveFilters hidden={hidden} />
    </View>
  );
});
