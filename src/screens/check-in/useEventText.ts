import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getCheckInOpensAt, isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

interface EventText {
  /** "Sunday School · 9:30 AM". */
  getEventLabel: (event: OrgEvent) => string;
  getWindowBadge: (event: OrgEvent) => BadgeProps;
}

export function useEventText(): EventText {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { settings } = useSession().organisation;
  const now = useNow();
  return {
    getEventLabel: ({ name, startsAt }) => joinDetails(name, formatTime(startsAt)),
    getWindowBadge(event) {
      if (isCheckInOpen(event, settings, now)) {
        return { tone: 'success', label: t('checkIn.station.open') };
      }
      const time = formatTime(getCheckInOpensAt(event, settings));
      return {
        label:
          now > event.endsAt ? t('checkIn.station.ended') : t('checkIn.station.opensAt', { time }),
      };
    },
  };
}
