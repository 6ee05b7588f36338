import { TILE_COLORS } from '../models/tile';
import type { Action } from './action';
import { nearbyShare, shareBatch } from './nearbyShare';

/** Sends the items to the app of an app tile. */
export const open: Action<'open'> = {
  category: null,
  color: TILE_COLORS.blue,
  inputKinds: nearbyShare.inputKinds,
  outputKind: null,
  skipCode: 'notFile',
  requirement: 'foreground',
  createStep: () => ({ type: 'open', appPackage: '' }),
  runBatch: (step, items, context) =>
    shareBatch(items, context, step.appPackage),
};
