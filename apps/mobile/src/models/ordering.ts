/**
 * Returns the IDs of `records` in the order of `orderedIds`. Unknown IDs are
 * dropped and omitted records go last, so a stale order loses nothing.
 */
export function applyOrder(
  records: readonly { id: string }[],
  orderedIds: readonly string[]
): string[] {
  const existingIds = new Set(records.map(({ id }) => id));
  const knownIds = orderedIds.filter((id) => existingIds.has(id));
  return [...new Set([...knownIds, ...existingIds])];
}

/** Returns `ids` with `movedId` at `toIndex`. */
export function moveId(
  ids: readonly string[],
  movedId: string,
  toIndex: number
): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, toIndex), movedId, ...otherIds.slice(toIndex)];
}
