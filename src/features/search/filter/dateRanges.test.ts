import { getInclusiveBoundMs, getRecentRange } from './dateRanges';

test('a range includes all 25 hours of the day on which daylight saving time ends', () => {
  const date = new Date('2026-11-01T12:00:00-05:00');

  expect(getInclusiveBoundMs('minModifiedAtMs', date)).toBe(
    Date.parse('2026-11-01T00:00:00-04:00'),
  );
  expect(getInclusiveBoundMs('maxModifiedAtMs', date)).toBe(
    Date.parse('2026-11-01T23:59:59.999-05:00'),
  );
});

test('the last 7 days are today and the six local days before it', () => {
  expect(getRecentRange(7, Date.parse('2027-01-08T09:30:00-05:00'))).toEqual({
    minModifiedAtMs: Date.parse('2027-01-02T00:00:00-05:00'),
    maxModifiedAtMs: null,
  });
});
