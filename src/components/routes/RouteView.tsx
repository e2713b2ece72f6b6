import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { boundsOf } from '../../domain/geo';
import { stopsOf } from '../../domain/savedRoute';
import type { CalculatedRoute } from '../../domain/savedRoute';
import { useFormats } from '../../hooks/useLocale';
import { openStation } from '../../hooks/useNavigationActions';
import { useRouteStations } from '../../hooks/useRoutes';
import { joined } from '../../i18n/describe';
import { ActiveFilters } from '../filters/ActiveFilters';
import { CardList } from '../results/CardList';
import { PricedMap } from '../station/PricedMap';
import { Type } from '../ui/Type';

/** A route's line above its stations. The children are its buttons. */
export function RouteView({ route, children }: PropsWithChildren<{ route: CalculatedRoute }>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shown, hidden, missing } = useRouteStations(route);
  const stations = useMemo(() => shown.map((hit) => hit.station), [shown]);
  const line = useMemo(() => ({ geometry: route.geometry, stops: stopsOf(route) }), [route]);
  const camera = useMemo(
    () => ({ bounds: boundsOf(route.geometry.map(([lon, lat]) => ({ lat, lon }))) }),
    [route],
  );
  const warnings = joined(
    [missing > 0 && t('routes.missing', { count: missing }), route.approximate && t('routes.approximate')],
    '\n',
  );

  const header = (
    <View className="gap-2 py-3">
      <View className="gap-1">
        <Type role="heading" size="headline">
          {joined([formats.distance(route.distanceKm), t('results.count', { count: shown.length })])}
        </Type>
        <Type size="note" tone="muted">
          {t('routes.fromStart', { place: route.start.label })}
        </Type>
        {warnings !== '' && (
          <Type size="note" tone="caution">
            {warnings}
          </Type>
        )}
      </View>
      {children}
      <ActiveFilters hidden={hidden} />
      {shown.length === 0 && (
        <Type tone="muted">{t('routes.noStations', { distance: formats.radius(route.corridorKm) })}</Type>
      )}
    </View>
  );
  return (
    <>
      <View className="h-[36%]">
        <PricedMap
          label={t('routes.mapLabel')}
          stations={stations}
          route={line}
          camera={camera}
          onStationPress={openStation}
        />
      </View>
      <CardList entries={shown} header={header} />
    </>
  );
}
