import { createSelector } from '@reduxjs/toolkit';

import {
  COLUMN_IDS,
  getColumnId,
  listRowKeys,
  type ColumnId,
} from '../../domain/boardColumns';
import { getHorizonBoundaries } from '../../domain/horizon';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import { selectToday } from './deviceSelectors';
import { selectOpenTasks } from './taskSelectors';

export const selectHorizonBoundaries = createSelector(
  [selectToday],
  getHorizonBoundaries,
);

/** Each column has its own selectors, so an edit sorts only the columns that it changes. */
function createColumnSelectors(columnId: ColumnId) {
  const selectTasks = createListSelector(
    [selectOpenTasks, selectHorizonBoundaries],
    (tasks, boundaries) =>
      tasks.filter(task => getColumnId(task, boundaries) === columnId),
  );
  const selectRowKeys = createListSelector(
    [selectTasks, selectHorizonBoundaries],
    (tasks, boundaries) => listRowKeys(columnId, tasks, boundaries),
  );
  return { selectTasks, selectRowKeys };
}

const selectorsByColumnId = {
  today: createColumnSelectors('today'),
  tomorrow: createColumnSelectors('tomorrow'),
  nextWeek: createColumnSelectors('nextWeek'),
  someday: createColumnSelectors('someday'),
};

export const selectColumnRowKeys = (
  state: RootState,
  columnId: ColumnId,
): string[] => selectorsByColumnId[columnId].selectRowKeys(state);

export const selectColumnTaskCount = (
  state: RootState,
  columnId: ColumnId,
): number => selectorsByColumnId[columnId].selectTasks(state).length;

export const selectScheduledTaskCount = (state: RootState): number =>
  COLUMN_IDS.reduce(
    (sum, columnId) => sum + selectColumnTaskCount(state, columnId),
    0,
  );
