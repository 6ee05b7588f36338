import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import { ToneIcon } from '../icon/ToneIcon';
import { Text } from '../text/Text';
import { toneColors, type Tone } from '../theme/colors';
import { sizes } from '../theme/metrics';

export interface MessageProps {
  icon?: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
}

/** Centres an icon, a title and a paragraph. */
export function Message({ icon, tone = 'info', title, message }: MessageProps) {
  return (
    <Box
      alignItems="center"
      alignSelf="center"
      gap="s"
      width="100%"
      maxWidth={sizes.maxDialogWidth}
    >
      {icon && (
        <Box
          width={56}
          height={56}
          alignItems="center"
          justifyContent="center"
          marginBottom="s"
          borderRadius="tile"
          backgroundColor={toneColors[tone].background}
        >
          <ToneIcon tone={tone} icon={icon} size={26} />
        </Box>
      )}
      {title ? (
        <Text
          role="heading"
          variant="heading"
          textAlign="center"
          maxWidth="100%"
        >
          {title}
        </Text>
      ) : null}
      <Text color="textSecondary" textAlign="center" maxWidth="100%">
        {message}
      </Text>
    </Box>
  );
}
