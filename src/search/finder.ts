import type { PricedStation } from '../domain/station';
import { lazy } from './collections';
import { emptyGazetteer } from './gazetteer';
import type { Gazetteer } from './gazetteer';
import { createMotorwayIndex } from './motorways/motorwayIndex';
import { createPostalIndex } from './postal/postalIndex';
import { createRadiusIndex } from './radius';
import { collectResult } from './results';
import { withAddressTown } from './streets/addressTown';
import { createStreetIndex } from './streets/streetIndex';
import { MAX_QUERY_LENGTH } from './suggestion';
import type { Suggestion, SuggestionKind } from './suggestion';
import { createCityIndex } from './towns/cityIndex';
import { joinPlaces } from './towns/places';
import type { Finder } from './types';
import { suggestAcrossModes } from './wrongField';

export const DEFAULT_SUGGESTIONS = 8;

/** Costs nothing to create: each mode builds its index on first use. With no gazetteer it knows the stations alone. */
export function createFinder(stations: readonly PricedStation[], gazetteer: Gazetteer | null): Finder {
  const known = lazy(() => gazetteer ?? emptyGazetteer());
  const places = lazy(() => joinPlaces(known().towns, stations));
  const radius = lazy(() => createRadiusIndex(stations));
  const city = lazy(() => createCityIndex(places(), known()));
  const modes = {
    city,
    postal: lazy(() => createPostalIndex(stations, known(), city)),
    street: lazy(() => createStreetIndex(stations, places(), known().countries)),
    motorway: lazy(() => createMotorwayIndex(stations, known())),
  };

  return {
    prepare(kind) {
      modes[kind]();
    },
    suggest(kind, text, { near = null, country, limit = DEFAULT_SUGGESTIONS, finished } = {}) {
      if (text.length > MAX_QUERY_LENGTH || limit < 1) return [];
      const scope = { near, country: country?.toUpperCase(), limit, finished };
      const ask = (mode: SuggestionKind, part = text): Suggestion[] => modes[mode]().suggest(part, scope);
      const found = suggestAcrossModes(kind, text, ask);
      if (kind !== 'street') return found.slice(0, limit);
      const lookup = { places: places(), countries: known().countries, scope, suggest: ask };
      return withAddressTown(text, found, lookup).slice(0, limit);
    },
    motorways: (near) => modes.motorway().groups(near),
    search(target, options = {}) {
      const own = target.kind === 'point' ? [] : modes[target.kind]().stationsOf(target);
      return collectResult(target, own, options, radius());
    },
  };
}
