import { getCalendarDate, getInstant, toZonedMoment } from '@kinlatch/domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';
import type { DatePickerDialogProps, DatePickerService } from '../device/picker-services';

/** Values are wall-clock, so the picker runs in a zone without daylight saving and the phone's zone never shifts them. */
const PICKER_ZONE = 'UTC';

type PickerMode = DatePickerDialogProps['mode'];

function toPickerDate(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'date'
      ? getInstant(value, '12:00', PICKER_ZONE)
      : getInstant('2026-01-14', value, PICKER_ZONE),
  );
}

function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? getCalendarDate(date.getTime(), PICKER_ZONE)
    : toZonedMoment(date.getTime(), PICKER_ZONE).format('HH:mm');
}

interface PickerOptions {
  mode: PickerMode;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getPickerOptions({
  mode,
  minimumDate,
  maximumDate,
}: DatePickerDialogProps): PickerOptions {
  return {
    mode,
    timeZoneName: PICKER_ZONE,
    minimumDate: minimumDate ? toPickerDate('date', minimumDate) : undefined,
    maximumDate: maximumDate ? toPickerDate('date', maximumDate) : undefined,
  };
}

function AndroidDialog(props: DatePickerDialogProps): null {
  const { mode, value } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(fromPickerDate(mode, date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDialog(props: DatePickerDialogProps): ReactElement {
  const { title, mode, value, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />
      }
    >
      <Stack align="center">
        <DateTimePicker
          {...getPickerOptions(props)}
          value={date}
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </Stack>
    </Sheet>
  );
}

export const datePicker: DatePickerService = {
  DatePickerDialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};
