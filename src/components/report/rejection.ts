import type { TFunction } from 'i18next';

import type { QueuedReport } from '../../hooks/useReports';

/** Why a report was rejected: in the driver's language where the app knows the reason, else in the backend's words. */
export function rejectionText(t: TFunction, { refusal }: QueuedReport): string {
  if (!refusal) return t('report.problem.gaveUp');
  if (refusal.code === 'hourlyLimit') return t('report.problem.hourlyLimit');
  return refusal.code === 'unknownStation' ? t('station.gone') : refusal.message;
}
