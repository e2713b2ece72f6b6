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

/**
 * The positions at which `groups` holds each number below `groupCount`; a negative one is in no group. Each is
 * chained to the next, which takes far less memory than a list per group.
 */
export function positionsByGroup(groups: ArrayLike<number>, groupCount: number): (group: number) => number[] {
  const first = new Int32Array(groupCount).fill(-1);
  const next = new Int32Array(groups.length);
  for (let at = groups.length - 1; at >= 0; at--) {
    if (groups[at] < 0) continue;
    next[at] = first[groups[at]];
    first[groups[at]] = at;
  }
  return (group) => {
    const positions: number[] = [];
    for (let at = first[group]; at >= 0; at = next[at]) positions.push(at);
    return positions;
  };
}
