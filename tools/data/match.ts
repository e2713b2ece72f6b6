import { distanceKm } from '../../src/domain/geo';
import type { LatLon } from '../../src/domain/geo';
import { indexPoints } from './nearby';
import type { ReportProblem, Source, SourceRecord } from './records';
import { RANKED_SOURCES } from './sources/catalogue';

const SAME_STATION_KM = 0.15;
const REQUIRED = ['countryCode', 'lat', 'lon'] as const;

/** The records about one station. The id is that of the highest-ranking source that lists it. */
export interface Match {
  id: string;
  /** From the weakest to the strongest. */
  records: SourceRecord[];
}

/** All records with one id: the one that lists the station, then its corrections. */
interface Listing extends Match {
  source: Source;
  positions: LatLon[];
}

function positionOf({ fields: { lat, lon } }: SourceRecord): LatLon[] {
  return lat === undefined || lon === undefined ? [] : [{ lat, lon }];
}

function isWhole({ fields }: SourceRecord): boolean {
  return REQUIRED.every((field) => fields[field] !== undefined);
}

/** By rank. Within a source a partial row beats a whole one, and then the newer, the undated, the later row. */
function weakestFirst(a: SourceRecord, b: SourceRecord): number {
  const time = ({ fields }: SourceRecord): number =>
    fields.updatedAt ? Date.parse(fields.updatedAt) : Number.MAX_VALUE;
  return (
    RANKED_SOURCES.indexOf(b.source) - RANKED_SOURCES.indexOf(a.source) ||
    +isWhole(b) - +isWhole(a) ||
    time(a) - time(b)
  );
}

/** Two whole rows of one file, far apart, are a mistyped id and not a correction. */
function clashes(a: SourceRecord, b: SourceRecord): boolean {
  return (
    a.where.file === b.where.file &&
    isWhole(a) &&
    isWhole(b) &&
    distanceKm(positionOf(a)[0], positionOf(b)[0]) > SAME_STATION_KM
  );
}

function groupById(records: readonly SourceRecord[], report: ReportProblem): Listing[] {
  const byId = new Map<string, SourceRecord[]>();
  for (const record of records) {
    const group = byId.get(record.id) ?? [];
    byId.set(record.id, group);
    const twin = group.find((other) => clashes(other, record));
    if (twin)
      report(
        record.where,
        `line ${twin.where.line} has the id ${record.id} for another place; the row is left out`,
      );
    else group.push(record);
  }
  return [...byId].flatMap(([id, group]) => {
    const first = group.sort(weakestFirst).find(isWhole);
    if (first) return { id, source: first.source, records: group, positions: group.flatMap(positionOf) };
    for (const { where, fields } of group) {
      const missing = REQUIRED.filter((field) => fields[field] === undefined).join(', ');
      report(where, `no station has the id ${id}, and a new one needs ${missing}; the row is left out`);
    }
    return [];
  });
}

/** Pairs one source's listings with stations of higher sources, the closest pair first and each at most once. */
function absorb(stations: Listing[], listings: Listing[]): Listing[] {
  const findStations = indexPoints(
    stations.flatMap((station) => station.positions.map((position) => ({ ...position, station }))),
  );
  const pairs = listings.flatMap((listing) =>
    listing.positions.flatMap((position) =>
      findStations(position, SAME_STATION_KM).map(({ item, km }) => ({ listing, station: item.station, km })),
    ),
  );
  const paired = new Set<Listing>();
  for (const { listing, station } of pairs.sort((a, b) => a.km - b.km)) {
    if (paired.has(listing) || paired.has(station)) continue;
    paired.add(listing).add(station);
    station.records = [...listing.records, ...station.records].sort(weakestFirst);
  }
  return [...stations, ...listings.filter((listing) => !paired.has(listing))];
}

/** Decides which records are about the same station: by id, and across sources by distance. */
export function matchRecords(records: readonly SourceRecord[], report: ReportProblem): Match[] {
  const listings = groupById(records, report);
  return RANKED_SOURCES.reduce<Listing[]>(
    (stations, source) =>
      absorb(
        stations,
        listings.filter((listing) => listing.source === source),
      ),
    [],
  );
}
