import * as UTIF from 'utif2';

import { AppError } from '../../models/failure';
import type { Size } from '../../models/image';
import { applyOrientation, unpremultiplyAlpha } from './pixels';

// The codec holds the file and its pixels in memory at once.
export const MAX_TIFF_BYTES = 200 * 1024 * 1024;
const MAX_TIFF_PIXELS = 52_000_000;
const HEADER_BYTES = 256;

const TAG = {
  width: 't256',
  height: 't257',
  bitsPerSample: 't258',
  compression: 't259',
  photometric: 't262',
  stripOffsets: 't273',
  orientation: 't274',
  samplesPerPixel: 't277',
  rowsPerStrip: 't278',
  stripByteCounts: 't279',
  planarConfiguration: 't284',
  tileOffsets: 't324',
  tileByteCounts: 't325',
  extraSamples: 't338',
  sampleFormat: 't339',
} as const;

const ASSOCIATED_ALPHA = 1;
const UNASSOCIATED_ALPHA = 2;
const JPEG_COMPRESSION = 7;

// utif2 returns wrong pixels, not an error, for anything outside these lists.
// None, CCITT group 3 and 4, LZW, JPEG, Deflate (two codes) and PackBits.
const SUPPORTED_COMPRESSIONS = [1, 3, 4, 5, JPEG_COMPRESSION, 8, 32946, 32773];
/** Lists `samples x bits` per pixel, indexed by photometric interpretation. */
const SUPPORTED_LAYOUTS: Record<number, readonly string[]> = {
  0: ['1x1', '1x4', '1x8', '1x16'], // white is zero
  1: ['1x1', '1x2', '1x8', '2x8', '1x16'], // black is zero
  2: ['3x8', '4x8', '3x16', '4x16'], // RGB
  3: ['1x1', '1x2', '1x4', '1x8'], // palette
  5: ['4x8'], // CMYK
};

function readValues(page: UTIF.IFD, tag: string): number[] {
  const values = page[tag];
  return Array.isArray(values) ? values.map(Number) : [];
}

function readValue(page: UTIF.IFD, tag: string, defaultValue: number): number {
  return readValues(page, tag)[0] ?? defaultValue;
}

function isLayoutSupported(page: UTIF.IFD): boolean {
  const compression = readValue(page, TAG.compression, 1);
  const sampleCount = readValue(page, TAG.samplesPerPixel, 1);
  const layout = `${sampleCount}x${readValue(page, TAG.bitsPerSample, 1)}`;
  const layouts =
    compression === JPEG_COMPRESSION
      ? ['1x8', '3x8']
      : (SUPPORTED_LAYOUTS[readValue(page, TAG.photometric, 0)] ?? []);
  return (
    SUPPORTED_COMPRESSIONS.includes(compression) &&
    layouts.includes(layout) &&
    readValue(page, TAG.sampleFormat, 1) === 1 &&
    (sampleCount === 1 || readValue(page, TAG.planarConfiguration, 1) === 1)
  );
}

function hasAllPixelData(page: UTIF.IFD, fileLength: number): boolean {
  const isTiled = TAG.tileOffsets in page;
  const offsets = readValues(
    page,
    isTiled ? TAG.tileOffsets : TAG.stripOffsets
  );
  const lengths = readValues(
    page,
    isTiled ? TAG.tileByteCounts : TAG.stripByteCounts
  );
  return (
    offsets.length > 0 &&
    offsets.every(
      (offset, index) => offset + (lengths[index] ?? 0) <= fileLength
    )
  );
}

export function assertTiffSize({ width, height }: Size): void {
  if (width * height > MAX_TIFF_PIXELS) throw new AppError('tiffTooLarge');
}

/**
 * Ends the page list after the first page, in place, and returns whether it
 * went on. utif2 would follow a list that loops until memory runs out.
 */
function detachLaterPages(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, 0, bytes.length);
  const isLittleEndian = String.fromCharCode(view.getUint8(0)) === 'I';
  const pageOffset = view.getUint32(4, isLittleEndian);
  const linkOffset =
    pageOffset + 2 + 12 * view.getUint16(pageOffset, isLittleEndian);
  const hasMorePages = view.getUint32(linkOffset) !== 0;
  view.setUint32(linkOffset, 0);
  return hasMorePages;
}

function readPixels(page: UTIF.IFD): Uint8Array {
  const pixels = UTIF.toRGBA8(page);
  const sampleCount = readValue(page, TAG.samplesPerPixel, 1);
  // utif2 drops the alpha of grey images, and of the last CMYK pixel.
  if (sampleCount === 2) {
    for (let index = 0; index < pixels.length / 4; index += 1) {
      pixels[4 * index + 3] = page.data[2 * index + 1] ?? 255;
    }
  }
  if (readValue(page, TAG.photometric, 0) === 5)
    pixels[pixels.length - 1] = 255;

  if (readValue(page, TAG.extraSamples, 0) === ASSOCIATED_ALPHA) {
    unpremultiplyAlpha(pixels);
  }
  return pixels;
}

/** Decodes the first page, upright. `bytes` must start at its buffer's start. */
export function decodeTiff(bytes: Uint8Array<ArrayBuffer>) {
  try {
    const hasMorePages = detachLaterPages(bytes);
    const [page] = UTIF.decode(bytes.buffer);
    if (!page || !isLayoutSupported(page))
      throw new AppError('unsupportedFormat');
    if (!hasAllPixelData(page, bytes.length))
      throw new AppError('imageDamaged');
    const width = readValue(page, TAG.width, 0);
    const height = readValue(page, TAG.height, 0);
    assertTiffSize({ width, height });

    // utif2 expands a grey JPEG strip to three samples a pixel.
    if (readValue(page, TAG.compression, 1) === JPEG_COMPRESSION) {
      page[TAG.samplesPerPixel] = [3];
    }
    UTIF.decodeImage(bytes.buffer, page);
    const image = applyOrientation(
      { width, height, pixels: readPixels(page) },
      readValue(page, TAG.orientation, 1)
    );
    return { image, hasMorePages };
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('unsupportedFormat', { cause });
  }
}

/** Returns the bytes that make an uncompressed TIFF when RGBA rows follow. */
export function encodeTiffHeader({ width, height }: Size): Uint8Array {
  const tags: Record<string, number[]> = {
    [TAG.width]: [width],
    [TAG.height]: [height],
    [TAG.bitsPerSample]: [8, 8, 8, 8],
    [TAG.compression]: [1],
    [TAG.photometric]: [2],
    [TAG.stripOffsets]: [HEADER_BYTES],
    [TAG.samplesPerPixel]: [4],
    [TAG.rowsPerStrip]: [height],
    [TAG.stripByteCounts]: [width * height * 4],
    [TAG.planarConfiguration]: [1],
    [TAG.extraSamples]: [UNASSOCIATED_ALPHA],
  };
  const header = new Uint8Array(HEADER_BYTES);
  // The declared type demands decoded fields, which the encoder would reject.
  header.set(new Uint8Array(UTIF.encode([tags as UTIF.IFD])));
  return header;
}
