/** Returns each distinct value with its number of occurrences, the most common first. */
export function countValues(values: readonly string[]): [string, number][] {
  const countsByValue = new Map<string, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return [...countsByValue].sort((first, second) => second[1] - first[1]);
}
