import type { GasType } from '../../../src/domain/station';
import { attempt, BadValue } from '../records';
import type { Location, ReportProblem, SourcePrice } from '../records';
import type { SourceFile } from './files';
import { readMimitRows } from './mimitRows';
import { readNumber, readTimestamp } from './values';
import type { DateHabits } from './values';

export const ITALIAN_DATES: DateHabits = { timeZone: 'Europe/Rome', dayFirst: true };

const COLUMNS = ['idImpianto', 'descCarburante', 'prezzo', 'isSelf', 'dtComu'];
const GAS_TYPES_BY_FUEL = new Map<string, GasType>([
  ['metano', 'CNG_H'],
  ['l-gnc', 'LCNG'],
]);
const MENTIONS_GAS = new RegExp([...GAS_TYPES_BY_FUEL.keys()].join('|'), 'i');

/** What a station sells, by the price file. A gas type stays known when its price cannot be read. */
export interface Offer {
  where: Location;
  gasTypes: GasType[];
  /** Self-service prices first, since the first of two equally new prices wins. */
  prices: SourcePrice[];
}

/** The CNG offers in the ministry's price file, by the ministry's station id. */
export function readMimitPrices(file: SourceFile, report: ReportProblem): Map<string, Offer> {
  const offers = new Map<string, Offer>();
  for (const { where, cells } of readMimitRows(file, COLUMNS, (line) => MENTIONS_GAS.test(line)).rows) {
    const [id, fuel = '', amount, isSelf, time] = cells;
    const gasType = GAS_TYPES_BY_FUEL.get(fuel.toLowerCase());
    if (!gasType) continue;
    const offer = offers.get(id) ?? { where, gasTypes: [], prices: [] };
    offers.set(id, offer);
    offer.gasTypes.push(gasType);

    const read = (): SourcePrice => {
      if (cells.length !== COLUMNS.length)
        throw new BadValue(`the row has ${cells.length} fields, not ${COLUMNS.length}`);
      const reportedAt = readTimestamp(time, 'dtComu', ITALIAN_DATES);
      return { gasType, amount: readNumber(amount, 'prezzo'), currency: 'EUR', reportedAt };
    };
    const price = attempt(read, where, report, 'the price is left out');
    if (price) offer.prices[isSelf === '1' ? 'unshift' : 'push'](price);
  }
  return offers;
}
