import type { DateOrder, ImportPreview } from '@kinlatch/domain/entities/roster-import';
import { dateSchema } from '@kinlatch/domain/schemas/fields';

/** The `YYYY-MM-DD` date that a text means in each order, or null where it is not a date. */
type DateReadings = Record<DateOrder, string | null>;

const MONTH_PATTERNS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep oct nov dec|dic'
  .split(' ')
  .map(prefixes => new RegExp(`^(${prefixes})`));

const TIME_SUFFIX = /[t ]\d{1,2}:\d{2}.*$/;
const IGNORED_WORDS =
  /^[a-z]+day\b|^(mon|tue|wed|thu|fri|sat|sun)\b|(?<=\d)(st|nd|rd|th)\b|\b(de|of)\b/g;
const MAX_DATE_LENGTH = 60;

/** A two-digit year is the latest one that is not after the year of `today`. */
function buildDate(year: string, month: string, day: string, today: string): string | null {
  const century = year <= today.slice(2, 4) ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

function splitDateParts(text: string): string[] {
  return (
    text
      .slice(0, MAX_DATE_LENGTH)
      .toLowerCase()
      .replace(TIME_SUFFIX, '')
      .replace(IGNORED_WORDS, '')
      .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
      .match(/\d+|\p{L}+/gu) ?? []
  );
}

function getDateReadings(text: string, today: string): DateReadings {
  const parts = splitDateParts(text);
  const monthNumbers = parts.map(part => MONTH_PATTERNS.findIndex(name => name.test(part)) + 1);
  const [first = '', second = '', third = ''] = parts.map((part, index) =>
    String(monthNumbers[index] || part),
  );
  if (parts.length !== 3) {
    return { monthFirst: null, dayFirst: null };
  }
  if (first.length === 4) {
    const date = buildDate(first, second, third, today);
    return { monthFirst: date, dayFirst: date };
  }
  const monthFirst = buildDate(third, first, second, today);
  const dayFirst = buildDate(third, second, first, today);
  // A month name fixes the order.
  return {
    monthFirst: monthNumbers[1] ? dayFirst : monthFirst,
    dayFirst: monthNumbers[0] ? monthFirst : dayFirst,
  };
}

/** A text that is a date in only one order is read in that order. Returns null if it is no full date. */
export function parseBirthDate(text: string, order: DateOrder, today: string): string | null {
  const readings = getDateReadings(text, today);
  return readings[order] ?? readings.monthFirst ?? readings.dayFirst;
}

/** The order is proven when some dates read only in it and none reads only in the other. */
export function inferDateOrder(
  texts: readonly string[],
  today: string,
): Pick<ImportPreview, 'ambiguousDate' | 'dateOrder'> {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: ImportPreview['ambiguousDate'] = null;
  for (const text of new Set(texts)) {
    const { monthFirst, dayFirst } = getDateReadings(text, today);
    if (monthFirst === dayFirst) {
      continue;
    }
    if (monthFirst !== null && dayFirst !== null) {
      ambiguousDate ??= { text, monthFirst, dayFirst };
    } else {
      provenOrders.add(monthFirst === null ? 'dayFirst' : 'monthFirst');
    }
  }
  const [provenOrder = null] = provenOrders;
  return { ambiguousDate, dateOrder: provenOrders.size === 1 ? provenOrder : null };
}
