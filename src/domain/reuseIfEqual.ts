/** Returns `previous` if it has the same field values as `next`, so that its consumers need not run again. */
export function reuseIfEqual<Entity extends object>(
  previous: Entity | undefined,
  next: Entity,
): Entity {
  if (!previous) {
    return next;
  }
  for (const field in next) {
    if (JSON.stringify(previous[field]) !== JSON.stringify(next[field])) {
      return next;
    }
  }
  return previous;
}
