import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type {
  CameraView,
  CameraViewProps,
  CapturedPhoto,
} from '../../src/adapters/camera';
import type { FileBytes } from './fakeDisk';
import type { FakeFileSystem } from './fakeFileSystem';

/** Supplies the pictures of the fake camera for a viewfinder's accessibility label. */
export interface CameraScene {
  getViewfinderUri(label: string): string | null;
  /** Returns different bytes on each call. */
  renderJpeg(label: string): Promise<FileBytes>;
}

export interface RecordedCapture extends CapturedPhoto {
  label: string;
  isTorchOn: boolean;
}

export interface FakeCamera {
  CameraView: CameraView;
  captures: RecordedCapture[];
  isActive(): boolean;
  /** Makes the camera report `error` instead of starting. Null restores it. */
  setStartError(error: Error | null): void;
  failNextCapture(error: Error): void;
  /** Keeps the next capture pending until the returned function is called. */
  deferNextCapture(): () => void;
}

/** Produces the label as text between JPEG markers, so that a test can tell photos apart. */
const textScene: CameraScene = {
  getViewfinderUri: () => null,
  async renderJpeg(label) {
    const text = new TextEncoder().encode(`${label} ${crypto.randomUUID()}`);
    return Uint8Array.of(0xff, 0xd8, 0xff, ...text, 0xff, 0xd9);
  },
};

export function createFakeCamera(
  fileSystem: FakeFileSystem,
  scene = textScene,
): FakeCamera {
  const captures: RecordedCapture[] = [];
  const captureInterceptors: (() => Promise<void>)[] = [];
  let activeViewCount = 0;
  let startError: Error | null = null;

  function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    accessibilityLabel: label,
    onReady,
    onError,
    style,
  }: CameraViewProps) {
    const reportStart = useEffectEvent(() =>
      startError ? onError(startError) : onReady(),
    );

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      activeViewCount += 1;
      reportStart();
      return () => {
        activeViewCount -= 1;
      };
    }, [isActive]);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (!isActive || startError) {
          throw new Error('capturePhoto requires a started camera');
        }
        await captureInterceptors.shift()?.();
        const uri = fileSystem.writeCacheFile(await scene.renderJpeg(label));
        captures.push({ uri, label, isTorchOn });
        return { uri };
      },
    }));

    const viewfinderUri = isActive ? scene.getViewfinderUri(label) : null;
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {viewfinderUri !== null && (
          <Image
            source={{ uri: viewfinderUri }}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  }

  return {
    CameraView: FakeCameraView,
    captures,
    isActive: () => activeViewCount > 0,
    setStartError(error) {
      startError = error;
    },
    failNextCapture(error) {
      captureInterceptors.push(() => Promise.reject(error));
    },
    deferNextCapture() {
      let completeCapture = () => {};
      const completion = new Promise<void>(resolve => {
        completeCapture = resolve;
      });
      captureInterceptors.push(() => completion);
      return completeCapture;
    },
  };
}
