import { distanceKm } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import type { Gazetteer } from '../gazetteer';
import type { ModeIndex, Scope } from '../modeIndex';
import { MATCH } from '../ranking';
import type { Suggestion } from '../suggestion';
import { foldKey, isAscii } from '../text/fold';
import { cityReadings } from './cityReadings';
import { SAME_NAME_KM } from './linkTown';
import { TownMatcher } from './matchTowns';
import { nearestTown } from './nearestTown';
import type { Places } from './places';
import type { TownMatch } from './shortlist';
import { countryOf, localNameOf, nameOfRef, namesOf, pointOf, populationOf } from './townTable';

/** A namesake is told apart by the closest town that is at least this large, and twice its own size. */
const LANDMARK_POPULATION = 20_000;
const LANDMARK_KM = 100;

export function placeKey(places: Places, row: number): string {
  const name = localNameOf(places, row);
  return `city:${countryOf(places, row)}:${name}:${places.lat[row]},${places.lon[row]}`;
}

export function createCityIndex(places: Places, gazetteer: Gazetteer): ModeIndex {
  function match(text: string, scope: Scope): TownMatch[] {
    const matchers = cityReadings(text, gazetteer.countries)
      .filter(({ country }) => !country || !scope.country || country === scope.country)
      .map(
        ({ name, country }) => new TownMatcher(places, name, { ...scope, country: country ?? scope.country }),
      );

    for (const matcher of matchers) {
      const found = matcher.spelled();
      if (found.length > 0) return found[0].match === MATCH.exact ? found : matcher.misspelled(1);
    }
    for (const matcher of matchers) {
      matcher.abbreviated();
      const found = matcher.misspelled(1);
      if (found.length > 0) return found;
    }
    for (const matcher of matchers) {
      const found = matcher.misspelled(2);
      if (found.length > 0) return found;
    }
    return [];
  }

  function describe({ row, ref, match: kind }: TownMatch, typed: string): Suggestion {
    const names = namesOf(places, row);
    // Many names fold alike, so accents and other scripts choose among them.
    const asTyped = isAscii(typed) ? undefined : names.find((name) => name.toLowerCase().startsWith(typed));
    const label = asTyped ?? names[nameOfRef(ref)];
    const suggestion: Suggestion = {
      key: placeKey(places, row),
      kind: 'city',
      label,
      detail: label === names[0] ? '' : names[0],
      countryCode: countryOf(places, row),
      ...pointOf(places, row),
      stationCount: places.stations.get(row)?.length ?? 0,
    };
    if (kind <= MATCH.typo) suggestion.corrected = true;
    return suggestion;
  }

  function addLandmark(suggestion: Suggestion, row: number): void {
    const population = Math.max(LANDMARK_POPULATION, 2 * populationOf(places, row));
    const landmark = nearestTown(gazetteer.towns, suggestion, LANDMARK_KM, population);
    if (landmark !== null) suggestion.nearTown = localNameOf(gazetteer.towns, landmark);
  }

  return {
    suggest(text, scope) {
      const matches = match(text, scope);
      const typed = text.trim().normalize('NFC').toLowerCase();
      const suggestions = matches.map((found) => describe(found, typed));
      const names = suggestions.map(({ countryCode, label }) => countryCode + foldKey(label));
      names.forEach((name, i) => {
        if (names.indexOf(name) !== names.lastIndexOf(name)) addLandmark(suggestions[i], matches[i].row);
      });
      return suggestions;
    },

    stationsOf(suggestion): readonly PricedStation[] {
      const scope = { near: suggestion, country: suggestion.countryCode, limit: 8 };
      const rows = new TownMatcher(places, suggestion.detail || suggestion.label, scope)
        .spelled(true)
        .filter((found) => found.match === MATCH.exact)
        .map((found) => found.row);
      // The backend knows more villages, and stations move, so an unlisted city may come under another key.
      const row =
        rows.find((other) => placeKey(places, other) === suggestion.key) ??
        rows.find(
          (other) =>
            suggestion.stationCount > 0 && distanceKm(suggestion, pointOf(places, other)) < SAME_NAME_KM,
        );
      return (row !== undefined && places.stations.get(row)) || [];
    },
  };
}
