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
  // On iOS, a body that breaks off before it is read neither ends nor fails, not even when it is aborted.
  const aborted = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', () => reject(new Error('The request was given up'))),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  heard();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const post = body !== undefined && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    const init: RequestInit = { headers, credentials: 'omit', signal: controller.signal, ...post };
    const answer = fetch(BACKEND_URL + path, init).then((response) => read(response, heard));
    return await Promise.race([aborted, answer]);
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
