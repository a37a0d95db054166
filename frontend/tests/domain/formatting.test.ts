import { formatDate, formatElapsedTime } from '@/domain/dates';
import { formatDuration } from '@/domain/formatting';

const NOW = '2027-01-09T12:00:00';

test.each([
  [45, '45 sec'],
  [90, '1 min 30 sec'],
  [3600, '1 h'],
  [6000, '1 h 40 min'],
])('formatDuration(%i) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2027-01-09T12:00:30', 'Just now'],
  ['2027-01-09T11:58:00', '2 min ago'],
  ['2027-01-09T10:30:00', '1 h ago'],
  ['2027-01-08T09:00:00', 'Yesterday'],
  ['2027-01-04T09:00:00', 'Jan 4'],
])('formatElapsedTime(%s) is %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, NOW)).toBe(expected);
});

test('formatDate includes a year other than the current one', () => {
  expect(formatDate('2026-11-08T09:00:00', NOW)).toBe('Nov 8, 2026');
});
