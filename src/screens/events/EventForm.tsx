import { createZonedEventSchema } from '@kinlatch/domain/contracts/events';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { type ReactElement, useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { getCorrectedTime } from '../../services/time/server-clock';
import { FormScreen } from '../shared/FormScreen';
import { getInitialValues } from './event-form';
import { EventGroupField } from './EventGroupField';
import { EventLocationFields } from './EventLocationFields';
import { EventRepeatFields } from './EventRepeatFields';
import { EventTimeFields } from './EventTimeFields';
import { SeriesScopeChoice } from './SeriesScopeChoice';

/** Edits `event`, or creates an event when it is null. */
export function EventForm({ event }: { event: OrgEvent | null }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { timezone } = useSession().organisation;
  const reportSuccess = useSuccessFeedback();
  const saveEvent = useAction('saveEvent');
  const schema = useMemo(() => createZonedEventSchema(timezone), [timezone]);
  const [openedAt] = useState(() => getCorrectedTime(services));
  const [initialValues] = useState(() => getInitialValues(event, openedAt));
  const form = useValidatedForm(schema, initialValues);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const isInSeries = event !== null && event.seriesId !== null;
  // Past events are corrected one at a time, so that one save cannot rewrite months of history.
  const offersScope = isInSeries && event.endsAt >= openedAt;

  const submitEvent = form.handleSubmit(async values => {
    const result = await saveEvent.run(values);
    if (result.isSuccess) {
      reportSuccess(t('events.form.saved', { name: values.name }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.form.newTitle')}
      request={saveEvent}
      onSubmit={submitEvent}
    >
      {offersScope && (
        <FieldFrame label={t('events.form.scope')}>
          <Controller
            control={form.control}
            name="scope"
            render={({ field }) => (
              <SeriesScopeChoice
                event={event}
                value={field.value ?? 'single'}
                onChange={field.onChange}
              />
            )}
          />
        </FieldFrame>
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        placeholder={t('events.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <EventTimeFields form={form} />
      <EventRepeatFields form={form} isInSeries={isInSeries} />
      <EventGroupField form={form} />
      <EventLocationFields form={form} />
    </FormScreen>
  );
}
