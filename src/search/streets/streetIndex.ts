import type { PricedStation } from '../../domain/station';
import { trailingCountry } from '../countryNames';
import type { CountryNames } from '../countryNames';
import type { ModeIndex, Scope } from '../modeIndex';
import { AREA_LENGTH } from '../postal/postalCode';
import { best, closestTo, distanceScore, kmToClosest, MATCH, middleOf, stationScore } from '../ranking';
import type { Suggestion } from '../suggestion';
import { foldWords, spellings } from '../text/fold';
import { builtUpKm } from '../towns/linkTown';
import { NO_TOWN, placeKey } from '../towns/places';
import type { Places } from '../towns/places';
import { kmToTown, localNameOf } from '../towns/townTable';
import { fitStreet } from './fitStreet';
import type { StreetFit } from './fitStreet';
import { buildStreetTable, WHOLE_ROAD } from './streetTable';
import type { Street } from './streetTable';
import { identifies, streetWords } from './streetWords';
import type { StreetWord } from './streetWords';
import { findTownSpans } from './townSpans';
import type { TownSpan } from './townSpans';
import { findWordHits } from './wordHits';

interface Candidate {
  street: Street;
  match: number;
  score: number;
  /** The words that were read as the town. */
  span?: TownSpan;
}

/** More words than any address has. */
const MAX_WORDS = 40;
const TOWN_POINTS = 15;
/** In `via roma milano` the town is Milano: a word right after `via` is rather the street's. */
const TOWN_AFTER_KIND_COST = 8;
const WHOLE_ROAD_POINTS = 10;
const SAME_STREET_KM = 2;
/** A province after a town, as in `Modena (MO)`. */
const PROVINCE = /\(\s*[a-z]{2}\s*\)/gi;

/** The best streets. Once the text is read as naming a town, other readings go, as do repeats of one list. */
function shortlist(found: Candidate[], limit: number): Candidate[] {
  const ranked = best(found, 2 * limit);
  const { span } = ranked[0];
  const repeats = (a: Street, b: Street): boolean =>
    a.stations.length === b.stations.length && a.stations.every((station, at) => station === b.stations[at]);
  return ranked
    .filter((candidate) => !span || candidate.span === span)
    .filter(({ street }, at, all) => all.findIndex((other) => repeats(other.street, street)) === at)
    .slice(0, limit);
}

export function createStreetIndex(
  stations: readonly PricedStation[],
  places: Places,
  countries: CountryNames,
): ModeIndex {
  const table = buildStreetTable(stations, places);

  function keyOf({ name, town, stations: [first] }: Street): string {
    const where =
      town === WHOLE_ROAD ? first.countryCode : town === NO_TOWN ? first.id : placeKey(places, town);
    return `street:${where}:${name.meaning}`;
  }

  /** How the street's town matches a span. A street just outside the named town counts as an inner match. */
  function townMatch(street: Street, { towns }: TownSpan): number | undefined {
    const own = towns.get(street.town);
    if (own !== undefined || street.town === WHOLE_ROAD) return own;
    for (const [row, match] of towns) {
      if (match !== MATCH.exact) break;
      if (kmToTown(places, row, street.stations[0]) < builtUpKm(places, row)) return MATCH.inner;
    }
    return undefined;
  }

  function townPoints(words: readonly StreetWord[], { from }: TownSpan): number {
    return TOWN_POINTS - (words[from - 1]?.role === 'kind' ? TOWN_AFTER_KIND_COST : 0);
  }

  function match(text: string, { near, country }: Scope, withTypos: boolean): Candidate[] {
    const words = streetWords(text);
    if (words.length === 0 || words.length > MAX_WORDS) return [];
    const isNamed = words.some(identifies);
    // With no name typed, as in `via` or `via e`, the last word is looked up as the start of one.
    const needed = words.map((word, at) => identifies(word) || (!isNamed && at === words.length - 1));
    const hits = findWordHits(table, words, needed, withTypos);
    const spans = findTownSpans(places, foldWords(text), words, withTypos);
    for (const { towns } of spans) {
      for (const row of towns.keys()) for (const at of table.inTown(row)) hits.set(at, hits.get(at) ?? []);
    }

    // A long street has several postal codes, which start alike.
    const codes = words.filter(({ role, text }) => role === 'number' && text.length > AREA_LENGTH);
    const hasCode = ({ postalCode }: PricedStation): boolean =>
      codes.some(
        ({ text }) => text.length === postalCode.length && postalCode.startsWith(text.slice(0, AREA_LENGTH)),
      );

    const found: Candidate[] = [];
    hits.forEach((wordHits, at) => {
      const street = table.streets[at];
      if (country && street.stations[0].countryCode !== country) return;
      let fit: StreetFit | null = wordHits.length > 0 ? fitStreet(street, words, wordHits) : null;
      let used: TownSpan | undefined;
      for (const span of spans) {
        const rest = fitStreet(street, words, wordHits, span.from, span.to);
        const town = rest ? townMatch(street, span) : undefined;
        if (!rest || town === undefined) continue;
        const inTown = { match: Math.min(rest.match, town), points: rest.points + townPoints(words, span) };
        if (!fit || inTown.match + inTown.points > fit.match + fit.points) [fit, used] = [inTown, span];
      }
      if (!fit) return;
      const standing = street.town === WHOLE_ROAD ? WHOLE_ROAD_POINTS : stationScore(street.stations.length);
      const inCode = codes.length > 0 && street.town !== WHOLE_ROAD && street.stations.some(hasCode);
      const where = (inCode ? TOWN_POINTS : 0) + distanceScore(kmToClosest(near, street.stations));
      const score = fit.match + fit.points + standing + where;
      found.push({ street, match: fit.match, score, span: used });
    });
    return found;
  }

  function describe({ street, match: kind }: Candidate, { near }: Scope): Suggestion {
    const { lat, lon } =
      street.town === WHOLE_ROAD && near ? closestTo(near, street.stations) : middleOf(street.stations);
    return {
      key: keyOf(street),
      kind: 'street',
      label: street.name.label,
      detail: street.town < 0 ? '' : localNameOf(places, street.town),
      countryCode: street.stations[0].countryCode,
      lat,
      lon,
      stationCount: street.stations.length,
      ...(kind <= MATCH.typo && { corrected: true }),
    };
  }

  /** The text as typed, then in other spellings, then without a province or a country at its end. */
  function readings(text: string, scope: Scope): [string, Scope][] {
    const all = [...spellings(text), text.replace(PROVINCE, ' ')].map((other): [string, Scope] => [
      other,
      scope,
    ]);
    const words = foldWords(text.replace(PROVINCE, ' '));
    const named = trailingCountry(words, countries);
    if (named && named.country === (scope.country ?? named.country)) {
      all.push([words.slice(0, -named.length).join(' '), { ...scope, country: named.country }]);
    }
    return all.filter(([other], at) => at === 0 || other !== text);
  }

  return {
    suggest(text, scope) {
      const all = readings(text, scope);
      for (const withTypos of [false, true]) {
        for (const [reading, narrowed] of all) {
          const found = match(reading, narrowed, withTypos);
          if (found.length > 0)
            return shortlist(found, scope.limit).map((candidate) => describe(candidate, scope));
        }
      }
      return [];
    },
    stationsOf(suggestion) {
      const meaning = suggestion.key.split(':').pop();
      const street = table.streets.find(
        (one) => one.name.meaning === meaning && keyOf(one) === suggestion.key,
      );
      if (street) return street.stations;
      // A town that only stations name gets another key when they change.
      const isSame = (other: Street): boolean =>
        other.name.label === suggestion.label && kmToClosest(suggestion, other.stations) < SAME_STREET_KM;
      return table.streets.find(isSame)?.stations ?? [];
    },
  };
}
