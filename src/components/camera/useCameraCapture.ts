import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle, CameraViewProps } from '../../adapters/camera';
import { StorageFullError } from '../../adapters/storageFullError';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePreference } from '../../hooks/usePreference';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../overlays/ToastProvider';

interface CameraCapture {
  /** Spread these on `CameraView`, and unmount it while `hasFailed`. */
  viewProps: Omit<CameraViewProps, 'accessibilityLabel' | 'style'>;
  canCapture: boolean;
  isCapturing: boolean;
  hasFailed: boolean;
  restartCamera: () => void;
  /** Ignores further calls until `savePhoto` has settled. A failure of either step shows a toast. */
  capturePhoto: (savePhoto: (uri: string) => Promise<void>) => Promise<void>;
}

/** `isFocused` is false while another screen covers the viewfinder. */
export function useCameraCapture(isFocused = true): CameraCapture {
  const { t } = useTranslation('camera');
  const { showToast, showErrorToast } = useToast();
  const isActive = useIsForeground() && isFocused;
  const [isTorchOn] = usePreference('isTorchOn');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const { isSaving: isCapturing, runSave } = useSaveAction(error =>
    error instanceof StorageFullError
      ? showErrorToast(error)
      : showToast(t('captureFailed'), 'error'),
  );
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
