import type { ImageFormat, RgbaImage, Size } from '../models/image';

export type NativeImageFormat = Exclude<ImageFormat, 'tiff'>;

export interface EncodeOptions {
  format: NativeImageFormat;
  /** From 1 to 100. */
  quality: number;
  /** The exact upright size of the output. Defaults to that of the source. */
  size?: Size;
}

/**
 * Wraps the platform's codecs. Every result has its EXIF orientation applied.
 * Rejects with `ServiceError` code `unsupportedFormat` if the device cannot
 * read or write an image. Callers run one call at a time to bound memory, and
 * delete the returned cache files.
 */
export interface ImageService {
  writableFormats: readonly NativeImageFormat[];
  readImageSize(uri: string): Promise<Size>;
  /**
   * Writes the first frame to a cache file without metadata, and returns its
   * URI. JPEG output is flattened on white.
   */
  encodeImage(uri: string, options: EncodeOptions): Promise<string>;
  readPixels(uri: string): Promise<RgbaImage>;
  /** Writes `image` to a PNG cache file and returns its URI. */
  writePixels(image: RgbaImage): Promise<string>;
}
