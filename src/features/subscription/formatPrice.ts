import type { StoreProduct } from '../../ports/BillingClient';

const PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const UNIT_NAMES: Partial<Record<string, string>> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function parsePeriod(billingPeriod: string): { unitCount: number; unitName: string } {
  const [, unitCount = '1', unit = ''] = PERIOD_PATTERN.exec(billingPeriod) ?? [];
  return { unitCount: Number(unitCount), unitName: UNIT_NAMES[unit] ?? 'billing period' };
}

/** "every month", "every 3 months" */
export function formatRenewalInterval({ billingPeriod }: StoreProduct): string {
  const { unitCount, unitName } = parsePeriod(billingPeriod);
  return unitCount === 1 ? `every ${unitName}` : `every ${unitCount} ${unitName}s`;
}

/** "a month", "every 3 months" */
export function formatPricePeriod(product: StoreProduct): string {
  const { unitCount, unitName } = parsePeriod(product.billingPeriod);
  return unitCount === 1 ? `a ${unitName}` : formatRenewalInterval(product);
}

/** "$3.99 a month" */
export function formatPrice(product: StoreProduct): string {
  return `${product.displayPrice} ${formatPricePeriod(product)}`;
}
