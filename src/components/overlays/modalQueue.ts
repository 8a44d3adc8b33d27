import { motion } from '../../constants/theme';

/** Time for the platform to remove an unmounted Modal's window. */
const NATIVE_DISMISS_DELAY_MS = 70;

export interface ModalPresentation {
  modalId: string;
  /** `closing`: the exit animation runs. `dismissing`: the Modal is unmounted. */
  phase: 'open' | 'closing' | 'dismissing';
}

export interface ModalQueue {
  /** Asks to present `modalId`, and returns a function that withdraws the request. */
  requestPresentation(modalId: string): () => void;
  getPresentation(): ModalPresentation | null;
  subscribe(listener: () => void): () => void;
}

/**
 * Presents one of several sibling modals at a time, the latest request first.
 * iOS ignores a Modal that is presented while a sibling is visible or being dismissed.
 */
export function createModalQueue(): ModalQueue {
  const listeners = new Set<() => void>();
  let requestedIds: string[] = [];
  let presentation: ModalPresentation | null = null;

  function setPresentation(nextPresentation: ModalPresentation | null): void {
    presentation = nextPresentation;
    listeners.forEach(listener => listener());
  }

  function dismissModal(modalId: string): void {
    setPresentation({ modalId, phase: 'dismissing' });
    setTimeout(() => {
      setPresentation(null);
      advanceQueue();
    }, NATIVE_DISMISS_DELAY_MS);
  }

  function closeModal(modalId: string): void {
    setPresentation({ modalId, phase: 'closing' });
    setTimeout(() => dismissModal(modalId), motion.exitDurationMs);
  }

  function advanceQueue(): void {
    const [latestId] = requestedIds;
    if (presentation === null && latestId !== undefined) {
      setPresentation({ modalId: latestId, phase: 'open' });
    } else if (
      presentation?.phase === 'open' &&
      presentation.modalId !== latestId
    ) {
      closeModal(presentation.modalId);
    }
  }

  return {
    requestPresentation(modalId) {
      requestedIds = [modalId, ...requestedIds];
      advanceQueue();
      return () => {
        requestedIds = requestedIds.filter(id => id !== modalId);
        advanceQueue();
      };
    },
    getPresentation: () => presentation,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
