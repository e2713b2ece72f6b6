import * as v from 'valibot';

import { LatitudeSchema, LongitudeSchema } from './geo';

export const STATUSES = ['working', 'broken', 'limited', 'unknown'] as const;
export const GAS_TYPES = ['CNG_H', 'CNG_L', 'LCNG', 'BIO_CNG'] as const;
export const GAS_QUALITIES = ['H', 'L'] as const;
/** The payment methods that the app translates. Any other is shown as the data spells it. */
export const PAYMENT_METHODS = ['cash', 'credit_card', 'debit_card', 'contactless', 'app'] as const;

export type Status = (typeof STATUSES)[number];
export type GasType = (typeof GAS_TYPES)[number];
export type GasQuality = (typeof GAS_QUALITIES)[number];

export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Invalid timestamp'),
);
export const CountryCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
export const StationIdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));

const text = v.optional(v.string(), '');
const textList = v.optional(v.array(v.string()), () => []);
const localizedText = v.record(v.string(), v.string());
const clockTime = v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));

/** Day 0 is Sunday. An interval that closes at or before its opening time ends on the next day. */
const OpeningIntervalSchema = v.object({
  day: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6)),
  open: clockTime,
  close: clockTime,
});
export type OpeningInterval = v.InferOutput<typeof OpeningIntervalSchema>;

/** A missing field means that the fact is unknown, and is filled with its empty value. */
export const StationSchema = v.object({
  id: StationIdSchema,
  name: v.string(),
  operator: text,
  street: text,
  postalCode: text,
  city: text,
  countryCode: CountryCodeSchema,
  /** One or more codes joined with `;`. */
  motorway: v.nullish(v.string(), null),
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  phone: v.nullish(v.string(), null),
  openingHours: v.optional(localizedText, () => ({})),
  hoursStructured: v.optional(v.array(OpeningIntervalSchema), () => []),
  open24h: v.optional(v.boolean(), false),
  gasQualities: v.optional(v.array(v.picklist(GAS_QUALITIES)), () => []),
  biomethanePercent: v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(100)), null),
  paymentMethods: textList,
  fuelCards: textList,
  status: v.optional(v.picklist(STATUSES), 'unknown'),
  statusUpdatedAt: v.nullish(TimestampSchema, null),
  promotion: v.nullish(localizedText, null),
  updatedAt: v.nullish(TimestampSchema, null),
  /** Ids of the dataset's credits. */
  sources: v.optional(v.array(v.string())),
  /** The closest town, for a station with no city. */
  nearTown: v.optional(v.string()),
  motorwayDirection: v.optional(v.string()),
  motorwayKm: v.optional(v.number()),
  hasBiomethane: v.optional(v.boolean()),
  /** Its source puts it inside one city and names another, far away. */
  positionInDoubt: v.optional(v.boolean()),
});
export type Station = v.InferOutput<typeof StationSchema>;

export const PriceSchema = v.object({
  stationId: StationIdSchema,
  gasType: v.picklist(GAS_TYPES),
  amount: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  unit: v.optional(v.literal('kg'), 'kg'),
  reportedAt: TimestampSchema,
});
export type Price = v.InferOutput<typeof PriceSchema>;

/** A station as the app holds it in memory. */
export type PricedStation = Station & { prices: Price[] };

export function motorwayCodes(station: Pick<Station, 'motorway'>): string[] {
  return station.motorway ? station.motorway.split(';') : [];
}

export function hasPromotion(station: Pick<Station, 'promotion'>): boolean {
  return station.promotion !== null && Object.values(station.promotion).some(Boolean);
}
