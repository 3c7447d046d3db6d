let idCount = 0;

/** Returns valid UUIDs in ascending order. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
