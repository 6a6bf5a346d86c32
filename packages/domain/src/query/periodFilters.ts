import type { FieldName } from '../fields';
import type { Filter } from './filter';

/** Returns the first year of the decade of `year`. */
export function getDecade(year: number): number {
  return year - (year % 10);
}

export function createDecadeFilter(decade: number): Filter {
  return { field: 'year', op: 'between', value: [decade, decade + 9] };
}

/** Returns the four-digit year of a `YYYY-MM-DD` date. */
export function getCalendarYear(calendarDate: string): string {
  return calendarDate.slice(0, 4);
}

export function createCalendarYearFilter(field: FieldName, year: string): Filter {
  return { field, op: 'between', value: [`${year}-01-01`, `${year}-12-31`] };
}
