import sharp from 'sharp';

export interface TestImageOptions {
  /** The stored size, before `orientation` applies. */
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp' | 'gif' | 'tiff';
  /** An EXIF orientation from 1 to 8. */
  orientation?: number;
  /** Tints the picture, from 0 to 360. */
  hue?: number;
  /** Leaves the sky, and so the top left pixel, transparent. */
  isTransparent?: boolean;
}

/** Draws a landscape and returns the encoded file. */
export function createTestImage({
  width = 640,
  height = 480,
  format = 'jpeg',
  orientation,
  hue = 200,
  isTransparent = false,
}: TestImageOptions = {}): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 120 90" preserveAspectRatio="xMidYMid slice">
    <rect width="120" height="90" fill="${isTransparent ? 'none' : `hsl(${hue}, 75%, 80%)`}"/>
    <circle cx="84" cy="30" r="9" fill="#fff3bf"/>
    <path d="M0 66L36 32L64 58L82 46L120 68V90H0z" fill="hsl(${hue}, 35%, 52%)"/>
    <path d="M0 72Q30 58 62 70T120 64V90H0z" fill="hsl(${hue}, 45%, 28%)"/>
  </svg>`;
  const image = sharp(Buffer.from(svg)).toFormat(format);
  if (orientation) image.withMetadata({ orientation });
  return image.toBuffer();
}
