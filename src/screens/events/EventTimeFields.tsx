import type { EventTimes } from '@kinlatch/domain/entities/event';
import {
  getEndAtTime,
  getWallClockTime,
  getWeekday,
  moveTimesToDate,
} from '@kinlatch/domain/rules/event-series';
import { getCalendarDate, getInstant } from '@kinlatch/domain/time';
import { formatUtcOffset, getTimeZoneCity } from '@kinlatch/domain/time-zones';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { useFormField } from '../../components/forms/use-form-field';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { DateField } from '../shared/DateField';
import { type EventFieldsProps, USER_EDIT } from './event-form';
import { FieldPair } from './FieldPair';

/** Edits `startsAt` and `endsAt` as dates and times in the organisation's time zone. The end moves with the start. */
export function EventTimeFields({
  form: { control, getValues, setValue },
}: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { timezone } = useSession().organisation;
  const [startsAt, endsAt] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  const startField = useFormField({ control, name: 'startsAt' });
  const endField = useFormField({ control, name: 'endsAt' });
  const times = { startsAt, endsAt };
  const startDate = getCalendarDate(startsAt, timezone);
  const endTime = getWallClockTime(endsAt, timezone);
  const offset = formatUtcOffset(timezone, startsAt);

  function setTimes(next: EventTimes): void {
    startField.onChange(next.startsAt);
    setValue('endsAt', next.endsAt, USER_EDIT);
  }

  function setStartDate(date: string): void {
    setTimes(moveTimesToDate(times, date, timezone));
    // A repeat on only the start's weekday follows the start to its new weekday.
    const repeat = getValues('repeat');
    if (repeat?.weekdays.every(weekday => weekday === getWeekday(startDate))) {
      setValue('repeat', { ...repeat, weekdays: [getWeekday(date)] }, USER_EDIT);
    }
  }

  function setStartTime(time: string): void {
    const nextStart = getInstant(startDate, time, timezone);
    setTimes({ startsAt: nextStart, endsAt: nextStart + endsAt - startsAt });
  }

  return (
    <>
      <FieldPair>
        <DateField
          label={t('events.form.startDate')}
          ref={startField.ref}
          errorText={startField.errorText}
          value={startDate}
          onChange={date => date && setStartDate(date)}
        />
        <DateField
          mode="time"
          label={t('events.form.startTime')}
          value={getWallClockTime(startsAt, timezone)}
          onChange={time => time && setStartTime(time)}
        />
      </FieldPair>
      <FieldPair>
        <DateField
          label={t('events.form.endDate')}
          ref={endField.ref}
          errorText={endField.errorText}
          minimumDate={startDate}
          value={getCalendarDate(endsAt, timezone)}
          onChange={date =>
            date && setTimes({ startsAt, endsAt: getInstant(date, endTime, timezone) })
          }
        />
        <DateField
          mode="time"
          label={t('events.form.endTime')}
          value={endTime}
          onChange={time =>
            time && setTimes({ startsAt, endsAt: getEndAtTime(times, time, timezone) })
          }
        />
      </FieldPair>
      {offset !== formatUtcOffset(device.timezone, startsAt) && (
        <Banner
          tone="info"
          icon={Clock}
          message={t('events.form.otherTimeZone', { city: getTimeZoneCity(timezone), offset })}
        />
      )}
    </>
  );
}
