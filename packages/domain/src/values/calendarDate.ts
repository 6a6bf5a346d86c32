import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

/** A `YYYY-MM-DD` string. It names a day and has no time zone. */
export const calendarDateSchema = z.iso.date('Enter a date like 2024-03-01.');

/** Returns the day on which `date` falls in the device's time zone. */
export function convertToCalendarDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local noon of `calendarDate`; midnight does not exist on some daylight saving days. */
export function convertToLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

/** Returns a function that formats a calendar date for display, as in "Dec 12, 2019". */
export function createDateFormatter(languageTag: string): (calendarDate: string) => string {
  const dateFormat = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return (calendarDate) => dateFormat.format(new Date(`${calendarDate}T12:00:00Z`));
}
