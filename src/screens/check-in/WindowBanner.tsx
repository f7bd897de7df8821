import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getCheckInOpensAt, isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** Shown only outside the event's check-in window. */
export function WindowBanner({ event }: { event: OrgEvent }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { settings } = useSession().organisation;
  const now = useNow();
  if (isCheckInOpen(event, settings, now)) {
    return null;
  }
  const state = now > event.endsAt ? 'closed' : 'notOpenYet';
  const time = formatTime(state === 'closed' ? event.endsAt : getCheckInOpensAt(event, settings));
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t(`checkIn.station.${state}.title`, { time })}
      message={t(`checkIn.station.${state}.message`)}
    />
  );
}
