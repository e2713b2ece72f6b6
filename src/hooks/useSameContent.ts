import { useMemo } from 'react';

/** Keeps a small JSON value's identity while its content stays the same. */
export function useSameContent<T extends object | null>(value: T): T {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as T, [json]);
}
