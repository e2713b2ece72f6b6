import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { runClock, tick } from './clock';
import { loadTowns } from './finder';
import { locateIfAllowed } from './location';
import { networkStore, refreshNetwork, watchNetwork } from './network';
import { loadPreferences } from './preferences';
import { loadReports } from './reportQueue';
import { sendReports } from './reportSender';
import { loadStations } from './stations';
import { updateIfDue } from './updates';

/** The towns load after this pause, or when a search needs them, so that the first pins do not wait. */
const TOWNS_DELAY_MS = 1500;

interface LaunchState {
  preferencesLoaded: boolean;
  storage: 'opening' | 'ready' | 'failed';
}

export const launchStore = createStore<LaunchState>(() => ({ preferencesLoaded: false, storage: 'opening' }));

function catchUp(): void {
  if (launchStore.getState().storage === 'opening') return;
  void sendReports('all');
  void updateIfDue();
}

export async function openStorage(): Promise<void> {
  launchStore.setState({ storage: 'opening' });
  const preferences = loadPreferences().then(() => launchStore.setState({ preferencesLoaded: true }));
  const opened = await Promise.allSettled([loadStations(), loadReports(), preferences]);
  launchStore.setState({
    storage: opened.every(({ status }) => status === 'fulfilled') ? 'ready' : 'failed',
  });
  catchUp();
}

/** Starts everything that runs beside the screens, until the returned function is called. */
export function launch(): () => void {
  let townsTimer: ReturnType<typeof setTimeout> | undefined;
  void openStorage().then(() => (townsTimer = setTimeout(loadTowns, TOWNS_DELAY_MS)));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tick();
    void locateIfAllowed();
    void refreshNetwork().then(catchUp);
  });
  const stops = [
    runClock(),
    watchNetwork(),
    networkStore.subscribe((now, before) => {
      if ((now.online && !before.online) || (now.unmetered && !before.unmetered)) catchUp();
    }),
    () => foreground.remove(),
    () => clearTimeout(townsTimer),
  ];
  return () => stops.forEach((stop) => stop());
}
