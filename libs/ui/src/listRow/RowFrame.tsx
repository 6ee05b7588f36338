import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import {
  PressableBox,
  type PressableBoxProps,
} from '../pressable/PressableBox';

export interface RowFrameProps extends Pick<
  PressableBoxProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onPress'
  | 'onLongPress'
  | 'testID'
> {
  /** Holds controls beside the pressable area, so each keeps its own focus. */
  actions?: ReactNode;
  isDisabled?: boolean;
}

const contentLayout = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  minHeight: 52,
  paddingVertical: 'm',
} as const;

export function RowFrame({
  actions,
  isDisabled,
  onPress,
  onLongPress,
  testID,
  ...contentProps
}: RowFrameProps & { children: ReactNode }) {
  return (
    <Box flexDirection="row" alignItems="center" testID={testID}>
      {onPress || onLongPress ? (
        <PressableBox
          onPress={onPress}
          onLongPress={onLongPress}
          disabled={isDisabled}
          {...contentLayout}
          {...contentProps}
        />
      ) : (
        <Box accessible {...contentLayout} {...contentProps} />
      )}
      {actions ? (
        <Box flexDirection="row" alignItems="center" marginEnd="outset">
          {actions}
        </Box>
      ) : null}
    </Box>
  );
}
