import { useEffect, useState } from 'react';

/** Whether a value has stayed the same for a while. */
export function useAfterPause(value: unknown, pauseMs: number): boolean {
  const [rested, setRested] = useState<{ value: unknown } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRested({ value }), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return rested !== null && rested.value === value;
}
