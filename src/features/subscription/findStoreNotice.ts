import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ComponentProps } from 'react';

import type { SubscriptionState } from '../../domain/subscription/Subscription';
import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';
import type { Banner } from '../../ui';
import { formatDateTime } from '../../ui/format';

export type StoreNotice = ComponentProps<typeof Banner>;

interface StoreStatus {
  readonly subscriptionState: SubscriptionState;
  readonly isUnreachable: boolean;
  readonly currentTimeMs: number;
}

export function findStoreNotice({
  subscriptionState,
  isUnreachable,
  currentTimeMs,
}: StoreStatus): StoreNotice | null {
  const { pendingLevel, suspendedLevel } = subscriptionState;
  if (isUnreachable) {
    const message = formatGracePeriod(subscriptionState, currentTimeMs);
    return { icon: CloudOff, title: 'Can’t reach Google Play', message };
  }
  if (suspendedLevel) {
    return {
      icon: CreditCard,
      tone: 'error',
      title: `${LEVEL_LABELS[suspendedLevel]} is on hold`,
      message: 'A payment failed, or you paused your subscription. Search still works.',
    };
  }
  if (pendingLevel) {
    return {
      icon: Clock,
      title: 'Waiting for your payment',
      message: `${LEVEL_LABELS[pendingLevel]} starts as soon as Google Play confirms it. You can leave this screen.`,
    };
  }
  return null;
}

function formatGracePeriod(
  { level, verifiedLevel, gracePeriodEndMs }: SubscriptionState,
  currentTimeMs: number,
): string {
  if (verifiedLevel === 'basic') {
    return 'Go online to see prices or restore a plan. Search works without a connection.';
  }
  const label = LEVEL_LABELS[verifiedLevel];
  if (level !== verifiedLevel) {
    return `${label} couldn’t be confirmed, so you’re on Basic for now. Go online to get it back.`;
  }
  const endTime = formatDateTime(gracePeriodEndMs, currentTimeMs);
  return `${label} stays on until ${endTime}. Go online before then to keep it.`;
}
