import type { LucideIcon } from 'lucide-react-native';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { Box } from '../box/Box';
import { Field, type FieldProps } from '../field/Field';
import { fieldFrame } from '../field/fieldFrame';
import { Icon } from '../icon/Icon';
import { PressableBox } from '../pressable/PressableBox';
import { Text } from '../text/Text';

interface PickerFieldProps extends FieldProps {
  icon?: LucideIcon;
  value?: string | null;
  placeholder?: string;
  actionLabel: string;
  onPress: () => void;
}

/** Shows a value that is chosen elsewhere, in a sheet or a system picker. */
export function PickerField({
  icon,
  value,
  placeholder,
  actionLabel,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const isLargeText = useIsLargeText();
  const displayedText = value || placeholder;
  return (
    <Field {...fieldProps}>
      <PressableBox
        {...fieldFrame}
        aria-label={[fieldProps.label, displayedText, actionLabel]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={onPress}
        paddingVertical="s"
        borderColor={fieldProps.error ? 'error' : 'outline'}
      >
        {icon && <Icon icon={icon} color={value ? 'text' : 'textMuted'} />}
        <Box
          flex={1}
          flexDirection={isLargeText ? 'column' : 'row'}
          alignItems={isLargeText ? 'stretch' : 'center'}
          justifyContent="space-between"
          columnGap="s"
        >
          <Text
            color={value ? 'text' : 'textMuted'}
            numberOfLines={2}
            flexShrink={1}
          >
            {displayedText}
          </Text>
          <Text variant="bodyStrong" color="accent" flexShrink={0}>
            {actionLabel}
          </Text>
        </Box>
      </PressableBox>
    </Field>
  );
}
