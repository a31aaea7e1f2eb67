import { resolveEntitlementLevel } from './gracePeriod';

const ENTITLEMENT = { level: 'premium', verifiedAtMs: Date.parse('2030-03-05T12:00:00Z') } as const;

test.each([
  { currentTime: '2030-03-07T12:00:00.000Z', expectedLevel: 'premium' },
  { currentTime: '2030-03-12T12:00:00.000Z', expectedLevel: 'premium' },
  { currentTime: '2030-03-12T12:00:00.001Z', expectedLevel: 'basic' },
])(
  'the grace period lasts 7 days: $expectedLevel at $currentTime',
  ({ currentTime, expectedLevel }) => {
    expect(resolveEntitlementLevel(ENTITLEMENT, Date.parse(currentTime))).toBe(expectedLevel);
  },
);

test.each([
  { currentTime: '2030-03-04T12:00:00.000Z', expectedLevel: 'premium' },
  { currentTime: '2030-03-04T11:59:59.999Z', expectedLevel: 'basic' },
])(
  'the clock may be set back by one day: $expectedLevel at $currentTime',
  ({ currentTime, expectedLevel }) => {
    expect(resolveEntitlementLevel(ENTITLEMENT, Date.parse(currentTime))).toBe(expectedLevel);
  },
);

test('a verification time beyond the range of dates grants nothing', () => {
  const entitlement = { level: 'premium', verifiedAtMs: Number.MAX_SAFE_INTEGER } as const;

  expect(resolveEntitlementLevel(entitlement, Date.parse('2030-03-01T12:00:00Z'))).toBe('basic');
});
