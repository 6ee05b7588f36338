import { strFromU8, strToU8 } from 'fflate';

import type { ImageCodec } from '../fakes/fakeImageService';

/**
 * Treats any text as an image, and encodes `beach` to `beach as webp`. It uses
 * no thread, so it is quick and its order of completion is repeatable.
 */
export const textImageCodec: ImageCodec = {
  readSize: async () => ({ width: 4000, height: 3000 }),
  encodeImage: async (bytes, { format }) =>
    strToU8(`${strFromU8(bytes)} as ${format}`),
  decodePixels: async () => ({
    width: 1,
    height: 1,
    pixels: new Uint8Array(4),
  }),
  encodePng: async ({ pixels }) => pixels,
};
