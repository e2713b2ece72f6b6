import * as v from 'valibot';

import { hoursKnown, isOpenAt, minuteOfWeek } from './hours';
import { qualityOf } from './prices';
import { GAS_QUALITIES, hasPromotion } from './station';
import type { GasQuality, PricedStation } from './station';

const flag = v.fallback(v.boolean(), false);
const choices = v.fallback(v.array(v.string()), () => []);

/** A list passes a station that has any of its entries. An empty list filters nothing. */
export const FiltersSchema = v.object({
  gasQualities: v.fallback(v.array(v.picklist(GAS_QUALITIES)), () => []),
  openNow: flag,
  open24h: flag,
  hideBroken: flag,
  biomethaneOnly: flag,
  fuelCards: choices,
  paymentMethods: choices,
  promotionOnly: flag,
  /** Keeps the stations that fail a filter only because the fact is unknown. */
  includeUnknown: flag,
});
export type Filters = v.InferOutput<typeof FiltersSchema>;

export const NO_FILTERS: Filters = v.parse(FiltersSchema, {});

const FLAGS = ['openNow', 'open24h', 'hideBroken', 'biomethaneOnly', 'promotionOnly'] as const;
const LISTS = ['gasQualities', 'fuelCards', 'paymentMethods'] as const;

/** One thing that the driver can switch on: a flag, or an entry of a list. */
export type FilterChoice = { name: (typeof FLAGS)[number] } | { name: (typeof LISTS)[number]; value: string };

export function activeChoices(filters: Filters): FilterChoice[] {
  return [
    ...FLAGS.filter((name) => filters[name]).map((name) => ({ name })),
    ...LISTS.flatMap((name) => filters[name].map((value) => ({ name, value }))),
  ];
}

export function isChosen(filters: Filters, choice: FilterChoice): boolean {
  return 'value' in choice ? (filters[choice.name] as string[]).includes(choice.value) : filters[choice.name];
}

export function toggleChoice(filters: Filters, choice: FilterChoice): Filters {
  const chosen = isChosen(filters, choice);
  if (!('value' in choice)) return { ...filters, [choice.name]: !chosen };
  const others = filters[choice.name].filter((value) => value !== choice.value);
  return { ...filters, [choice.name]: chosen ? others : [...others, choice.value] };
}

/** `unknown` is a station that is hidden only because a filtered fact is unknown. */
export type Verdict = 'shown' | 'hidden' | 'unknown';
export type StationFilter = (station: PricedStation) => Verdict;

/** Answers null when the station's data does not say. */
type Test = (station: PricedStation) => boolean | null;

function offersAny(offered: readonly string[], wanted: readonly string[]): boolean | null {
  return offered.length === 0 ? null : wanted.some((entry) => offered.includes(entry));
}

/** The qualities that the station names, or that its prices imply. */
export function knownQualities(station: PricedStation): GasQuality[] {
  if (station.gasQualities.length > 0) return station.gasQualities;
  return GAS_QUALITIES.filter((quality) => station.prices.some((price) => qualityOf(price) === quality));
}

export function offersBiomethane(station: PricedStation): boolean | null {
  const { biomethanePercent: share, hasBiomethane, prices } = station;
  if (share || hasBiomethane || prices.some((price) => price.gasType === 'BIO_CNG')) return true;
  return share === 0 || hasBiomethane === false ? false : null;
}

/** The one filter behind the map and every list. */
export function createFilter(filters: Filters, now: Date): StationFilter {
  const { gasQualities, fuelCards, paymentMethods } = filters;
  const minute = minuteOfWeek(now);
  const tests: Test[] = [];
  if (filters.hideBroken) tests.push((s) => s.status !== 'broken');
  if (filters.promotionOnly) tests.push(hasPromotion);
  if (filters.open24h) tests.push((s) => (hoursKnown(s) ? s.open24h : null));
  if (filters.openNow) tests.push((s) => (hoursKnown(s) ? isOpenAt(s, minute) : null));
  if (filters.biomethaneOnly) tests.push(offersBiomethane);
  if (gasQualities.length > 0) tests.push((s) => offersAny(knownQualities(s), gasQualities));
  if (fuelCards.length > 0) tests.push((s) => offersAny(s.fuelCards, fuelCards));
  if (paymentMethods.length > 0) tests.push((s) => offersAny(s.paymentMethods, paymentMethods));
  const whenUnknown: Verdict = filters.includeUnknown ? 'shown' : 'unknown';

  return (station) => {
    let verdict: Verdict = 'shown';
    for (let i = 0; i < tests.length; i++) {
      const passed = tests[i](station);
      if (passed === false) return 'hidden';
      if (passed === null) verdict = whenUnknown;
    }
    return verdict;
  };
}

/** How many stations of a list the filters hide, and how many of those only for an unknown fact. */
export interface HiddenCount {
  total: number;
  unknown: number;
}

/** Filters a list of things that each carry a station, and adds what it drops to `hidden`. */
export function keepShown<T extends { station: PricedStation }>(
  items: readonly T[],
  filter: StationFilter,
  hidden: HiddenCount,
): T[] {
  return items.filter(({ station }) => {
    const verdict = filter(station);
    if (verdict !== 'shown') hidden.total++;
    if (verdict === 'unknown') hidden.unknown++;
    return verdict === 'shown';
  });
}
