import { createStore } from 'zustand';

import { bundle } from '../device/bundle';
import { createFinder } from '../search/finder';
import { loadGazetteer } from '../search/gazetteer';
import type { Gazetteer } from '../search/gazetteer';
import type { Finder } from '../search/types';
import { stationStore } from './stations';

let gazetteer: Gazetteer | null = null;
let loading: Promise<void> | undefined;

const currentFinder = (): Finder => createFinder(stationStore.getState().stations, gazetteer);

/** The search engine over the dataset in use. It knows only the stations' own places until the towns load. */
export const finderStore = createStore<{ finder: Finder }>(() => ({ finder: currentFinder() }));

stationStore.subscribe(() => finderStore.setState({ finder: currentFinder() }));

/** Loads the bundled towns once. After a failure, the next call tries again. */
export function loadTowns(): Promise<void> {
  loading ??= loadGazetteer(bundle).then(
    (loaded) => {
      gazetteer = loaded;
      finderStore.setState({ finder: currentFinder() });
    },
    () => {
      loading = undefined;
    },
  );
  return loading;
}
