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
import { allKeys, OTHER_NAME } from './nameKeys';
import { markNamesakes } from './namesakes';
import { placeKey } from './places';
import type { Places } from './places';
import type { TownMatch } from './shortlist';
import { countryOf, nameOfRef, namesOf, pointOf, populationOf } from './townTable';

const NOT_LATIN = /[\u0370-\u052f\u10a0-\u10ff]/;

/** A typo in part of a foreign name is a guess upon a guess, and is offered only when nothing else is. */
function withoutWildGuesses(found: TownMatch[]): TownMatch[] {
  const likelier = found.filter(({ match, ref }) => match !== MATCH.typoInPart || !(ref & OTHER_NAME));
  return likelier.length > 0 ? likelier : found;
}

/** Whether the text starts the name, or one of its later words. */
function startsWordOf(name: string, text: string): boolean {
  const typed = foldKey(text);
  return [...allKeys(name).keys()].some((key) => key.startsWith(typed));
}

export function createCityIndex(places: Places, gazetteer: Gazetteer): ModeIndex {
  function match(text: string, scope: Scope): TownMatch[] {
    const open: TownMatcher[] = [];
    for (const { name, country = scope.country, finished } of cityReadings(text, gazetteer.countries)) {
      if (scope.country && country !== scope.country) continue;
      const matcher = new TownMatcher(places, name, { ...scope, country });
      const found = matcher.spelled(finished);
      if (found[0]?.match === MATCH.exact) return found;
      if (finished) continue;
      if (found.length > 0) return matcher.misspelled(1);
      open.push(matcher);
    }
    for (const matcher of open) {
      matcher.abbreviated();
      const found = matcher.misspelled(1);
      if (found.length > 0) return found;
    }
    // Two typos take longest and mean least, so they are the last resort.
    for (const matcher of open) {
      const found = matcher.misspelled(2);
      if (found.length > 0) return found;
    }
    return [];
  }

  function describe({ row, ref, match: kind }: TownMatch, typed: string): Suggestion {
    const names = namesOf(places, row);
    // Many names fold alike, so accents and other scripts choose among them.
    const asTyped = isAscii(typed) ? undefined : names.find((name) => name.toLowerCase().startsWith(typed));
    // Text that is not a whole name is shown as the town's own name, where that fits too.
    const isOwn = nameOfRef(ref) === 0 || (kind !== MATCH.exact && startsWordOf(names[0], typed));
    const matched = names[isOwn ? 0 : nameOfRef(ref)];
    const label = asTyped ?? (NOT_LATIN.test(matched) && !NOT_LATIN.test(typed) ? names[0] : matched);
    const suggestion: Suggestion = {
      key: placeKey(places, row),
      kind: 'city',
      label,
      detail: label === names[0] ? '' : names[0],
      countryCode: countryOf(places, row),
      ...pointOf(places, row),
      stationCount: places.stationsIn(row).length,
    };
    if (kind <= MATCH.typo) suggestion.corrected = true;
    return suggestion;
  }

  return {
    suggest(text, scope) {
      const typed = text.trim().normalize('NFC').toLowerCase();
      // Accents, where they are typed, tell `Šaľa` from `Sala`.
      const isAsTyped = ({ row }: TownMatch): boolean =>
        !isAscii(typed) && namesOf(places, row).some((name) => name.toLowerCase() === typed);
      const found = withoutWildGuesses(match(text, scope));
      const matches = [...found.filter(isAsTyped), ...found.filter((other) => !isAsTyped(other))];
      const suggestions = matches.map((one) => describe(one, typed));
      markNamesakes(
        suggestions,
        matches.map(({ row }) => populationOf(places, row)),
        gazetteer.towns,
      );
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
      return row === undefined ? [] : places.stationsIn(row);
    },
  };
}
