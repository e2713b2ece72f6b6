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

/** A number with a decimal comma or point. Spaces, a currency beside it and "/kg" after it do no harm. */
const PRICE = /^[\p{Sc}\p{L}]{0,3}([-−]?)(\d*)(?:[.,](\d*))?[\p{Sc}\p{L}]{0,4}\.?(?:\/kg)?$/iu;

function readPrice(text: string, currency: string): number | null | FormProblem {
  const typed = text.replace(/(?<!\d)\s+|\s+(?!\d)|\s(?=\d{3}(?!\d))/g, '');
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
