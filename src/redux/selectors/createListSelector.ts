import { createSelectorCreator, weakMapMemoize } from '@reduxjs/toolkit';

function haveSameItems(left: unknown[], right: unknown[]): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** `createSelector` for an array: a result with the same items as the previous one keeps its identity. */
export const createListSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: { resultEqualityCheck: haveSameItems },
});
