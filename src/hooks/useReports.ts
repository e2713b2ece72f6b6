import { useStore } from 'zustand';

import { isWaiting, reportStore } from '../store/reportQueue';
import type { QueuedReport } from '../store/reportQueue';

export { removeReport } from '../store/reportQueue';
export type { QueuedReport };

export function useReportQueue(): { waitingCount: number; rejected: QueuedReport[] } {
  const reports = useStore(reportStore, (state) => state.reports);
  return {
    waitingCount: reports.filter(isWaiting).length,
    rejected: reports.filter((entry) => entry.state === 'rejected'),
  };
}
