import { priceCap } from './currencies';
import { reportProblem } from './report';
import type { Report, ReportProblem } from './report';
import type { GasType } from './station';

export interface ReportForm {
  gasType: GasType;
  price: string;
  status: Report['status'];
  comment: string;
}

export type FormProblem = ReportProblem | 'priceUnreadable' | 'priceAmbiguous';
export type ReportContent = Pick<Report, 'gasType' | 'price' | 'status' | 'comment'>;

/** A currency's sign, its code or its short name. One letter is more likely a slip, as in `l,25`. */
const CURRENCY = '(?:\\p{Sc}|(?!ct|cent)\\p{L}{2,5}\\.?)?';
/** A number as price boards and drivers write it: `1,259`, `1€259`, `25:90`, `39,-`, with a currency and "/kg". */
const PRICE = new RegExp(`^${CURRENCY}([-−]?)(\\d*)(?:[.,:€](\\d*)|[.,:][-–])?${CURRENCY}(?:/kg)?$`, 'iu');

function readPrice(text: string, currency: string): number | null | FormProblem {
  // NFKC lowers the raised last digit of `1,25⁹`.
  const typed = text.normalize('NFKC').replace(/(?<!\d)\s+|\s+(?!\d)|\s(?=\d{3}(?!\d))/g, '');
  if (!typed) return null;
  const [, minus, whole = '', fraction = ''] = PRICE.exec(typed) ?? [];
  if (!whole && !fraction) return 'priceUnreadable';
  // `1,259` is 1.259, unless the currency is so small that 1259 would be a possible price too.
  const asThousands = fraction.length === 3 && Number(whole) > 0 ? Number(whole + fraction) : Infinity;
  if (asThousands <= priceCap(currency)) return 'priceAmbiguous';
  return Number(`${minus && '-'}0${whole}.${fraction}0`);
}

/** What a filled-in form reports, or what is wrong with it. `currency` is the station's. */
export function readReportForm(form: ReportForm, currency: string): ReportContent | FormProblem {
  const price = readPrice(form.price, currency);
  if (typeof price === 'string') return price;
  const content = { gasType: form.gasType, price, status: form.status, comment: form.comment.trim() || null };
  return reportProblem(content, currency) ?? content;
}
