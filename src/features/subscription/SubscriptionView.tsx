import { ScrollView, StyleSheet, View } from 'react-native';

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
  // On a small screen the plans come first, so that the selected one is always in view.
  const isCompact = useIsCompact();
  const hasHeadline = !isCompact && !notice;
  const planTable = <PlanTable selectedLevel={planListProps.selectedLevel} />;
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
        {!isCompact && planTable}
        <SectionLabel style={isCompact && styles.leadingLabel}>Choose a plan</SectionLabel>
        <PlanList {...planListProps} isLoading={action.kind === 'wait'} />
        {isCompact && <View style={styles.trailingTable}>{planTable}</View>}
      </ScrollView>
      <PlanFooter action={action} isBusy={isBusy} onPress={onRunAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
  leadingLabel: { paddingTop: 0 },
  trailingTable: { marginTop: spacing.lg },
  headline: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: gutters.heading,
  },
});
