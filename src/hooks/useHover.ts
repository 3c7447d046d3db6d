import { useState } from 'react';
import type { ViewProps } from 'react-native';

type Hover = {
  isHovered: boolean;
  hoverProps: Pick<ViewProps, 'onPointerEnter' | 'onPointerLeave'>;
};

/** Tracks a mouse or pen over the view that receives `hoverProps`, including its children. */
export function useHover(): Hover {
  const [isHovered, setIsHovered] = useState(false);

  return {
    isHovered,
    hoverProps: {
      onPointerEnter: ({ nativeEvent }) =>
        setIsHovered(nativeEvent.pointerType !== 'touch'),
      onPointerLeave: () => setIsHovered(false),
    },
  };
}
