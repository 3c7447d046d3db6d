import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

type WrapDetection = {
  isWrapped: boolean;
  onItemLayout: (event: LayoutChangeEvent) => void;
};

/** Detects that a row of equally tall items needs a second line at the current window width. */
export function useWrapDetection(): WrapDetection {
  const { width } = useWindowDimensions();
  const [wrappedAtWidth, setWrappedAtWidth] = useState<number | null>(null);

  return {
    isWrapped: wrappedAtWidth === width,
    onItemLayout: ({ nativeEvent: { layout } }) => {
      if (layout.y > layout.height) {
        setWrappedAtWidth(width);
      }
    },
  };
}
