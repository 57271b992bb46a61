export function groupByKey<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Map<string, Set<Value>> {
  const groups = new Map<string, Set<Value>>();
  for (const value of values) {
    const key = getKey(value);
    groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value));
  }
  return groups;
}

/** Removes the first match from `candidates`, and returns whether there was one. */
export function takeMatch<Value>(
  candidates: Set<Value> | undefined,
  isMatch: (value: Value) => boolean,
): boolean {
  for (const candidate of candidates ?? []) {
    if (isMatch(candidate)) return candidates?.delete(candidate) ?? false;
  }
  return false;
}
