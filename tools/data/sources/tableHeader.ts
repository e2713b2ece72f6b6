import { GAS_TYPES } from '../../../src/domain/station';
import { BadFile } from '../records';
import type { ReportProblem } from '../records';
import { FIELD_COLUMNS } from './tableColumns';
import type { Row } from './tableRows';
import { keyOf, quoted } from './values';

export const PROMOTION_PREFIX = 'promotion_';

const COLUMN_NAMES = [
  ...['id', 'countryCode', 'lat', 'lon', 'currency', 'priceReportedAt', 'statusUpdatedAt', 'updatedAt'],
  ...Object.keys(FIELD_COLUMNS),
  ...GAS_TYPES.map((gasType) => `price_${gasType}`),
];

const COLUMNS_BY_KEY = new Map([
  ...COLUMN_NAMES.map((name) => [keyOf(name), name] as const),
  ...Object.entries({
    latitude: 'lat',
    longitude: 'lon',
    lng: 'lon',
    country: 'countryCode',
    postcode: 'postalCode',
  }),
]);

function columnName(heading: string): string | undefined {
  const key = keyOf(heading);
  const language = /^promotion([a-z]{2})$/.exec(key)?.[1];
  return language ? PROMOTION_PREFIX + language : COLUMNS_BY_KEY.get(key);
}

/** The format's name for each heading, or undefined for a column that the build does not read. */
export function readColumnNames({ cells, where }: Row, report: ReportProblem): (string | undefined)[] {
  const names = cells.map(columnName);
  names.forEach((name, index) => {
    if (name && names.indexOf(name) < index) throw new BadFile(where, `has two columns for ${name}`);
    if (!name && cells[index])
      report(where, `the column ${quoted(cells[index])} is not known; it is left out`);
  });
  return names;
}
