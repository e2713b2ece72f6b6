import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { clockStore } from '../store/clock';
import { launch, launchStore, openStorage } from '../store/launch';
import { networkStore } from '../store/network';

/** Starts the app's stores. True once the preferences are known, so that no screen flashes in another language. */
export function useLaunch(): boolean {
  useEffect(() => launch(), []);
  return useStore(launchStore, (state) => state.preferencesLoaded);
}

export function useStorageState(): 'opening' | 'ready' | 'failed' {
  return useStore(launchStore, (state) => state.storage);
}

export function retryLaunch(): void {
  void openStorage();
}

export function useIsOffline(): boolean {
  return useStore(networkStore, (state) => state.online === false);
}

/** The time, to the minute. */
export function useNow(): Date {
  return useStore(clockStore, (state) => state.now);
}

/** The device's clock, for opening hours. Unless it is `needed`, it stands still. */
export function useWallClock(needed: boolean = true): Date {
  const minute = useStore(clockStore, (state) => (needed ? state.wallMinute : 0));
  return useMemo(() => new Date(minute), [minute]);
}

/** The time, changing only once in each period: for work that is too dear to redo every minute. */
export function useNowEvery(periodMs: number): number {
  return useStore(clockStore, (state) => Math.floor(state.now.getTime() / periodMs) * periodMs);
}
