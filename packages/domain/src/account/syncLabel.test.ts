import { formatLastSynced } from './syncLabel';

const NOW = Date.UTC(2024, 5, 10, 12);

test.each([
  [59_999, 'Last synced just now'],
  [60_000, 'Last synced 1 minute ago'],
  [59 * 60_000, 'Last synced 59 minutes ago'],
  [2 * 3_600_000, 'Last synced 2 hours ago'],
  [25 * 3_600_000, 'Last synced 1 day ago'],
])('%i ms after a sync the label is "%s"', (elapsedMs, expected) => {
  expect(formatLastSynced(NOW - elapsedMs, NOW)).toBe(expected);
});

test('a sync time ahead of the device clock reads as just now', () => {
  expect(formatLastSynced(NOW + 3_600_000, NOW)).toBe('Last synced just now');
});

test('a collection that never synced says so', () => {
  expect(formatLastSynced(null, NOW)).toBe('Not synced yet');
});
