import type { FileService } from '../../services/fileService';
import { CHUNK_BYTES, readFileBytes } from '../../storage/fileContents';

const GIF_EXTENSION = 0x21;
const GIF_IMAGE = 0x2c;
const GIF_HEADER_BYTES = 13;
const GIF_DESCRIPTOR_BYTES = 10;
const MARKER_SEARCH_BYTES = 4096;

function getColorTableLength(flags = 0): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function hasSecondGifFrame(bytes: Uint8Array): boolean {
  let offset = GIF_HEADER_BYTES + getColorTableLength(bytes[10]);
  let hasFrame = false;
  for (;;) {
    if (bytes[offset] === GIF_EXTENSION) {
      offset += 2;
    } else if (bytes[offset] === GIF_IMAGE) {
      if (hasFrame) return true;
      hasFrame = true;
      // The byte after the colour table holds the LZW code size.
      offset +=
        GIF_DESCRIPTOR_BYTES + getColorTableLength(bytes[offset + 9]) + 1;
    } else {
      return false;
    }
    // Each sub-block starts with its length, and length 0 ends the block.
    for (let length = bytes[offset]; length; length = bytes[offset])
      offset += length + 1;
    offset += 1;
  }
}

/** Returns whether the start of a GIF, WebP or PNG file shows an animation. */
export async function isAnimatedImage(
  files: FileService,
  uri: string,
  mimeType: string
): Promise<boolean> {
  if (mimeType === 'image/gif') {
    return hasSecondGifFrame(await readFileBytes(files, uri, CHUNK_BYTES));
  }
  if (!/webp|png/.test(mimeType)) return false;
  const header = await readFileBytes(files, uri, MARKER_SEARCH_BYTES);
  return String.fromCharCode(...header).includes(
    mimeType === 'image/webp' ? 'ANIM' : 'acTL'
  );
}
