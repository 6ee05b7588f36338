import sharp from 'sharp';

import type { ImageCodec } from '../fakes/fakeImageService';

/** Lists what Android decodes. sharp also reads TIFF and SVG. */
const DECODABLE_FORMATS = ['png', 'jpeg', 'webp', 'gif', 'heif'];

async function openImage(bytes: Uint8Array) {
  const image = sharp(bytes, { autoOrient: true });
  const { format, autoOrient: size } = await image.metadata();
  if (!DECODABLE_FORMATS.includes(format)) {
    throw new Error(`The device has no decoder for ${format}`);
  }
  return { image, size };
}

export const sharpImageCodec: ImageCodec = {
  async readSize(bytes) {
    const { size } = await openImage(bytes);
    return { width: size.width, height: size.height };
  },
  async encodeImage(bytes, { format, quality, size }) {
    const { image } = await openImage(bytes);
    if (size) image.resize(size.width, size.height, { fit: 'fill' });
    if (format === 'jpeg')
      image.flatten({ background: 'white' }).jpeg({ quality });
    else if (format === 'webp') image.webp({ quality });
    else image.png();
    return image.toBuffer();
  },
  async decodePixels(bytes) {
    const { image } = await openImage(bytes);
    const { data, info } = await image
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      width: info.width,
      height: info.height,
      pixels: new Uint8Array(data),
    };
  },
  encodePng: ({ width, height, pixels }) =>
    sharp(pixels, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer(),
};
