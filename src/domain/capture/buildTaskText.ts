import { countCodePoints, MAX_TITLE_LENGTH } from '../limits';
import { normalizeLine } from '../normalizeText';
import type { TextRange } from './textRange';

export interface TaskText {
  /** Empty when the text holds nothing but tokens. */
  title: string;
  /** The whole text, when the title had to be truncated. */
  notes: string | null;
}

const WHITESPACE = /[\s\u200B]+/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const LEADING_PUNCTUATION = /^(?:[,;:.!?…，、；：。！？]+| [-–—] )/;
const CLOSING_PUNCTUATION = /^[\p{Po}\p{Pe}\p{Pf}]/u;
const TRAILING_DELIMITER = /(?: ?[,;:，、；：]| [-–—])? ?$/;
// Combining marks, skin tones and joiners belong to the character before them.
const CLUSTER_CONTINUATION = /[\p{M}\p{Emoji_Modifier}\p{Cf}]/u;
const ZERO_WIDTH_JOINER = '\u200D';

function splitAroundRanges(text: string, ranges: TextRange[]): string[] {
  const starts = [0, ...ranges.map(range => range.end)];
  return starts.map((start, index) =>
    text.slice(start, ranges[index]?.start).replace(WHITESPACE, ' '),
  );
}

/**
 * Returns `text` without the sorted `ranges` and without the punctuation that only set
 * them apart: "Ring @phone, then pay" becomes "Ring, then pay".
 */
function buildTitle(text: string, ranges: TextRange[]): string {
  const segments = splitAroundRanges(text, ranges);
  const parts: string[] = [];

  segments.forEach((segment, index) => {
    const isBlank = segment.trim() === '';
    const previousPart = parts.pop();
    if (previousPart === undefined || previousPart.trim() === '') {
      parts.push(
        index > 0 ? segment.replace(LEADING_PUNCTUATION, '') : segment,
      );
    } else if (isBlank && index < segments.length - 1) {
      parts.push(previousPart);
    } else if (isBlank || CLOSING_PUNCTUATION.test(segment)) {
      parts.push(previousPart.replace(TRAILING_DELIMITER, '') + segment);
    } else {
      parts.push(previousPart, segment);
    }
  });

  const title = normalizeLine(parts.join(''));
  return VISIBLE_CHARACTER.test(title) ? title : '';
}

/** Cuts an over-long `title` to the limit, ellipsis included, between two characters. */
function truncateTitle(title: string): string {
  const codePoints = Array.from(title);
  let length = MAX_TITLE_LENGTH - 1;
  while (
    length > 1 &&
    (CLUSTER_CONTINUATION.test(codePoints[length] ?? '') ||
      codePoints[length - 1] === ZERO_WIDTH_JOINER)
  ) {
    length -= 1;
  }
  return `${codePoints.slice(0, length).join('').trimEnd()}…`;
}

export function buildTaskText(
  text: string,
  tokenRanges: TextRange[],
): TaskText {
  const title = buildTitle(text, tokenRanges);
  return countCodePoints(title) > MAX_TITLE_LENGTH
    ? { title: truncateTitle(title), notes: text.trim().normalize('NFC') }
    : { title, notes: null };
}
