import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import { createDateFormat } from './createDateFormat';
import { createI18n } from './createI18n';

/** Today is Friday 12 March 2027. */
function buildDateFormat(formatLocale: string, uses24HourClock = true) {
  const { deviceLocale } = createFakeCoreServices();
  deviceLocale.languageTags = [formatLocale];
  const { t } = createI18n(deviceLocale);
  return createDateFormat({
    t,
    formatLocale,
    uses24HourClock,
    today: '2027-03-12',
  });
}

describe('formatTime', () => {
  it.each([
    ['en-US', '00:05'],
    ['en-US', '18:30'],
    ['de-DE', '07:00'],
    ['ja-JP', '18:30'],
  ])('keeps the 24-hour clock in %s at %s', (locale, time) => {
    const { formatTime } = buildDateFormat(locale, true);

    expect(formatTime(`2027-03-12T${time}`)).toBe(time);
  });

  it.each([
    ['en-US', '00:05', '12:05 AM'],
    ['en-GB', '12:00', '12:00 pm'],
    ['de-DE', '18:30', '6:30 PM'],
    ['ja-JP', '18:30', '午後6:30'],
    ['ko-KR', '07:00', '오전 7:00'],
  ])('uses the 12-hour clock in %s at %s', (locale, time, expected) => {
    const { formatTime } = buildDateFormat(locale, false);

    expect(formatTime(`2027-03-12T${time}`)).toBe(expected);
  });
});

it.each([
  ['en-US', 'Friday, March 12'],
  ['de-DE', 'Freitag, 12. März'],
  ['pl-PL', 'piątek, 12 marca'],
  ['ja-JP', '3月12日金曜日'],
])('formats a long date in %s', (locale, expected) => {
  expect(buildDateFormat(locale).formatLongDate('2027-03-12')).toBe(expected);
});

describe('formatDay', () => {
  it.each([
    ['2027-03-11', 'Gestern'],
    ['2027-03-12', 'Heute'],
    ['2027-03-13', 'Morgen'],
  ])('translates the name of the adjacent day %s', (date, expected) => {
    expect(buildDateFormat('de-DE').formatDay(date)).toBe(expected);
  });

  it.each([
    ['en-US', 'Mon, Mar 15'],
    ['en-GB', 'Mon 15 Mar'],
    ['zh-CN', '3月15日周一'],
  ])('orders the day and the month as %s does', (locale, expected) => {
    expect(buildDateFormat(locale).formatDay('2027-03-15')).toBe(expected);
  });

  it('includes the year of a date in another year', () => {
    expect(buildDateFormat('en-GB').formatDay('2028-01-11')).toBe(
      '11 Jan 2028',
    );
  });
});

it.each([
  ['2027-03-11', 'Hier'],
  ['2027-03-10', 'mercredi'],
  ['2027-03-06', 'samedi'],
  ['2027-03-05', 'ven. 5 mars'],
])('formats the past day %s as %j', (date, expected) => {
  expect(buildDateFormat('fr-FR').formatPastDay(date)).toBe(expected);
});

it.each([
  ['2027-03-12T23:59', '23:59'],
  ['2027-03-13T00:00', 'Morgen, 00:00'],
])('formats the day and time of %s as %j', (instant, expected) => {
  expect(buildDateFormat('de-DE').formatDayAndTime(instant)).toBe(expected);
});
