import { milliseconds } from 'date-fns/milliseconds';
import { createStore } from 'zustand';

import { fetchManifest } from '../api/backend';
import { supersedes } from '../domain/dataset';
import type { Dataset, Manifest } from '../domain/dataset';
import { downloadDataset, InvalidDatasetError, StorageError } from './download';
import { networkStore } from './network';
import { preferenceStore } from './preferences';
import { createSerialQueue } from './serial';
import { applyDataset, stationStore } from './stations';

const CHECK_INTERVAL_MS = milliseconds({ hours: 24 });

export type UpdateOutcome = 'updated' | 'current' | 'unreachable' | 'interrupted' | 'invalid' | 'notStored';

interface UpdateState {
  step: 'checking' | 'downloading' | 'applying' | null;
  /** The downloaded share, from 0 to 1. */
  progress: number;
  outcome: UpdateOutcome | null;
}

export const updateStore = createStore<UpdateState>(() => ({ step: null, progress: 0, outcome: null }));

const enqueue = createSerialQueue();

async function install(manifest: Manifest): Promise<UpdateOutcome> {
  if (!supersedes(manifest, stationStore.getState().meta)) return 'current';
  preferenceStore.setState({ pendingUpdate: manifest });
  updateStore.setState({ step: 'downloading' });
  let dataset: Dataset;
  try {
    dataset = await downloadDataset(manifest, (progress) => updateStore.setState({ progress }));
  } catch (error) {
    if (error instanceof StorageError) return 'notStored';
    return error instanceof InvalidDatasetError ? 'invalid' : 'interrupted';
  }
  updateStore.setState({ step: 'applying' });
  return applyDataset(dataset).then(
    () => 'updated',
    () => 'notStored',
  );
}

async function check(): Promise<Manifest | null> {
  const manifest = await fetchManifest().catch(() => null);
  if (manifest) preferenceStore.setState({ lastUpdateCheck: Date.now() });
  return manifest;
}

async function update(known: Manifest | null): Promise<void> {
  updateStore.setState({ step: 'checking', progress: 0, outcome: null });
  const manifest = known ?? (await check());
  const outcome = manifest ? await install(manifest) : 'unreachable';
  if (manifest && outcome !== 'interrupted') preferenceStore.setState({ pendingUpdate: null });
  updateStore.setState({ step: null, outcome });
}

export function updateNow(): Promise<void> {
  return enqueue(() => update(null));
}

/** On a network that the driver allows: makes the daily check, or else resumes an interrupted download. */
export function updateIfDue(): Promise<void> {
  return enqueue(async () => {
    const { autoUpdate, lastUpdateCheck, pendingUpdate } = preferenceStore.getState();
    const { online, unmetered } = networkStore.getState();
    if (!(autoUpdate === 'any' ? online : unmetered)) return;
    // A check dated far ahead, by a clock that was wrong, must not stop the next ones.
    if (Math.abs(Date.now() - lastUpdateCheck) >= CHECK_INTERVAL_MS) await update(null);
    else if (pendingUpdate) await update(pendingUpdate);
  });
}
