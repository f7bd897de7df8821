import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { type FormFieldProps, useFormField } from './use-form-field';

type FieldValue = string | number;

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<TextFieldProps, 'value' | 'onChangeText' | 'errorText' | 'ref'> {
  /** Converts typed text to the form's value. Returning the text unchanged lets the schema refuse it. */
  parseText?: (text: string) => FieldValue;
  formatValue?: (value: FieldValue) => string;
}

export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** A text field of a form. An empty optional field has the value null. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  parseText = text => text,
  formatValue = String,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { value, onChange, ...field } = useFormField<FieldValue, Values, Output>({ control, name });
  // Typed text stays exactly as typed for as long as it stands for the form's value.
  const [typed, setTyped] = useState<{ text: string; value: FieldValue | null }>();
  const formattedValue = value === null ? '' : formatValue(value);

  function handleTextChange(text: string): void {
    const nextValue = fieldProps.isOptional && text.trim() === '' ? null : parseText(text);
    setTyped({ text, value: nextValue });
    onChange(nextValue);
  }

  return (
    <TextField
      {...fieldProps}
      {...field}
      value={typed?.value === value ? typed.text : formattedValue}
      onChangeText={handleTextChange}
    />
  );
}

function parseNumber(text: string): FieldValue {
  return /^-?\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : text;
}

export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField keyboardType="number-pad" parseText={parseNumber} {...props} />;
}
