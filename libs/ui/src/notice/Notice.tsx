import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Box } from '../box/Box';
import { ToneIcon } from '../icon/ToneIcon';
import { Text } from '../text/Text';
import { toneColors, type Tone } from '../theme/colors';

/** Shows and announces one line of status, such as a validation result. */
export function Notice({ tone, message }: { tone: Tone; message: string }) {
  useAnnouncement(message);
  return (
    <Box
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      flexDirection="row"
      gap="s"
    >
      <ToneIcon tone={tone} size={18} />
      <Text variant="label" color={toneColors[tone].foreground} flex={1}>
        {message}
      </Text>
    </Box>
  );
}
