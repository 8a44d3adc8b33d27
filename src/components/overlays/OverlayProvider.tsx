import type { ReactElement, ReactNode } from 'react';

import { ModalQueueProvider } from './ModalQueueProvider';
import { ToastProvider } from './ToastProvider';
import { ToastViewport } from './ToastViewport';

/** Hosts toasts, sheets and the photo viewer. Mount it once, around the navigator. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ToastProvider>
      <ModalQueueProvider>
        {children}
        <ToastViewport />
      </ModalQueueProvider>
    </ToastProvider>
  );
}
