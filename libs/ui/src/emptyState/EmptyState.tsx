import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { Button, type ButtonAction } from '../button/Button';
import { Message, type MessageProps } from '../message/Message';

interface EmptyStateProps extends MessageProps {
  illustration?: ReactNode;
  action?: ButtonAction;
}

/** Fills an area that has no content, or failed to load, with the next step. */
export function EmptyState({
  illustration,
  action,
  ...messageProps
}: EmptyStateProps) {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="gutter"
      paddingHorizontal="l"
      paddingVertical="xl"
    >
      {illustration}
      <Message {...messageProps} />
      {action && (
        <Button
          {...action}
          variant="tonal"
          size="medium"
          paddingHorizontal="xl"
        />
      )}
    </Box>
  );
}
