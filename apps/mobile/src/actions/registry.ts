import type { ActionType } from '../models/step';
import type { Action } from './action';
import { cloudUpload } from './cloudUpload';
import { convertImage } from './convertImage';
import { copy } from './copy';
import { imageHost } from './imageHost';
import { move } from './move';
import { nearbyShare } from './nearbyShare';
import { open } from './open';
import { resizeImage } from './resizeImage';
import { sftpUpload } from './sftpUpload';
import { shortenUrl } from './shortenUrl';
import { zip } from './zip';

/** Lists the actions in the order of the catalogue. */
const actions: { [Type in ActionType]: Action<Type> } = {
  resizeImage,
  convertImage,
  imageHost,
  shortenUrl,
  nearbyShare,
  copy,
  move,
  zip,
  cloudUpload,
  sftpUpload,
  open,
};

export function getAction<Type extends ActionType>(type: Type): Action<Type> {
  return actions[type];
}

const actionTypes = Object.keys(actions) as ActionType[];

/** Lists the sections of Add to Grid and the actions in each. */
export const ACTION_CATALOG = (
  ['images', 'share', 'files', 'servers'] as const
).map((category) => ({
  category,
  actionTypes: actionTypes.filter(
    (type) => actions[type].category === category
  ),
}));
