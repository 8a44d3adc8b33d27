import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { createModalQueue, type ModalQueue } from './modalQueue';

const ModalQueueContext = createContext<ModalQueue | null>(null);

/** Gives the modals of one window a shared queue. */
export function ModalQueueProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [queue] = useState(createModalQueue);
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

export function useModalQueue(): ModalQueue {
  const queue = useContext(ModalQueueContext);
  if (queue === null) {
    throw new Error('useModalQueue requires an OverlayProvider ancestor');
  }
  return queue;
}
