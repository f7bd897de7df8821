import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getCheckInOpensAt } from '@kinlatch/domain/rules/event-schedule';
import { getCalendarDate } from '@kinlatch/domain/time';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** "Cancelled", "Ended", "Open" or "Opens 17:30". Undefined when check-in opens on a later day. */
export function useEventBadge(event: OrgEvent, now: number): BadgeProps | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { settings, timezone } = useSession().organisation;
  const opensAt = getCheckInOpensAt(event, settings);
  if (event.cancelledAt !== null) {
    return { tone: 'danger', label: t('events.status.cancelled') };
  }
  if (now > event.endsAt) {
    return { label: t('events.status.ended') };
  }
  if (now >= opensAt) {
    return { tone: 'success', label: t('events.status.open') };
  }
  return getCalendarDate(opensAt, timezone) === getCalendarDate(now, timezone)
    ? { label: t('events.status.opensAt', { time: formatTime(opensAt) }) }
    : undefined;
}
