import { View } from 'react-native';

import type { StoreProduct } from '../../ports/BillingClient';
import { AppText, createThemedStyles, radii } from '../../ui';
import { formatPricePeriod } from './formatPrice';

interface PlanPriceProps {
  readonly product: StoreProduct | undefined;
  readonly isLoading: boolean;
}

export function PlanPrice({ product, isLoading }: PlanPriceProps) {
  const styles = useStyles();
  if (!product) {
    return isLoading ? <View style={styles.skeleton} /> : null;
  }
  return (
    <View style={styles.price}>
      <AppText variant="titleMedium">{product.displayPrice}</AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {formatPricePeriod(product)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  price: { maxWidth: '40%', alignItems: 'flex-end' },
  skeleton: {
    width: 44,
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    opacity: 0.25,
  },
}));
