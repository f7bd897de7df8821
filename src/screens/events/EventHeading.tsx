import type { OrgEvent } from '@kinlatch/domain/entities/event';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Badge } from '../../components/feedback/Badge';
import { Banner } from '../../components/feedback/Banner';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { DateTile } from './DateTile';
import { useEventBadge } from './useEventBadge';

export function EventHeading({ event }: { event: OrgEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const badge = useEventBadge(event, useNow());
  const isCancelled = event.cancelledAt !== null;
  return (
    <>
      <Row gap={14}>
        <DateTile instant={event.startsAt} tone={isCancelled ? 'neutral' : 'primary'} isLarge />
        <Stack gap={4} isFlexible>
          <Text role="heading" variant="title">
            {event.name}
          </Text>
          <Row gap={8} isWrapping>
            <Text variant="secondary" color="muted">
              {formatRelativeDay(event.startsAt)}
            </Text>
            {badge && <Badge {...badge} />}
            {event.seriesId !== null && !isCancelled && (
              <Badge icon={Repeat} label={t('events.detail.repeats')} />
            )}
          </Row>
        </Stack>
      </Row>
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
