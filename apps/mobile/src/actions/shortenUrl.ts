import { AppError } from '../models/failure';
import { getItemText } from '../models/itemKind';
import { findWebUrls } from '../models/link';
import { TILE_COLORS } from '../models/tile';
import type { Action } from './action';
import { getRequestOptions, saveDeleteToken } from './itemRequests';

export const shortenUrl: Action<'shortenUrl'> = {
  category: 'share',
  color: TILE_COLORS.blue,
  inputKinds: ['url'],
  outputKind: 'url',
  skipCode: 'noLink',
  requirement: 'network',
  createStep: () => ({ type: 'shortenUrl' }),

  expandItem(item) {
    const text = getItemText(item);
    if (text === null) return [item];
    const urls = findWebUrls(text);
    return urls.length > 0
      ? urls.map((url) => ({ kind: 'url', url }))
      : [{ kind: 'text', text }];
  },

  async runItem(_step, item, context) {
    if (item.current.kind !== 'url') throw new AppError('noLink');
    const { short, code, deleteToken } = await context.api.shortenUrl(
      item.current.url,
      getRequestOptions(item, context)
    );
    await saveDeleteToken(
      { kind: 'link', remoteId: code },
      deleteToken,
      item,
      context
    );
    return { outcome: 'linked', output: { kind: 'url', url: short } };
  },
};
