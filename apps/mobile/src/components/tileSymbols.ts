import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageUp from 'lucide-react-native/icons/image-up';
import Inbox from 'lucide-react-native/icons/inbox';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import Plane from 'lucide-react-native/icons/plane';
import Radio from 'lucide-react-native/icons/radio';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Scaling from 'lucide-react-native/icons/scaling';
import Server from 'lucide-react-native/icons/server';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';

import type { ActionType } from '../models/step';

export const ACTION_ICONS: Record<ActionType, LucideIcon> = {
  open: AppWindow,
  copy: Copy,
  move: FolderInput,
  nearbyShare: Radio,
  shortenUrl: Link,
  imageHost: ImageUp,
  convertImage: Repeat2,
  resizeImage: Scaling,
  cloudUpload: CloudUpload,
  sftpUpload: Server,
  zip: FileArchive,
};

/** Lists the pickable symbols. A `name` is stored as a tile's `iconSymbol`. */
export const TILE_SYMBOLS = [
  { name: 'star', icon: Star },
  { name: 'heart', icon: Heart },
  { name: 'briefcase', icon: Briefcase },
  { name: 'house', icon: House },
  { name: 'download', icon: Download },
  { name: 'inbox', icon: Inbox },
  { name: 'receipt', icon: Receipt },
  { name: 'fileText', icon: FileText },
  { name: 'image', icon: ImageIcon },
  { name: 'camera', icon: Camera },
  { name: 'music', icon: Music },
  { name: 'film', icon: Film },
  { name: 'bookOpen', icon: BookOpen },
  { name: 'graduationCap', icon: GraduationCap },
  { name: 'plane', icon: Plane },
  { name: 'shoppingBag', icon: ShoppingBag },
  { name: 'wallet', icon: Wallet },
  { name: 'users', icon: Users },
  { name: 'mail', icon: Mail },
  { name: 'messageCircle', icon: MessageCircle },
  { name: 'code', icon: Code },
  { name: 'globe', icon: Globe },
  { name: 'archive', icon: Archive },
  { name: 'zap', icon: Zap },
] as const;

export function findSymbolIcon(iconSymbol: string | null) {
  return TILE_SYMBOLS.find(({ name }) => name === iconSymbol)?.icon;
}
