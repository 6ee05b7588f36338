import { TextField, type TextFieldProps } from '@tiledrop/ui';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { describeValidation } from '../i18n/errorText';

interface ControlledTextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a `TextField` to a form field, and translates its validation error. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...textFieldProps
}: ControlledTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onBlur={(event) => {
            onBlur?.(event);
            field.onBlur();
          }}
          error={describeValidation(fieldState.error?.message)}
        />
      )}
    />
  );
}
