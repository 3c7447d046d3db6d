import {
  findDatePhrases,
  type DateMatch,
  type DatePhrase,
} from './findDatePhrases';
import { findTimeOfDay } from './findTimeOfDay';
import { getReminderGrammar, type ReminderGrammar } from './reminderGrammars';
import { MASK, maskRanges, type TextRange } from './textRange';

export interface ReminderContext {
  now: Date;
  languageTag: string;
  /** A phrase that the user wants in the title instead of as a reminder. */
  dismissedPhrase?: string;
}

export interface TypedReminder {
  date: Date;
  phrase: string;
  ranges: TextRange[];
}

const FULL_WIDTH_ASCII = /[０-９：Ａ-Ｚａ-ｚ]/g;
const ASCII_WORD = /[!-~]+/g;
const LITERAL_WORD = /[#@]|:\/\//;
const MIN_DELAY_MS = 30_000;

/** Hides tokens, links and addresses from chrono. Every character keeps its offset. */
function maskText(text: string, excludedRanges: TextRange[]): string {
  return maskRanges(text, excludedRanges)
    .replace(/\s/g, ' ')
    .replace(FULL_WIDTH_ASCII, character => character.normalize('NFKC'))
    .replace(ASCII_WORD, word =>
      LITERAL_WORD.test(word) ? MASK.repeat(word.length) : word,
    );
}

/** Spares most keystrokes the cost of chrono. */
function mayContainReminder(text: string, grammar: ReminderGrammar): boolean {
  return [/\d/, grammar.clock, grammar.delay].some(pattern =>
    pattern?.test(text),
  );
}

function findDelay(
  phrases: DatePhrase[],
  grammar: ReminderGrammar,
  now: Date,
): DateMatch | null {
  // The minimum excludes "Invest in a second monitor".
  const delay = phrases.find(
    ({ result }) =>
      grammar.delay?.test(result.text) &&
      result.date().getTime() - now.getTime() >= MIN_DELAY_MS,
  );
  return delay ? { date: delay.result.date(), phrases: [delay] } : null;
}

/** Finds an explicit future time of day ("tomorrow 9am") or delay ("in 20 minutes"). */
export function findReminder(
  text: string,
  excludedRanges: TextRange[],
  { now, languageTag, dismissedPhrase }: ReminderContext,
): TypedReminder | null {
  const grammar = getReminderGrammar(languageTag);
  const maskedText = maskText(text, excludedRanges);
  if (!grammar || !mayContainReminder(maskedText, grammar)) {
    return null;
  }
  const phrases = findDatePhrases(maskedText, grammar, now);
  const match =
    findTimeOfDay(phrases, maskedText, grammar, now) ??
    findDelay(phrases, grammar, now);
  if (!match) {
    return null;
  }
  const phrase = match.phrases.map(part => part.text).join(' ');
  return phrase === dismissedPhrase
    ? null
    : { date: match.date, phrase, ranges: match.phrases };
}
