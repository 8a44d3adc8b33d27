import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A JPEG in a temporary directory. Pass `uri` to `PhotoFiles.saveFile` to keep it. */
export interface CapturedPhoto {
  uri: string;
}

export interface CameraHandle {
  /**
   * Captures a JPEG of at most 1600 px on the long edge, at quality 70.
   * Rejects before `onReady`, and with `StorageFullError` when the disk is full.
   */
  capturePhoto(): Promise<CapturedPhoto>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** False releases the camera. Pass false while the screen is blurred or the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Names the subject, for example "Camera, unit 421". */
  accessibilityLabel: string;
  /** Called each time the camera has started and can capture. */
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

/** The live viewfinder. Mount it only while the camera permission is granted. */
export type CameraView = ComponentType<CameraViewProps>;
