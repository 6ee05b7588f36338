export const IMAGE_FORMATS = ['png', 'jpeg', 'webp', 'tiff', 'heic'] as const;

export type ImageFormat = (typeof IMAGE_FORMATS)[number];

export interface Size {
  width: number;
  height: number;
}

/** Holds 8-bit RGBA rows, top to bottom, with unassociated alpha. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
}
