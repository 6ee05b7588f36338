import { AppError } from '../models/failure';
import { TILE_COLORS } from '../models/tile';
import { getInputFile, type Action } from './action';
import { DEFAULT_QUALITY } from './images/imageProcessor';
import { saveGeneratedFile } from './saveGeneratedFile';

export const resizeImage: Action<'resizeImage'> = {
  category: 'images',
  color: TILE_COLORS.orange,
  inputKinds: ['image'],
  outputKind: 'image',
  skipCode: 'notImage',
  createStep: ({ presets }) => ({
    type: 'resizeImage',
    presetId: presets[0]?.id ?? null,
  }),

  async runItem({ presetId }, item, context) {
    const preset = context.task.presets.find(({ id }) => id === presetId);
    if (!preset) throw new AppError('presetMissing');
    return context.imageProcessor.withEncodedImage(
      getInputFile(item),
      { preset, quality: DEFAULT_QUALITY, signal: context.signal },
      (file) => saveGeneratedFile(file, item, context)
    );
  },
};
