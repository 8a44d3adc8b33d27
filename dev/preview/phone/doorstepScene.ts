import {
  drawDoorstepSvg,
  type DoorstepSubject,
} from '../../../server/dev/drawDoorstep';
import type { CameraScene } from '../../adapters/fakeCamera';

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1600;
const NOISE_SPECK_COUNT = 400;

/** Draws the door whose number is the last word with a digit in the viewfinder's label. */
export function createDoorstepScene(
  getSubject: () => DoorstepSubject,
): CameraScene {
  function getViewfinderUri(label: string): string {
    const unitNumber = label.match(/[\w-]*\d[\w-]*/g)?.at(-1) ?? '';
    const seed = [...unitNumber].reduce(
      (sum, character) => sum * 7 + character.charCodeAt(0),
      0,
    );
    const svg = drawDoorstepSvg({ unitNumber, subject: getSubject(), seed });
    return `data:image/svg+xml;base64,${btoa(svg)}`;
  }

  return {
    getViewfinderUri,
    async renderJpeg(label) {
      const image = new Image();
      image.src = getViewfinderUri(label);
      await image.decode();

      const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) {
        throw new Error('the browser provides no 2D canvas context');
      }
      context.drawImage(image, 0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
      drawSensorNoise(context);
      const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: 0.7,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}

/** Makes each photo distinct, since the server flags identical photos. */
function drawSensorNoise(context: OffscreenCanvasRenderingContext2D): void {
  context.fillStyle = 'rgb(255 255 255 / 5%)';
  for (let index = 0; index < NOISE_SPECK_COUNT; index += 1) {
    context.fillRect(
      Math.random() * PHOTO_WIDTH,
      Math.random() * PHOTO_HEIGHT,
      3,
      3,
    );
  }
}
