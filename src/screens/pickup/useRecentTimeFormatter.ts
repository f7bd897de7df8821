import { getCalendarDate } from '@kinlatch/domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** Returns a function that gives "9:30 AM" for today, and "9:30 AM on January 9" for another day. */
export function useRecentTimeFormatter(): (instant: number) => string {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const { timezone } = useSession().organisation;
  const today = useToday();
  return instant => {
    const time = formatTime(instant);
    const date = getCalendarDate(instant, timezone);
    return date === today ? time : t('pickup.timeOnDate', { time, date: formatDate(date, 'date') });
  };
}
