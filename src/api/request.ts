import { BACKEND_URL } from './settings';

const TIMEOUT_MS = 15_000;

export interface RequestOptions {
  /** Sent as JSON, with POST. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Calls the backend and reads its answer, giving up after a silence of `timeoutMs`.
 * A reader of a long answer calls `heard` whenever a part arrives.
 */
export async function request<T>(
  path: string,
  { body, headers, signal, timeoutMs = TIMEOUT_MS }: RequestOptions,
  read: (response: Response, heard: () => void) => Promise<T>,
): Promise<T> {
  if (BACKEND_URL === null) throw new Error('This build has no backend address');
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  heard();
  signal?.addEventListener('abort', abort);
  try {
    const post = body !== undefined && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    const init: RequestInit = { headers, credentials: 'omit', signal: controller.signal, ...post };
    return await read(await fetch(BACKEND_URL + path, init), heard);
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
