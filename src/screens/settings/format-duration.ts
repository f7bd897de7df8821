import type { Translate } from '../../i18n/use-translation';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_YEAR = 365;

/** "45 minutes", or "2 hours" for whole hours. */
export function formatMinutes(t: Translate, minuteCount: number): string {
  return minuteCount % MINUTES_PER_HOUR === 0
    ? t('settings.durations.hours', { count: minuteCount / MINUTES_PER_HOUR })
    : t('settings.durations.minutes', { count: minuteCount });
}

/** "90 days", or "2 years" for whole years. */
export function formatDays(t: Translate, dayCount: number): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? t('settings.durations.years', { count: dayCount / DAYS_PER_YEAR })
    : t('settings.durations.days', { count: dayCount });
}
