import { calendarDateSchema, convertToLocalDate } from '../../values/calendarDate';
import { foldText } from '../../values/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_OF_DAY = /(?:,?\s+(?:at\s+)?|t)\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[-/. 年]+(\d{1,2})[-/. 月]+(\d{1,2})[.日]?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+'?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
// 1927 to 2064. A number of four digits is more likely a year.
const SERIAL_DATE = /^([1-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;

function normalizeDateText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
}

/** Expands "98" to the latest year that ends in it and is not after next year. */
export function expandYear(digits: string, currentYear: number): number {
  if (digits.length > 2) return Number(digits);
  return currentYear + 1 - ((currentYear + 1 - Number(digits)) % 100);
}

function findMonthNumber(name = ''): string {
  return String(MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1);
}

/** Returns the order that `first` and `second` allow, or null if they allow both. */
function inferDateOrder(first: number, second: number): DateOrder | null {
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : null;
}

/** Returns year, month and day as typed, or an empty array if `text` has no known layout. */
function splitDate(text: string, order: DateOrder | null): (string | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean);

  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) return [dayThenName[3], findMonthNumber(dayThenName[2]), dayThenName[1]];

  const nameThenDay = NAME_THEN_DAY.exec(text);
  if (nameThenDay) return [nameThenDay[3], findMonthNumber(nameThenDay[1]), nameThenDay[2]];

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  const isDayFirst = (inferDateOrder(Number(first), Number(second)) ?? order) === 'dayFirst';
  return isDayFirst ? [year, second, first] : [year, first, second];
}

/** Returns `YYYY-MM-DD`, or null if `text` does not name one day. */
export function parseCellDate(
  text: string,
  order: DateOrder | null,
  currentYear: number,
): string | null {
  const serialDays = SERIAL_DATE.exec(text)?.[1];
  if (serialDays) {
    return new Date(SERIAL_DATE_EPOCH + Number(serialDays) * DAY_MS).toISOString().slice(0, 10);
  }
  const [year, month, day] = splitDate(normalizeDateText(text), order);
  if (!year || !month || !day) return null;
  const date = `${expandYear(year, currentYear)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** Returns epoch milliseconds: exact for an ISO instant, local noon for any other date. */
export function parseCellTimestamp(
  text: string,
  order: DateOrder | null,
  currentYear: number,
): number | null {
  const date = parseCellDate(text, order, currentYear);
  if (date === null) return null;
  const timestamp = ISO_INSTANT.test(text) ? Date.parse(text) : convertToLocalDate(date).getTime();
  return timestamp >= 0 ? timestamp : null;
}

export interface DateOrderAnalysis {
  /** The order that every decisive date agrees on. */
  order: DateOrder | null;
  /** The first date that needs the user's answer. */
  ambiguousDate: string | null;
}

export function analyzeDateOrder(texts: readonly string[]): DateOrderAnalysis {
  const orders = new Set<DateOrder>();
  let ambiguousDate: string | null = null;
  for (const text of new Set(texts)) {
    const [, first, second] = YEAR_LAST.exec(normalizeDateText(text))?.map(Number) ?? [];
    if (!first || !second || first === second || Math.min(first, second) > 12) continue;
    const order = inferDateOrder(first, second);
    if (order) orders.add(order);
    else ambiguousDate ??= text;
  }
  const [order = null] = orders;
  return orders.size === 1 ? { order, ambiguousDate: null } : { order: null, ambiguousDate };
}
