import { getInstant } from '@kinlatch/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FormFieldProps, useFormField } from '../../components/forms/use-form-field';
import { PickerField, type PickerFieldProps } from '../../components/inputs/PickerField';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { DatePickerDialogProps } from '../../services/device/picker-services';

/** Formats a time of day. No time zone changes its clocks on this date. */
const REFERENCE_DATE = '2026-01-14';

interface DateFieldProps
  extends
    Pick<PickerFieldProps, 'label' | 'hint' | 'errorText' | 'isOptional' | 'placeholder' | 'ref'>,
    Partial<Pick<DatePickerDialogProps, 'mode' | 'minimumDate' | 'maximumDate'>> {
  /** `YYYY-MM-DD`, or `HH:mm` when `mode` is `time`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePickerDialog } = useServices().datePicker;
  const { timezone } = useSession().organisation;
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        valueText={
          value &&
          (isDate
            ? formatDate(value, 'dateWithYear')
            : formatTime(getInstant(REFERENCE_DATE, value, timezone)))
        }
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePickerDialog
          title={fieldProps.label}
          mode={mode}
          value={value ?? (isDate ? today : '09:00')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'errorText' | 'ref'>): ReactElement {
  const { value, onChange, ref, errorText } = useFormField<string, Values, Output>({
    control,
    name,
  });
  return (
    <DateField
      {...fieldProps}
      ref={ref}
      value={value || null}
      onChange={onChange}
      errorText={errorText}
    />
  );
}
