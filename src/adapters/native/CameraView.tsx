import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { captureJpeg } from './captureJpeg';

function CameraSession({
  ref,
  isTorchOn,
  onReady,
  onError,
}: Pick<
  CameraViewProps,
  'ref' | 'isTorchOn' | 'onReady' | 'onError'
>): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [startCount, setStartCount] = useState(0);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureJpeg(photoOutput) }),
    [photoOutput],
  );

  // The OS turns the torch off when the session stops. The `torchMode` prop does not turn it on
  // again, and it reports a refused torch (an overheated phone) as a camera failure.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isTorchOn, startCount]);

  function handleStart(): void {
    setStartCount(count => count + 1);
    onReady();
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive
      // Android's default SurfaceView ignores rounded corners, opacity and screen transitions.
      implementationMode="compatible"
      // The accelerometer cannot tell the orientation of a phone that points at the ground.
      orientationSource="interface"
      allowBackgroundAudioPlayback
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStart}
      onInterruptionEnded={handleStart}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Each activation creates a new session. On Android, another screen's session unbinds the
 * outputs of this one, which then never starts again.
 */
export function CameraView({
  isActive,
  accessibilityLabel,
  style,
  ...sessionProps
}: CameraViewProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={style}>
      {isActive && <CameraSession {...sessionProps} />}
    </View>
  );
}
