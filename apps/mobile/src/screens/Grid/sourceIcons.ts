import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ImageIcon from 'lucide-react-native/icons/image';

import type { ItemSource } from '../../actions/chain';

export const SOURCE_ICONS: Record<ItemSource, LucideIcon> = {
  files: FilePlus,
  photos: ImageIcon,
  clipboard: ClipboardPaste,
  directory: FolderPlus,
};
