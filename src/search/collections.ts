/** Adds a value to the list that a map holds under a key. */
export function addTo<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const list = map.get(key);
  if (list) list.push(value);
  else map.set(key, [value]);
}

export function groupBy<K, V>(values: readonly V[], keyOf: (value: V) => K): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const value of values) addTo(groups, keyOf(value), value);
  return groups;
}

/** The value with the lowest cost, the first on a tie; undefined for an empty list. */
export function minBy<V>(values: readonly V[], costOf: (value: V) => number): V {
  let best = values[0];
  if (values.length < 2) return best;
  let lowest = Infinity;
  for (const value of values) {
    const cost = costOf(value);
    if (cost < lowest) {
      lowest = cost;
      best = value;
    }
  }
  return best;
}

export function mostCommon<V>(values: readonly V[]): V {
  return minBy([...groupBy(values, (value) => value).values()], (equals) => -equals.length)[0];
}

/** Makes a value on first use, and keeps it. */
export function lazy<V>(make: () => V): () => V {
  let made: { value: V } | undefined;
  return () => (made ??= { value: make() }).value;
}

/** Computes the value for each key once. */
export function remembered<K, V>(compute: (key: K) => V): (key: K) => V {
  const values = new Map<K, V>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as V;
  };
}
