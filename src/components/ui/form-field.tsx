import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns the code that the schema gave as its message into a sentence. */
  explain?: (code: string) => string;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  explain = (message) => message,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error?.message && explain(error.message)}
          {...rest}
        />
      )}
    />
  );
}
