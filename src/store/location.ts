import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { LatLon } from '../domain/geo';

/** A fix as young as this is used at once. */
const FRESH_MS = 30_000;
/** With no network a first fix can take long. After this wait, an older one is used or the driver is told. */
const FIX_TIMEOUT_MS = 15_000;
/** A car goes far in this time, so an older fix is never shown as the driver's position. */
const STALE_MS = 10 * 60_000;

export type LocationProblem = 'denied' | 'unavailable';

interface Whereabouts {
  position: LatLon | null;
  locating: boolean;
  problem: LocationProblem | null;
}

/** The last fix. It stays in memory, and the device is never followed. */
export const locationStore = createStore<Whereabouts>(() => ({
  position: null,
  locating: false,
  problem: null,
}));

/**
 * With its network location off, Android offers to turn it on. The offer is made only when the driver has asked
 * for their position, since closing it brings the app to the front, which locates again. Satellites work without it.
 */
function currentPosition(asked: boolean): Promise<Location.LocationObject | null> {
  // `maximumAge` is for the web, where expo-location would accept a fix of any age.
  const options = {
    accuracy: Location.Accuracy.High,
    maximumAge: FRESH_MS,
    mayShowUserSettingsDialog: asked,
  };
  return Location.getCurrentPositionAsync(options).catch(() =>
    asked && Platform.OS === 'android' ? currentPosition(false) : null,
  );
}

async function fix(asked: boolean): Promise<LatLon | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const found =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Promise.race([
      currentPosition(asked),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS))),
    ])) ??
    (await Location.getLastKnownPositionAsync({ maxAge: STALE_MS }));
  clearTimeout(timer);
  return found && { lat: found.coords.latitude, lon: found.coords.longitude };
}

async function takeFix(asked: boolean): Promise<LatLon | null> {
  locationStore.setState({ locating: true, problem: null });
  const found = await fix(asked).catch(() => null);
  const held = locationStore.getState().position;
  const position = found && found.lat === held?.lat && found.lon === held.lon ? held : found;
  locationStore.setState({ position, locating: false, problem: position ? null : 'unavailable' });
  return position;
}

const isGranted = (answer: Promise<Location.PermissionResponse>): Promise<boolean> =>
  answer.then(
    ({ status }) => status === 'granted',
    () => false,
  );

/** Finds the device, asking for permission if need be. On null, the store says why. */
export async function locate(): Promise<LatLon | null> {
  if (await isGranted(Location.requestForegroundPermissionsAsync())) return takeFix(true);
  locationStore.setState({ position: null, problem: 'denied' });
  return null;
}

/** Finds the device only if the driver has already allowed it. */
export async function locateIfAllowed(): Promise<LatLon | null> {
  return (await isGranted(Location.getForegroundPermissionsAsync())) ? takeFix(false) : null;
}
