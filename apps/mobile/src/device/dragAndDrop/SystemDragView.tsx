import { useMemo } from 'react';

import {
  type DragContent,
  DragSourceView,
} from '../../../modules/tiledrop-system/dragAndDrop';
import type { FileItem, InputItem } from '../../models/inputItem';
import type { SystemDragViewProps } from '../../services/nativeComponents';
import { getPlatformUri } from '../files/platformUris';
import { convertToSharedUri } from '../files/sharedUris';

function createFileContent({ uri, name, mimeType }: FileItem): DragContent {
  const platformUri = getPlatformUri(uri);
  return platformUri
    ? { fileUri: convertToSharedUri(platformUri), fileName: name, mimeType }
    : {};
}

function createDragContent(item: InputItem): DragContent {
  switch (item.kind) {
    case 'file':
      return createFileContent(item);
    case 'text':
      return { text: item.text };
    case 'url':
      return { text: item.url };
    case 'directory':
      return {};
  }
}

export function SystemDragView({ item, style, testID }: SystemDragViewProps) {
  const content = useMemo(() => createDragContent(item), [item]);
  return <DragSourceView {...content} style={style} testID={testID} />;
}
