import { buildTask } from '../../test/factories';
import { getReorderedSortIndexes } from './taskOrder';

const MOVED = -100;

it.each([
  ['to the start', [MOVED, 10, 20], { 0: 9 }],
  ['between two tasks', [10, MOVED, 20], { 1: 15 }],
  ['to the end', [10, 20, MOVED], { 2: 21 }],
  ['between equal indexes', [10, MOVED, 10, 11, 30], { 1: 11, 2: 12, 3: 13 }],
  ['between adjacent floats', [1, MOVED, 1 + Number.EPSILON], { 1: 2, 2: 3 }],
])(
  'a move %s changes the fewest sort indexes',
  (_name, sortIndexes, expected) => {
    const tasks = sortIndexes.map((sortIndex, index) =>
      buildTask({ id: String(index), sortIndex }),
    );

    const changes = getReorderedSortIndexes(
      tasks,
      String(sortIndexes.indexOf(MOVED)),
    );

    expect(Object.fromEntries(changes)).toEqual(expected);
  },
);
