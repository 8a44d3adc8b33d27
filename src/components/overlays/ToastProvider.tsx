import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useErrorMessage } from '../../i18n';
import type { BannerProps } from '../Banner';

const TOAST_DURATION_MS = 3_500;
const ERROR_TOAST_DURATION_MS = 6_000;

type Toast = Pick<BannerProps, 'message' | 'tone'>;

interface ToastControls {
  /** Replaces the current toast. `tone` defaults to `success`. */
  showToast: (message: string, tone?: Toast['tone']) => void;
  /** Shows the user's wording for `error.code`. */
  showErrorToast: (error: unknown) => void;
}

export const CurrentToastContext = createContext<Toast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showErrorToast: error =>
        setToast({ message: getErrorMessage(error), tone: 'error' }),
    }),
    [getErrorMessage],
  );

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (controls === null) {
    throw new Error('useToast requires an OverlayProvider ancestor');
  }
  return controls;
}
