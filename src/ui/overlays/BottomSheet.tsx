import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../controls/Button';
import { IconBadge } from '../IconBadge';
import type { LabeledAction } from '../LabeledAction';
import { BottomInset } from '../layout/BottomInset';
import { Footer } from '../layout/Footer';
import { AppText } from '../text/AppText';
import { createThemedStyles, gutters, MIN_TOUCH_TARGET, radii, spacing } from '../theme';
import { Backdrop } from './Backdrop';
import { useSheetMotion, type SheetLifecycle } from './useSheetMotion';

interface BottomSheetProps extends SheetLifecycle {
  readonly title: string;
  readonly description?: string;
  readonly icon?: LucideIcon;
  /** A text button beside the title. */
  readonly headerAction?: LabeledAction;
  /** Controls of size `footer`, which stay in view while the content scrolls. */
  readonly footer?: ReactNode;
  /** Set to `false` if `children` is a list that scrolls by itself. */
  readonly isScrollable?: boolean;
  readonly children?: ReactNode;
}

/** The whole content of a transparent modal route: a scrim, and a sheet above the keyboard. */
export function BottomSheet({
  title,
  description,
  icon,
  headerAction,
  footer,
  isScrollable = true,
  children,
  ...lifecycle
}: BottomSheetProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { dragGesture, scrimStyle, sheetStyle, recordSheetHeight } = useSheetMotion(lifecycle);

  const content = (
    <>
      {description !== undefined && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.description}>
          {description}
        </AppText>
      )}
      {children}
    </>
  );

  return (
    <View style={[styles.route, !lifecycle.isOpen && styles.closingRoute]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Backdrop onPress={lifecycle.onRequestClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + spacing.lg }]}
      >
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onLayout={recordSheetHeight}
            style={[styles.sheet, sheetStyle]}
          >
            <View style={styles.handle} />
            {icon && (
              <View style={styles.icon}>
                <IconBadge icon={icon} size={48} />
              </View>
            )}
            <View style={styles.header}>
              <AppText role="heading" variant="headlineSmall" style={styles.title}>
                {title}
              </AppText>
              {headerAction && <Button {...headerAction} variant="text" />}
            </View>
            <View style={[styles.body, description === undefined && styles.bodyWithoutDescription]}>
              {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
              ) : (
                content
              )}
            </View>
            {footer === undefined ? <BottomInset /> : <Footer>{footer}</Footer>}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  route: { flex: 1, overflow: 'hidden' },
  closingRoute: { pointerEvents: 'box-only' },
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    borderTopLeftRadius: radii.pane,
    borderTopRightRadius: radii.pane,
    backgroundColor: colors.surfaceContainer,
  },
  handle: {
    width: 32,
    height: 4,
    alignSelf: 'center',
    marginTop: 14,
    marginBottom: 10,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  icon: {
    paddingTop: spacing.md,
    paddingBottom: spacing.inline,
    paddingHorizontal: gutters.heading,
  },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: gutters.heading,
    paddingEnd: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexShrink: 1, paddingBottom: spacing.xs },
  bodyWithoutDescription: { paddingTop: spacing.sm },
  description: { paddingBottom: spacing.lg, paddingHorizontal: gutters.heading },
}));
