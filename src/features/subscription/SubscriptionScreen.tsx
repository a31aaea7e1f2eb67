import { useStore } from 'zustand';

import type { SubscriptionLevel } from '../../domain/subscription/levelCapabilities';
import type { SubscriptionState } from '../../domain/subscription/Subscription';
import type { RootScreenProps } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { choosePlanAction } from './choosePlanAction';
import { findStoreNotice } from './findStoreNotice';
import { SubscriptionView } from './SubscriptionView';
import { useBillingRequests } from './useBillingRequests';
import { useStoreProducts } from './useStoreProducts';

export function SubscriptionScreen({ navigation, route }: RootScreenProps<'Subscription'>) {
  const { services, subscription } = useRuntime();
  const subscriptionState = useStore(subscription.store);
  const { products, isUnreachable, refetchProducts } = useStoreProducts();
  const requests = useBillingRequests(refetchProducts);

  const currentTimeMs = services.clock.getCurrentTimeMs();
  const selectedLevel = route.params?.selectedLevel ?? getDefaultSelection(subscriptionState);
  const action = choosePlanAction({ selectedLevel, subscriptionState, products, isUnreachable });

  function runPlanAction(): void {
    switch (action.kind) {
      case 'buy':
        requests.purchaseLevel(action.level);
        break;
      case 'retry':
        requests.retryConnection();
        break;
      case 'check-payment':
        requests.restorePurchases();
        break;
      case 'resume':
      case 'manage':
      case 'cancel':
        requests.openManagementPage(action.level);
        break;
      case 'keep-basic':
        navigation.goBack();
        break;
      case 'wait':
      case 'unavailable':
        break;
    }
  }

  return (
    <SubscriptionView
      subscriptionState={subscriptionState}
      products={products}
      selectedLevel={selectedLevel}
      notice={findStoreNotice({ subscriptionState, isUnreachable, currentTimeMs })}
      action={action}
      isBusy={requests.isBusy}
      onSelectLevel={(level) => navigation.setParams({ selectedLevel: level })}
      onRunAction={runPlanAction}
      onRestore={requests.restorePurchases}
      onBack={() => navigation.goBack()}
    />
  );
}

function getDefaultSelection(state: SubscriptionState): SubscriptionLevel {
  const ownedLevel = state.suspendedLevel ?? state.pendingLevel ?? state.verifiedLevel;
  return ownedLevel === 'basic' ? 'premium' : ownedLevel;
}
