import type { LatLon } from '../../domain/geo';
import { lazy } from '../collections';
import { lowerBound } from '../text/keyIndex';
import { isUnmarked } from './codeMarks';
import { areaOf } from './postalCode';

export interface PostalPlace extends LatLon {
  town: string;
}

/** The centres of postal areas, and on the backend those of the codes too. */
export interface PostalTable {
  code(country: string, code: string): PostalPlace | null;
  area(country: string, area: string): PostalPlace | null;
  /** True when the code's area is known and has no such code. */
  lacks(country: string, code: string): boolean;
}

export type PostalRowKind = 'code' | 'area';

function rowKey(kind: PostalRowKind, country: string, code: string): string {
  return `${country}${code}${kind === 'area' ? '*' : ''}\t`;
}

/** An area's row ends with its `markCodes`. */
export function postalRow(
  kind: PostalRowKind,
  country: string,
  code: string,
  place: PostalPlace,
  marks = '',
): string {
  return (
    rowKey(kind, country, code) + [place.lat.toFixed(3), place.lon.toFixed(3), place.town, marks].join('\t')
  );
}

/** `text` holds sorted lines made by `postalRow`. */
export function readPostalTable(text: string): PostalTable {
  const lines = lazy(() => text.split('\n'));

  function fieldsOf(kind: PostalRowKind, country: string, code: string): string[] {
    const key = rowKey(kind, country, code);
    const line: string | undefined = lines()[lowerBound(lines(), key)];
    return line?.startsWith(key) ? line.split('\t') : [];
  }

  const finder = (kind: PostalRowKind) => (country: string, code: string) => {
    const [key, lat, lon, town] = fieldsOf(kind, country, code);
    return key ? { lat: Number(lat), lon: Number(lon), town } : null;
  };
  return {
    code: finder('code'),
    area: finder('area'),
    lacks(country, code) {
      const [, , , , marks] = fieldsOf('area', country, areaOf(code, country));
      return !!marks && isUnmarked(marks, code);
    },
  };
}
