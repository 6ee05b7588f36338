import {
  createTextItem,
  type InputItem,
} from '@tiledrop/mobile/src/models/inputItem';
import type {
  SystemDragViewProps,
  SystemDropViewProps,
} from '@tiledrop/mobile/src/services/nativeComponents';
import type { DragEvent } from 'react';
import { View } from 'react-native';

import type { FakeFileService } from '../../fakes/files/fakeFileService';
import { readBrowserFile } from './browserFiles';

function isMoveWithinTarget({ currentTarget, relatedTarget }: DragEvent) {
  return (
    relatedTarget instanceof Element &&
    relatedTarget.closest('[data-drop-view]') === currentTarget
  );
}

/** Creates the system drag views on HTML drag and drop. */
export function createBrowserDragViews(files: FakeFileService) {
  async function importFile(transferItem: DataTransferItem) {
    const file = transferItem.getAsFile();
    if (!file) return [];
    return transferItem.webkitGetAsEntry()?.isDirectory
      ? [files.addDirectory(file.name)]
      : [files.addTemporaryCopy(await readBrowserFile(file))];
  }

  async function readItems(transfer: DataTransfer): Promise<InputItem[]> {
    // The browser empties `transfer` at the first `await`.
    const text = transfer.getData('text/plain');
    const items = (
      await Promise.all(Array.from(transfer.items, importFile))
    ).flat();
    return items.length === 0 && text ? [createTextItem(text)] : items;
  }

  function writeItem(transfer: DataTransfer, item: InputItem) {
    if (item.kind === 'text') transfer.setData('text/plain', item.text);
    if (item.kind === 'url') transfer.setData('text/plain', item.url);
    if (item.kind === 'file') {
      transfer.setData(
        'DownloadURL',
        `${item.mimeType}:${item.name}:${files.getDisplayUri(item.uri)}`
      );
    }
  }

  function SystemDropView({
    onDrop,
    onHoverChange,
    ...viewProps
  }: SystemDropViewProps) {
    function handleHover(event: DragEvent) {
      event.stopPropagation();
      if (!isMoveWithinTarget(event)) onHoverChange(event.type === 'dragenter');
    }

    async function handleDrop(event: DragEvent) {
      event.preventDefault();
      event.stopPropagation();
      onHoverChange(false);
      onDrop({ items: await readItems(event.dataTransfer), refusedCount: 0 });
    }

    return (
      <div
        data-drop-view
        style={{ display: 'contents' }}
        onDragEnter={handleHover}
        onDragLeave={handleHover}
        onDragOver={(event) => event.preventDefault()}
        onDrop={handleDrop}
      >
        <View {...viewProps} />
      </div>
    );
  }

  function SystemDragView({ item, ...viewProps }: SystemDragViewProps) {
    return (
      <View {...viewProps}>
        <div
          draggable
          style={{ flex: 1, cursor: 'grab' }}
          onDragStart={(event) => writeItem(event.dataTransfer, item)}
        />
      </View>
    );
  }

  return { SystemDragView, SystemDropView };
}
