import type { LatLon } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import { groupBy } from '../collections';
import { trailingCountry } from '../countryNames';
import type { Gazetteer } from '../gazetteer';
import type { ModeIndex } from '../modeIndex';
import { best, closestTo, distanceScore, kmToClosest, middleOf, stationScore } from '../ranking';
import type { Suggestion } from '../suggestion';
import { foldKey } from '../text/fold';
import { nearestTown } from '../towns/nearestTown';
import { countryOf } from '../towns/townTable';
import type { MotorwayGroup } from '../types';
import { compareCodes, continues, formatMotorway, motorwayText, readCodes } from './motorwayCode';
import type { MotorwayCode } from './motorwayCode';

export interface MotorwayIndex extends ModeIndex {
  groups(near: LatLon | null): MotorwayGroup[];
}

interface Motorway {
  code: MotorwayCode;
  stations: PricedStation[];
  suggestion: Suggestion;
}

const HOME_KM = 50;
const HOME_POINTS = 10;

function collectMotorways(stations: readonly PricedStation[]): Motorway[] {
  const stops = stations.flatMap((station) =>
    (station.motorway ? readCodes(motorwayText(station.motorway)) : []).map((code) => {
      const label = formatMotorway(code, station.countryCode);
      return { station, code, label, key: `motorway:${station.countryCode}:${label}` };
    }),
  );
  return [...groupBy(stops, ({ key }) => key).values()]
    .map((same): Motorway => {
      const { code, key, label, station } = same[0];
      const members = [...new Set(same.map((stop) => stop.station))];
      const facts = { countryCode: station.countryCode, ...middleOf(members), stationCount: members.length };
      return { code, stations: members, suggestion: { key, kind: 'motorway', label, detail: '', ...facts } };
    })
    .sort((a, b) => compareCodes(a.code, b.code));
}

export function createMotorwayIndex(stations: readonly PricedStation[], gazetteer: Gazetteer): MotorwayIndex {
  const motorways = collectMotorways(stations);

  function countryAt(point: LatLon | null): string | undefined {
    if (!point) return undefined;
    const town = nearestTown(gazetteer.towns, point, HOME_KM);
    return town === null ? closestTo(point, stations)?.countryCode : countryOf(gazetteer.towns, town);
  }

  /** The driver's country, then the others by the distance to their closest motorway station. */
  function byCountry(list: Motorway[], near: LatLon | null): MotorwayGroup[] {
    const home = countryAt(near);
    return [...groupBy(list, ({ suggestion }) => suggestion.countryCode)]
      .map(([countryCode, members]) => ({
        countryCode,
        members,
        km:
          countryCode === home
            ? -1
            : kmToClosest(
                near,
                members.flatMap((motorway) => motorway.stations),
              ),
      }))
      .sort((a, b) => a.km - b.km || (a.countryCode < b.countryCode ? -1 : 1))
      .map(({ countryCode, members }) => ({ countryCode, motorways: members.map((m) => m.suggestion) }));
  }

  return {
    groups: (near) => byCountry(motorways, near),

    suggest(typed, { near, country, limit, finished }) {
      const words = motorwayText(typed).split(' ');
      const named = trailingCountry(words, gazetteer.countries);
      const text = (named ? words.slice(0, -named.length) : words).join(' ');
      const inScope = motorways.filter(({ suggestion: { countryCode } }) =>
        [country, named?.country].every((wanted) => !wanted || wanted === countryCode),
      );
      const [wanted] = readCodes(text);
      const listed = (fits: (code: MotorwayCode) => boolean): Suggestion[] =>
        byCountry(
          inScope.filter(({ code }) => fits(code)),
          near,
        ).flatMap((group) => group.motorways);
      // The word for "motorway" alone leaves no text, and starts every code.
      if (!wanted)
        return foldKey(typed) ? listed(({ letters }) => letters.startsWith(text)).slice(0, limit) : [];

      const home = countryAt(near);
      const scored = inScope
        .filter(
          ({ code }) => compareCodes(code, { ...wanted, letters: wanted.letters || code.letters }) === 0,
        )
        .map(({ suggestion, stations: members }) => ({
          suggestion,
          score:
            (suggestion.countryCode === home ? HOME_POINTS : 0) +
            stationScore(members.length) +
            distanceScore(kmToClosest(near, members)),
        }));
      const exact = best(scored, limit).map(({ suggestion }) => suggestion);
      // A longer code never comes first, since the first suggestion may be taken unseen.
      if (finished || exact.length === 0) return exact;
      return [...exact, ...listed((code) => continues(code, wanted))].slice(0, limit);
    },

    stationsOf: ({ key }) => motorways.find(({ suggestion }) => suggestion.key === key)?.stations ?? [],
  };
}
