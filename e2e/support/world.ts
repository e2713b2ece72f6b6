import { hours, station } from '../../test/stations';

/** The device's position in the browser tests. */
export const MILAN = { lat: 45.4642, lon: 9.19 };
export const BOLOGNA = { lat: 44.4938, lon: 11.3387 };

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const price = (amount, days = 2) => [{ amount, reportedAt: daysAgo(days) }];
const northOfMilan = (km) => ({ lat: MILAN.lat + km / 111.195, lon: MILAN.lon, city: 'Milano' });
/** A point on the one road of this world, from 0 at Milan to 1 at Bologna. */
export const onRoad = (share) => ({
  lat: MILAN.lat + (BOLOGNA.lat - MILAN.lat) * share,
  lon: MILAN.lon + (BOLOGNA.lon - MILAN.lon) * share,
});

/** Invented stations. The first five lie within 25 km of Milan, nearest first. */
export const STATIONS = [
  {
    name: 'Daytime Gas',
    ...northOfMilan(6),
    operator: 'Example Gas',
    street: 'Viale Europa 12',
    postalCode: '20161',
    phone: '+39 02 0000 0000',
    status: 'working',
    statusUpdatedAt: '2026-12-30T09:30:00Z',
    hoursStructured: hours('08:00', '20:00'),
    openingHours: { en: 'Mon–Sun 08:00–20:00', fr: 'lun.–dim. 08:00–20:00' },
    gasQualities: ['H'],
    biomethanePercent: 40,
    paymentMethods: ['cash', 'credit_card'],
    fuelCards: ['DKV', 'UTA'],
    promotion: { en: 'Free coffee with every fill' },
    sources: ['test'],
    prices: price(1.259),
  },
  { name: 'Broken Pump', ...northOfMilan(-12), status: 'broken', open24h: true, prices: price(1.399, 45) },
  { name: 'Night Owl', ...northOfMilan(19), status: 'working', open24h: true, prices: price(1.499) },
  { name: 'Half Pressure', lat: MILAN.lat, lon: 8.93, city: 'Cisliano', status: 'limited', open24h: true },
  { name: 'Nothing Known', lat: 45.55, lon: 9.45, nearTown: 'Gessate', positionInDoubt: true },
  {
    name: 'Piacenza Rest',
    ...onRoad(0.3),
    motorway: 'A1',
    motorwayDirection: 'Bologna',
    motorwayKm: 58,
    prices: price(1.549),
  },
  { name: 'Parma Rest', ...onRoad(0.55), motorway: 'A1;A15', prices: price(1.579) },
  {
    name: 'Modena Emilia',
    ...onRoad(0.82),
    street: 'Via Emilia 40',
    postalCode: '41121',
    city: 'Modena',
    prices: price(1.449),
  },
  {
    name: 'Rimini Emilia',
    lat: 44.07,
    lon: 12.54,
    street: 'Via Emilia 7',
    postalCode: '47921',
    city: 'Rimini',
    motorway: 'A14',
  },
  {
    name: 'Elbe Gas',
    lat: 51.05,
    lon: 13.72,
    countryCode: 'DE',
    postalCode: '01067',
    city: 'Dresden',
    motorway: 'A4',
  },
  ...Array.from({ length: 30 }, (_, i) => ({
    name: `Roma ${i + 1}`,
    lat: 41.9 + i / 500,
    lon: 12.5,
    city: 'Roma',
  })),
].map((fields) => station({ id: fields.name.replaceAll(' ', '-'), ...fields }));

export const AROUND_MILAN = STATIONS.slice(0, 5).map(({ name }) => name);

export function datasetOf(stations, fields = {}) {
  return {
    stations,
    prices: stations.flatMap(({ prices }) => prices),
    credits: [{ id: 'test', name: 'Test register', licence: 'CC0' }],
    generatedAt: daysAgo(1),
    sample: false,
    ...fields,
  };
}

/** Postal codes that no station has. */
export const POSTAL_TABLE = 'IT\t41122\tModena Est\t44.64\t10.96\nIT\t41126\tModena Sud\t44.60\t10.90\n';
