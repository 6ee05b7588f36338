import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { RowFrame, type RowFrameProps } from '../listRow/RowFrame';
import { SelectionMark } from '../optionRow/SelectionMark';
import { Text } from '../text/Text';

interface FileRowProps extends RowFrameProps {
  name: string;
  detail: string;
  thumbnail: ReactNode;
  /** Makes the row a checkbox when it is defined. */
  isSelected?: boolean;
}

export function FileRow({
  name,
  detail,
  thumbnail,
  isSelected,
  ...frameProps
}: FileRowProps) {
  const isSelectable = isSelected !== undefined;
  return (
    <RowFrame
      {...(isSelectable && { role: 'checkbox', 'aria-checked': isSelected })}
      {...frameProps}
    >
      {thumbnail}
      <Box flex={1}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {detail}
        </Text>
      </Box>
      {isSelectable && (
        <SelectionMark kind="checkbox" isSelected={isSelected} />
      )}
    </RowFrame>
  );
}
