import type { CameraPhotoOutput } from 'react-native-vision-camera';
import type { CapturedPhoto } from '../camera';
import { getScaledSize } from './getScaledSize';
import { writeToDisk } from './writeToDisk';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY_PCT = 70;

/** Each native buffer is disposed at once: left to the garbage collector, they stall the camera. */
export async function captureJpeg(
  photoOutput: CameraPhotoOutput,
): Promise<CapturedPhoto> {
  // Porters work at residents' doors at night, so the shutter is silent where the law allows it.
  const photo = await photoOutput.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  const uprightImage = await photo
    .toImageAsync()
    .finally(() => photo.dispose());

  const { width, height } = getScaledSize(uprightImage, MAX_EDGE_PX);
  const scaledImage = await uprightImage.resizeAsync(width, height);
  try {
    const path = await writeToDisk(() =>
      scaledImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PCT),
    );
    return { uri: `file://${path}` };
  } finally {
    // On Android the two images share one bitmap when the size is unchanged.
    scaledImage.dispose();
    uprightImage.dispose();
  }
}
