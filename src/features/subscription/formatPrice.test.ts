import { formatPrice } from './formatPrice';

test.each([
  { billingPeriod: 'P1W', expectedText: '3,99 € a week' },
  { billingPeriod: 'P1M', expectedText: '3,99 € a month' },
  { billingPeriod: 'P3M', expectedText: '3,99 € every 3 months' },
  { billingPeriod: 'P1Y', expectedText: '3,99 € a year' },
  { billingPeriod: 'P1Y6M', expectedText: '3,99 € a billing period' },
])('a price for $billingPeriod reads $expectedText', ({ billingPeriod, expectedText }) => {
  expect(formatPrice({ productId: 'premium', displayPrice: '3,99 €', billingPeriod })).toBe(
    expectedText,
  );
});
