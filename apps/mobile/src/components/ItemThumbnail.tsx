import { Thumbnail, tileColors } from '@tiledrop/ui';
import { Image } from 'expo-image';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Music from 'lucide-react-native/icons/music';
import Type from 'lucide-react-native/icons/type';

import { useServices } from '../hooks/useRuntime';
import type { InputItem } from '../models/inputItem';
import { getItemKind } from '../models/itemKind';

const KIND_GLYPHS = {
  image: { icon: ImageIcon, color: tileColors.green },
  file: { icon: File, color: tileColors.teal },
  directory: { icon: Folder, color: tileColors.amber },
  text: { icon: Type, color: tileColors.violet },
  url: { icon: Link, color: tileColors.blue },
};

const MIME_TYPE_GLYPHS = [
  { pattern: /pdf$/, icon: FileText, color: tileColors.red },
  { pattern: /^video\//, icon: Film, color: tileColors.violet },
  { pattern: /^audio\//, icon: Music, color: tileColors.pink },
  {
    pattern: /zip|x-tar|compressed|\.rar/,
    icon: FileArchive,
    color: tileColors.orange,
  },
  {
    pattern: /csv|excel|spreadsheet/,
    icon: FileSpreadsheet,
    color: tileColors.green,
  },
  { pattern: /^text\/|word|document/, icon: FileText, color: tileColors.blue },
];

function findGlyph(item: InputItem) {
  const mimeType = item.kind === 'file' ? item.mimeType : '';
  return (
    MIME_TYPE_GLYPHS.find(({ pattern }) => pattern.test(mimeType)) ??
    KIND_GLYPHS[getItemKind(item)]
  );
}

interface ItemThumbnailProps {
  item: InputItem;
  size?: number;
}

/** Shows an image's picture, or the icon of any other item's type. */
export function ItemThumbnail({ item, size }: ItemThumbnailProps) {
  const { files } = useServices();
  const { icon, color } = findGlyph(item);
  return (
    <Thumbnail icon={icon} color={color} size={size}>
      {item.kind === 'file' && getItemKind(item) === 'image' && (
        <Image
          source={files.getDisplayUri(item.uri)}
          recyclingKey={item.uri}
          contentFit="cover"
          // A disk cache would keep a copy of a file after its removal.
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      )}
    </Thumbnail>
  );
}
