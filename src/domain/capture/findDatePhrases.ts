import type { Chrono, ParsedResult, Refiner } from 'chrono-node';
import type { ReminderGrammar } from './reminderGrammars';
import { maskRanges, type TextRange } from './textRange';

export interface DatePhrase extends TextRange {
  text: string;
  result: ParsedResult;
}

export interface DateMatch {
  date: Date;
  /** The phrases that together spell `date`, in order. */
  phrases: DatePhrase[];
}

const TRAILING_WORD = / [A-Z]?[a-z]+$/;
// Weekday abbreviations that are also words or names, as in "Appeler Sam demain".
const AMBIGUOUS_WEEKDAY = /^(ma|mar|mer|sam|so|ter|zo)$/i;

/** Matches the name in "Call May at 5pm". */
function isBareMonth({ start }: ParsedResult): boolean {
  return (
    start.isCertain('month') &&
    !start.isCertain('day') &&
    !start.tags().has('result/relativeDate')
  );
}

/** Runs before chrono merges a date with the time beside it. */
const ordinaryWordFilter: Refiner = {
  refine: (_context, results) =>
    results.filter(
      result => !isBareMonth(result) && !AMBIGUOUS_WEEKDAY.test(result.text),
    ),
};

/** chrono reads the last word of "at 5pm get" or "6pm eat" as a timezone abbreviation. */
function hasAccidentalTimezone(result: ParsedResult): boolean {
  return (
    result.start.isCertain('timezoneOffset') &&
    !result.tags().has('result/relativeDate') &&
    TRAILING_WORD.test(result.text)
  );
}

function parseDates(chrono: Chrono, text: string, now: Date): ParsedResult[] {
  const options = { forwardDate: true };
  const results = chrono.parse(text, now, options);
  const misreadRanges = results.filter(hasAccidentalTimezone).map(result => ({
    start: result.index + result.text.lastIndexOf(' ') + 1,
    end: result.index + result.text.length,
  }));
  return misreadRanges.length > 0
    ? chrono.parse(maskRanges(text, misreadRanges), now, options)
    : results;
}

/** Returns every phrase of `text` that could be a date, a time or a duration. */
export function findDatePhrases(
  text: string,
  grammar: ReminderGrammar,
  now: Date,
): DatePhrase[] {
  const chrono = grammar.chrono.clone();
  chrono.refiners.unshift(ordinaryWordFilter);

  return parseDates(chrono, text, now).map(result => {
    const resultEnd = result.index + result.text.trimEnd().length;
    const prefix = grammar.prefix?.exec(text.slice(0, result.index))?.[0] ?? '';
    const suffix = grammar.suffix?.exec(text.slice(resultEnd))?.[0] ?? '';
    const start = result.index - prefix.length;
    const end = resultEnd + suffix.length;
    return { start, end, text: text.slice(start, end), result };
  });
}
