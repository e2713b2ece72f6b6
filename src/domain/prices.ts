import { milliseconds } from 'date-fns/milliseconds';

import { countryCurrency } from './currencies';
import type { GasQuality, Price, PricedStation } from './station';

const OLD_AFTER_MS = milliseconds({ days: 30 });

export function isOldPrice(price: Price, now: Date): boolean {
  return now.getTime() - Date.parse(price.reportedAt) > OLD_AFTER_MS;
}

/** The quality that a price is for. LCNG and bio-CNG prices do not say. */
export function qualityOf({ gasType }: Price): GasQuality | null {
  if (gasType === 'CNG_H') return 'H';
  return gasType === 'CNG_L' ? 'L' : null;
}

/** The price for pins and cards: the lowest of the wanted qualities, a current one before an old one. */
export function headlinePrice(
  station: PricedStation,
  wanted: readonly GasQuality[],
  now: Date,
): Price | null {
  let best: Price | null = null;
  for (const price of station.prices) {
    const quality = qualityOf(price);
    if (quality && wanted.length > 0 && !wanted.includes(quality)) continue;
    const order = best && (+isOldPrice(price, now) - +isOldPrice(best, now) || price.amount - best.amount);
    if (order === null || order < 0) best = price;
  }
  return best;
}

export function stationCurrency(station: Pick<PricedStation, 'prices' | 'countryCode'>): string {
  return station.prices[0]?.currency ?? countryCurrency(station.countryCode);
}
