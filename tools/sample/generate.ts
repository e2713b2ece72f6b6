import { milliseconds } from 'date-fns/milliseconds';

import { countryCurrency, priceCap } from '../../src/domain/currencies';
import type { Credit } from '../../src/domain/dataset';
import { RADIANS } from '../../src/domain/geo';
import { PAYMENT_METHODS } from '../../src/domain/station';
import type { Price, Station } from '../../src/domain/station';
import { europeanTowns } from '../places/towns';
import type { Town } from '../places/towns';
import { inventMotorway, inventPostalCode, inventStreet } from './address';
import { GASES, HOURS, PRICE_AGES, PROMOTIONS, STATUS_TURNS } from './offers';
import { seededRandom } from './random';
import type { Random } from './random';

export interface SampleOptions {
  count?: number;
  seed?: number;
  /** The sample's date, from which prices and statuses take their ages. */
  now?: Date;
}

export interface Sample {
  stations: Station[];
  prices: Price[];
  credits: Credit[];
}

const CREDIT: Credit = { id: 'sample', name: 'Invented sample stations', licence: 'Not real data' };
const OPERATORS = ['Example Gas', 'Fictional Fuels', 'Imaginary Energy', 'Make-Believe Methane'];
const FUEL_CARDS = ['DKV', 'UTA', 'Routex', 'Eurowag'];
const SPREAD_DEGREES = 0.03;

/** One town for each station: the largest towns, with more stations the larger they are. */
function sitesFor(count: number): Town[] {
  const towns = europeanTowns()
    .filter((town) => !town.district)
    .sort((a, b) => b.population - a.population || a.id - b.id);
  const sites: Town[] = [];
  for (let i = 0; sites.length < count; i++) {
    const town = towns[i % towns.length];
    const share = Math.min(6, 1 + Math.floor(town.population / 200_000), count - sites.length);
    sites.push(...Array<Town>(share).fill(town));
  }
  return sites;
}

function inTurn<T>(items: readonly T[], index: number): T {
  return items[index % items.length];
}

function daysBefore(now: Date, days: number): string {
  return new Date(now.getTime() - milliseconds({ days })).toISOString();
}

function inventStation(index: number, town: Town, random: Random, now: Date): Station {
  const near = (degrees: number, scale: number): number =>
    Number((degrees + (random.next() * 2 - 1) * SPREAD_DEGREES * scale).toFixed(6));
  const status = inTurn(STATUS_TURNS, index);
  const gas = inTurn(GASES, index);
  const hasAddress = random.chance(0.94);
  return {
    id: `SAMPLE-${index + 1}`,
    name: `Sample Station ${index + 1}`,
    operator: random.pick(OPERATORS),
    street: hasAddress ? inventStreet(town, random) : '',
    postalCode: hasAddress ? inventPostalCode(town, random) : '',
    city: hasAddress ? town.name : '',
    ...(!hasAddress && { nearTown: town.name }),
    countryCode: town.countryCode,
    motorway: null,
    ...(random.chance(0.1) && inventMotorway(town, random)),
    lat: near(town.lat, 1),
    lon: near(town.lon, 1 / Math.cos(town.lat * RADIANS)),
    // The UK keeps 020 7946 0000 to 0999 for fiction, so these numbers reach nobody.
    phone: random.chance(0.7) ? `+44 20 7946 0${String(index % 1000).padStart(3, '0')}` : null,
    ...inTurn(HOURS, index),
    gasQualities: [...gas.qualities],
    biomethanePercent: gas.types.includes('BIO_CNG') ? 100 : random.pick([null, null, null, null, 0, 20]),
    paymentMethods: PAYMENT_METHODS.filter(() => random.chance(0.5)),
    fuelCards: FUEL_CARDS.filter(() => random.chance(0.25)),
    status,
    statusUpdatedAt: status === 'unknown' ? null : daysBefore(now, random.integer(0, 20)),
    promotion: inTurn(PROMOTIONS, index),
    updatedAt: now.toISOString(),
    sources: [CREDIT.id],
  };
}

function inventPrices(index: number, station: Station, random: Random, now: Date): Price[] {
  const age = inTurn(PRICE_AGES, index);
  if (age === null) return [];
  const currency = countryCurrency(station.countryCode);
  return inTurn(GASES, index).types.map((gasType) => ({
    stationId: station.id,
    gasType,
    amount: Number((priceCap(currency) * (0.11 + random.next() * 0.08)).toPrecision(4)),
    currency,
    unit: 'kg',
    reportedAt: daysBefore(now, age),
  }));
}

/** Invented stations at real towns. The same options always give the same sample. */
export function generateSample({ count = 3000, seed = 1, now = new Date() }: SampleOptions = {}): Sample {
  const random = seededRandom(seed);
  const stations = sitesFor(count).map((town, index) => inventStation(index, town, random, now));
  const prices = stations.flatMap((station, index) => inventPrices(index, station, random, now));
  return { stations, prices, credits: [CREDIT] };
}
