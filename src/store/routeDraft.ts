import { createStore } from 'zustand';

import { distanceKm } from '../domain/geo';
import { CORRIDOR_KM, MAX_VIAS } from '../domain/routing';
import type { Slot, Stop } from '../domain/savedRoute';
import { locationStore } from './location';

export interface RouteDraft {
  /** Null stands for the device's position, if it is known. */
  start: Stop | null;
  destination: Stop | null;
  vias: Stop[];
  corridorKm: number;
}

const EMPTY: RouteDraft = { start: null, destination: null, vias: [], corridorKm: CORRIDOR_KM.initial };

/** The route being planned. It outlives the planner's screen, so that stations can be added from elsewhere. */
export const draftStore = createStore<RouteDraft>(() => EMPTY);

export function clearDraft(): void {
  draftStore.setState(EMPTY);
}

export function setStop(slot: Slot, stop: Stop | null): void {
  if (typeof slot !== 'number') return draftStore.setState({ [slot]: stop });
  const vias = [...draftStore.getState().vias];
  vias.splice(slot, 1, ...(stop ? [stop] : []));
  draftStore.setState({ vias: vias.slice(0, MAX_VIAS) });
}

/** Makes a stop the destination if there is none, else a via where it adds the least distance. False when full. */
export function addStop(stop: Stop): boolean {
  const { start, vias, destination } = draftStore.getState();
  if ([...vias, destination].some((other) => other?.lat === stop.lat && other.lon === stop.lon)) return true;
  if (!destination) {
    setStop('destination', stop);
    return true;
  }
  if (vias.length >= MAX_VIAS) return false;
  const from = [start ?? locationStore.getState().position ?? stop, ...vias];
  const detours = [...vias, destination].map(
    (to, i) => distanceKm(from[i], stop) + distanceKm(stop, to) - distanceKm(from[i], to),
  );
  const at = detours.indexOf(Math.min(...detours));
  draftStore.setState({ vias: [...vias.slice(0, at), stop, ...vias.slice(at)] });
  return true;
}
