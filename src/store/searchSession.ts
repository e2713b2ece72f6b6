import { createStore } from 'zustand';

import { EUROPE_CENTER, formatPosition } from '../domain/geo';
import type { LatLon } from '../domain/geo';
import { WIDEN_KM } from '../domain/radius';
import { readPosition } from '../search/position';
import type { Suggestion, SuggestionKind } from '../search/suggestion';
import type { SearchMode, SearchTarget } from '../search/types';
import { preferenceStore } from './preferences';
import { remember } from './recentSearches';

export interface SearchSession {
  mode: SearchMode;
  /** Each mode keeps its own text and choice, so that switching loses nothing. */
  texts: Record<SuggestionKind, string>;
  chosen: Partial<Record<SuggestionKind, Suggestion>>;
  position: { lat: string; lon: string };
  /** The radius search's centre, if it was chosen on the map. Otherwise it is the device. */
  center: LatLon | null;
  widenedKm: number;
  /** Rises each time the field should take the focus. */
  typingRequests: number;
  /** What the map shows over itself: this search's results, or the prompt to pick a centre. */
  mapPanel: 'results' | 'pick' | null;
  mapCenter: LatLon;
}

/** The current search, which the search screen and the map share. */
export const searchStore = createStore<SearchSession>(() => ({
  mode: 'city',
  texts: { city: '', postal: '', street: '', motorway: '' },
  chosen: {},
  position: { lat: '', lon: '' },
  center: null,
  widenedKm: 0,
  typingRequests: 0,
  mapPanel: null,
  mapCenter: EUROPE_CENTER,
}));

/** Any change to what is searched ends a widening. */
function change(changes: Partial<SearchSession>): void {
  searchStore.setState({ ...changes, widenedKm: 0 });
}

export function setMode(mode: SearchMode): void {
  change({ mode });
}

export function isTypedMode(mode: SearchMode): mode is SuggestionKind {
  return mode !== 'radius' && mode !== 'position';
}

/** Readies the search screen for typing: in the last mode that takes text, with the keyboard open. */
export function openTextSearch(): void {
  const { mode, typingRequests } = searchStore.getState();
  change({ mode: isTypedMode(mode) ? mode : 'city', typingRequests: typingRequests + 1 });
}

export function setText(kind: SuggestionKind, text: string): void {
  const { texts, chosen } = searchStore.getState();
  change({ texts: { ...texts, [kind]: text }, chosen: { ...chosen, [kind]: undefined } });
}

function setPosition(position: SearchSession['position']): void {
  change({ mode: 'position', position });
}

export function setPositionTo(point: LatLon): void {
  const [lat, lon] = formatPosition(point).split(', ');
  setPosition({ lat, lon });
}

/** A whole position that is pasted into either field fills both. One that is being typed is left alone. */
export function setPositionField(field: 'lat' | 'lon', text: string): void {
  const { position } = searchStore.getState();
  const typed =
    Math.abs(text.length - position[field].length) === 1 && text.startsWith(position[field].slice(0, -1));
  const whole = typed ? null : readPosition(text);
  if (whole?.ok) setPositionTo(whole.point);
  else setPosition({ ...position, [field]: text });
}

/** Searches around a point, or around the device. */
export function searchAround(center: LatLon | null): void {
  change({ mode: 'radius', center });
}

export function setRadius(searchRadiusKm: number): void {
  preferenceStore.setState({ searchRadiusKm });
  change({});
}

export function widen(): void {
  searchStore.setState(({ widenedKm }) => ({ widenedKm: widenedKm + WIDEN_KM }));
}

/** Makes a suggestion or a recent search the current one. */
export function choose(target: SearchTarget): void {
  const place =
    target.kind === 'point' ? target : { ...target, corrected: undefined, insteadOfStreet: undefined };
  remember(place);
  if (place.kind === 'point') return setPositionTo(place);
  const { texts, chosen } = searchStore.getState();
  change({
    mode: place.kind,
    texts: { ...texts, [place.kind]: place.label },
    chosen: { ...chosen, [place.kind]: place },
  });
}

export function setMapPanel(mapPanel: SearchSession['mapPanel']): void {
  searchStore.setState({ mapPanel });
}

export function setMapCenter(mapCenter: LatLon): void {
  searchStore.setState({ mapCenter });
}
