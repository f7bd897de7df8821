import type { OrgEvent } from '@kinlatch/domain/entities/event';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { DetailHeading } from '../shared/DetailHeading';
import { DateTile } from './DateTile';
import { useEventBadge } from './useEventBadge';

export function EventHeading({ event }: { event: OrgEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const badge = useEventBadge(event, useNow());
  const isCancelled = event.cancelledAt !== null;
  return (
    <>
      <DetailHeading
        leading={
          <DateTile instant={event.startsAt} tone={isCancelled ? 'neutral' : 'primary'} isLarge />
        }
        title={event.name}
        subtitle={formatRelativeDay(event.startsAt)}
        badges={[
          badge,
          event.seriesId !== null &&
            !isCancelled && { icon: Repeat, label: t('events.detail.repeats') },
        ]}
      />
      {isCancelled && (
        <Banner
          tone="danger"
          icon={CalendarX}
          title={t('events.detail.cancelledTitle')}
          message={t('events.detail.cancelledMessage')}
        />
      )}
    </>
  );
}
