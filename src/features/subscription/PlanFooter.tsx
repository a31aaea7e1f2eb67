import ExternalLink from 'lucide-react-native/icons/external-link';

import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';
import { Button, Footer, type ButtonProps } from '../../ui';
import type { PlanAction } from './choosePlanAction';
import { formatPrice, formatRenewalInterval } from './formatPrice';

interface PlanFooterProps {
  readonly action: PlanAction;
  readonly isBusy: boolean;
  readonly onPress: () => void;
}

interface FooterContent extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'isDisabled' | 'isBusy'
> {
  readonly caption: string;
}

export function PlanFooter({ action, isBusy, onPress }: PlanFooterProps) {
  const { caption, ...buttonProps } = getFooterContent(action);
  return (
    <Footer caption={caption}>
      <Button size="footer" isBusy={isBusy} onPress={onPress} {...buttonProps} />
    </Footer>
  );
}

function getFooterContent(action: PlanAction): FooterContent {
  switch (action.kind) {
    case 'buy':
      return {
        label: `Buy ${LEVEL_LABELS[action.level]} · ${formatPrice(action.product)}`,
        caption: formatPurchaseTerms(action),
      };
    case 'wait':
      return {
        label: 'Getting prices…',
        caption: 'Prices come from Google Play.',
        isDisabled: true,
        isBusy: true,
      };
    case 'retry':
      return { label: 'Try again', caption: 'Buying and restoring need a connection.' };
    case 'check-payment':
      return { label: 'Check payment', caption: 'Some payment methods take a few days.' };
    case 'keep-basic':
      return {
        label: 'Stay on Basic',
        caption: 'Basic is free, with no time limit.',
        variant: 'tonal',
      };
    case 'resume':
      return {
        label: 'Open Google Play',
        caption: 'Fix the payment, resume or cancel there.',
        icon: ExternalLink,
      };
    case 'manage':
      return {
        label: 'Manage in Google Play',
        caption: 'See your renewal date or cancel there.',
        icon: ExternalLink,
        variant: 'tonal',
      };
    case 'cancel':
      return {
        label: 'Cancel in Google Play',
        caption: `You keep ${LEVEL_LABELS[action.level]} for the time you’ve paid for.`,
        icon: ExternalLink,
        variant: 'tonal',
      };
    case 'unavailable':
      return {
        label: `${LEVEL_LABELS[action.level]} isn’t available`,
        caption: 'Google Play doesn’t offer this plan to your account.',
        isDisabled: true,
      };
  }
}

function formatPurchaseTerms({
  level,
  product,
  replacedLevel,
}: Extract<PlanAction, { kind: 'buy' }>): string {
  const lines = [`Renews ${formatRenewalInterval(product)} until you cancel in Google Play.`];
  if (replacedLevel) {
    lines.push(`Replaces ${LEVEL_LABELS[replacedLevel]} now. Unused time is credited.`);
  }
  if (level === 'basic') {
    lines.push('Basic also works without a subscription.');
  }
  return lines.join('\n');
}
