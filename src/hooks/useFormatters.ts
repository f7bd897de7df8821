import { createDateFormatter, type DateFormatter } from '@kinlatch/domain/date-format';
import { formatPhone } from '@kinlatch/domain/phone';
import { formatList } from '@kinlatch/domain/text';
import { addDays, getAgeInMonths, getCalendarDate } from '@kinlatch/domain/time';
import { createContext, useMemo } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { useRequiredContext } from '../utils/use-required-context';
import { useToday } from './useNow';
import { useServices } from './useServices';
import { useSession } from './useSession';

const MONTHS_SHOWN_UNTIL = 24;
const NO_BREAK_SPACE = '\u00a0';
const TRAILING_DAY_PERIOD = /\D+$/;

/** Dates and times follow the phone's region and the app's language, in the organisation's time zone. */
export interface Formatters extends DateFormatter {
  formatTime: (instant: number) => string;
  /** "9:30 – 11:00 AM", with the weekday on an end that falls on another day. */
  formatTimeRange: (startsAt: number, endsAt: number) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Sun, Jan 10". */
  formatRelativeDay: (instant: number) => string;
  /** "20 months" or "4 years". */
  formatAge: (birthDate: string) => string;
  formatList: (items: readonly string[]) => string;
  formatPhone: (e164: string) => string;
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}

/** Builds the value of FormattersContext. */
export function useSessionFormatters(): Formatters {
  const { t, language } = useTranslation();
  const { device } = useServices();
  const { timezone, countryCode } = useSession().organisation;
  const today = useToday();

  return useMemo(() => {
    const locale = device.locale.startsWith(language)
      ? device.locale
      : `${language}-${device.countryCode}`;
    const { formatInstant, formatDate } = createDateFormatter(locale, timezone);
    const formatTime = (instant: number): string =>
      formatInstant(instant, 'time').replace(/ /g, NO_BREAK_SPACE);
    const dayNames = {
      [addDays(today, -1)]: t('common.yesterday'),
      [today]: t('common.today'),
      [addDays(today, 1)]: t('common.tomorrow'),
    };
    return {
      formatInstant,
      formatDate,
      formatTime,
      formatTimeRange(startsAt, endsAt) {
        const isSameDay = getCalendarDate(startsAt, timezone) === getCalendarDate(endsAt, timezone);
        const [start, end] = [formatTime(startsAt), formatTime(endsAt)];
        if (!isSameDay) {
          return `${start} – ${formatInstant(endsAt, 'weekday')} ${end}`;
        }
        const isSamePeriod =
          start.match(TRAILING_DAY_PERIOD)?.[0] === end.match(TRAILING_DAY_PERIOD)?.[0];
        return `${isSamePeriod ? start.replace(TRAILING_DAY_PERIOD, '') : start} – ${end}`;
      },
      formatRelativeDay(instant) {
        const date = getCalendarDate(instant, timezone);
        const isThisYear = date.slice(0, 4) === today.slice(0, 4);
        return dayNames[date] ?? formatDate(date, isThisYear ? 'shortWeekdayDate' : 'dateWithYear');
      },
      formatAge(birthDate) {
        const monthCount = getAgeInMonths(birthDate, today);
        return monthCount < MONTHS_SHOWN_UNTIL
          ? t('common.ageMonths', { count: monthCount })
          : t('common.ageYears', { count: Math.floor(monthCount / 12) });
      },
      formatList: items => formatList(items, language),
      formatPhone: e164 => formatPhone(e164, countryCode),
    };
  }, [t, language, device, timezone, countryCode, today]);
}
