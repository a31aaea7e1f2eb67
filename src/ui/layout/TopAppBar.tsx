import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { TextSlot } from '../text/TextSlot';
import { spacing } from '../theme';

const NAVIGATION_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  cancelSelection: { icon: X, label: 'Cancel selection' },
};

interface TopAppBarProps {
  /** A string, or an element such as `FileNameText`. */
  readonly title: ReactNode;
  /** A string, or an element such as `PathText`. */
  readonly subtitle?: ReactNode;
  readonly navigationKind?: keyof typeof NAVIGATION_BUTTONS;
  readonly onNavigate: () => void;
  readonly actions?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function TopAppBar({
  title,
  subtitle,
  navigationKind = 'back',
  onNavigate,
  actions,
  style,
}: TopAppBarProps) {
  return (
    <View style={[styles.bar, style]}>
      <IconButton {...NAVIGATION_BUTTONS[navigationKind]} onPress={onNavigate} />
      <View style={styles.titles}>
        <TextSlot role="heading" variant="titleLarge" numberOfLines={2}>
          {title}
        </TextSlot>
        <TextSlot variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </TextSlot>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, padding: spacing.xs },
});
