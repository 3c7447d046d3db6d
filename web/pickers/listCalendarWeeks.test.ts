import { listCalendarWeeks } from './listCalendarWeeks';

it.each([
  ['2027-01-08', ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25']],
  ['2027-01-31', ['2027-01-25']],
  [
    '2027-04-01',
    ['2027-03-29', '2027-04-05', '2027-04-12', '2027-04-19', '2027-04-26'],
  ],
])(
  'lists the weeks from %s to the end of its month',
  (firstDate, expectedMondays) => {
    expect(listCalendarWeeks(firstDate).map(([monday]) => monday)).toEqual(
      expectedMondays,
    );
  },
);
