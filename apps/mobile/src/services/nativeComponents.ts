import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { InputItem } from '../models/inputItem';
import type { KeyCombination } from '../models/keyCombination';
import type { IncomingItems } from './shareService';

/** Mount one `KeyListener`. It does not report a modifier key on its own. */
export interface KeyListenerProps {
  onKeyPress: (combination: KeyCombination) => void;
}

/**
 * `SystemDropView` accepts drags from other apps. Wrap the target in it: iOS
 * offers a drop only to the view under the finger and to its ancestors.
 */
export interface SystemDropViewProps {
  onDrop: (incoming: IncomingItems) => void;
  onHoverChange: (isHovering: boolean) => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * `SystemDragView` starts a drag of `item` into other apps on a long press. It
 * draws nothing: lay it over the handle's icon.
 */
export interface SystemDragViewProps {
  item: InputItem;
  style: StyleProp<ViewStyle>;
  testID?: string;
}
