import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerField, type PickerFieldProps } from '../inputs/PickerField';
import { type Option, OptionSheet } from '../sheets/OptionSheet';
import { type FormFieldProps, useFormField } from './use-form-field';

interface FormSelectFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Pick<PickerFieldProps, 'label' | 'hint' | 'placeholder' | 'isOptional'> {
  options: readonly Option<string | number>[];
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>): ReactElement {
  const { value, onChange, ref, errorText } = useFormField<string | number, Values, Output>({
    control,
    name,
  });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        ref={ref}
        errorText={errorText}
        valueText={options.find(option => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
