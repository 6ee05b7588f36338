import type { RgbaImage } from '../../models/image';

/** Returns `image` upright, given its TIFF or EXIF orientation from 1 to 8. */
export function applyOrientation(
  image: RgbaImage,
  orientation: number
): RgbaImage {
  if (orientation < 2 || orientation > 8) return image;

  const isTransposed = orientation >= 5;
  const flipsColumns = [2, 3, 7, 8].includes(orientation);
  const flipsRows = [3, 4, 6, 7].includes(orientation);
  const { width, height } = image;
  const source = new Uint32Array(
    image.pixels.buffer,
    image.pixels.byteOffset,
    width * height
  );
  const target = new Uint32Array(source.length);
  for (let y = 0; y < height; y += 1) {
    const row = flipsRows ? height - 1 - y : y;
    for (let x = 0; x < width; x += 1) {
      const column = flipsColumns ? width - 1 - x : x;
      const index = isTransposed ? column * height + row : row * width + column;
      target[index] = source[y * width + x] ?? 0;
    }
  }
  const pixels = new Uint8Array(target.buffer);
  return isTransposed
    ? { width: height, height: width, pixels }
    : { width, height, pixels };
}

/** Converts associated alpha to unassociated alpha, in place. */
export function unpremultiplyAlpha(pixels: Uint8Array): void {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (!alpha || alpha === 255) continue;
    for (let index = offset; index < offset + 3; index += 1) {
      pixels[index] = Math.min(
        255,
        Math.round(((pixels[index] ?? 0) * 255) / alpha)
      );
    }
  }
}
