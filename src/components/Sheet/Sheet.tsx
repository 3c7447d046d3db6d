import type { ReactNode } from 'react';
import { useModalQueue } from './ModalQueue';
import { SheetModal } from './SheetModal';
import { useCloseOnBlur } from './useCloseOnBlur';

export type SheetProps = {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, a downward drag, Android back, Escape and a change of screen. */
  onClose: () => void;
  /** Mounted only while the sheet is on screen, so its state resets at each opening. */
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard, unless the window is too short for the text size. */
  footer?: ReactNode;
  /** Stops the sheet shrinking with its content, so that a filter field does not move while typing. */
  keepsHeight?: boolean;
};

/** A bottom sheet on a phone and a centred dialog on a wide screen. */
export function Sheet(props: SheetProps): ReactNode {
  const { isFirst, dequeue } = useModalQueue(props.isVisible);
  useCloseOnBlur(props.isVisible, props.onClose);
  return isFirst && <SheetModal {...props} onHidden={dequeue} />;
}
