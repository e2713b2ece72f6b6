import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'zustand';

import { stationCurrency } from '../domain/prices';
import { readReportForm } from '../domain/reportForm';
import type { FormProblem, ReportForm } from '../domain/reportForm';
import type { PricedStation } from '../domain/station';
import { queueReport, reportStore } from '../store/reportQueue';
import type { QueuedReport } from '../store/reportQueue';
import { sendReports } from '../store/reportSender';

export type SubmitProblem = FormProblem | 'hourlyLimit' | 'notStored';

interface ReportFormState {
  form: ReportForm;
  change(changes: Partial<ReportForm>): void;
  problem: SubmitProblem | null;
  busy: boolean;
  submit(): Promise<void>;
  /** The submitted report, as it moves through the queue. */
  submitted: QueuedReport | undefined;
}

/** Unsent forms by station, so that leaving the screen loses nothing that was typed. */
const drafts = new Map<string, ReportForm>();

export function useReportForm(station: PricedStation): ReportFormState {
  const gasType = station.prices[0]?.gasType ?? (station.gasQualities[0] === 'L' ? 'CNG_L' : 'CNG_H');
  const [form, setForm] = useState(
    drafts.get(station.id) ?? { gasType, price: '', status: null, comment: '' },
  );
  const [problem, setProblem] = useState<SubmitProblem | null>(null);
  const [localId, setLocalId] = useState<string | null>(null);
  const submitted = useStore(reportStore, ({ reports }) =>
    reports.find(({ report }) => report.localId === localId),
  );

  function change(changes: Partial<ReportForm>): void {
    drafts.set(station.id, { ...form, ...changes });
    setForm({ ...form, ...changes });
    setProblem(null);
    setLocalId(null);
  }

  async function submit(): Promise<void> {
    const content = readReportForm(form, stationCurrency(station));
    if (typeof content === 'string') return setProblem(content);
    const report = {
      ...content,
      localId: randomUUID(),
      stationId: station.id,
      createdAt: new Date().toISOString(),
    };
    setLocalId(report.localId);
    const refused = await queueReport(report, station.name).then(
      (queued) => (queued ? null : 'hourlyLimit'),
      () => 'notStored' as const,
    );
    setProblem(refused);
    if (refused) return setLocalId(null);
    drafts.delete(station.id);
    void sendReports('due');
  }

  return { form, change, problem, busy: localId !== null, submit, submitted };
}
