/** Keeps what `load` gave for the latest key. A failure is not kept, so the next call tries again. */
export function rememberLast<Key, Value>(load: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  let last: { key: Key; value: Promise<Value> } | null = null;
  return (key) => {
    if (last && last.key === key) return last.value;
    const value = load(key);
    last = { key, value };
    value.catch(() => {
      if (last?.value === value) last = null;
    });
    return value;
  };
}
