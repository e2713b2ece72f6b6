import { createStore } from 'zustand';

import type { ReportRefusal } from '../api/backend';
import { exceedsHourlyLimit } from '../domain/report';
import type { Report } from '../domain/report';
import { readRecords, withDatabase } from './database';
import { createSerialQueue } from './serial';

export interface QueuedReport {
  report: Report;
  /** Kept here, since an update may remove the station. */
  stationName: string;
  state: 'queued' | 'sending' | 'sent' | 'rejected';
  attempts: number;
  nextAttemptAt: number;
  /** The backend's reason. A report rejected without one used up its attempts. */
  refusal: ReportRefusal | null;
}

/** A copy of the reports table, oldest first. Every change is on disk before it shows here. */
export const reportStore = createStore<{ reports: QueuedReport[] }>(() => ({ reports: [] }));

async function change(statement: string, ...values: string[]): Promise<void> {
  await withDatabase(async (db) => {
    await db.runAsync(statement, values);
    reportStore.setState({
      reports: await readRecords(db, 'SELECT record FROM reports ORDER BY created_at'),
    });
  });
}

export function saveReport(entry: QueuedReport): Promise<void> {
  const { localId, createdAt } = entry.report;
  return change('INSERT OR REPLACE INTO reports VALUES (?, ?, ?)', localId, createdAt, JSON.stringify(entry));
}

export function removeReport(localId: string): Promise<void> {
  return change('DELETE FROM reports WHERE local_id = ?', localId);
}

/** Reads the queue, forgetting sent reports that the hourly limit no longer needs. */
export function loadReports(): Promise<void> {
  return change(
    "DELETE FROM reports WHERE json_extract(record, '$.state') = 'sent' AND created_at < ?",
    new Date(Date.now() - 60 * 60 * 1000).toISOString(),
  );
}

const enqueue = createSerialQueue();

/** Stores a report for sending. False when the hourly limit forbids it. */
export function queueReport(report: Report, stationName: string): Promise<boolean> {
  return enqueue(async () => {
    const others = reportStore
      .getState()
      .reports.filter((entry) => entry.report.stationId === report.stationId && entry.state !== 'rejected')
      .map((entry) => Date.parse(entry.report.createdAt));
    if (exceedsHourlyLimit(Date.parse(report.createdAt), others)) return false;
    await saveReport({ report, stationName, state: 'queued', attempts: 0, nextAttemptAt: 0, refusal: null });
    return true;
  });
}

/** A report left in `sending` by a killed app still waits: the backend stores it once, however often it arrives. */
export function isWaiting({ state }: QueuedReport): boolean {
  return state === 'queued' || state === 'sending';
}
