import { Portal } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Box } from '../box/Box';
import { OVERLAY_HOST_NAME } from './OverlayHost';
import { useOverlayStack } from './OverlayProvider';
import { useBackPress } from './useBackPress';
import { usePresentation } from './usePresentation';

export interface OverlayControlProps {
  isOpen: boolean;
  /** Reports a dismissal by the user, and must set `isOpen` to false. */
  onClose: () => void;
  testID?: string;
}

interface OverlayProps extends OverlayControlProps {
  label: string | undefined;
  children: ReactElement;
}

const IsClosingContext = createContext(false);

/** Returns whether the enclosing overlay is playing its exit animation. */
export function useIsOverlayClosing(): boolean {
  return useContext(IsClosingContext);
}

/** Renders a modal layer in `OverlayHost`, above those opened before it. */
export function Overlay({
  isOpen,
  onClose,
  label,
  children,
  testID,
}: OverlayProps) {
  const id = useId();
  const { topOverlayId, pushOverlay } = useOverlayStack();
  const { content, openCount } = usePresentation(isOpen ? children : null);

  useBackPress(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return pushOverlay(id);
  }, [id, isOpen, pushOverlay]);

  if (content === null) {
    return null;
  }
  return (
    <Portal hostName={OVERLAY_HOST_NAME} key={openCount}>
      <Box
        key={`${id}${openCount}`}
        role="dialog"
        aria-label={label}
        aria-hidden={topOverlayId !== id}
        onAccessibilityEscape={onClose}
        collapsable={false}
        overflow="hidden"
        // While closing, absorbs the second tap of a double tap.
        pointerEvents={isOpen ? 'auto' : 'box-only'}
        style={StyleSheet.absoluteFill}
        testID={testID}
      >
        <IsClosingContext value={!isOpen}>{content}</IsClosingContext>
      </Box>
    </Portal>
  );
}
