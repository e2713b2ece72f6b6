import { useStore } from 'zustand';

import type { LatLon } from '../domain/geo';
import { locateIfAllowed, locationStore } from '../store/location';
import type { LocationProblem } from '../store/location';

export { locate, locateIfAllowed } from '../store/location';
export type { LocationProblem };

export function useDevicePosition(): LatLon | null {
  return useStore(locationStore, (state) => state.position);
}

export function useIsLocating(): boolean {
  return useStore(locationStore, (state) => state.locating);
}

export function useLocationProblem(): LocationProblem | null {
  return useStore(locationStore, (state) => state.problem);
}

/** For a screen that comes into view and measures from the device. It never asks for permission. */
export function refreshPosition(): void {
  void locateIfAllowed();
}
