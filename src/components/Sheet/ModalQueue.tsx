import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

type QueueState = [
  modalIds: string[],
  setModalIds: Dispatch<SetStateAction<string[]>>,
];

const ModalQueueContext = createContext<QueueState | null>(null);

/**
 * iOS presents one modal per view controller and silently drops a second. Sibling modals under one
 * `ModalQueue` therefore appear one after another.
 */
export function ModalQueue({ children }: { children: ReactNode }): ReactNode {
  const queueState = useState<string[]>([]);
  return <ModalQueueContext value={queueState}>{children}</ModalQueueContext>;
}

/** Enqueues the calling modal while `isRequested`. Call `dequeue` once it has left the screen. */
export function useModalQueue(isRequested: boolean): {
  isFirst: boolean;
  dequeue: () => void;
} {
  const queueState = useContext(ModalQueueContext);
  if (!queueState) {
    throw new Error('useModalQueue requires a ModalQueue ancestor');
  }
  const [modalIds, setModalIds] = queueState;
  const modalId = useId();
  const index = modalIds.indexOf(modalId);
  const dequeue = useCallback(
    () =>
      setModalIds(ids =>
        ids.includes(modalId) ? ids.filter(id => id !== modalId) : ids,
      ),
    [modalId, setModalIds],
  );

  useEffect(() => {
    if (isRequested && index === -1) {
      setModalIds(ids => [...ids, modalId]);
    } else if (!isRequested && index > 0) {
      dequeue();
    }
  }, [isRequested, index, modalId, setModalIds, dequeue]);

  useEffect(() => dequeue, [dequeue]);

  return { isFirst: index === 0, dequeue };
}
