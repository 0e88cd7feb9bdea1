import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form, which also focuses it when it is the first with an error. */
export function FormField<Values extends FieldValues, Output = Values>(props: Props<Values, Output>): ReactElement {
  const { control, name, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        rest.onBlur?.(event);
      }}
    />
  );
}
