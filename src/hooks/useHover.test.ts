import { act, renderHook } from '@testing-library/react-native';
import { useHover } from './useHover';

it.each([
  ['mouse', true],
  ['touch', false],
])('a %s pointer sets isHovered to %s', async (pointerType, expected) => {
  const { result } = await renderHook(useHover);

  await act(() =>
    result.current.hoverProps.onPointerEnter({ nativeEvent: { pointerType } }),
  );

  expect(result.current.isHovered).toBe(expected);
});
