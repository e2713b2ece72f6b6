import { randomUUID } from 'expo-crypto';

import { postReport } from '../api/backend';
import { BACKEND_URL } from '../api/settings';
import { networkStore, refreshNetwork } from './network';
import { preferenceStore } from './preferences';
import { isWaiting, reportStore, saveReport } from './reportQueue';
import type { QueuedReport } from './reportQueue';
import { createSerialQueue } from './serial';

/** The waits after the first four failures. The fifth rejects the report. */
const RETRY_WAITS_MS = [1, 5, 30, 30].map((minutes) => minutes * 60_000);

const enqueue = createSerialQueue();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

const canSend = (): boolean => BACKEND_URL !== null && networkStore.getState().online === true;
const waiting = (): QueuedReport[] => reportStore.getState().reports.filter(isWaiting);

/** A wait longer than any retry's was set by a clock that was wrong, and is over. */
function msUntilDue({ nextAttemptAt }: QueuedReport): number {
  const ms = nextAttemptAt - Date.now();
  return ms > Math.max(...RETRY_WAITS_MS) ? 0 : Math.max(ms, 0);
}

function installId(): string {
  const id = preferenceStore.getState().installId ?? randomUUID();
  preferenceStore.setState({ installId: id });
  return id;
}

async function afterFailure(entry: QueuedReport, early: boolean): Promise<Partial<QueuedReport>> {
  // Android may still describe a network that it has reported lost, so only a doubt is worth asking about.
  if (canSend()) await refreshNetwork();
  if (early || !canSend()) return { state: 'queued' };
  const attempts = entry.attempts + 1;
  if (attempts > RETRY_WAITS_MS.length) return { state: 'rejected', attempts };
  return { state: 'queued', attempts, nextAttemptAt: Date.now() + RETRY_WAITS_MS[entry.attempts] };
}

async function send(entry: QueuedReport, early: boolean): Promise<void> {
  await saveReport({ ...entry, state: 'sending' });
  const outcome = await postReport({ ...entry.report, installId: installId() }).then(
    (refusal) => ({ state: refusal ? 'rejected' : 'sent', attempts: entry.attempts + 1, refusal }) as const,
    () => afterFailure(entry, early),
  );
  await saveReport({ ...entry, ...outcome });
}

/**
 * Sends the reports that are due, and sets a timer for the next one.
 * `all` also tries those that still wait, as on launch and reconnect; failing early costs them no attempt.
 */
export function sendReports(which: 'due' | 'all'): Promise<void> {
  return enqueue(async () => {
    clearTimeout(retryTimer);
    for (const entry of waiting()) {
      const early = msUntilDue(entry) > 0;
      if (canSend() && (!early || which === 'all')) await send(entry, early);
    }
    const next = Math.min(...waiting().map(msUntilDue));
    if (canSend() && next < Infinity) retryTimer = setTimeout(() => void sendReports('due'), next);
    // If the queue cannot be written, its reports stay as they are on disk, for the next launch or reconnect.
  }).catch(() => undefined);
}
