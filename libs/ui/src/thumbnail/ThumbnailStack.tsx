import { Children, isValidElement, type ReactNode } from 'react';

import { Box } from '../box/Box';
import type { ColorName } from '../theme/colors';

const OVERLAP = 14;

interface ThumbnailStackProps {
  children: ReactNode;
  /** Matches the colour behind the stack, to separate the thumbnails. */
  ringColor?: ColorName;
}

/** Overlaps its `Thumbnail` children in a row. */
export function ThumbnailStack({
  children,
  ringColor = 'surface',
}: ThumbnailStackProps) {
  const thumbnails = Children.toArray(children).filter(isValidElement);
  return (
    <Box flexDirection="row">
      {thumbnails.map((thumbnail, index) => (
        <Box
          key={thumbnail.key}
          padding="xxs"
          borderRadius="button"
          backgroundColor={ringColor}
          style={index > 0 && { marginStart: -OVERLAP }}
        >
          {thumbnail}
        </Box>
      ))}
    </Box>
  );
}
