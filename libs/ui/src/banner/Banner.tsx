import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Box } from '../box/Box';
import { Button, type ButtonAction } from '../button/Button';
import { IconButton } from '../button/IconButton';
import { ToneIcon } from '../icon/ToneIcon';
import { useLabels } from '../provider/labels';
import { Text } from '../text/Text';
import { toneColors, type Tone } from '../theme/colors';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: ButtonAction;
  onDismiss?: () => void;
}

/** Explains a condition of the screen, and offers the action that resolves it. */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
}: BannerProps) {
  const labels = useLabels();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(title ?? message);

  return (
    <Box flexDirection="row" borderRadius="card" backgroundColor={background}>
      <Box
        flex={1}
        flexDirection="row"
        gap="m"
        paddingVertical="m"
        paddingStart="l"
        paddingEnd={onDismiss ? 'none' : 'l'}
      >
        <ToneIcon tone={tone} icon={icon} />
        <Box flex={1}>
          <Box
            accessible
            role={tone === 'error' ? 'alert' : 'status'}
            gap="xxs"
          >
            {title ? <Text variant="control">{title}</Text> : null}
            <Text
              variant="detail"
              color={title ? 'textSecondary' : 'text'}
              lineHeight={20}
            >
              {message}
            </Text>
          </Box>
          {action && (
            <Button
              {...action}
              variant="text"
              color={foreground}
              alignSelf="flex-start"
              marginStart="outset"
              marginBottom="outset"
            />
          )}
        </Box>
      </Box>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          label={labels.close}
          onPress={onDismiss}
        />
      )}
    </Box>
  );
}
