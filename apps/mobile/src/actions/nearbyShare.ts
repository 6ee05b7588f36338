import { ITEM_KINDS } from '../models/itemKind';
import { TILE_COLORS } from '../models/tile';
import type { Action, ActionContext, ItemBatch, StepResult } from './action';

/** Cancels the task if the user dismisses the share sheet. */
export async function shareBatch(
  items: ItemBatch,
  { storage, signal, onProgress }: ActionContext,
  appPackage?: string
): Promise<StepResult> {
  const outcome = await storage.sharing.shareItems(
    items.map(({ current }) => current),
    { appPackage, signal, onProgress }
  );
  if (outcome === 'dismissed') {
    throw new DOMException('The share sheet was dismissed', 'AbortError');
  }
  return { outcome, output: null };
}

export const nearbyShare: Action<'nearbyShare'> = {
  category: 'share',
  color: TILE_COLORS.teal,
  inputKinds: ITEM_KINDS,
  outputKind: null,
  skipCode: 'notFile',
  requirement: 'foreground',
  createStep: () => ({ type: 'nearbyShare' }),
  runBatch: (_step, items, context) => shareBatch(items, context),
};
