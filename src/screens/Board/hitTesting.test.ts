import { findDropColumn, getEdgeDirection } from './hitTesting';

const pagerFrame = { x: 0, y: 200, width: 390, height: 500 };
const zones = {
  pagerFrame,
  columnWidth: 300,
  tabFrames: [16, 106, 196, 286].map(x => ({
    x,
    y: 150,
    width: 84,
    height: 36,
  })),
};

it.each([
  ['the visible column', { x: 100, y: 400 }, 0, 'today'],
  ['the visible edge of the next column', { x: 350, y: 400 }, 0, 'tomorrow'],
  ['a column that was scrolled into view', { x: 100, y: 400 }, 590, 'nextWeek'],
  ['a tab, at any scroll offset', { x: 50, y: 160 }, 590, 'today'],
  ['the space just above a tab', { x: 300, y: 140 }, 0, 'someday'],
  ['the screen header', { x: 100, y: 60 }, 0, null],
  ['the tab bar', { x: 100, y: 750 }, 0, null],
])('finds the drop column over %s', (_name, point, scrollOffset, expected) => {
  expect(findDropColumn(point, zones, scrollOffset)).toBe(expected);
});

it.each([
  ['the left edge', { x: 10, y: 400 }, -1],
  ['the centre', { x: 195, y: 400 }, 0],
  ['the right edge', { x: 380, y: 400 }, 1],
  ['a tab near the edge', { x: 20, y: 160 }, 0],
])('finds the scroll direction at %s', (_name, point, expected) => {
  expect(getEdgeDirection(point, pagerFrame)).toBe(expected);
});
