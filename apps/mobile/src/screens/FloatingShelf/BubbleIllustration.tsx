import { Box, CornerBadge, Icon, useTheme } from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';

const LINE_WIDTHS = ['45%', '100%', '88%', '62%'] as const;

/** Draws the system bubble over the outline of another app. */
export function BubbleIllustration({ itemCount }: { itemCount: number }) {
  const { shadows } = useTheme();
  return (
    <Box
      aria-hidden
      width={220}
      alignSelf="center"
      justifyContent="center"
      gap="m"
      padding="l"
      borderRadius="card"
      backgroundColor="surface"
    >
      {LINE_WIDTHS.map((width) => (
        <Box
          key={width}
          width={width}
          height={8}
          borderRadius="full"
          backgroundColor="divider"
        />
      ))}
      <Box
        position="absolute"
        right={-16}
        width={56}
        height={56}
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        backgroundColor="accent"
        style={{ boxShadow: shadows.floating }}
      >
        <Icon icon={Layers} color="onAccent" size={26} />
        {itemCount > 0 && <CornerBadge count={itemCount} tone="neutral" />}
      </Box>
    </Box>
  );
}
