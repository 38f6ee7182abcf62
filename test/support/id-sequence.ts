/** Returns a stand-in for `createId` that yields `id-1`, `id-2`... */
export function createIdSequence(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}
