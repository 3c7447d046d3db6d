import type { DateMatch, DatePhrase } from './findDatePhrases';
import type { ReminderGrammar } from './reminderGrammars';

// 17:32, 9:30 or "at 3:16", but not the 3:16 of a verse or a score.
const DIGITAL_TIME = /\d\d:\d\d|\d:\d[05]|\D \d:\d\d/;
const PREPOSITION_AND_HOUR = /^\D+ \d{1,2}$/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const ZERO_PADDED_HOUR = /(^|[^\d:.])0\d/;
const WEEKDAY_ABBREVIATION = /^[a-z]{1,3}$/i;
const LAST_AFTERNOON_HOUR = 6;

function hasDay({ result }: DatePhrase): boolean {
  return result.start.isCertain('day') || result.start.isCertain('weekday');
}

function isTimeOfDay(
  phrase: DatePhrase,
  text: string,
  grammar: ReminderGrammar,
): boolean {
  const { result } = phrase;
  const isDuration = result.tags().has('result/relativeDateAndTime');
  // A chip cannot show the end of "9-10am", so a range stays in the title.
  if (!result.start.isCertain('hour') || isDuration || result.end) {
    return false;
  }
  const isLastPhrase = !WORD_CHARACTER.test(text.slice(phrase.end));
  return (
    grammar.clock.test(phrase.text) ||
    DIGITAL_TIME.test(phrase.text) ||
    (hasDay(phrase) && !result.start.isCertain('second')) ||
    (isLastPhrase && PREPOSITION_AND_HOUR.test(phrase.text))
  );
}

/** "At 5" means 17:00, unless the text says morning or writes 05:00. */
function resolveHour(
  { result, text: phraseText }: DatePhrase,
  text: string,
  grammar: ReminderGrammar,
): number {
  const hour = result.date().getHours();
  if (hour === 0 || hour >= 12 || result.start.isCertain('meridiem')) {
    return hour;
  }
  const isAfternoon =
    hour <= LAST_AFTERNOON_HOUR &&
    !ZERO_PADDED_HOUR.test(phraseText) &&
    !grammar.morning.test(text);
  return isAfternoon || grammar.evening?.test(phraseText) ? hour + 12 : hour;
}

/** Matches the day of "Tomorrow call Sam at 9am", but not of "Sun cream" or "Friday's slides". */
function isLeadingDay(phrase: DatePhrase, text: string): boolean {
  return (
    hasDay(phrase) &&
    !phrase.result.start.isCertain('hour') &&
    !WORD_CHARACTER.test(text.slice(0, phrase.start)) &&
    !WEEKDAY_ABBREVIATION.test(phrase.text) &&
    !/['’]/.test(text.charAt(phrase.end))
  );
}

/** Resolves the first time of day in `phrases`. Without a day, it is today or else tomorrow. */
export function findTimeOfDay(
  phrases: DatePhrase[],
  text: string,
  grammar: ReminderGrammar,
  now: Date,
): DateMatch | null {
  const time = phrases.find(phrase => isTimeOfDay(phrase, text, grammar));
  if (!time) {
    return null;
  }
  const day = hasDay(time)
    ? time
    : phrases.find(phrase => isLeadingDay(phrase, text));
  const hour = resolveHour(time, text, grammar);
  const minute = time.result.date().getMinutes();

  const date = new Date(day?.result.date() ?? now);
  date.setHours(hour, minute, 0, 0);
  if (!day && date <= now) {
    date.setDate(date.getDate() + 1);
  }
  const matchedPhrases = day && day !== time ? [day, time] : [time];
  return date > now ? { date, phrases: matchedPhrases } : null;
}
