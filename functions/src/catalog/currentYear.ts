import { HOUR_MS } from '../common/durations';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns the year in the earliest time zone, so that no year that a form accepts is refused. */
export function getLatestCurrentYear(): number {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
}
