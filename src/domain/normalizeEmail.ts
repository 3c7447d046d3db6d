/** Folds full-width characters, case and surrounding spaces. The server validates the result. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}
