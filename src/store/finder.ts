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

interface FinderState {
  finder: Finder;
  /** The first try to load the towns has not ended yet. */
  awaitsTowns: boolean;
}

/** The search engine over the dataset in use. It knows only the stations' own places until the towns load. */
export const finderStore = createStore<FinderState>(() => ({ finder: currentFinder(), awaitsTowns: true }));

stationStore.subscribe(() => finderStore.setState({ finder: currentFinder() }));

/** Loads the bundled towns once. After a failure, the next call tries again. */
export function loadTowns(): Promise<void> {
  loading ??= loadGazetteer(bundle).then(
    (loaded) => {
      gazetteer = loaded;
      finderStore.setState({ finder: currentFinder(), awaitsTowns: false });
    },
    () => {
      loading = undefined;
      finderStore.setState({ awaitsTowns: false });
    },
  );
  return loading;
}
