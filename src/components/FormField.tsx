import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
