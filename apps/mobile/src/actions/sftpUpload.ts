import { TILE_COLORS } from '../models/tile';
import type { Action } from './action';
import { createUploadSettings, RELAY_UPLOAD } from './relayUpload';

export const sftpUpload: Action<'sftpUpload'> = {
  ...RELAY_UPLOAD,
  color: TILE_COLORS.green,
  createStep: (references) => ({
    type: 'sftpUpload',
    ...createUploadSettings('sftp', references),
  }),
};
