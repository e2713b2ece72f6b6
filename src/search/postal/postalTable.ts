import type { LatLon } from '../../domain/geo';
import { lazy } from '../collections';
import { lowerBound } from '../text/keyIndex';

export interface PostalPlace extends LatLon {
  town: string;
}

/** The centres of postal areas, and on the backend those of the codes too. */
export interface PostalTable {
  code(country: string, code: string): PostalPlace | null;
  area(country: string, area: string): PostalPlace | null;
}

export type PostalRowKind = keyof PostalTable;

function rowKey(kind: PostalRowKind, country: string, code: string): string {
  return `${country}${code}${kind === 'area' ? '*' : ''}\t`;
}

export function postalRow(kind: PostalRowKind, country: string, code: string, place: PostalPlace): string {
  return rowKey(kind, country, code) + [place.lat.toFixed(3), place.lon.toFixed(3), place.town].join('\t');
}

/** `text` holds sorted lines made by `postalRow`. */
export function readPostalTable(text: string): PostalTable {
  const lines = lazy(() => text.split('\n'));
  const finder = (kind: PostalRowKind) => (country: string, code: string) => {
    const key = rowKey(kind, country, code);
    const line: string | undefined = lines()[lowerBound(lines(), key)];
    if (!line?.startsWith(key)) return null;
    const [, lat, lon, town] = line.split('\t');
    return { lat: Number(lat), lon: Number(lon), town };
  };
  return { code: finder('code'), area: finder('area') };
}
