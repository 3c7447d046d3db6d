/**
 * Returns whether `languageTag` uses a 24-hour clock. react-native-localize searches a
 * formatted time for "PM", and so misses day periods such as "p.m." and "오후".
 */
export function uses24HourClock(languageTag: string): boolean {
  const formatter = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return !formatter.resolvedOptions().hour12;
}
