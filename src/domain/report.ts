import * as v from 'valibot';

import { priceCap } from './currencies';
import { GAS_TYPES, StationIdSchema, TimestampSchema } from './station';

export const REPORT_STATUSES = ['working', 'broken', 'limited'] as const;
export const MAX_COMMENT_LENGTH = 200;
export const MAX_REPORTS_PER_HOUR = 3;

const identifier = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));

const ReportSchema = v.object({
  localId: identifier,
  stationId: StationIdSchema,
  gasType: v.nullish(v.picklist(GAS_TYPES), null),
  price: v.nullish(v.number(), null),
  status: v.nullish(v.picklist(REPORT_STATUSES), null),
  comment: v.nullish(v.string(), null),
  createdAt: TimestampSchema,
});
export type Report = v.InferOutput<typeof ReportSchema>;

/** The body of `POST /reports`. */
export const SubmissionSchema = v.object({ ...ReportSchema.entries, installId: identifier });
export type Submission = v.InferOutput<typeof SubmissionSchema>;

export type ReportProblem = 'nothingReported' | 'priceNotPositive' | 'priceTooHigh' | 'commentTooLong';

/** The rules that the form and the backend both apply. `currency` is the station's. */
export function reportProblem(
  { price, status, comment }: Pick<Report, 'price' | 'status' | 'comment'>,
  currency: string,
): ReportProblem | null {
  if (price === null && status === null) return 'nothingReported';
  if (price !== null && !(price > 0)) return 'priceNotPositive';
  if (price !== null && price > priceCap(currency)) return 'priceTooHigh';
  if (comment !== null && [...comment].length > MAX_COMMENT_LENGTH) return 'commentTooLong';
  return null;
}

const HOUR_MS = 60 * 60 * 1000;

/**
 * Whether one more report would put four into one hour, for one station and install.
 * Times are in milliseconds. Queued reports can arrive in any order, so later ones count too.
 */
export function exceedsHourlyLimit(createdAt: number, others: readonly number[]): boolean {
  const times = [...others.filter((time) => Math.abs(time - createdAt) < HOUR_MS), createdAt].sort(
    (a, b) => a - b,
  );
  return times.some(
    (time, i) => i >= MAX_REPORTS_PER_HOUR && time - times[i - MAX_REPORTS_PER_HOUR] < HOUR_MS,
  );
}
