import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const assetDirectory = path.join(__dirname, '../../apps/mobile/assets');
const sourceDirectory = path.join(assetDirectory, 'source');

/** Renders each SVG in `sourceDirectory` to a PNG in `assetDirectory`. */
async function renderIcons(): Promise<void> {
  for (const fileName of await readdir(sourceDirectory)) {
    const { name } = path.parse(fileName);
    const image = sharp(path.join(sourceDirectory, fileName));
    // The App Store rejects an app icon that has an alpha channel.
    if (name === 'icon') {
      image.removeAlpha();
    }
    await image.toFile(path.join(assetDirectory, `${name}.png`));
  }
}

void renderIcons();
