/** Times are milliseconds since the Unix epoch, shown in the device's time zone. */

import dayjs from 'dayjs';

function findDayName(timeMs: number, currentTimeMs: number): 'Today' | 'Yesterday' | null {
  const today = dayjs(currentTimeMs);
  if (today.isSame(timeMs, 'day')) {
    return 'Today';
  }
  return today.subtract(1, 'day').isSame(timeMs, 'day') ? 'Yesterday' : null;
}

/** "Jan 4, 2027" */
export function formatFullDate(timeMs: number): string {
  return dayjs(timeMs).format('MMM D, YYYY');
}

function formatShortDate(timeMs: number, currentTimeMs: number): string {
  const date = dayjs(timeMs);
  return date.isSame(currentTimeMs, 'year') ? date.format('MMM D') : formatFullDate(timeMs);
}

/** "Today", "Yesterday", "Jan 4", or "Dec 28, 2026" in another year. */
export function formatDate(timeMs: number, currentTimeMs: number): string {
  return findDayName(timeMs, currentTimeMs) ?? formatShortDate(timeMs, currentTimeMs);
}

/** "Today", "Yesterday", "Tuesday, Jan 5" */
export function formatDayHeading(timeMs: number, currentTimeMs: number): string {
  const weekday = dayjs(timeMs).format('dddd');
  return (
    findDayName(timeMs, currentTimeMs) ?? `${weekday}, ${formatShortDate(timeMs, currentTimeMs)}`
  );
}

/** "9:24", "18:40" */
export function formatTime(timeMs: number): string {
  return dayjs(timeMs).format('H:mm');
}

/** Continues a sentence: "today at 9:25", "Jan 4 at 18:40". */
export function formatDateTime(timeMs: number, currentTimeMs: number): string {
  const date =
    findDayName(timeMs, currentTimeMs)?.toLowerCase() ?? formatShortDate(timeMs, currentTimeMs);
  return `${date} at ${formatTime(timeMs)}`;
}

/** "0:06", "2:14", "1:02:14" */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
