import { formatDate, formatDateTime, formatDayHeading, formatElapsedTime } from './dates';

// A timestamp without an offset is parsed in the local time zone.
const CURRENT_TIME_MS = Date.parse('2027-01-08T09:30');

test.each([
  { time: '2027-01-08T00:00', expected: 'Today' },
  { time: '2027-01-07T23:59', expected: 'Yesterday' },
  { time: '2027-01-07T00:00', expected: 'Yesterday' },
  { time: '2027-01-06T23:59', expected: 'Jan 6' },
  { time: '2027-01-09T00:00', expected: 'Jan 9' },
  { time: '2026-12-28T12:00', expected: 'Dec 28, 2026' },
])('the date of $time is "$expected"', ({ time, expected }) => {
  expect(formatDate(Date.parse(time), CURRENT_TIME_MS)).toBe(expected);
});

test.each([
  { time: '2027-01-07T18:40', expected: 'Yesterday' },
  { time: '2027-01-05T21:31', expected: 'Tuesday, Jan 5' },
])('the day heading of $time is "$expected"', ({ time, expected }) => {
  expect(formatDayHeading(Date.parse(time), CURRENT_TIME_MS)).toBe(expected);
});

test.each([
  { time: '2027-01-08T09:25', expected: 'today at 9:25' },
  { time: '2027-01-04T18:40', expected: 'Jan 4 at 18:40' },
])('the date and time of $time is "$expected"', ({ time, expected }) => {
  expect(formatDateTime(Date.parse(time), CURRENT_TIME_MS)).toBe(expected);
});

test.each([
  { elapsedMs: 6999, expected: '0:06' },
  { elapsedMs: 134_000, expected: '2:14' },
  { elapsedMs: 3_734_000, expected: '1:02:14' },
])('$elapsedMs ms is "$expected"', ({ elapsedMs, expected }) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
