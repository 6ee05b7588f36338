import { TILE_COLORS } from '../models/tile';
import { getInputFile, type Action } from './action';
import { DEFAULT_QUALITY } from './images/imageProcessor';
import { saveGeneratedFile } from './saveGeneratedFile';

export const convertImage: Action<'convertImage'> = {
  category: 'images',
  color: TILE_COLORS.violet,
  inputKinds: ['image'],
  outputKind: 'image',
  skipCode: 'notImage',
  createStep: () => ({
    type: 'convertImage',
    format: 'png',
    quality: DEFAULT_QUALITY,
  }),

  runItem: ({ format, quality }, item, context) =>
    context.imageProcessor.withEncodedImage(
      getInputFile(item),
      { format, quality, signal: context.signal },
      (file) => saveGeneratedFile(file, item, context)
    ),
};
