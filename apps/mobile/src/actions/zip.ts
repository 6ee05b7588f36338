import { i18n } from '../i18n';
import { splitFileName } from '../models/fileName';
import { ITEM_KINDS } from '../models/itemKind';
import { TILE_COLORS } from '../models/tile';
import { withArchive } from '../storage/staging';
import type { Action, ItemBatch } from './action';
import { saveGeneratedFile } from './saveGeneratedFile';

function getArchiveName([{ current }, secondItem]: ItemBatch): string {
  if (!secondItem && current.kind === 'directory') return current.name;
  if (!secondItem && current.kind === 'file')
    return splitFileName(current.name).stem;
  return i18n.t('actions.archiveName');
}

export const zip: Action<'zip'> = {
  category: 'files',
  color: TILE_COLORS.orange,
  inputKinds: ITEM_KINDS,
  outputKind: 'file',
  skipCode: 'notFile',
  createStep: () => ({ type: 'zip' }),

  runBatch: (_step, items, context) =>
    withArchive(
      context.services,
      {
        items: items.map(({ current }) => current),
        name: getArchiveName(items),
        signal: context.signal,
        onProgress: context.onProgress,
      },
      (archive) => saveGeneratedFile(archive, items[0], context)
    ),
};
