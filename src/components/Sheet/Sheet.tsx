import type { ReactNode } from 'react';
import { useModalQueue } from './ModalQueue';
import { SheetModal } from './SheetModal';

export type SheetProps = {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, a downward drag, Android back and Escape. */
  onClose: () => void;
  /** Mounted only while the sheet is on screen, so its state resets at each opening. */
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
};

/** A bottom sheet on a phone and a centred dialog on a wide screen. */
export function Sheet(props: SheetProps): ReactNode {
  const { isFirst, dequeue } = useModalQueue(props.isVisible);
  return isFirst && <SheetModal {...props} onHidden={dequeue} />;
}
