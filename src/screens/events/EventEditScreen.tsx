import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { EventForm } from './EventForm';
import { useEvent } from './useEvent';

export function EventEditScreen({ route }: ScreenProps<'EventEdit'>): ReactElement {
  const { t } = useTranslation();
  const eventId = route.params?.eventId ?? null;
  const query = useEvent(eventId);
  return eventId === null ? (
    <EventForm event={null} />
  ) : (
    <QueryScreen title={t('events.edit')} query={query}>
      {event => <EventForm key={event.id} event={event} />}
    </QueryScreen>
  );
}
