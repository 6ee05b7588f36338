import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { Button } from '../button/Button';
import { Message, type MessageProps } from '../message/Message';
import type { OverlayControlProps } from '../overlay/Overlay';
import { Sheet } from '../sheet/Sheet';

interface ConfirmSheetProps extends OverlayControlProps, MessageProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Leaves the sheet open, so that it can show progress or a failure. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps} label={title}>
      <Box gap="xl" paddingTop="l">
        <Message
          icon={icon}
          tone={tone ?? (isDestructive ? 'error' : 'info')}
          title={title}
          message={message}
        />
        {children}
        <Box gap="s">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="neutral"
            onPress={() => sheetProps.onClose()}
          />
        </Box>
      </Box>
    </Sheet>
  );
}
