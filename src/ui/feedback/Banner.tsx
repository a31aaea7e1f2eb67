import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import { gutters, radii, spacing, useTheme, type ColorPair } from '../theme';

/** With less width for the icon and the text, at font scale 1, the action wraps below them. */
const MIN_CONTENT_WIDTH = 180;

const TONES = {
  info: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, ColorPair>;

interface BannerProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly tone?: keyof typeof TONES;
  readonly action?: LabeledAction;
  /** Adds a close button, or beside `action` a text button. */
  readonly onDismiss?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Has its own side and bottom margins. */
export function Banner({
  icon,
  title,
  message,
  tone = 'info',
  action,
  onDismiss,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        aria-live="polite"
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon icon={icon} color={foreground} />
        <View style={styles.texts}>
          <AppText variant="labelLarge" color={foreground}>
            {title}
          </AppText>
          <AppText color={foreground}>{message}</AppText>
        </View>
      </View>
      {action && (
        <View style={styles.buttons}>
          {onDismiss && (
            <Button
              label="Dismiss"
              size="small"
              variant="text"
              color={foreground}
              onPress={onDismiss}
            />
          )}
          <Button {...action} size="small" variant={tone === 'error' ? 'destructive' : 'filled'} />
        </View>
      )}
      {onDismiss && !action && (
        <View style={styles.closeButton}>
          <IconButton icon={X} label="Dismiss" color={foreground} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginHorizontal: gutters.card,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  closeButton: { marginHorizontal: -spacing.md },
});
