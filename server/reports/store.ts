import { setImmediate as nextTurn } from 'node:timers/promises';

import { exceedsHourlyLimit } from '../../src/domain/report';
import type { Submission } from '../../src/domain/report';
import { openDatabase } from './database';

export type AcceptedReport = Submission & { currency: string };
type Outcome = 'stored' | 'hourlyLimit';

export interface ReportStore {
  has(localId: string): boolean;
  /** Resolves once the report is on disk. A repeated `localId` counts as stored. */
  add(report: AcceptedReport): Promise<Outcome>;
  close(): Promise<void>;
}

/** Only reports this close in time are fetched for the hourly limit to judge. */
const DAY_MS = 24 * 60 * 60 * 1000;

export function openReportStore(stateDir: string): ReportStore {
  const db = openDatabase(stateDir);
  const byLocalId = db.prepare('SELECT 1 FROM reports WHERE localId = ?');
  const timesAround = db
    .prepare(
      'SELECT createdAt FROM reports WHERE installId = ? AND stationId = ? AND createdAt BETWEEN ? AND ?',
    )
    .pluck();
  const insert = db.prepare(
    `INSERT INTO reports
       (localId, installId, stationId, gasType, price, currency, status, comment, createdAt, receivedAt)
     VALUES
       (:localId, :installId, :stationId, :gasType, :price, :currency, :status, :comment, :createdAt, :receivedAt)`,
  );

  const has = (localId: string): boolean => byLocalId.get(localId) !== undefined;

  function write(report: AcceptedReport): Outcome {
    if (has(report.localId)) return 'stored';
    const createdAt = Date.parse(report.createdAt);
    const others = timesAround.all(
      report.installId,
      report.stationId,
      createdAt - DAY_MS,
      createdAt + DAY_MS,
    );
    if (exceedsHourlyLimit(createdAt, others as number[])) return 'hourlyLimit';
    insert.run({ ...report, createdAt, receivedAt: Date.now() });
    return 'stored';
  }

  // Syncing blocks the process, so the reports of one turn of the event loop share one commit.
  let batch: AcceptedReport[] = [];
  let committed: Promise<Outcome[]> = Promise.resolve([]);

  function commit(): Outcome[] {
    const reports = batch;
    batch = [];
    return db.transaction(() => reports.map(write)).immediate();
  }

  return {
    has,
    async add(report) {
      const place = batch.push(report) - 1;
      if (place === 0) committed = nextTurn().then(commit);
      return (await committed)[place];
    },
    async close() {
      await Promise.allSettled([committed]);
      db.close();
    },
  };
}
