import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRootNavigation } from '../../state/routes';
import { useStorageAccess } from '../../state/useStorageAccess';
import { AccessBanner, AppText, BottomInset, gutters, Screen, spacing, TopAppBar } from '../../ui';

/** Lets the last row scroll clear of a snackbar. */
const SNACKBAR_CLEARANCE = 64;

interface SettingsPageProps {
  readonly title: string;
  readonly description: string;
  readonly footnote: string;
  readonly children: ReactNode;
}

/** The layout of a subpage of Settings. */
export function SettingsPage({ title, description, footnote, children }: SettingsPageProps) {
  const navigation = useRootNavigation();
  const { isGranted, requestAccess } = useStorageAccess();
  return (
    <Screen>
      <TopAppBar title={title} onNavigate={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={styles.content}>
        {!isGranted && <AccessBanner onRequestAccess={requestAccess} />}
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.description}>
          {description}
        </AppText>
        {children}
        <AppText color="onSurfaceVariant" style={styles.footnote}>
          {footnote}
        </AppText>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SNACKBAR_CLEARANCE },
  description: { paddingBottom: spacing.lg, paddingHorizontal: gutters.heading },
  footnote: { paddingTop: spacing.lg, paddingHorizontal: gutters.heading },
});
