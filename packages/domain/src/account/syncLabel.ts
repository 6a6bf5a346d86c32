import { formatCount } from '../values/text';

const MINUTE_MS = 60_000;
const UNITS = [
  { name: 'day', durationMs: 24 * 60 * MINUTE_MS },
  { name: 'hour', durationMs: 60 * MINUTE_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

/** Returns text such as "Last synced 5 minutes ago". Both times are epoch milliseconds. */
export function formatLastSynced(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  const elapsedMs = now - lastSyncedAt;
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  if (unit === undefined) return 'Last synced just now';
  return `Last synced ${formatCount(Math.floor(elapsedMs / unit.durationMs), unit.name)} ago`;
}
