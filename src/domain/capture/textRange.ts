/** UTF-16 offsets into the text as it was typed; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export const MASK = '*';

/** Overwrites `ranges` with MASK, so that every other character keeps its offset. */
export function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + MASK.repeat(end - start) + masked.slice(end),
    text,
  );
}
