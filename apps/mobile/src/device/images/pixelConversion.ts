import type { RawPixelData } from 'react-native-nitro-image';

import type { RgbaImage } from '../../models/image';
import { ServiceError } from '../../services/serviceError';

const OPAQUE_ALPHA = 255;
const SLICE_BYTE_COUNT = 512 * 1024;

/** Visits each pixel's offset, and lets the event loop run between slices. */
async function visitPixels(
  byteCount: number,
  visit: (offset: number) => void
): Promise<void> {
  for (let start = 0; start < byteCount; start += SLICE_BYTE_COUNT) {
    const end = Math.min(start + SLICE_BYTE_COUNT, byteCount);
    for (let offset = start; offset < end; offset += 4) {
      visit(offset);
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Converts premultiplied pixels in any channel order, reusing their buffer. */
export async function convertToRgba({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): Promise<RgbaImage> {
  const redIndex = pixelFormat.indexOf('R');
  const greenIndex = pixelFormat.indexOf('G');
  const blueIndex = pixelFormat.indexOf('B');
  const alphaIndex = pixelFormat.indexOf('A');
  if (alphaIndex < 0) {
    throw new ServiceError(
      'unsupportedFormat',
      `pixelFormat "${pixelFormat}" has no alpha channel`
    );
  }

  // A clamped array rounds each assigned value.
  const bytes = new Uint8ClampedArray(buffer);
  await visitPixels(bytes.length, (offset) => {
    const red = bytes[offset + redIndex] ?? 0;
    const green = bytes[offset + greenIndex] ?? 0;
    const blue = bytes[offset + blueIndex] ?? 0;
    const alpha = bytes[offset + alphaIndex] ?? 0;
    const scale = alpha === 0 ? 0 : OPAQUE_ALPHA / alpha;
    bytes[offset] = red * scale;
    bytes[offset + 1] = green * scale;
    bytes[offset + 2] = blue * scale;
    bytes[offset + 3] = alpha;
  });
  return { width, height, pixels: new Uint8Array(buffer) };
}

/** Returns a premultiplied copy, which is what both platforms' bitmaps hold. */
export async function convertToPremultiplied({
  width,
  height,
  pixels,
}: RgbaImage): Promise<RawPixelData> {
  const bytes = new Uint8ClampedArray(pixels);
  await visitPixels(bytes.length, (offset) => {
    const alpha = bytes[offset + 3] ?? 0;
    if (alpha !== OPAQUE_ALPHA) {
      for (let index = offset; index < offset + 3; index += 1) {
        bytes[index] = ((bytes[index] ?? 0) * alpha) / OPAQUE_ALPHA;
      }
    }
  });
  return { width, height, buffer: bytes.buffer, pixelFormat: 'RGBA' };
}
