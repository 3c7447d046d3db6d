export type NameKind = 'project' | 'tag';

export interface Marker {
  kind: NameKind;
  index: number;
}

// Whitespace and CJK punctuation, which takes the place of spaces in those scripts.
const SEPARATORS = '\\s\\u200B、。，．：；！？（）「」『』【】〈〉《》';
const MARKER = new RegExp(`(^|[${SEPARATORS}])[#＃@＠]`, 'g');
const SEPARATOR = new RegExp(`[${SEPARATORS}]|$`);

/** Returns each # and @ that begins a word. */
export function findMarkers(text: string): Marker[] {
  return Array.from(text.matchAll(MARKER), match => ({
    kind: /[#＃]/.test(match[0]) ? 'project' : 'tag',
    index: match.index + match[0].length - 1,
  }));
}

/** Returns the text from `index` to the next separator. */
export function readWord(text: string, index: number): string {
  const remainder = text.slice(index);
  return remainder.slice(0, remainder.search(SEPARATOR));
}
