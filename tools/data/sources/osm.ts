import type { LatLon } from '../../../src/domain/geo';
import { readHoursWithLostSemicolons } from '../hours';
import { attempt, knownFields } from '../records';
import type { Fields, Location, ReportProblem, SourceRecord } from '../records';
import { fuelCardName, paymentMethodId } from '../tidy/payment';
import { SOURCES } from './catalogue';
import type { SourceFile } from './files';
import { readGpx } from './gpx';
import { countryOfFile } from './osmCountry';
import { checkLengths, cleanText, readPhone, readPosition, readTimestamp } from './values';

type Tags = Record<string, string | undefined>;

const CNG_KEY = 'fuel:cng';
const NUMBER_BEFORE_STREET = ['FR', 'GB', 'GG', 'GI', 'IE', 'IM', 'JE', 'LU', 'MC', 'MT'];

function readTags(description: string): Tags {
  const pairs = cleanText(description).split(/; ?(?=[^\s=;]+=)/);
  return Object.fromEntries(
    pairs.map((pair) => {
      const [key, ...value] = pair.split('=');
      return [key, value.join('=').replace(/[; ]+$/, '') || undefined];
    }),
  );
}

function isOffered(value: string | undefined): boolean {
  return value === 'yes' || value === 'only';
}

function streetOf(tags: Tags, countryCode: string): string | undefined {
  const street = tags['addr:street'] ?? tags['contact:street'] ?? tags['addr:place'];
  const number = tags['addr:housenumber'];
  // With no street, a house number says nothing, unless the mapper wrote a description into it.
  if (!street)
    return (
      tags['addr:full'] ?? tags['addr:housename'] ?? (/\p{L}{4}/u.test(number ?? '') ? number : undefined)
    );
  if (!number) return street;
  return NUMBER_BEFORE_STREET.includes(countryCode) ? `${number} ${street}` : `${street} ${number}`;
}

/** The names that `nameOf` knows among the accepted `payment:*` keys. */
function accepted(tags: Tags, nameOf: (key: string) => string | undefined): string[] {
  const names = Object.keys(tags)
    .filter((key) => key.startsWith('payment:') && isOffered(tags[key]))
    .flatMap((key) => nameOf(key.slice('payment:'.length)) ?? []);
  return [...new Set(names)].sort();
}

function fieldsOf(tags: Tags, countryCode: string, where: Location, report: ReportProblem): Fields {
  const phone = tags.phone ?? tags['contact:phone'] ?? tags.mobile;
  const hours = tags['opening_hours:cng'] ?? tags.opening_hours;
  const biogas = tags['fuel:biogas'];
  return {
    ...knownFields({
      name: tags.name ?? tags.brand,
      operator: tags.operator ?? tags.brand,
      street: streetOf(tags, countryCode),
      postalCode: tags['addr:postcode'],
      city: tags['addr:city'],
      countryCode,
      phone: phone && attempt(() => readPhone(phone), where, report, 'it is left out'),
      paymentMethods: accepted(tags, paymentMethodId),
      fuelCards: accepted(tags, fuelCardName),
      hasBiomethane: biogas === 'no' ? false : isOffered(biogas) || undefined,
    }),
    ...(hours && attempt(() => readHoursWithLostSemicolons(hours), where, report, 'the hours are unknown')),
  };
}

/** Older files carry no ids, and there the position is all that stays the same between builds. */
function idOf({ id = '' }: Tags, { lat, lon }: LatLon): string {
  return /^(node|way|relation)\/\d{1,20}$/.test(id) ? `osm-${id.replace('/', '-')}` : `osm-${lat}_${lon}`;
}

/** Reads the public CNG stations from a country's GPX file of OpenStreetMap fuel stations. */
export function readOsm(file: SourceFile, report: ReportProblem): SourceRecord[] {
  const countryCode = countryOfFile(file);
  const { metadata, waypoints } = readGpx(file, CNG_KEY);
  const stamp = /"timestamp_osm_base":\s*"([^"]+)"/.exec(metadata)?.[1];
  const readStamp = (text: string): string =>
    readTimestamp(text, 'the date', { timeZone: 'UTC', dayFirst: false });
  const updatedAt = stamp && attempt(() => readStamp(stamp), file, report, 'the stations have no date');

  return waypoints.flatMap(({ where, lat, lon, description }) => {
    const tags = readTags(description);
    if (!isOffered(tags[CNG_KEY]) || tags.access === 'private' || tags.access === 'no') return [];
    const read = (): SourceRecord => {
      checkLengths(Object.values(tags));
      const position = readPosition(lat, lon);
      const fields = { ...fieldsOf(tags, countryCode, where, report), ...position, updatedAt };
      return { id: idOf(tags, position), source: SOURCES.osm, where, fields, prices: [] };
    };
    return attempt(read, where, report, 'the waypoint is left out') ?? [];
  });
}
