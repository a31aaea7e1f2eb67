import { StyleSheet } from 'react-native';

import {
  DAILY_VIEW_QUOTA,
  SUBSCRIPTION_LEVELS,
  type SubscriptionLevel,
} from '../../domain/subscription/levelCapabilities';
import type { ProductsByLevel, SubscriptionState } from '../../domain/subscription/Subscription';
import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';
import { ListGroup, ListItem, useIsCompact } from '../../ui';
import { PlanPrice } from './PlanPrice';

const LEVEL_SUMMARIES: Record<SubscriptionLevel, string> = {
  basic: `Search and ${DAILY_VIEW_QUOTA} full views a day`,
  standard: 'Adds sort and filter',
  premium: 'Everything, with no limits',
};

export interface PlanListProps {
  readonly subscriptionState: SubscriptionState;
  readonly products: ProductsByLevel | undefined;
  readonly isLoading: boolean;
  readonly selectedLevel: SubscriptionLevel;
  readonly onSelectLevel: (level: SubscriptionLevel) => void;
}

export function PlanList({
  subscriptionState,
  products,
  isLoading,
  selectedLevel,
  onSelectLevel,
}: PlanListProps) {
  const isCompact = useIsCompact();
  return (
    <ListGroup role="radiogroup">
      {SUBSCRIPTION_LEVELS.map((level) => (
        <ListItem
          key={level}
          control="radio"
          title={LEVEL_LABELS[level]}
          description={describeLevel(level, subscriptionState)}
          value={
            <PlanPrice product={products?.[level]} isLoading={isLoading && level !== 'basic'} />
          }
          isChecked={level === selectedLevel}
          onPress={() => onSelectLevel(level)}
          style={!isCompact && styles.tallRow}
        />
      ))}
    </ListGroup>
  );
}

function describeLevel(level: SubscriptionLevel, state: SubscriptionState): string {
  if (level === state.level) {
    return 'Your current plan';
  }
  if (level === state.suspendedLevel) {
    return 'On hold';
  }
  return level === state.pendingLevel ? 'Payment pending' : LEVEL_SUMMARIES[level];
}

const styles = StyleSheet.create({
  tallRow: { minHeight: 72 },
});
