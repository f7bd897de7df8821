const DATE_STYLES = {
  /** 9:30 AM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Sun */
  weekday: { weekday: 'short' },
  /** Sunday */
  longWeekday: { weekday: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** 10 */
  day: { day: 'numeric' },
  /** Jan 10 */
  shortDate: { day: 'numeric', month: 'short' },
  /** January 10 */
  date: { day: 'numeric', month: 'long' },
  /** Sun, Jan 10 */
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sunday, January 10 */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Jan 10, 2027 */
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan 10, 9:30 AM */
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatInstant: (instant: number, style: DateStyle) => string;
  /** Formats a `YYYY-MM-DD` date. No time zone shifts it. */
  formatDate: (date: string, style: DateStyle) => string;
}

// Constructing an Intl.DateTimeFormat is far slower than using one.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getFormat(locale: string, timeZone: string, style: DateStyle): Intl.DateTimeFormat {
  const cacheKey = `${locale}|${timeZone}|${style}`;
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone });
  formatCache.set(cacheKey, format);
  return format;
}

export function createDateFormatter(locale: string, timezone: string): DateFormatter {
  return {
    formatInstant: (instant, style) => getFormat(locale, timezone, style).format(instant),
    formatDate: (date, style) =>
      getFormat(locale, 'UTC', style).format(Date.parse(`${date}T12:00:00Z`)),
  };
}
