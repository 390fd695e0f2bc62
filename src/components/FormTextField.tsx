import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Fields whose errors depend on this one, and are validated again when it changes. */
  deps?: FieldPath<Values>[];
}

/** Shows the field's error message as it is, so the schema must supply translated messages. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  deps,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldState.error?.message}
      {...props}
    />
  );
}
