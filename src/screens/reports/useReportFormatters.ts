import type { DateRange } from '@kinlatch/domain/rules/report-range';
import { DAY_MS } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';

const YEAR_OMITTED_FOR_MS = 300 * DAY_MS;

interface ReportFormatters {
  formatCount: (count: number) => string;
  /** Always with one decimal. */
  formatAverage: (average: number) => string;
  /** With the year only where it could be mistaken. */
  formatSessionDate: (startsAt: number) => string;
  formatRange: (range: DateRange) => string;
}

export function useReportFormatters(): ReportFormatters {
  const { language } = useTranslation();
  const { countryCode } = useServices().device;
  const { formatDate, formatInstant } = useFormatters();
  const today = useToday();
  return useMemo(() => {
    const locale = `${language}-${countryCode}`;
    const yearOmittedFrom = Date.parse(today) - YEAR_OMITTED_FOR_MS;
    return {
      formatCount: count => count.toLocaleString(locale),
      formatAverage: average =>
        average.toLocaleString(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
      formatSessionDate: startsAt =>
        formatInstant(startsAt, startsAt < yearOmittedFrom ? 'dateWithYear' : 'date'),
      formatRange: ({ fromDate, toDate }) =>
        [...new Set([fromDate, toDate])].map(date => formatDate(date, 'dateWithYear')).join(' – '),
    };
  }, [language, countryCode, formatDate, formatInstant, today]);
}
