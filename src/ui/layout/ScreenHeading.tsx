import { StyleSheet, View } from 'react-native';

import { AppText } from '../text/AppText';
import { gutters, spacing } from '../theme';

interface ScreenHeadingProps {
  readonly title: string;
  readonly subtitle: string;
}

/** The top of a screen that has no app bar. Screen readers announce a change of its text. */
export function ScreenHeading({ title, subtitle }: ScreenHeadingProps) {
  return (
    <View collapsable={false} aria-live="polite" style={styles.heading}>
      <AppText role="heading" variant="headlineMedium">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    paddingHorizontal: gutters.heading,
  },
});
