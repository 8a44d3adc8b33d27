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
  /** Ignores further calls until `savePhoto` has settled. A failure of either step is shown. */
  capturePhoto: (savePhoto: (uri: string) => Promise<void>) => Promise<void>;
}

/** `isFocused` is false while another screen covers the viewfinder. `showFailure` defaults to a toast. */
export function useCameraCapture(
  isFocused = true,
  showFailure?: (message: string) => void,
): CameraCapture {
  const { t } = useTranslation('camera');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isActive = useIsForeground() && isFocused;
  const [isTorchOn] = usePreference('isTorchOn');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const { isSaving: isCapturing, runSave } = useSaveAction(error => {
    const message =
      error instanceof StorageFullError
        ? getErrorMessage(error)
        : t('captureFailed');
    if (showFailure) {
      showFailure(message);
    } else {
      showToast(message, 'error');
    }
  });
  const cameraRef = useRef<CameraHandle>(null);

  if (!isActive && state !== 'starting') {
    setState('starting');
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
    async capturePhoto(savePhoto) {
      const camera = cameraRef.current;
      if (camera) {
        await runSave(async () => savePhoto((await camera.capturePhoto()).uri));
      }
    },
  };
}
