import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { Icon } from '../Icon';
import { EmptyStateIllustration } from '../illustrations/EmptyStateIllustration';
import { AppText } from '../text/AppText';
import { radii, spacing, useTheme, type ColorPair } from '../theme';

const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  error: { background: 'error', foreground: 'onError' },
} satisfies Record<string, ColorPair>;

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
  readonly tone?: keyof typeof TONES;
  readonly action?: ButtonProps;
  /** Full-width content below the button, such as a `ListGroup`. */
  readonly children?: ReactNode;
}

/** Fills its parent and centers its content, which scrolls if it does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <View>
          <EmptyStateIllustration />
          <View style={[styles.statusIcon, { backgroundColor: colors[background] }]}>
            <Icon icon={icon} size={26} color={foreground} />
          </View>
        </View>
        <View collapsable={false} aria-live="polite" style={styles.texts}>
          <AppText role="heading" variant="headlineSmall" numberOfLines={4} style={styles.text}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.text}>
              {message}
            </AppText>
          )}
        </View>
        {action && <Button {...action} />}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The larger bottom padding puts the content at the optical center.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingTop: spacing.xxl,
    paddingBottom: 64,
  },
  summary: { alignItems: 'center', gap: spacing.xxl, paddingHorizontal: spacing.xxxl },
  statusIcon: {
    position: 'absolute',
    right: 10,
    bottom: 0,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  text: { textAlign: 'center' },
});
