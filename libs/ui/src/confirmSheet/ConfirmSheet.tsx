import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '../box/Box';
import { Button } from '../button/Button';
import { ButtonRow } from '../button/ButtonRow';
import { Message, type MessageProps } from '../message/Message';
import type { OverlayControlProps } from '../overlay/Overlay';
import { Sheet } from '../sheet/Sheet';

// Below this height, buttons that scroll with the message can start off screen.
const MIN_FULL_LAYOUT_HEIGHT = 640;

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
  const { fontScale, height, width } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const buttons = (
    <>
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
    </>
  );
  const footer = width > height ? <ButtonRow>{buttons}</ButtonRow> : buttons;

  return (
    <Sheet {...sheetProps} label={title} footer={isCompact && footer}>
      <Box
        gap={isCompact ? 'l' : 'xl'}
        paddingTop="l"
        paddingBottom={isCompact ? 'm' : 'none'}
      >
        <Message
          icon={isCompact ? undefined : icon}
          tone={tone ?? (isDestructive ? 'error' : 'info')}
          title={title}
          message={message}
        />
        {children}
        {!isCompact && <Box gap="s">{buttons}</Box>}
      </Box>
    </Sheet>
  );
}
