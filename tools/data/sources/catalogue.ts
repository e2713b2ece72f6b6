import type { Source } from '../records';

const OSM_CREDIT = { id: 'osm', name: '© OpenStreetMap contributors', licence: 'ODbL 1.0' };

/** In order of rank: of two sources, the earlier gives the id and wins a conflict. */
export const SOURCES = {
  operator: {
    label: "Operator's tables",
    credit: { id: 'operator', name: 'CNG Station Finder', licence: "The operator's own data" },
  },
  mimit: {
    label: 'Italian ministry',
    credit: { id: 'mimit', name: 'Ministero delle Imprese e del Made in Italy', licence: 'IODL 2.0' },
  },
  spain: {
    label: 'Spanish government',
    credit: {
      id: 'spain',
      name: 'Gobierno de España, precios de carburantes',
      licence: 'Spanish public-sector reuse terms',
    },
  },
  osmTable: { label: 'OpenStreetMap table', credit: OSM_CREDIT },
  osm: { label: 'OpenStreetMap GPX', credit: OSM_CREDIT },
} satisfies Record<string, Source>;

export const RANKED_SOURCES: Source[] = Object.values(SOURCES);

/** The table format has no place for a credit, so open data in that format is known by its file's name. */
const OPEN_TABLES = new Map<string, Source>([
  ['spain', SOURCES.spain],
  ['germany-france', SOURCES.osmTable],
]);

export function sourceOfTable(stem: string): Source {
  return OPEN_TABLES.get(stem) ?? SOURCES.operator;
}
