import type { Size } from '@tiledrop/mobile/src/models/image';

import type { ImageCodec } from '../../fakes/fakeImageService';
import { createBlob } from './browserFiles';

function createContext({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`Cannot create a ${width}x${height} canvas`);
  return context;
}

async function drawImage(
  bytes: Uint8Array,
  size?: Size,
  backgroundColor = 'transparent'
) {
  const bitmap = await createImageBitmap(createBlob(bytes));
  const { width, height } = size ?? bitmap;
  const context = createContext({ width, height });
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

async function encodeCanvas(
  canvas: OffscreenCanvas,
  options: ImageEncodeOptions
) {
  const blob = await canvas.convertToBlob(options);
  // A browser without the encoder falls back to PNG silently.
  if (blob.type !== options.type)
    throw new Error(`The browser cannot encode ${options.type}`);
  return new Uint8Array(await blob.arrayBuffer());
}

export const canvasImageCodec: ImageCodec = {
  async readSize(bytes) {
    const bitmap = await createImageBitmap(createBlob(bytes));
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  },
  async encodeImage(bytes, { format, quality, size }) {
    const { canvas } = await drawImage(
      bytes,
      size,
      format === 'jpeg' ? 'white' : 'transparent'
    );
    return encodeCanvas(canvas, {
      type: `image/${format}`,
      quality: quality / 100,
    });
  },
  async decodePixels(bytes) {
    const context = await drawImage(bytes);
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return { width, height, pixels: new Uint8Array(data.buffer) };
  },
  encodePng({ width, height, pixels }) {
    const context = createContext({ width, height });
    context.putImageData(
      new ImageData(new Uint8ClampedArray(pixels), width, height),
      0,
      0
    );
    return encodeCanvas(context.canvas, { type: 'image/png' });
  },
};
