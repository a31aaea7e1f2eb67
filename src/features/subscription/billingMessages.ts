/** The snackbar messages for the outcomes of Buy and Restore. */

import type { SubscriptionState } from '../../domain/subscription/Subscription';
import { BillingError } from '../../ports/BillingClient';
import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';

export const UNREACHABLE_MESSAGE =
  'Google Play didn’t answer. Check your connection and try again.';

export function formatPurchaseResult({ level, pendingLevel }: SubscriptionState): string {
  return pendingLevel
    ? `Payment pending. You’re on ${LEVEL_LABELS[level]} until it clears.`
    : `You’re now on ${LEVEL_LABELS[level]}. Thank you!`;
}

export function formatPurchaseError(error: unknown, { level }: SubscriptionState): string {
  const levelNote = `You’re still on ${LEVEL_LABELS[level]}.`;
  switch (error instanceof BillingError ? error.code : 'other') {
    case 'cancelled':
      return `Purchase cancelled. ${levelNote}`;
    case 'refused':
      return `Google Play declined the purchase. ${levelNote}`;
    case 'already-owned':
      return 'You already have this plan, so you weren’t charged.';
    case 'unreachable':
      return UNREACHABLE_MESSAGE;
    case 'other':
      return `The purchase didn’t go through. ${levelNote}`;
  }
}

export function formatRestoreResult(state: SubscriptionState): string {
  if (state.suspendedLevel) {
    return `${LEVEL_LABELS[state.suspendedLevel]} is still on hold.`;
  }
  if (state.pendingLevel) {
    return 'Your payment hasn’t cleared yet.';
  }
  return state.purchasedLevel
    ? `${LEVEL_LABELS[state.purchasedLevel]} restored.`
    : 'No subscription found for this Google account.';
}
