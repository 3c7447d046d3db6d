import type { TaskFields } from '../services/generated';

/** Removes NUL and lone surrogates, which the server cannot store. */
function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '');
}

/** Returns `text` as a title or name is stored: NFC, trimmed, with single spaces. */
export function normalizeLine(text: string): string {
  return removeUnstorableCharacters(text)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Normalises the text fields that are present. Blank notes become null. */
export function normalizeTaskText<Fields extends TaskFields>(
  fields: Fields,
): Fields {
  const normalizedFields = { ...fields };
  if (fields.title !== undefined) {
    normalizedFields.title = normalizeLine(fields.title);
  }
  if (typeof fields.notes === 'string') {
    const notes = removeUnstorableCharacters(fields.notes);
    normalizedFields.notes = notes.trim() === '' ? null : notes;
  }
  return normalizedFields;
}
