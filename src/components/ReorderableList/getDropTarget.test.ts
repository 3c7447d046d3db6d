import { getDropTarget } from './getDropTarget';

const ROW_HEIGHTS = [60, 100, 60, 80];

it.each([
  [0, 49, { index: 0, offset: 0 }],
  [0, 50, { index: 1, offset: 100 }],
  [0, 130, { index: 2, offset: 160 }],
  [0, 999, { index: 3, offset: 240 }],
  [3, -30, { index: 2, offset: -60 }],
  [3, -999, { index: 0, offset: -220 }],
])('row %i dragged by %i lands at %j', (fromIndex, dragOffset, expected) => {
  expect(getDropTarget(ROW_HEIGHTS, 4, fromIndex, dragOffset)).toEqual(
    expected,
  );
});

it('stops before the rows beyond rowCount', () => {
  expect(getDropTarget(ROW_HEIGHTS, 2, 0, 999).index).toBe(1);
});

it('stops before an unmeasured row', () => {
  expect(getDropTarget([60, 60, undefined, 60], 4, 0, 999).index).toBe(1);
});
