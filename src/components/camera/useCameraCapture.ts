import { useRef, useState } from 'react';

import type { CameraHandle, CameraViewProps } from '../../adapters/camera';
import { useDependencies } from '../../adapters/DependenciesProvider';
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

export function useCameraCapture(): CameraCapture {
  const { haptics } = useDependencies();
  const { showErrorToast } = useToast();
  const isForeground = useIsForeground();
  const [isTorchOn] = usePreference('isTorchOn');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [isCapturing, setIsCapturing] = useState(false);
  // The second press of a double tap can arrive before `isCapturing` has rendered.
  const isCapturingRef = useRef(false);
  const cameraRef = useRef<CameraHandle>(null);

  return {
    viewProps: {
      ref: cameraRef,
      isActive: isForeground,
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
        showErrorToast(error);
      } finally {
        isCapturingRef.current = false;
        setIsCapturing(false);
      }
    },
  };
}
