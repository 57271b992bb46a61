import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Turns the error code of the form's schema into text for the user. */
  translateError: (errorCode: string) => string;
}

/** A TextField bound to react-hook-form, which focuses it when it is the first invalid field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  translateError,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorCode && translateError(errorCode)}
      {...fieldProps}
    />
  );
}
