import { EUROPE_CENTER } from '../../src/domain/geo';
import type { LatLon } from '../../src/domain/geo';
import type { PricedStation } from '../../src/domain/station';
import { readPosition } from '../../src/search/position';
import { MAX_QUERY_LENGTH } from '../../src/search/suggestion';
import type { Suggestion } from '../../src/search/suggestion';
import type { Finder, Hit, SearchTarget } from '../../src/search/types';
import { POSITION_MESSAGES } from './positionMessages';
import type { Query } from './query';

export type FoundStation = PricedStation & { distanceKm: number };

export interface Answer {
  suggestions: Suggestion[];
  center: LatLon | null;
  stations: FoundStation[];
  nearby: FoundStation[];
  error: string | null;
  /** For a position that lies in Europe only with its latitude and longitude exchanged. */
  swapped?: LatLon;
}

export function emptyAnswer(error: string | null): Answer {
  return { suggestions: [], center: null, stations: [], nearby: [], error };
}

function searchFor(finder: Finder, target: SearchTarget, { from, radiusKm }: Query): Answer {
  const result = finder.search(target, {
    device: from,
    mapCenter: EUROPE_CENTER,
    radiusKm: radiusKm ?? undefined,
  });
  const flatten = (hits: Hit[]): FoundStation[] =>
    hits.map(({ station, distanceKm }) => ({ ...station, distanceKm }));
  const { center, stations, nearby } = result;
  return { ...emptyAnswer(null), center, stations: flatten(stations), nearby: flatten(nearby) };
}

/** Searches as the app does, taking the first suggestion. */
export function answer(finder: Finder, query: Query): Answer {
  const { mode, text, from = null } = query;
  const country = query.country ?? undefined;
  if (mode === 'radius') {
    if (!from) return emptyAnswer('A radius search needs its centre in "from".');
    return searchFor(finder, { kind: 'point', ...from }, query);
  }
  if (mode === 'position') {
    const reading = readPosition(text);
    if (!reading.ok) return emptyAnswer(POSITION_MESSAGES[reading.problem]);
    const { point, swapped } = reading;
    return { ...searchFor(finder, { kind: 'point', ...point }, query), ...(swapped && { swapped }) };
  }
  if (text.length > MAX_QUERY_LENGTH) {
    return emptyAnswer(`The text is too long: the limit is ${MAX_QUERY_LENGTH} characters.`);
  }

  const isPicker = mode === 'motorway' && !text.trim();
  const suggestions = isPicker
    ? finder
        .motorways(from)
        .flatMap((group) => (country && group.countryCode !== country ? [] : group.motorways))
    : finder.suggest(mode, text, { near: from, country, finished: true });
  return suggestions.length > 0
    ? { ...searchFor(finder, suggestions[0], query), suggestions }
    : emptyAnswer(null);
}
