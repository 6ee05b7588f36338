import { TILE_COLORS } from '../models/tile';
import type { Action } from './action';
import { createUploadSettings, RELAY_UPLOAD } from './relayUpload';

export const cloudUpload: Action<'cloudUpload'> = {
  ...RELAY_UPLOAD,
  color: TILE_COLORS.blue,
  createStep: (references) => ({
    type: 'cloudUpload',
    ...createUploadSettings('cloud', references),
  }),
};
