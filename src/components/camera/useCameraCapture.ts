import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle, CameraViewProps } from '../../adapters/camera';
import { useDependencies } from '../../adapters/DependenciesProvider';
import { StorageFullError } from '../../adapters/storageFullError';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePreference } from '../../hooks/usePreference';
import { useToast } from '../overlays/ToastProvider';

interface CameraCapture {
  /** Spread these on `CameraView`, and unmount it while `hasFailed`. */
  viewProps: Omit<CameraViewProps, 'accessibilityLabel' | 'style'>;
  canCapture: boolean;
  hasFailed: boolean;
  restartCamera: () => void;
  /** Ignores further calls until `savePhoto` has settled. A failure of either step shows a toast. */
  capturePhoto: (savePhoto: (uri: string) => Promise<void>) => Promise<void>;
}

/** `isFocused` is false while another screen covers the viewfinder. */
export function useCameraCapture(isFocused = true): CameraCapture {
  const { t } = useTranslation('camera');
  const { haptics } = useDependencies();
  const { showToast, showErrorToast } = useToast();
  const isActive = useIsForeground() && isFocused;
  const [isTorchOn] = usePreference('isTorchOn');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [isCapturing, setIsCapturing] = useState(false);
  // The second press of a double tap can arrive before `isCapturing` has rendered.
  const isCapturingRef = useRef(false);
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
    hasFailed: state === 'failed',
    restartCamera: () => setState('starting'),
    async capturePhoto(savePhoto) {
      if (isCapturingRef.current || !cameraRef.current) {
        return;
      }
      isCapturingRef.current = true;
      setIsCapturing(true);
      try {
        await savePhoto((await cameraRef.current.capturePhoto()).uri);
        haptics.playEffect('success');
      } catch (error) {
        haptics.playEffect('error');
        if (error instanceof StorageFullError) {
          showErrorToast(error);
        } else {
          showToast(t('captureFailed'), 'error');
        }
      } finally {
        isCapturingRef.current = false;
        setIsCapturing(false);
      }
    },
  };
}
