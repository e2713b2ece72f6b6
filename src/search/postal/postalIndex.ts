import { COUNTRY_CODES } from '../../domain/countries';
import { distanceKm } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import { addTo, groupBy, mostCommon } from '../collections';
import type { Gazetteer } from '../gazetteer';
import type { ModeIndex, Scope } from '../modeIndex';
import { best, distanceScore, kmToClosest, MATCH, middleOf, stationScore } from '../ranking';
import type { Suggestion } from '../suggestion';
import { foldKey } from '../text/fold';
import { buildKeyIndex, keyRange } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import { areaOf, compactCode, formatCode, isWholeCode } from './postalCode';
import { postalReadings } from './postalReadings';
import type { PostalReading } from './postalReadings';
import type { PostalPlace } from './postalTable';

/** A code with its stations, or else with the place that the postal table gives for it. */
interface Candidate {
  code: string;
  country: string;
  stations: readonly PricedStation[];
  place?: PostalPlace;
  isArea?: boolean;
  score: number;
}

const CLOSE_KM = 100;
const TOWN_KM = 50;
/** An area must be several times closer than a station to win. */
const AREA_COST = 2.5;
/** A code that the postal tables lack may be new, but more likely belongs to another country. */
const UNLISTED_COST = 1.5;
/** Of codes with no station, those in countries with many stations are a little likelier. */
const COUNTRY_WEIGHT = 0.2;
/** `00-950` is written the Polish way, and so is less likely to be Finnish. */
const SPACING_POINTS = 3;
const MAX_AHEAD = 3;
/** Puts the readings that leave words unexplained below all others. */
const UNKNOWN_TOWN_COST = 1000;
/** Three digits are a whole code only in Iceland and the Faroes, and five are rarely part of a longer one. */
const USUALLY_PARTIAL = /^\d{3}$/;
const USUALLY_WHOLE = /^\d{5}$/;

const keyOf = (country: string, code: string): string => `postal:${country}:${code}`;
const pointsOf = ({ place, stations }: Candidate): readonly LatLon[] => (place ? [place] : stations);

function townOf({ place, stations }: Candidate): string {
  if (place) return place.town;
  const towns = stations.map((station) => station.city || station.nearTown || '').filter(Boolean);
  return towns.length > 0 ? mostCommon(towns) : '';
}

function describe(candidate: Candidate): Suggestion {
  const { code, country, stations, isArea } = candidate;
  return {
    key: keyOf(country, code),
    kind: 'postal',
    label: formatCode(code, country),
    detail: townOf(candidate),
    countryCode: country,
    ...middleOf(pointsOf(candidate)),
    stationCount: stations.length,
    ...(isArea && { postalArea: true }),
  };
}

/** The stations' positions by compact code. Within a code, those of one country lie together. */
function indexCodes(stations: readonly PricedStation[]): KeyIndex {
  const refsByCode = new Map<string, number[]>();
  const positions = stations.map((_, at) => at);
  for (const at of [...groupBy(positions, (one) => stations[one].countryCode).values()].flat()) {
    const { postalCode, countryCode } = stations[at];
    const code = postalCode && compactCode(postalCode, countryCode);
    if (code) addTo(refsByCode, code, at);
  }
  return buildKeyIndex(refsByCode);
}

export function createPostalIndex(
  stations: readonly PricedStation[],
  { postal, countries }: Gazetteer,
  cities: () => ModeIndex,
): ModeIndex {
  const { keys, refs } = indexCodes(stations);
  const perCountry = new Map<string, number>();
  for (const { countryCode } of stations) perCountry.set(countryCode, (perCountry.get(countryCode) ?? 0) + 1);

  function stationsWith(code: string, country: string): PricedStation[] {
    const { start, exactEnd } = keyRange(keys, code);
    const all = Array.from({ length: exactEnd - start }, (_, i) => stations[refs[start + i]]);
    return all.filter((station) => station.countryCode === country);
  }

  /** The codes of stations that equal the typed one or start with it. */
  function withStations(code: string, { near, country }: Scope): Candidate[] {
    const { start, exactEnd, end } = keyRange(keys, code);
    const found: Candidate[] = [];
    for (let i = start, next = i; i < end; i = next) {
      const { countryCode } = stations[refs[i]];
      const members: PricedStation[] = [];
      while (keys[next] === keys[i] && stations[refs[next]].countryCode === countryCode)
        members.push(stations[refs[next++]]);
      if (country && countryCode !== country) continue;
      const km = kmToClosest(near, members);
      if (i >= exactEnd && USUALLY_WHOLE.test(code) && !country && !(near && km < CLOSE_KM)) continue;
      const score =
        (i < exactEnd ? MATCH.exact : MATCH.prefix) + stationScore(members.length) + distanceScore(km);
      found.push({ code: keys[i], country: countryCode, stations: members, score });
    }
    return found;
  }

  /** Where the code lies in each country that writes codes so and has no station with it. */
  function withoutStations(code: string, scope: Scope, others: Candidate[]): Candidate[] {
    const { near } = scope;
    const isClose = (points: readonly LatLon[]): boolean => !!near && kmToClosest(near, points) < CLOSE_KM;
    const seemsPartial = USUALLY_PARTIAL.test(code) || others.some((other) => isClose(other.stations));
    const found = (scope.country ? [scope.country] : COUNTRY_CODES).flatMap((country): Candidate[] => {
      // A British, Irish or Maltese area is a name that people use by itself.
      const usable = isWholeCode(code, country) || (/^[A-Z]/.test(code) && areaOf(code, country) === code);
      if (!usable || stationsWith(code, country).length > 0) return [];
      const exact = postal.code(country, code);
      const place = exact ?? postal.area(country, areaOf(code, country));
      if (!place) return [];
      const match = seemsPartial && !isClose([place]) ? MATCH.inner : MATCH.exact;
      const doubt = exact ? 0 : AREA_COST + (postal.lacks(country, code) ? UNLISTED_COST : 0);
      const likelihood = COUNTRY_WEIGHT * stationScore(perCountry.get(country) ?? 0) - doubt;
      const score = match + likelihood + distanceScore(kmToClosest(near, [place]));
      return [{ code, country, stations: [], place, isArea: !exact, score }];
    });
    if (!others.some((other) => other.code !== code)) return found;
    // A dozen countries have four digits, and must not push the longer codes out of the list.
    return best(found, Infinity).map((c, at) =>
      at < MAX_AHEAD ? c : { ...c, score: c.score + MATCH.inner },
    );
  }

  function read({ code, country, town }: PostalReading, outer: Scope): Candidate[] {
    if (country && outer.country && country !== outer.country) return [];
    const scope = { ...outer, country: country ?? outer.country };
    const own = withStations(code, scope);
    const found = [...own, ...withoutStations(code, scope, own)];
    if (!town || found.length === 0) return found;

    const towns = cities().suggest(town, { ...scope, near: null, limit: 20 });
    const named = found.filter((candidate) => foldKey(townOf(candidate)).startsWith(foldKey(town)));
    const around = found.filter((candidate) =>
      towns.some(
        (t) => t.countryCode === candidate.country && distanceKm(t, pointsOf(candidate)[0]) < TOWN_KM,
      ),
    );
    const inTown = [...new Set([...named, ...around])];
    return inTown.length > 0 ? inTown : found.map((c) => ({ ...c, score: c.score - UNKNOWN_TOWN_COST }));
  }

  return {
    suggest(text, scope) {
      const found = postalReadings(text, countries).flatMap((reading) => read(reading, scope));
      for (const candidate of found) {
        const written = formatCode(candidate.code, candidate.country);
        if (written !== candidate.code && text.toUpperCase().includes(written))
          candidate.score += SPACING_POINTS;
      }
      const explained = found.filter(({ score }) => score > -UNKNOWN_TOWN_COST);
      const ranked = best(explained.length > 0 ? explained : found, Infinity);
      const distinct = [...groupBy(ranked, ({ country, code }) => country + code).values()].map(
        ([first]) => first,
      );
      // Each class of match is listed country by country.
      const classOf = ({ score }: Candidate): number => Math.round(score / MATCH.prefix);
      const listed = groupBy(
        distinct.slice(0, scope.limit),
        (candidate) => classOf(candidate) + candidate.country,
      );
      return [...listed.values()].flat().map(describe);
    },
    stationsOf: ({ key, countryCode }) => stationsWith(key.slice(keyOf(countryCode, '').length), countryCode),
  };
}
