import type { TextFieldProps } from '@tiledrop/ui';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ControlledTextField } from '../../components/ControlledTextField';
import type { DestinationFormValues } from '../../models/destinationForm';

interface DestinationTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: FieldPath<DestinationFormValues>;
}

/** Renders a field that the keyboard neither corrects nor capitalises. */
export function DestinationTextField(props: DestinationTextFieldProps) {
  const { control } = useFormContext<DestinationFormValues>();
  return (
    <ControlledTextField
      control={control}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // Turns off smart punctuation on iOS, which replaces `--` and quotes.
      keyboardType="ascii-capable"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      {...props}
    />
  );
}
