import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, Platform } from 'react-native';

import { directionsUrl, geoUri, NAVIGATION_APP_NAMES, NAVIGATION_APPS } from '../domain/navigation';
import type { NavigationApp } from '../domain/navigation';
import type { Station } from '../domain/station';
import { preferenceStore } from '../store/preferences';
import { stationStore } from '../store/stations';

interface ChooserTexts {
  title: string;
  cancel: string;
}

/** The remembered app if it is still installed, else the driver's choice. Null when they cancel. */
async function chooseIosApp(
  station: Station,
  { title, cancel }: ChooserTexts,
): Promise<NavigationApp | null> {
  const present = await Promise.all(
    NAVIGATION_APPS.map((app) => Linking.canOpenURL(directionsUrl(app, station))),
  );
  const installed = NAVIGATION_APPS.filter((_, i) => present[i]);
  const { lastNavApp } = preferenceStore.getState();
  if (lastNavApp && installed.includes(lastNavApp)) return lastNavApp;
  if (installed.length < 2) return installed[0] ?? 'apple';

  const options = [...installed.map((app) => NAVIGATION_APP_NAMES[app]), cancel];
  const chosen = await new Promise<NavigationApp | undefined>((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions(
      { title, options, cancelButtonIndex: installed.length },
      (index) => resolve(installed[index]),
    ),
  );
  if (chosen) preferenceStore.setState({ lastNavApp: chosen });
  return chosen ?? null;
}

async function handOver(station: Station, texts: ChooserTexts): Promise<void> {
  if (Platform.OS === 'web') {
    // Only Android's browsers know `geo:`. expo-linking would replace the app's own page.
    const url = /Android/.test(navigator.userAgent) ? geoUri(station) : directionsUrl('apple', station);
    window.open(url, '_blank', 'noopener,noreferrer');
  } else if (Platform.OS === 'android') {
    await Linking.openURL(geoUri(station));
  } else {
    const app = await chooseIosApp(station, texts);
    if (app) await Linking.openURL(directionsUrl(app, station));
  }
}

interface NavigateTo {
  /** What the driver must be told first, or instead. */
  obstacle: 'sample' | 'noApp' | null;
  start(): void;
  proceed(): void;
  dismiss(): void;
}

/** Hands a station to a navigation app. */
export function useNavigateTo(station: Station): NavigateTo {
  const { t } = useTranslation();
  const [obstacle, setObstacle] = useState<NavigateTo['obstacle']>(null);
  const dismiss = (): void => setObstacle(null);
  // A dialog stays up until the hand-over ends, since iOS cannot present the chooser from one that is closing.
  const proceed = (): void =>
    void handOver(station, { title: t('navigate.choose'), cancel: t('action.cancel') }).then(dismiss, () =>
      setObstacle('noApp'),
    );
  const start = (): void => (stationStore.getState().meta?.sample ? setObstacle('sample') : proceed());
  return { obstacle, start, proceed, dismiss };
}
