import * as v from 'valibot';

import { PriceSchema, StationSchema } from '../src/domain/station';

let serial = 0;

/** An invented station with its prices; every field not given is unknown. */
export function station({ prices = [], ...fields } = {}) {
  const base = v.parse(StationSchema, {
    id: `T-${++serial}`,
    name: `Test station ${serial}`,
    countryCode: 'IT',
    lat: 45.46,
    lon: 9.19,
    ...fields,
  });
  const defaults = {
    stationId: base.id,
    gasType: 'CNG_H',
    currency: 'EUR',
    reportedAt: '2027-01-01T08:00:00Z',
  };
  return { ...base, prices: prices.map((price) => v.parse(PriceSchema, { ...defaults, ...price })) };
}

/** The same hours on each of the given days; all week by default. */
export function hours(open, close, days = [0, 1, 2, 3, 4, 5, 6]) {
  return days.map((day) => ({ day, open, close }));
}
