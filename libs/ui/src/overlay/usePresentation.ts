import { useEffect, useState, type ReactElement } from 'react';

import { motion } from '../theme/metrics';

/**
 * Returns `element` as `content`, and retains it through the exit animation
 * after `element` becomes null. `openCount` increases with each opening.
 */
export function usePresentation(element: ReactElement | null) {
  const isOpen = element !== null;
  const [content, setContent] = useState<ReactElement | null>(null);
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && content !== element) {
    setContent(element);
  }
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setOpenCount(isOpen ? openCount + 1 : openCount);
  }

  const isClosing = !isOpen && content !== null;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setContent(null), motion.overlayDuration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return { content, openCount };
}
