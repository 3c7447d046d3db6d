import { Chrono } from 'chrono-node/en';
import { getReminderGrammar } from './reminderGrammars';

// V8 compiles a regular expression at its first and second use, and again for text beyond Latin-1.
const SAMPLE_TEXTS = ['at 9:00', 'at 9:00', 'at 9:00…'];

/**
 * chrono's first parses take about 150 ms in a browser. Returns that work in small
 * steps, to run before the user types a time.
 */
export function listWarmUpSteps(languageTag: string): (() => void)[] {
  const chrono = getReminderGrammar(languageTag)?.chrono;
  if (!chrono) {
    return [];
  }
  return chrono.parsers.flatMap(parser => {
    const singleParser = new Chrono({
      parsers: [parser],
      refiners: chrono.refiners,
    });
    return SAMPLE_TEXTS.map(
      text => () => singleParser.parse(text, undefined, { forwardDate: true }),
    );
  });
}
