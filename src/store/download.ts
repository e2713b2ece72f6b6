import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import * as v from 'valibot';

import { request } from '../api/request';
import { openPartialFile } from '../device/partialFile';
import type { PartialFile } from '../device/partialFile';
import { DatasetSchema } from '../domain/dataset';
import type { Dataset, Manifest } from '../domain/dataset';

/** The backend's file is not what its manifest describes. Unlike a lost connection, resuming cannot mend this. */
export class InvalidDatasetError extends Error {}

/** The device could not keep the bytes, most likely because its disk is full. */
export class StorageError extends Error {}

function notStored(cause: unknown): never {
  throw new StorageError('The download could not be stored', { cause });
}

type Progress = (share: number) => void;

/** Asks for the rest of the file, and appends whatever arrives. */
async function fetchRest(file: PartialFile, manifest: Manifest, onProgress: Progress): Promise<void> {
  const offset = await file.size();
  const headers = offset > 0 ? { Range: `bytes=${offset}-` } : undefined;
  await request(`/dataset/${manifest.version}`, { headers }, async (response, heard) => {
    if (response.status === 404 || response.status === 416)
      throw new InvalidDatasetError('The file is not there');
    if (!response.ok) throw new Error(`The backend answered ${response.status}`);
    // A server that ignores Range starts again from the first byte.
    const resumed = response.status === 206;
    if (!resumed) await file.clear();

    const start = resumed ? offset : 0;
    let size = start;
    const reader = response.body?.getReader();
    for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
      size += part.value.length;
      if (size > manifest.bytes) throw new InvalidDatasetError('The file is too long');
      await file.append(part.value).catch(notStored);
      heard();
      onProgress(size / manifest.bytes);
    }
    if (size === manifest.bytes) return;
    // Android ends a body that broke off before it was read as if it were whole.
    if (size - start < Number(response.headers.get('content-length'))) throw new Error('The answer was cut');
    if (!resumed || size === start) throw new InvalidDatasetError('The file is too short');
  });
}

async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const DatasetFileSchema = v.pipe(v.string(), v.parseJson(), DatasetSchema);

async function completeAndValidate(
  file: PartialFile,
  manifest: Manifest,
  onProgress: Progress,
): Promise<Dataset> {
  while ((await file.size()) < manifest.bytes) await fetchRest(file, manifest, onProgress);
  if ((await sha256(await file.bytes())) !== manifest.sha256)
    throw new InvalidDatasetError('The checksum is wrong');
  const { success, output } = v.safeParse(DatasetFileSchema, await file.text(), { abortEarly: true });
  if (!success || output.version !== manifest.version || output.sample !== manifest.sample) {
    throw new InvalidDatasetError('The file is not this dataset');
  }
  return output;
}

/** Downloads and validates a dataset, going on from where an earlier try stopped. */
export async function downloadDataset(manifest: Manifest, onProgress: Progress): Promise<Dataset> {
  const file = await openPartialFile(`${manifest.version}.part`).catch(notStored);
  const resuming = (await file.size()) > 0;
  try {
    const dataset = await completeAndValidate(file, manifest, onProgress);
    await file.clear();
    return dataset;
  } catch (error) {
    if (!(error instanceof InvalidDatasetError)) throw error;
    await file.clear();
    // The fault may lie in the bytes that were kept, so a resumed download gets one fresh start.
    if (resuming) return downloadDataset(manifest, onProgress);
    throw error;
  }
}
