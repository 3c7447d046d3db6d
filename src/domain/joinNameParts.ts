/** Returns null when every part is missing. */
export function joinNameParts(
  ...parts: (string | null | undefined)[]
): string | null {
  return parts.filter(Boolean).join(' ') || null;
}
