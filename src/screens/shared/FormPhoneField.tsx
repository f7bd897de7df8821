import { parsePhone } from '@kinlatch/domain/phone';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../components/forms/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

/** Typed in local form, and held by the form as E.164. */
export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { countryCode } = useSession().organisation;
  const { formatPhone } = useFormatters();
  return (
    <FormTextField
      inputMode="tel"
      // Dropping "+" keeps an impossible number from passing as E.164.
      parseText={text => parsePhone(text, countryCode) ?? text.replace(/\+/g, '')}
      formatValue={value => formatPhone(String(value))}
      {...props}
    />
  );
}
