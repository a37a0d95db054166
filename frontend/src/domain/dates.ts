import { differenceInCalendarDays, differenceInHours, differenceInMinutes, format, isSameYear } from 'date-fns';

type Timestamp = string | number | Date;

/** "Jan 7" in the current year, otherwise "Nov 8, 2026". */
export function formatDate(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "6:42 PM" */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'h:mm a');
}

/** "Jan 7, 6:42 PM" */
export function formatDateTime(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** "Today", "Yesterday", otherwise the date. */
export function formatDay(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const elapsedDays = differenceInCalendarDays(now, timestamp);
  if (elapsedDays === 0) return 'Today';
  return elapsedDays === 1 ? 'Yesterday' : formatDate(timestamp, now);
}

/** "Just now", "2 min ago", "1 h ago", otherwise the day. */
export function formatElapsedTime(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const elapsedMinutes = differenceInMinutes(now, timestamp);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  const elapsedHours = differenceInHours(now, timestamp);
  return elapsedHours < 24 ? `${elapsedHours} h ago` : formatDay(timestamp, now);
}
