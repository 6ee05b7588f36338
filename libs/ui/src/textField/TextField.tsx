import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { Box } from '../box/Box';
import { IconButton } from '../button/IconButton';
import { Field, type FieldProps } from '../field/Field';
import { fieldFrame } from '../field/fieldFrame';
import { Input, type InputProps } from '../field/Input';
import { useLabels } from '../provider/labels';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';

// Stops the keyboard from altering or learning a secret while it is revealed.
const secureInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export interface TextFieldProps extends FieldProps, InputProps {
  label: string;
  value: string;
  /** Leaves `label` to screen readers alone. */
  isLabelHidden?: boolean;
  /** Shows a counter. Longer text is kept, for validation to report. */
  characterLimit?: number;
  /** Masks a single-line value, and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  value,
  isLabelHidden = false,
  characterLimit,
  isSecure = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const labels = useLabels();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = [...value].length;
  const highlightColor = error ? 'error' : 'accent';

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Box
        {...fieldFrame}
        borderColor={isFocused || error ? highlightColor : 'outline'}
        style={
          isFocused && { boxShadow: `0 0 0 1px ${colors[highlightColor]}` }
        }
        // Toggling a shadow on a flattened view would re-parent the input,
        // which drops its focus.
        collapsable={false}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isSecure && secureInputProps)}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Text
            variant="detail"
            maxFontSizeMultiplier={1.3}
            color={characterCount > characterLimit ? 'error' : 'textMuted'}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
        {isSecure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? labels.hideSecret : labels.showSecret}
            onPress={() => setIsRevealed(!isRevealed)}
            marginEnd="outset"
          />
        )}
      </Box>
    </Field>
  );
}
