import { distanceKm } from '../domain/geo';
import type { Suggestion } from './suggestion';
import { foldKey } from './text/fold';
import type { Finder, PlaceLookup } from './types';

/** A whole code can exist in every country that writes codes alike, and the lookup is not told where the driver is. */
const MAX_CODES = 20;
/** A city that only stations name lies at one of them, which may be this far from the village's centre. */
const TWIN_KM = 15;

/** Finds towns and postal codes with the app's own search. Text with a digit is tried as a code first. */
export function createLocalLookup(finder: Finder): PlaceLookup {
  return {
    async lookup(text, signal) {
      if (signal?.aborted) return [];
      const codes = /\d/.test(text) ? finder.suggest('postal', text, { limit: MAX_CODES }) : [];
      return codes.length > 0 ? codes : finder.suggest('city', text);
    },
  };
}

function areTwins(a: Suggestion, b: Suggestion): boolean {
  if (a.key === b.key) return true;
  if (a.kind !== 'city' || b.kind !== 'city' || a.countryCode !== b.countryCode) return false;
  return foldKey(a.label) === foldKey(b.label) && distanceKm(a, b) < TWIN_KM;
}

/**
 * The local suggestions in their order, then the remote ones that are new. A local postal area gives its row to
 * the exact place of the same code.
 */
export function mergeSuggestions(local: Suggestion[], remote: Suggestion[]): Suggestion[] {
  const exactFor = (area: Suggestion): Suggestion | undefined =>
    remote.find((other) => other.key === area.key && !other.postalArea);
  return [
    ...local.map((suggestion) => (suggestion.postalArea && exactFor(suggestion)) || suggestion),
    ...remote.filter((other) => !local.some((suggestion) => areTwins(suggestion, other))),
  ];
}
