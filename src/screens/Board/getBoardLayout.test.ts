import { getBoardLayout } from './getBoardLayout';

it('centres the inner columns on a phone and aligns the outer ones with the margin', () => {
  expect(getBoardLayout(390, 1)).toEqual({
    isPaged: true,
    columnWidth: 304,
    pageOffsets: [0, 287, 601, 888],
  });
});

it('fits the columns side by side on a wide screen', () => {
  expect(getBoardLayout(1022, 1)).toMatchObject({
    isPaged: false,
    columnWidth: 240,
    pageOffsets: [0, 0, 0, 0],
  });
});

it('pages on a wide screen at 200% text size', () => {
  expect(getBoardLayout(1022, 2)).toMatchObject({
    isPaged: true,
    columnWidth: 660,
  });
});
