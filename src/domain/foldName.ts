/**
 * Returns the key by which project and tag names are compared: NFKC, then case
 * folding. Accents are significant.
 *
 * JavaScript has no case folding. Lowercasing the uppercase form of each character
 * groups the same characters (ß and ss, ς and σ), except for the dotless ı, which
 * folds to itself.
 */
export function foldName(name: string): string {
  return Array.from(name.normalize('NFKC').toLowerCase(), character =>
    character === 'ı' ? character : character.toUpperCase().toLowerCase(),
  ).join('');
}
