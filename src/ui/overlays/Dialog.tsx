import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBadge } from '../IconBadge';
import { AppText } from '../text/AppText';
import { createThemedStyles, gutters, radii, spacing, useEntranceStyle } from '../theme';
import { ModalWindow } from './ModalWindow';

export interface DialogProps {
  /** `true` by default, for a dialog that is mounted only while it shows. */
  readonly isVisible?: boolean;
  /** Called for system Back and for a press on the scrim. */
  readonly onRequestClose: () => void;
  readonly title: string;
  /** A string, or strings with nested text elements. */
  readonly message?: ReactNode;
  readonly icon?: LucideIcon;
  readonly isDestructive?: boolean;
  /** Buttons, with the main one last. They stay in view while the content scrolls. */
  readonly actions?: ReactNode;
  readonly children?: ReactNode;
}

export function Dialog({
  isVisible = true,
  onRequestClose,
  title,
  message,
  icon,
  isDestructive = false,
  actions,
  children,
}: DialogProps) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('scale');
  const { top, bottom } = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }

  const marginVertical = Math.max(top, bottom) + spacing.md;
  return (
    <ModalWindow label={title} backdropColor="scrim" onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.dialog, { marginVertical }, entranceStyle]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {icon && <IconBadge icon={icon} size={48} tone={isDestructive ? 'error' : 'tonal'} />}
            <View style={styles.texts}>
              <AppText role="heading" variant="headlineSmall">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="bodyLarge" color="onSurfaceVariant">
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
          {actions !== undefined && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gutters.heading,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    paddingVertical: spacing.xxl,
    borderRadius: radii.pane,
    backgroundColor: colors.surfaceBright,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  texts: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
}));
