import { ScrollView, StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  gutters,
  Headline,
  Screen,
  SectionLabel,
  spacing,
  TopAppBar,
  useIsCompact,
} from '../../ui';
import type { PlanAction } from './choosePlanAction';
import type { StoreNotice } from './findStoreNotice';
import { PlanFooter } from './PlanFooter';
import { PlanList, type PlanListProps } from './PlanList';
import { PlanTable } from './PlanTable';

interface SubscriptionViewProps extends Omit<PlanListProps, 'isLoading'> {
  readonly notice: StoreNotice | null;
  readonly action: PlanAction;
  readonly isBusy: boolean;
  readonly onRunAction: () => void;
  readonly onRestore: () => void;
  readonly onBack: () => void;
}

export function SubscriptionView({
  notice,
  action,
  isBusy,
  onRunAction,
  onRestore,
  onBack,
  ...planListProps
}: SubscriptionViewProps) {
  // On a small screen the headline would push the selected plan out of view.
  const hasHeadline = !useIsCompact() && !notice;
  return (
    <Screen>
      <TopAppBar
        title="Subscription"
        onNavigate={onBack}
        actions={<Button variant="text" label="Restore" isDisabled={isBusy} onPress={onRestore} />}
      />
      <ScrollView>
        {notice && <Banner {...notice} style={styles.banner} />}
        {hasHeadline && (
          <Headline
            text={'Get to the right file in\u00a0fewer\u00a0taps'}
            highlightedText="right file"
            style={styles.headline}
          />
        )}
        <PlanTable selectedLevel={planListProps.selectedLevel} />
        <SectionLabel>Choose a plan</SectionLabel>
        <PlanList {...planListProps} isLoading={action.kind === 'wait'} />
      </ScrollView>
      <PlanFooter action={action} isBusy={isBusy} onPress={onRunAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
  headline: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: gutters.heading,
  },
});
