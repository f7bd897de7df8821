import {
  getMaxRepeatDate,
  getWeekday,
  listRepeatDates,
  type RepeatRule,
} from '@kinlatch/domain/rules/event-series';
import { addDays, getCalendarDate } from '@kinlatch/domain/time';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useFormField } from '../../components/forms/use-form-field';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { getValidationText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { DateField } from '../shared/DateField';
import type { EventFieldsProps } from './event-form';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_REPEAT_DAYS = 12 * 7;

export function EventRepeatFields({
  form: { control, trigger },
  isInSeries,
}: EventFieldsProps & { isInSeries: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timezone } = useSession().organisation;
  const [startsAt, rule] = useWatch({ control, name: ['startsAt', 'repeat'] });
  const { onChange, ref } = useFormField({ control, name: 'repeat' });
  const errors = useFormState({ control }).errors.repeat;
  const startDate = getCalendarDate(startsAt, timezone);
  const maxDate = getMaxRepeatDate(startsAt, timezone);
  const repeatDates = rule && rule.untilDate <= maxDate ? listRepeatDates(startDate, rule) : [];
  const lastDate = repeatDates[repeatDates.length - 1];

  function setRule(next: RepeatRule | null): void {
    onChange(next);
    void trigger('repeat');
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon={Repeat} size={36} />}
          title={t(isInSeries ? 'events.form.extend' : 'events.form.repeat')}
          isOn={Boolean(rule)}
          onChange={isOn =>
            setRule(
              isOn
                ? {
                    weekdays: [getWeekday(startDate)],
                    untilDate: addDays(startDate, DEFAULT_REPEAT_DAYS),
                  }
                : null,
            )
          }
        />
      </ListGroup>
      {rule && (
        <>
          <FieldFrame
            label={t('events.form.weekdays')}
            errorText={errors?.weekdays && getValidationText(t, errors.weekdays.message)}
          >
            <WeekdayPicker
              weekdays={rule.weekdays}
              onChange={weekdays => setRule({ ...rule, weekdays })}
            />
          </FieldFrame>
          <DateField
            label={t('events.form.untilDate')}
            ref={ref}
            errorText={errors?.untilDate && getValidationText(t, errors.untilDate.message)}
            hint={
              lastDate &&
              t(isInSeries ? 'events.form.extendSummary' : 'events.form.repeatSummary', {
                eventCount: repeatDates.length + 1,
                date: formatDate(lastDate, 'weekdayDate'),
              })
            }
            minimumDate={addDays(startDate, 1)}
            maximumDate={maxDate}
            value={rule.untilDate}
            onChange={untilDate => untilDate && setRule({ ...rule, untilDate })}
          />
        </>
      )}
    </>
  );
}
