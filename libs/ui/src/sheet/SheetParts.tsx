import {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { Box } from '../box/Box';
import { IconButton } from '../button/IconButton';
import { Scrim } from '../overlay/Scrim';
import { useLabels } from '../provider/labels';
import { useRequiredContext } from '../provider/useRequiredContext';
import { Footer } from '../screen/Footer';
import { ScreenHeader } from '../screen/ScreenHeader';
import { CompactText } from '../text/CompactText';
import { motion } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { SheetPropsContext } from './sheetProps';

export function SheetBackdrop({
  animatedIndex,
}: Pick<BottomSheetBackdropProps, 'animatedIndex'>) {
  const { onClose, size, isLowered, hasCloseButton } =
    useRequiredContext(SheetPropsContext);
  const maxOpacity = useDerivedValue(() =>
    withTiming(isLowered ? 0 : 1, { duration: motion.transitionDuration })
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, maxOpacity.get()),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim
        onPress={onClose}
        isLight={size === 'half'}
        isAccessible={!hasCloseButton}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { shadows } = useTheme();
  return (
    <Box
      style={[style, { boxShadow: shadows.floating }]}
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      backgroundColor="background"
    />
  );
}

export function SheetHandle() {
  const labels = useLabels();
  const { title, subtitle, headerAction, hasCloseButton, onClose } =
    useRequiredContext(SheetPropsContext);

  return (
    <Box paddingHorizontal="gutter">
      <Box
        width={36}
        height={4}
        alignSelf="center"
        marginTop="s"
        marginBottom="xs"
        borderRadius="full"
        backgroundColor="outline"
      />
      {title ? (
        <Box flexDirection="row" alignItems="center" gap="s">
          <Box flex={1}>
            <ScreenHeader title={title} subtitle={subtitle} />
          </Box>
          {headerAction ? (
            <Box maxWidth="50%">
              <CompactText>{headerAction}</CompactText>
            </Box>
          ) : null}
          {hasCloseButton && (
            <IconButton
              icon={X}
              iconSize={22}
              label={labels.close}
              onPress={() => onClose()}
              marginEnd="outset"
            />
          )}
        </Box>
      ) : null}
    </Box>
  );
}

export function SheetFooter(props: BottomSheetFooterProps) {
  const { footer } = useRequiredContext(SheetPropsContext);
  return (
    <BottomSheetFooter {...props}>
      <Footer hasDivider>{footer}</Footer>
    </BottomSheetFooter>
  );
}
