import { parseCapture } from '../parseCapture';

// Friday 8 January 2027, local time.
const now = new Date(2027, 0, 8, 7, 32);

const parse = (text, languageTag = 'en-GB') =>
  parseCapture(text, { reminderContext: { now, languageTag } });
const toInstant = localTime => new Date(`2027-${localTime}`).toISOString();

describe('a reminder in captured text', () => {
  it.each([
    ['Call Sam tomorrow 9am', 'Call Sam', '01-09T09:00'],
    ['Check the oven in 20 minutes', 'Check the oven', '01-08T07:52'],
    ['In half an hour, move the car', 'move the car', '01-08T08:02'],
    ['Chase the refund in 3 days', 'Chase the refund', '01-11T07:32'],
    ['Dentist 9:30', 'Dentist', '01-08T09:30'],
    ['Bins out at 7am', 'Bins out', '01-09T07:00'],
    ['Send the draft by 5pm', 'Send the draft', '01-08T17:00'],
    ['Lunch at noon', 'Lunch', '01-08T12:00'],
    ['Ring Jo on Monday at 14:15.', 'Ring Jo.', '01-11T14:15'],
    ['Ring Jo at 5 #Family', 'Ring Jo', '01-08T17:00'],
    ['Ring Jo Monday at 5', 'Ring Jo', '01-11T17:00'],
    ['Ring Jo Friday at 7am', 'Ring Jo', '01-15T07:00'],
    ['Taxi tomorrow morning at 5', 'Taxi', '01-09T05:00'],
    ['Taxi tomorrow 05:30', 'Taxi', '01-09T05:30'],
    ['Film tonight at 8', 'Film', '01-08T20:00'],
    ['Tomorrow ring Jo at 9am', 'ring Jo', '01-09T09:00'],
    ['Monday’s slides at 4pm', 'Monday’s slides', '01-08T16:00'],
    ['Sun cream 5pm', 'Sun cream', '01-08T17:00'],
    ['Call May at 5pm', 'Call May', '01-08T17:00'],
    ['At 5pm get milk', 'get milk', '01-08T17:00'],
    ['Run for 20 minutes at 6pm', 'Run for 20 minutes', '01-08T18:00'],
    ['Call Sam  TOMORROW\u3000９ＡＭ', 'Call Sam', '01-09T09:00'],
  ])('is read from %j', (text, title, localTime) => {
    expect(parse(text)).toMatchObject({
      title,
      reminderAt: toInstant(localTime),
    });
  });

  it.each([
    'Buy 2 apples',
    'Read chapter 5',
    'Sun cream',
    'Call May',
    'Run for 20 minutes',
    'Stretch 10 minutes',
    'Call Sam tomorrow',
    'Tidy up tomorrow morning',
    'Look at 3 flats',
    'Read John 3:16',
    'Do it now',
    'Watch Midnight in Paris',
    'Invest in a second monitor',
    'Log the call from yesterday 5pm',
    'Log the run today 6am',
    'Workshop 9-11am',
    'View the flat @3pm',
    'Watch https://example.org/talk?t=12:30',
  ])('is not read from %j', text => {
    expect(parse(text)).toMatchObject({ title: text, reminderAt: null });
  });

  it.each([
    ['en-US', 'Vet on 3/4 at 9am', 'Vet', '03-04T09:00'],
    ['en-GB', 'Vet on 3/4 at 9am', 'Vet', '04-03T09:00'],
    ['de-AT', 'Sam morgen um 9 Uhr anrufen', 'Sam anrufen', '01-09T09:00'],
    ['de', 'Tee in 20 Minuten', 'Tee', '01-08T07:52'],
    ['es', 'Cenar a las 9 de la noche', 'Cenar', '01-08T21:00'],
    ['fr', 'Appeler Sam demain à 9 heures', 'Appeler Sam', '01-09T09:00'],
    ['it', 'Scolare tra 20 minuti', 'Scolare', '01-08T07:52'],
    ['ja', '明日9時に電話する', '電話する', '01-09T09:00'],
    ['ko', '내일 오후 3시에 전화', '전화', '01-09T15:00'],
    ['nl', 'Sam bellen morgen om 9 uur', 'Sam bellen', '01-09T09:00'],
    ['pt-BR', 'Ligar amanhã às 9 horas', 'Ligar', '01-09T09:00'],
    ['zh-Hans', '20分钟后关火', '关火', '01-08T07:52'],
  ])('is read in %s from %j', (languageTag, text, title, localTime) => {
    expect(parse(text, languageTag)).toMatchObject({
      title,
      reminderAt: toInstant(localTime),
    });
  });

  it.each([
    ['de', 'Für 20 Minuten lüften'],
    ['de', 'Jetzt Brot kaufen'],
    ['es', 'Invitar a 3 amigos'],
    ['fr', 'Réviser 2h'],
    ['it', 'Correre per 20 minuti'],
    ['ja', '配信を一時停止'],
    ['nl', '2 uur studeren'],
    ['pl', 'Zadzwoń jutro o 9:00'],
    ['zh-Hans', '买一点水果'],
  ])('is not read in %s from %j', (languageTag, text) => {
    expect(parse(text, languageTag)).toMatchObject({
      title: text,
      reminderAt: null,
    });
  });

  it('is not read from text longer than a title', () => {
    expect(
      parse(`Meet at 5pm. ${'Agenda. '.repeat(70)}`).reminderAt,
    ).toBeNull();
  });

  it('has a token range for highlighting', () => {
    expect(parse('Paint tomorrow 9am #Home').tokens).toEqual([
      { kind: 'reminder', start: 6, end: 18 },
      { kind: 'project', start: 19, end: 24 },
    ]);
  });
});
