import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLon } from '../../domain/geo';
import { useShownStations } from '../../hooks/useFilters';
import { useFound } from '../../hooks/useFound';
import { useHeldWhileHidden } from '../../hooks/useHeldWhileHidden';
import { useSettledQuery } from '../../hooks/useQuery';
import { searchAround, setMapCenter, setMapPanel, useSession } from '../../hooks/useSearch';
import { Notices } from '../shell/Notices';
import { PricedMap } from '../station/PricedMap';
import { Button } from '../ui/Button';
import { Frosted } from '../ui/Frosted';
import { SearchIcon } from '../ui/icons';
import { Type } from '../ui/Type';
import { NearMeButton } from './NearMeButton';
import { PinSheet } from './PinSheet';
import { ResultsSheet } from './ResultsSheet';
import { TopBar } from './TopBar';
import { useHomeCamera } from './useHomeCamera';

/** The share of the screen that the results take beside the map. */
const RESULTS_SHARE = 0.48;
/** Further out than this, a search around the map's centre would cover only a speck of what is in view. */
const SEARCH_AREA_ZOOM = 6;

const closePanel = (): void => setMapPanel(null);

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const shown = useHeldWhileHidden(useShownStations());
  const panel = useSession((session) => session.mapPanel);
  const query = useSettledQuery();
  const found = useFound(panel === 'results' ? query : null);

  // Among all the others, a motorway's or a street's own stations could not be made out.
  const stations = useMemo(
    () => (found?.own ? [...found.stations, ...found.nearby].map((hit) => hit.station) : shown),
    [found, shown],
  );

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = useMemo(
    () => stations.find(({ id }) => id === selectedId) ?? null,
    [stations, selectedId],
  );
  const [movedTo, setMovedTo] = useState<LatLon | null>(null);
  const [visit, setVisit] = useState(0);
  const { camera, keepStill } = useHomeCamera(found, visit);
  const [cameraSeen, setCameraSeen] = useState(camera);
  if (camera !== cameraSeen) {
    setCameraSeen(camera);
    setSelectedId(null);
    setMovedTo(null);
  }

  const [top, setTop] = useState(0);
  const [pinHeight, setPinHeight] = useState(0);
  const resultsHeight = Math.round(height * RESULTS_SHARE);
  const bottom = selected ? pinHeight : found ? resultsHeight : insets.bottom;
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);
  const circle = useMemo(
    () => (found?.radiusKm && !found.own ? { center: found.center, radiusKm: found.radiusKm } : null),
    [found],
  );

  function showAround(center: LatLon | null): void {
    searchAround(center);
    setMapPanel('results');
    setVisit(visit + 1);
  }

  return (
    <View className="flex-1 bg-page">
      <PricedMap
        label={t('map.label')}
        stations={stations}
        camera={camera}
        covered={covered}
        circle={circle}
        selected={selected}
        onStationPress={setSelectedId}
        onPress={(point) => (panel === 'pick' ? showAround(point) : setSelectedId(null))}
        onLongPress={showAround}
        onMoved={({ center, zoom, byUser }) => {
          // Results that are measured from the map's centre would otherwise change as the map frames them.
          if (!found) setMapCenter(center);
          if (!byUser) return;
          keepStill();
          setMovedTo(zoom >= SEARCH_AREA_ZOOM ? center : null);
        }}
      />

      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 gap-2">
        <View pointerEvents="box-none" onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}>
          <Notices reminders />
          <TopBar />
        </View>
        {panel === 'pick' ? (
          <Frosted className="mx-4 self-center">
            <View className="flex-row items-center gap-1 pl-4 pr-2">
              <Type size="note" className="shrink py-1">
                {t('map.pickHint')}
              </Type>
              <Button kind="quiet" label={t('action.cancel')} onPress={closePanel} />
            </View>
          </Frosted>
        ) : (
          movedTo && (
            <Frosted className="self-center">
              <Button
                kind="quiet"
                icon={SearchIcon}
                label={t('map.searchArea')}
                onPress={() => showAround(movedTo)}
                className="mx-2"
              />
            </Frosted>
          )
        )}
      </View>

      {!selected && (
        <View className="absolute right-4" style={{ bottom: bottom + (found ? 12 : 32) }}>
          <NearMeButton onLocated={() => showAround(null)} />
        </View>
      )}
      {selected ? (
        <PinSheet station={selected} onHeight={setPinHeight} onClose={() => setSelectedId(null)} />
      ) : (
        found && (
          <ResultsSheet
            found={found}
            low={resultsHeight}
            high={Math.max(height - top - 8, resultsHeight + 1)}
            onClose={closePanel}
          />
        )
      )}
    </View>
  );
}
