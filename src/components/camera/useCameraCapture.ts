import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle, CameraViewProps } from '../../adapters/camera';
import { StorageFullError } from '../../adapters/storageFullError';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePreference } from '../../hooks/usePreference';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useErrorMessage } from '../../i18n';
import { useToast } from '../overlays/ToastProvider';

export interface CameraCapture {
  /** Spread these on `CameraView`, and unmount it while `hasFailed`. */
  viewProps: Omit<CameraViewProps, 'accessibilityLabel' | 'style'>;
  canCapture: boolean;
  isCapturing: boolean;
  hasFailed: boolean;
  restartCamera: () => void;
  /** Returns the user's wording for an error of `capturePhoto`. */
  describeError: (error: unknown) => string;
  /** Ignores further calls until `savePhoto` has settled. A failure of either step is shown. */
  capturePhoto: (savePhoto: (uri: string) => Promise<void>) => Promise<void>;
}

/** `isFocused` is false while another screen covers the viewfinder. `showError` defaults to a toast. */
export function useCameraCapture(
  isFocused = true,
  showError?: (error: unknown) => void,
): CameraCapture {
  const { t } = useTranslation('camera');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isActive = useIsForeground() && isFocused;
  const [isTorchOn] = usePreference('isTorchOn');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const { isSaving: isCapturing, runSave } = useSaveAction(
    showError ?? (error => showToast(describeError(error), 'error')),
  );
  const cameraRef = useRef<CameraHandle>(null);

  if (!isActive && state !== 'starting') {
    setState('starting');
  }

  function describeError(error: unknown): string {
    return error instanceof StorageFullError
      ? getErrorMessage(error)
      : t('captureFailed');
  }

  return {
    viewProps: {
      ref: cameraRef,
      isActive,
      isTorchOn,
      onReady: () => setState('ready'),
      onError: () => setState('failed'),
    },
    canCapture: state === 'ready' && !isCapturing,
    isCapturing,
    hasFailed: state === 'failed',
    restartCamera: () => setState('starting'),
    describeError,
    async capturePhoto(savePhoto) {
      const camera = cameraRef.current;
      if (camera) {
        await runSave(async () => savePhoto((await camera.capturePhoto()).uri));
      }
    },
  };
}
