import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';
import { getValidationText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

export interface FormFieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FormField<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  ref: RefCallBack;
  errorText: string | undefined;
}

/** Connects an input to react-hook-form, and puts its validation error into words. */
export function useFormField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>): FormField<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value ?? null,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    errorText: fieldState.error && getValidationText(t, fieldState.error.message),
  };
}
